import type { AnyRequest, ApiError, RequestArgs } from '@direct-sales/api-client';
import type { Page } from '@direct-sales/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo } from 'react';
import { useIsOffline } from '../connection/hooks';
import { useAppDispatch } from '../hooks';
import { addPage } from './cache';
import { readArg, readKey } from './read-key';
import { readsApi } from './reads';
import type { ListName, RowOf } from './route-kinds';
import { getSavedReads } from './saved-reads';
import { selectShown } from './shown';
import type { Read } from './use-read';
import { useRefresh } from './use-refresh';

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

/** Reads a list page by page and keeps it fresh. A request of `null` reads nothing. */
export function usePages<Name extends ListName>(
  name: Name,
  ...[request, options]: RequestArgs<Name, [options?: PagesOptions<RowOf<Name>>], null>
): Pages<RowOf<Name>> {
  const dispatch = useAppDispatch();
  const savedReads = dispatch(getSavedReads());
  const isOffline = useIsOffline();
  const arg = request === null ? null : readArg(name, request as AnyRequest | undefined);
  const key = arg && readKey('pages', arg);
  const query = readsApi.usePagesInfiniteQuery(arg ?? skipToken, {
    selectFromResult: (state) => ({
      ...selectShown(state),
      latest: state.data,
      hasNextPage: state.hasNextPage,
      addingPage: state.isFetchingNextPage,
    }),
  });
  const { hasNextPage, addingPage, refetch } = query;
  const awaited = key !== null && query.awaited;
  useRefresh(key, refetch);

  const loaded = query.currentData?.pages;
  const isSearch = arg?.request.query?.q !== undefined;
  useEffect(() => {
    if (key !== null && loaded && !isSearch) savedReads.putPages(key, loaded);
  }, [savedReads, key, loaded, isSearch]);

  const own = key === null ? undefined : (loaded ?? (savedReads.get(key) as Page<unknown>[] | undefined));
  const previous = awaited ? query.latest?.pages : undefined;
  const pages = own ?? previous;
  const rows = useMemo(() => pages?.flatMap((page) => page.items as RowOf<Name>[]), [pages]);

  const isWhole = own?.at(-1)?.nextCursor === null;
  const pickOffline = isOffline && key !== null && !isWhole ? options?.offline : undefined;
  const saved = pickOffline ? (savedReads.rowsOf(name) as RowOf<Name>[]) : [];
  const picked = saved.length > 0 ? pickOffline?.(saved) : undefined;
  return {
    data: picked ?? rows,
    error: key === null ? undefined : (query.error as ApiError | undefined),
    fetching: awaited || addingPage,
    lagging: !picked && !own && previous !== undefined,
    hasMore: hasNextPage && !isOffline,
    loadMore: useCallback(() => {
      if (key !== null && hasNextPage && !addingPage && !isOffline) void dispatch(addPage(key));
    }, [dispatch, key, hasNextPage, addingPage, isOffline]),
    refresh: useCallback(async () => key !== null && refetch(), [key, refetch]),
  };
}
