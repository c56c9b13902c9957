import { verifyCodeEndpoint } from '@inlay/core/api/auth';
import { formatPhone } from '@inlay/core/input/phone';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Notice } from '@/components/Notice';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useRequestCode, useVerifyCode } from '@/hooks/useSignIn';
import { showToast } from '@/store/toast';
import { getErrorMessage } from '@/utils/requestError';

const codeSchema = verifyCodeEndpoint.body.pick({ code: true });

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { phone, challengeId } = route.params;
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const form = useSchemaForm({
    defaultValues: { code: '' },
    schema: codeSchema,
    async onSubmit({ code }) {
      const { ticket, isNew } = await verifyCode.mutateAsync({ challengeId, code });
      if (isNew) navigation.replace('SignUp', { ticket });
      else navigation.replace('Password', { ticket, phone });
    },
  });

  function handleCodeResent(response: { challengeId: string }) {
    navigation.setParams({ challengeId: response.challengeId });
    form.reset();
    showToast({ message: t('auth.resent') });
  }

  return (
    <AuthScreen
      title={t('auth.codeTitle')}
      intro={t('auth.codeIntro', { phone: formatPhone(phone) })}
    >
      <form.AppField name="code">
        {(field) => (
          <field.Code
            autoFocus
            label={t('auth.code')}
            onComplete={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('auth.continue')} />
      </form.AppForm>
      {requestCode.error && <Notice tone="error" message={getErrorMessage(requestCode.error)} />}
      <ResendCodeButton
        key={challengeId}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ phone }, { onSuccess: handleCodeResent })}
      />
    </AuthScreen>
  );
}
