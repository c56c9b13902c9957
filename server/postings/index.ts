import {
  cancelPostingEndpoint,
  closePostingEndpoint,
  createPostingsEndpoint,
  getOwnPostingEndpoint,
  getPostingEndpoint,
  listOtherDatesEndpoint,
  listOwnPostingsEndpoint,
  updatePostingEndpoint,
} from '@inlay/core/api/postings';
import { HOUR_MS } from '@inlay/core/rules/time';
import type { Feature } from '../feature.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.ts';
import { defineRoute } from '../http/route.ts';
import { createPostings } from './create.ts';
import { getPostingDetail } from './details.ts';
import { cancelPosting, closePosting, updatePosting } from './manage.ts';
import { listOtherDates } from './other-dates.ts';
import { getOwnPosting, listOwnPostings } from './own-postings.ts';
import {
  closeRejectedClinicPostings,
  closeStartedPostings,
  deleteExpiredPostingRequests,
} from './sweeps.ts';

const CREATE_LIMIT: RateLimit = { name: 'create_postings', maxCount: 600, windowMs: HOUR_MS };
/** Each edit makes the open apps in the posting's area fetch their calendars again. */
const EDIT_LIMIT: RateLimit = { name: 'edit_postings', maxCount: 300, windowMs: HOUR_MS };

export const postingsFeature: Feature = {
  routes: [
    defineRoute(createPostingsEndpoint, async ({ context, session, body }) => {
      await consumeRateLimit(context, CREATE_LIMIT, session.userId);
      return { items: await createPostings(context, session.userId, body) };
    }),
    defineRoute(listOtherDatesEndpoint, ({ context, session, params, query }) =>
      listOtherDates(context, session.userId, params.id, query),
    ),
    defineRoute(getPostingEndpoint, ({ context, session, params }) =>
      getPostingDetail(context, session, params.id),
    ),
    defineRoute(updatePostingEndpoint, async ({ context, session, params, body }) => {
      await consumeRateLimit(context, EDIT_LIMIT, session.userId);
      return updatePosting(context, { ownerUserId: session.userId, postingId: params.id }, body);
    }),
    defineRoute(closePostingEndpoint, ({ context, session, params }) =>
      closePosting(context, { ownerUserId: session.userId, postingId: params.id }),
    ),
    defineRoute(cancelPostingEndpoint, ({ context, session, params, body }) =>
      cancelPosting(context, { ownerUserId: session.userId, postingId: params.id }, body.reason),
    ),
    defineRoute(listOwnPostingsEndpoint, ({ context, session, query }) =>
      listOwnPostings(context, session.userId, query),
    ),
    defineRoute(getOwnPostingEndpoint, ({ context, session, params }) =>
      getOwnPosting(context.db, session.userId, params.id, context.clock.now()),
    ),
  ],
  sweeps: [closeStartedPostings, closeRejectedClinicPostings, deleteExpiredPostingRequests],
};
