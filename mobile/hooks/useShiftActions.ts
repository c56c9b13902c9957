import type { Shift } from '@inlay/core/api/shifts';
import { listShiftActions, type ShiftAction } from '@inlay/core/rules/shifts';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/store/clock';

/** The actions that the transition table allows the signed-in account on `shift` now. */
export function useShiftActions(shift: Shift): ShiftAction[] {
  return listShiftActions(shift, useMe().user.role, useNow());
}
