import {
  MAX_PIN_COUNT,
  type Bounds,
  type ClinicPin,
  type ClinicPins,
  type ClinicPinsQuery,
} from '@inlay/core/api/search';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { definePreparedQuery, type GetParameter } from '../db/prepared-query.ts';
import { buildScopeSource, resolveSearchScope, type SearchScope } from './search-scope.ts';

/** Rows and columns of the sampling grid. It has at most `MAX_PIN_COUNT` cells. */
const GRID_SIZE = sql.lit(Math.floor(Math.sqrt(MAX_PIN_COUNT)));
/** `width_bucket` excludes its upper bound, and rejects one that equals the lower bound. */
const EPSILON_DEGREES = sql.lit(0.000001);

interface PinSummary extends Bounds {
  pins: ClinicPin[];
  clinicCount: number;
  postingCount: number;
}

// Takes the best-paying clinic of every grid cell, then the second of every cell, and so on, so that
// a dense city center cannot use up the pins and leave the rest of the map empty.
const selectPinSummary = definePreparedQuery(
  'select_pin_summary',
  (db, getParameter: GetParameter<SearchScope & Bounds>) =>
    sql<PinSummary>`
    with results as (
      select posting.clinic_id, min(posting.lat) as lat, min(posting.lng) as lng,
        count(*) as posting_count, max(posting.wage) as max_wage
      from ${buildScopeSource(getParameter)}
      where posting.lat between ${getParameter('south')} and ${getParameter('north')}
        and posting.lng between ${getParameter('west')} and ${getParameter('east')}
      group by posting.clinic_id
    ), summary as (
      select count(*) as clinic_count, sum(posting_count)::integer as posting_count,
        min(lat) as south, max(lat) as north, min(lng) as west, max(lng) as east
      from results
      having count(*) > 0
    ), sample as (
      select results.*
      from results, summary
      order by row_number() over (
        partition by width_bucket(lat, south, north + ${EPSILON_DEGREES}, ${GRID_SIZE}) * ${GRID_SIZE}
          + width_bucket(lng, west, east + ${EPSILON_DEGREES}, ${GRID_SIZE})
        order by max_wage desc, clinic_id
      ), max_wage desc, clinic_id
      limit ${sql.lit(MAX_PIN_COUNT)}
    ), pin as (
      select clinic_id as "clinicId", (select name from clinics where id = clinic_id), lat, lng,
        posting_count as "postingCount", max_wage as "maxWage"
      from sample
    )
    select summary.*, (select json_agg(pin order by "maxWage" desc, "clinicId") from pin) as pins
    from summary`.compile(db),
);

export async function listClinicPins(
  context: AppContext,
  workerId: string,
  { south = -90, north = 90, west = -180, east = 180, ...filters }: ClinicPinsQuery,
): Promise<ClinicPins> {
  const scope = await resolveSearchScope(context, workerId, filters);
  const [summary] = await selectPinSummary(context, { ...scope, south, north, west, east });
  if (!summary) return { pins: [], clinicCount: 0, postingCount: 0, extent: null };
  const { pins, clinicCount, postingCount, ...extent } = summary;
  return { pins, clinicCount, postingCount, extent };
}
