import { infiniteQueryOptions, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { BOOKING_QUERY_ROOTS, queryRoots } from '@/constants/queryKeys';
import {
  acceptApplication,
  applyForPosting,
  applyForPostings,
  declineApplication,
  fetchAppliedPostings,
  fetchPostingApplicants,
  fetchWaitingApplicants,
  withdrawApplication,
} from '@/services/applications.service';
import { showToast } from '@/store/toast';
import { getAcceptErrorMessage } from '@/utils/acceptError';
import { formatName } from '@/utils/format';
import { pagingOptions } from '@/utils/paging';
import { getOfflineOptions } from '@/utils/queryClient';

const meta = { invalidates: BOOKING_QUERY_ROOTS };

export function useApply() {
  return useMutation({ mutationFn: applyForPosting, meta: { ...meta, isErrorHandled: true } });
}

export function useBatchApply() {
  return useMutation({ mutationFn: applyForPostings, meta });
}

export function useWithdrawApplication() {
  return useMutation({ mutationFn: withdrawApplication, meta });
}

export function useAcceptApplication() {
  return useMutation({
    mutationFn: acceptApplication,
    meta: { ...meta, isErrorHandled: true },
    onError: (error) => showToast({ message: getAcceptErrorMessage(error), isError: true }),
    onSuccess: ({ worker }) =>
      showToast({
        message: t('postings.applicants.accepted', { name: formatName(worker.displayName) }),
      }),
  });
}

export function useDeclineApplication() {
  return useMutation({ mutationFn: declineApplication, meta });
}

export function usePostingApplicants(postingId: string) {
  return useInfiniteQuery({
    queryKey: [queryRoots.applicants, 'posting', postingId],
    queryFn: ({ pageParam }) => fetchPostingApplicants(postingId, pageParam),
    staleTime: 0,
    ...pagingOptions,
  });
}

export function useWaitingApplicants() {
  return useInfiniteQuery({
    queryKey: [queryRoots.applicants, 'waiting'],
    queryFn: ({ pageParam }) => fetchWaitingApplicants(pageParam),
    ...pagingOptions,
  });
}

export function useWaitingApplicantCount(): number {
  return useWaitingApplicants().data?.pages[0]?.total ?? 0;
}

export const appliedPostingsQueryOptions = infiniteQueryOptions({
  queryKey: [queryRoots.postings, 'applied'],
  queryFn: ({ pageParam }) => fetchAppliedPostings(pageParam),
  ...pagingOptions,
  ...getOfflineOptions('required'),
});

export function useAppliedPostings() {
  return useInfiniteQuery(appliedPostingsQueryOptions);
}
