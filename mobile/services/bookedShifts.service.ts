import {
  acceptChangeRequestEndpoint,
  closeChangeRequestEndpoint,
  createChangeRequestEndpoint,
  requestCorrectionEndpoint,
} from '@inlay/core/api/change-requests';
import {
  cancelShiftEndpoint,
  completeShiftEndpoint,
  getShiftEndpoint,
  listActionableShiftsEndpoint,
  listShiftsEndpoint,
  raiseObjectionEndpoint,
  recordNoShowEndpoint,
  reportHoursEndpoint,
  type ShiftFilter,
} from '@inlay/core/api/shifts';
import type { ActualHours, ShiftOutcome } from '@inlay/core/rules/shift-outcomes';
import { callEndpoint } from '@/utils/apiClient';

export function fetchShifts(group: ShiftFilter, cursor?: string) {
  return callEndpoint(listShiftsEndpoint, { query: { group, cursor } });
}

export function fetchActionableShifts(cursor?: string) {
  return callEndpoint(listActionableShiftsEndpoint, { query: { cursor } });
}

export function fetchShift(id: string) {
  return callEndpoint(getShiftEndpoint, { params: { id } });
}

export function cancelShift(id: string, reason: string) {
  return callEndpoint(cancelShiftEndpoint, { params: { id }, body: { reason } });
}

export function completeShift(id: string, hours: ActualHours) {
  return callEndpoint(completeShiftEndpoint, { params: { id }, body: hours });
}

export function recordNoShow(id: string) {
  return callEndpoint(recordNoShowEndpoint, { params: { id } });
}

export function reportHours(id: string, hours: ActualHours) {
  return callEndpoint(reportHoursEndpoint, { params: { id }, body: hours });
}

export function raiseObjection(id: string, note: string) {
  return callEndpoint(raiseObjectionEndpoint, { params: { id }, body: { note } });
}

export function createChangeRequest(shiftId: string, proposed: ShiftOutcome) {
  return callEndpoint(createChangeRequestEndpoint, { body: { shiftId, proposed } });
}

export function acceptChangeRequest(id: string) {
  return callEndpoint(acceptChangeRequestEndpoint, { params: { id } });
}

export function requestCorrection({ id, note }: { id: string; note: string }) {
  return callEndpoint(requestCorrectionEndpoint, { params: { id }, body: { note } });
}

export function closeChangeRequest(id: string) {
  return callEndpoint(closeChangeRequestEndpoint, { params: { id } });
}
