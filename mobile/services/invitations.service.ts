import { inviteWorkersEndpoint, listInviteesEndpoint } from '@inlay/core/api/invitations';
import type { Qualification } from '@inlay/core/rules/enums';
import { MAX_INVITEES_PER_REQUEST } from '@inlay/core/rules/postings';
import { callEndpoint } from '@/utils/apiClient';

export function fetchInvitees(role: Qualification, postingId?: string) {
  return callEndpoint(listInviteesEndpoint, {
    query: { role, postingId, limit: MAX_INVITEES_PER_REQUEST },
  });
}

export function inviteWorkers(postingId: string, workerIds: string[]) {
  return callEndpoint(inviteWorkersEndpoint, { params: { id: postingId }, body: { workerIds } });
}
