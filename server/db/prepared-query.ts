import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { AppContext } from '../context.ts';
import { camelCasePlugin, type Database } from './connection.ts';

class Placeholder {
  readonly key: PropertyKey;

  constructor(key: PropertyKey) {
    this.key = key;
  }
}

export type GetParameter<Parameters> = <Key extends keyof Parameters>(
  key: Key,
) => RawBuilder<Parameters[Key]>;

/**
 * Defines a read on a hot path. Kysely compiles it once, and PostgreSQL parses and plans it once
 * for each connection. It runs on the pool, so never call it inside a transaction.
 */
export function definePreparedQuery<Parameters, Row>(
  name: string,
  compileQuery: (db: Database, getParameter: GetParameter<Parameters>) => CompiledQuery<Row>,
) {
  let query: CompiledQuery<Row> | undefined;
  return async ({ db, pool }: AppContext, parameters: Parameters): Promise<Row[]> => {
    query ??= compileQuery(db, (key) => sql`${new Placeholder(key)}`);
    const values = query.parameters.map((value) =>
      value instanceof Placeholder ? parameters[value.key as keyof Parameters] : value,
    );
    const { rows } = await pool.query({ name, text: query.sql, values });
    const result = await camelCasePlugin.transformResult({
      queryId: query.queryId,
      result: { rows },
    });
    return result.rows as Row[];
  };
}
