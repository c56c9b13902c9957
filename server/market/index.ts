import { getMarketEndpoint } from '@inlay/core/api/market';
import { HOUR_MS } from '@inlay/core/rules/time';
import type { Feature } from '../feature.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { defineRoute } from '../http/route.ts';
import { getMarket } from './figures.ts';

/** One request reads the calendar of every worker in the clinic's area. */
const MARKET_LIMIT: RateLimit = { name: 'market_figures', maxCount: 1200, windowMs: HOUR_MS };

export const marketFeature: Feature = {
  routes: [
    defineRoute(getMarketEndpoint, async ({ context, session, query }) => {
      await consumeRateLimit(context, MARKET_LIMIT, session.userId);
      return getMarket(context, session.userId, query);
    }),
  ],
};
