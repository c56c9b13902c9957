import type { LiveEvents } from '@inlay/core/api/live';
import type { Server } from 'socket.io';
import type { Session } from '../accounts/sessions.ts';

/** The columns of `postings` that decide whose area it is in, with their SQL names. */
export type ChangedPosting = Record<string, unknown>;

/** Events that database triggers send to every server. */
interface ServerEvents {
  posting_changed(posting: ChangedPosting): void;
}

export type LiveServer = Server<
  Record<string, never>,
  LiveEvents,
  ServerEvents,
  { session: Session }
>;
