import type { EndpointInput } from '@inlay/core/api/endpoint';
import { getMarketEndpoint } from '@inlay/core/api/market';
import {
  cancelPostingEndpoint,
  closePostingEndpoint,
  createPostingsEndpoint,
  getOwnPostingEndpoint,
  getPostingEndpoint,
  listOtherDatesEndpoint,
  listOwnPostingsEndpoint,
  updatePostingEndpoint,
  type PostingPeriod,
} from '@inlay/core/api/postings';
import { callEndpoint } from '@/utils/apiClient';

export function fetchPosting(id: string) {
  return callEndpoint(getPostingEndpoint, { params: { id } });
}

const OTHER_DATES_PAGE_SIZE = 10;

export function fetchOtherDates(id: string, cursor?: string) {
  return callEndpoint(listOtherDatesEndpoint, {
    params: { id },
    query: { cursor, limit: OTHER_DATES_PAGE_SIZE },
  });
}

export function fetchMarket(query: EndpointInput<typeof getMarketEndpoint>['query']) {
  return callEndpoint(getMarketEndpoint, { query });
}

export function fetchOwnPosting(id: string) {
  return callEndpoint(getOwnPostingEndpoint, { params: { id } });
}

export function fetchOwnPostings(period: PostingPeriod, cursor?: string) {
  return callEndpoint(listOwnPostingsEndpoint, { query: { period, cursor } });
}

export function createPostings(body: EndpointInput<typeof createPostingsEndpoint>['body']) {
  return callEndpoint(createPostingsEndpoint, { body });
}

export type PostingUpdate = EndpointInput<typeof updatePostingEndpoint>['body'];

export function updatePosting(id: string, body: PostingUpdate) {
  return callEndpoint(updatePostingEndpoint, { params: { id }, body });
}

export function closePosting(id: string) {
  return callEndpoint(closePostingEndpoint, { params: { id } });
}

export function cancelPosting(id: string, reason: string) {
  return callEndpoint(cancelPostingEndpoint, { params: { id }, body: { reason } });
}
