import { randomId } from '../../device/random-id';
import { sendWaiting } from '../outbox/sending';
import { entriesPut } from '../outbox/slice';
import { serverNow, storeNow, type AppThunk } from '../thunk';
import { countEntry } from './entry';
import { walkEntriesRemoved, type Count } from './slice';

/** Stamps a count with its key and the moment at which she made it. */
export function makeCount({ productId, name }: Pick<Count, 'productId' | 'name'>, counted: number): AppThunk<Count> {
  return (dispatch) => ({
    key: randomId(),
    productId,
    name,
    counted,
    countedAt: new Date(dispatch(serverNow())).toISOString(),
  });
}

/** Where counts are after their first try. `answeredBack` is a refusal or a notice, which the outbox keeps. */
export type Whereabouts = 'onServer' | 'answeredBack' | 'onPhone' | 'inMemory';

/** Puts counts in the outbox, in place of any entry of count mode for the same items. */
export function saveCounts(counts: Count[]): AppThunk<Promise<Whereabouts>> {
  return async (dispatch, getState) => {
    const inOrder = [...counts].sort((a, b) => a.countedAt.localeCompare(b.countedAt));
    dispatch(entriesPut(inOrder.map(countEntry)));
    dispatch(walkEntriesRemoved(counts.map(({ productId }) => productId)));
    const stored = await dispatch(storeNow());
    await dispatch(sendWaiting());

    const keys = new Set(counts.map(({ key }) => key));
    const left = getState().outbox.entries.filter(({ key }) => keys.has(key));
    if (left.some(({ state }) => state === 'waiting')) return stored ? 'onPhone' : 'inMemory';
    return left.length > 0 ? 'answeredBack' : 'onServer';
  };
}
