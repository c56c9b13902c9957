import { calculatePay, getWorkedMinutes } from '@inlay/core/rules/pay';
import { toInstant } from '@inlay/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ScheduleText } from '@/components/ScheduleText';
import { StatTile } from '@/components/StatTile';
import { useSchedule } from '@/hooks/useCalendar';
import { useShifts } from '@/hooks/useShifts';
import { useNow } from '@/store/clock';
import { formatDate, formatDuration, formatName, formatYen } from '@/utils/format';

function NextShift() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const shift = useShifts('upcoming').data?.pages[0]?.items.find(
    ({ date, end }) => toInstant(date, end) > now,
  );
  if (!shift) return null;
  return (
    <ListRow
      icon="briefcase"
      tone="success"
      title={t('calendar.nextShift')}
      subtitle={formatName(shift.clinic.name)}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    >
      <ScheduleText variant="caption" color="brand" schedule={shift} />
    </ListRow>
  );
}

export const MonthSummary = memo(function MonthSummary({ month }: { month: string }) {
  const { t } = useTranslation();
  const { data: entries } = useSchedule(month);
  if (!entries) return null;

  const shifts = entries.filter((entry) => entry.kind !== 'applied');
  const totalMinutes = shifts.reduce((sum, shift) => sum + getWorkedMinutes(shift), 0);
  const totalPay = shifts.reduce((sum, shift) => sum + calculatePay(shift.wage, shift), 0);
  const monthName = formatDate(month, 'shortMonth');
  return (
    <>
      <Row wrap align="stretch" gap="md">
        <StatTile
          icon="clock"
          label={t('calendar.bookedHours', { month: monthName })}
          value={formatDuration(totalMinutes)}
        />
        <StatTile icon="trending-up" label={t('common.expectedPay')} value={formatYen(totalPay)} />
      </Row>
      <NextShift />
    </>
  );
});
