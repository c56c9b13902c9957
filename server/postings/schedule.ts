import { findScheduleViolation, MAX_LEAD_DAYS, MIN_LEAD_MINUTES } from '@inlay/core/rules/postings';
import { createFieldError } from '../http/api-error.ts';

/** `dateField` is the name of the request field that holds the date. */
export function assertValidSchedule(
  schedule: { date: string; start: string },
  dateField: string,
  now: Date,
): void {
  const code = findScheduleViolation(schedule, now);
  if (code === 'date_in_past') {
    throw createFieldError(dateField, { code }, `value ${schedule.date} is before today in Japan`);
  }
  if (code === 'date_too_far') {
    throw createFieldError(
      dateField,
      { code },
      `value ${schedule.date} is over ${MAX_LEAD_DAYS} days ahead`,
    );
  }
  if (code === 'start_too_soon') {
    throw createFieldError(
      'start',
      { code },
      `must be at least ${MIN_LEAD_MINUTES} minutes from now`,
    );
  }
}
