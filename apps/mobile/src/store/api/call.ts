import type { AnyRequest, ApiAnswer, ApiRequest, CallOptions } from '@direct-sales/api-client';
import { routes, type Route, type RouteName } from '@direct-sales/contract';
import type { AppThunk } from '../thunk';
import { api } from './api';
import { readEndpoint, writeEndpoint } from './endpoints';
import { readKey } from './read-key';
import type { ReadName, WriteName } from './route-kinds';

/** `callRoute`, for code that handles every route alike. */
export function callAnyRoute(
  name: RouteName,
  request: AnyRequest = {},
  options?: CallOptions,
): AppThunk<Promise<unknown>> {
  const route: Route = routes[name];
  return (dispatch) =>
    route.method === 'GET' && !route.download
      ? dispatch(readEndpoint(name as ReadName).initiate(request, { subscribe: false, forceRefetch: true })).unwrap()
      : dispatch(writeEndpoint(name as WriteName).initiate({ ...request, options }, { track: false })).unwrap();
}

/** Asks the server now, for thunks and one-off look-ups. Rejects with an ApiError. */
export function callRoute<Name extends RouteName>(
  name: Name,
  request: ApiRequest<Name>,
  options?: CallOptions,
): AppThunk<Promise<ApiAnswer<Name>>> {
  return callAnyRoute(name, request as AnyRequest, options) as AppThunk<Promise<ApiAnswer<Name>>>;
}

/** Makes a write's answer the answer of a `useRead`, so that its screen shows the change with no wait, offline too. */
export function putRead<Name extends ReadName>(
  name: Name,
  request: ApiRequest<Name>,
  value: ApiAnswer<Name>,
): AppThunk {
  return (dispatch, _getState, { savedReads }) => {
    savedReads.put(readKey(name, 'one', request as AnyRequest), value);
    dispatch(api.util.upsertQueryEntries([{ endpointName: name, arg: request, value } as never]));
  };
}
