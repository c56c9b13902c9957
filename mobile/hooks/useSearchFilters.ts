import { minWageField } from '@inlay/core/api/search';
import { toFieldErrors, validateInput } from '@inlay/core/errors/field-errors';
import type { Qualification } from '@inlay/core/rules/enums';
import { useState } from 'react';
import { useDebouncedText } from '@/hooks/useDebouncedText';
import { useWorkerProfile } from '@/hooks/useMe';
import { useToday } from '@/store/clock';

const WAGE_DEBOUNCE_MS = 400;

interface FilterSelection {
  prefecture?: number;
  date?: string;
  role?: Qualification;
}

/** `text` follows each keystroke. `value` and `error` follow once typing pauses. */
function useMinWageInput() {
  const { text, debouncedText, changeText, clearText } = useDebouncedText(WAGE_DEBOUNCE_MS);

  const result = debouncedText.trim() === '' ? null : validateInput(minWageField, debouncedText);
  const error = result?.error && toFieldErrors(result.error).body;
  return { text, value: result?.data, error, changeText, clearText };
}

export function useSearchFilters() {
  const { qualification } = useWorkerProfile();
  const today = useToday();
  const minWageInput = useMinWageInput();
  const [selection, setSelection] = useState<FilterSelection>({});

  const { prefecture, role = qualification } = selection;
  // The selected day can pass while the app is open.
  const date = selection.date !== undefined && selection.date >= today ? selection.date : undefined;

  return {
    filters: { prefecture, date, role, minWage: minWageInput.value },
    minWageInput,
    hasChangedFilters:
      prefecture !== undefined ||
      date !== undefined ||
      role !== qualification ||
      minWageInput.text !== '',
    updateFilters(change: FilterSelection) {
      setSelection((current) => ({ ...current, ...change }));
    },
    resetFilters() {
      setSelection({});
      minWageInput.clearText();
    },
  };
}

export type SearchFilterState = ReturnType<typeof useSearchFilters>;
