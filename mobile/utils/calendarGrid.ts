import { getHolidayName } from '@inlay/core/rules/holidays';
import { addDaysToDate, getWeekday, listMonthDates } from '@inlay/core/rules/time';
import type { ColorName } from '@/constants/theme';

export const DAYS_PER_WEEK = 7;
const SUNDAY = 0;
const SATURDAY = 6;

/** Returns the seven dates, Sunday first, of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const weekday = getWeekday(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(date, index - weekday));
}

/** Returns rows of seven, Sunday first, with null for the cells outside the month. */
export function buildMonthWeeks(month: string): (string | null)[][] {
  const cells = [...Array<null>(getWeekday(`${month}-01`)).fill(null), ...listMonthDates(month)];
  return Array.from({ length: Math.ceil(cells.length / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, weekday) => cells[weekIndex * DAYS_PER_WEEK + weekday] ?? null,
    ),
  );
}

export function getWeekdayColor(weekday: number): ColorName {
  if (weekday === SUNDAY) return 'error';
  return weekday === SATURDAY ? 'saturday' : 'text';
}

/** Japanese calendars print Sundays and holidays in red, and Saturdays in blue. */
export function getDateColor(date: string): ColorName {
  return getHolidayName(date, 'ja') ? 'error' : getWeekdayColor(getWeekday(date));
}
