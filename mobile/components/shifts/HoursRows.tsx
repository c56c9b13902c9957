import { toWorkPeriod, type ActualHours } from '@inlay/core/rules/shift-outcomes';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/DetailRow';
import { formatBreak, formatTimeRange } from '@/utils/format';

export function HoursRows({ label, hours }: { label: string; hours: ActualHours }) {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={label} value={formatTimeRange(toWorkPeriod(hours))} />
      <DetailRow label={t('common.break')} value={formatBreak(hours.breakMinutes)} />
    </>
  );
}
