import { routes, type RouteName } from '@direct-sales/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { connectionRestored } from '../connection/slice';
import { answered } from './call';
import { isKeyOf } from './read-key';
import { readsApi } from './reads';

/**
 * The reads that have been asked for since the books last changed. One sale touches stock, orders, credit and Home, so
 * any write makes every read stale. Unlike RTK Query's tags, this keeps a stale answer to show until the new one comes.
 */
export const freshnessSlice = createSlice({
  name: 'freshness',
  initialState: {} as Record<string, true>,
  reducers: {
    /** Makes the reads of these routes stale, or every read. Those on the screen in view are fetched again. */
    markStale(fresh, { payload: names }: PayloadAction<RouteName[] | undefined>) {
      if (!names) return {};
      return Object.fromEntries(Object.entries(fresh).filter(([key]) => !names.some((name) => isKeyOf(name, key))));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(connectionRestored, () => ({}))
      .addCase(answered, (fresh, { payload }) => (routes[payload.name].method === 'GET' ? fresh : {}))
      .addMatcher(
        isAnyOf(readsApi.endpoints.one.matchPending, readsApi.endpoints.pages.matchPending),
        (fresh, { meta: { arg } }) => {
          const addsPage = 'direction' in arg && arg.direction !== undefined;
          if (!addsPage) fresh[arg.queryCacheKey] = true;
        },
      ),
});

export const { markStale } = freshnessSlice.actions;
