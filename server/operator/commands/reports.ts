import type { Command } from 'commander';
import type { Transaction } from '../../db/connection.ts';
import { findAccount } from '../account-lookup.ts';
import {
  ACCOUNT_HELP,
  createLimitOption,
  parseAccountArgument,
  type AccountReference,
} from '../arguments.ts';
import { listAuditEntries } from '../audit.ts';
import { runOperatorTransaction } from '../context.ts';
import { formatInstant, type Terminal } from '../terminal.ts';
import type { CommandContext } from './command-context.ts';
import { printOpenBatches } from './payout-reports.ts';
import { toOwedPayRow, toShiftColumns } from './rows.ts';

async function printShiftQueues(trx: Transaction, terminal: Terminal, limit: number) {
  const shifts = await trx
    .selectFrom('shiftsAwaitingConfirmation')
    .selectAll()
    .limit(limit + 1)
    .execute();
  terminal.printTable(
    'Shifts unconfirmed after a day',
    shifts.map((shift) => ({ ...toShiftColumns(shift), Ended: formatInstant(shift.endsAt) })),
    limit,
  );
  const objections = await trx
    .selectFrom('shiftsWithObjections')
    .selectAll()
    .limit(limit + 1)
    .execute();
  terminal.printTable(
    'Open objections',
    objections.map((shift) => ({
      ...toShiftColumns(shift),
      Status: shift.status,
      Raised: formatInstant(shift.objectedAt),
    })),
    limit,
  );
}

async function printPayQueues(trx: Transaction, terminal: Terminal, limit: number) {
  const unpayable = await trx
    .selectFrom('payWithoutBankAccount')
    .selectAll()
    .limit(limit + 1)
    .execute();
  terminal.printTable('Pay with no usable bank account', unpayable.map(toOwedPayRow), limit);
  const overpayments = await trx
    .selectFrom('overpayments')
    .selectAll()
    .limit(limit + 1)
    .execute();
  terminal.printTable(
    'Overpayments',
    overpayments.map((shift) => ({
      ...toShiftColumns(shift),
      Pay: shift.pay,
      Paid: shift.paidAmount,
      'In a batch': shift.batchedAmount,
      Excess: shift.overpaidAmount,
    })),
    limit,
  );
  const deletions = await trx
    .selectFrom('deletionsWithOwedPay')
    .selectAll()
    .limit(limit + 1)
    .execute();
  terminal.printTable(
    'Deleted accounts with owed pay',
    deletions.map((row) => ({ ...toOwedPayRow(row), 'Day 30': formatInstant(row.anonymisedBy) })),
    limit,
  );
}

export function addReportCommands(program: Command, { getContext, terminal }: CommandContext) {
  program
    .command('attention')
    .description('list the shifts, pay and batches that need a decision')
    .addOption(createLimitOption())
    .action(async ({ limit }: { limit: number }) =>
      runOperatorTransaction(await getContext(), async (trx) => {
        await printShiftQueues(trx, terminal, limit);
        await printPayQueues(trx, terminal, limit);
        await printOpenBatches(trx, terminal);
      }),
    );

  program
    .command('audit')
    .description('list what operators have done by command or console, latest first')
    .argument('[account]', ACCOUNT_HELP, parseAccountArgument)
    .addOption(createLimitOption())
    .action(async (reference: AccountReference | undefined, { limit }: { limit: number }) => {
      const { db } = await getContext();
      const account = reference && (await findAccount(db, reference));
      const entries = await listAuditEntries(db, limit + 1, account?.userId);
      const rows = entries.map((entry) => ({
        Time: formatInstant(entry.createdAt),
        Operator: entry.actor,
        Action: entry.action,
        'User ids': entry.userIds.join(' '),
        Details: Object.entries(entry.details)
          .map(([name, value]) => `${name}=${value}`)
          .join(' '),
        Reason: entry.reason,
      }));
      terminal.printTable('Audit entries', rows, limit);
    });
}
