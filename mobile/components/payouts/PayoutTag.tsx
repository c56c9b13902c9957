import type { Shift } from '@inlay/core/api/shifts';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '@/components/StatusTag';

export function PayoutTag({ payoutStatus }: Pick<Shift, 'payoutStatus'>) {
  const { t } = useTranslation();
  if (payoutStatus === 'none') return null;
  return (
    <StatusTag
      tone={payoutStatus === 'paid' ? 'success' : 'warning'}
      label={t(`payouts.statuses.${payoutStatus}`)}
    />
  );
}
