import { findDateViolation } from '@inlay/core/rules/postings';
import { addMonthsToMonth, getMonthOfDate, getWeekday } from '@inlay/core/rules/time';
import { useCallback, useEffect, useRef } from 'react';
import { CalendarCard } from '@/components/calendar/CalendarCard';
import { DayCell } from '@/components/calendar/DayCell';
import { CalendarLegend } from '@/components/calendar/DayMarks';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { QueryFallback, RefreshFailureNotice } from '@/components/QueryFallback';
import { useAvailabilityActions } from '@/hooks/useAvailabilityActions';
import { useCalendarMonth, useScheduleByDate } from '@/hooks/useCalendar';
import type { CalendarSelection } from '@/hooks/useCalendarSelection';
import { useToday } from '@/store/clock';
import type { DayState } from '@/utils/availability';
import { formatDate } from '@/utils/format';

export function AvailabilityGrid({ selection }: { selection: CalendarSelection }) {
  const { month, selectedDate, selectDate, selectWeekday, showMonth, showToday } = selection;
  const today = useToday();
  const { query, days } = useCalendarMonth(month);
  const entriesByDate = useScheduleByDate(month);
  const { markDays, clearDays } = useAvailabilityActions();

  const handleDayPress = useCallback(
    (day: DayState, isSelected: boolean) => {
      const isEditable = findDateViolation(day.date, today) === null;
      if (isEditable && day.available && isSelected) {
        clearDays([day]);
        selectDate(null);
        return;
      }
      if (isEditable && !day.available) markDays([day]);
      selectDate(day.date);
    },
    [today, markDays, clearDays, selectDate],
  );

  // Read through a ref, so that marking a day does not redraw the weekday headings.
  const daysRef = useRef(days);
  useEffect(() => {
    daysRef.current = days;
  }, [days]);

  const handleWeekdayPress = useCallback(
    (weekday: number) => {
      const unmarkedDays = (daysRef.current ?? []).filter(
        (day) =>
          getWeekday(day.date) === weekday &&
          !day.available &&
          findDateViolation(day.date, today) === null,
      );
      if (unmarkedDays.length > 0) markDays(unmarkedDays);
      selectWeekday(weekday);
    },
    [today, markDays, selectWeekday],
  );

  function renderDay(date: string) {
    const day = days?.find((candidate) => candidate.date === date);
    return (
      day && (
        <DayCell
          day={day}
          entries={entriesByDate?.[date]}
          today={today}
          isSelected={date === selectedDate}
          onPress={handleDayPress}
        />
      )
    );
  }

  const isCurrentMonth = month === getMonthOfDate(today);
  const stepMonth = (step: number) => showMonth(addMonthsToMonth(month, step));

  return (
    <>
      <CalendarCard onStep={stepMonth}>
        <PeriodHeader
          unit="month"
          title={formatDate(month, isCurrentMonth ? 'month' : 'compactMonth')}
          onStep={stepMonth}
          onPressToday={isCurrentMonth ? undefined : showToday}
        />
        {days ? (
          <MonthGrid month={month} renderDay={renderDay} onPressWeekday={handleWeekdayPress} />
        ) : (
          <QueryFallback query={query} />
        )}
        <CalendarLegend />
      </CalendarCard>
      {/* Below the grid, so that showing or hiding it never moves a day under the user's finger. */}
      <RefreshFailureNotice query={query} />
    </>
  );
}
