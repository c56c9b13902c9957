import type { Qualification } from '@inlay/core/rules/enums';
import { useMutation, useQuery } from '@tanstack/react-query';
import { BOOKING_QUERY_ROOTS, queryRoots } from '@/constants/queryKeys';
import { fetchInvitees, inviteWorkers } from '@/services/invitations.service';

export function useInvitees(role: Qualification, postingId?: string) {
  return useQuery({
    queryKey: [queryRoots.applicants, 'invitees', role, postingId],
    queryFn: () => fetchInvitees(role, postingId),
    select: (page) => page.items,
    staleTime: 0,
  });
}

export function useInviteWorkers(postingId: string) {
  return useMutation({
    mutationFn: (workerIds: string[]) => inviteWorkers(postingId, workerIds),
    meta: { isErrorHandled: true, invalidates: BOOKING_QUERY_ROOTS },
  });
}
