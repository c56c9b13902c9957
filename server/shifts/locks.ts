import type { Shift } from '@inlay/core/api/shifts';
import type { ErrorCode } from '@inlay/core/errors/codes';
import { hasPendingChange, listShiftActions, type ShiftAction } from '@inlay/core/rules/shifts';
import type { Actor } from '../accounts/sessions.ts';
import { lockPosting, type LockedPosting } from '../bookings/locks.ts';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { lockPair } from '../profiles/pair.ts';
import { getShift, isOwnShift } from './queries.ts';

export interface LockedShift {
  shift: Shift;
  posting: LockedPosting;
}

/** A transaction that holds a shift's locks. */
export interface ShiftTransaction extends LockedShift {
  trx: Transaction;
  now: Date;
}

/**
 * Takes the booking locks in their order, and then the shift's own row, which payouts update without
 * the booking locks. `actor` restricts it to that account's shifts; the operator passes none.
 */
export async function lockShift(
  trx: Transaction,
  shiftId: string,
  actor?: Actor,
): Promise<LockedShift> {
  const shiftRow = trx
    .selectFrom('shifts')
    .select(['workerId', 'clinicId', 'postingId'])
    .where('id', '=', shiftId);
  const visibleRow = actor ? shiftRow.where(isOwnShift(actor)) : shiftRow;
  const { workerId, clinicId, postingId } = await visibleRow.executeTakeFirstOrThrow(() =>
    createNotFoundError('Shift', shiftId),
  );
  await lockPair(trx, { workerId, clinicId });
  const posting = await lockPosting(trx, postingId);
  await shiftRow.forNoKeyUpdate().execute();
  const shift = await getShift({ db: trx }, actor ?? { role: 'worker', userId: workerId }, shiftId);
  return { shift, posting };
}

/** Runs `applyChange` in a transaction that holds the locks of one of the actor's shifts. */
export function runWithShiftLocks<Result>(
  { db, clock }: AppContext,
  actor: Actor,
  shiftId: string,
  applyChange: (transaction: ShiftTransaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const lockedShift = await lockShift(trx, shiftId, actor);
    return applyChange({ ...lockedShift, trx, now: clock.now() });
  });
}

/** Names the cause of a refusal that the transition table has already decided. */
function getRefusalCode(shift: Shift, action: ShiftAction): ErrorCode {
  const isBooked = shift.status === 'booked';
  switch (action) {
    case 'cancelAsWorker':
    case 'cancelAsClinic':
      return isBooked ? 'shift_started' : 'shift_not_booked';
    case 'reportHours':
    case 'complete':
    case 'recordNoShow':
      return isBooked ? 'shift_not_started' : 'shift_not_booked';
    case 'raiseObjection':
      return 'objection_not_allowed';
    case 'requestChange':
      if (isBooked) return 'shift_not_finished';
      return hasPendingChange(shift) ? 'change_already_pending' : 'change_unanswerable';
    case 'acceptChange':
    case 'requestCorrection':
      return 'change_already_answered';
    case 'closeChange':
      return 'change_already_pending';
  }
}

export function assertActionAllowed(
  { shift, now }: ShiftTransaction,
  actor: Actor,
  action: ShiftAction,
): void {
  if (listShiftActions(shift, actor.role, now).includes(action)) return;
  const code = getRefusalCode(shift, action);
  throw new ApiError(
    code,
    `Action ${action} is not allowed on shift ${shift.id} with status=${shift.status}: ${code}`,
  );
}
