import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { QueryRoot } from '@/constants/queryKeys';
import { invalidateRoots } from '@/utils/queryClient';

/**
 * Refetches the stale queries under `roots` whenever the tab gains focus, because a tab stays
 * mounted. Returns the handler for pull-to-refresh. `roots` must be a constant.
 */
export function useTabRefresh(roots: readonly QueryRoot[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      for (const root of roots) {
        void queryClient.refetchQueries(
          { queryKey: [root], type: 'active', stale: true },
          { cancelRefetch: false },
        );
      }
    }, [queryClient, roots]),
  );
  return () => invalidateRoots(queryClient, roots);
}
