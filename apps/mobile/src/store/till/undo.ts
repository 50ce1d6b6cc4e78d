import { ApiError } from '@direct-sales/api-client';
import { draftKept } from '../drafts/slice';
import type { Draft } from '../drafts/stored';
import { newEntry } from '../outbox/entries';
import { sendEntry } from '../outbox/sending';
import { entriesDropped, isUnsent } from '../outbox/slice';
import { sendAndAwait } from '../outbox/writes';
import type { AppThunk } from '../thunk';
import { isLeftToOutbox } from '../use-show-error';
import { selectSales, type Sale } from './sales';

const refusal = (message: string): ApiError => new ApiError(null, { code: 'notUndone', message });

/**
 * Takes back a sale that she has just made, wherever it has got to, and gives its cart back as a draft.
 * Rejects with an ApiError where that cannot be done now.
 */
export function undoSale(key: string): AppThunk<Promise<Draft>> {
  return async (dispatch, getState) => {
    const current = (): Sale | undefined => selectSales(getState()).find((sale) => sale.key === key);
    const onItsWay = current();
    if (onItsWay?.state === 'waiting' && !onItsWay.problem) await dispatch(sendEntry(onItsWay));

    const sale = current();
    if (!sale) throw refusal('Open this sale under Orders to take it back.');
    if (!isUnsent(sale) && (!sale.answer || getState().connection.offline))
      throw refusal('This sale has left your phone. Take it back under Orders once you have a connection.');
    if (sale.answer) {
      const { id, number } = sale.answer.order;
      const entry = newEntry('voidSale', { params: { id } }, { title: `Take back sale #${number}` });
      // No screen waits out a lost answer: the outbox sees it through, and she has her cart back meanwhile.
      const unwatched = new AbortController();
      unwatched.abort();
      await dispatch(sendAndAwait(entry, unwatched.signal)).catch((error: unknown) => {
        if (!isLeftToOutbox(error)) throw error;
      });
    }
    dispatch(entriesDropped([key]));
    // A stored cart that was never sent is still there, and a recorded one is cancelled by now.
    const draft = sale.answer ? { ...sale.memo.draft, order: null } : sale.memo.draft;
    dispatch(draftKept({ ...draft, updatedAt: new Date().toISOString() }));
    return draft;
  };
}
