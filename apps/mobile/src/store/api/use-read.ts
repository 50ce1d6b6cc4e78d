import type { AnyRequest, ApiAnswer, ApiError, RequestArgs } from '@direct-sales/api-client';
import { routes } from '@direct-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useIsOffline } from '../connection/hooks';
import { useCopySync, useLocalRecord, useLocalRows } from '../copy/hooks';
import { useAppDispatch, useServices } from '../hooks';
import { readEndpoint } from './endpoints';
import { readKey } from './read-key';
import type { ReadName } from './route-kinds';
import { useLastAnswer } from './use-last-answer';

export interface Read<Data> {
  /** The latest answer, or what the phone holds until one comes. */
  data: Data | undefined;
  /** Why the latest try failed. `data` may still hold an earlier answer. */
  error: ApiError | undefined;
  /** The first answer is on its way, so `data` is at most what the phone holds. */
  fetching: boolean;
  refresh: () => Promise<unknown>;
}

interface ReadOptions<Data> {
  /** Reads again and again, for what changes elsewhere with no event to say so. */
  pollMs?: number;
  pollWhile?: (data: Data) => boolean;
}

/** A route's query, subscribed while its screen is in view. A saved answer stands in until `isCurrent`. */
function useServerRead<Answer>(
  name: ReadName,
  request: AnyRequest | null,
  { pollMs = 0, pollWhile }: ReadOptions<Answer> = {},
): Read<Answer> & { isCurrent: boolean } {
  'use no memo';
  const dispatch = useAppDispatch();
  const { savedReads } = useServices();
  const endpoint = readEndpoint<Answer>(name);
  const key = request && readKey(name, 'one', request);

  const { answer, error, awaited } = endpoint.useQueryState(request ?? skipToken, {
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
  const data = isThere ? ((answer ?? savedReads.get(key, routes[name].response) ?? last) as Answer) : undefined;

  const polling = !pollWhile || (data !== undefined && pollWhile(data));
  endpoint.useQuerySubscription(request ?? skipToken, { skip: !useIsFocused(), pollingInterval: polling ? pollMs : 0 });

  const fetching = key !== null && awaited && last === undefined;
  const isCurrent = answer !== undefined;
  const refresh = useLatestCallback(
    async () => request && dispatch(endpoint.initiate(request, { subscribe: false, forceRefetch: true })),
  );
  return useMemo(() => ({ data, error, fetching, isCurrent, refresh }), [data, error, fetching, isCurrent, refresh]);
}

const DEFAULT_LIMIT = 50;

/** Reads a route, from the phone's copy where that holds it, and keeps it fresh. A request of `null` reads nothing. */
export function useRead<Name extends ReadName>(
  name: Name,
  ...[given = {} as never, options]: RequestArgs<Name, [options?: ReadOptions<ApiAnswer<Name>>], null>
): Read<ApiAnswer<Name>> {
  const request = given as AnyRequest | null;
  const offline = useIsOffline();
  const items = useLocalRows(name, request && (request.query ?? {}), Number(request?.query?.limit ?? DEFAULT_LIMIT));
  const page = useMemo(() => items && { items, nextCursor: null }, [items]);
  const { isCurrent, ...remote } = useServerRead(name, page ? null : request, options);
  const local = useLocalRecord(name, request?.params, remote.data);
  const sync = useCopySync(useIsFocused() && Boolean(page ?? (local.data && local.isAhead)));

  if (page) return { ...sync, data: page as ApiAnswer<Name>, fetching: false };
  if (remote.error?.status === 404 || (isCurrent && !offline && !(local.data && local.isAhead))) return remote;
  if (local.isGone && offline && !isCurrent) return { ...remote, data: undefined };
  return { ...remote, data: (local.data ?? remote.data) as ApiAnswer<Name> | undefined };
}
