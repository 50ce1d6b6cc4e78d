import { useFocusEffect } from '@react-navigation/native';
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
      let fetching = false;
      const isDue = (): boolean => watching && !store.getState().freshness[key];

      // `refetch` joins a request that is under way, even after `putRead`, and the read is then still stale.
      async function fetchUntilFresh(): Promise<void> {
        fetching = true;
        do await refetch();
        while (isDue());
        fetching = false;
      }

      void fetchUntilFresh();
      const unsubscribe = store.subscribe(() => queueMicrotask(() => !fetching && isDue() && fetchUntilFresh()));
      return () => {
        watching = false;
        unsubscribe();
      };
    }, [store, key, refetch]),
  );
}
