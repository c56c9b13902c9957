import { runStatement } from '@inlay/dev/database';
import { createJobPool } from '@inlay/server/db/connection';
import { startJobRunner, unlockAbandonedJobs } from '@inlay/server/jobs';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { collectPushes, registerDevice } from '../support/push-actions.ts';
import { setUpTestServer } from '../support/test-server.ts';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = setUpTestServer({ LOG_LEVEL: 'silent' });
let worker;

beforeEach(async () => {
  worker = await registerDevice(server, await server.createWorker());
});

function insertNotifications(type, rowCount = 1) {
  return runStatement(
    server.databaseUrl,
    `insert into notifications (user_id, type, created_at)
     select $1, $2, now() from generate_series(1, $3)`,
    [worker.userId, type, rowCount],
  );
}

async function startRunner() {
  const runner = await startJobRunner(server.context);
  onTestFinished(() => runner.stop());
}

function expectPush(type) {
  const listPushedTypes = () => server.context.outbox.push.map((push) => push.data.type);
  return expect.poll(listPushedTypes, WAIT_OPTIONS).toContain(type);
}

test.each([
  [45, 1],
  [0, 0],
])('a job locked %i s ago by another process runs %i times', async (lockAgeSeconds, runCount) => {
  await insertNotifications('payout_paid');
  await server.runSql(
    `update graphile_worker._private_jobs
     set locked_by = 'pool-other', locked_at = now() - make_interval(secs => $1)`,
    [lockAgeSeconds],
  );

  await unlockAbandonedJobs(server.context);

  expect(await collectPushes(server)).toHaveLength(runCount);
});

test('a message push is sent while the gateway holds every bulk batch', async () => {
  const { pushSender } = server.context;
  const sendToOutbox = pushSender.send;
  let releaseBatches;
  const batchRelease = new Promise((resolve) => (releaseBatches = resolve));
  const send = vi.spyOn(pushSender, 'send').mockImplementation(async (messages) => {
    if (messages.length > 1) await batchRelease;
    return sendToOutbox(messages);
  });
  await insertNotifications('payout_paid', 6000);
  await startRunner();
  await vi.waitFor(() => expect(send).toHaveBeenCalledTimes(3), WAIT_OPTIONS);

  await insertNotifications('message');

  await expectPush('message');
  expect(send).toHaveBeenCalledTimes(4);
  releaseBatches();
});

/** Runs `jobCount` push jobs, and leaves each blocked in the query that records its result. */
async function blockResultRecording(jobCount) {
  const lockClient = await server.context.pool.connect();
  onTestFinished(() => lockClient.release(true));
  await lockClient.query('begin');
  const listBlockedQueries = () =>
    server.runSql(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
  for (let blockedCount = 1; blockedCount <= jobCount; blockedCount++) {
    vi.spyOn(server.context.pushSender, 'send').mockImplementationOnce(async () => {
      await lockClient.query(
        `select from graphile_worker._private_jobs where payload::jsonb ? 'notifications' for update`,
      );
      return ['sent'];
    });
    await insertNotifications('payout_paid');
    await expect.poll(listBlockedQueries, WAIT_OPTIONS).toHaveLength(blockedCount);
  }
}

test('jobs run again after every connection is lost while a result is being recorded', async () => {
  await startRunner();
  await blockResultRecording(1);

  await runStatement(
    server.databaseUrl,
    `select pg_terminate_backend(pid) from (
       select pid from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()
       order by wait_event_type = 'Lock' desc
     ) backends`,
  );
  await insertNotifications('message');

  await expectPush('message');
});

test('jobs run again after two results fail to be recorded', async () => {
  await startRunner();
  await blockResultRecording(2);

  await runStatement(
    server.databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
  await insertNotifications('message');

  await expectPush('message');
});

test('the job pool ignores a repeated release of a client', async () => {
  const pool = createJobPool(server.databaseUrl, 1, server.context.logger);
  onTestFinished(() => pool.end());
  const releaseClient = await new Promise((resolve) =>
    pool.connect((_error, _client, release) => resolve(release)),
  );

  releaseClient();
  releaseClient();

  expect(pool.idleCount).toBe(1);
});
