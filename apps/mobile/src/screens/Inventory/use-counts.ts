import type { InventoryItem } from '@direct-sales/contract';
import { qtyAfterCount } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { storeNow, useAppDispatch, useAppSelector, useIsOffline } from '../../store';
import type { Count } from '../../store/count-queue/slice';

/** An item as it will stand once its waiting count, if it has one, has reached the server. */
export function useCountedItem(item: InventoryItem): { item: InventoryItem; waiting: Count | undefined } {
  const waiting = useAppSelector(({ countQueue }) =>
    countQueue.waiting.findLast(({ productId }) => productId === item.productId),
  );
  return { item: waiting ? { ...item, qty: qtyAfterCount(item, waiting.counted) } : item, waiting };
}

/** Says that queued counts are saved, once they are on the phone's storage and no sooner. */
export function useConfirmStored(): (what: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const offline = useIsOffline();
  return async (what) => {
    if (await dispatch(storeNow()))
      toast(offline ? `${what} saved on this phone` : `${what} saved`, { tone: 'success' });
    else toast('This phone’s storage is full. Keep the app open until the count is sent.', { tone: 'danger' });
  };
}
