import { sql } from 'kysely';
import type { Database, Transaction } from '../db/connection.ts';

/** Serialises every change to batches. Take it before the shifts' row locks, which go in id order. */
export async function lockLedger(trx: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('inlay_ledger'))`.execute(trx);
}

/** `owedAmount` is all of the worker's unpaid yen, including any in an open batch. */
export function getOwedPay(
  db: Database,
  workerId: string,
): Promise<{ owedAmount: number; hasBankAccount: boolean }> {
  return db
    .selectFrom('shifts')
    .select([
      sql<number>`coalesce(sum(pay - paid_amount), 0)`.as('owedAmount'),
      sql<boolean>`exists (
        select from bank_accounts where worker_id = ${workerId} and not has_bounced
      )`.as('hasBankAccount'),
    ])
    .where('workerId', '=', workerId)
    .where('payoutStatus', '=', 'pending')
    .executeTakeFirstOrThrow();
}
