import type { AnyRequest, ApiError } from '@direct-sales/api-client';
import type { RouteName } from '@direct-sales/contract';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { afterPaint } from '../after-paint';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { RootState } from '../store';
import { argOf, readArg, readKey, type ReadArg } from './read-key';
import { readsApi } from './reads';
import { useRefresh } from './use-refresh';

/** What a screen shows of a read. A fetch that brings the same answer changes none of it, and so draws nothing. */
interface Shown {
  answer: unknown;
  error: ApiError | undefined;
  /** The first answer has yet to come. */
  awaited: boolean;
  addingPage: boolean;
}

interface Cached extends Shown {
  /** Null where nothing is read. */
  key: string | null;
  refresh: () => Promise<unknown>;
}

function selectShown({ reads }: RootState, key: string | null): Shown {
  const entry = key === null ? undefined : reads.queries[key];
  const pending = entry?.status === QueryStatus.pending;
  return {
    answer: entry?.data,
    error: entry?.error as ApiError | undefined,
    awaited: key !== null && entry?.data === undefined && (!entry || pending),
    addingPage: pending && 'direction' in entry && entry.direction === 'forward',
  };
}

function fetchRead(kind: 'one' | 'pages', arg: ReadArg, options?: { subscribe: false; forceRefetch: true }) {
  return (readsApi.endpoints[kind] as typeof readsApi.endpoints.one).initiate(arg, options);
}

/**
 * Holds one read in the cache and keeps it fresh. RTK Query's own hooks would do so before the first paint, which takes
 * a tenth of a screen's opening.
 */
export function useCached(kind: 'one' | 'pages', name: RouteName, request: AnyRequest | null | undefined): Cached {
  const dispatch = useAppDispatch();
  const key = request === null ? null : readKey(kind, readArg(name, request));
  const arg = useMemo(() => (key === null ? null : argOf(key)), [key]);

  useEffect(() => {
    const held = afterPaint().then(() => arg && { subscription: dispatch(fetchRead(kind, arg)) });
    return () => void held.then((hold) => hold?.subscription.unsubscribe());
  }, [dispatch, kind, arg]);

  const refresh = useCallback(
    async () => arg && dispatch(fetchRead(kind, arg, { subscribe: false, forceRefetch: true })),
    [dispatch, kind, arg],
  );
  useRefresh(key, refresh);

  return { ...useAppSelector((state) => selectShown(state, key), shallowEqual), key, refresh };
}
