import { pathOf, routes, type Route, type RouteName } from '@direct-sales/contract';
import axios, { type AxiosAdapter } from 'axios';
import { clockOffsetOf, readAnswer } from './answer';
import { ApiError } from './api-error';
import { adapterOf, isFileOnDisk } from './file-upload';
import type { AnyRequest, ApiAnswer, CallOptions, RequestArgs } from './types';

const TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 180_000;

export interface ApiClientOptions {
  serverUrl: () => string;
  token?: string;
  /** Told after each answer how far the server's clock is ahead of this one. */
  onClockOffset?: (offsetMs: number) => void;
  /** Takes the place of the network. */
  adapter?: AxiosAdapter;
}

export interface ApiClient {
  /** Calls a route of the contract by its name. Rejects with an ApiError. */
  call<Name extends RouteName>(
    name: Name,
    ...args: RequestArgs<Name, [options?: CallOptions]>
  ): Promise<ApiAnswer<Name>>;
  /** `call`, for code that handles every route alike. */
  callAny(name: RouteName, request?: AnyRequest, options?: CallOptions): Promise<unknown>;
  /** A server that fails is still there. A Wi-Fi portal, or a proxy that cannot reach it, is not it. */
  isReachable(): Promise<boolean>;
}

export function createApiClient({ serverUrl, token, onClockOffset, adapter }: ApiClientOptions): ApiClient {
  const http = axios.create({ ...(adapter && { adapter }), validateStatus: null, transformResponse: [] });

  async function callAny(name: RouteName, request: AnyRequest = {}, options: CallOptions = {}): Promise<unknown> {
    const route: Route = routes[name];
    const { idempotencyKey, timeoutMs, onProgress } = options;
    const { body } = request;
    const address = { baseURL: serverUrl(), url: pathOf(route, request.params), params: request.query };
    const sentAt = Date.now();
    const response = await http
      .request({
        ...address,
        method: route.method,
        ...(isFileOnDisk(body) ? { adapter: adapterOf(body, http.getUri(address), onProgress) } : { data: body }),
        headers: {
          Authorization: token && !route.open ? `Bearer ${token}` : undefined,
          'Idempotency-Key': route.method === 'POST' ? idempotencyKey : undefined,
          'Content-Type': route.uploadBytes ? 'application/octet-stream' : 'application/json',
        },
        responseType: route.download ? 'arraybuffer' : 'text',
        timeout: timeoutMs ?? (route.uploadBytes || route.download ? FILE_TIMEOUT_MS : TIMEOUT_MS),
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      })
      .catch(() => Promise.reject(ApiError.offline()));

    const answer = readAnswer(route, response);
    const offset = clockOffsetOf(response, sentAt, Date.now());
    if (offset !== null) onClockOffset?.(offset);
    return answer;
  }

  return {
    call: callAny as ApiClient['call'],
    callAny,
    isReachable: () =>
      http.get('/health', { baseURL: serverUrl(), timeout: TIMEOUT_MS }).then(
        ({ status, headers }) =>
          status === 500 || (status === 200 && !String(headers['content-type']).includes('html')),
        () => false,
      ),
  };
}
