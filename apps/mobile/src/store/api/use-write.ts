import type { AnyRequest, ApiAnswer, CallOptions, RequestArgs } from '@direct-sales/api-client';
import { useMemo, useState } from 'react';
import { useShowError } from '../use-show-error';
import { useAppDispatch } from '../hooks';
import type { WriteName } from './route-kinds';
import { Writer } from './write';

export interface Write<Name extends WriteName> {
  /** For a button: shows a failure in a toast, ignores a double tap, and calls `onDone` once after a success. */
  run: (...args: RequestArgs<Name, [onDone?: (answer: ApiAnswer<Name>) => void]>) => void;
  /** For a form, or a failure with a way out: gives the answer, or rejects with an ApiError. */
  send: (...args: RequestArgs<Name, [options?: CallOptions]>) => Promise<ApiAnswer<Name>>;
  busy: boolean;
}

/** Writes to a route. A success makes every read stale, and a retry after a lost answer takes effect once. */
export function useWrite<Name extends WriteName>(name: Name): Write<Name> {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const [sending, setSending] = useState(0);
  const writer = useMemo(() => new Writer(name), [name]);

  const actions = useMemo(() => {
    function send(request?: AnyRequest, options?: CallOptions): Promise<unknown> {
      setSending((count) => count + 1);
      return dispatch(writer.send(request, options)).finally(() => setSending((count) => count - 1));
    }
    function run(request?: AnyRequest, onDone?: (answer: unknown) => void): void {
      if (!writer.isSending(request)) send(request).then(onDone, showError);
    }
    return { run, send } as unknown as Omit<Write<Name>, 'busy'>;
  }, [dispatch, writer, showError]);

  return useMemo(() => ({ ...actions, busy: sending > 0 }), [actions, sending]);
}
