import type { Earnings } from '@inlay/core/api/earnings';
import { t } from 'i18next';
import { formatDate, formatYen } from '@/utils/format';

/** Says when the next transfer is due or how much is waiting. Returns null if nothing is owed. */
export function describeOwedPay({ owedAmount, nextTransfer }: Earnings): string | null {
  if (nextTransfer) {
    return t('payouts.earnings.nextTransfer', {
      amount: formatYen(nextTransfer.amount),
      date: formatDate(nextTransfer.date),
    });
  }
  return owedAmount > 0 ? t('payouts.earnings.owed', { amount: formatYen(owedAmount) }) : null;
}
