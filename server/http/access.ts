import type { Endpoint } from '@inlay/core/api/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findSession, type Session } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import { ApiError } from './api-error.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

export async function authenticateRequest(
  context: AppContext,
  request: FastifyRequest,
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token ? await findSession(context, token) : null;
  if (!session)
    throw new ApiError('unauthenticated', 'Authorization header has no valid bearer token');
  return session;
}

/** Every route needs a token unless its `access` is `public`. The check precedes body parsing. */
export function addAccessControl(app: FastifyInstance, context: AppContext): void {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    const access = request.routeOptions.config.access ?? 'user';
    if (access === 'public' || request.is404) return;
    request.session = await authenticateRequest(context, request);
    if (access !== 'user' && access !== request.session.role) {
      throw new ApiError(
        'wrong_role',
        `Route requires role=${access}, but the account has role=${request.session.role}`,
      );
    }
  });
}
