import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { t } from 'i18next';
import { requestConfirmation } from '@/store/confirmation';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    icon: 'edit-3',
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    isDestructive: true,
  });
}

/** Asks before the user leaves the screen while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

/** Guards an edited form. Navigation from its own submit handler passes. */
export function useFormDiscardGuard(form: Pick<AnyFormApi, 'store'>): void {
  useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitting));
}
