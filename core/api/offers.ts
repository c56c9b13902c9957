import { z } from 'zod';
import { OFFER_STATES, OFFER_TYPES } from '../rules/enums.ts';
import { MAX_OFFER_NOTE_LENGTH } from '../rules/offers.ts';
import { createPageSchema, defineEndpoint, idParams, pageQuery } from './endpoint.ts';
import { createTextField, idField } from './fields.ts';
import { clinicSummarySchema, workerSummarySchema } from './profiles.ts';

export const offerSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  workerId: z.string(),
  type: z.enum(OFFER_TYPES),
  note: z.string(),
  state: z.enum(OFFER_STATES),
  createdAt: z.string(),
  /** The pair's latest completed shift, whose thread they can use to agree the terms. */
  threadShiftId: z.string().nullable(),
  clinic: clinicSummarySchema,
  worker: workerSummarySchema,
});
export type Offer = z.output<typeof offerSchema>;

export const offerContentSchema = z.object({
  type: z.enum(OFFER_TYPES),
  note: createTextField(MAX_OFFER_NOTE_LENGTH).default(''),
});

export const sendOfferEndpoint = defineEndpoint({
  method: 'POST',
  path: '/offers',
  summary: 'Offer direct employment to a worker who has completed 3 shifts at the clinic.',
  access: 'clinic',
  body: offerContentSchema.extend({ workerId: idField }),
  response: offerSchema,
});

export const listOffersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/offers',
  summary: 'List the offers that the account sent or received, latest first.',
  access: 'user',
  query: pageQuery.extend({ state: z.enum(OFFER_STATES).optional() }),
  response: createPageSchema(offerSchema),
});

const offerTransition = { method: 'POST', params: idParams, response: offerSchema } as const;

export const acceptOfferEndpoint = defineEndpoint({
  ...offerTransition,
  path: '/offers/:id/accept',
  summary: 'Accept an open offer.',
  access: 'worker',
});

export const declineOfferEndpoint = defineEndpoint({
  ...offerTransition,
  path: '/offers/:id/decline',
  summary: 'Decline an open offer.',
  access: 'worker',
});

export const withdrawOfferEndpoint = defineEndpoint({
  ...offerTransition,
  path: '/offers/:id/withdraw',
  summary: 'Withdraw an open offer.',
  access: 'clinic',
});
