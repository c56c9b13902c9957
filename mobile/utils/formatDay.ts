import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';
import { t } from 'i18next';
import { formatDate } from '@/utils/format';

export function isSameJapanDate(firstInstant: string, secondInstant: string | undefined): boolean {
  return (
    secondInstant !== undefined &&
    getJapanDate(new Date(firstInstant)) === getJapanDate(new Date(secondInstant))
  );
}

/** Names the day of a past instant: Today, Yesterday, or its date, with the year if that differs. */
export function formatPastDay(isoInstant: string, today: string): string {
  const date = getJapanDate(new Date(isoInstant));
  if (date === today) return t('common.today');
  if (date === addDaysToDate(today, -1)) return t('messages.yesterday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'long');
}
