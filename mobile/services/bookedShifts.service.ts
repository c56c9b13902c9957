import { listShiftsEndpoint, type ShiftGroup } from '@inlay/core/api/shifts';
import { callEndpoint } from '@/utils/apiClient';

export function fetchShifts(group: ShiftGroup, cursor?: string) {
  return callEndpoint(listShiftsEndpoint, { query: { group, cursor } });
}
