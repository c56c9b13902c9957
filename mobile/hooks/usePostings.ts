import type { OwnPosting, Posting, PostingDetail, PostingPeriod } from '@inlay/core/api/postings';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { BOOKING_QUERY_ROOTS, queryRoots } from '@/constants/queryKeys';
import {
  cancelPosting,
  closePosting,
  createPostings,
  fetchMarket,
  fetchOtherDates,
  fetchOwnPosting,
  fetchOwnPostings,
  fetchPosting,
  updatePosting,
  type PostingUpdate,
} from '@/services/postings.service';
import { getCachedListItemOptions, pagingOptions } from '@/utils/paging';
import { getOfflineOptions } from '@/utils/queryClient';

const FORM_META = { isErrorHandled: true, invalidates: BOOKING_QUERY_ROOTS };

export function usePosting(postingId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [queryRoots.postings, 'detail', postingId],
    queryFn: () => fetchPosting(postingId),
    ...getCachedListItemOptions<PostingDetail>(queryClient, 'postings', postingId),
    ...getOfflineOptions('optional'),
  });
}

export function useOtherDates(postingId: string) {
  return useInfiniteQuery({
    queryKey: [queryRoots.postings, 'otherDates', postingId],
    queryFn: ({ pageParam }) => fetchOtherDates(postingId, pageParam),
    ...pagingOptions,
  });
}

type MarketTerms = Pick<Posting, 'role' | 'start' | 'end'> & { dates: string[] };

export function useMarket({ role, dates, start, end }: MarketTerms) {
  const query = { role, dates: dates.join(','), start, end };
  return useQuery({
    // Outside the booking roots: no booking changes these figures.
    queryKey: ['market', query],
    queryFn: () => fetchMarket(query),
    enabled: dates.length > 0 && start < end,
  });
}

export function useOwnPosting(postingId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [queryRoots.postings, 'own', postingId],
    queryFn: () => fetchOwnPosting(postingId),
    ...getCachedListItemOptions<OwnPosting>(queryClient, 'postings', postingId),
  });
}

export function useOwnPostings(period: PostingPeriod) {
  return useInfiniteQuery({
    queryKey: [queryRoots.postings, 'ownList', period],
    queryFn: ({ pageParam }) => fetchOwnPostings(period, pageParam),
    ...pagingOptions,
  });
}

export function useCreatePostings() {
  return useMutation({ mutationFn: createPostings, meta: FORM_META });
}

export function useUpdatePosting(postingId: string) {
  return useMutation({
    mutationFn: (body: PostingUpdate) => updatePosting(postingId, body),
    meta: FORM_META,
  });
}

export function useClosePosting() {
  return useMutation({ mutationFn: closePosting, meta: { invalidates: BOOKING_QUERY_ROOTS } });
}

export function useCancelPosting(postingId: string) {
  return useMutation({
    mutationFn: (reason: string) => cancelPosting(postingId, reason),
    meta: FORM_META,
  });
}
