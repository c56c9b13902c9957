import type { CalendarDay } from '@inlay/core/api/calendar';
import { getMonthRange } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { definePreparedQuery, type GetParameter } from '../db/prepared-query.ts';
import { selectMatchingPostings } from './predicates.ts';

interface MonthParameters {
  workerId: string;
  from: string;
  to: string;
  now: string;
}

// Marked days are counted. Unmarked days stop at their first match.
const selectMonth = definePreparedQuery(
  'select_calendar_month',
  (db, getParameter: GetParameter<MonthParameters>) => {
    const matches = selectMatchingPostings(getParameter('now'));
    const from = sql`${getParameter('from')}::date`;
    const to = sql`${getParameter('to')}::date`;
    return sql<Omit<CalendarDay, 'count' | 'hasMatches'> & { matchCount: number }>`
    select day.date, day.available, day.start_time as start, day.end_time as "end",
      case when day.available
        then (select count(*)::integer from ${matches} matches)
        else (exists ${matches})::integer
      end as match_count
    from (
      select ${from} + day_offset as date, marked.date is not null as available, marked.start_time, marked.end_time
      from generate_series(0, 30) day_offset
      left join availabilities marked on marked.worker_id = ${getParameter('workerId')}
        and marked.date between ${from} and ${to}
        and marked.date = ${from} + day_offset
    ) day
    left join worker_profiles area on area.user_id = ${getParameter('workerId')}
    where day.date <= ${to}
    order by day.date`.compile(db);
  },
);

export async function getCalendarMonth(
  context: AppContext,
  workerId: string,
  month: string,
): Promise<CalendarDay[]> {
  const rows = await selectMonth(context, {
    workerId,
    ...getMonthRange(month),
    now: context.clock.now().toISOString(),
  });
  return rows.map(({ matchCount, ...day }) => ({
    ...day,
    count: day.available ? matchCount : 0,
    hasMatches: matchCount > 0,
  }));
}
