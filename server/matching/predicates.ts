import { EARTH_RADIUS_KM } from '@inlay/core/rules/geo';
import { RADIUS_KM_RANGE } from '@inlay/core/rules/matching';
import { sql, type Expression, type RawBuilder } from 'kysely';

// The SQL form of `isMatchingPosting` in core/rules/matching.ts. The fragments expect these aliases:
//   posting  a row of postings
//   area     qualification, lat, lng, radius_km and prefectures, as in worker_profiles
//   day      date, start_time and end_time, as in availabilities

/** Slightly under the true 111.195, so that rounding never puts a match outside the bounding box. */
const KM_PER_DEGREE = sql.lit(Math.floor((EARTH_RADIUS_KM * Math.PI) / 180));

// The index verified_workers_by_bounds repeats these expressions. Changing them needs a migration.
const latitudeDelta = sql`(area.radius_km::float8 / ${KM_PER_DEGREE})`;
const longitudeDelta = sql`(${latitudeDelta} / cos(radians(area.lat)))`;

const isWithinRadius = sql<boolean>`
  posting.lat between area.lat - ${latitudeDelta} and area.lat + ${latitudeDelta}
  and posting.lng between area.lng - ${longitudeDelta} and area.lng + ${longitudeDelta}
  and distance_km(area.lat, area.lng, posting.lat, posting.lng) <= area.radius_km`;

const isInPrefectures = sql<boolean>`posting.prefecture = any(area.prefectures)`;

function buildScheduleCondition(now: Expression<string>): RawBuilder<boolean> {
  return sql`
    posting.status = 'open'
    and posting.starts_at > ${now}
    and posting.role = area.qualification
    and posting.date = day.date
    and (day.start_time is null
      or (posting.start_time >= day.start_time and posting.end_time <= day.end_time))`;
}

// Implied by isWithinRadius, but independent of each worker's radius, so it can bound an index scan.
const maxLatitudeDelta = sql`(${sql.lit(RADIUS_KM_RANGE.max)}::float8 / ${KM_PER_DEGREE})`;
const maxLongitudeDelta = sql`(${maxLatitudeDelta} / cos(radians(posting.lat)))`;
const isWithinMaxRadius = sql<boolean>`
  area.lat between posting.lat - ${maxLatitudeDelta} and posting.lat + ${maxLatitudeDelta}
  and area.lng between posting.lng - ${maxLongitudeDelta} and posting.lng + ${maxLongitudeDelta}`;

/** The whole rule as one condition, for queries that start from a posting and look for workers. */
export function buildMatchCondition(now: Expression<string>): RawBuilder<boolean> {
  return sql`(${buildScheduleCondition(now)} and (${isInPrefectures}
    or (${isWithinMaxRadius} and ${isWithinRadius})))`;
}

/**
 * A subquery of the postings that match one `area` on one `day`. The radius and the prefectures
 * are disjoint branches so that each scans its own covering index; one `or` is 4-8 times slower.
 */
export function selectMatchingPostings(now: Expression<string>): RawBuilder<unknown> {
  const selectScheduled = sql`
    select posting.id, posting.clinic_id, posting.lat, posting.lng, posting.wage, posting.starts_at
    from postings posting
    where ${buildScheduleCondition(now)}`;
  // `offset 0` keeps a caller's map bounds out of the first branch, where they would make the
  // planner choose the location index.
  return sql`(
    (${selectScheduled} and cardinality(area.prefectures) > 0 and ${isInPrefectures} offset 0)
    union all
    ${selectScheduled} and not ${isInPrefectures} and ${isWithinRadius}
  )`;
}
