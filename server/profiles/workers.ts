import type { ParsedInput } from '@inlay/core/api/endpoint';
import type {
  saveAreaEndpoint,
  saveProfileEndpoint,
  WorkerProfile,
} from '@inlay/core/api/profiles';
import type { NotNull } from 'kysely';
import { lockWorker, lockWaitingApplications } from '../bookings/locks.ts';
import { withdrawApplications } from '../bookings/outcomes.ts';
import type { Database, Transaction } from '../db/connection.ts';
import { ApiError, createFieldError } from '../http/api-error.ts';
import { WORKER_SUMMARY_COLUMNS } from './summaries.ts';

export function findWorkerProfile(
  db: Database,
  userId: string,
): Promise<WorkerProfile | undefined> {
  return db
    .selectFrom('workerProfiles')
    .select(WORKER_SUMMARY_COLUMNS)
    .select(['homePrefecture', 'selectedPrefecture', 'radiusKm', 'lat', 'lng'])
    .select(['favouriteCount', 'verified', 'rejectionReason'])
    .where('userId', '=', userId)
    .where('displayName', 'is not', null)
    .$narrowType<{ displayName: NotNull }>()
    .executeTakeFirst();
}

export async function getWorkerProfile(db: Database, userId: string): Promise<WorkerProfile> {
  const profile = await findWorkerProfile(db, userId);
  if (!profile)
    throw new ApiError(
      'profile_required',
      `User ${userId} has no profile; call PUT /me/profile first`,
    );
  return profile;
}

/** The new qualification needs its own check, and applications for the old role can no longer succeed. */
async function prepareQualificationChange(trx: Transaction, workerId: string): Promise<void> {
  const bookedShift = await trx
    .selectFrom('shifts')
    .select('id')
    .where('workerId', '=', workerId)
    .where('status', '=', 'booked')
    .limit(1)
    .executeTakeFirst();
  if (bookedShift) {
    throw createFieldError(
      'qualification',
      { code: 'qualification_locked' },
      `cannot change while shift ${bookedShift.id} is booked`,
    );
  }
  await withdrawApplications(trx, await lockWaitingApplications(trx, { workerId }));
  await trx
    .updateTable('workerProfiles')
    .set({ verified: 'pending', rejectionReason: null })
    .where('userId', '=', workerId)
    .execute();
}

export function saveWorkerProfile(
  db: Database,
  userId: string,
  body: ParsedInput<typeof saveProfileEndpoint>['body'],
) {
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('workerProfiles')
      .values({ ...body, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const worker = await lockWorker(trx, userId);
    if (worker.qualification !== body.qualification) await prepareQualificationChange(trx, userId);
    await trx.updateTable('workerProfiles').set(body).where('userId', '=', userId).execute();
    return getWorkerProfile(trx, userId);
  });
}

export function saveWorkerArea(
  db: Database,
  userId: string,
  body: ParsedInput<typeof saveAreaEndpoint>['body'],
) {
  return db.transaction().execute(async (trx) => {
    await lockWorker(trx, userId);
    await trx.updateTable('workerProfiles').set(body).where('userId', '=', userId).execute();
    return getWorkerProfile(trx, userId);
  });
}
