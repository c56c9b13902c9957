import { passwordChangeSchema } from '@inlay/core/api/account';
import { formatPhone } from '@inlay/core/input/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepCard } from '@/components/account/StepCard';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useChangePassword } from '@/hooks/useAccount';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useRequestSmsCode, type SmsChallenge } from '@/hooks/useCodeRequests';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMe } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getErrorMessage } from '@/utils/requestError';

const CODE_REQUEST = { purpose: 'change_password' } as const;

interface StepProps {
  formattedPhone: string;
  onCodeSent(challenge: SmsChallenge): void;
}

function CodeRequestStep({ formattedPhone, onCodeSent }: StepProps) {
  const { t } = useTranslation();
  const requestCode = useRequestSmsCode();
  return (
    <StepCard
      icon="shield"
      stepNumber={1}
      title={t('account.identityStep')}
      intro={t('account.password.intro', { phone: formattedPhone })}
    >
      {requestCode.error && <Notice tone="error" message={getErrorMessage(requestCode.error)} />}
      <Button
        needsConnection
        label={t('auth.sendCode')}
        isLoading={requestCode.isPending}
        onPress={() =>
          requestCode.mutate(CODE_REQUEST, { onSuccess: (challenge) => onCodeSent(challenge) })
        }
      />
    </StepCard>
  );
}

function PasswordStep({
  formattedPhone,
  challenge,
  onCodeSent,
}: StepProps & { challenge: SmsChallenge }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const requestCode = useRequestSmsCode();
  const changePassword = useChangePassword();
  const form = useSchemaForm({
    defaultValues: { code: '', currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    async onSubmit(values) {
      await changePassword.mutateAsync({ ...values, challengeId: challenge.challengeId });
      closeScreen(t('account.password.done'));
    },
  });
  useFormDiscardGuard(form);

  async function resendCode() {
    onCodeSent(await requestCode.mutateAsync(CODE_REQUEST));
    form.setFieldValue('code', '');
  }

  return (
    <StepCard
      icon="lock"
      stepNumber={2}
      title={t('account.password.passwordStep')}
      intro={t('auth.codeIntro', { recipient: formattedPhone })}
    >
      <form.AppField name="code">
        {(field) => <field.Code autoFocus label={t('auth.code')} />}
      </form.AppField>
      <form.AppField name="currentPassword">
        {(field) => <field.Password label={t('auth.currentPassword')} />}
      </form.AppField>
      <form.AppField name="newPassword">
        {(field) => <field.Password isNew label={t('auth.newPassword')} />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('account.password.submit')} />
      </form.AppForm>
      <ResendCodeButton sentCode={challenge} onResend={resendCode} />
    </StepCard>
  );
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const [challenge, setChallenge] = useState<SmsChallenge | null>(null);
  const stepProps = { formattedPhone: formatPhone(useMe().user.phone), onCodeSent: setChallenge };
  return (
    <StackScreen title={t('account.password.title')}>
      <ScrollContent>
        {challenge ? (
          <PasswordStep {...stepProps} challenge={challenge} />
        ) : (
          <CodeRequestStep {...stepProps} />
        )}
        <Notice
          message={t(challenge ? 'account.password.consequences' : 'account.password.forgotten')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
