import { ApiError, type AnyRequest, type CallOptions } from '@direct-sales/api-client';
import { routes, type Route, type RouteName } from '@direct-sales/contract';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { connectionNoted } from '../connection/slice';
import type { Services } from '../services';

export type BaseQuery = BaseQueryFn<AnyRequest & { name: RouteName; options?: CallOptions }, unknown, ApiError>;

/** A 401 about a field is a mistyped password, and says nothing of the token. */
function endsSession(route: Route, error: ApiError): boolean {
  return error.status === 401 && !route.open && !error.fields;
}

/** Every call passes here, which is how the app learns that it is offline or signed out. */
export const baseQuery: BaseQuery = async ({ name, options, ...request }, { dispatch, extra }) => {
  const { client, onExpired } = extra as Services;
  try {
    const data = await client.callAny(name, request, options);
    dispatch(connectionNoted({ reachable: true }));
    // RTK Query takes `undefined` for a missing result.
    return { data: data ?? null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    dispatch(connectionNoted({ reachable: !error.isOffline }));
    if (endsSession(routes[name], error)) onExpired(error);
    return { error };
  }
};
