import { maskAccountNumber } from '@inlay/core/rules/bank-accounts';
import type { Command } from 'commander';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { decryptBankDetails } from '../../payouts/bank-details.ts';
import { getBatch } from '../../payouts/batches.ts';
import { createLimitOption, parseCountArgument } from '../arguments.ts';
import type { OperatorContext } from '../context.ts';
import { formatYen, type Terminal } from '../terminal.ts';
import type { CommandContext } from './command-context.ts';
import { toBatchRow, toOwedPayRow, toWorkerColumns } from './rows.ts';

export async function printOpenBatches(db: Database, terminal: Terminal): Promise<void> {
  const batches = await db
    .selectFrom('batchTotals')
    .selectAll()
    .where('state', '=', 'open')
    .execute();
  terminal.printTable('Batches neither paid nor cancelled', batches.map(toBatchRow));
}

async function printOwedPay(db: Database, terminal: Terminal, limit: number): Promise<void> {
  const rows = await db
    .selectFrom('owedPay')
    .selectAll()
    .limit(limit + 1)
    .execute();
  const { payableAmount } = await db
    .selectFrom('owedPay')
    .select(sql<number>`coalesce(sum(unbatched_amount), 0)`.as('payableAmount'))
    .where('bankAccount', '=', 'registered')
    .executeTakeFirstOrThrow();
  terminal.printTable('Workers with owed pay', rows.map(toOwedPayRow), limit);
  terminal.printLine(`Ready for the next batch: ${formatYen(payableAmount)}.`);
}

async function printBatch(
  { db, settings }: OperatorContext,
  terminal: Terminal,
  batchNumber: number,
) {
  const { state, transferDate } = await getBatch(db, batchNumber);
  const transfers = await db
    .selectFrom('payoutTransfers')
    .innerJoin('users', 'users.id', 'payoutTransfers.workerId')
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'users.id')
    .selectAll('payoutTransfers')
    .select(['displayName as workerName', 'users.phone as workerPhone'])
    .where('batchNumber', '=', batchNumber)
    .orderBy('workerId')
    .execute();
  const rows = transfers.map(({ encryptedDetails, ...transfer }) => {
    const details =
      encryptedDetails && decryptBankDetails(settings, transfer.workerId, encryptedDetails);
    return {
      ...toWorkerColumns(transfer),
      Account:
        details &&
        `${details.bank.code}-${details.branch.code}-${maskAccountNumber(details.accountNumber)}`,
      Holder: details && details.holderKana,
      Yen: transfer.amount,
      State: transfer.state,
    };
  });
  terminal.printTable(`Transfers of batch ${batchNumber} (${transferDate}, ${state})`, rows);
}

export function addPayoutReportCommands(
  payouts: Command,
  { getContext, terminal }: CommandContext,
) {
  payouts
    .command('owed')
    .description('list unpaid yen by worker, largest first')
    .addOption(createLimitOption())
    .action(async ({ limit }: { limit: number }) =>
      printOwedPay((await getContext()).db, terminal, limit),
    );

  payouts
    .command('list')
    .description('list batches, latest first')
    .addOption(createLimitOption())
    .action(async ({ limit }: { limit: number }) => {
      const { db } = await getContext();
      const batches = await db
        .selectFrom('batchTotals')
        .selectAll()
        .limit(limit + 1)
        .execute();
      terminal.printTable('Batches', batches.map(toBatchRow), limit);
    });

  payouts
    .command('show')
    .description("list a batch's transfers in the order of its file")
    .argument('<batch>', 'batch number', parseCountArgument)
    .action(async (batchNumber: number) => printBatch(await getContext(), terminal, batchNumber));
}
