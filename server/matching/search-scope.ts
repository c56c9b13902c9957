import type { SearchQuery } from '@inlay/core/api/search';
import { QUALIFICATIONS, type Qualification } from '@inlay/core/rules/enums';
import { toCoordinates } from '@inlay/core/rules/geo';
import { getSearchArea, type AreaSettings, type SearchArea } from '@inlay/core/rules/matching';
import { MAX_LEAD_DAYS } from '@inlay/core/rules/postings';
import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { AppContext } from '../context.ts';
import { definePreparedQuery, type GetParameter } from '../db/prepared-query.ts';
import { ApiError } from '../http/api-error.ts';
import { selectMatchingPostings } from './predicates.ts';

/** The set of open postings that a search covers, flattened into query parameters. */
export interface SearchScope {
  roles: readonly Qualification[];
  lat: number | null;
  lng: number | null;
  radiusKm: number | null;
  prefectures: number[];
  from: string;
  to: string;
  startTime: string | null;
  endTime: string | null;
  minWage: number;
  now: string;
}

export type SearchFilters = Omit<SearchQuery, 'matching' | 'sort' | 'cursor' | 'limit'>;

const selectWorkerDay = definePreparedQuery(
  'select_worker_day',
  (db, getParameter: GetParameter<{ workerId: string; date: string }>) =>
    db
      .selectFrom('workerProfiles')
      .leftJoin('availabilities', (join) =>
        join.onRef('workerId', '=', 'userId').on('date', '=', getParameter('date')),
      )
      .select(['qualification', 'lat', 'lng', 'radiusKm', 'homePrefecture', 'selectedPrefecture'])
      .select(['startTime', 'endTime'])
      .where('userId', '=', getParameter('workerId'))
      .compile(),
);

export type WorkerDay = Awaited<ReturnType<typeof selectWorkerDay>>[number];

/** Returns the worker's matching settings and their availability on `date`. */
export async function getWorkerDay(
  context: AppContext,
  workerId: string,
  date: string,
): Promise<WorkerDay> {
  const [workerDay] = await selectWorkerDay(context, { workerId, date });
  if (!workerDay) throw new ApiError('profile_required', `User ${workerId} has no worker profile`);
  return workerDay;
}

function flattenArea({ center, radiusKm, prefectures }: SearchArea) {
  return { lat: center?.lat ?? null, lng: center?.lng ?? null, radiusKm, prefectures };
}

/** Given a radius and a prefecture, either one matches. Given neither, the profile's area applies. */
function resolveArea(profile: AreaSettings, filters: SearchFilters): SearchArea {
  const center = toCoordinates(filters) ?? toCoordinates(profile);
  if (filters.prefecture !== undefined) {
    return { center, radiusKm: filters.radiusKm ?? null, prefectures: [filters.prefecture] };
  }
  if (filters.radiusKm === undefined) return getSearchArea({ ...profile, ...center });
  return getSearchArea({
    ...profile,
    ...center,
    radiusKm: filters.radiusKm,
    selectedPrefecture: null,
  });
}

/** The calendar's scope for one day, whether or not the day is marked. */
export function buildDayScope(worker: WorkerDay, date: string, now: Date): SearchScope {
  return {
    ...flattenArea(getSearchArea(worker)),
    roles: [worker.qualification],
    from: date,
    to: date,
    startTime: worker.startTime,
    endTime: worker.endTime,
    minWage: 0,
    now: now.toISOString(),
  };
}

export async function resolveSearchScope(
  context: AppContext,
  workerId: string,
  filters: SearchFilters,
): Promise<SearchScope> {
  const now = context.clock.now();
  const from = filters.date ?? getJapanDate(now);
  const worker = await getWorkerDay(context, workerId, from);
  return {
    ...flattenArea(resolveArea(worker, filters)),
    roles: filters.role ? [filters.role] : QUALIFICATIONS,
    from,
    to: filters.date ?? addDaysToDate(from, MAX_LEAD_DAYS),
    startTime: null,
    endTime: null,
    minWage: filters.minWage ?? 0,
    now: now.toISOString(),
  };
}

/**
 * A `from` clause with the aliases `area`, `day` and `posting` for every posting in scope. It probes
 * the indexes once for each role and day, which is three times faster than one date range.
 */
export function buildScopeSource(getParameter: GetParameter<SearchScope>): RawBuilder<unknown> {
  // The subqueries hide these values from the planner, so that it reuses one generic plan.
  const from = sql`(select ${getParameter('from')}::date)`;
  const roles = sql`(select ${getParameter('roles')}::qualification[])`;
  const prefectures = sql`(select ${getParameter('prefectures')}::smallint[])`;
  return sql`
    (
      select unnest(${roles}) as qualification,
        ${getParameter('lat')}::float8 as lat, ${getParameter('lng')}::float8 as lng,
        ${getParameter('radiusKm')}::float8 as radius_km, ${prefectures} as prefectures
    ) area
    cross join (
      select ${from} + generate_series(0, ${getParameter('to')}::date - ${from}) as date,
        ${getParameter('startTime')}::time as start_time, ${getParameter('endTime')}::time as end_time
    ) day
    join lateral ${selectMatchingPostings(getParameter('now'))} posting
      on posting.wage >= ${getParameter('minWage')}`;
}
