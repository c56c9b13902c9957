import { sql } from 'kysely';
import type { AppContext } from '../context.ts';
import { selectAreaWorkerIds } from '../matching/area-workers.ts';
import type { ChangedPosting, LiveServer } from './types.ts';

const BATCH_INTERVAL_MS = 500;

async function refreshNearbyWorkers(
  io: LiveServer,
  { db }: AppContext,
  postings: ChangedPosting[],
): Promise<void> {
  const connectedWorkerIds = [...io.sockets.sockets.values()]
    .map((socket) => socket.data.session)
    .filter((session) => session.role === 'worker')
    .map((session) => session.userId);
  if (connectedWorkerIds.length === 0) return;
  const { rows: workers } = await selectAreaWorkerIds(
    sql`json_populate_recordset(null::postings, ${JSON.stringify(postings)})`,
    sql`(select * from worker_profiles where user_id = any(${connectedWorkerIds}))`,
  ).execute(db);
  for (const { userId } of workers) io.local.to(userId).emit('refresh', 'postings');
}

/**
 * Refreshes the calendars of this server's connected workers when a posting in their area changes.
 * A burst of changes costs one query. Returns the stop function.
 */
export function relayPostingChanges(io: LiveServer, context: AppContext): () => void {
  const pendingPostings: ChangedPosting[] = [];
  io.on('posting_changed', (posting) => pendingPostings.push(posting));
  const timer = setInterval(() => {
    if (pendingPostings.length === 0) return;
    refreshNearbyWorkers(io, context, pendingPostings.splice(0)).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Worker lookup failed; refreshing every socket');
      io.local.emit('refresh', 'postings');
    });
  }, BATCH_INTERVAL_MS);
  return () => clearInterval(timer);
}
