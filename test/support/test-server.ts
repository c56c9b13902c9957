import { createDatabase, dropDatabase } from '@inlay/dev/database';
import { buildApp } from '@inlay/server/app';
import { createJobPool } from '@inlay/server/db/connection';
import { createTaskList } from '@inlay/server/jobs';
import { Logger, runOnce } from 'graphile-worker';
import { afterAll, afterEach, beforeAll, beforeEach, inject, vi } from 'vitest';
import { TEST_NOW } from './builders.ts';
import { generateDatabaseUrl } from './database-url.ts';
import { addServerControls, createTestContext } from './server-controls.ts';

/** One statement, so that foreign keys are checked only after every table is empty. */
async function deleteAllRows(pool) {
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  await pool.query(`with ${deletions.join(', ')} select`);
  await pool.query('delete from graphile_worker._private_jobs');
}

/**
 * Gives a test file the real app on its own PostgreSQL database. Every test starts with empty
 * tables and the clock held at TEST_NOW. Jobs run only when a test calls `runJobs`.
 */
export function setUpTestServer(environment = {}) {
  const databaseUrl = generateDatabaseUrl();
  const server = addServerControls({
    databaseUrl,
    async runJobs() {
      const pgPool = createJobPool(databaseUrl, 2, server.context.logger);
      const taskList = createTaskList(server.context);
      await runOnce({
        pgPool,
        taskList,
        noHandleSignals: true,
        logger: new Logger(() => () => {}),
      });
      await pgPool.end();
    },
    async resetState() {
      await deleteAllRows(server.context.pool);
      for (const messages of Object.values(server.context.outbox)) messages.length = 0;
      server.setTime(TEST_NOW);
    },
  });

  beforeAll(async () => {
    await createDatabase(databaseUrl, inject('templateUrl'));
    server.context = createTestContext({ DATABASE_URL: databaseUrl, ...environment });
    server.app = await buildApp(server.context);
  });
  beforeEach(() => server.resetState());
  afterEach(() => vi.restoreAllMocks());
  afterAll(async () => {
    await server.app.close();
    await server.context.pool.end();
    await dropDatabase(databaseUrl);
  });
  return server;
}

/** Builds the expected response for a refusal, for `toMatchObject`. */
export function buildRefusal(status, code) {
  return { status, body: { error: { code } } };
}
