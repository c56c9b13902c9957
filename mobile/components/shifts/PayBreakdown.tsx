import { calculatePay, getWorkedMinutes } from '@inlay/core/rules/pay';
import { toWorkPeriod, type ActualHours } from '@inlay/core/rules/shift-outcomes';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Column } from '@/components/Layout';
import { formatDuration, formatYen } from '@/utils/format';

/** Rows for a card that show how the pay follows from the hours. */
export function PayBreakdown({ wage, hours }: { wage: number; hours: ActualHours }) {
  const { t } = useTranslation();
  const period = toWorkPeriod(hours);
  const minutes = getWorkedMinutes(period);
  const isRounded = (wage * minutes) % 60 !== 0;
  return (
    <>
      <DetailRow label={t('shifts.timeWorked')} value={formatDuration(minutes)} />
      <DetailRow label={t('common.wage')} value={formatYen(wage)} />
      <Divider />
      <Column gap="xs">
        <DetailRow
          isEmphasized
          label={t('shifts.pay')}
          value={formatYen(calculatePay(wage, period))}
        />
        <AppText variant="caption" color="secondary" align="right">
          {t(isRounded ? 'shifts.roundedPayFormula' : 'shifts.payFormula', {
            wage: formatYen(wage),
            minutes,
          })}
        </AppText>
      </Column>
    </>
  );
}
