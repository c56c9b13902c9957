import { getMarketEndpoint } from '@inlay/core/api/market';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { getMarket } from './figures.ts';

export const marketFeature: Feature = {
  routes: [
    defineRoute(getMarketEndpoint, ({ context, session, query }) =>
      getMarket(context, session.userId, query),
    ),
  ],
};
