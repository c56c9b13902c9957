import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { refreshClock } from '@/store/clock';

const CLOCK_REFRESH_INTERVAL_MS = 15_000;

/** Keeps the clock current, and refetches stale data on return to the app. Returns the stop function. */
export function startForegroundMonitor(): () => void {
  refreshClock();
  const clockTimer = setInterval(refreshClock, CLOCK_REFRESH_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (status) => {
    refreshClock();
    focusManager.setFocused(status === 'active');
  });
  return () => {
    clearInterval(clockTimer);
    subscription.remove();
  };
}
