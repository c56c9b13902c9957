import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createDatabase, createPool, type Database } from './db/connection.ts';
import { createLogger } from './logger.ts';
import type { ExternalServices } from './services.ts';
import type { Settings } from './settings.ts';

export interface AppContext extends ExternalServices {
  settings: Settings;
  logger: Logger;
  pool: Pool;
  db: Database;
}

/** The caller ends `pool` when it is done. */
export function createContext(settings: Settings, services: ExternalServices): AppContext {
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  return { ...services, settings, logger, pool, db: createDatabase(pool) };
}
