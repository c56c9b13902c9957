import type { PostingPeriod } from '@inlay/core/api/postings';
import { create } from 'zustand';
import { useSessionStore } from '@/store/session';

/** The segment that the Postings tab shows. The posting form sets it, to reveal what it created. */
const usePostingPeriodStore = create<{ period: PostingPeriod }>(() => ({ period: 'upcoming' }));

useSessionStore.subscribe(() => setPostingPeriod('upcoming'));

export function usePostingPeriod(): PostingPeriod {
  return usePostingPeriodStore((state) => state.period);
}

export function setPostingPeriod(period: PostingPeriod): void {
  usePostingPeriodStore.setState({ period });
}
