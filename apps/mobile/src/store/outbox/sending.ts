import { ApiError } from '@direct-sales/api-client';
import type { Order } from '@direct-sales/domain';
import { api, markStale } from '../api/api';
import { putRead } from '../api/call';
import { writeEndpoint } from '../api/endpoints';
import type { WriteName } from '../api/route-kinds';
import { storeNow, type AppThunk } from '../thunk';
import { isChat, MARKS_GROUP, noticeOf } from './entries';
import { entriesDropped, entryAnswered, entryFailed } from './slice';
import type { Entry } from './stored';

/** These say nothing of the entry itself: the session has ended, or the server wants a pause. */
const TRY_LATER = [401, 408, 429];

/** `failed` holds back the later entries of its subject, and `stopped` all of them. */
type Outcome = 'answered' | 'failed' | 'stopped';

function transmit({ name, key, request, timeoutMs }: Entry): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { chat }) => {
    if (isChat(name)) return chat?.send(name, { ...(request.body as object), clientId: key } as never);
    const sent = { ...request, options: { idempotencyKey: key, timeoutMs }, fromOutbox: true } as const;
    return dispatch(writeEndpoint(name as WriteName).initiate(sent, { track: false })).unwrap();
  };
}

/** An answer that tells her nothing need not wait to be dismissed. */
function isRoutine(entry: Entry, answer: unknown): boolean {
  const { name, group } = entry;
  return (
    isChat(name) || group === MARKS_GROUP || (group === 'counts' && !noticeOf({ ...entry, state: 'sent', answer }))
  );
}

/** With no signal she may be handed more money for an order, so the phone must know what is left to pay on it. */
function keepOrder({ name }: Entry, answer: unknown): AppThunk {
  return (dispatch) => {
    if (name !== 'createOrder' && name !== 'recordSale' && name !== 'payOrder') return;
    const order = name === 'createOrder' ? (answer as Order) : (answer as { order: Order }).order;
    if (name !== 'recordSale' || order.balanceCents > 0)
      dispatch(putRead('getOrder', { params: { id: order.id } }, order));
  };
}

/** For an entry that screens show ahead of its answer: it stays until their reads have caught up. */
function readAgain(): AppThunk<Promise<unknown>> {
  return (dispatch) => {
    dispatch(markStale());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}

function tryOnce(entry: Entry): AppThunk<Promise<Outcome>> {
  const { key, name } = entry;
  return async (dispatch) => {
    // Where the phone's storage refuses, the server is the safest place for it.
    await dispatch(storeNow());
    try {
      const answer = await dispatch(transmit(entry));
      dispatch(keepOrder(entry, answer));
      if (entry.group === MARKS_GROUP) await dispatch(readAgain());
      dispatch(entryAnswered({ entry, answer }));
      if (isRoutine(entry, answer)) dispatch(entriesDropped([key]));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fields, details } = error;
      const tryLater = status === null || TRY_LATER.includes(status);
      const refused = error.isRefusal && !tryLater;
      dispatch(entryFailed({ key, problem: { status, code, message, fields, details }, refused }));
      if (!refused) return tryLater && !isChat(name) ? 'stopped' : 'failed';
    }
    if (!isChat(name) && entry.group !== MARKS_GROUP) dispatch(markStale());
    return 'answered';
  };
}

/** Sends one entry, or joins the try of it that is under way. */
export function sendEntry(entry: Entry): AppThunk<Promise<Outcome>> {
  return (dispatch, _getState, { tries }) => {
    const attempt = tries.get(entry.key) ?? dispatch(tryOnce(entry)).finally(() => tries.delete(entry.key));
    tries.set(entry.key, attempt);
    return attempt as Promise<Outcome>;
  };
}

/** Gives every waiting entry a try, in order. */
export function sendWaiting(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const heldBack = new Set<string>();
    while (!getState().connection.offline) {
      const entry = getState().outbox.entries.find(
        ({ state, subject }) => state === 'waiting' && !heldBack.has(subject),
      );
      if (!entry) return;
      const outcome = await dispatch(sendEntry(entry));
      if (outcome === 'stopped') return;
      if (outcome === 'failed') heldBack.add(entry.subject);
    }
  };
}
