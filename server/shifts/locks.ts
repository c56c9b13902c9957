import type { Shift } from '@inlay/core/api/shifts';
import type { Actor } from '../accounts/sessions.ts';
import { lockPosting, type LockedPosting } from '../bookings/locks.ts';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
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
