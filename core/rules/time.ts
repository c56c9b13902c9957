import { addDays, addMonths, getDay, getDaysInMonth, lightFormat, parseISO } from 'date-fns';

// Dates (`2027-02-12`), months (`2027-02`) and times (`09:00`) are strings in Japan time, so they
// compare with `<`. Japan is UTC+9 all year. No function here depends on the host's time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

/** A half-open interval within one day. */
export interface TimeRange {
  start: string;
  end: string;
}

export interface DatedTimeRange extends TimeRange {
  date: string;
}

function toJapanIsoString(instant: Date): string {
  return new Date(instant.getTime() + JAPAN_OFFSET_MS).toISOString();
}

export function getJapanDate(instant: Date): string {
  return toJapanIsoString(instant).slice(0, 10);
}

export function getJapanTime(instant: Date): string {
  return toJapanIsoString(instant).slice(11, 16);
}

export function toInstant(date: string, time: string): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const day = Number(date.slice(8, 10));
  return new Date(Date.UTC(year, monthIndex, day, 0, toMinuteOfDay(time)) - JAPAN_OFFSET_MS);
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function getDurationMinutes(range: TimeRange): number {
  return toMinuteOfDay(range.end) - toMinuteOfDay(range.start);
}

export function hasOverlap(first: DatedTimeRange, second: DatedTimeRange): boolean {
  return first.date === second.date && first.start < second.end && second.start < first.end;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return getDay(parseISO(date));
}

export function listMonthDates(month: string): string[] {
  return Array.from(
    { length: getDaysInMonth(parseISO(month)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Returns the first and last date of `month`, both inclusive. */
export function getMonthRange(month: string): { from: string; to: string } {
  return { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(month))}` };
}
