import { t } from 'i18next';
import { requestConfirmation } from '@/store/confirmation';

/** Asks before a change that returns the account to `pending`. */
export function confirmReverification(
  changedPart: 'qualification' | 'document' | 'clinic',
): Promise<boolean> {
  return requestConfirmation({
    icon: 'shield',
    title: t('profile.reverification.title'),
    message: t(`profile.reverification.${changedPart}`),
    confirmLabel: t('profile.reverification.confirm'),
  });
}
