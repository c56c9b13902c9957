import type { SearchQuery } from '@inlay/core/api/search';
import { toCoordinates } from '@inlay/core/rules/geo';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { defineBatchedQuery } from '../db/batched-query.ts';
import { defineScalarQuery, type GetParameter } from '../db/prepared-query.ts';
import { encodeCursor } from '../http/pagination.ts';
import { toPostingDetails } from '../postings/details.ts';
import { selectMatchingPostings } from './predicates.ts';
import {
  buildPageParameters,
  PAGE_PARAMETER_TYPES,
  selectResultPage,
  type PageParameters,
} from './result-page.ts';
import { buildScopeSource, resolveSearchScope, type SearchScope } from './search-scope.ts';

interface DayFilters {
  date: string;
  minWage: number;
  now: string;
}

const selectDayPage = defineBatchedQuery(
  'select_day_page',
  { ...PAGE_PARAMETER_TYPES, date: 'date', minWage: 'integer', now: 'timestamptz' },
  (_db, getParameter: GetParameter<PageParameters & DayFilters>) => {
    const source = sql`
      worker_profiles area
      cross join availabilities day
      cross join lateral ${selectMatchingPostings(getParameter('now'))} posting
      where area.user_id = ${getParameter('workerId')}
        and day.worker_id = area.user_id and day.date = ${getParameter('date')}
        and posting.wage >= ${getParameter('minWage')}`;
    return selectResultPage(source, getParameter);
  },
);

// Not batched: one wide search would delay every other call in its batch.
const selectSearchPage = defineScalarQuery(
  'select_search_page',
  (_db, getParameter: GetParameter<PageParameters & SearchScope>) =>
    selectResultPage(buildScopeSource(getParameter), getParameter),
);

export async function searchPostings(context: AppContext, workerId: string, query: SearchQuery) {
  const { date, minWage = 0 } = query;
  const now = context.clock.now();
  const pageParameters = buildPageParameters(workerId, query);
  const { total, lastKey, records } =
    query.matching && date
      ? await selectDayPage(context, { date, minWage, now: now.toISOString(), ...pageParameters })
      : await selectSearchPage(context, {
          ...(await resolveSearchScope(context, workerId, query)),
          ...pageParameters,
        });

  return {
    items: toPostingDetails(records, now, toCoordinates(query)),
    nextCursor: lastKey && encodeCursor(lastKey),
    total,
  };
}
