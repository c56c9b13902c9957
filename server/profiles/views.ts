import { DAY_MS, getJapanDate } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../db/connection.ts';
import { buildDateCondition } from '../db/date-range.ts';
import type { Pair } from './pair.ts';

const VIEW_WINDOW_MS = 30 * DAY_MS;

/** Keeps the latest view of each day. Concurrent first views can add two rows, which count once. */
export async function recordProfileView(db: Database, pair: Pair, now: Date): Promise<void> {
  const today = getJapanDate(now);
  const { numUpdatedRows } = await db
    .updateTable('profileViews')
    .set({ viewedAt: now })
    .where((eb) => eb.and(pair))
    .where(buildDateCondition('viewedAt', today))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return;
  await db
    .insertInto('profileViews')
    .values({ ...pair, viewedAt: now })
    .execute();
}

/** Counts the views of the last 30 days, each clinic at most once for each date in Japan. */
export async function countRecentViews(db: Database, workerId: string, now: Date): Promise<number> {
  const clinicAndDate = sql`(clinic_id, (viewed_at at time zone 'Asia/Tokyo')::date)`;
  const { viewCount } = await db
    .selectFrom('profileViews')
    .select((eb) => eb.fn.count<number>(clinicAndDate).distinct().as('viewCount'))
    .where('workerId', '=', workerId)
    .where('viewedAt', '>', new Date(now.getTime() - VIEW_WINDOW_MS).toISOString())
    .executeTakeFirstOrThrow();
  return viewCount;
}
