import { CODE_RESEND_SECONDS } from '@inlay/core/rules/credentials';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { SentCode } from '@/hooks/useCodeRequests';
import { showToast } from '@/store/toast';
import { getErrorMessage } from '@/utils/requestError';

/** Measured against the clock, because timers stop while the user reads the code in another app. */
function useRemainingSeconds({ sentAtMs }: SentCode): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return CODE_RESEND_SECONDS - Math.floor(Math.max(0, nowMs - sentAtMs) / 1000);
}

interface ResendCodeButtonProps {
  sentCode: SentCode;
  onResend(): Promise<void>;
}

/** A countdown that turns into a button once the server allows another code. */
export function ResendCodeButton({ sentCode, onResend }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(sentCode);
  const resend = useMutation({
    mutationFn: onResend,
    meta: { isErrorHandled: true },
    onSuccess: () => showToast({ message: t('auth.resent') }),
  });

  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption" color="secondary" align="center">
        {t('auth.resendIn', { seconds: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <>
      {resend.error && <Notice tone="error" message={getErrorMessage(resend.error)} />}
      <Button
        needsConnection
        isCompact
        variant="text"
        label={t('auth.resend')}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}
