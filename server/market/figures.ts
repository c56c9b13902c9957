import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { getMarketEndpoint, Market } from '@inlay/core/api/market';
import type { Clinic } from '@inlay/core/api/profiles';
import type { Qualification } from '@inlay/core/rules/enums';
import { discloseWorkerCount, MIN_DISCLOSED_WORKER_COUNT } from '@inlay/core/rules/market';
import { hasStarted } from '@inlay/core/rules/postings';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { buildMatchCondition } from '../matching/predicates.ts';
import { assertClinicApproved, getOwnClinic } from '../profiles/clinics.ts';

type MarketQuery = ParsedInput<typeof getMarketEndpoint>['query'];

const isCountedWorker = sql<boolean>`
  area.verified = 'approved'
  and not exists (
    select from users
    where users.id = area.user_id and (suspended_at is not null or deleted_at is not null))`;

const disclosedMedianWage = sql<number | null>`
  case when count(*) >= ${sql.lit(MIN_DISCLOSED_WORKER_COUNT)}
  then round(percentile_cont(0.5) within group (order by desired_wage)) end`;

/** Counts the workers on each date, and takes the median over those who match on any of them. */
async function summarizeMatchingWorkers(
  db: Database,
  clinic: Clinic,
  { role, dates, start, end }: MarketQuery,
  now: Date,
) {
  const upcomingDates = dates.filter((date) => !hasStarted({ date, start }, now));
  const { rows } = await sql<{ date: string | null; value: number | null }>`
    with matches as materialized (
      select area.user_id, area.desired_wage, day.date
      from worker_profiles area
      join availabilities day on day.worker_id = area.user_id
      cross join lateral (
        select 'open' as status, 'infinity'::timestamptz as starts_at, day.date,
          ${role}::qualification as role, ${start}::time as start_time, ${end}::time as end_time,
          ${clinic.prefecture}::smallint as prefecture,
          ${clinic.lat}::float8 as lat, ${clinic.lng}::float8 as lng
      ) posting
      where day.date = any(${upcomingDates}::date[])
        and ${isCountedWorker} and ${buildMatchCondition(sql.val(now.toISOString()))}
    )
    select date, count(*) as value from matches group by date
    union all
    select null, ${disclosedMedianWage} from (select distinct user_id, desired_wage from matches) workers
  `.execute(db);
  return new Map(rows.map(({ date, value }) => [date, value]));
}

/** Returns the prefecture's median, or the nation's if that is withheld. */
async function findRegionalMedianWage(
  db: Database,
  role: Qualification,
  prefecture: number,
): Promise<Market['medianWage']> {
  const nationalMedian = db
    .selectFrom('workerProfiles as area')
    .select(disclosedMedianWage.as('yen'))
    .where('area.qualification', '=', role)
    .where(isCountedWorker);
  const scopedQueries = [
    ['prefecture', nationalMedian.where('area.homePrefecture', '=', prefecture)],
    ['nation', nationalMedian],
  ] as const;
  for (const [scope, query] of scopedQueries) {
    const { yen } = await query.executeTakeFirstOrThrow();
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
  const dates = [...new Set(query.dates)].sort();
  const summary = await summarizeMatchingWorkers(db, clinic, { ...query, dates }, clock.now());
  const yen = summary.get(null);
  return {
    days: dates.map((date) => ({ date, workerCount: discloseWorkerCount(summary.get(date) ?? 0) })),
    medianWage: yen
      ? { yen, scope: 'matching' }
      : await findRegionalMedianWage(db, query.role, clinic.prefecture),
  };
}
