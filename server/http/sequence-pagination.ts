import type { Page, PageQuery } from '@inlay/core/api/endpoint';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { buildPage, decodeCursor } from './pagination.ts';

/** Runs `query` as one keyset page in descending order of a unique integer column. */
export async function selectSequencePage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  sequenceColumn: StringReference<DB, Table>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const sequence = sql.ref(sequenceColumn);
  const pageQuery =
    cursor === undefined ? query : query.where(sequence, '<', decodeCursor(z.int(), cursor));
  const rows = await pageQuery
    .select(sequence.as('pageKey'))
    .orderBy(sequence, 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows as (Row & { pageKey: number })[], limit, (row) => row.pageKey);
}
