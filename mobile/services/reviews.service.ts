import type { EndpointInput } from '@inlay/core/api/endpoint';
import {
  createReviewEndpoint,
  getShiftReviewsEndpoint,
  listClinicReviewsEndpoint,
  listWorkerReviewsEndpoint,
} from '@inlay/core/api/reviews';
import type { UserRole } from '@inlay/core/rules/enums';
import { callEndpoint } from '@/utils/apiClient';

const LIST_ENDPOINTS = { clinic: listClinicReviewsEndpoint, worker: listWorkerReviewsEndpoint };

export function createReview(body: EndpointInput<typeof createReviewEndpoint>['body']) {
  return callEndpoint(createReviewEndpoint, { body });
}

export function fetchShiftReviews(shiftId: string) {
  return callEndpoint(getShiftReviewsEndpoint, { params: { id: shiftId } });
}

export function fetchReviews(targetType: UserRole, targetId: string, cursor?: string) {
  return callEndpoint(LIST_ENDPOINTS[targetType], { params: { id: targetId }, query: { cursor } });
}
