import type { Shift } from '@inlay/core/api/shifts';
import { getMonthOfDate } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/SectionHeading';
import { formatDate } from '@/utils/format';

/** Renders the month's name above the first shift of each month in a list. */
export function MonthHeading({ shift, previousShift }: { shift: Shift; previousShift?: Shift }) {
  useTranslation();
  const month = getMonthOfDate(shift.date);
  if (previousShift && getMonthOfDate(previousShift.date) === month) return null;
  return <SectionHeading title={formatDate(month, 'month')} />;
}
