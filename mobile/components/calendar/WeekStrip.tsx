import { addDaysToDate, getMonthOfDate, getWeekday } from '@inlay/core/rules/time';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { CalendarCard } from '@/components/calendar/CalendarCard';
import { DayCell } from '@/components/calendar/DayCell';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { Column, Row } from '@/components/Layout';
import { useCalendarMonth, useScheduleByDate } from '@/hooks/useCalendar';
import { useToday } from '@/store/clock';
import { DAYS_PER_WEEK, getWeekdayColor, listWeekDates } from '@/utils/calendarGrid';
import { formatDate } from '@/utils/format';

interface WeekStripProps {
  selectedDate: string;
  onSelectDate(date: string): void;
}

/** Loads its own month, because a week can span two. */
function WeekStripDay({ date, selectedDate, onSelectDate }: WeekStripProps & { date: string }) {
  useTranslation();
  const today = useToday();
  const month = getMonthOfDate(date);
  const day = useCalendarMonth(month).days?.find((candidate) => candidate.date === date);
  const entries = useScheduleByDate(month)?.[date];
  return (
    <Column fill gap="xs">
      <AppText
        aria-hidden
        variant="small"
        bold
        color={getWeekdayColor(getWeekday(date))}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'shortWeekday')}
      </AppText>
      {day && (
        <DayCell
          day={day}
          entries={entries}
          today={today}
          isSelected={date === selectedDate}
          onPress={() => onSelectDate(date)}
        />
      )}
    </Column>
  );
}

export function WeekStrip(props: WeekStripProps) {
  const { selectedDate, onSelectDate } = props;
  const today = useToday();
  const stepWeek = (step: number) =>
    onSelectDate(addDaysToDate(selectedDate, step * DAYS_PER_WEEK));
  return (
    <CalendarCard onStep={stepWeek}>
      <Column gap="xs">
        <PeriodHeader
          unit="week"
          title={formatDate(selectedDate, 'compactMonth')}
          onStep={stepWeek}
          onPressToday={selectedDate === today ? undefined : () => onSelectDate(today)}
        />
        <Row gap="none" align="stretch">
          {listWeekDates(selectedDate).map((date) => (
            <WeekStripDay key={date} date={date} {...props} />
          ))}
        </Row>
      </Column>
    </CalendarCard>
  );
}
