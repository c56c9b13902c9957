import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
