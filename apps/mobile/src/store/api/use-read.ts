import type { AnyRequest, ApiAnswer, ApiError, RequestArgs } from '@direct-sales/api-client';
import { routes } from '@direct-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useAppDispatch, useServices } from '../hooks';
import { readEndpoint } from './endpoints';
import { readKey } from './read-key';
import type { ReadName } from './route-kinds';
import { useLastAnswer } from './use-last-answer';

export interface Read<Data> {
  /** The latest answer, or the saved copy until one comes. */
  data: Data | undefined;
  /** Why the latest try failed. `data` may still hold an earlier answer. */
  error: ApiError | undefined;
  /** The first answer is on its way, so `data` is at most the saved copy. */
  fetching: boolean;
  refresh: () => Promise<unknown>;
}

interface ReadOptions<Data> {
  /** Reads again and again, for what changes elsewhere with no event to say so. */
  pollMs?: number;
  pollWhile?: (data: Data) => boolean;
}

/** A route's query, subscribed while its screen is in view, with the saved copy. A request of `null` reads nothing. */
export function useRead<Name extends ReadName>(
  name: Name,
  ...[request = {} as never, options]: RequestArgs<Name, [options?: ReadOptions<ApiAnswer<Name>>], null>
): Read<ApiAnswer<Name>> {
  const dispatch = useAppDispatch();
  const { savedReads } = useServices();
  const endpoint = readEndpoint<ApiAnswer<Name>>(name);
  const arg = (request as AnyRequest | null) ?? skipToken;
  const key = arg === skipToken ? null : readKey(name, 'one', arg);

  const { answer, error, awaited } = endpoint.useQueryState(arg, {
    selectFromResult: ({ currentData, error, isFetching, isUninitialized }) => ({
      answer: currentData,
      error: error as ApiError | undefined,
      awaited: currentData === undefined && (isFetching || isUninitialized),
    }),
  });
  useEffect(() => {
    if (key !== null && answer !== undefined) savedReads.put(key, answer);
  }, [savedReads, key, answer]);
  const last = useLastAnswer(key, answer);
  const isThere = key !== null && error?.status !== 404;
  const data = isThere
    ? ((answer ?? savedReads.get(key, routes[name].response) ?? last) as ApiAnswer<Name>)
    : undefined;

  const { pollMs = 0, pollWhile } = options ?? {};
  const polling = !pollWhile || (data !== undefined && pollWhile(data));
  endpoint.useQuerySubscription(arg, { skip: !useIsFocused(), pollingInterval: polling ? pollMs : 0 });

  return {
    data,
    error,
    fetching: key !== null && awaited && last === undefined,
    refresh: async () =>
      arg !== skipToken && dispatch(endpoint.initiate(arg, { subscribe: false, forceRefetch: true })),
  };
}
