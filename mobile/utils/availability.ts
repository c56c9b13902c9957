import type { CalendarDay } from '@inlay/core/api/calendar';
import type { AvailableDay } from '@inlay/core/rules/matching';
import { t } from 'i18next';
import { formatTimeRange } from '@/utils/format';

export interface AvailabilityChange {
  add: AvailableDay[];
  remove: string[];
}

export interface DayState extends CalendarDay {
  /** Set from a tap until the server's new count arrives. */
  progress?: 'saving' | 'counting';
}

export function listChangedDates(change: AvailabilityChange): string[] {
  return [...change.add.map((day) => day.date), ...change.remove];
}

export function applyAvailabilityChange(
  days: DayState[],
  change: AvailabilityChange,
  progress: DayState['progress'],
): DayState[] {
  return days.map((day) => {
    const addedDay = change.add.find(({ date }) => date === day.date);
    if (addedDay) return { ...day, ...addedDay, available: true, count: 0, progress };
    if (change.remove.includes(day.date))
      return { ...day, ...HOUR_PRESETS.allDay, available: false, count: 0, progress };
    return day;
  });
}

export type Hours = Pick<AvailableDay, 'start' | 'end'>;

// The two halves overlap because clinics end the morning session anywhere from 12:00 to 13:00.
export const HOUR_PRESETS = {
  allDay: { start: null, end: null },
  morning: { start: '00:00', end: '13:00' },
  afternoon: { start: '12:00', end: '23:59' },
} satisfies Record<string, Hours>;

export type HoursName = keyof typeof HOUR_PRESETS | 'custom';

export function getHoursName({ start, end }: Hours): HoursName {
  const names = ['allDay', 'morning', 'afternoon'] as const;
  return (
    names.find((name) => HOUR_PRESETS[name].start === start && HOUR_PRESETS[name].end === end) ??
    'custom'
  );
}

export function formatHours({ start, end }: Hours): string {
  if (start === null || end === null) return t('calendar.freeAllDay');
  if (start === HOUR_PRESETS.morning.start) return t('calendar.freeUntil', { time: end });
  if (end === HOUR_PRESETS.afternoon.end) return t('calendar.freeFrom', { time: start });
  return t('calendar.freeBetween', { range: formatTimeRange({ start, end }) });
}
