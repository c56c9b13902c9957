import type { WorkerProfile } from '@inlay/core/api/profiles';
import type { WageSuggestion } from '@inlay/core/api/workers';
import { getJapanDate } from '@inlay/core/rules/time';
import {
  calculateWageSuggestion,
  MIN_WAGE_SAMPLE_SIZE,
  WAGE_SAMPLE_DAYS,
} from '@inlay/core/rules/wage-suggestion';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { selectMatchingPostings } from '../matching/predicates.ts';
import { getWorkerRecord } from '../shifts/record.ts';
import { getWorkerProfile } from './workers.ts';

/** The first area with enough postings gives the median. Without a location, `radius` has none. */
const AREAS: WageSuggestion['area'][] = ['radius', 'prefecture'];

async function findMedianWage(
  { db, clock }: AppContext,
  profile: WorkerProfile,
  area: WageSuggestion['area'],
): Promise<number | undefined> {
  const now = clock.now();
  const { lat, lng, prefectures } =
    area === 'radius'
      ? { lat: profile.lat, lng: profile.lng, prefectures: [] }
      : { lat: null, lng: null, prefectures: [profile.homePrefecture] };
  const { rows } = await sql<{ medianWage: number }>`
    select round(percentile_cont(0.5) within group (order by posting.wage))::integer as median_wage
    from (
      select ${profile.qualification}::qualification as qualification,
        ${lat}::float8 as lat, ${lng}::float8 as lng,
        ${profile.radiusKm}::smallint as radius_km, ${prefectures}::smallint[] as prefectures
    ) area
    cross join (
      select ${getJapanDate(now)}::date + day_offset as date,
        null::time as start_time, null::time as end_time
      from generate_series(0, ${sql.lit(WAGE_SAMPLE_DAYS - 1)}) day_offset
    ) day
    -- Aggregating here keeps the plan at one index probe for each day.
    cross join lateral (
      select array_agg(wage) as wages from ${selectMatchingPostings(sql.val(now.toISOString()))} matching
    ) daily
    cross join unnest(daily.wages) posting (wage)
    having count(*) >= ${MIN_WAGE_SAMPLE_SIZE}`.execute(db);
  return rows[0]?.medianWage;
}

export async function findWageSuggestion(
  context: AppContext,
  workerId: string,
): Promise<WageSuggestion | null> {
  const profile = await getWorkerProfile(context.db, workerId);
  const { completedCount: completedShiftCount } = await getWorkerRecord(context.db, workerId);
  for (const area of AREAS) {
    const medianWage = await findMedianWage(context, profile, area);
    if (medianWage === undefined) continue;
    const suggestion = calculateWageSuggestion({ ...profile, medianWage, completedShiftCount });
    return { ...suggestion, area, medianWage, completedShiftCount };
  }
  return null;
}
