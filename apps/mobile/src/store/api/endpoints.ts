import type { AnyRequest } from '@direct-sales/api-client';
import type { Page } from '@direct-sales/contract';
import type {
  ApiEndpointInfiniteQuery,
  ApiEndpointMutation,
  ApiEndpointQuery,
  EndpointDefinitions,
  TypedUseInfiniteQueryState,
  TypedUseInfiniteQuerySubscription,
  TypedUseQueryState,
  TypedUseQuerySubscription,
} from '@reduxjs/toolkit/query/react';
import { api, type PagesDefinition, type ReadDefinition, type WriteDefinition } from './api';
import type { BaseQuery } from './base-query';
import type { ListName, ReadName, WriteName } from './route-kinds';

/* TypeScript cannot follow a generic name into `api.endpoints`, so these say what it finds there. */

interface ReadEndpoint<Answer> extends ApiEndpointQuery<ReadDefinition<AnyRequest, Answer>, EndpointDefinitions> {
  useQueryState: TypedUseQueryState<Answer, AnyRequest, BaseQuery>;
  useQuerySubscription: TypedUseQuerySubscription<Answer, AnyRequest, BaseQuery>;
}

interface PagesEndpoint<Row> extends ApiEndpointInfiniteQuery<
  PagesDefinition<AnyRequest, Page<Row>>,
  EndpointDefinitions
> {
  useInfiniteQueryState: TypedUseInfiniteQueryState<Page<Row>, AnyRequest, string, BaseQuery>;
  useInfiniteQuerySubscription: TypedUseInfiniteQuerySubscription<Page<Row>, AnyRequest, string, BaseQuery>;
}

type WriteEndpoint = ApiEndpointMutation<WriteDefinition<AnyRequest, unknown>, EndpointDefinitions>;

const endpoints: Record<string, unknown> = api.endpoints;

export const readEndpoint = <Answer>(name: ReadName): ReadEndpoint<Answer> => endpoints[name] as ReadEndpoint<Answer>;
export const pagesEndpoint = <Row>(name: ListName): PagesEndpoint<Row> =>
  endpoints[`${name}Pages`] as PagesEndpoint<Row>;
export const writeEndpoint = (name: WriteName): WriteEndpoint => endpoints[name] as WriteEndpoint;
