import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { queryRoots } from '@/constants/queryKeys';
import {
  fetchBankAccount,
  fetchEarnings,
  fetchStatement,
  saveBankAccount,
  searchBanks,
  searchBranches,
} from '@/services/payouts.service';
import { pagingOptions } from '@/utils/paging';

export function useBankAccount() {
  return useQuery({ queryKey: [queryRoots.earnings, 'bankAccount'], queryFn: fetchBankAccount });
}

export function useSaveBankAccount() {
  return useMutation({
    mutationFn: saveBankAccount,
    meta: { isErrorHandled: true, invalidates: ['earnings', 'me'] },
  });
}

/** Searches the branches of `bankCode`, or the banks if it is undefined. */
export function useBankDirectory(bankCode: string | undefined, search: string) {
  return useInfiniteQuery({
    queryKey: ['bankDirectory', bankCode, search],
    queryFn: ({ pageParam }) =>
      bankCode === undefined
        ? searchBanks(search, pageParam)
        : searchBranches(bankCode, search, pageParam),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    ...pagingOptions,
  });
}

/** The six months up to `lastMonth`. */
export function useEarnings(lastMonth: string) {
  return useQuery({
    queryKey: [queryRoots.earnings, 'months', lastMonth],
    queryFn: () => fetchEarnings(lastMonth),
  });
}

export function useStatement(month: string) {
  return useInfiniteQuery({
    queryKey: [queryRoots.earnings, 'statement', month],
    queryFn: ({ pageParam }) => fetchStatement(month, pageParam),
    staleTime: 0,
    ...pagingOptions,
  });
}
