import { RADIUS_KM_RANGE } from '@inlay/core/rules/matching';
import { sql, type RawBuilder } from 'kysely';
import { buildMatchCondition } from './predicates.ts';

/** A degree of latitude is over 110 km. */
const MAX_LATITUDE_DELTA = sql.lit(RADIUS_KM_RANGE.max / 110);

/**
 * A subquery of the ids of the `workers` whose qualification and location fit any open row of
 * `postings`. This is the matching rule for a worker who is available at all times.
 */
export function selectAreaWorkerIds(
  postings: RawBuilder<unknown>,
  workers: RawBuilder<unknown> = sql`worker_profiles`,
): RawBuilder<{ userId: string }> {
  // The first condition is implied by the second. It lets each location scan two indexes.
  return sql`(
    select distinct area.user_id
    from (
      select distinct on (role, prefecture, lat, lng) * from ${postings} where status = 'open'
    ) posting,
    lateral (select posting.date, null::time as start_time, null::time as end_time) day,
    lateral (
      select area.user_id from ${workers} area
      where (
        area.prefectures @> array[posting.prefecture]
        or area.lat between posting.lat - ${MAX_LATITUDE_DELTA} and posting.lat + ${MAX_LATITUDE_DELTA}
      ) and ${buildMatchCondition(sql`'-infinity'`)}
      offset 0
    ) area
  )`;
}
