import {
  listClinicPinsEndpoint,
  searchClinicPostingsEndpoint,
  searchPostingsEndpoint,
  type Bounds,
  type PostingFilters,
  type PostingSort,
} from '@inlay/core/api/search';
import { callEndpoint } from '@/utils/apiClient';

export function searchPostings(filters: PostingFilters, sort: PostingSort, cursor?: string) {
  return callEndpoint(searchPostingsEndpoint, { query: { ...filters, sort, cursor } });
}

export function fetchClinicPins(filters: PostingFilters, bounds: Bounds | null) {
  return callEndpoint(listClinicPinsEndpoint, { query: { ...filters, ...bounds } });
}

export function searchClinicPostings(id: string, filters: PostingFilters, cursor?: string) {
  return callEndpoint(searchClinicPostingsEndpoint, {
    params: { id },
    query: { ...filters, cursor },
  });
}
