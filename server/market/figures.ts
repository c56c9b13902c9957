import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { getMarketEndpoint, Market } from '@inlay/core/api/market';
import type { Clinic } from '@inlay/core/api/profiles';
import type { Qualification } from '@inlay/core/rules/enums';
import {
  countWorkers,
  discloseMedianWage,
  discloseWorkerCount,
  type WageBucket,
} from '@inlay/core/rules/market';
import { hasStarted } from '@inlay/core/rules/postings';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { buildMatchCondition } from '../matching/predicates.ts';
import { assertClinicApproved, getOwnClinic } from '../profiles/clinics.ts';

// Both queries return histograms, which PostgreSQL aggregates in parallel. `percentile_cont` would
// sort every matching row in one process.

type MarketQuery = ParsedInput<typeof getMarketEndpoint>['query'];

const isCountedWorker = sql<boolean>`
  area.verified = 'approved'
  and not exists (
    select from users
    where users.id = area.user_id and (suspended_at is not null or deleted_at is not null))`;

// Most workers have no prefectures. Stating that as a constant removes the `or` from their match
// condition, which can then bound a scan of the index verified_workers_by_bounds.
const areaColumns = sql`user_id, qualification, verified, desired_wage, lat, lng, radius_km`;
const partitionedAreas = sql`(
  select ${areaColumns}, prefectures from worker_profiles where cardinality(prefectures) > 0
  union all
  select ${areaColumns}, '{}'::smallint[] from worker_profiles where prefectures = '{}'
)`;

async function listMatchingWages(
  db: Database,
  clinic: Clinic,
  { role, dates, start, end }: MarketQuery,
  now: Date,
) {
  // The start is checked here, once for each date, so the draft's `starts_at` can be a constant.
  const upcomingDates = dates.filter((date) => !hasStarted({ date, start }, now));
  const { rows } = await sql<WageBucket & { date: string }>`
    select day.date, area.desired_wage, count(*) as worker_count
    from ${partitionedAreas} area
    join availabilities day on day.worker_id = area.user_id
    cross join lateral (
      select 'open' as status, 'infinity'::timestamptz as starts_at, day.date,
        ${role}::qualification as role, ${start}::time as start_time, ${end}::time as end_time,
        ${clinic.prefecture}::smallint as prefecture,
        ${clinic.lat}::float8 as lat, ${clinic.lng}::float8 as lng
    ) posting
    where day.date = any(${upcomingDates}::date[])
      and ${buildMatchCondition(sql.val(now.toISOString()))} and ${isCountedWorker}
    group by day.date, area.desired_wage
  `.execute(db);
  return rows;
}

/** Returns the prefecture's median, or the nation's if that is withheld. */
async function findRegionalMedianWage(
  db: Database,
  role: Qualification,
  prefecture: number,
): Promise<Market['medianWage']> {
  const nationalWages = db
    .selectFrom('workerProfiles as area')
    .select((eb) => ['area.desiredWage', eb.fn.countAll<number>().as('workerCount')])
    .where('area.qualification', '=', role)
    .where(isCountedWorker)
    .groupBy('area.desiredWage');
  const scopedQueries = [
    ['prefecture', nationalWages.where('area.homePrefecture', '=', prefecture)],
    ['nation', nationalWages],
  ] as const;
  for (const [scope, query] of scopedQueries) {
    const yen = discloseMedianWage(await query.execute());
    if (yen !== null) return { yen, scope };
  }
  return null;
}

export async function getMarket(
  { db, clock }: AppContext,
  ownerUserId: string,
  query: MarketQuery,
): Promise<Market> {
  const clinic = await getOwnClinic(db, ownerUserId);
  assertClinicApproved(clinic);
  const buckets = await listMatchingWages(db, clinic, query, clock.now());
  const days = [...new Set(query.dates)].sort().map((date) => {
    const dayBuckets = buckets.filter((bucket) => bucket.date === date);
    return { date, dayBuckets, workerCount: discloseWorkerCount(countWorkers(dayBuckets)) };
  });
  // A withheld date must not move the median, or adding it would reveal its few workers' wages.
  const yen = discloseMedianWage(
    days.flatMap((day) => (day.workerCount === null ? [] : day.dayBuckets)),
  );
  return {
    days: days.map(({ date, workerCount }) => ({ date, workerCount })),
    medianWage:
      yen === null
        ? await findRegionalMedianWage(db, query.role, clinic.prefecture)
        : { yen, scope: 'matching' },
  };
}
