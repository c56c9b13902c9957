import { shiftOutcomeInput } from '@inlay/core/api/shift-outcomes';
import type { Shift } from '@inlay/core/api/shifts';
import type { ShiftStatus } from '@inlay/core/rules/enums';
import { getConfirmedHours, type ActualHours } from '@inlay/core/rules/shift-outcomes';
import { getExpectedHours, hasOpenObjection, hasPendingChange } from '@inlay/core/rules/shifts';
import type { Database } from '../db/connection.ts';
import { parseInput } from '../http/api-error.ts';
import { lockShift } from '../shifts/locks.ts';
import { correctShift } from '../shifts/outcome.ts';
import { getShift } from '../shifts/queries.ts';
import { recordAuditEntry } from './audit.ts';
import { OperatorError, runOperatorTransaction, type OperatorContext } from './context.ts';

interface Decision {
  shiftId: string;
  reason: string;
}

type OutcomeInput = { status: ShiftStatus; cancelReason?: string | null } & Partial<ActualHours>;

export async function getShiftWithContacts(db: Database, shiftId: string) {
  const contacts = await db
    .selectFrom('shiftContacts')
    .selectAll()
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow(() => new OperatorError(`Shift ${shiftId} does not exist`));
  const shift = await getShift({ db }, { role: 'worker', userId: contacts.workerId }, shiftId);
  return { shift, contacts };
}

export type ShiftWithContacts = Awaited<ReturnType<typeof getShiftWithContacts>>;

function applyDecision(
  context: OperatorContext,
  action: string,
  { shiftId, reason }: Decision,
  buildOutcome: (shift: Shift) => OutcomeInput,
): Promise<ShiftWithContacts> {
  return runOperatorTransaction(context, async (trx) => {
    const { shift: previous } = await lockShift(trx, shiftId);
    const outcome = parseInput(shiftOutcomeInput, buildOutcome(previous));
    await correctShift(trx, shiftId, outcome, context.clock.now());
    const { shift, contacts } = await getShiftWithContacts(trx, shiftId);
    await recordAuditEntry(trx, {
      action,
      userIds: [contacts.workerId, contacts.ownerUserId],
      details: {
        shift: shiftId,
        status: `${previous.status}>${shift.status}`,
        pay: `${previous.pay ?? 0}>${shift.pay ?? 0}`,
      },
      reason,
    });
    return { shift, contacts };
  });
}

/** A value left out comes from the confirmed hours, else the worker's report, else the posting. */
function fillHours(shift: Shift, hours: Partial<ActualHours>): ActualHours {
  const defaults = getConfirmedHours(shift) ?? getExpectedHours(shift);
  return {
    actualStart: hours.actualStart ?? defaults.actualStart,
    actualEnd: hours.actualEnd ?? defaults.actualEnd,
    breakMinutes: hours.breakMinutes ?? defaults.breakMinutes,
  };
}

export function completeBookedShift(
  context: OperatorContext,
  decision: Decision,
  hours: Partial<ActualHours>,
) {
  return applyDecision(context, 'shift_completed', decision, (shift) => {
    // The clinic can have confirmed it since the operator looked.
    if (shift.status !== 'booked') {
      throw new OperatorError(`Shift ${shift.id} is ${shift.status}; use "shifts correct"`);
    }
    return { status: 'completed', ...fillHours(shift, hours) };
  });
}

export function overrideOutcome(
  context: OperatorContext,
  decision: Decision,
  { status: newStatus, ...hours }: Partial<ActualHours & { status: ShiftStatus }>,
) {
  const hasHours = Object.values(hours).some((value) => value !== undefined);
  return applyDecision(context, 'shift_corrected', decision, (shift) => {
    if (!newStatus && !hasHours)
      throw new OperatorError('Give --status, --start, --end or --break');
    const status = newStatus ?? shift.status;
    if (status === 'completed') return { status, ...fillHours(shift, hours) };
    if (hasHours) throw new OperatorError(`Hours need --status completed, not ${status}`);
    return { status, cancelReason: decision.reason };
  });
}

/** Confirms the outcome that is already recorded. */
export function dismissObjection(context: OperatorContext, decision: Decision) {
  return applyDecision(context, 'objection_dismissed', decision, (shift) => {
    if (!hasOpenObjection(shift))
      throw new OperatorError(`Shift ${shift.id} has no open objection`);
    if (hasPendingChange(shift)) {
      throw new OperatorError(
        `Shift ${shift.id} has a change request that the worker can still accept; use "shifts correct" to overrule it`,
      );
    }
    return { status: shift.status, cancelReason: shift.cancelReason, ...getConfirmedHours(shift) };
  });
}
