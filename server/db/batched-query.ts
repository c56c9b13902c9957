import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import type { Pool } from 'pg';
import type { AppContext } from '../context.ts';
import type { Database } from './connection.ts';
import { definePreparedQuery, type GetParameter } from './prepared-query.ts';

/** Small enough that a burst still spreads over several connections. */
const MAX_BATCH_SIZE = 8;

/**
 * Like `definePreparedQuery`, but calls made in one turn of the event loop share a round trip and
 * PostgreSQL's executor start-up. Nothing is cached. `parameterTypes` gives each SQL type.
 */
export function defineBatchedQuery<Parameters, Row>(
  name: string,
  parameterTypes: Record<keyof NoInfer<Parameters>, string>,
  buildQuery: (db: Database, getParameter: GetParameter<Parameters>) => RawBuilder<Row>,
) {
  const selectBatch = definePreparedQuery(
    name,
    (db, getParameter: GetParameter<{ calls: string }>) => {
      const columns = Object.entries<string>(parameterTypes).map(
        ([key, type]) => `"${key}" ${type}`,
      );
      const query = buildQuery(db, (key) => sql.raw(`call."${String(key)}"`));
      return sql<Row & { callNumber: number }>`
      select call.ordinality as call_number, result.*
      from rows from (json_to_recordset(${getParameter('calls')}) as (${sql.raw(columns.join())}))
        with ordinality call
      cross join lateral (${query}) result`.compile(db);
    },
  );

  function createLoader(context: AppContext) {
    return new DataLoader<Parameters, Row[]>(
      async (calls) => {
        const rows = await selectBatch(context, { calls: JSON.stringify(calls) });
        return calls.map((_, index) => rows.filter((row) => row.callNumber === index + 1));
      },
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
      },
    );
  }

  const loadersByPool = new WeakMap<Pool, DataLoader<Parameters, Row[]>>();
  return (context: AppContext, parameters: Parameters): Promise<Row[]> => {
    const loader = loadersByPool.get(context.pool) ?? createLoader(context);
    loadersByPool.set(context.pool, loader);
    return loader.load(parameters);
  };
}
