import { ApiError, type AnyRequest, type CallOptions } from '@direct-sales/api-client';
import { routes, type Route, type RouteName } from '@direct-sales/contract';
import { randomId } from '../../device/random-id';
import type { AppThunk } from '../thunk';
import { callAnyRoute } from './call';

const OFFLINE_MESSAGE = 'You are offline, so nothing was sent. Try again when the connection is back.';

/** The writes of one screen to one route, each taking effect once however often she taps or retries. */
export class Writer {
  private readonly underWay = new Map<unknown, Promise<unknown>>();
  /** The idempotency keys of requests whose outcome is not known. */
  private readonly unsettledKeys = new Map<unknown, string>();

  constructor(private readonly name: RouteName) {}

  isSending(request?: AnyRequest): boolean {
    return this.underWay.has(identityOf(request));
  }

  send(request?: AnyRequest, options?: CallOptions): AppThunk<Promise<unknown>> {
    return (dispatch, getState) => {
      const identity = identityOf(request);
      const twin = this.underWay.get(identity);
      if (twin) return twin;

      const route: Route = routes[this.name];
      if (getState().connection.offline && !route.open) return Promise.reject(ApiError.offline(OFFLINE_MESSAGE));

      const idempotencyKey = this.unsettledKeys.get(identity) ?? randomId();
      this.unsettledKeys.delete(identity);
      const sent = dispatch(callAnyRoute(this.name, request, { idempotencyKey, ...options }))
        .catch((error: unknown) => {
          if (!(error instanceof ApiError && error.isRefusal)) this.unsettledKeys.set(identity, idempotencyKey);
          throw error;
        })
        .finally(() => this.underWay.delete(identity));
      this.underWay.set(identity, sent);
      return sent;
    };
  }
}

function identityOf(request: AnyRequest = {}): unknown {
  return request.body instanceof ArrayBuffer ? request.body : JSON.stringify(request);
}
