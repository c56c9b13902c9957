import type { Transaction } from '../db/connection.ts';
import { recordAuditEntry } from '../operator/audit.ts';
import {
  OperatorError,
  runOperatorTransaction,
  type OperatorContext,
} from '../operator/context.ts';
import { decryptBankDetails, type BankDetails } from './bank-details.ts';
import { adjustPaidAmounts, notifyWorkers, runBatchTransaction } from './batches.ts';

function getDestinationKey(details: BankDetails): string {
  const { bank, branch, accountType, accountNumber, holderKana } = details;
  return [bank.code, branch.code, accountType, accountNumber, holderKana].join();
}

/** Keeps the account out of later batches, unless the worker has replaced it since the transfer. */
async function flagBouncedAccount(
  trx: Transaction,
  { settings }: OperatorContext,
  workerId: string,
  bouncedDetails: Buffer,
): Promise<void> {
  const account = await trx
    .selectFrom('bankAccounts')
    .select('encryptedDetails')
    .where('workerId', '=', workerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!account) return;
  const [currentKey, bouncedKey] = [account.encryptedDetails, bouncedDetails].map((encrypted) =>
    getDestinationKey(decryptBankDetails(settings, workerId, encrypted)),
  );
  if (currentKey !== bouncedKey) return;
  await trx
    .updateTable('bankAccounts')
    .set({ hasBounced: true })
    .where('workerId', '=', workerId)
    .execute();
}

/** Makes one transfer of an open or paid batch owed again, and returns its amount. */
export function bounceTransfer(context: OperatorContext, batchNumber: number, workerId: string) {
  return runBatchTransaction(context, batchNumber, async (trx) => {
    const { state, amount, encryptedDetails } = await trx
      .selectFrom('payoutTransfers')
      .selectAll()
      .where((eb) => eb.and({ batchNumber, workerId }))
      .executeTakeFirstOrThrow(
        () => new OperatorError(`Batch ${batchNumber} has no transfer to worker ${workerId}`),
      );
    if (state === 'bounced' || state === 'cancelled') {
      throw new OperatorError(`The transfer to worker ${workerId} is already ${state}`);
    }
    await trx
      .updateTable('payoutTransfers')
      .set({ state: 'bounced' })
      .where((eb) => eb.and({ batchNumber, workerId }))
      .execute();
    const scope = { batchNumber, workerIds: [workerId] };
    await notifyWorkers(trx, scope, 'payout_bounced');
    if (state === 'paid') await adjustPaidAmounts(trx, scope, -1);
    if (encryptedDetails) await flagBouncedAccount(trx, context, workerId, encryptedDetails);
    await recordAuditEntry(trx, {
      action: 'transfer_bounced',
      userIds: [workerId],
      details: { batch: batchNumber, yen: amount },
    });
    return amount;
  });
}

/** Takes an overpaid shift off the attention list and returns the excess, which the worker keeps. */
export function writeOffOverpayment(context: OperatorContext, shiftId: string, reason: string) {
  return runOperatorTransaction(context, async (trx) => {
    const { workerId, overpaidAmount: amount } = await trx
      .selectFrom('overpayments')
      .select(['workerId', 'overpaidAmount'])
      .where('shiftId', '=', shiftId)
      .executeTakeFirstOrThrow(() => new OperatorError(`Shift ${shiftId} has no open overpayment`));
    await trx
      .insertInto('overpaymentWriteOffs')
      .values({ shiftId, amount })
      .onConflict((conflict) => conflict.column('shiftId').doUpdateSet({ amount }))
      .execute();
    await recordAuditEntry(trx, {
      action: 'overpayment_written_off',
      userIds: [workerId],
      details: { shift: shiftId, yen: amount },
      reason,
    });
    return amount;
  });
}
