import type { AnyRequest, ApiError, RequestArgs } from '@direct-sales/api-client';
import { routes, type Page } from '@direct-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useIsOffline } from '../connection/hooks';
import { useCopySync, useLocalRows } from '../copy/hooks';
import { useAppDispatch, useServices } from '../hooks';
import { api } from './api';
import { pagesEndpoint } from './endpoints';
import { readKey } from './read-key';
import type { ListName, RowOf } from './route-kinds';
import { useLastAnswer } from './use-last-answer';
import type { Read } from './use-read';

export interface Pages<Row> extends Read<Row[]> {
  /** The rows are still those of the previous search or filter. */
  lagging: boolean;
  hasMore: boolean;
  loadMore: () => void;
}

interface PagesOptions<Row> {
  /** With no connection, picks the rows to show from all that the phone has saved of this list. */
  offline?: (savedRows: Row[]) => Row[];
}

/** A list's infinite query, subscribed while its screen is in view. */
function useServerPages<Row>(name: ListName, request: AnyRequest | null, options?: PagesOptions<Row>): Pages<Row> {
  'use no memo';
  const dispatch = useAppDispatch();
  const { savedReads } = useServices();
  const isOffline = useIsOffline();
  const focused = useIsFocused();
  const endpoint = pagesEndpoint<Row>(name);
  const arg = request ?? skipToken;
  const key = arg === skipToken ? null : readKey(name, 'pages', arg);

  const state = endpoint.useInfiniteQueryState(arg);
  const loaded = useLastAnswer(key, state.currentData);
  const isSearch = arg !== skipToken && Boolean(arg.query?.q);
  useEffect(() => {
    if (key !== null && loaded && !isSearch) savedReads.putPages(key, loaded.pages);
  }, [savedReads, key, loaded, isSearch]);

  // Put back before the subscription, so that as many pages are fetched again as she had scrolled through.
  const putBack = useEffectEvent(() => {
    if (!loaded || state.currentData) return;
    dispatch(api.util.upsertQueryEntries([{ endpointName: `${name}Pages`, arg, value: loaded } as never]));
  });
  useEffect(() => {
    if (focused) putBack();
  }, [focused]);
  endpoint.useInfiniteQuerySubscription(arg, { skip: !focused });

  const savedPages = (): unknown => key !== null && savedReads.get(key, routes[name].response.array());
  const own = loaded?.pages ?? ((savedPages() || undefined) as Page<Row>[] | undefined);
  const awaited = key !== null && !loaded && (state.isFetching || state.isUninitialized);
  const lastShown = useLastAnswer(key && name, own);
  const pages = awaited ? lastShown : own;
  const rows = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  const hasMore = Boolean(loaded?.pages.at(-1)?.nextCursor) && !isOffline;
  const fetchPages = async (how: { forceRefetch: true } | { direction: 'forward' }): Promise<unknown> =>
    arg !== skipToken && dispatch(endpoint.initiate(arg, { subscribe: false, ...how }));
  const refresh = useLatestCallback(() => fetchPages({ forceRefetch: true }));
  async function fetchNext(): Promise<void> {
    if (!hasMore || state.isFetchingNextPage) return;
    // A page that is asked for during a refetch would only join it.
    if (state.isFetching) await refresh();
    await fetchPages({ direction: 'forward' });
  }

  const isWhole = own?.at(-1)?.nextCursor === null;
  const pickOffline = isOffline && key !== null && !isWhole ? options?.offline : undefined;
  const saved = pickOffline ? (savedReads.rowsOf(name) as Row[]) : [];
  const picked = saved.length > 0 ? pickOffline?.(saved) : undefined;
  const data = picked ?? rows;
  const error = state.error as ApiError | undefined;
  const fetching = awaited || state.isFetchingNextPage;
  const lagging = !picked && !own && pages !== undefined;
  const loadMore = useLatestCallback(() => void fetchNext());
  return useMemo(
    () => ({ data, error, fetching, lagging, hasMore, loadMore, refresh }),
    [data, error, fetching, lagging, hasMore, loadMore, refresh],
  );
}

const LOCAL_PAGE = 200;

/** Reads a list page by page, from the phone's copy where that holds it. A request of `null` reads nothing. */
export function usePages<Name extends ListName>(
  name: Name,
  ...[given = {} as never, options]: RequestArgs<Name, [options?: PagesOptions<RowOf<Name>>], null>
): Pages<RowOf<Name>> {
  const request = given as AnyRequest | null;
  const key = request && readKey(name, 'pages', request);
  const [asked, setAsked] = useState({ key, limit: LOCAL_PAGE });
  const limit = asked.key === key ? asked.limit : LOCAL_PAGE;
  // One more than is shown tells whether there are more.
  const found = useLocalRows(name, request && (request.query ?? {}), limit + 1) as RowOf<Name>[] | undefined;
  const data = useMemo(() => found?.slice(0, limit), [found, limit]);
  const sync = useCopySync(useIsFocused() && found !== undefined);
  const remote = useServerPages(name, found ? null : request, options);
  if (!found) return remote;

  const hasMore = found.length > limit;
  const loadMore = (): void => void (hasMore && setAsked({ key, limit: limit + LOCAL_PAGE }));
  return { ...sync, data, fetching: false, lagging: false, hasMore, loadMore };
}
