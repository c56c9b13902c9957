import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions.ts';
import type { Transaction } from '../db/connection.ts';
import { isOwnShift } from './queries.ts';

/**
 * Blanks the free text on the account's shifts. A cancellation reason can describe either side, so
 * it goes with either account. Times and amounts stay for the ledger.
 */
export async function eraseShiftData(trx: Transaction, actor: Actor): Promise<void> {
  const isWorker = actor.role === 'worker';
  await trx
    .updateTable('shifts')
    .set({ cancelReason: null, ...(isWorker && { objectionNote: null }) })
    .where(isOwnShift(actor))
    .where((eb) => eb('cancelReason', 'is not', null).or('objectionNote', 'is not', null))
    .execute();
  await trx
    .updateTable('changeRequests')
    .set({
      proposed: sql`jsonb_set(proposed, '{cancelReason}', 'null', create_if_missing => false)`,
      ...(isWorker && { workerNote: null }),
    })
    .where('shiftId', 'in', trx.selectFrom('shifts').select('shifts.id').where(isOwnShift(actor)))
    .execute();
}
