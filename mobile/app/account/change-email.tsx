import { requestEmailCodeEndpoint, verifyEmailEndpoint } from '@inlay/core/api/account';
import type { ParsedInput } from '@inlay/core/api/endpoint';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepCard } from '@/components/account/StepCard';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/Button';
import { submitForm } from '@/components/form/formState';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useVerifyEmail } from '@/hooks/useAccount';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useRequestEmailCode, type SentCode } from '@/hooks/useCodeRequests';
import { useFormDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';

type EmailRequest = ParsedInput<typeof requestEmailCodeEndpoint>['body'];

interface PendingChange {
  request: EmailRequest;
  sentCode: SentCode;
}

interface StepProps {
  onSendCode(request: EmailRequest): Promise<void>;
}

function AddressStep({ onSendCode }: StepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    defaultValues: { email: '', currentPassword: '' },
    schema: requestEmailCodeEndpoint.body,
    onSubmit: onSendCode,
  });
  useFormDiscardGuard(form);

  return (
    <StepCard
      icon="mail"
      stepNumber={1}
      title={t('account.email.addressStep')}
      intro={t('account.email.intro')}
    >
      <form.AppField name="email">
        {(field) => (
          <field.Text
            label={t('account.email.address')}
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="currentPassword">
        {(field) => <field.Password label={t('auth.currentPassword')} />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('account.email.sendCode')} />
      </form.AppForm>
    </StepCard>
  );
}

function CodeStep({ request, sentCode, onSendCode }: StepProps & PendingChange) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const verifyEmail = useVerifyEmail();
  const form = useSchemaForm({
    defaultValues: { code: '' },
    schema: verifyEmailEndpoint.body,
    async onSubmit(values) {
      await verifyEmail.mutateAsync(values);
      closeScreen(t('account.email.done'));
    },
  });

  async function resendCode() {
    await onSendCode(request);
    form.reset();
  }

  return (
    <StepCard
      icon="inbox"
      stepNumber={2}
      title={t('account.email.codeStep')}
      intro={t('auth.codeIntro', { recipient: request.email })}
    >
      <form.AppField name="code">
        {(field) => (
          <field.Code
            autoFocus
            label={t('account.email.code')}
            hint={t('account.email.codeHint')}
            onComplete={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t('account.email.submit')} />
      </form.AppForm>
      <ResendCodeButton sentCode={sentCode} onResend={resendCode} />
    </StepCard>
  );
}

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const requestCode = useRequestEmailCode();
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);

  async function sendCode(request: EmailRequest) {
    setPendingChange({ request, sentCode: await requestCode.mutateAsync(request) });
  }

  return (
    <StackScreen title={t('account.email.address')}>
      <ScrollContent>
        {pendingChange ? (
          <>
            <CodeStep {...pendingChange} onSendCode={sendCode} />
            <Button
              isCompact
              variant="text"
              label={t('account.email.useAnother')}
              onPress={() => setPendingChange(null)}
            />
          </>
        ) : (
          <AddressStep onSendCode={sendCode} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
