import { expect } from 'vitest';

/**
 * Holds the row lock of `lockStatement` until each request waits for a lock, then releases it. The
 * requests have then all passed their token check, and get the lock in the given order.
 */
export async function runInLockOrder(server, lockStatement, sendRequests) {
  async function countWaiters() {
    const rows = await server.runSql(
      `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length;
  }

  const responses = [];
  const client = await server.context.pool.connect();
  try {
    await client.query(`begin; ${lockStatement} for no key update`);
    for (const sendRequest of sendRequests) {
      responses.push(sendRequest());
      await expect.poll(countWaiters, { timeout: 20_000 }).toBe(responses.length);
    }
  } finally {
    await client.query('rollback');
    client.release();
  }
  return Promise.all(responses);
}
