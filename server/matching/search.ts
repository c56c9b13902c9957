import { idField } from '@inlay/core/api/fields';
import type { PostingSort, SearchQuery } from '@inlay/core/api/search';
import { toCoordinates } from '@inlay/core/rules/geo';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { definePreparedQuery, type GetParameter } from '../db/prepared-query.ts';
import { buildPage, decodeCursor } from '../http/pagination.ts';
import { selectDetailRows, toPostingDetail, type DetailRow } from '../postings/details.ts';
import { selectMatchingPostings } from './predicates.ts';
import { buildScopeSource, resolveSearchScope, type SearchScope } from './search-scope.ts';

/** The sort value, the start in epoch seconds, and the posting id. */
const sortKeySchema = z.tuple([z.number(), z.number(), idField]);

const LOWEST_SORT_KEY = [-Infinity, 0, '00000000-0000-0000-0000-000000000000'] as const;

interface PageParameters {
  workerId: string;
  sort: PostingSort;
  lastValue: number;
  lastStart: number;
  lastId: string;
  rowLimit: number;
}

type ResultRow = DetailRow & { sortValue: number; startEpoch: number };

/**
 * Counts the postings in a source and selects one page of them with their details, in one round
 * trip. An empty page is a single row that has the total and a null id.
 */
function definePageQuery<SourceParameters>(
  name: string,
  buildSource: (
    getParameter: GetParameter<PageParameters & SourceParameters>,
  ) => RawBuilder<unknown>,
) {
  return definePreparedQuery(
    name,
    (db, getParameter: GetParameter<PageParameters & SourceParameters>) => {
      const detail = selectDetailRows(db, getParameter('workerId')).where(
        'postings.id',
        '=',
        sql.ref<string>('page.id'),
      );
      return sql<{ total: number } & (ResultRow | { id: null })>`
      with results as (
        select posting.id, date_part('epoch', posting.starts_at) as start_epoch,
          case
            when ${getParameter('sort')} = 'wage' then -posting.wage
            when ${getParameter('sort')} = 'start' or area.lat is null then 0
            else distance_km(area.lat, area.lng, posting.lat, posting.lng)
          end as sort_value
        from ${buildSource(getParameter)}
      ), page as (
        select * from results
        where (sort_value, start_epoch, id)
          > (${getParameter('lastValue')}, ${getParameter('lastStart')}, ${getParameter('lastId')})
        order by sort_value, start_epoch, id
        limit (select ${getParameter('rowLimit')}::integer)
      )
      select totals.total, page.sort_value, page.start_epoch, detail.*
      from (select count(*) as total from results) totals
      left join (page cross join lateral ${detail} detail) on true
      order by page.sort_value, page.start_epoch, page.id`.compile(db);
    },
  );
}

const selectSearchPage = definePageQuery<SearchScope>('select_search_page', buildScopeSource);

const selectDayPage = definePageQuery<{ date: string; minWage: number; now: string }>(
  'select_day_page',
  (getParameter) => sql`
    worker_profiles area
    cross join availabilities day
    cross join lateral ${selectMatchingPostings(getParameter('now'))} posting
    where area.user_id = ${getParameter('workerId')}
      and day.worker_id = area.user_id and day.date = ${getParameter('date')}
      and posting.wage >= ${getParameter('minWage')}`,
);

export async function searchPostings(context: AppContext, workerId: string, query: SearchQuery) {
  const { cursor, limit, sort, date, minWage = 0 } = query;
  const now = context.clock.now();
  const [lastValue, lastStart, lastId] =
    cursor === undefined ? LOWEST_SORT_KEY : decodeCursor(sortKeySchema, cursor);
  const pageParameters = { workerId, sort, lastValue, lastStart, lastId, rowLimit: limit + 1 };
  const rows =
    query.matching && date
      ? await selectDayPage(context, { date, minWage, now: now.toISOString(), ...pageParameters })
      : await selectSearchPage(context, {
          ...(await resolveSearchScope(context, workerId, query)),
          ...pageParameters,
        });

  const resultRows = rows.filter((row) => row.id !== null);
  const page = buildPage(resultRows, limit, (row) => [row.sortValue, row.startEpoch, row.id]);
  return {
    items: page.items.map((row) => toPostingDetail(row, now, toCoordinates(query))),
    nextCursor: page.nextCursor,
    total: rows[0]?.total ?? 0,
  };
}
