import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/store/connection';

/** Props for a `RefreshControl` that spins for a pull only, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  return {
    tintColor: colors.brand,
    colors: [colors.brand],
    // An offline refetch stays paused until the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
