import { APPLICATION_STATUS_BY_SHIFT_STATUS } from '@inlay/core/rules/applications';
import { getPayoutStatus } from '@inlay/core/rules/pay';
import { isCancelled, resolveOutcome, type ShiftOutcome } from '@inlay/core/rules/shift-outcomes';
import { hasOpenObjection } from '@inlay/core/rules/shifts';
import { reopenFilledPosting } from '../bookings/seats.ts';
import type { Transaction } from '../db/connection.ts';
import { recalculateRatings } from '../reviews/ratings.ts';
import { lockShift, type ShiftTransaction } from './locks.ts';
import { notifyParty } from './notifications.ts';
import { assertOutcomePossible } from './outcome-checks.ts';

/** Stores `outcome` with its effects on pay, an objection, the application, the seat and ratings. */
export async function applyOutcome(
  transaction: ShiftTransaction,
  outcome: ShiftOutcome,
): Promise<void> {
  const { trx, shift, posting, now } = transaction;
  await assertOutcomePossible(transaction, outcome);

  const values = resolveOutcome(shift, outcome, now);
  await trx
    .updateTable('shifts')
    .set({
      ...values,
      payoutStatus: getPayoutStatus(values.pay, shift.paidAmount),
      objectionResolvedAt: hasOpenObjection(shift) ? now : shift.objectionResolvedAt,
    })
    .where('id', '=', shift.id)
    .execute();

  // A shift that stays cancelled leaves its application alone, which can have been revived since.
  if (isCancelled(shift.status) !== isCancelled(outcome.status)) {
    await trx
      .updateTable('applications')
      .set({ status: APPLICATION_STATUS_BY_SHIFT_STATUS[outcome.status], expiryCause: null })
      .where('id', '=', shift.applicationId)
      .execute();
  }

  if (shift.status === 'booked') {
    if (isCancelled(outcome.status)) await reopenFilledPosting(trx, posting, now);
  } else if ((shift.status === 'completed') !== (outcome.status === 'completed')) {
    await recalculateRatings(trx, { workerId: shift.workerId, clinicId: shift.clinicId });
  }
}

/** Closes the shift's returned or unanswered change request without applying it. */
export async function closeOpenChangeRequest({ trx, shift, now }: ShiftTransaction): Promise<void> {
  await trx
    .updateTable('changeRequests')
    .set({ state: 'correction_requested', closedAt: now })
    .where('shiftId', '=', shift.id)
    .where('state', '!=', 'accepted')
    .where('closedAt', 'is', null)
    .execute();
}

/**
 * The operator's decision on a shift in any status. It settles an open change request and objection,
 * also when `outcome` is the one already recorded, and notifies both sides.
 */
export async function correctShift(
  trx: Transaction,
  shiftId: string,
  outcome: ShiftOutcome,
  now: Date,
): Promise<void> {
  const transaction = { ...(await lockShift(trx, shiftId)), trx, now };
  await applyOutcome(transaction, outcome);
  await closeOpenChangeRequest(transaction);
  await notifyParty(transaction, 'worker', 'shift_corrected');
  await notifyParty(transaction, 'clinic', 'shift_corrected');
}
