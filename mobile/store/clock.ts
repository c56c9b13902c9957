import { getJapanDate, MINUTE_MS } from '@inlay/core/rules/time';
import { create } from 'zustand';

/** Smaller differences from the server's clock are network delay, not a wrong phone clock. */
const MIN_CORRECTION_MS = MINUTE_MS / 2;

const useClockStore = create(() => ({ now: new Date(), offsetMs: 0 }));

/** The current time, corrected to the server's clock. */
export function getNow(): Date {
  return new Date(Date.now() + useClockStore.getState().offsetMs);
}

export function refreshClock(): void {
  useClockStore.setState({ now: getNow() });
}

export function synchronizeClock(serverTimeMs: number): void {
  if (Math.abs(serverTimeMs - getNow().getTime()) < MIN_CORRECTION_MS) return;
  useClockStore.setState({ now: new Date(serverTimeMs), offsetMs: serverTimeMs - Date.now() });
}

/** Re-renders whenever the clock is refreshed: on a timer, and when the app returns to the foreground. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}

/** Today's date in Japan. */
export function useToday(): string {
  return useClockStore((state) => getJapanDate(state.now));
}
