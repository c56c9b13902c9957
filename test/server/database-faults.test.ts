import { once } from 'node:events';
import { createServer } from 'node:net';
import { runStatement } from '@inlay/dev/database';
import { buildApp } from '@inlay/server/app';
import { expect, onTestFinished, test } from 'vitest';
import { addServerControls, createTestContext } from '../support/server-controls.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

/** Blocks the request on a lock of `tableName`, then calls `signalFunction` on its backend. */
async function interruptRequest(tableName, signalFunction, sendRequest) {
  async function signalBlockedBackends() {
    const { rowCount } = await runStatement(
      server.databaseUrl,
      `select ${signalFunction}(pid) from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  const lockClient = await server.context.pool.connect();
  try {
    await lockClient.query(`begin; lock table ${tableName}`);
    const response = sendRequest();
    await expect.poll(signalBlockedBackends, { timeout: 20_000 }).toBe(1);
    return await response;
  } finally {
    lockClient.release(true);
  }
}

test.each([
  ['during authentication', 'sessions'],
  ['inside a transaction', 'offers'],
])('a connection lost %s answers 503, and a retry succeeds', async (_, tableName) => {
  const worker = await server.createWorker();
  const deleteAccount = () => server.request(worker, 'DELETE', '/me');

  const response = await interruptRequest(tableName, 'pg_terminate_backend', deleteAccount);

  expect(response).toMatchObject(buildRefusal(503, 'service_unavailable'));
  expect((await deleteAccount()).status).toBe(200);
});

test('a query that fails on a live connection answers 500', async () => {
  const worker = await server.createWorker();

  const response = await interruptRequest('offers', 'pg_cancel_backend', () =>
    server.request(worker, 'DELETE', '/me'),
  );

  expect(response).toMatchObject(buildRefusal(500, 'internal_error'));
});

test.each([
  ['closes', (socket) => socket.end()],
  ['resets', (socket) => socket.resetAndDestroy()],
])('a request answers 503 while the database %s each new connection', async (_, closeSocket) => {
  const listener = createServer((socket) => socket.once('data', () => closeSocket(socket)));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const context = createTestContext({
    DATABASE_URL: `postgres://inlay@127.0.0.1:${listener.address().port}/inlay`,
    LOG_LEVEL: 'silent',
  });
  const isolatedServer = addServerControls({ context, app: await buildApp(context) });
  onTestFinished(async () => {
    listener.close();
    await isolatedServer.app.close();
    await context.pool.end();
  });

  const response = await isolatedServer.request(await server.createWorker(), 'GET', '/me');

  expect(response).toMatchObject(buildRefusal(503, 'service_unavailable'));
});
