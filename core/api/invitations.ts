import { z } from 'zod';
import { QUALIFICATIONS } from '../rules/enums.ts';
import { MAX_INVITEES_PER_REQUEST } from '../rules/postings.ts';
import { createPageSchema, defineEndpoint, idParams, pageQuery } from './endpoint.ts';
import { idField } from './fields.ts';
import { workerSummarySchema } from './profiles.ts';

export const inviteeSchema = z.object({
  worker: workerSummarySchema,
  /** The worker's relation to the posting named in the query. */
  state: z.enum(['uninvited', 'invited', 'applied', 'accepted', 'declined']),
});
export type Invitee = z.output<typeof inviteeSchema>;

export const listInviteesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/invitees',
  summary: "List the clinic's verified favourites of one role, most recently added first.",
  access: 'clinic',
  query: pageQuery.extend({ role: z.enum(QUALIFICATIONS), postingId: idField.optional() }),
  response: createPageSchema(inviteeSchema),
});

export const inviteWorkersEndpoint = defineEndpoint({
  method: 'POST',
  path: '/postings/:id/invitations',
  summary:
    'Accept favourites in advance. One who has already applied is booked at once. One who is unverified, declined, booked or of another role is skipped.',
  access: 'clinic',
  params: idParams,
  body: z.object({ workerIds: z.array(idField).min(1).max(MAX_INVITEES_PER_REQUEST) }),
  response: z.object({ invitedCount: z.number(), bookedCount: z.number() }),
});
