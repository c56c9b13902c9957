import { z } from 'zod';
import {
  OFFER_STATES,
  OFFER_TYPES,
  PAYOUT_STATUSES,
  QUALIFICATIONS,
  SHIFT_STATUSES,
} from '../rules/enums.ts';
import { changeRequestSchema } from './change-requests.ts';
import { createPageSchema, defineEndpoint, idParams, pageQuery } from './endpoint.ts';
import { reasonField } from './fields.ts';
import { clinicSummarySchema, workerSummarySchema } from './profiles.ts';
import { actualHoursInput, actualHoursSchema } from './shift-outcomes.ts';

export const shiftSchema = z.object({
  id: z.string(),
  applicationId: z.string(),
  postingId: z.string(),
  workerId: z.string(),
  clinicId: z.string(),
  status: z.enum(SHIFT_STATUSES),
  // The posted terms
  role: z.enum(QUALIFICATIONS),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  breakMinutes: z.number(),
  wage: z.number(),
  duties: z.string(),
  // The outcome
  actualStart: z.string().nullable(),
  actualEnd: z.string().nullable(),
  actualBreakMinutes: z.number().nullable(),
  cancelReason: z.string().nullable(),
  cancelledAt: z.string().nullable(),
  pay: z.number().nullable(),
  payoutStatus: z.enum(PAYOUT_STATUSES),
  /** Yen transferred so far. It differs from `pay` after a change to a paid shift. */
  paidAmount: z.number(),
  // Agreeing on the outcome
  hourReport: actualHoursSchema.nullable(),
  objectionNote: z.string().nullable(),
  objectedAt: z.string().nullable(),
  objectionResolvedAt: z.string().nullable(),
  /** The latest request, in any state. */
  changeRequest: changeRequestSchema.nullable(),
  // The two sides
  clinic: clinicSummarySchema,
  worker: workerSummarySchema,
  /** Whether the viewer has reviewed this shift. */
  hasReviewed: z.boolean(),
  /** The clinic's latest offer to the worker. */
  offer: z
    .object({ id: z.string(), type: z.enum(OFFER_TYPES), state: z.enum(OFFER_STATES) })
    .nullable(),
  /** Always false for a worker. */
  canOffer: z.boolean(),
  /** Always false for a worker. */
  isFavourite: z.boolean(),
});
export type Shift = z.output<typeof shiftSchema>;

export const SHIFT_GROUPS = ['upcoming', 'completed', 'cancelled'] as const;
export type ShiftGroup = (typeof SHIFT_GROUPS)[number];

/** `finished` is the completed and cancelled groups together. */
const SHIFT_FILTERS = [...SHIFT_GROUPS, 'finished'] as const;
export type ShiftFilter = (typeof SHIFT_FILTERS)[number];

export const listShiftsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/shifts',
  summary: "List the account's shifts: upcoming ones soonest first, all others latest first.",
  access: 'user',
  query: pageQuery.extend({ group: z.enum(SHIFT_FILTERS).optional() }),
  response: createPageSchema(shiftSchema),
});

export const getShiftEndpoint = defineEndpoint({
  method: 'GET',
  path: '/shifts/:id',
  summary: 'Get a shift.',
  access: 'user',
  params: idParams,
  response: shiftSchema,
});

export const listActionableShiftsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/actionable-shifts',
  summary: "List the shifts that wait for the account's confirmation or answer, oldest first.",
  access: 'user',
  query: pageQuery,
  response: createPageSchema(shiftSchema).extend({ total: z.number() }),
});

export const cancelShiftEndpoint = defineEndpoint({
  method: 'POST',
  path: '/shifts/:id/cancel',
  summary: 'Cancel a booked shift before its start.',
  access: 'user',
  params: idParams,
  body: z.object({ reason: reasonField }),
  response: shiftSchema,
});

export const completeShiftEndpoint = defineEndpoint({
  method: 'POST',
  path: '/shifts/:id/complete',
  summary: 'Confirm the hours worked, which sets the pay.',
  access: 'clinic',
  params: idParams,
  body: actualHoursInput,
  response: shiftSchema,
});

export const recordNoShowEndpoint = defineEndpoint({
  method: 'POST',
  path: '/shifts/:id/no-show',
  summary: 'Record that the worker did not come to a shift that has started.',
  access: 'clinic',
  params: idParams,
  response: shiftSchema,
});

export const reportHoursEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/shifts/:id/hour-report',
  summary: 'Report the hours worked. The report can be replaced until the clinic confirms.',
  access: 'worker',
  params: idParams,
  body: actualHoursInput,
  response: shiftSchema,
});

export const raiseObjectionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/shifts/:id/objection',
  summary:
    'Object to the confirmed hours or to a no-show. The clinic and the operator see the note.',
  access: 'worker',
  params: idParams,
  body: z.object({ note: reasonField }),
  response: shiftSchema,
});
