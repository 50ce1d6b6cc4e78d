import type { RouteName } from '@direct-sales/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../hooks';
import { markStale } from './freshness';

/** Reads a route again and again while the screen is in view, for what changes elsewhere with no event to say so. */
export function usePolling(name: RouteName, everyMs: number, waiting = true): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (!waiting) return;
      const timer = setInterval(() => dispatch(markStale([name])), everyMs);
      return () => clearInterval(timer);
    }, [dispatch, name, everyMs, waiting]),
  );
}
