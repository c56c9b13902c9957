import type { ErrorCode } from '@inlay/core/errors/codes';
import type { Socket } from 'socket.io';
import { findSession, type Session } from '../accounts/sessions.ts';
import type { AppContext } from '../context.ts';
import type { LiveServer } from './types.ts';

const MAX_SOCKETS_PER_SESSION = 10;

async function findSocketSession(
  context: AppContext,
  { handshake }: Pick<Socket, 'handshake'>,
): Promise<Session | null> {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? findSession(context, token) : null;
}

/** Admits sockets with a valid `auth.token` to the rooms named by their user id and session id. */
export function addSocketAuthentication(io: LiveServer, context: AppContext): void {
  io.use(async (socket, next) => {
    const refuseSocket = (code: ErrorCode) => next(new Error(code));
    try {
      const session = await findSocketSession(context, socket);
      if (!session) return refuseSocket('unauthenticated');
      const socketCount = io.sockets.adapter.rooms.get(session.id)?.size ?? 0;
      if (socketCount >= MAX_SOCKETS_PER_SESSION) return refuseSocket('rate_limited');
      socket.data.session = session;
      next();
    } catch (error) {
      context.logger.warn({ err: error }, 'Socket authentication failed');
      refuseSocket('service_unavailable');
    }
  });

  io.on('connection', async (socket) => {
    const { id, userId } = socket.data.session;
    await socket.join([userId, id]);
    // A session that ended during the handshake sent its disconnect before the rooms were joined.
    const session = await findSocketSession(context, socket).catch(() => null);
    if (!session) socket.disconnect(true);
  });
}
