import { z } from 'zod';
import {
  createPageSchema,
  defineEndpoint,
  emptyResponse,
  idParams,
  pageQuery,
} from './endpoint.ts';
import { workerSummarySchema } from './profiles.ts';
import { reviewSchema } from './reviews.ts';
import { shiftSchema } from './shifts.ts';

const reputationShape = {
  record: z.object({
    completedCount: z.number(),
    lateCancellationCount: z.number(),
    noShowCount: z.number(),
  }),
  recentReviews: z.array(reviewSchema),
};
export type WorkerRecord = z.output<typeof reputationShape.record>;

export const getStatsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/stats',
  summary: "Get the worker's views over 30 days, all-time favourites, record and latest reviews.",
  access: 'worker',
  response: z.object({ views: z.number(), favouriteCount: z.number(), ...reputationShape }),
});
export type WorkerStats = z.output<typeof getStatsEndpoint.response>;

const wageSuggestionSchema = z.object({
  wage: z.number(),
  /** Where the postings behind `medianWage` are: in the search radius or the home prefecture. */
  area: z.enum(['radius', 'prefecture']),
  medianWage: z.number(),
  completedShiftCount: z.number(),
  experiencePercent: z.number(),
  ratingPercent: z.number(),
});
export type WageSuggestion = z.output<typeof wageSuggestionSchema>;

export const getWageSuggestionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/wage-suggestion',
  summary: 'Get a suggested desired wage, or null if there are too few postings nearby.',
  access: 'worker',
  response: z.object({ suggestion: wageSuggestionSchema.nullable() }),
});

export const getWorkerEndpoint = defineEndpoint({
  method: 'GET',
  path: '/workers/:id',
  summary: 'Get the profile of a worker who has applied to the clinic. Counts a profile view.',
  access: 'clinic',
  params: idParams,
  response: workerSummarySchema.extend({
    ...reputationShape,
    ...shiftSchema.pick({ offer: true, canOffer: true, isFavourite: true }).shape,
    isVerified: z.boolean(),
    /** Shifts completed at the clinic that is asking. */
    clinicShiftCount: z.number(),
  }),
});
export type WorkerDetail = z.output<typeof getWorkerEndpoint.response>;

export const listFavouritesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/favourites',
  summary: "List the clinic's favourite workers, latest first.",
  access: 'clinic',
  query: pageQuery,
  response: createPageSchema(workerSummarySchema),
});

const favourite = {
  path: '/favourites/:id',
  access: 'clinic',
  params: idParams,
  response: emptyResponse,
} as const;

export const addFavouriteEndpoint = defineEndpoint({
  ...favourite,
  method: 'PUT',
  summary: 'Add a worker who has applied to the clinic to its favourites.',
});

export const removeFavouriteEndpoint = defineEndpoint({
  ...favourite,
  method: 'DELETE',
  summary: "Remove a worker from the favourites. The worker's favouriteCount does not fall.",
});
