import type { ApiAnswer } from '@direct-sales/api-client';
import type { Page, RouteName, Routes } from '@direct-sales/contract';

type NamesWhere<Shape> = { [Name in RouteName]: Routes[Name] extends Shape ? Name : never }[RouteName];

export type ReadName = NamesWhere<{ method: 'GET'; response: unknown }>;
export type WriteName = Exclude<RouteName, NamesWhere<{ method: 'GET' }>>;
export type DownloadName = NamesWhere<{ download: string }>;
export type ListName = NamesWhere<{ method: 'GET'; query: { shape: { cursor: unknown } } }>;

export type RowOf<Name extends ListName> = ApiAnswer<Name> extends Page<infer Row> ? Row : never;
