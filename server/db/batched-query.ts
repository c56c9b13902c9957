import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { AppContext } from '../context.ts';
import { definePreparedQuery, type BuildExpression, type GetParameter } from './prepared-query.ts';

/** Small enough that a burst still spreads over several connections. */
const MAX_BATCH_SIZE = 16;

/**
 * Like `defineScalarQuery`, but calls made in one turn of the event loop share a round trip and
 * PostgreSQL's executor start-up. Nothing is cached. `parameterTypes` gives each SQL type. Validate
 * parameters first: one that PostgreSQL rejects fails every call in its batch.
 */
export function defineBatchedQuery<Parameters, Value>(
  name: string,
  parameterTypes: Record<keyof NoInfer<Parameters>, string>,
  buildExpression: BuildExpression<Parameters, Value>,
) {
  const selectBatch = definePreparedQuery(
    name,
    (db, getParameter: GetParameter<{ calls: string }>) => {
      const columns = Object.entries<string>(parameterTypes).map(
        ([key, type]) => `"${key}" ${type}`,
      );
      return sql<{ value: Value }>`
      select ${buildExpression(db, (key) => sql.raw(`call."${String(key)}"`))} as value
      from rows from (json_to_recordset(${getParameter('calls')}) as (${sql.raw(columns.join())}))
        with ordinality call
      order by call.ordinality`.compile(db);
    },
  );

  function createLoader(context: AppContext) {
    return new DataLoader<Parameters, Value>(
      async (calls) => {
        const rows = await selectBatch(context, { calls: JSON.stringify(calls) });
        return rows.map((row) => row.value);
      },
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
      },
    );
  }

  const loadersByPool = new WeakMap<Pool, DataLoader<Parameters, Value>>();
  return (context: AppContext, parameters: Parameters): Promise<Value> => {
    const loader = loadersByPool.get(context.pool) ?? createLoader(context);
    loadersByPool.set(context.pool, loader);
    return loader.load(parameters);
  };
}
