import type { DaySuggestion } from '@inlay/core/api/calendar';
import { addDaysToDate } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { definePreparedQuery, type GetParameter } from '../db/prepared-query.ts';
import { listAvailableDays } from './availability.ts';
import { buildDayScope, buildScopeSource, getWorkerDay, type SearchScope } from './search-scope.ts';

const SUGGESTED_RADII_KM = [3, 5, 10, 20, 30, 50, 100];
const LOOKAHEAD_DAYS = 30;

const selectDateCounts = definePreparedQuery(
  'select_date_counts',
  (db, getParameter: GetParameter<SearchScope>) =>
    sql<{ date: string; count: number }>`
    select day.date, count(*) from ${buildScopeSource(getParameter)} group by day.date order by day.date
  `.compile(db),
);

async function suggestWholeDay(
  context: AppContext,
  scope: SearchScope,
): Promise<DaySuggestion | null> {
  if (scope.startTime === null) return null;
  const [result] = await selectDateCounts(context, { ...scope, startTime: null, endTime: null });
  return result ? { kind: 'whole_day', count: result.count } : null;
}

async function suggestWiderRadius(
  context: AppContext,
  scope: SearchScope,
): Promise<DaySuggestion | null> {
  if (scope.lat === null || scope.radiusKm === null) return null;
  for (const radiusKm of SUGGESTED_RADII_KM) {
    if (radiusKm <= scope.radiusKm) continue;
    const [result] = await selectDateCounts(context, { ...scope, radiusKm });
    if (result) return { kind: 'wider_radius', count: result.count, radiusKm };
  }
  return null;
}

/** Suggests the next day with matches, skipping days whose hours would reduce the count. */
async function suggestOtherDate(
  context: AppContext,
  workerId: string,
  scope: SearchScope,
): Promise<DaySuggestion | null> {
  const range = {
    from: addDaysToDate(scope.from, 1),
    to: addDaysToDate(scope.from, LOOKAHEAD_DAYS),
  };
  const markedDays = await listAvailableDays(context.db, workerId, range);
  const narrowedDates = new Set(
    markedDays.filter((day) => day.start !== null).map((day) => day.date),
  );
  const results = await selectDateCounts(context, {
    ...scope,
    ...range,
    startTime: null,
    endTime: null,
  });
  const result = results.find(({ date }) => !narrowedDates.has(date));
  return result ? { kind: 'other_date', ...result } : null;
}

export async function listDaySuggestions(
  context: AppContext,
  workerId: string,
  date: string,
): Promise<DaySuggestion[]> {
  const scope = buildDayScope(
    await getWorkerDay(context, workerId, date),
    date,
    context.clock.now(),
  );
  const suggestions = [
    await suggestWholeDay(context, scope),
    await suggestWiderRadius(context, scope),
    await suggestOtherDate(context, workerId, scope),
  ];
  return suggestions.filter((suggestion) => suggestion !== null);
}
