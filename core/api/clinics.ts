import { z } from 'zod';
import { defineEndpoint, idParams } from './endpoint.ts';
import { clinicSummarySchema } from './profiles.ts';
import { reviewSchema } from './reviews.ts';

export const getClinicEndpoint = defineEndpoint({
  method: 'GET',
  path: '/clinics/:id',
  summary: "Get a clinic's public profile with its photos and latest reviews.",
  access: 'user',
  params: idParams,
  response: clinicSummarySchema.extend({
    photoIds: z.array(z.string()),
    recentReviews: z.array(reviewSchema),
  }),
});
export type ClinicDetail = z.output<typeof getClinicEndpoint.response>;
