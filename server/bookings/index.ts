import {
  acceptApplicationEndpoint,
  applyEndpoint,
  declineApplicationEndpoint,
  listAppliedPostingsEndpoint,
  listPostingApplicantsEndpoint,
  listWaitingApplicantsEndpoint,
  withdrawApplicationEndpoint,
} from '@inlay/core/api/applications';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { acceptApplication, declineApplication, withdrawApplication } from './answers.ts';
import { applyForPosting } from './apply.ts';
import { listAppliedPostings, listPostingApplicants, listWaitingApplicants } from './lists.ts';
import { expireUnansweredApplications } from './sweeps.ts';

export const bookingsFeature: Feature = {
  routes: [
    defineRoute(applyEndpoint, ({ context, session, body }) =>
      applyForPosting(context, session.userId, body),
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
  sweeps: [expireUnansweredApplications],
};
