import type { Shift } from '@inlay/core/api/shifts';
import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreen } from '@/components/StackScreen';
import { useShift } from '@/hooks/useShifts';

interface ShiftFormScreenProps {
  title: string;
  shiftId: string;
  children(shift: Shift): ReactNode;
}

/** Loads the shift that a form starts from. */
export function ShiftFormScreen({ title, shiftId, children }: ShiftFormScreenProps) {
  const query = useShift(shiftId);
  return (
    <StackScreen title={title} dataUpdatedAt={query.dataUpdatedAt}>
      {query.data ? children(query.data) : <QueryFallback query={query} />}
    </StackScreen>
  );
}
