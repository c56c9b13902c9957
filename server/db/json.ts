import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

// The driver's type parsers do not see values inside JSON, so SQL gives them the API's formats.

export function formatTime(column: string): RawBuilder<string> {
  return sql`left(${sql.ref(column)}::text, 5)`;
}

export function formatTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

type Columns<Row> = { [Key in keyof Row]: Row[Key][] };

/**
 * Aggregates rows, in no particular order, into one JSON array for each field. That is faster to
 * write and to parse than one object for each row. `toRows` restores the rows.
 */
export function aggregateColumns<Row>(fields: {
  [Key in keyof Row]: Expression<Row[Key]>;
}): RawBuilder<Columns<Row>> {
  const columns = Object.entries<Expression<unknown>>(fields).map(
    ([key, field]) => [key, sql`coalesce(json_agg(${field}), '[]')`] as const,
  );
  return jsonBuildObject(Object.fromEntries(columns)).$castTo();
}

export function toRows<Row>(columns: Columns<Row>): Row[] {
  const [firstColumn = []] = Object.values<unknown[]>(columns);
  // Each row starts with all its keys, because adding them one by one makes V8 use a hash table.
  const rows: Record<keyof Row, unknown>[] = firstColumn.map(() => ({ ...columns }));
  for (const key in columns) {
    const column = columns[key];
    rows.forEach((row, index) => (row[key] = column[index]));
  }
  return rows as Row[];
}
