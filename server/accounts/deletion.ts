import type { DeletionPreview } from '@inlay/core/api/account';
import { APPLICATION_COLUMNS, lockWaitingApplications } from '../bookings/locks.ts';
import { expireApplications, withdrawApplications } from '../bookings/outcomes.ts';
import type { AppContext } from '../context.ts';
import type { Database, Transaction } from '../db/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { buildOwnOfferCondition } from '../offers/ownership.ts';
import { getOwedPay } from '../payouts/ledger.ts';
import { selectOwnClinicId } from '../profiles/clinics.ts';
import { isOwnShift } from '../shifts/queries.ts';
import { revokeAccountCodes } from './account-codes.ts';
import { eraseIdentity } from './anonymisation.ts';
import type { Actor } from './sessions.ts';
import { deleteAllSessions } from './user-sessions.ts';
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
    ...(await getOwedPay(db, actor.userId)),
  };
}

/** The update takes the worker's lock, which every new booking of theirs needs. */
async function deactivateWorker(trx: Transaction, workerId: string): Promise<void> {
  await trx
    .updateTable('workerProfiles')
    .set({ verified: 'pending' })
    .where('userId', '=', workerId)
    .execute();
  await withdrawApplications(trx, await lockWaitingApplications(trx, { workerId }));
}

/** Takes the locks of the clinic, its postings and their applications, as `bookings/locks.ts` orders them. */
async function deactivateClinic(trx: Transaction, ownerUserId: string, now: Date): Promise<void> {
  await trx
    .updateTable('clinics')
    .set({ verified: 'pending' })
    .where('ownerUserId', '=', ownerUserId)
    .execute();
  const ownPostingIds = trx
    .selectFrom('postings')
    .select('id')
    .where('clinicId', '=', selectOwnClinicId(ownerUserId));
  await ownPostingIds.orderBy('id').forNoKeyUpdate().execute();
  // `endPosting` for each posting would lock the applications in several statements, which can deadlock.
  const waitingApplications = await trx
    .selectFrom('applications')
    .select(APPLICATION_COLUMNS)
    .where('postingId', 'in', ownPostingIds)
    .where('status', '=', 'applied')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await trx
    .updateTable('postings')
    .set({ status: 'closed' })
    .where('clinicId', '=', selectOwnClinicId(ownerUserId))
    .where('status', '=', 'open')
    .execute();
  await expireApplications(trx, waitingApplications, 'closed', now);
}

async function endOpenOffers(trx: Transaction, actor: Actor, now: Date): Promise<void> {
  const isWorker = actor.role === 'worker';
  const offers = await trx
    .updateTable('offers')
    .from('clinics')
    .set({ state: isWorker ? 'declined' : 'withdrawn' })
    .whereRef('clinics.id', '=', 'offers.clinicId')
    .where(buildOwnOfferCondition(actor))
    .where('offers.state', '=', 'sent')
    .returning(['offers.id as offerId', 'offers.workerId', 'clinics.ownerUserId'])
    .execute();
  await queueNotifications(
    trx,
    offers.map(({ offerId, workerId, ownerUserId }) =>
      isWorker
        ? { userId: ownerUserId, type: 'offer_declined', offerId }
        : { userId: workerId, type: 'offer_withdrawn', offerId },
    ),
    now,
  );
}

/** Does everything that must happen at once. `anonymiseDeletedAccounts` erases the rest later. */
export function deleteAccount({ db, clock }: AppContext, actor: Actor): Promise<void> {
  const { userId } = actor;
  return db.transaction().execute(async (trx) => {
    const { phone } = await lockActiveUser(trx, userId);
    const now = clock.now();
    if (actor.role === 'worker') await deactivateWorker(trx, userId);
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
