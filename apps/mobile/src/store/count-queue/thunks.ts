import { ApiError } from '@direct-sales/api-client';
import { randomId } from '../../device/random-id';
import { callRoute, putRead } from '../api/call';
import { serverNow, type AppThunk } from '../thunk';
import { countAnswered, type Count } from './slice';

/** These say nothing of the count itself: the session has ended, or the server wants a pause. */
const TRY_LATER = [401, 408, 429];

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

/** The item's screen shows a waiting count's figure, and must not fall back to the old one before the new one comes. */
function readItemAgain(productId: string): AppThunk<Promise<void>> {
  const request = { params: { productId } };
  return (dispatch) =>
    dispatch(callRoute('getInventoryItem', request)).then(
      (item) => dispatch(putRead('getInventoryItem', request, item)),
      () => undefined,
    );
}

function sendCount({ key, productId, counted, countedAt }: Count): AppThunk<Promise<'answered' | 'failed' | 'stop'>> {
  return async (dispatch, getState) => {
    try {
      const body = { kind: 'count', productId, counted, countedAt } as const;
      const { notice } = await dispatch(callRoute('addStockMove', { body }, { idempotencyKey: key }));
      if (getState().countQueue.waiting.length === 1) await dispatch(readItemAgain(productId));
      dispatch(countAnswered({ key, refused: false, message: notice }));
      return 'answered';
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null || TRY_LATER.includes(error.status)) return 'stop';
      if (!error.isRefusal) return 'failed';
      dispatch(countAnswered({ key, refused: true, message: error.message }));
      return 'answered';
    }
  };
}

/** Sends the waiting counts in order. One that fails on the server holds back only later counts of the same item. */
export function sendWaitingCounts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const heldBack = new Set<string>();
    for (;;) {
      const count = getState().countQueue.waiting.find(({ productId }) => !heldBack.has(productId));
      if (!count) return;
      const outcome = await dispatch(sendCount(count));
      if (outcome === 'stop') return;
      if (outcome === 'failed') heldBack.add(count.productId);
    }
  };
}
