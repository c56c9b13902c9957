import type { Shift } from '@inlay/core/api/shifts';
import { calculatePay } from '@inlay/core/rules/pay';
import { toWorkPeriod } from '@inlay/core/rules/shift-outcomes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { Column } from '@/components/Layout';
import { HoursRows } from '@/components/shifts/HoursRows';
import { useCompleteShift } from '@/hooks/useShifts';
import { formatYen } from '@/utils/format';

/** The clinic confirms reported hours in one tap, or enters the hours in a form. */
export function ConfirmationPanel({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completeShift = useCompleteShift(shift.id);
  const { hourReport } = shift;
  const openForm = () => navigation.navigate('ConfirmHours', { shiftId: shift.id });

  if (!hourReport)
    return <Button isCompact icon="check" label={t('shifts.confirm.title')} onPress={openForm} />;
  return (
    <Column>
      <HoursRows label={t('shifts.reportedHours')} hours={hourReport} />
      <DetailRow
        isEmphasized
        label={t('shifts.pay')}
        value={formatYen(calculatePay(shift.wage, toWorkPeriod(hourReport)))}
      />
      <Button
        isCompact
        needsConnection
        icon="check"
        label={t('shifts.confirm.asReported')}
        isLoading={completeShift.isPending}
        onPress={() => completeShift.mutate(hourReport)}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('shifts.confirm.otherHours')}
        onPress={openForm}
      />
    </Column>
  );
}
