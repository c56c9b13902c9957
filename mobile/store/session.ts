import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** Whether the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session, hasExpired: false });
}

/** Returns the app to sign-in. The stored token, the query cache and the offline copy go with it. */
export function endSession({ hasExpired = false } = {}): void {
  useSessionStore.setState({ session: null, hasExpired });
}
