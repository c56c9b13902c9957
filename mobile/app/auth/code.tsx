import { verifyCodeEndpoint } from '@inlay/core/api/auth';
import { formatPhone } from '@inlay/core/input/phone';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { submitForm } from '@/components/form/formState';
import { useRequestSmsCode } from '@/hooks/useCodeRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVerifyCode } from '@/hooks/useSignIn';

const codeSchema = verifyCodeEndpoint.body.pick({ code: true });

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { phone, purpose, challenge } = route.params;
  const isReset = purpose === 'reset_password';
  const verifyCode = useVerifyCode();
  const requestCode = useRequestSmsCode();
  const form = useSchemaForm({
    defaultValues: { code: '' },
    schema: codeSchema,
    async onSubmit({ code }) {
      const { challengeId } = challenge;
      const { ticket, isNew, maskedEmail } = await verifyCode.mutateAsync({ challengeId, code });
      if (!navigation.isFocused()) return;
      if (isReset) navigation.replace('ResetPassword', { ticket, maskedEmail });
      else if (isNew) navigation.replace('SignUp', { ticket });
      else navigation.replace('Password', { ticket, phone });
    },
  });

  async function resendCode() {
    navigation.setParams({ challenge: await requestCode.mutateAsync({ phone, purpose }) });
    form.reset();
  }

  return (
    <AuthScreen
      title={t(isReset ? 'auth.reset.title' : 'auth.codeTitle')}
      intro={t(isReset ? 'auth.reset.codeIntro' : 'auth.codeIntro', {
        recipient: formatPhone(phone),
      })}
    >
      <form.AppField name="code">
        {(field) => (
          <field.Code autoFocus label={t('auth.code')} onComplete={() => submitForm(form)} />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('auth.continue')} />
      </form.AppForm>
      <ResendCodeButton sentCode={challenge} onResend={resendCode} />
    </AuthScreen>
  );
}
