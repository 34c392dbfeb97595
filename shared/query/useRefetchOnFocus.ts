import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

/**
 * Refetches the stale queries under `queryKey` when the screen is focused, since a tab never
 * remounts. A change of `version` makes them stale. `queryKey` must be a constant.
 */
export function useRefetchOnFocus(queryKey: QueryKey, version: unknown): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }, [queryClient, queryKey, version]);

  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey, type: 'active', stale: true } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
