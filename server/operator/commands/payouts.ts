import type { Command } from 'commander';
import { cancelBatch, exportBatch, markBatchPaid } from '../../payouts/batches.ts';
import { bounceTransfer, writeOffOverpayment } from '../../payouts/corrections.ts';
import { createBatch, type OmissionReason } from '../../payouts/create-batch.ts';
import { loadRemitter } from '../../payouts/remitter.ts';
import { sumAmounts } from '../../payouts/zengin-file.ts';
import { findAccount, findAccountIds } from '../account-lookup.ts';
import {
  appendAccountArgument,
  createReasonOption,
  parseAccountArgument,
  parseCountArgument,
  parseDateArgument,
  parseIdArgument,
  type AccountReference,
} from '../arguments.ts';
import { assertCreatableFile, createPrivateFile, resolveOutputPath } from '../output-files.ts';
import { formatYen } from '../terminal.ts';
import type { CommandContext } from './command-context.ts';
import { addPayoutReportCommands, printOpenBatches } from './payout-reports.ts';
import { toWorkerColumns } from './rows.ts';

const OMISSION_DESCRIPTIONS: Record<OmissionReason, string> = {
  excluded: 'named in --exclude',
  no_bank_account: 'no bank account',
  bounced: 'a transfer bounced, and the account has not been saved again',
  unknown_branch: 'the bank or branch no longer exists',
};

interface CreateOptions {
  date: string;
  out: string;
  exclude?: AccountReference[];
}

function describeTransfers(transferCount: number, totalAmount: number): string {
  const noun = transferCount === 1 ? 'transfer' : 'transfers';
  return `${transferCount} ${noun}, ${formatYen(totalAmount)}`;
}

async function createBatchFile(commandContext: CommandContext, options: CreateOptions) {
  const { getContext, environment, terminal } = commandContext;
  const path = resolveOutputPath(environment, options.out);
  await assertCreatableFile(path);
  const context = await getContext();
  const { batch, omissions } = await createBatch(context, {
    transferDate: options.date,
    remitter: await loadRemitter(environment),
    excludedWorkerIds: await findAccountIds(context.db, options.exclude ?? [], 'worker'),
  });
  terminal.printTable(
    'Workers left out',
    omissions.map((omission) => ({
      ...toWorkerColumns(omission),
      Yen: omission.amount,
      Reason: OMISSION_DESCRIPTIONS[omission.reason],
    })),
  );
  if (!batch) {
    await printOpenBatches(context.db, terminal);
    terminal.printLine('Nothing to pay: no batch or file was created.');
    return;
  }
  const { number, transferCount, totalAmount, file } = batch;
  terminal.printLine(
    `Batch ${number} for ${options.date}: ${describeTransfers(transferCount, totalAmount)}.`,
  );
  // The file follows the commit, so that no file exists for a batch that the ledger lacks.
  await createPrivateFile(path, file).catch((error: unknown) => {
    terminal.printLine(`The batch is stored. Write its file with "payouts export ${number}".`);
    throw error;
  });
  terminal.printLine(`Wrote ${path}. Once the bank has sent it, run "payouts paid ${number}".`);
}

export function addPayoutCommands(program: Command, commandContext: CommandContext): void {
  const { getContext, environment, terminal } = commandContext;
  const payouts = program.command('payouts').description('pay workers by bank transfer');
  addPayoutReportCommands(payouts, commandContext);

  payouts
    .command('create')
    .description('freeze all that is owed into a batch and write its Zengin file')
    .requiredOption('--date <date>', 'transfer date, a bank business day', parseDateArgument)
    .requiredOption('--out <file>', 'file to create')
    .option('--exclude <worker...>', 'workers to hold for a later batch', appendAccountArgument)
    .action((options: CreateOptions) => createBatchFile(commandContext, options));

  payouts
    .command('export')
    .description("write a batch's Zengin file again, byte for byte")
    .argument('<batch>', 'batch number', parseCountArgument)
    .requiredOption('--out <file>', 'file to create')
    .action(async (batchNumber: number, { out }: { out: string }) => {
      const path = resolveOutputPath(environment, out);
      await assertCreatableFile(path);
      const { state, file } = await exportBatch(await getContext(), batchNumber);
      await createPrivateFile(path, file);
      terminal.printLine(`Wrote ${path}.`);
      if (state === 'paid') terminal.printLine('This batch is paid. Do not send it again.');
    });

  payouts
    .command('paid')
    .description('record that the bank has sent a batch, and notify its workers')
    .argument('<batch>', 'batch number', parseCountArgument)
    .action(async (batchNumber: number) => {
      const transfers = await markBatchPaid(await getContext(), batchNumber);
      const summary = describeTransfers(transfers.length, sumAmounts(transfers));
      terminal.printLine(`Batch ${batchNumber} is paid: ${summary}.`);
    });

  payouts
    .command('cancel')
    .description('cancel a batch that the bank has not sent, so that its pay is owed again')
    .argument('<batch>', 'batch number', parseCountArgument)
    .action(async (batchNumber: number) => {
      const transfers = await cancelBatch(await getContext(), batchNumber);
      const summary = describeTransfers(transfers.length, sumAmounts(transfers));
      terminal.printLine(`Batch ${batchNumber} is cancelled: ${summary}. Delete its file.`);
    });

  payouts
    .command('bounce')
    .description('record that one transfer failed, so that its pay is owed again')
    .argument('<batch>', 'batch number', parseCountArgument)
    .argument('<worker>', 'phone number or user id', parseAccountArgument)
    .action(async (batchNumber: number, reference: AccountReference) => {
      const context = await getContext();
      const { userId } = await findAccount(context.db, reference, 'worker');
      const amount = await bounceTransfer(context, batchNumber, userId);
      terminal.printLine(`The transfer of ${formatYen(amount)} to ${userId} is marked bounced.`);
    });

  payouts
    .command('write-off')
    .description('take an overpaid shift off the attention list')
    .argument('<shift>', 'shift id', parseIdArgument)
    .addOption(createReasonOption('why, for the audit trail'))
    .action(async (shiftId: string, { reason }: { reason: string }) => {
      const amount = await writeOffOverpayment(await getContext(), shiftId, reason);
      terminal.printLine(`Wrote off ${formatYen(amount)}.`);
    });
}
