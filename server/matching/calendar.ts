import type { CalendarDay } from '@inlay/core/api/calendar';
import { listMonthDates } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { defineBatchedQuery } from '../db/batched-query.ts';
import { formatTime } from '../db/json.ts';
import type { GetParameter } from '../db/prepared-query.ts';
import { selectMatchingPostings } from './predicates.ts';

/** Each array has one element for each day. */
interface DayArrays {
  /** Null for an unmarked day. */
  hours: ([start: string | null, end: string | null] | null)[];
  matchCounts: number[];
}

/** Selects 31 days from `from`. Marked days are counted. Unmarked days stop at their first match. */
const selectDays = defineBatchedQuery(
  'select_calendar_days',
  { workerId: 'uuid', from: 'date', now: 'timestamptz' },
  (_db, getParameter: GetParameter<{ workerId: string; from: string; now: string }>) => {
    const matches = selectMatchingPostings(getParameter('now'));
    const from = getParameter('from');
    return sql<DayArrays>`(
      select json_build_object(
        'hours', array_agg(case when day.is_marked
          then to_json(array[${formatTime('day.startTime')}, ${formatTime('day.endTime')}])
        end order by day.date),
        'matchCounts', array_agg(case when day.is_marked
          then (select count(*)::integer from ${matches} matches)
          else (exists ${matches})::integer
        end order by day.date)
      )
      from (
        select ${from} + day_offset as date, marked.date is not null as is_marked,
          marked.start_time, marked.end_time
        from generate_series(0, 30) day_offset
        left join availabilities marked on marked.worker_id = ${getParameter('workerId')}
          and marked.date between ${from} and ${from} + 30
          and marked.date = ${from} + day_offset
      ) day
      left join worker_profiles area on area.user_id = ${getParameter('workerId')}
    )`;
  },
);

export async function getCalendarMonth(
  context: AppContext,
  workerId: string,
  month: string,
): Promise<CalendarDay[]> {
  const days = await selectDays(context, {
    workerId,
    from: `${month}-01`,
    now: context.clock.now().toISOString(),
  });
  return listMonthDates(month).map((date, index) => {
    const hours = days.hours[index];
    const matchCount = days.matchCounts[index] as number;
    return {
      date,
      start: hours?.[0] ?? null,
      end: hours?.[1] ?? null,
      available: hours !== null,
      count: hours ? matchCount : 0,
      hasMatches: matchCount > 0,
    };
  });
}
