import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { checkHealth } from '@/services/status.service';
import { selectIsOnline, useConnectionStore } from '@/store/connection';

const PROBE_INTERVAL_MS = 3000;

/** Tracks the network, and probes an unreachable server until it answers. Returns the stop function. */
export function startConnectionMonitor(): () => void {
  // NetInfo's own reachability test would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ hasNetwork: isConnected !== false }),
  );
  onlineManager.setEventListener((setOnline) => {
    setOnline(selectIsOnline(useConnectionStore.getState()));
    return useConnectionStore.subscribe((state) => setOnline(selectIsOnline(state)));
  });

  let isProbing = false;
  const probeTimer = setInterval(async () => {
    const { hasNetwork, isServerReachable } = useConnectionStore.getState();
    if (isProbing || isServerReachable || !hasNetwork) return;
    isProbing = true;
    // The API client records the outcome in the connection store.
    await Promise.allSettled([checkHealth()]);
    isProbing = false;
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    clearInterval(probeTimer);
  };
}
