import { getShiftEndpoint, listShiftsEndpoint } from '@inlay/core/api/shifts';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { getShift, listShifts } from './queries.ts';

export const shiftsFeature: Feature = {
  routes: [
    defineRoute(listShiftsEndpoint, ({ context, session, query }) =>
      listShifts(context, session, query),
    ),
    defineRoute(getShiftEndpoint, ({ context, session, params }) =>
      getShift(context, session, params.id),
    ),
  ],
};
