import { toWorkPeriod, type ActualHours } from '@inlay/core/rules/shift-outcomes';
import { t } from 'i18next';
import { formatDuration, formatTimeRange } from '@/utils/format';

export function formatBreak(breakMinutes: number): string {
  return breakMinutes === 0 ? t('common.none') : formatDuration(breakMinutes);
}

/** The time range, followed by the break if there is one. */
export function formatHours(hours: ActualHours): string {
  const range = formatTimeRange(toWorkPeriod(hours));
  if (hours.breakMinutes === 0) return range;
  return t('shifts.hoursWithBreak', { range, duration: formatDuration(hours.breakMinutes) });
}
