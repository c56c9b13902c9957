import type { ShiftStatus } from '@inlay/core/rules/enums';
import {
  FINISHED_STATUSES,
  getConfirmedHours,
  toActualHours,
  type ActualHours,
  type ShiftOutcome,
} from '@inlay/core/rules/shift-outcomes';
import { hasOpenObjection } from '@inlay/core/rules/shifts';
import { Option, type Command } from 'commander';
import type { Database } from '../../db/connection.ts';
import { findAccount, matchAccountShifts, type FoundAccount } from '../account-lookup.ts';
import {
  ACCOUNT_HELP,
  createLimitOption,
  createReasonOption,
  parseAccountArgument,
  parseIdArgument,
  parseMinutesArgument,
  parseTimeArgument,
  type AccountReference,
} from '../arguments.ts';
import {
  completeBookedShift,
  dismissObjection,
  getShiftWithContacts,
  overrideOutcome,
  type ShiftWithContacts,
} from '../shift-decisions.ts';
import type { ShiftContacts } from '../tables.ts';
import { formatContact, formatInstant, formatYen, type TableRow } from '../terminal.ts';
import type { CommandContext } from './command-context.ts';
import { toShiftColumns } from './rows.ts';

interface DecisionOptions {
  status?: ShiftStatus;
  start?: string;
  end?: string;
  break?: number;
  reason: string;
}

function toHours(options: DecisionOptions): Partial<ActualHours> {
  return { actualStart: options.start, actualEnd: options.end, breakMinutes: options.break };
}

function formatHours(hours: ActualHours | null): string | null {
  return hours && `${hours.actualStart}-${hours.actualEnd}, break ${hours.breakMinutes} min`;
}

function formatOutcome(outcome: ShiftOutcome): string {
  const details = outcome.status === 'completed' ? formatHours(outcome) : outcome.cancelReason;
  return [outcome.status, details].filter(Boolean).join(', ');
}

function toShiftRecord({ shift, contacts }: ShiftWithContacts): TableRow {
  const request = shift.changeRequest;
  return {
    Shift: shift.id,
    Worker: formatContact(contacts.workerName, contacts.workerPhone),
    Clinic: formatContact(contacts.clinicName, contacts.clinicPhone),
    Posted: `${shift.date} ${formatHours(toActualHours(shift))}, ${formatYen(shift.wage)} an hour`,
    Status: shift.status,
    'Reported by worker': formatHours(shift.hourReport),
    Confirmed: formatHours(getConfirmedHours(shift)),
    'Cancellation reason': shift.cancelReason,
    Pay: `${formatYen(shift.pay ?? 0)}, ${formatYen(shift.paidAmount)} paid`,
    'Change request': request && `${request.state}: ${formatOutcome(request.proposed)}`,
    "Worker's answer": request && request.workerNote,
    'Open objection': hasOpenObjection(shift) ? shift.objectionNote : null,
  };
}

export function selectAccountShifts(db: Database, account: FoundAccount) {
  return db
    .selectFrom('shifts')
    .innerJoin('shiftContacts', 'shiftContacts.shiftId', 'shifts.id')
    .selectAll('shiftContacts')
    .select(['startsAt', 'status', 'pay'])
    .where(matchAccountShifts(account))
    .orderBy('startsAt', 'desc');
}

export function toShiftRow(
  shift: ShiftContacts & { startsAt: string; status: ShiftStatus; pay: number | null },
): TableRow {
  const { startsAt, status, pay } = shift;
  return { ...toShiftColumns(shift), Start: formatInstant(startsAt), Status: status, Pay: pay };
}

function addHourOptions(command: Command): Command {
  return command
    .argument('<shift>', 'shift id', parseIdArgument)
    .option('--start <time>', 'actual start', parseTimeArgument)
    .option('--end <time>', 'actual end', parseTimeArgument)
    .option('--break <minutes>', 'unpaid break', parseMinutesArgument)
    .addHelpText(
      'after',
      "\nA time left out is the confirmed one, else the worker's reported one, else the posted one.",
    );
}

export function addShiftCommands(program: Command, { getContext, terminal }: CommandContext): void {
  const shifts = program.command('shifts').description('inspect and settle shifts');

  shifts
    .command('list')
    .description("list an account's shifts, latest first")
    .argument('<account>', ACCOUNT_HELP, parseAccountArgument)
    .addOption(createLimitOption())
    .action(async (reference: AccountReference, { limit }: { limit: number }) => {
      const { db } = await getContext();
      const query = selectAccountShifts(db, await findAccount(db, reference)).limit(limit + 1);
      terminal.printTable('Shifts', (await query.execute()).map(toShiftRow), limit);
    });

  shifts
    .command('show')
    .description("show a shift with both sides' accounts of it")
    .argument('<shift>', 'shift id', parseIdArgument)
    .action(async (shiftId: string) => {
      const { db } = await getContext();
      terminal.printRecord(toShiftRecord(await getShiftWithContacts(db, shiftId)));
    });

  addHourOptions(shifts.command('complete'))
    .description('complete a booked shift for a clinic that stays silent, and notify both sides')
    .addOption(createReasonOption('why, for the audit trail'))
    .action(async (shiftId: string, options: DecisionOptions) => {
      const decision = { shiftId, reason: options.reason };
      const result = await completeBookedShift(await getContext(), decision, toHours(options));
      terminal.printRecord(toShiftRecord(result));
    });

  addHourOptions(shifts.command('correct'))
    .description("set a shift's status or hours, and notify both sides")
    .addOption(new Option('--status <status>', 'new status').choices(FINISHED_STATUSES))
    .addOption(createReasonOption('why; both sides read it unless the status is completed'))
    .action(async (shiftId: string, options: DecisionOptions) => {
      const decision = { shiftId, reason: options.reason };
      const changes = { status: options.status, ...toHours(options) };
      const result = await overrideOutcome(await getContext(), decision, changes);
      terminal.printRecord(toShiftRecord(result));
    });

  shifts
    .command('dismiss-objection')
    .description('keep the record that a worker objects to, and notify both sides')
    .argument('<shift>', 'shift id', parseIdArgument)
    .addOption(createReasonOption('why, for the audit trail'))
    .action(async (shiftId: string, { reason }: DecisionOptions) => {
      const result = await dismissObjection(await getContext(), { shiftId, reason });
      terminal.printRecord(toShiftRecord(result));
    });
}
