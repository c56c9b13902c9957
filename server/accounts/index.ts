import {
  requestCodeEndpoint,
  signInEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@inlay/core/api/auth';
import type { Feature } from '../feature.ts';
import { authenticateRequest } from '../http/access.ts';
import { deleteExpiredRateLimits } from '../http/rate-limits.ts';
import { defineRoute } from '../http/route.ts';
import { requestCode } from './challenges.ts';
import { deleteSession } from './sessions.ts';
import { exchangeCodeForTicket, signIn } from './sign-in.ts';
import { deleteExpiredCredentials } from './sweeps.ts';

export const accountsFeature: Feature = {
  routes: [
    defineRoute(requestCodeEndpoint, async ({ context, request, body }) => {
      const needsToken = body.purpose === 'change_password' || body.purpose === 'change_phone';
      const session = needsToken ? await authenticateRequest(context, request) : null;
      return requestCode(context, {
        ...body,
        userId: session?.userId ?? null,
        clientAddress: request.ip,
      });
    }),
    defineRoute(verifyCodeEndpoint, ({ context, body }) => exchangeCodeForTicket(context, body)),
    defineRoute(signInEndpoint, ({ context, body }) => signIn(context, body)),
    defineRoute(signOutEndpoint, ({ context, session }) => deleteSession(context.db, session.id)),
  ],
  sweeps: [deleteExpiredCredentials, deleteExpiredRateLimits],
};
