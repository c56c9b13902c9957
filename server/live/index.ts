import type { Duplex } from 'node:stream';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { AppContext } from '../context.ts';
import { awaitWithTimeout } from '../timeout.ts';
import { createAdapterPool } from './adapter-pool.ts';
import { addSocketAuthentication } from './authentication.ts';
import { relayPostingChanges } from './posting-changes.ts';
import type { LiveServer } from './types.ts';

/** The app sends only its token. */
const MAX_INCOMING_BYTES = 1024;
const HANDSHAKE_TIMEOUT_MS = 15_000;
const POOL_END_TIMEOUT_MS = 1000;

function startSocketServer(app: FastifyInstance, context: AppContext) {
  const connections = new Set<Duplex>();
  app.server.on('upgrade', (_request, connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  /** Each app reconnects, authenticates again and refetches, so it misses nothing. */
  function destroyConnections() {
    for (const connection of connections) connection.destroy();
  }

  function logAdapterError(error: unknown) {
    context.logger.warn({ err: error }, 'Socket adapter failed');
  }

  const adapterPool = createAdapterPool(context, destroyConnections);
  const io: LiveServer = new Server(app.server, {
    adapter: createAdapter(adapterPool, { errorHandler: logAdapterError }),
    // Without long polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  });
  addSocketAuthentication(io, context);
  const stopPostingRelay = relayPostingChanges(io, context);

  return {
    // A WebSocket closing handshake would wait 30 s for a phone that has lost its signal.
    closeConnections() {
      app.server.on('upgrade', destroyConnections);
      destroyConnections();
    },
    async stop() {
      stopPostingRelay();
      await io.close();
      // An adapter that is closed while it connects never releases its client.
      await awaitWithTimeout(adapterPool.end(), POOL_END_TIMEOUT_MS).catch(logAdapterError);
    },
  };
}

/** Serves socket.io while the app listens. Database triggers publish the events. */
export function addLiveUpdates(app: FastifyInstance, context: AppContext): void {
  let socketServer: ReturnType<typeof startSocketServer> | undefined;
  app.addHook('onListen', async () => {
    socketServer = startSocketServer(app, context);
  });
  app.addHook('preClose', async () => socketServer?.closeConnections());
  app.addHook('onClose', async () => socketServer?.stop());
}
