import type { OtherDate } from '@inlay/core/api/postings';
import { useState } from 'react';
import { useOtherDates } from '@/hooks/usePostings';
import { listPageItems } from '@/utils/paging';
import { toggleValues } from '@/utils/selection';

/** The clinic's other dates, and which of them the worker has selected to apply for. */
export function useOtherDateSelection(postingId: string) {
  const query = useOtherDates(postingId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const postings = listPageItems(query.data);
  const selectablePostings = postings.filter((posting) => posting.applyBlock === null);
  const selectedPostings = selectablePostings.filter(({ id }) => selectedIds.includes(id));

  function togglePostings(toggledPostings: OtherDate[]) {
    const toggledIds = toggledPostings.map(({ id }) => id);
    setSelectedIds((currentIds) => toggleValues(currentIds, toggledIds));
  }

  return { query, postings, selectablePostings, selectedPostings, togglePostings, setSelectedIds };
}

export type OtherDateSelection = ReturnType<typeof useOtherDateSelection>;
