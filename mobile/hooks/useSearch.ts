import type { Bounds, PostingFilters, PostingSort } from '@inlay/core/api/search';
import { getSearchArea } from '@inlay/core/rules/matching';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { queryRoots } from '@/constants/queryKeys';
import { useWorkerProfile } from '@/hooks/useMe';
import { fetchClinicPins, searchClinicPostings, searchPostings } from '@/services/search.service';
import { useIsOnline } from '@/store/connection';
import { pagingOptions } from '@/utils/paging';

/** The server reads the area from the profile, so results depend on it as well as on `filters`. */
function useSearchKey(filters: PostingFilters) {
  return [queryRoots.postings, 'search', getSearchArea(useWorkerProfile()), filters];
}

export function useSearchResults(filters: PostingFilters, sort: PostingSort) {
  return useInfiniteQuery({
    queryKey: [...useSearchKey(filters), 'list', sort],
    queryFn: ({ pageParam }) => searchPostings(filters, sort, pageParam),
    ...pagingOptions,
  });
}

/** Loads the pins inside `bounds`, or of the whole search for null. */
export function useClinicPins(filters: PostingFilters, bounds: Bounds | null) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [...useSearchKey(filters), 'pins', bounds],
    queryFn: () => fetchClinicPins(filters, bounds),
    // Offline, the previous pins would stay on the map under filters that they do not match.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useClinicSearchResults(clinicId: string, filters: PostingFilters) {
  return useInfiniteQuery({
    queryKey: [...useSearchKey(filters), 'clinic', clinicId],
    queryFn: ({ pageParam }) => searchClinicPostings(clinicId, filters, pageParam),
    ...pagingOptions,
  });
}
