import type { ParamsOf, ResponseOf, Route } from '@direct-sales/contract';
import type { z } from 'zod';
import type { App } from '../app';
import type { Books, Transaction } from '../db/books';
import type { Download } from '../download';
import type { JsonText } from '../json-text';

type Result<R extends Route> = ResponseOf<R, Download>;
type Answer<R extends Route> = Result<R> extends undefined ? unknown : Result<R>;

export interface OpenRequest<R extends Route> {
  app: App;
  params: ParamsOf<R>;
  query: R['query'] extends z.ZodType ? z.output<R['query']> : undefined;
  body: R['body'] extends z.ZodType ? z.output<R['body']> : R['uploadBytes'] extends number ? Buffer : undefined;
  ip: string;
  origin: string;
}

export interface SignedInRequest<R extends Route> extends OpenRequest<R> {
  books: Books;
  tokenHash: string;
  /** Runs the route's command in one transaction, with its idempotency record. Call it at most once. */
  commit: <T extends Answer<R>>(work: (tx: Transaction) => Promise<T>) => Promise<T>;
}

/** A handler for each route of a table: contract in, one service call, contract out. */
export type Handlers<Table extends Record<string, Route>> = {
  [Name in keyof Table]: (
    request: Table[Name]['open'] extends true ? OpenRequest<Table[Name]> : SignedInRequest<Table[Name]>,
  ) => Promise<Answer<Table[Name]> | JsonText<Answer<Table[Name]>>>;
};
