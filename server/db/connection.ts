import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { IdempotentReleasePool } from './idempotent-release-pool.ts';
import type { Tables } from './tables.ts';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection has to plan each prepared query again. The driver's default is 10 seconds. */
const IDLE_TIMEOUT_MS = 180_000;
const DATE_ARRAY_OID = 1182;
const TEXT_ARRAY_OID = 1009;

/** Makes rows arrive in the API's formats. By default `pg` turns a date into local midnight. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, TIME, TIMESTAMPTZ, INT8, NUMERIC } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(
    DATE_ARRAY_OID,
    pg.types.getTypeParser(TEXT_ARRAY_OID as number) as (text: string) => string[],
  );
  parsers.setTypeParser(TIME, (text) => text.slice(0, 5));
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  return parsers;
}

function createGuardedPool(
  PoolClass: typeof pg.Pool,
  config: pg.PoolConfig,
  logger: Logger,
): pg.Pool {
  const pool = new PoolClass({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config });
  // Without these listeners, a dropped connection would end the process.
  const logError = (error: Error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createPool(connectionString: string, poolSize: number, logger: Logger): pg.Pool {
  // JIT compilation takes longer than any of the server's queries.
  return createGuardedPool(
    pg.Pool,
    {
      connectionString,
      max: poolSize,
      idleTimeoutMillis: IDLE_TIMEOUT_MS,
      types: createTypeParsers(),
      options: '-c jit=off',
    },
    logger,
  );
}

/** graphile-worker expects the driver's default type parsers. */
export function createJobPool(connectionString: string, poolSize: number, logger: Logger): pg.Pool {
  return createGuardedPool(IdempotentReleasePool, { connectionString, max: poolSize }, logger);
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
