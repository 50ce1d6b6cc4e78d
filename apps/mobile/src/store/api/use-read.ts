import type { AnyRequest, ApiAnswer, ApiError, RequestArgs } from '@direct-sales/api-client';
import { useEffect } from 'react';
import { useAppDispatch } from '../hooks';
import type { ReadName } from './route-kinds';
import { getSavedReads } from './saved-reads';
import { useCached } from './use-cached';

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
  const { key, answer, error, awaited, refresh } = useCached('one', name, request as AnyRequest | null | undefined);

  useEffect(() => {
    if (key !== null && answer !== undefined) savedReads.put(key, answer);
  }, [savedReads, key, answer]);

  const isGone = error?.status === 404;
  return {
    data: key === null || isGone ? undefined : ((answer ?? savedReads.get(key)) as ApiAnswer<Name> | undefined),
    error,
    fetching: awaited,
    refresh,
  };
}
