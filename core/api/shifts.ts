import { z } from 'zod';
import { PAYOUT_STATUSES, QUALIFICATIONS, SHIFT_STATUSES } from '../rules/enums.ts';
import { createPageSchema, defineEndpoint, idParams, pageQuery } from './endpoint.ts';
import { clinicSummarySchema, workerSummarySchema } from './profiles.ts';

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
  clinic: clinicSummarySchema,
  worker: workerSummarySchema,
});
export type Shift = z.output<typeof shiftSchema>;

export const SHIFT_GROUPS = ['upcoming', 'completed', 'cancelled'] as const;
export type ShiftGroup = (typeof SHIFT_GROUPS)[number];

export const listShiftsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/shifts',
  summary: "List the account's shifts: upcoming ones soonest first, all others latest first.",
  access: 'user',
  query: pageQuery.extend({ group: z.enum(SHIFT_GROUPS).optional() }),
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
