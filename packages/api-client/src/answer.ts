import { errorSchema, type Route } from '@direct-sales/contract';
import type { AxiosResponse } from 'axios';
import { ApiError } from './api-error';
import type { DownloadedFile } from './types';

/** The Date header counts whole seconds, so a smaller difference than this says nothing about the clock. */
const CLOCK_TOLERANCE_MS = 2000;

const SERVER_ERROR = { code: 'serverError', message: 'Something went wrong on the server. Please try again.' };

type RawResponse = AxiosResponse<string | ArrayBuffer>;

function jsonOf({ data }: RawResponse): unknown {
  try {
    return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

function fileOf({ data, headers }: RawResponse, mediaType: string): DownloadedFile {
  const name = /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1];
  return { name: name ?? 'download', mediaType, bytes: data as ArrayBuffer };
}

/** What the route promised, or an ApiError. A Wi-Fi portal, or a proxy that cannot reach the server, counts as no answer. */
export function readAnswer(route: Route, response: RawResponse): unknown {
  if (response.status >= 300) {
    const refusal = errorSchema.safeParse(jsonOf(response));
    if (refusal.success) throw new ApiError(response.status, refusal.data);
    if (response.status === 413) throw new ApiError(413, { code: 'tooLarge', message: 'That is too large to send.' });
    if (response.status === 500) throw new ApiError(500, SERVER_ERROR);
    throw ApiError.offline();
  }
  if (route.download) return fileOf(response, route.download);
  if (response.status === 204) return undefined;

  const answer = jsonOf(response);
  if (answer === undefined) throw ApiError.offline();
  return answer;
}

/** How far the server's clock is ahead of this one, or null where the answer does not say. */
export function clockOffsetOf({ headers }: RawResponse, sentAt: number, answeredAt: number): number | null {
  const serverTime = Date.parse(String(headers.date));
  if (Number.isNaN(serverTime)) return null;
  const agrees = serverTime > sentAt - CLOCK_TOLERANCE_MS && serverTime < answeredAt + CLOCK_TOLERANCE_MS;
  return agrees ? 0 : serverTime - Math.round((sentAt + answeredAt) / 2);
}
