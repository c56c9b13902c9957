export type PushData = Record<string, unknown>;

export interface PushService {
  /** Returns the device's token, or null if permission is denied. */
  register(): Promise<string | null>;
  /** Returns a function that unsubscribes. */
  onMessage(handler: (data: PushData) => void): () => void;
  /** Returns the notification whose tap launched the app, if any. */
  openedFrom(): Promise<PushData | null>;
}
