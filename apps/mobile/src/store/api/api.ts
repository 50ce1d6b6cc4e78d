import type { AnyRequest, ApiAnswer, ApiRequest, CallOptions } from '@direct-sales/api-client';
import { routes, type Page, type Route, type RouteName } from '@direct-sales/contract';
import {
  createApi,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { baseQuery, type BaseQuery } from './base-query';
import { filledIn, readKey } from './read-key';
import type { DownloadName, ListName, ReadName, WriteName } from './route-kinds';

type Builder = EndpointBuilder<BaseQuery, 'read', 'api'>;
/** The outbox marks the reads stale itself, once it has noted the answer. */
type Sent<Request> = Request & { options?: CallOptions; fromOutbox?: true };

export type ReadDefinition<Request, Answer> = QueryDefinition<Request, BaseQuery, 'read', Answer, 'api'>;
export type PagesDefinition<Request, Answer> = InfiniteQueryDefinition<
  Request,
  string,
  BaseQuery,
  'read',
  Answer,
  'api'
>;
export type WriteDefinition<Request, Answer> = MutationDefinition<Sent<Request>, BaseQuery, 'read', Answer, 'api'>;

/** Each route has an endpoint of its own name, and a list also an infinite one, such as `listOrdersPages`. */
type Endpoints = { [Name in ReadName]: ReadDefinition<ApiRequest<Name>, ApiAnswer<Name>> } & {
  [Name in ListName as `${Name}Pages`]: PagesDefinition<ApiRequest<Name>, ApiAnswer<Name>>;
} & { [Name in WriteName | DownloadName]: WriteDefinition<ApiRequest<Name>, ApiAnswer<Name>> };

function read(build: Builder, name: RouteName): ReadDefinition<AnyRequest, unknown> {
  return build.query({
    query: ({ params, query }) => ({ name, params, query: Object.fromEntries(filledIn(query)) }),
    serializeQueryArgs: ({ queryArgs }) => readKey(name, 'one', queryArgs),
    providesTags: [{ type: 'read', id: name }],
  });
}

function pages(build: Builder, name: RouteName): PagesDefinition<AnyRequest, Page<unknown>> {
  return build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
    query: ({ queryArg: { params, query }, pageParam: cursor }) => ({
      name,
      params,
      query: Object.fromEntries(filledIn({ ...query, cursor })),
    }),
    serializeQueryArgs: ({ queryArgs }) => readKey(name, 'pages', queryArgs as AnyRequest),
    providesTags: [{ type: 'read', id: name }],
  });
}

/**
 * One sale touches stock, orders, credit and Home, so any write makes every read stale. So does a refusal, which often
 * means that the phone is behind. A download is a mutation too, since no file is to be cached.
 */
function write(build: Builder, name: RouteName): WriteDefinition<AnyRequest, unknown> {
  return build.mutation({
    query: ({ fromOutbox, ...sent }) => ({ ...sent, name }),
    invalidatesTags: (_answer, error, { fromOutbox }) =>
      routes[name].method !== 'GET' && !fromOutbox && (!error || error.isRefusal) ? ['read'] : [],
  });
}

function endpointsOf(build: Builder, [name, route]: [RouteName, Route]): [string, unknown][] {
  if (route.method !== 'GET' || route.download) return [[name, write(build, name)]];
  const one: [string, unknown] = [name, read(build, name)];
  return route.query?.shape.cursor ? [one, [`${name}Pages`, pages(build, name)]] : [one];
}

export const api = createApi({
  baseQuery,
  tagTypes: ['read'],
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 120,
  endpoints: (build) =>
    Object.fromEntries(
      (Object.entries(routes) as [RouteName, Route][]).flatMap((entry) => endpointsOf(build, entry)),
    ) as Endpoints,
});

/** Makes the reads of these routes stale, or every read. Those on the screen in view are fetched again. */
export function markStale(names?: ReadName[]): ReturnType<typeof api.util.invalidateTags> {
  return api.util.invalidateTags(names?.map((id) => ({ type: 'read' as const, id })) ?? ['read']);
}
