import { draftSubject } from '../drafts/sent';
import { draftDropped } from '../drafts/slice';
import type { EntryOptions } from '../outbox/entries';
import { entriesDropped, isUnsent } from '../outbox/slice';
import { holdForTap, release } from '../outbox/writes';
import type { AppThunk } from '../thunk';
import { isQuiet, selectSales, TILL_GROUP, type Sale, type SaleMemo } from './sales';
import { saleWentAhead, tenderUsed } from './slice';

export interface SaleToKeep extends Pick<EntryOptions, 'takes'> {
  key: string;
  body: Sale['request']['body'];
  memo: SaleMemo;
}

/** Puts a sale in the outbox as ready, or corrects the one of its key. Resolves to false where storage refused it. */
export function keepSale({ key, body, memo, takes }: SaleToKeep): AppThunk<Promise<boolean>> {
  // Its subject is its draft's, so that it never overtakes that draft on its way to becoming an order.
  const options = { key, group: TILL_GROUP, title: 'A sale', subject: draftSubject(memo.draftId), takes, memo };
  return holdForTap('recordSale', { body }, options);
}

/** Ends a draft as a sale. With a connection it goes at once, and with none it waits for her tap. */
export function makeSale(sale: SaleToKeep): AppThunk<Promise<boolean>> {
  const { draft, handed } = sale.memo;
  return (dispatch, getState) => {
    const isMade = selectSales(getState()).some(({ memo, state }) => memo.draftId === draft.id && state !== 'sent');
    if (isMade) return Promise.resolve(true);
    const { offline } = getState().connection;
    dispatch(forgetQuietSales());
    const stored = dispatch(keepSale({ ...sale, memo: { ...sale.memo, sentAtOnce: !offline } }));
    dispatch(draftDropped(draft.id));
    dispatch(saleWentAhead(draft));
    for (const each of handed) dispatch(tenderUsed(each));
    if (!offline) void dispatch(release([sale.key]));
    return stored;
  };
}

/** Her one tap, for sales and noted payments alike. */
export function recordReadySales(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(release(getState().outbox.entries.flatMap(({ key, state }) => (state === 'ready' ? [key] : []))));
}

/** Drops a sale or a payment that has not left the phone. False if it has. */
export function dropUnsent(key: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isThere = getState().outbox.entries.some((entry) => entry.key === key && isUnsent(entry));
    if (isThere) dispatch(entriesDropped([key]));
    return isThere;
  };
}

/** Forgets the sales that were sent at once and recorded with nothing to tell her. */
function forgetQuietSales(): AppThunk {
  return (dispatch, getState) => {
    const quiet = selectSales(getState()).filter(isQuiet);
    if (quiet.length > 0) dispatch(entriesDropped(quiet.map(({ key }) => key)));
  };
}
