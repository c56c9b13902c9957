import { findBankBusinessDay } from '@inlay/core/rules/bank-accounts';
import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';
import { sql } from 'kysely';
import type { Transaction } from '../db/connection.ts';
import { recordAuditEntry } from '../operator/audit.ts';
import {
  OperatorError,
  runOperatorTransaction,
  type OperatorContext,
} from '../operator/context.ts';
import type { WorkerContact } from '../operator/tables.ts';
import type { Settings } from '../settings.ts';
import { decryptBankDetails, encryptBankDetails, type BankDetails } from './bank-details.ts';
import { findBranch } from './bank-directory.ts';
import { lockLedger } from './ledger.ts';
import {
  encodeZenginFile,
  formatHeaderRecord,
  sumAmounts,
  type Remitter,
  type Transfer,
} from './zengin-file.ts';

/** The file's date has no year, so a mistyped year would otherwise go unnoticed. */
const MAX_DAYS_AHEAD = 60;

export type OmissionReason = 'excluded' | 'no_bank_account' | 'bounced' | 'unknown_branch';

interface BatchOptions {
  transferDate: string;
  remitter: Remitter;
  excludedWorkerIds?: string[];
}

export interface BatchResult {
  /** Null if nobody could be paid, in which case nothing was stored. */
  batch: { number: number; transferCount: number; totalAmount: number; file: Buffer } | null;
  omissions: (WorkerContact & { amount: number; reason: OmissionReason })[];
}

interface Destination {
  details: BankDetails;
  encryptedDetails: Buffer;
}

interface PlannedTransfer extends Transfer, Destination {
  workerId: string;
  items: { shiftId: string; amount: number }[];
}

function assertValidTransferDate(transferDate: string, today: string): void {
  const lastDate = addDaysToDate(today, MAX_DAYS_AHEAD);
  if (transferDate < today || transferDate > lastDate) {
    throw new OperatorError(`Transfer date ${transferDate} must be from ${today} to ${lastDate}`);
  }
  const businessDay = findBankBusinessDay(transferDate);
  if (businessDay !== transferDate) {
    throw new OperatorError(
      `${transferDate} is not a bank business day; the next is ${businessDay}`,
    );
  }
}

function listOwedWorkers(trx: Transaction) {
  const workerIds = trx
    .selectFrom('shifts')
    .select('workerId')
    .where('payoutStatus', '=', 'pending');
  return trx
    .selectFrom('users')
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'users.id')
    .leftJoin('bankAccounts', 'bankAccounts.workerId', 'users.id')
    .select(['users.id as workerId', 'displayName as workerName', 'users.phone as workerPhone'])
    .select(['encryptedDetails', 'hasBounced'])
    .where('users.id', 'in', workerIds)
    .orderBy('users.id')
    .execute();
}

type OwedWorker = Awaited<ReturnType<typeof listOwedWorkers>>[number];

/** Returns each worker's owed yen that no open batch holds, by shift. */
async function lockUnbatchedItems(trx: Transaction) {
  const shifts = await trx
    .selectFrom('shifts')
    .select(['id as shiftId', 'workerId'])
    .select(sql<number>`pay - paid_amount - sum_batched_pay(id, 'open')`.as('amount'))
    .where('payoutStatus', '=', 'pending')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const itemsByWorkerId = new Map<string, PlannedTransfer['items']>();
  for (const { workerId, ...item } of shifts.filter((shift) => shift.amount > 0)) {
    itemsByWorkerId.set(workerId, [...(itemsByWorkerId.get(workerId) ?? []), item]);
  }
  return itemsByWorkerId;
}

