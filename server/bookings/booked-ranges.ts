import { ACTIVE_SHIFT_STATUSES } from '@inlay/core/rules/applications';
import { getJapanDate, getJapanTime, type DatedTimeRange } from '@inlay/core/rules/time';
import type { Database } from '../db/connection.ts';
import { buildDateCondition } from '../db/date-range.ts';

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
    .where(buildDateCondition('startsAt', date))
    .execute();
  return shifts.map(toDatedTimeRange);
}
