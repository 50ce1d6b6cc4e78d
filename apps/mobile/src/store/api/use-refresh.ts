import { useFocusEffect } from '@react-navigation/native';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store';

/**
 * Fetches a read again when its screen comes into view, and whenever it goes stale while in view. It listens and holds
 * no state, so a screen is not drawn again for being covered or uncovered.
 */
export function useRefresh(key: string | null, refetch: () => unknown): void {
  const store = useStore<RootState>();

  useFocusEffect(
    useCallback(() => {
      if (key === null) return;
      let watching = true;
      function refetchIfDue(stale: string): void {
        const { freshness, reads } = store.getState();
        if (watching && !freshness[stale] && reads.queries[stale]?.status !== QueryStatus.pending) refetch();
      }

      refetch();
      const unsubscribe = store.subscribe(() => queueMicrotask(() => refetchIfDue(key)));
      return () => {
        watching = false;
        unsubscribe();
      };
    }, [store, key, refetch]),
  );
}
