import type { AppContext } from '../context.ts';
import { processInBatches } from '../db/batches.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { APPLICATION_COLUMNS } from './locks.ts';
import { expireApplications } from './outcomes.ts';

/** Sends the clinic one reminder for each posting that has applications due for one. */
export function sendExpiryReminders({ db, clock }: AppContext): Promise<void> {
  return processInBatches((batchSize) =>
    db.transaction().execute(async (trx) => {
      const now = clock.now();
      const dueApplications = trx
        .selectFrom('applications')
        .where('status', '=', 'applied')
        .where('remindAt', '<=', now.toISOString())
        .where('expiresAt', '>', now.toISOString());
      const lockedIds = dueApplications
        .select('id')
        .where('postingId', 'in', dueApplications.select('postingId').distinct().limit(batchSize))
        .forNoKeyUpdate()
        .skipLocked();
      const reminders = await trx
        .with('reminded', (query) =>
          query
            .updateTable('applications')
            .set({ remindAt: null })
            .where('id', 'in', lockedIds)
            .returning('postingId'),
        )
        .selectFrom('reminded')
        .innerJoin('postings', 'postings.id', 'reminded.postingId')
        .innerJoin('clinics', 'clinics.id', 'postings.clinicId')
        .select(['clinics.ownerUserId as userId', 'reminded.postingId'])
        .distinct()
        .execute();
      await queueNotifications(
        trx,
        reminders.map((reminder) => ({ ...reminder, type: 'applicants_expiring' })),
        now,
      );
      return reminders.length;
    }),
  );
}

export function expireUnansweredApplications({ db, clock }: AppContext): Promise<void> {
  return processInBatches((batchSize) =>
    db.transaction().execute(async (trx) => {
      const now = clock.now();
      const applications = await trx
        .selectFrom('applications')
        .select(APPLICATION_COLUMNS)
        .where('status', '=', 'applied')
        .where('expiresAt', '<=', now.toISOString())
        .limit(batchSize)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      await expireApplications(trx, applications, 'deadline', now);
      return applications.length;
    }),
  );
}
