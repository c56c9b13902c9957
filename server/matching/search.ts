import { idField } from '@inlay/core/api/fields';
import type { PostingSort, SearchQuery } from '@inlay/core/api/search';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { definePreparedQuery, type GetParameter } from '../db/prepared-query.ts';
import { buildPage, decodeCursor } from '../http/pagination.ts';
import { listPostingDetails } from '../postings/details.ts';
import { buildScopeSource, resolveSearchScope, type SearchScope } from './search-scope.ts';

/** The sort value, the start in epoch seconds, and the posting id. */
const sortKeySchema = z.tuple([z.number(), z.number(), idField]);
type SortKey = z.output<typeof sortKeySchema>;

const LOWEST_SORT_KEY: SortKey = [-Infinity, 0, '00000000-0000-0000-0000-000000000000'];

interface PageParameters extends SearchScope {
  lastValue: number;
  lastStart: number;
  lastId: string;
  rowLimit: number;
}

function definePageQuery(sort: PostingSort, sortValue: RawBuilder<unknown>) {
  return definePreparedQuery(
    `search_postings_by_${sort}`,
    (db, getParameter: GetParameter<PageParameters>) =>
      sql<{ total: number; sortKeys: SortKey[] }>`
      with results as (
        select (${sortValue})::float8 as sort_value, date_part('epoch', posting.starts_at) as start_epoch, posting.id
        from ${buildScopeSource(getParameter)}
      )
      select (select count(*) from results) as total, to_json(array(
        select json_build_array(sort_value, start_epoch, id) from (
          select * from results
          where (sort_value, start_epoch, id)
            > (${getParameter('lastValue')}, ${getParameter('lastStart')}, ${getParameter('lastId')})
          order by sort_value, start_epoch, id
          limit ${getParameter('rowLimit')}
        ) page
      )) as sort_keys`.compile(db),
  );
}

const PAGE_QUERIES = {
  distance: definePageQuery(
    'distance',
    sql`distance_km(area.lat, area.lng, posting.lat, posting.lng)`,
  ),
  wage: definePageQuery('wage', sql`-posting.wage`),
  start: definePageQuery('start', sql`0`),
};

export async function searchPostings(context: AppContext, workerId: string, query: SearchQuery) {
  const [lastValue, lastStart, lastId] =
    query.cursor === undefined ? LOWEST_SORT_KEY : decodeCursor(sortKeySchema, query.cursor);
  const scope = await resolveSearchScope(context, workerId, query);
  if (!scope) return { items: [], nextCursor: null, total: 0 };

  const sort = query.sort === 'distance' && scope.lat === null ? 'start' : query.sort;
  const [result] = await PAGE_QUERIES[sort](context, {
    ...scope,
    lastValue,
    lastStart,
    lastId,
    rowLimit: query.limit + 1,
  });
  const page = buildPage(result?.sortKeys ?? [], query.limit, (sortKey) => sortKey);
  const postingIds = page.items.map(([, , postingId]) => postingId);
  return {
    ...page,
    items: await listPostingDetails(context, workerId, postingIds),
    total: result?.total ?? 0,
  };
}
