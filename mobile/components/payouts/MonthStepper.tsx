import { addMonthsToMonth, getMonthOfDate } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { useToday } from '@/store/clock';
import { formatDate } from '@/utils/format';

interface MonthStepperProps {
  month: string;
  onChange(month: string): void;
}

/** Steps through the months up to the current one. */
export function MonthStepper({ month, onChange }: MonthStepperProps) {
  useTranslation();
  const currentMonth = getMonthOfDate(useToday());
  return (
    <PeriodHeader
      unit="month"
      title={formatDate(month, 'month')}
      canStep={(step) => addMonthsToMonth(month, step) <= currentMonth}
      onStep={(step) => onChange(addMonthsToMonth(month, step))}
    />
  );
}
