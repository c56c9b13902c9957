import {
  acceptApplicationEndpoint,
  applyEndpoint,
  declineApplicationEndpoint,
  listAppliedPostingsEndpoint,
  listPostingApplicantsEndpoint,
  listWaitingApplicantsEndpoint,
  withdrawApplicationEndpoint,
} from '@inlay/core/api/applications';
import type { Posting } from '@inlay/core/api/postings';
import { callEndpoint } from '@/utils/apiClient';

export function applyForPosting({ id, revision }: Pick<Posting, 'id' | 'revision'>) {
  return callEndpoint(applyEndpoint, { body: { postingId: id, revision } });
}

export function acceptApplication(id: string) {
  return callEndpoint(acceptApplicationEndpoint, { params: { id } });
}

export function declineApplication(id: string) {
  return callEndpoint(declineApplicationEndpoint, { params: { id } });
}

export function withdrawApplication(id: string) {
  return callEndpoint(withdrawApplicationEndpoint, { params: { id } });
}

export function fetchPostingApplicants(postingId: string, cursor?: string) {
  return callEndpoint(listPostingApplicantsEndpoint, {
    params: { id: postingId },
    query: { cursor },
  });
}

export function fetchWaitingApplicants(cursor?: string) {
  return callEndpoint(listWaitingApplicantsEndpoint, { query: { cursor } });
}

export function fetchAppliedPostings(cursor?: string) {
  return callEndpoint(listAppliedPostingsEndpoint, { query: { cursor } });
}
