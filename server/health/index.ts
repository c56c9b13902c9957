import { healthEndpoint } from '@inlay/core/api/health';
import type { Feature } from '../feature.ts';
import { ApiError } from '../http/api-error.ts';
import { defineRoute } from '../http/route.ts';

export const healthFeature: Feature = {
  routes: [
    defineRoute(healthEndpoint, async ({ context }) => {
      await context.pool.query('select 1').catch(() => {
        throw new ApiError('service_unavailable', 'The database did not answer');
      });
      return { status: 'ok' as const };
    }),
  ],
};
