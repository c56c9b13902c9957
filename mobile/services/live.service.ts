import type { LiveEvents, LiveTopic } from '@inlay/core/api/live';
import { io, type Socket } from 'socket.io-client';
import { buildServerUrl } from '@/utils/apiClient';

const REFUSAL_RETRY_DELAY_MS = 5000;

interface LiveHandlers {
  onRefresh(topic: LiveTopic): void;
  /** The server refused or ended the socket, usually because the session is over. */
  onRefused(): void;
}

/** Keeps a socket open until the returned function is called. */
export function openLiveConnection(token: string, handlers: LiveHandlers): () => void {
  const { origin, pathname } = new URL(buildServerUrl('/socket.io'));
  const socket: Socket<LiveEvents> = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { token },
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnectionEnd() {
    // socket.io reconnects by itself after a network failure, but not after a refusal.
    if (socket.active) return;
    handlers.onRefused();
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  }

  // Events are not replayed, so anything can have changed while there was no connection.
  socket.on('connect', () => handlers.onRefresh('all'));
  socket.on('refresh', handlers.onRefresh);
  socket.on('disconnect', handleConnectionEnd);
  socket.on('connect_error', handleConnectionEnd);

  return () => {
    clearTimeout(retryTimer);
    socket.removeAllListeners();
    socket.disconnect();
  };
}
