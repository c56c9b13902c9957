import { sql, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';
import type { FieldDef } from 'pg';
import type { AppContext } from '../context.ts';
import type { Database } from './connection.ts';

class Placeholder {
  readonly key: PropertyKey;

  constructor(key: PropertyKey) {
    this.key = key;
  }
}

export type GetParameter<Parameters> = <Key extends keyof Parameters>(
  key: Key,
) => RawBuilder<Parameters[Key]>;

/** Names a row's values in camel case, as Kysely does. Keys inside JSON values stay as they are. */
function createRowMapper<Row>(fields: FieldDef[]): (values: unknown[]) => Row {
  const keys = fields.map(({ name }) =>
    name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
  );
  // Copying a template gives every row the same object shape, which V8 reads fastest.
  const template = Object.fromEntries<unknown>(keys.map((key) => [key, null]));
  return (values) => {
    const row = { ...template };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row as Row;
  };
}

/**
 * Defines a read on a hot path. Kysely compiles it once, and PostgreSQL parses and plans it once
 * for each connection. It runs on the pool, so never call it inside a transaction.
 */
export function definePreparedQuery<Parameters, Row>(
  name: string,
  compileQuery: (db: Database, getParameter: GetParameter<Parameters>) => CompiledQuery<Row>,
) {
  let query: CompiledQuery<Row> | undefined;
  let mapRow: ((values: unknown[]) => Row) | undefined;
  return async ({ db, pool }: AppContext, parameters: Parameters): Promise<Row[]> => {
    query ??= compileQuery(db, (key) => sql`${new Placeholder(key)}`);
    const values = query.parameters.map((value) =>
      value instanceof Placeholder ? parameters[value.key as keyof Parameters] : value,
    );
    const { rows, fields } = await pool.query({ name, text: query.sql, values, rowMode: 'array' });
    mapRow ??= createRowMapper<Row>(fields);
    return rows.map(mapRow);
  };
}

export type BuildExpression<Parameters, Value> = (
  db: Database,
  getParameter: GetParameter<Parameters>,
) => Expression<Value>;

/** Like `definePreparedQuery`, for one value, such as a subquery that builds JSON. */
export function defineScalarQuery<Parameters, Value>(
  name: string,
  buildExpression: BuildExpression<Parameters, Value>,
) {
  const selectRows = definePreparedQuery(name, (db, getParameter: GetParameter<Parameters>) =>
    sql<{ value: Value }>`select ${buildExpression(db, getParameter)} as value`.compile(db),
  );
  return async (context: AppContext, parameters: Parameters): Promise<Value> => {
    const [row] = await selectRows(context, parameters);
    return row?.value as Value;
  };
}
