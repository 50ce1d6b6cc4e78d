import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { afterPaint } from '../after-paint';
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
      let fetching = true;
      const isDue = (): boolean => watching && !store.getState().freshness[key];
      const lastRequest = (): string | undefined => store.getState().reads.queries[key]?.requestId;

      // `refetch` joins a request that is under way, even after `putRead`, and the read is then still stale.
      async function fetchUntilFresh(atLeastOnce: boolean): Promise<void> {
        fetching = true;
        if (atLeastOnce) await refetch();
        while (isDue()) await refetch();
        fetching = false;
      }

      const before = lastRequest();
      void afterPaint().then(() => fetchUntilFresh(watching && lastRequest() === before));
      const unsubscribe = store.subscribe(() => queueMicrotask(() => !fetching && isDue() && fetchUntilFresh(false)));
      return () => {
        watching = false;
        unsubscribe();
      };
    }, [store, key, refetch]),
  );
}
