/** What the app should fetch again. The database triggers publish the same names. */
export type LiveTopic = 'messages' | 'notifications' | 'postings' | 'bookings' | 'all';

/** The socket.io events that the server sends. The app sends none. */
export interface LiveEvents {
  refresh(topic: LiveTopic): void;
}
