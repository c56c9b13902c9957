import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { ServiceLink } from '@/components/auth/ServiceLink';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useRequestRecoveryCode, type SentCode } from '@/hooks/useCodeRequests';
import { getErrorMessage } from '@/utils/requestError';

function RecoveryMail({ ticket, maskedEmail }: { ticket: string; maskedEmail: string }) {
  const { t } = useTranslation();
  const requestCode = useRequestRecoveryCode();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  if (sentCode) {
    return (
      <>
        <Notice tone="success" message={t('auth.codeIntro', { recipient: maskedEmail })} />
        <ResendCodeButton
          sentCode={sentCode}
          onResend={async () => setSentCode(await requestCode.mutateAsync({ ticket }))}
        />
      </>
    );
  }
  return (
    <>
      <AppText variant="label">{t('auth.reset.byMail', { email: maskedEmail })}</AppText>
      {requestCode.error && <Notice tone="error" message={getErrorMessage(requestCode.error)} />}
      <Button
        needsConnection
        variant="secondary"
        icon="mail"
        label={t('auth.reset.sendMail')}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ ticket }, { onSuccess: (code) => setSentCode(code) })}
      />
    </>
  );
}

/** Explains how to get the second code of a password reset: by e-mail, or from the operator. */
export function RecoveryCodeSource({
  ticket,
  maskedEmail,
}: {
  ticket: string;
  maskedEmail?: string;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {maskedEmail !== undefined && <RecoveryMail ticket={ticket} maskedEmail={maskedEmail} />}
      <Column gap="none" align="flex-start">
        <AppText variant="label">
          {t(maskedEmail ? 'auth.reset.orBySupport' : 'auth.reset.bySupport')}
        </AppText>
        <ServiceLink name="support" />
      </Column>
    </Column>
  );
}
