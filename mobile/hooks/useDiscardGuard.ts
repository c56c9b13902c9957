import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/store/confirmation';

/** Asks before the user leaves the screen while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      icon: 'edit-3',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** Guards an edited form. Navigation from its own submit handler passes. */
export function useFormDiscardGuard(form: Pick<AnyFormApi, 'store'>): void {
  useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitting));
}
