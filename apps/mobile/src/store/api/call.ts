import { ApiError, type AnyRequest, type ApiAnswer, type ApiRequest, type CallOptions } from '@direct-sales/api-client';
import { routes, type Route, type RouteName } from '@direct-sales/contract';
import { createAction } from '@reduxjs/toolkit';
import { noteConnection } from '../connection/thunks';
import type { AppThunk } from '../thunk';

/** The server answered a call with success. */
export const answered = createAction<{ name: RouteName; answer: unknown }>('api/answered');

/** Every call passes here, which is how the app learns that it is offline, signed out or holding stale reads. */
export function callAnyRoute(name: RouteName, request?: AnyRequest, options?: CallOptions): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { client, onExpired }) => {
    try {
      const answer = await client.callAny(name, request, options);
      dispatch(noteConnection(true));
      dispatch(answered({ name, answer }));
      return answer;
    } catch (error) {
      if (error instanceof ApiError) {
        dispatch(noteConnection(!error.isOffline));
        if (endsSession(routes[name], error)) onExpired();
      }
      throw error;
    }
  };
}

/** A 401 about a field is a mistyped password, and says nothing of the token. */
function endsSession(route: Route, error: ApiError): boolean {
  return error.status === 401 && !route.open && !error.fields;
}

/** One uncached call, for thunks and one-off look-ups. Rejects with an ApiError. */
export function callRoute<Name extends RouteName>(
  name: Name,
  request: ApiRequest<Name>,
  options?: CallOptions,
): AppThunk<Promise<ApiAnswer<Name>>> {
  return callAnyRoute(name, request as AnyRequest, options) as AppThunk<Promise<ApiAnswer<Name>>>;
}
