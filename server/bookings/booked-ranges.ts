import { ACTIVE_SHIFT_STATUSES } from '@inlay/core/rules/applications';
import {
  addDaysToDate,
  getJapanDate,
  getJapanTime,
  toInstant,
  type DatedTimeRange,
} from '@inlay/core/rules/time';
import type { Database } from '../db/connection.ts';

export function toDatedTimeRange(shift: { startsAt: string; endsAt: string }): DatedTimeRange {
  const startsAt = new Date(shift.startsAt);
  return {
    date: getJapanDate(startsAt),
    start: getJapanTime(startsAt),
    end: getJapanTime(new Date(shift.endsAt)),
  };
}

/** Returns the posted times of the worker's booked and completed shifts on `date`. */
export async function listBookedRanges(
  db: Database,
  workerId: string,
  date: string,
): Promise<DatedTimeRange[]> {
  const shifts = await db
    .selectFrom('shifts')
    .select(['startsAt', 'endsAt'])
    .where('workerId', '=', workerId)
    .where('status', 'in', ACTIVE_SHIFT_STATUSES)
    .where('startsAt', '>=', toInstant(date, '00:00').toISOString())
    .where('startsAt', '<', toInstant(addDaysToDate(date, 1), '00:00').toISOString())
    .execute();
  return shifts.map(toDatedTimeRange);
}
