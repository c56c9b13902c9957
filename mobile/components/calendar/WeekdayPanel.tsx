import { getWeekday } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HoursSelector } from '@/components/calendar/HoursSelector';
import { Column, Row } from '@/components/Layout';
import { useAvailabilityActions } from '@/hooks/useAvailabilityActions';
import { useCalendarMonth } from '@/hooks/useCalendar';
import { useToday } from '@/store/clock';
import { formatDate } from '@/utils/format';

/** Edits all the marked days of one weekday that are left in the month. */
export function WeekdayPanel({ month, weekday }: { month: string; weekday: number }) {
  const { t } = useTranslation();
  const today = useToday();
  const { days = [] } = useCalendarMonth(month);
  const { clearDays } = useAvailabilityActions();
  const markedDays = days.filter(
    (day) => day.available && day.date >= today && getWeekday(day.date) === weekday,
  );
  const [firstDay] = markedDays;
  if (!firstDay) return null;

  return (
    <Column>
      <Row justify="space-between">
        <AppText role="heading" bold>
          {t('calendar.weekdaySet', {
            weekday: formatDate(firstDay.date, 'weekday'),
            count: markedDays.length,
          })}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t('calendar.clearAll')}
          onPress={() => clearDays(markedDays)}
        />
      </Row>
      <HoursSelector days={markedDays} />
    </Column>
  );
}
