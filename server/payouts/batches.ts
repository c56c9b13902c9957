import { sql } from 'kysely';
import type { Database, Transaction } from '../db/connection.ts';
import { recordAuditEntry } from '../operator/audit.ts';
import {
  OperatorError,
  runOperatorTransaction,
  type OperatorContext,
} from '../operator/context.ts';
import { decryptBankDetails } from './bank-details.ts';
import { lockLedger } from './ledger.ts';
import type { TransferState } from './tables.ts';
import { encodeZenginFile, sumAmounts } from './zengin-file.ts';

export function getBatch(db: Database, batchNumber: number) {
  return db
    .selectFrom('payoutBatches')
    .selectAll()
    .where('number', '=', batchNumber)
    .executeTakeFirstOrThrow(() => new OperatorError(`Batch ${batchNumber} does not exist`));
}

type Batch = Awaited<ReturnType<typeof getBatch>>;

export function runBatchTransaction<Result>(
  context: OperatorContext,
  batchNumber: number,
  operation: (trx: Transaction, batch: Batch) => Promise<Result>,
): Promise<Result> {
  return runOperatorTransaction(context, async (trx) => {
    await lockLedger(trx);
    return operation(trx, await getBatch(trx, batchNumber));
  });
}

interface TransferScope {
  batchNumber: number;
  workerIds: string[];
}

export async function notifyWorkers(
  trx: Transaction,
  { batchNumber, workerIds }: TransferScope,
  type: 'payout_paid' | 'payout_bounced',
): Promise<void> {
  await sql`
    insert into notifications (user_id, type, amount, created_at)
    select worker_id, ${type}, amount, get_operator_time()
    from payout_transfers join users on users.id = worker_id
    where batch_number = ${batchNumber} and worker_id = any(${workerIds}) and deleted_at is null
  `.execute(trx);
}

/** Adds the transfers' items to their shifts' paid amounts, or subtracts them if `sign` is -1. */
export async function adjustPaidAmounts(
  trx: Transaction,
  { batchNumber, workerIds }: TransferScope,
  sign: 1 | -1,
): Promise<void> {
  const items = sql`(
    select shift_id, amount * ${sign} as change from payout_items
    where batch_number = ${batchNumber} and worker_id = any(${workerIds})
  ) items`;
  await sql`
    select from shifts where id in (select shift_id from ${items}) order by id for no key update
  `.execute(trx);
  await sql`
    update shifts
    set paid_amount = paid_amount + change,
      payout_status = get_payout_status(pay, paid_amount + change)
    from ${items} where shifts.id = shift_id
  `.execute(trx);
}

/** Gives the batch and its open transfers their final state, and returns those transfers. */
async function closeBatch(
  trx: Transaction,
  batch: Batch,
  state: Extract<TransferState, 'paid' | 'cancelled'>,
) {
  if (batch.state !== 'open') {
    throw new OperatorError(`Batch ${batch.number} is already ${batch.state}; nothing was changed`);
  }
  await trx
    .updateTable('payoutBatches')
    .set({ state, closedAt: sql`get_operator_time()` })
    .where('number', '=', batch.number)
    .execute();
  const transfers = await trx
    .updateTable('payoutTransfers')
    .set({ state })
    .where('batchNumber', '=', batch.number)
    .where('state', '=', 'open')
    .returning(['workerId', 'amount'])
    .execute();
  await recordAuditEntry(trx, {
    action: `batch_${state}`,
    details: { batch: batch.number, transfers: transfers.length, yen: sumAmounts(transfers) },
  });
  return transfers;
}

export function markBatchPaid(context: OperatorContext, batchNumber: number) {
  return runBatchTransaction(context, batchNumber, async (trx, batch) => {
    const transfers = await closeBatch(trx, batch, 'paid');
    const scope = { batchNumber, workerIds: transfers.map((transfer) => transfer.workerId) };
    await notifyWorkers(trx, scope, 'payout_paid');
    await adjustPaidAmounts(trx, scope, 1);
    return transfers;
  });
}

export function cancelBatch(context: OperatorContext, batchNumber: number) {
  return runBatchTransaction(context, batchNumber, (trx, batch) =>
    closeBatch(trx, batch, 'cancelled'),
  );
}

/** Rebuilds the batch's file, byte for byte, from the frozen header and transfers. */
export function exportBatch(context: OperatorContext, batchNumber: number) {
  return runBatchTransaction(context, batchNumber, async (trx, batch) => {
    if (batch.state === 'cancelled') {
      throw new OperatorError(`Batch ${batchNumber} is cancelled, so its file must not be sent`);
    }
    const rows = await trx
      .selectFrom('payoutTransfers')
      .select(['workerId', 'amount', 'encryptedDetails'])
      .where('batchNumber', '=', batchNumber)
      .orderBy('workerId')
      .execute();
    const transfers = rows.map(({ workerId, amount, encryptedDetails }) => {
      if (!encryptedDetails) {
        throw new OperatorError(
          `Batch ${batchNumber} cannot be exported: the bank details of former user ${workerId} are erased`,
        );
      }
      return { amount, details: decryptBankDetails(context.settings, workerId, encryptedDetails) };
    });
    await recordAuditEntry(trx, { action: 'batch_exported', details: { batch: batchNumber } });
    return { state: batch.state, file: encodeZenginFile(batch.headerRecord, transfers) };
  });
}
