import { requestCodeEndpoint } from '@inlay/core/api/auth';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Notice } from '@/components/Notice';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useRequestCode } from '@/hooks/useSignIn';
import { useSessionStore } from '@/store/session';

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>) {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const requestCode = useRequestCode();
  const form = useSchemaForm({
    defaultValues: { phone: '' },
    schema: requestCodeEndpoint.body.required({ phone: true }),
    async onSubmit({ phone }) {
      const { challengeId } = await requestCode.mutateAsync({ phone });
      navigation.navigate('Code', { phone, challengeId });
    },
  });

  return (
    <AuthScreen isFirstStep title={t('auth.phoneTitle')} intro={t('auth.phoneIntro')}>
      {hasExpired && <Notice tone="warning" message={t('errors.unauthenticated')} />}
      <form.AppField name="phone">
        {(field) => (
          <field.Text
            label={t('auth.phone')}
            placeholder="090-1234-5678"
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('auth.sendCode')} />
      </form.AppForm>
    </AuthScreen>
  );
}
