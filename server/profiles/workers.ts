import type { ParsedInput } from '@inlay/core/api/endpoint';
import type { saveProfileEndpoint, WorkerProfile } from '@inlay/core/api/profiles';
import { sql, type NotNull, type Updateable } from 'kysely';
import { lockActiveUser } from '../accounts/users.ts';
import { lockWorker } from '../bookings/locks.ts';
import { withdrawWaitingApplications } from '../bookings/outcomes.ts';
import type { Database, Transaction } from '../db/connection.ts';
import type { Tables } from '../db/tables.ts';
import { ApiError, createFieldError } from '../http/api-error.ts';
import { deleteImages } from '../images/storage.ts';
import { WORKER_SUMMARY_COLUMNS } from './summaries.ts';

type ProfileChanges = Updateable<Tables['workerProfiles']>;

const BANK_ACCOUNT_PATH = sql<string | null>`(
  select '/me/bank-account' from bank_accounts where worker_id = user_id
)`;

export function findWorkerProfile(
  db: Database,
  userId: string,
): Promise<WorkerProfile | undefined> {
  return db
    .selectFrom('workerProfiles')
    .select(WORKER_SUMMARY_COLUMNS)
    .select(['homePrefecture', 'selectedPrefecture', 'radiusKm', 'lat', 'lng'])
    .select(['favouriteCount', 'verified', 'rejectionReason'])
    .select(sql<string | null>`'/images/' || licence_image_id`.as('licenceImagePath'))
    .select(BANK_ACCOUNT_PATH.as('bankRef'))
    .where('userId', '=', userId)
    .where('displayName', 'is not', null)
    .$narrowType<{ displayName: NotNull }>()
    .executeTakeFirst();
}

export function createMissingProfileError(userId: string): ApiError {
  return new ApiError(
    'profile_required',
    `User ${userId} has no profile; call PUT /me/profile first`,
  );
}

export async function getWorkerProfile(db: Database, userId: string): Promise<WorkerProfile> {
  const profile = await findWorkerProfile(db, userId);
  if (!profile) throw createMissingProfileError(userId);
  return profile;
}

/** Throws for a former user, so that a request racing with deletion cannot restore personal data. */
export async function lockWorkerProfile(trx: Transaction, userId: string): Promise<WorkerProfile> {
  await lockWorker(trx, userId);
  return getWorkerProfile(trx, userId);
}

export async function updateWorkerProfile(
  trx: Transaction,
  userId: string,
  changes: ProfileChanges,
): Promise<WorkerProfile> {
  await trx.updateTable('workerProfiles').set(changes).where('userId', '=', userId).execute();
  return getWorkerProfile(trx, userId);
}

/** The new qualification needs its own document, and applications for the old role can no longer succeed. */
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
  await withdrawWaitingApplications(trx, workerId);
  await updateWorkerProfile(trx, workerId, {
    verified: 'pending',
    rejectionReason: null,
    licenceNumber: null,
    licenceImageId: null,
    verificationRequestedAt: null,
  });
  await deleteImages(trx, workerId, 'licence');
}

export function saveWorkerProfile(
  db: Database,
  userId: string,
  body: ParsedInput<typeof saveProfileEndpoint>['body'],
) {
  return db.transaction().execute(async (trx) => {
    await lockActiveUser(trx, userId);
    await trx
      .insertInto('workerProfiles')
      .values({ ...body, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const profile = await lockWorkerProfile(trx, userId);
    if (profile.qualification !== body.qualification) await prepareQualificationChange(trx, userId);
    return updateWorkerProfile(trx, userId, body);
  });
}

/** Saves settings that have no effect on verification. */
export function saveWorkerPreferences(
  db: Database,
  userId: string,
  changes: Pick<ProfileChanges, 'desiredWage' | 'radiusKm' | 'lat' | 'lng' | 'selectedPrefecture'>,
) {
  return db.transaction().execute(async (trx) => {
    await lockWorkerProfile(trx, userId);
    return updateWorkerProfile(trx, userId, changes);
  });
}
