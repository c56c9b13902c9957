import { z } from 'zod';
import { APPLICATION_STATUSES } from '../rules/enums.ts';
import { createPageSchema, defineEndpoint, idParams, pageQuery } from './endpoint.ts';
import { idField } from './fields.ts';
import { postingDetailSchema, postingSchema } from './postings.ts';
import { workerSummarySchema } from './profiles.ts';
import { shiftSchema } from './shifts.ts';

export const applicationSchema = z.object({
  id: z.string(),
  postingId: z.string(),
  workerId: z.string(),
  status: z.enum(APPLICATION_STATUSES),
  expiresAt: z.string(),
  createdAt: z.string(),
});
export type Application = z.output<typeof applicationSchema>;

export const applicantSchema = applicationSchema.extend({
  worker: workerSummarySchema,
  posting: postingSchema,
  completedShiftCount: z.number(),
  /** How many of the completed shifts were with the viewing clinic. */
  sharedShiftCount: z.number(),
  /** The application's latest shift, if it has ever been accepted. */
  shiftId: z.string().nullable(),
});
export type Applicant = z.output<typeof applicantSchema>;

export const applyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/applications',
  summary:
    'Apply for a posting. An invited worker is booked at once. Applying again returns the same application.',
  access: 'worker',
  body: z.object({
    postingId: idField,
    /** The revision that the worker saw. The call fails if the terms have been edited since. */
    revision: z.int().optional(),
  }),
  response: applicationSchema,
});

export const acceptApplicationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/applications/:id/accept',
  summary: 'Accept an application and book its shift.',
  access: 'clinic',
  params: idParams,
  response: shiftSchema,
});

export const declineApplicationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/applications/:id/decline',
  summary: 'Decline an application.',
  access: 'clinic',
  params: idParams,
  response: applicationSchema,
});

export const withdrawApplicationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/applications/:id/withdraw',
  summary: 'Withdraw an unanswered application.',
  access: 'worker',
  params: idParams,
  response: applicationSchema,
});

export const listPostingApplicantsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/postings/:id/applications',
  summary: 'List the applications for a posting, oldest first.',
  access: 'clinic',
  params: idParams,
  query: pageQuery,
  response: createPageSchema(applicantSchema),
});

export const listWaitingApplicantsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/applicants',
  summary: "List the clinic's unanswered applications, grouped by posting, soonest posting first.",
  access: 'clinic',
  query: pageQuery,
  response: createPageSchema(applicantSchema).extend({ total: z.number() }),
});

export const listAppliedPostingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/applied-postings',
  summary: 'List the postings for which the worker awaits an answer, soonest first.',
  access: 'worker',
  query: pageQuery,
  response: createPageSchema(postingDetailSchema),
});
