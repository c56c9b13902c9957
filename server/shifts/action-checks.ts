import type { Shift } from '@inlay/core/api/shifts';
import type { ErrorCode } from '@inlay/core/errors/codes';
import { hasPendingChange, listShiftActions, type ShiftAction } from '@inlay/core/rules/shifts';
import type { Actor } from '../accounts/sessions.ts';
import { ApiError } from '../http/api-error.ts';
import type { ShiftTransaction } from './locks.ts';

/** Names the cause of a refusal that the transition table has already decided. */
function getRefusalCode(shift: Shift, action: ShiftAction): ErrorCode {
  const isBooked = shift.status === 'booked';
  switch (action) {
    case 'cancelAsWorker':
    case 'cancelAsClinic':
      return isBooked ? 'shift_started' : 'shift_not_booked';
    case 'reportHours':
    case 'complete':
    case 'recordNoShow':
      return isBooked ? 'shift_not_started' : 'shift_not_booked';
    case 'raiseObjection':
      return 'objection_not_allowed';
    case 'requestChange':
      if (isBooked) return 'shift_not_finished';
      return hasPendingChange(shift) ? 'change_already_pending' : 'change_unanswerable';
    case 'acceptChange':
    case 'requestCorrection':
      return 'change_already_answered';
    case 'closeChange':
      return 'change_already_pending';
  }
}

export function assertActionAllowed(
  { shift, now }: ShiftTransaction,
  actor: Actor,
  action: ShiftAction,
): void {
  if (listShiftActions(shift, actor.role, now).includes(action)) return;
  const code = getRefusalCode(shift, action);
  throw new ApiError(
    code,
    `Action ${action} is not allowed on shift ${shift.id} with status=${shift.status}: ${code}`,
  );
}
