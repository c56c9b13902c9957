import { phoneSchema } from '@inlay/core/api/auth';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { submitForm } from '@/components/form/formState';
import { Notice } from '@/components/Notice';
import { useRequestSmsCode } from '@/hooks/useCodeRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { usePendingSignOuts } from '@/hooks/useSignIn';
import { useSessionStore } from '@/store/session';

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>) {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  usePendingSignOuts();
  const requestCode = useRequestSmsCode();
  const form = useSchemaForm({
    defaultValues: { phone: '' },
    schema: phoneSchema,
    async onSubmit({ phone }) {
      const request = { phone, purpose: 'sign_in' } as const;
      navigation.navigate('Code', {
        ...request,
        challenge: await requestCode.mutateAsync(request),
      });
    },
  });

  return (
    <AuthScreen isFirstStep title={t('auth.phoneTitle')} intro={t('auth.phoneIntro')}>
      {hasExpired && <Notice tone="warning" message={t('errors.unauthenticated')} />}
      <form.AppField name="phone">
        {(field) => (
          <field.Phone
            label={t('auth.phone')}

            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('auth.sendCode')} />
      </form.AppForm>
    </AuthScreen>
  );
}
