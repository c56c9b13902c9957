import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { Transaction } from '../db/connection.ts';
import { eraseAuditReasons } from '../operator/audit.ts';
import { lockLedger } from './ledger.ts';

/** Removes anonymised workers' bank details, except those that an unpaid amount still needs. */
async function deleteUnneededDetails(trx: Transaction, workerId?: string): Promise<void> {
  const workerIds = sql`
    select worker_id from bank_accounts
    where is_awaiting_erasure ${workerId ? sql`and worker_id = ${workerId}` : sql``}`;
  await sql`
    update payout_transfers set encrypted_details = null
    where worker_id in (${workerIds}) and state <> 'open' and encrypted_details is not null
  `.execute(trx);
  await sql`
    delete from bank_accounts accounts
    where worker_id in (${workerIds})
      and not exists (
        select from shifts where worker_id = accounts.worker_id and payout_status = 'pending'
      )
      and not exists (
        select from payout_transfers where worker_id = accounts.worker_id and state = 'open'
      )
  `.execute(trx);
}

/** Amounts stay in the ledger. If pay is owed, `eraseSettledBankDetails` finishes the erasure. */
export async function erasePayoutData(trx: Transaction, actor: Actor): Promise<void> {
  await trx
    .updateTable('bankAccounts')
    .set({ isAwaitingErasure: true })
    .where('workerId', '=', actor.userId)
    .execute();
  await deleteUnneededDetails(trx, actor.userId);
  await eraseAuditReasons(trx, actor.userId);
}

export function eraseSettledBankDetails({ db }: AppContext): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockLedger(trx);
    await deleteUnneededDetails(trx);
  });
}
