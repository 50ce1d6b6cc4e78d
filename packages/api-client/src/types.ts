import type { RequestOf, ResponseOf, RouteName, Routes } from '@direct-sales/contract';

export interface DownloadedFile {
  name: string;
  mediaType: string;
  bytes: ArrayBuffer;
}

/** A file that something other than axios sends, straight from the disk. */
export interface FileOnDisk {
  sendTo(
    url: string,
    request: { method: 'POST' | 'PUT'; headers: Record<string, string>; signal: AbortSignal } & Pick<
      CallOptions,
      'onProgress'
    >,
  ): Promise<{ status: number; headers: Record<string, string>; body: string }>;
}

export type UploadBody = ArrayBuffer | Blob | FileOnDisk;

/** The `params`, `query` and `body` that a route takes. */
export type ApiRequest<Name extends RouteName> = RequestOf<Routes[Name], UploadBody>;

export type ApiAnswer<Name extends RouteName> = ResponseOf<Routes[Name], DownloadedFile>;

/** A request followed by other arguments. It can be left out where the route needs nothing. */
export type RequestArgs<Name extends RouteName, Rest extends unknown[] = [], Also = never> =
  object extends ApiRequest<Name>
    ? [request?: ApiRequest<Name> | Also, ...rest: Rest]
    : [request: ApiRequest<Name> | Also, ...rest: Rest];

/** The request of a route that is known only at run time. */
export interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface CallOptions {
  /** A POST repeated with the same key takes effect once. */
  idempotencyKey?: string;
  timeoutMs?: number;
  /** How much of an upload has gone, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
