import type { Application } from '@inlay/core/api/applications';
import type { Transaction } from '../db/connection.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { lockWaitingApplications } from './locks.ts';
import type { ExpiryCause } from './tables.ts';

// The caller holds the locks of the applications that it passes.

export async function withdrawApplications(
  trx: Transaction,
  applications: Application[],
): Promise<void> {
  if (applications.length === 0) return;
  const applicationIds = applications.map((application) => application.id);
  await trx
    .updateTable('applications')
    .set({ status: 'withdrawn' })
    .where('id', 'in', applicationIds)
    .execute();
}

/** The caller holds the worker's lock. */
export async function withdrawWaitingApplications(
  trx: Transaction,
  workerId: string,
): Promise<void> {
  await withdrawApplications(trx, await lockWaitingApplications(trx, { workerId }));
}

export async function expireApplications(
  trx: Transaction,
  applications: Application[],
  expiryCause: ExpiryCause,
  now: Date,
): Promise<void> {
  if (applications.length === 0) return;
  const applicationIds = applications.map((application) => application.id);
  await trx
    .updateTable('applications')
    .set({ status: 'expired', expiryCause })
    .where('id', 'in', applicationIds)
    .execute();
  await queueNotifications(
    trx,
    applications.map(({ workerId, postingId }) => ({
      userId: workerId,
      type: 'application_expired',
      postingId,
    })),
    now,
  );
}
