import { phoneChangeSchema } from '@inlay/core/api/account';
import { phoneSchema } from '@inlay/core/api/auth';
import { formatPhone } from '@inlay/core/input/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepCard } from '@/components/account/StepCard';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useChangePhone } from '@/hooks/useAccount';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useRequestSmsCode, type SmsChallenge } from '@/hooks/useCodeRequests';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMe } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface PendingChange {
  phone: string;
  challenge: SmsChallenge;
}

interface StepProps {
  onSendCode(phone: string): Promise<void>;
}

function NumberStep({ onSendCode }: StepProps) {
  const { t } = useTranslation();
  const currentPhone = formatPhone(useMe().user.phone);
  const form = useSchemaForm({
    defaultValues: { phone: '' },
    schema: phoneSchema,
    onSubmit: ({ phone }) => onSendCode(phone),
  });
  useFormDiscardGuard(form);

  return (
    <StepCard
      icon="smartphone"
      stepNumber={1}
      title={t('account.phone.numberStep')}
      intro={t('account.phone.intro', { phone: currentPhone })}
    >
      <form.AppField name="phone">
        {(field) => <field.Phone label={t('account.phone.newPhone')} />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('auth.sendCode')} />
      </form.AppForm>
    </StepCard>
  );
}

function ConfirmationStep({ phone, challenge, onSendCode }: StepProps & PendingChange) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const changePhone = useChangePhone();
  const form = useSchemaForm({
    defaultValues: { code: '', currentPassword: '' },
    schema: phoneChangeSchema,
    async onSubmit(values) {
      await changePhone.mutateAsync({ ...values, challengeId: challenge.challengeId });
      closeScreen(t('account.phone.done'));
    },
  });
  useFormDiscardGuard(form);

  async function resendCode() {
    await onSendCode(phone);
    form.setFieldValue('code', '');
  }

  return (
    <StepCard
      icon="shield"
      stepNumber={2}
      title={t('account.identityStep')}
      intro={t('auth.codeIntro', { recipient: formatPhone(phone) })}
    >
      <form.AppField name="code">
        {(field) => <field.Code autoFocus label={t('auth.code')} />}
      </form.AppField>
      <form.AppField name="currentPassword">
        {(field) => <field.Password label={t('auth.currentPassword')} />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('account.phone.submit')} />
      </form.AppForm>
      <ResendCodeButton sentCode={challenge} onResend={resendCode} />
    </StepCard>
  );
}

export function ChangePhoneScreen() {
  const { t } = useTranslation();
  const requestCode = useRequestSmsCode();
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);

  async function sendCode(phone: string) {
    const challenge = await requestCode.mutateAsync({ phone, purpose: 'change_phone' });
    setPendingChange({ phone, challenge });
  }

  return (
    <StackScreen title={t('account.phone.title')}>
      <ScrollContent>
        {pendingChange ? (
          <>
            <ConfirmationStep {...pendingChange} onSendCode={sendCode} />
            <Button
              isCompact
              variant="text"
              label={t('account.phone.useAnother')}
              onPress={() => setPendingChange(null)}
            />
          </>
        ) : (
          <NumberStep onSendCode={sendCode} />
        )}
        <Notice message={t('account.phone.consequences')} />
      </ScrollContent>
    </StackScreen>
  );
}
