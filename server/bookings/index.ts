import {
  acceptApplicationEndpoint,
  applyEndpoint,
  declineApplicationEndpoint,
  listAppliedPostingsEndpoint,
  listPostingApplicantsEndpoint,
  listWaitingApplicantsEndpoint,
  withdrawApplicationEndpoint,
} from '@inlay/core/api/applications';
import { inviteWorkersEndpoint, listInviteesEndpoint } from '@inlay/core/api/invitations';
import { HOUR_MS } from '@inlay/core/rules/time';
import type { Feature } from '../feature.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { defineRoute } from '../http/route.ts';
import { acceptApplication, declineApplication, withdrawApplication } from './answers.ts';
import { applyForPosting } from './apply.ts';
import { inviteWorkers, listInvitees } from './invite.ts';
import { listAppliedPostings, listPostingApplicants, listWaitingApplicants } from './lists.ts';
import { expireUnansweredApplications, sendExpiryReminders } from './sweeps.ts';

const APPLY_LIMIT: RateLimit = { name: 'apply', maxCount: 600, windowMs: HOUR_MS };
const INVITE_LIMIT: RateLimit = { name: 'invite', maxCount: 300, windowMs: HOUR_MS };

export const bookingsFeature: Feature = {
  routes: [
    defineRoute(applyEndpoint, async ({ context, session, body }) => {
      await consumeRateLimit(context, APPLY_LIMIT, session.userId);
      return applyForPosting(context, session.userId, body);
    }),
    defineRoute(inviteWorkersEndpoint, async ({ context, session, params, body }) => {
      await consumeRateLimit(context, INVITE_LIMIT, session.userId);
      return inviteWorkers(context, session, params.id, body.workerIds);
    }),
    defineRoute(listInviteesEndpoint, ({ context, session, query }) =>
      listInvitees(context, session.userId, query),
    ),
    defineRoute(acceptApplicationEndpoint, ({ context, session, params }) =>
      acceptApplication(context, session, params.id),
    ),
    defineRoute(declineApplicationEndpoint, ({ context, session, params }) =>
      declineApplication(context, session, params.id),
    ),
    defineRoute(withdrawApplicationEndpoint, ({ context, session, params }) =>
      withdrawApplication(context, session, params.id),
    ),
    defineRoute(listPostingApplicantsEndpoint, ({ context, session, params, query }) =>
      listPostingApplicants(context, session.userId, params.id, query),
    ),
    defineRoute(listWaitingApplicantsEndpoint, ({ context, session, query }) =>
      listWaitingApplicants(context, session.userId, query),
    ),
    defineRoute(listAppliedPostingsEndpoint, ({ context, session, query }) =>
      listAppliedPostings(context, session.userId, query),
    ),
  ],
  sweeps: [expireUnansweredApplications, sendExpiryReminders],
};
