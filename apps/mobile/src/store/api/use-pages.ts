import type { AnyRequest, RequestArgs } from '@direct-sales/api-client';
import type { Page } from '@direct-sales/contract';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useIsOffline } from '../connection/hooks';
import { useAppDispatch } from '../hooks';
import { addPage } from './cache';
import type { ListName, RowOf } from './route-kinds';
import { getSavedReads } from './saved-reads';
import { useCached } from './use-cached';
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

/** Reads a list page by page and keeps it fresh. A request of `null` reads nothing. */
export function usePages<Name extends ListName>(
  name: Name,
  ...[request, options]: RequestArgs<Name, [options?: PagesOptions<RowOf<Name>>], null>
): Pages<RowOf<Name>> {
  const dispatch = useAppDispatch();
  const savedReads = dispatch(getSavedReads());
  const isOffline = useIsOffline();
  const asked = request as AnyRequest | null | undefined;
  const { key, answer, error, awaited, addingPage, refresh } = useCached('pages', name, asked);

  const loaded = (answer as { pages: Page<unknown>[] } | undefined)?.pages;
  const hasNextPage = Boolean(loaded?.at(-1)?.nextCursor);
  const isSearch = Boolean(asked?.query?.q);
  useEffect(() => {
    if (key !== null && loaded && !isSearch) savedReads.putPages(key, loaded);
  }, [savedReads, key, loaded, isSearch]);

  const own = key === null ? undefined : (loaded ?? (savedReads.get(key) as Page<unknown>[] | undefined));
  const lastShown = useRef(own);
  useEffect(() => {
    if (own || key === null) lastShown.current = own;
  });
  const previous = awaited ? lastShown.current : undefined;
  const pages = own ?? previous;
  const rows = useMemo(() => pages?.flatMap((page) => page.items as RowOf<Name>[]), [pages]);

  const isWhole = own?.at(-1)?.nextCursor === null;
  const pickOffline = isOffline && key !== null && !isWhole ? options?.offline : undefined;
  const saved = pickOffline ? (savedReads.rowsOf(name) as RowOf<Name>[]) : [];
  const picked = saved.length > 0 ? pickOffline?.(saved) : undefined;
  return {
    data: picked ?? rows,
    error,
    fetching: awaited || addingPage,
    lagging: !picked && !own && previous !== undefined,
    hasMore: hasNextPage && !isOffline,
    loadMore: useCallback(() => {
      if (key !== null && hasNextPage && !addingPage && !isOffline) void dispatch(addPage(key));
    }, [dispatch, key, hasNextPage, addingPage, isOffline]),
    refresh,
  };
}
