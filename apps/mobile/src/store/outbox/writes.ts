import { ApiError, type AnyRequest, type ApiRequest } from '@direct-sales/api-client';
import { addListener, type TypedAddListener } from '@reduxjs/toolkit';
import { randomId } from '../../device/random-id';
import type { WriteName } from '../api/route-kinds';
import type { RootState } from '../root-reducer';
import { storeNow, type AppThunk } from '../thunk';
import { newEntry, type EntryOptions } from './entries';
import { sendEntry, sendWaiting } from './sending';
import { entriesDropped, entriesPut, entriesReleased } from './slice';
import type { Entry } from './stored';

const listen = addListener as TypedAddListener<RootState>;

const unanswered = (code: string, message: string): ApiError => new ApiError(null, { code, message });

/** Resolves with the entry once it has its answer, or has gone, or is in doubt with its screen closed. */
function outcomeOf(key: string, closed: AbortSignal): AppThunk<Promise<Entry | undefined>> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      function check(): void {
        const entry = getState().outbox.entries.find((each) => each.key === key);
        if (entry?.state === 'waiting' && !(closed.aborted && entry.problem)) return;
        stopListening();
        closed.removeEventListener('abort', check);
        if (entry && entry.state !== 'waiting') dispatch(entriesDropped([key]));
        resolve(entry);
      }
      const action = listen({ predicate: (_action, now, before) => now.outbox !== before.outbox, effect: check });
      const stopListening = dispatch(action) as unknown as () => void;
      closed.addEventListener('abort', check);
    });
}

/**
 * Sends an entry for a screen, which gets its answer however many tries that takes. If the screen closes first, the
 * outbox goes on alone, and keeps the answer to show her.
 */
export function sendAndAwait(entry: Entry, closed: AbortSignal): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    const ahead = getState().outbox.entries.filter(
      ({ subject, state }) => subject === entry.subject && state === 'waiting',
    );
    const inDoubt = ahead.find(({ problem }) => problem);
    if (inDoubt) throw unanswered('heldBack', `“${inDoubt.title}” has no answer yet, so this was not sent.`);

    dispatch(entriesPut([entry]));
    const outcome = dispatch(outcomeOf(entry.key, closed));
    void (ahead.length > 0 ? dispatch(sendWaiting()) : dispatch(sendEntry(entry)));
    const { state, problem, answer } = (await outcome) ?? {};
    if (state === 'sent') return answer;
    if (state === 'refused' && problem) throw new ApiError(problem.status, problem);
    if (state === 'waiting') throw unanswered('waiting', `No answer yet: ${entry.title}. It will be sent again.`);
    throw unanswered('givenUp', 'This is no longer being sent. Check whether it was saved.');
  };
}

/**
 * Keeps a write until her tap, online or not. Given the `key` of one that is ready or refused, it corrects that one.
 * Resolves to false where the phone's storage refused it.
 */
export function holdForTap<Name extends WriteName>(
  name: Name,
  request: ApiRequest<Name>,
  options: EntryOptions & { group: string },
): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    const key = options.key ?? randomId();
    dispatch(
      entriesPut([{ ...newEntry(name, request as AnyRequest, { subject: key, ...options, key }), state: 'ready' }]),
    );
    return dispatch(storeNow());
  };
}

/** Her tap: sends these ready or refused entries, each until it is answered. Resolves after a first try of each. */
export function release(keys: string[]): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(entriesReleased(keys));
    return dispatch(sendWaiting());
  };
}

/** Keeps a write that goes by itself once there is a connection. Resolves to false where the phone's storage refused it. */
export function sendWhenOnline<Name extends WriteName>(
  name: Name,
  request: ApiRequest<Name>,
  options: EntryOptions,
): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(entriesPut([newEntry(name, request as AnyRequest, options)]));
    return dispatch(storeNow());
  };
}
