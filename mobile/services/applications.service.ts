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
import { hasErrorCode, RequestError } from '@/utils/requestError';

export function applyForPosting({ id, revision }: Pick<Posting, 'id' | 'revision'>) {
  return callEndpoint(applyEndpoint, { body: { postingId: id, revision } });
}

export interface ApplyResult {
  posting: Posting;
  outcome: 'applied' | 'booked' | 'failed';
  error?: unknown;
}

async function attemptApplication(posting: Posting): Promise<ApplyResult> {
  try {
    const { status } = await applyForPosting(posting);
    if (status === 'declined') throw new RequestError('POST /applications', 'application_declined');
    return { posting, outcome: status === 'accepted' ? 'booked' : 'applied' };
  } catch (error) {
    return { posting, outcome: 'failed', error };
  }
}

/** Applies in order. After a connection failure the rest are not sent, and fail with its error. */
export async function applyForPostings(postings: Posting[]): Promise<ApplyResult[]> {
  const results: ApplyResult[] = [];
  for (const posting of postings) {
    const error = results.at(-1)?.error;
    const isConnectionLost = hasErrorCode(error, 'timeout') || hasErrorCode(error, 'unreachable');
    results.push(
      isConnectionLost ? { posting, outcome: 'failed', error } : await attemptApplication(posting),
    );
  }
  return results;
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
