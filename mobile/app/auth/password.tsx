import { signInEndpoint } from '@inlay/core/api/auth';
import { formatPhone } from '@inlay/core/input/phone';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { ServiceLink } from '@/components/auth/ServiceLink';
import { Button } from '@/components/Button';
import { submitForm } from '@/components/form/formState';
import { Notice } from '@/components/Notice';
import { useRequestSmsCode } from '@/hooks/useCodeRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignIn } from '@/hooks/useSignIn';
import { getErrorMessage, hasErrorCode } from '@/utils/requestError';

const passwordSchema = signInEndpoint.body.pick({ password: true });

export function PasswordScreen({ navigation, route }: ScreenProps<'Password'>) {
  const { t } = useTranslation();
  const { ticket, phone } = route.params;
  const signIn = useSignIn();
  const requestCode = useRequestSmsCode();
  const form = useSchemaForm({
    defaultValues: { password: '' },
    schema: passwordSchema,
    onSubmit: ({ password }) => signIn.mutateAsync({ ticket, password }),
  });

  function startPasswordReset() {
    const request = { phone, purpose: 'reset_password' } as const;
    requestCode.mutate(request, {
      onSuccess: (challenge) => navigation.navigate('Code', { ...request, challenge }),
    });
  }

  return (
    <AuthScreen
      title={t('auth.passwordTitle')}
      intro={t('auth.passwordIntro', { phone: formatPhone(phone) })}
    >
      <form.AppField name="password">
        {(field) => (
          <field.Password
            autoFocus
            label={t('auth.password')}
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('auth.signIn')} />
      </form.AppForm>
      {hasErrorCode(signIn.error, 'account_suspended') && <ServiceLink name="support" />}
      {requestCode.error && <Notice tone="error" message={getErrorMessage(requestCode.error)} />}
      <Button
        needsConnection
        isCompact
        variant="text"
        label={t('auth.forgotPassword')}
        isLoading={requestCode.isPending}
        onPress={startPasswordReset}
      />
    </AuthScreen>
  );
}
