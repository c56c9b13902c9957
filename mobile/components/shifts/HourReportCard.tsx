import type { Shift } from '@inlay/core/api/shifts';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HoursRows } from '@/components/shifts/HoursRows';
import { ReportHoursButton } from '@/components/shifts/ShiftButtons';

export function HourReportCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { hourReport } = shift;
  return (
    <Card title={t('shifts.hoursTitle')}>
      {hourReport && <HoursRows label={t('shifts.reportedHours')} hours={hourReport} />}
      <AppText variant="label" color="secondary">
        {t(hourReport ? 'shifts.report.waiting' : 'shifts.report.hint')}
      </AppText>
      <ReportHoursButton shift={shift} variant={hourReport ? 'secondary' : 'primary'} />
    </Card>
  );
}
