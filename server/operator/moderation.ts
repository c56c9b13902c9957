import { issueRecoveryCode } from '../accounts/recovery.ts';
import { lockActiveUser } from '../accounts/users.ts';
import { lockWorker } from '../bookings/locks.ts';
import { withdrawWaitingApplications } from '../bookings/outcomes.ts';
import type { AppContext } from '../context.ts';
import { queueNotifications } from '../notifications/queue.ts';
import { closeClinicPostings } from '../postings/close.ts';
import { lockPair } from '../profiles/pair.ts';
import { findWorkerProfile } from '../profiles/workers.ts';
import { recalculateRatings } from '../reviews/ratings.ts';
import type { FoundAccount } from './account-lookup.ts';
import { recordAuditEntry } from './audit.ts';
import { OperatorError, runOperatorTransaction, type OperatorContext } from './context.ts';

/** Blocks sign-in and new bookings. Booked shifts and owed pay stay as they are. */
export function suspendAccount(context: OperatorContext, account: FoundAccount, reason: string) {
  const { userId, clinicId } = account;
  return runOperatorTransaction(context, async (trx) => {
    const { suspendedAt } = await lockActiveUser(trx, userId);
    if (suspendedAt) throw new OperatorError(`Account ${userId} is already suspended`);
    const now = context.clock.now();
    await trx.updateTable('users').set({ suspendedAt: now }).where('id', '=', userId).execute();
    if (clinicId) await closeClinicPostings(trx, clinicId, now);
    if (await findWorkerProfile(trx, userId)) {
      await lockWorker(trx, userId);
      await withdrawWaitingApplications(trx, userId);
    }
    await queueNotifications(trx, [{ userId, type: 'account_suspended' }], now);
    await recordAuditEntry(trx, { action: 'account_suspended', userIds: [userId], reason });
  });
}

export function restoreAccount(context: OperatorContext, userId: string) {
  return runOperatorTransaction(context, async (trx) => {
    const { suspendedAt } = await lockActiveUser(trx, userId);
    if (!suspendedAt) throw new OperatorError(`Account ${userId} is not suspended`);
    await trx.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
    await queueNotifications(trx, [{ userId, type: 'account_restored' }], context.clock.now());
    await recordAuditEntry(trx, { action: 'account_restored', userIds: [userId] });
  });
}

/** The audit entry commits first, so that no code exists without one. */
export async function issueAuditedRecoveryCode(context: AppContext, userId: string) {
  await runOperatorTransaction(context, async (trx) => {
    await lockActiveUser(trx, userId);
    await recordAuditEntry(trx, { action: 'reset_code_issued', userIds: [userId] });
  });
  return issueRecoveryCode(context, userId);
}

/** Removes the review from lists and ratings, and notifies its author. */
export function hideReview(context: OperatorContext, reviewId: string, reason: string) {
  return runOperatorTransaction(context, async (trx) => {
    const { authorUserId, shiftId, ...pair } = await trx
      .selectFrom('reviews')
      .innerJoin('shifts', 'shifts.id', 'reviews.shiftId')
      .select(['authorUserId', 'shiftId', 'shifts.workerId', 'shifts.clinicId'])
      .where('reviews.id', '=', reviewId)
      .executeTakeFirstOrThrow(() => new OperatorError(`Review ${reviewId} does not exist`));
    await lockPair(trx, pair);
    const now = context.clock.now();
    await trx
      .updateTable('reviews')
      .set({ hiddenAt: now })
      .where('id', '=', reviewId)
      .where('hiddenAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new OperatorError(`Review ${reviewId} is already hidden`));
    await recalculateRatings(trx, pair);
    await queueNotifications(trx, [{ userId: authorUserId, type: 'review_hidden', shiftId }], now);
    await recordAuditEntry(trx, {
      action: 'review_hidden',
      userIds: [authorUserId],
      details: { review: reviewId },
      reason,
    });
  });
}
