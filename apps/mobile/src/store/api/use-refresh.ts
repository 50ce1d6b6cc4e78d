import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppSelector } from '../hooks';

interface Query {
  isUninitialized: boolean;
  isFetching: boolean;
  requestId?: string;
  refetch: () => unknown;
}

/** Fetches a read again when its screen comes into view, and whenever it goes stale while in view. */
export function useRefresh(key: string | null, { isUninitialized, isFetching, requestId, refetch }: Query): void {
  const watched = useIsFocused() && !isUninitialized ? key : null;
  const due = useAppSelector((state) => watched !== null && !state.freshness[watched]) && !isFetching;

  useEffect(() => {
    if (watched !== null) refetch();
  }, [watched, refetch]);

  useEffect(() => {
    if (due) refetch();
  }, [due, requestId, refetch]);
}
