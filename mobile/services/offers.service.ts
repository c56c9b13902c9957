import type { EndpointInput } from '@inlay/core/api/endpoint';
import {
  acceptOfferEndpoint,
  declineOfferEndpoint,
  listOffersEndpoint,
  sendOfferEndpoint,
  withdrawOfferEndpoint,
} from '@inlay/core/api/offers';
import type { OfferAction } from '@inlay/core/rules/offers';
import { callEndpoint } from '@/utils/apiClient';

const ACTION_ENDPOINTS = {
  accept: acceptOfferEndpoint,
  decline: declineOfferEndpoint,
  withdraw: withdrawOfferEndpoint,
};

export function sendOffer(body: EndpointInput<typeof sendOfferEndpoint>['body']) {
  return callEndpoint(sendOfferEndpoint, { body });
}

export function fetchOffers(query: EndpointInput<typeof listOffersEndpoint>['query']) {
  return callEndpoint(listOffersEndpoint, { query });
}

export function applyOfferAction(offerId: string, action: OfferAction) {
  return callEndpoint(ACTION_ENDPOINTS[action], { params: { id: offerId } });
}
