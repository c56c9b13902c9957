import type { Pool, PoolClient } from 'pg';
import type { AppContext } from '../context.ts';
import { createJobPool } from '../db/connection.ts';

/** One connection listens, and one sends the adapter's heartbeats. */
const POOL_SIZE = 2;

/**
 * Creates the pool for the socket.io adapter. `onListenerRestored` runs when the adapter receives
 * events again after losing its connection; its own heartbeat arrives within 5 s.
 */
export function createAdapterPool(
  { settings, logger }: AppContext,
  onListenerRestored: () => void,
): Pool {
  const pool = createJobPool(settings.DATABASE_URL, POOL_SIZE, logger);
  const acquiredClients = new Set<PoolClient>();
  let isListenerLost = false;

  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (!acquiredClients.has(client)) return;
      // The adapter reconnects without releasing its dead client, which would exhaust the pool.
      client.release(true);
      isListenerLost = true;
    });
    client.once('notification', () => {
      if (isListenerLost) onListenerRestored();
      isListenerLost = false;
    });
  });
  return pool;
}
