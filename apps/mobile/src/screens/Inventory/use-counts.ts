import type { InventoryItem } from '@direct-sales/contract';
import { countOf, qtyAfterCount } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useAppDispatch, useAppSelector } from '../../store';
import { countIn } from '../../store/counts/entry';
import type { Count } from '../../store/counts/slice';
import { saveCounts } from '../../store/counts/thunks';

/** An item as it will stand once its waiting count, if it has one, has reached the server. */
export function useCountedItem(item: InventoryItem): { item: InventoryItem; waiting: boolean } {
  const waiting = useAppSelector(({ outbox }) =>
    outbox.entries.findLast((entry) => entry.subject === `count/${item.productId}` && entry.state === 'waiting'),
  );
  return { item: waiting ? { ...item, qty: qtyAfterCount(item, countIn(waiting).counted) } : item, waiting: !!waiting };
}

/** Saves counts, and says where they have got to. */
export function useSaveCounts(): (counts: Count[]) => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return (counts) =>
    void dispatch(saveCounts(counts)).then((whereabouts) => {
      const what = counts.length === 1 ? 'Count' : countOf(counts.length, 'count');
      if (whereabouts === 'onServer') toast(`${what} saved`, { tone: 'success' });
      if (whereabouts === 'onPhone') toast(`${what} saved on this phone, and not sent yet`, { tone: 'info' });
      if (whereabouts === 'inMemory')
        toast('This phone’s storage is full. Keep the app open until the count is sent.', { tone: 'danger' });
    });
}
