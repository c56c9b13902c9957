import type { ChangeRequestState, ShiftStatus, UserRole } from './enums.ts';
import { getWorkedMinutes, type WorkPeriod } from './pay.ts';
import { hasStarted } from './postings.ts';
import {
  FINISHED_STATUSES,
  getConfirmedHours,
  toActualHours,
  toWorkPeriod,
  type ActualHours,
  type OutcomeColumns,
} from './shift-outcomes.ts';
import { toInstant } from './time.ts';
import { listAllowedActions, type TransitionTable } from './transitions.ts';

interface ShiftFacts extends WorkPeriod, Omit<OutcomeColumns, 'status'> {
  date: string;
  hourReport: ActualHours | null;
  objectedAt: string | null;
  /** The latest request. */
  changeRequest: { state: ChangeRequestState; closedAt: string | null } | null;
  /** The name is null for a former user. */
  worker: { displayName: string | null };
}

export function hasEnded({ date, end }: { date: string; end: string }, now: Date): boolean {
  return now >= toInstant(date, end);
}

/** The hours that a confirmation starts from: the worker's report, or else the posted hours. */
export function getExpectedHours(shift: ShiftFacts): ActualHours {
  return shift.hourReport ?? toActualHours(shift);
}

/** Returns by how many minutes the confirmed hours fall below `getExpectedHours`, or 0. */
export function getShortfallMinutes(shift: ShiftFacts): number {
  const confirmedHours = getConfirmedHours(shift);
  if (!confirmedHours) return 0;
  const expectedMinutes = getWorkedMinutes(toWorkPeriod(getExpectedHours(shift)));
  return Math.max(0, expectedMinutes - getWorkedMinutes(toWorkPeriod(confirmedHours)));
}

export function hasPendingChange({ changeRequest }: ShiftFacts): boolean {
  return changeRequest?.state === 'pending';
}

/** Whether the worker has asked for a correction that the clinic has not dealt with. */
export function hasReturnedChange({ changeRequest }: ShiftFacts): boolean {
  return changeRequest?.state === 'correction_requested' && changeRequest.closedAt === null;
}

export function hasOpenObjection(shift: {
  objectedAt: string | null;
  objectionResolvedAt: string | null;
}): boolean {
  return shift.objectedAt !== null && shift.objectionResolvedAt === null;
}

function isBeforeStart(shift: ShiftFacts, now: Date): boolean {
  return !hasStarted(shift, now);
}

/** A worker objects at most once, and not to hours that they reported or accepted themselves. */
function isOpenToObjection(shift: ShiftFacts): boolean {
  if (shift.objectedAt !== null) return false;
  if (hasPendingChange(shift) || shift.changeRequest?.state === 'accepted') return false;
  const isReportConfirmed =
    shift.hourReport !== null &&
    getConfirmedHours(shift) !== null &&
    getShortfallMinutes(shift) === 0;
  return !isReportConfirmed;
}

/** A former user could never answer the request. */
function isOpenToChange(shift: ShiftFacts): boolean {
  return !hasPendingChange(shift) && shift.worker.displayName !== null;
}

/** `proposed` is the status that the pending change request names. */
type TargetStatus = ShiftStatus | 'unchanged' | 'proposed';

export const SHIFT_TRANSITIONS = {
  cancelAsWorker: {
    actor: 'worker',
    from: ['booked'],
    to: 'cancelled_worker',
    guard: isBeforeStart,
  },
  cancelAsClinic: {
    actor: 'clinic',
    from: ['booked'],
    to: 'cancelled_clinic',
    guard: isBeforeStart,
  },
  reportHours: { actor: 'worker', from: ['booked'], to: 'unchanged', guard: hasStarted },
  complete: { actor: 'clinic', from: ['booked'], to: 'completed', guard: hasStarted },
  recordNoShow: { actor: 'clinic', from: ['booked'], to: 'no_show', guard: hasStarted },
  raiseObjection: {
    actor: 'worker',
    from: ['completed', 'no_show'],
    to: 'unchanged',
    guard: isOpenToObjection,
  },
  requestChange: {
    actor: 'clinic',
    from: FINISHED_STATUSES,
    to: 'unchanged',
    guard: isOpenToChange,
  },
  acceptChange: {
    actor: 'worker',
    from: FINISHED_STATUSES,
    to: 'proposed',
    guard: hasPendingChange,
  },
  requestCorrection: {
    actor: 'worker',
    from: FINISHED_STATUSES,
    to: 'unchanged',
    guard: hasPendingChange,
  },
  closeChange: {
    actor: 'clinic',
    from: FINISHED_STATUSES,
    to: 'unchanged',
    guard: hasReturnedChange,
  },
} as const satisfies TransitionTable<string, ShiftFacts & { status: TargetStatus }>;

export type ShiftAction = keyof typeof SHIFT_TRANSITIONS;

export const CANCEL_ACTIONS = { worker: 'cancelAsWorker', clinic: 'cancelAsClinic' } as const;

export function listShiftActions(
  shift: ShiftFacts & { status: ShiftStatus },
  actor: UserRole,
  now: Date,
): ShiftAction[] {
  return listAllowedActions<ShiftAction, ShiftFacts & { status: TargetStatus }>(
    SHIFT_TRANSITIONS,
    shift,
    actor,
    now,
  );
}
