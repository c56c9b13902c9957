import {
  createReviewEndpoint,
  getShiftReviewsEndpoint,
  listClinicReviewsEndpoint,
  listWorkerReviewsEndpoint,
} from '@inlay/core/api/reviews';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { listClinicReviews, listWorkerReviews } from './lists.ts';
import { createReview, getShiftReviews } from './shift-reviews.ts';

export const reviewsFeature: Feature = {
  routes: [
    defineRoute(createReviewEndpoint, ({ context, session, body }) =>
      createReview(context, session, body),
    ),
    defineRoute(getShiftReviewsEndpoint, ({ context, session, params }) =>
      getShiftReviews(context.db, session, params.id),
    ),
    defineRoute(listClinicReviewsEndpoint, ({ context, params, query }) =>
      listClinicReviews(context.db, params.id, query),
    ),
    defineRoute(listWorkerReviewsEndpoint, ({ context, session, params, query }) =>
      listWorkerReviews(context.db, session, params.id, query),
    ),
  ],
};
