import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { queryRoots } from '@/constants/queryKeys';
import {
  fetchFavourites,
  fetchStats,
  fetchWageSuggestion,
  fetchWorker,
  setFavourite,
} from '@/services/workers.service';
import { pagingOptions } from '@/utils/paging';

export function useStats() {
  return useQuery({ queryKey: [queryRoots.me, 'stats'], queryFn: fetchStats });
}

export function useWageSuggestion() {
  return useQuery({ queryKey: [queryRoots.me, 'wageSuggestion'], queryFn: fetchWageSuggestion });
}

/** The server counts each fetch as a profile view, so it must never be prefetched. */
export function useWorker(workerId: string) {
  return useQuery({
    queryKey: [queryRoots.workers, 'detail', workerId],
    queryFn: () => fetchWorker(workerId),
    staleTime: 0,
  });
}

export function useFavourites() {
  return useInfiniteQuery({
    queryKey: [queryRoots.workers, 'favourites'],
    queryFn: ({ pageParam }) => fetchFavourites(pageParam),
    ...pagingOptions,
  });
}

export function useSetFavourite(workerId: string) {
  return useMutation({
    mutationFn: (isFavourite: boolean) => setFavourite(workerId, isFavourite),
    meta: { invalidates: ['workers', 'shifts', 'applicants'] },
  });
}
