import { z } from 'zod';
import { CHANGE_REQUEST_STATES } from '../rules/enums.ts';
import { defineEndpoint, idParams } from './endpoint.ts';
import { idField, reasonField } from './fields.ts';
import { proposalInput, shiftOutcomeSchema } from './shift-outcomes.ts';

export const changeRequestSchema = z.object({
  id: z.string(),
  shiftId: z.string(),
  proposed: shiftOutcomeSchema,
  state: z.enum(CHANGE_REQUEST_STATES),
  workerNote: z.string().nullable(),
  createdAt: z.string(),
  /** Set once neither side has anything left to do about the request. */
  closedAt: z.string().nullable(),
});
export type ChangeRequest = z.output<typeof changeRequestSchema>;

export const createChangeRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/change-requests',
  summary: "Propose another outcome for a finished shift. It needs the worker's acceptance.",
  access: 'clinic',
  body: z.object({ shiftId: idField, proposed: proposalInput }),
  response: changeRequestSchema,
});

export const acceptChangeRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/change-requests/:id/accept',
  summary: 'Apply the proposed outcome and recalculate the pay.',
  access: 'worker',
  params: idParams,
  response: changeRequestSchema,
});

export const requestCorrectionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/change-requests/:id/correction',
  summary: 'Return a change request to the clinic with a note.',
  access: 'worker',
  params: idParams,
  body: z.object({ note: reasonField }),
  response: changeRequestSchema,
});

export const closeChangeRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/change-requests/:id/close',
  summary: 'Close a returned change request and keep the shift as it is recorded.',
  access: 'clinic',
  params: idParams,
  response: changeRequestSchema,
});
