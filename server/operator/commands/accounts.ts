import { formatPhone } from '@inlay/core/input/phone';
import type { Command } from 'commander';
import { getOwedPay } from '../../payouts/ledger.ts';
import { findAccount } from '../account-lookup.ts';
import {
  ACCOUNT_HELP,
  createReasonOption,
  parseAccountArgument,
  type AccountReference,
} from '../arguments.ts';
import { issueAuditedRecoveryCode, restoreAccount, suspendAccount } from '../moderation.ts';
import { formatContact, formatInstant, formatYen } from '../terminal.ts';
import type { CommandContext } from './command-context.ts';
import { selectAccountShifts, toShiftRow } from './shifts.ts';

export function addAccountCommands(program: Command, { getContext, terminal }: CommandContext) {
  const accounts = program.command('accounts').description('inspect, suspend and recover accounts');
  const addCommand = (name: string) =>
    accounts.command(name).argument('<account>', ACCOUNT_HELP, parseAccountArgument);

  addCommand('show')
    .description('show an account')
    .action(async (reference: AccountReference) => {
      const { db } = await getContext();
      const account = await findAccount(db, reference);
      const { owedAmount } = await getOwedPay(db, account.userId);
      terminal.printRecord({
        'User id': account.userId,
        'Clinic id': account.clinicId,
        Role: account.role,
        Name: account.name,
        Phone: account.phone && formatPhone(account.phone),
        'Legal name': account.legalName,
        Qualification: account.qualification,
        Licence: account.licenceNumber,
        Address: account.addressText,
        Verification: account.verified,
        Owed: account.role === 'worker' ? formatYen(owedAmount) : null,
        Created: formatInstant(account.createdAt),
        Suspended: formatInstant(account.suspendedAt),
        Deleted: formatInstant(account.deletedAt),
      });
    });

  addCommand('suspend')
    .description('block sign-in, close its postings and withdraw its applications')
    .addOption(createReasonOption('why, for the audit trail'))
    .action(async (reference: AccountReference, { reason }: { reason: string }) => {
      const context = await getContext();
      const account = await findAccount(context.db, reference);
      await suspendAccount(context, account, reason);
      terminal.printLine(`Suspended ${formatContact(account.name, account.phone)}.`);
      const bookedShifts = await selectAccountShifts(context.db, account)
        .where('status', '=', 'booked')
        .execute();
      terminal.printTable(
        'Shifts that stay booked until "shifts correct" cancels them',
        bookedShifts.map(toShiftRow),
      );
    });

  addCommand('restore')
    .description('end a suspension')
    .action(async (reference: AccountReference) => {
      const context = await getContext();
      const account = await findAccount(context.db, reference);
      await restoreAccount(context, account.userId);
      terminal.printLine(`Restored ${formatContact(account.name, account.phone)}.`);
    });

  addCommand('reset-code')
    .description('issue the second code of a password reset, after checking who is asking')
    .action(async (reference: AccountReference) => {
      const context = await getContext();
      const account = await findAccount(context.db, reference);
      const { code, expiresAt } = await issueAuditedRecoveryCode(context, account.userId);
      terminal.printRecord({
        Account: formatContact(account.name, account.phone),
        Code: code,
        Expires: formatInstant(expiresAt),
      });
    });
}
