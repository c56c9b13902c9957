import type { WorkerRecord } from '@inlay/core/api/workers';
import { CANCELLATION_NOTICE_HOURS } from '@inlay/core/rules/shift-outcomes';
import { sql } from 'kysely';
import type { Database } from '../db/connection.ts';

/** Counts the worker's completed shifts, and those for which `isOnWorkerRecord` is true. */
export function getWorkerRecord(db: Database, workerId: string): Promise<WorkerRecord> {
  const freeCancellationDeadline = sql<string>`starts_at - make_interval(hours => ${CANCELLATION_NOTICE_HOURS})`;
  const shiftCount = db.fn.countAll<number>();
  return db
    .selectFrom('shifts')
    .select((eb) => [
      shiftCount.filterWhere(eb('status', '=', 'completed')).as('completedCount'),
      shiftCount
        .filterWhere(
          eb('status', '=', 'cancelled_worker').and('cancelledAt', '>', freeCancellationDeadline),
        )
        .as('lateCancellationCount'),
      shiftCount.filterWhere(eb('status', '=', 'no_show')).as('noShowCount'),
    ])
    .where('workerId', '=', workerId)
    .executeTakeFirstOrThrow();
}
