import type { AnyRequest, ApiAnswer, ApiError, RequestArgs } from '@direct-sales/api-client';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';
import { useAppDispatch } from '../hooks';
import { readArg, readKey } from './read-key';
import { readsApi } from './reads';
import type { ReadName } from './route-kinds';
import { getSavedReads } from './saved-reads';
import { selectShown } from './shown';
import { useRefresh } from './use-refresh';

export interface Read<Data> {
  /** The latest answer, or the saved copy until one comes. */
  data: Data | undefined;
  /** Why the latest try failed. `data` may still hold an earlier answer. */
  error: ApiError | undefined;
  /** The first answer is on its way, so `data` is at most the saved copy. */
  fetching: boolean;
  refresh: () => Promise<unknown>;
}

/** Reads a route and keeps the answer fresh. A request of `null` reads nothing. */
export function useRead<Name extends ReadName>(
  name: Name,
  ...[request]: RequestArgs<Name, [], null>
): Read<ApiAnswer<Name>> {
  const savedReads = useAppDispatch()(getSavedReads());
  const arg = request === null ? null : readArg(name, request as AnyRequest | undefined);
  const key = arg && readKey('one', arg);
  const query = readsApi.useOneQuery(arg ?? skipToken, { selectFromResult: selectShown });
  const { currentData, refetch } = query;
  useRefresh(key, refetch);

  useEffect(() => {
    if (key !== null && currentData !== undefined) savedReads.put(key, currentData);
  }, [savedReads, key, currentData]);

  const error = key === null ? undefined : (query.error as ApiError | undefined);
  const isGone = error?.status === 404;
  return {
    data: key === null || isGone ? undefined : ((currentData ?? savedReads.get(key)) as ApiAnswer<Name> | undefined),
    error,
    fetching: key !== null && query.awaited,
    refresh: useCallback(async () => key !== null && refetch(), [key, refetch]),
  };
}
