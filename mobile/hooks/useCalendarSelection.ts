import { getMonthOfDate } from '@inlay/core/rules/time';
import { useMemo, useState } from 'react';
import { useToday } from '@/store/clock';

interface SelectionState {
  /** Null follows today, also across midnight. */
  month: string | null;
  selectedDate: string | null;
  selectedWeekday: number | null;
}

const INITIAL_STATE: SelectionState = { month: null, selectedDate: null, selectedWeekday: null };

/** The visible month and the selected day or weekday, shared by the month and day views. */
export function useCalendarSelection() {
  const today = useToday();
  const [state, setState] = useState(INITIAL_STATE);
  const actions = useMemo(
    () => ({
      showToday: () => setState(INITIAL_STATE),
      showMonth: (month: string) => setState({ ...INITIAL_STATE, month }),
      selectDate: (selectedDate: string | null) =>
        setState(({ month }) => ({
          ...INITIAL_STATE,
          month: selectedDate ? getMonthOfDate(selectedDate) : month,
          selectedDate,
        })),
      selectWeekday: (selectedWeekday: number) =>
        setState(({ month }) => ({ ...INITIAL_STATE, month, selectedWeekday })),
    }),
    [],
  );
  const month = state.month ?? getMonthOfDate(today);
  const defaultDate = month === getMonthOfDate(today) ? today : `${month}-01`;
  return { ...state, ...actions, month, dayViewDate: state.selectedDate ?? defaultDate };
}

export type CalendarSelection = ReturnType<typeof useCalendarSelection>;
