import { isDeepStrictEqual } from 'node:util';
import type { Shift } from '@inlay/core/api/shifts';
import { hasOutcome, type ActualHours } from '@inlay/core/rules/shift-outcomes';
import { CANCEL_ACTIONS, SHIFT_TRANSITIONS } from '@inlay/core/rules/shifts';
import { DAY_MS } from '@inlay/core/rules/time';
import type { Actor } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { assertActionAllowed } from './action-checks.ts';
import { runWithShiftLocks, type ShiftTransaction } from './locks.ts';
import { notifyParty } from './notifications.ts';
import { assertHoursPossible } from './outcome-checks.ts';
import { applyOutcome } from './outcome.ts';
import { getShift } from './queries.ts';

/** Each changed report notifies the clinic. */
const REPORT_LIMIT: RateLimit = { name: 'hour_reports_per_shift', maxCount: 20, windowMs: DAY_MS };

// Repeating a call that has succeeded changes nothing and returns the shift, so a retry is safe.

async function changeShift(
  context: AppContext,
  actor: Actor,
  shiftId: string,
  applyChange: (transaction: ShiftTransaction) => Promise<void>,
): Promise<Shift> {
  await runWithShiftLocks(context, actor, shiftId, applyChange);
  return getShift(context, actor, shiftId);
}

export function cancelShift(context: AppContext, actor: Actor, shiftId: string, reason: string) {
  return changeShift(context, actor, shiftId, async (transaction) => {
    const action = CANCEL_ACTIONS[actor.role];
    const status = SHIFT_TRANSITIONS[action].to;
    if (transaction.shift.status === status) return;
    assertActionAllowed(transaction, actor, action);
    await applyOutcome(transaction, { status, cancelReason: reason });
    const otherRole = actor.role === 'worker' ? 'clinic' : 'worker';
    await notifyParty(transaction, otherRole, 'shift_cancelled');
  });
}

export function completeShift(
  context: AppContext,
  actor: Actor,
  shiftId: string,
  hours: ActualHours,
) {
  return changeShift(context, actor, shiftId, async (transaction) => {
    const outcome = { status: SHIFT_TRANSITIONS.complete.to, ...hours };
    if (hasOutcome(transaction.shift, outcome)) return;
    assertActionAllowed(transaction, actor, 'complete');
    await applyOutcome(transaction, outcome);
    await notifyParty(transaction, 'worker', 'shift_completed');
  });
}

export function recordNoShow(context: AppContext, actor: Actor, shiftId: string) {
  return changeShift(context, actor, shiftId, async (transaction) => {
    const status = SHIFT_TRANSITIONS.recordNoShow.to;
    if (transaction.shift.status === status) return;
    assertActionAllowed(transaction, actor, 'recordNoShow');
    await applyOutcome(transaction, { status, cancelReason: null });
    await notifyParty(transaction, 'worker', 'no_show_recorded');
  });
}

export function reportHours(
  context: AppContext,
  actor: Actor,
  shiftId: string,
  hours: ActualHours,
) {
  return changeShift(context, actor, shiftId, async (transaction) => {
    const { trx, shift } = transaction;
    if (isDeepStrictEqual(shift.hourReport, hours)) return;
    assertActionAllowed(transaction, actor, 'reportHours');
    await assertHoursPossible(transaction, hours);
    await consumeRateLimit(context, REPORT_LIMIT, shiftId, { trx });
    await trx.updateTable('shifts').set({ hourReport: hours }).where('id', '=', shiftId).execute();
    await notifyParty(transaction, 'clinic', 'hours_reported');
  });
}

export function raiseObjection(context: AppContext, actor: Actor, shiftId: string, note: string) {
  return changeShift(context, actor, shiftId, async (transaction) => {
    const { trx, shift, now } = transaction;
    if (shift.objectionNote === note) return;
    assertActionAllowed(transaction, actor, 'raiseObjection');
    await trx
      .updateTable('shifts')
      .set({ objectionNote: note, objectedAt: now })
      .where('id', '=', shiftId)
      .execute();
    await notifyParty(transaction, 'clinic', 'objection_raised');
  });
}