/** Returns the worker's account with the directory's current names, or why it cannot be used. */
async function resolveDestination(
  settings: Settings,
  { workerId, encryptedDetails, hasBounced }: OwedWorker,
): Promise<Destination | OmissionReason> {
  if (!encryptedDetails) return 'no_bank_account';
  if (hasBounced) return 'bounced';
  const details = decryptBankDetails(settings, workerId, encryptedDetails);
  const { bank, branch } = await findBranch(details.bank.code, details.branch.code);
  if (!bank || !branch) return 'unknown_branch';
  if (bank.kana === details.bank.kana && branch.kana === details.branch.kana) {
    return { details, encryptedDetails };
  }
  const renamed = { ...details, bank, branch };
  return { details: renamed, encryptedDetails: encryptBankDetails(settings, workerId, renamed) };
}

async function planTransfers(trx: Transaction, settings: Settings, excludedWorkerIds: string[]) {
  const itemsByWorkerId = await lockUnbatchedItems(trx);
  const workers = await listOwedWorkers(trx);
  const transfers: PlannedTransfer[] = [];
  const omissions: BatchResult['omissions'] = [];
  for (const worker of workers) {
    const { workerId, workerName, workerPhone } = worker;
    const items = itemsByWorkerId.get(workerId);
    if (!items) continue;
    const amount = sumAmounts(items);
    const destination = excludedWorkerIds.includes(workerId)
      ? 'excluded'
      : await resolveDestination(settings, worker);
    if (typeof destination === 'string') {
      omissions.push({ workerId, workerName, workerPhone, amount, reason: destination });
    } else {
      transfers.push({ workerId, items, amount, ...destination });
    }
  }
  return { transfers, omissions };
}

async function insertTransfers(
  trx: Transaction,
  batchNumber: number,
  transfers: PlannedTransfer[],
): Promise<void> {
  await sql`
    insert into payout_transfers (batch_number, state, worker_id, amount, encrypted_details)
    select ${batchNumber}, 'open', * from unnest(
      ${transfers.map((transfer) => transfer.workerId)}::uuid[],
      ${transfers.map((transfer) => transfer.amount)}::integer[],
      ${transfers.map((transfer) => transfer.encryptedDetails)}::bytea[]
    )
  `.execute(trx);
  const items = transfers.flatMap(({ workerId, items }) =>
    items.map((item) => ({ ...item, workerId })),
  );
  await sql`
    insert into payout_items (batch_number, worker_id, shift_id, amount)
    select ${batchNumber}, * from unnest(
      ${items.map((item) => item.workerId)}::uuid[],
      ${items.map((item) => item.shiftId)}::uuid[],
      ${items.map((item) => item.amount)}::integer[]
    )
  `.execute(trx);
}

/** Freezes all unbatched pay into a batch with one transfer a worker, in one transaction. */
export function createBatch(
  context: OperatorContext,
  { transferDate, remitter, excludedWorkerIds = [] }: BatchOptions,
): Promise<BatchResult> {
  return runOperatorTransaction(context, async (trx) => {
    await lockLedger(trx);
    const now = context.clock.now();
    assertValidTransferDate(transferDate, getJapanDate(now));
    const { transfers, omissions } = await planTransfers(trx, context.settings, excludedWorkerIds);
    if (transfers.length === 0) return { batch: null, omissions };

    const headerRecord = formatHeaderRecord(remitter, transferDate);
    const file = encodeZenginFile(headerRecord, transfers);
    const { number } = await trx
      .insertInto('payoutBatches')
      .values({
        // Unlike a sequence, this leaves no gap after a rollback.
        number: sql`(select coalesce(max(number), 0) + 1 from payout_batches)`,
        transferDate,
        state: 'open',
        headerRecord,
        createdAt: now,
      })
      .returning('number')
      .executeTakeFirstOrThrow();
    await insertTransfers(trx, number, transfers);

    const totalAmount = sumAmounts(transfers);
    await recordAuditEntry(trx, {
      action: 'batch_created',
      details: { batch: number, transfers: transfers.length, yen: totalAmount },
    });
    return { batch: { number, transferCount: transfers.length, totalAmount, file }, omissions };
  });
}
