import { z } from 'zod';
import { QUALIFICATIONS, USER_ROLES } from '../rules/enums.ts';
import { MAX_REVIEW_LENGTH, STAR_RANGE } from '../rules/reviews.ts';
import { createPageSchema, defineEndpoint, idParams, pageQuery } from './endpoint.ts';
import { createIntegerField, createTextField, idField } from './fields.ts';

export const reviewSchema = z.object({
  id: z.string(),
  shiftId: z.string(),
  targetType: z.enum(USER_ROLES),
  stars: z.number(),
  text: z.string(),
  createdAt: z.string(),
  /** Null for a former user. */
  authorName: z.string().nullable(),
  /** The role that the shift was posted for. */
  role: z.enum(QUALIFICATIONS),
});
export type Review = z.output<typeof reviewSchema>;

export const reviewContentSchema = z.object({
  stars: createIntegerField(STAR_RANGE),
  text: createTextField(MAX_REVIEW_LENGTH).default(''),
});

export const createReviewEndpoint = defineEndpoint({
  method: 'POST',
  path: '/reviews',
  summary: 'Review the other side of a completed shift, once, within 14 days of its scheduled end.',
  access: 'user',
  body: reviewContentSchema.extend({ shiftId: idField }),
  response: reviewSchema.extend({ authorUserId: z.string() }),
});

export const getShiftReviewsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/shifts/:id/reviews',
  summary: 'Get the review that the account wrote for a shift, and the one that it received.',
  access: 'user',
  params: idParams,
  response: z.object({
    written: reviewSchema.extend({ isHidden: z.boolean() }).nullable(),
    received: reviewSchema.nullable(),
  }),
});

const reviewList = {
  params: idParams,
  query: pageQuery,
  response: createPageSchema(reviewSchema).extend({
    /** The number of reviews with 1, 2, 3, 4 and 5 stars. */
    starCounts: z.array(z.number()),
  }),
};
export type ReviewPage = z.output<typeof reviewList.response>;

export const listClinicReviewsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/clinics/:id/reviews',
  summary: "List a clinic's reviews, latest first.",
  access: 'user',
  ...reviewList,
});

export const listWorkerReviewsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/workers/:id/reviews',
  summary: "List a worker's reviews, latest first, for the worker or a clinic they applied to.",
  access: 'user',
  ...reviewList,
});
