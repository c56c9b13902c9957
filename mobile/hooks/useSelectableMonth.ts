import { findDateViolation } from '@inlay/core/rules/postings';
import { addMonthsToMonth, getMonthOfDate, listMonthDates } from '@inlay/core/rules/time';
import { useState } from 'react';
import { useToday } from '@/store/clock';

/** The month that a date picker shows. It stays within the dates on which a shift can be posted. */
export function useSelectableMonth(initialDate?: string) {
  const today = useToday();
  const [month, setMonth] = useState(getMonthOfDate(initialDate ?? today));

  function listSelectableDates(step = 0): string[] {
    return listMonthDates(addMonthsToMonth(month, step)).filter(
      (date) => findDateViolation(date, today) === null,
    );
  }

  function canStep(step: number): boolean {
    return listSelectableDates(step).length > 0;
  }

  function stepMonth(step: number) {
    if (canStep(step)) setMonth(addMonthsToMonth(month, step));
  }

  return { month, selectableDates: listSelectableDates(), canStep, stepMonth };
}
