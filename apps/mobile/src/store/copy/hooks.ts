import type { ApiError, ApiRequest } from '@direct-sales/api-client';
import type { RouteName } from '@direct-sales/contract';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { ListName, RowOf } from '../api/route-kinds';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { RootState } from '../root-reducer';
import { serverNow, type AppThunk } from '../thunk';
import { isCopiedList, localRows, type Clock } from './lists';
import { localRecord } from './records';
import { Shop, type StockEffect } from './shop';
import { effectsOf } from './slice';
import { syncCopy } from './sync';

const MINUTE = 60_000;

const selectEffects = createSelector(
  [({ copy }: RootState) => copy.unseen, ({ outbox }: RootState) => outbox.entries],
  (unseen, entries): StockEffect[] => [
    ...unseen,
    ...entries.filter(({ state }) => state !== 'sent').flatMap(effectsOf),
  ],
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Null until the first sync has ended. */
export const selectShop = createSelector(
  [({ copy }: RootState) => (copy.copy.whole ? copy.copy.tables : null), selectEffects],
  (tables, effects): Shop | null => tables && new Shop(tables, effects),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** To the minute, so that what depends on it is seldom worked out again. */
export function clock(): AppThunk<Clock> {
  return (dispatch, getState) => ({
    now: Math.floor(dispatch(serverNow()) / MINUTE) * MINUTE,
    timeZone: getState().session.active?.user.timeZone ?? 'UTC',
  });
}

/** The first rows of a list, where the copy can give them. A query of `null` asks nothing. */
export function useLocalRows(name: RouteName, query: object | null, limit: number): unknown[] | undefined {
  'use no memo';
  const shop = useAppSelector((state) => (query && isCopiedList(name) ? selectShop(state) : null));
  const { now, timeZone } = useAppDispatch()(clock());
  const asked = JSON.stringify(query);
  return useMemo(
    () => (shop ? localRows(shop, name, JSON.parse(asked), limit, { now, timeZone }) : undefined),
    [shop, name, asked, limit, now, timeZone],
  );
}

/** Every row of a list that the copy holds, or undefined until the first sync has ended. `null` asks nothing. */
export function useCopiedRows<Name extends ListName>(
  name: Name,
  query?: ApiRequest<Name>['query'] | null,
): RowOf<Name>[] | undefined {
  return useLocalRows(name, query === undefined ? {} : query, Infinity) as RowOf<Name>[] | undefined;
}

interface Found {
  data: unknown;
  isAhead: boolean;
  /** The copy holds every record of this kind, and not this one. */
  isGone: boolean;
}

/** One record, where the copy has it. `known` is the server's last answer. */
export function useLocalRecord(name: RouteName, params: Record<string, string> | undefined, known: unknown): Found {
  'use no memo';
  const record = localRecord(name);
  const [id] = Object.values(params ?? {});
  const shop = useAppSelector((state) => (record && id ? selectShop(state) : null));
  const { now } = useAppDispatch()(clock());
  const data = useMemo(
    () => (shop && id ? record?.find(shop, id, now, known as never) : undefined),
    [record, shop, id, now, known],
  );
  return { data, isAhead: Boolean(record?.isAhead), isGone: shop !== null && !data && !record?.isPartial };
}

/** For a screen that reads the copy: asks for the changes when it comes into view, and says if that failed. */
export function useCopySync(inView: boolean): { error: ApiError | undefined; refresh: () => Promise<unknown> } {
  const dispatch = useAppDispatch();
  const { error } = syncCopy.useQuery(undefined, { skip: !inView, selectFromResult: ({ error }) => ({ error }) });
  return {
    error: error as ApiError | undefined,
    refresh: () => dispatch(syncCopy.initiate(undefined, { subscribe: false, forceRefetch: true })),
  };
}
