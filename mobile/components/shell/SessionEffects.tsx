import { useLanguageSync } from '@/hooks/useLanguageSync';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { usePushEvents } from '@/hooks/usePushEvents';
import { usePushRegistration } from '@/hooks/usePushRegistration';

/** Background work that runs while an account with a profile is signed in. */
export function SessionEffects() {
  useLanguageSync();
  useLiveUpdates();
  usePushRegistration();
  usePushEvents();
  return null;
}
