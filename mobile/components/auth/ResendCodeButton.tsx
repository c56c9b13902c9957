import { CODE_RESEND_SECONDS } from '@inlay/core/rules/credentials';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';

/** Counts down from when it mounts. Give it the challenge id as its `key` to restart it. */
export function ResendCodeButton({ isLoading, onPress }: { isLoading: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(CODE_RESEND_SECONDS);

  useEffect(() => {
    // Measured against a deadline, because timers stop while the user reads the SMS in another app.
    const deadlineMs = Date.now() + CODE_RESEND_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption" color="secondary" align="center">
        {t('auth.resendIn', { seconds: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <Button
      needsConnection
      isCompact
      variant="text"
      label={t('auth.resend')}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
