import {
  cancelPostingEndpoint,
  closePostingEndpoint,
  createPostingsEndpoint,
  getOwnPostingEndpoint,
  getPostingEndpoint,
  listOwnPostingsEndpoint,
  updatePostingEndpoint,
} from '@inlay/core/api/postings';
import type { Feature } from '../feature.ts';
import { defineRoute } from '../http/route.ts';
import { createPostings } from './create.ts';
import { getPostingDetail } from './details.ts';
import { cancelPosting, closePosting, updatePosting } from './manage.ts';
import { getOwnPosting, listOwnPostings } from './own-postings.ts';
import { closeStartedPostings } from './sweeps.ts';

export const postingsFeature: Feature = {
  routes: [
    defineRoute(createPostingsEndpoint, async ({ context, session, body }) => ({
      items: await createPostings(context, session.userId, body),
    })),
    defineRoute(getPostingEndpoint, ({ context, session, params }) =>
      getPostingDetail(context, session, params.id),
    ),
    defineRoute(updatePostingEndpoint, ({ context, session, params, body }) =>
      updatePosting(context, { ownerUserId: session.userId, postingId: params.id }, body),
    ),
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
  sweeps: [closeStartedPostings],
};
