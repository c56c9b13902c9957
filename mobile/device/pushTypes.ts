export interface PushEvent {
  /** `received` is a push that arrived while the app was open, for which no banner was shown. */
  kind: 'received' | 'tapped';
  title: string | null;
  /** Not yet validated: it can come from a newer server. */
  data: unknown;
}

export interface PushService {
  /** Returns the device's token, or null if permission is denied. Safe to call repeatedly. */
  register(): Promise<string | null>;
  /** Returns a function that unsubscribes. */
  onMessage(handler: (event: PushEvent) => void): () => void;
  /** Returns the push whose tap launched the app, if any, and null on later calls. */
  openedFrom(): Promise<PushEvent | null>;
}
