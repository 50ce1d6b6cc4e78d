import {
  ApiError,
  type AnyRequest,
  type ApiAnswer,
  type CallOptions,
  type RequestArgs,
} from '@direct-sales/api-client';
import { routes, type Route } from '@direct-sales/contract';
import { useMemo, useState } from 'react';
import { useAppDispatch } from '../hooks';
import { needsOutbox, newEntry, type EntryOptions } from '../outbox/entries';
import { useSendEntry } from '../outbox/hooks';
import { useShowError } from '../use-show-error';
import { callAnyRoute } from './call';
import type { WriteName } from './route-kinds';

const OFFLINE_MESSAGE = 'You are offline, so nothing was sent. Try again when the connection is back.';

type WriteOptions = Omit<CallOptions, 'idempotencyKey'> & EntryOptions;

export interface Write<Name extends WriteName> {
  /** For a button: shows a failure in a toast, ignores a double tap, and calls `onDone` once after a success. */
  run: (...args: RequestArgs<Name, [onDone?: (answer: ApiAnswer<Name>) => void]>) => void;
  /** For a form, or a failure with a way out: gives the answer, or rejects with an ApiError. */
  send: (...args: RequestArgs<Name, [options?: WriteOptions]>) => Promise<ApiAnswer<Name>>;
  busy: boolean;
}

function identityOf(name: WriteName, request: AnyRequest): unknown {
  return 'uploadBytes' in routes[name] ? request.body : JSON.stringify(request);
}

/** A route's mutation. One that could take effect twice goes through the outbox, and is busy until it is answered. */
export function useWrite<Name extends WriteName>(name: Name): Write<Name> {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const sendEntry = useSendEntry();
  const [underWay] = useState(() => new Map<unknown, Promise<unknown>>());
  const [busy, setBusy] = useState(false);

  const actions = useMemo(() => {
    async function start(request: AnyRequest, { onProgress, ...options }: WriteOptions = {}): Promise<unknown> {
      const route: Route = routes[name];
      if (!route.open && dispatch((_, getState) => getState().connection.offline))
        throw ApiError.offline(OFFLINE_MESSAGE);
      if (needsOutbox(name)) return sendEntry(newEntry(name, request, options));
      return dispatch(callAnyRoute(name, request, { ...options, onProgress }));
    }
    function send(request: AnyRequest = {}, options?: WriteOptions): Promise<unknown> {
      const identity = identityOf(name, request);
      const sent =
        underWay.get(identity) ??
        start(request, options).finally(() => {
          underWay.delete(identity);
          setBusy(underWay.size > 0);
        });
      underWay.set(identity, sent);
      setBusy(true);
      return sent;
    }
    function run(request: AnyRequest = {}, onDone?: (answer: unknown) => void): void {
      if (!underWay.has(identityOf(name, request))) send(request).then(onDone, showError);
    }
    return { run, send } as unknown as Omit<Write<Name>, 'busy'>;
  }, [dispatch, name, sendEntry, showError, underWay]);

  return useMemo(() => ({ ...actions, busy }), [actions, busy]);
}
