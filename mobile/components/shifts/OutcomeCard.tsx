import type { Shift } from '@inlay/core/api/shifts';
import {
  getConfirmedHours,
  isOnWorkerRecord,
  toWorkPeriod,
} from '@inlay/core/rules/shift-outcomes';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Column } from '@/components/Layout';
import { PayBreakdown } from '@/components/shifts/PayBreakdown';
import { QuotedNote } from '@/components/shifts/QuotedNote';
import { formatBreak, formatDate, formatInstant, formatTimeRange, formatYen } from '@/utils/format';

function UnworkedDetails({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  return (
    <>
      {shift.cancelledAt !== null && (
        <DetailRow label={t('shifts.cancelledAt')} value={formatInstant(shift.cancelledAt)} />
      )}
      <DetailRow
        label={t('shifts.record.label')}
        value={t(isOnWorkerRecord(shift) ? 'shifts.record.shown' : 'shifts.record.hidden')}
      />
      <QuotedNote label={t('shifts.reason')} text={shift.cancelReason} />
    </>
  );
}

/** What is recorded for a finished shift. `children` appears under the times. */
export function OutcomeCard({ shift, children }: PropsWithChildren<{ shift: Shift }>) {
  const { t } = useTranslation();
  const hours = getConfirmedHours(shift);
  const postedRange = formatTimeRange(shift);
  const range = hours ? formatTimeRange(toWorkPeriod(hours)) : postedRange;
  return (
    <Card>
      <Column gap="none">
        <AppText bold>{formatDate(shift.date, 'long')}</AppText>
        <AppText variant="display" color={hours ? 'brand' : 'hint'} maxFontSizeMultiplier={1.2}>
          {range}
        </AppText>
      </Column>
      {children}
      <Divider />
      {range !== postedRange && <DetailRow label={t('shifts.postedHours')} value={postedRange} />}
      {hours ? (
        <>
          <DetailRow label={t('common.break')} value={formatBreak(hours.breakMinutes)} />
          <PayBreakdown wage={shift.wage} hours={hours} />
        </>
      ) : (
        <UnworkedDetails shift={shift} />
      )}
      {shift.paidAmount > 0 && shift.paidAmount !== shift.pay && (
        <DetailRow label={t('shifts.paidSoFar')} value={formatYen(shift.paidAmount)} />
      )}
    </Card>
  );
}
