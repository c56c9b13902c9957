import type { UserRole } from '@inlay/core/rules/enums';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { BOOKING_QUERY_ROOTS, queryRoots } from '@/constants/queryKeys';
import { createReview, fetchReviews, fetchShiftReviews } from '@/services/reviews.service';
import { pagingOptions } from '@/utils/paging';

export function useReviews(targetType: UserRole, targetId: string) {
  return useInfiniteQuery({
    queryKey: [queryRoots.reviews, targetType, targetId],
    queryFn: ({ pageParam }) => fetchReviews(targetType, targetId, pageParam),
    ...pagingOptions,
  });
}

export function useShiftReviews(shiftId: string) {
  return useQuery({
    queryKey: [queryRoots.reviews, 'shift', shiftId],
    queryFn: () => fetchShiftReviews(shiftId),
  });
}

export function useCreateReview() {
  return useMutation({
    mutationFn: createReview,
    meta: { isErrorHandled: true, invalidates: ['reviews', 'workers', ...BOOKING_QUERY_ROOTS] },
  });
}
