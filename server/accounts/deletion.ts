import type { DeletionPreview } from '@inlay/core/api/account';
import { withdrawWaitingApplications } from '../bookings/outcomes.ts';
import type { AppContext } from '../context.ts';
import type { Database, Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { endOpenOffers } from '../offers/transitions.ts';
import { getOwedPay } from '../payouts/ledger.ts';
import { closeClinicPostings } from '../postings/close.ts';
import { redactReviewNames } from '../reviews/erasure.ts';
import { closePendingChanges, countPendingChanges } from '../shifts/change-requests.ts';
import { isOwnShift } from '../shifts/queries.ts';
import { revokeAccountCodes } from './account-codes.ts';
import { eraseIdentity } from './anonymisation.ts';
import { deleteAllSessions, type Actor } from './sessions.ts';
import { lockActiveUser } from './users.ts';

async function countBookedShifts(db: Database, actor: Actor): Promise<number> {
  const { shiftCount } = await db
    .selectFrom('shifts')
    .select((eb) => eb.fn.countAll<number>().as('shiftCount'))
    .where(isOwnShift(actor))
    .where('status', '=', 'booked')
    .executeTakeFirstOrThrow();
  return shiftCount;
}

export async function getDeletionPreview(db: Database, actor: Actor): Promise<DeletionPreview> {
  return {
    bookedShiftCount: await countBookedShifts(db, actor),
    pendingChangeCount: await countPendingChanges(db, actor.userId),
    ...(await getOwedPay(db, actor.userId)),
  };
}

/** The update takes the worker's lock, which every new booking and change request needs. */
async function deactivateWorker(trx: Transaction, workerId: string, now: Date): Promise<void> {
  await trx
    .updateTable('workerProfiles')
    .set({ verified: 'pending' })
    .where('userId', '=', workerId)
    .execute();
  await withdrawWaitingApplications(trx, workerId);
  await closePendingChanges(trx, workerId, now);
}

/** Takes the locks of the clinic, its postings and their applications, as `bookings/locks.ts` orders them. */
async function deactivateClinic(trx: Transaction, ownerUserId: string, now: Date): Promise<void> {
  const clinic = await trx
    .updateTable('clinics')
    .set({ verified: 'pending' })
    .where('ownerUserId', '=', ownerUserId)
    .returning('id')
    .executeTakeFirst();
  if (!clinic) return;
  // Erasing the clinic's location updates all of its postings, including the closed ones.
  await trx
    .selectFrom('postings')
    .select('id')
    .where('clinicId', '=', clinic.id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await closeClinicPostings(trx, clinic.id, now);
}

/** Does everything that must happen at once. `anonymiseDeletedAccounts` erases the rest later. */
export function deleteAccount({ db, clock }: AppContext, actor: Actor): Promise<void> {
  const { userId } = actor;
  return db.transaction().execute(async (trx) => {
    const { phone } = await lockActiveUser(trx, userId);
    const now = clock.now();
    if (actor.role === 'worker') await deactivateWorker(trx, userId, now);
    else await deactivateClinic(trx, userId, now);

    // Counted under the locks taken above. A refusal rolls the deactivation back.
    const bookedShiftCount = await countBookedShifts(trx, actor);
    if (bookedShiftCount > 0) {
      throw new ApiError(
        'has_booked_shifts',
        `The account has bookedShiftCount=${bookedShiftCount}`,
      );
    }

    await endOpenOffers(trx, actor, now);
    await redactReviewNames(trx, actor);
    await eraseIdentity(trx, actor);
    await trx
      .updateTable('users')
      .set({ deletedAt: now, phone: null, email: null, passwordHash: null })
      .where('id', '=', userId)
      .execute();
    await deleteAllSessions(trx, userId);
    await revokeAccountCodes(trx, userId);
    await trx.deleteFrom('smsChallenges').where('phone', '=', phone).execute();
  });
}
