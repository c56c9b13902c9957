import type { ShiftGroup } from '@inlay/core/api/shifts';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { queryRoots } from '@/constants/queryKeys';
import { fetchShifts } from '@/services/bookedShifts.service';
import { getOfflineOptions, pagingOptions } from '@/utils/queryClient';

export function getShiftsQueryOptions(group: ShiftGroup) {
  return infiniteQueryOptions({
    queryKey: [queryRoots.shifts, 'list', group],
    queryFn: ({ pageParam }) => fetchShifts(group, pageParam),
    ...pagingOptions,
    ...getOfflineOptions('required'),
  });
}

export function useShifts(group: ShiftGroup) {
  return useInfiniteQuery(getShiftsQueryOptions(group));
}
