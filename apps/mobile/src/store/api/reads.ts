import type { ApiError } from '@direct-sales/api-client';
import type { Page } from '@direct-sales/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query';
import { callAnyRoute } from './call';
import { readKey, type ReadArg } from './read-key';

const KEEP_UNUSED_SECONDS = 120;

const baseQuery: BaseQueryFn<ReadArg, unknown, ApiError> = async ({ name, request }, { dispatch }) => {
  try {
    return { data: await dispatch(callAnyRoute(name, request)) };
  } catch (error) {
    return { error: error as ApiError };
  }
};

/** Two endpoints serve every GET of the contract. `useRead` and `usePages` give them their types. */
export const readsApi = createApi({
  reducerPath: 'reads',
  baseQuery,
  keepUnusedDataFor: KEEP_UNUSED_SECONDS,
  endpoints: (build) => ({
    one: build.query<unknown, ReadArg>({
      query: (arg) => arg,
      serializeQueryArgs: ({ queryArgs }) => readKey('one', queryArgs),
    }),
    pages: build.infiniteQuery<Page<unknown>, ReadArg, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { name, request }, pageParam }) => ({
        name,
        request: { ...request, query: { ...request.query, cursor: pageParam || undefined } },
      }),
      serializeQueryArgs: ({ queryArgs }) => readKey('pages', queryArgs as ReadArg),
    }),
  }),
});
