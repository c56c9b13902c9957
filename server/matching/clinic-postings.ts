import type { ClinicPostingsQuery } from '@inlay/core/api/search';
import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { selectPage } from '../http/pagination.ts';
import { listPostingDetails } from '../postings/details.ts';
import { buildScopeSource, resolveSearchScope } from './search-scope.ts';

/** Lists the postings that a clinic's map pin counts. */
export async function searchClinicPostings(
  context: AppContext,
  workerId: string,
  clinicId: string,
  query: ClinicPostingsQuery,
) {
  const scope = await resolveSearchScope(context, workerId, query);
  const results = sql<{ id: string; startsAt: string; total: number }>`(
    select posting.id, posting.starts_at, count(*) over () as total
    from ${buildScopeSource((key) => sql`${scope[key]}`)}
    where posting.clinic_id = ${clinicId}
  )`;
  const page = await selectPage(
    context.db.selectFrom(results.as('results')).select(['id', 'total']),
    { timestampColumn: 'startsAt', idColumn: 'id', direction: 'asc' },
    query,
  );
  const postingIds = page.items.map(({ id }) => id);
  return {
    items: await listPostingDetails(context, workerId, postingIds),
    nextCursor: page.nextCursor,
    total: page.items[0]?.total ?? 0,
  };
}
