import {
  acceptOfferEndpoint,
  declineOfferEndpoint,
  listOffersEndpoint,
  sendOfferEndpoint,
  withdrawOfferEndpoint,
} from '@inlay/core/api/offers';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { listOffers } from './queries.ts';
import { applyOfferAction, sendOffer } from './transitions.ts';

export const offersFeature: Feature = {
  routes: [
    defineRoute(sendOfferEndpoint, ({ context, session, body }) =>
      sendOffer(context, session, body),
    ),
    defineRoute(listOffersEndpoint, ({ context, session, query }) =>
      listOffers(context.db, session, query),
    ),
    defineRoute(acceptOfferEndpoint, ({ context, session, params }) =>
      applyOfferAction(context, session, params.id, 'accept'),
    ),
    defineRoute(declineOfferEndpoint, ({ context, session, params }) =>
      applyOfferAction(context, session, params.id, 'decline'),
    ),
    defineRoute(withdrawOfferEndpoint, ({ context, session, params }) =>
      applyOfferAction(context, session, params.id, 'withdraw'),
    ),
  ],
};
