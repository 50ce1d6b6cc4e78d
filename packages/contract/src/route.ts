import type { z } from 'zod';

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** With `:name` for each parameter. */
  path: string;
  summary: string;
  /** Needs no token. */
  open?: true;
  /** A write that only replaces one small record and is how she deletes something, so that no limit refuses it. */
  freesRoom?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a file's bytes, up to this many. */
  uploadBytes?: number;
  /** The JSON answer. A route with neither this nor `download` answers 204. */
  response?: z.ZodType;
  /** The answer is a file of this media type. */
  download?: string;
}

export function defineRoutes<const Table extends Record<string, Route>>(table: Table): Table {
  return table;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;

/** What a caller sends. */
export type RequestOf<R extends Route, Upload = Uint8Array> = ([ParamNames<R['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<R> }) &
  (R['query'] extends z.ZodType ? { query?: z.input<R['query']> } : { query?: undefined }) &
  (R['body'] extends z.ZodType
    ? { body: z.input<R['body']> & (R['method'] extends 'PATCH' ? { was?: Record<string, unknown> } : unknown) }
    : R['uploadBytes'] extends number
      ? { body: Upload }
      : { body?: undefined });

/** What a caller gets back. */
export type ResponseOf<R extends Route, Download = ArrayBuffer> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : R['download'] extends string
    ? Download
    : undefined;

export function pathOf(route: Route, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
