import type { CalendarDay } from '@inlay/core/api/calendar';
import { listMonthDates } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { defineBatchedQuery } from '../db/batched-query.ts';
import type { GetParameter } from '../db/prepared-query.ts';
import { selectMatchingPostings } from './predicates.ts';

type DayTuple = [isMarked: boolean, start: string | null, end: string | null, matchCount: number];

/**
 * Selects 31 days from `from` as one JSON value, which the driver reads faster than 31 rows.
 * Marked days are counted. Unmarked days stop at their first match.
 */
const selectDays = defineBatchedQuery(
  'select_calendar_days',
  { workerId: 'uuid', from: 'date', now: 'timestamptz' },
  (db, getParameter: GetParameter<{ workerId: string; from: string; now: string }>) => {
    const matches = selectMatchingPostings(getParameter('now'));
    const from = getParameter('from');
    return sql<{ days: DayTuple[] }>`
      select json_agg(json_build_array(
        day.is_marked, left(day.start_time::text, 5), left(day.end_time::text, 5),
        case when day.is_marked
          then (select count(*)::integer from ${matches} matches)
          else (exists ${matches})::integer
        end
      ) order by day.date) as days
      from (
        select ${from} + day_offset as date, marked.date is not null as is_marked,
          marked.start_time, marked.end_time
        from generate_series(0, 30) day_offset
        left join availabilities marked on marked.worker_id = ${getParameter('workerId')}
          and marked.date between ${from} and ${from} + 30
          and marked.date = ${from} + day_offset
      ) day
      left join worker_profiles area on area.user_id = ${getParameter('workerId')}`;
  },
);

export async function getCalendarMonth(
  context: AppContext,
  workerId: string,
  month: string,
): Promise<CalendarDay[]> {
  const [row] = await selectDays(context, {
    workerId,
    from: `${month}-01`,
    now: context.clock.now().toISOString(),
  });
  return listMonthDates(month).map((date, index) => {
    const [available, start, end, matchCount] = row?.days[index] as DayTuple;
    return {
      date,
      start,
      end,
      available,
      count: available ? matchCount : 0,
      hasMatches: matchCount > 0,
    };
  });
}
