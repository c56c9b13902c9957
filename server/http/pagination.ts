import type { Page } from '@inlay/core/api/endpoint';
import { idField } from '@inlay/core/api/fields';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { createFieldError } from './api-error.ts';

/** A cursor holds the sort key of the last row of a page, so rows added meanwhile shift nothing. */
export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Key>(keySchema: z.ZodType<Key>, cursor: string): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError(
      'cursor',
      { code: 'invalid_value' },
      'must be a nextCursor value from this list',
    );
  }
}

/** `rows` holds up to `limit + 1` rows; the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: encodeCursor(getKey(lastItem)) };
}

// PostgreSQL has no year 0000, which zod accepts.
const timestampKeySchema = z.tuple([z.iso.datetime({ precision: 6 }).startsWith('2'), idField]);

interface TimestampOrder<DB, Table extends keyof DB> {
  timestampColumn: StringReference<DB, Table>;
  /** A UUID column that breaks ties. */
  idColumn: StringReference<DB, Table>;
  direction: 'asc' | 'desc';
}

/** Runs `query` as one keyset page ordered by a timestamp. */
export async function selectPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: TimestampOrder<DB, Table>,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Row>> {
  const timestamp = sql.ref(order.timestampColumn);
  const id = sql.ref(order.idColumn);
  // Formatted in SQL because a JavaScript date would drop the microseconds.
  const timestampText = sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;
  let pageQuery = query
    .select(sql<string[]>`array[${timestampText}, ${id}::text]`.as('pageKey'))
    .$castTo<Row & { pageKey: string[] }>()
    .orderBy(timestamp, order.direction)
    .orderBy(id, order.direction)
    .limit(limit + 1);
  if (cursor !== undefined) {
    const [lastTimestamp, lastId] = decodeCursor(timestampKeySchema, cursor);
    const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(
      sql<boolean>`(${timestamp}, ${id}) ${operator} (${lastTimestamp}, ${lastId})`,
    );
  }
  const rows = (await pageQuery.execute()) as (Row & { pageKey: string[] })[];
  return buildPage(rows, limit, (row) => row.pageKey);
}
