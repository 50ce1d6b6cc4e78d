import type { AnyRequest, ApiAnswer, ApiRequest } from '@direct-sales/api-client';
import type { Page } from '@direct-sales/contract';
import type { AppThunk } from '../thunk';
import { callAnyRoute } from './call';
import { readArg, readKey, type ReadArg } from './read-key';
import { readsApi } from './reads';
import type { ListName, ReadName, RowOf } from './route-kinds';

const WHOLE_LIST = { pages: 5, limit: 200 };

/** Makes a write's answer the answer of a `useRead`, so that its screen shows the change with no wait. */
export function putRead<Name extends ReadName>(
  name: Name,
  request: ApiRequest<Name>,
  value: ApiAnswer<Name>,
): AppThunk {
  return (dispatch) => {
    // RTK Query cannot infer the argument's type for an endpoint whose answer is `unknown`.
    const arg = readArg(name, request as AnyRequest) as never;
    dispatch(readsApi.util.upsertQueryEntries([{ endpointName: 'one', arg, value }]));
  };
}

/** Fetches the next page of a list, after any fetch of it that is under way. */
export function addPage(key: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(readsApi.util.getRunningQueriesThunk()).find(({ queryCacheKey }) => queryCacheKey === key);
    const arg = getState().reads.queries[key]?.originalArgs as ReadArg | undefined;
    if (arg) await dispatch(readsApi.endpoints.pages.initiate(arg, { direction: 'forward', subscribe: false }));
  };
}

/** Saves a list's first thousand rows ahead of need, for `savedRows` and the `offline` option of `usePages`. */
export function saveForOffline(name: ListName, query?: AnyRequest['query']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { savedReads }) => {
    const pages: Page<unknown>[] = [];
    let cursor: string | null | undefined;
    while (cursor !== null && pages.length < WHOLE_LIST.pages) {
      const page = (await dispatch(
        callAnyRoute(name, { query: { ...query, limit: WHOLE_LIST.limit, cursor } }),
      )) as Page<unknown>;
      pages.push(page);
      cursor = page.nextCursor;
    }
    savedReads.putPages(readKey('whole', readArg(name, { query })), pages);
  };
}

/** Every row of a list that the phone has saved, in no particular order. */
export function savedRows<Name extends ListName>(name: Name): AppThunk<RowOf<Name>[]> {
  return (_dispatch, _getState, { savedReads }) => savedReads.rowsOf(name) as RowOf<Name>[];
}
