import type { InventoryItem } from '@direct-sales/contract';
import type { InventoryFilter } from '../../navigation/params/inventory';
import { callRoute, useAppDispatch } from '../../store';

/** Fetches every item that a search and filter find, however few of them the list has drawn. */
export function useEveryItem(
  q: string | undefined,
  filter: InventoryFilter | undefined,
): () => Promise<InventoryItem[]> {
  const dispatch = useAppDispatch();
  return async () => {
    const items: InventoryItem[] = [];
    let cursor: string | undefined;
    do {
      const query = { q, ...(filter && { [filter]: true }), limit: 200, cursor };
      const page = await dispatch(callRoute('listInventory', { query }));
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  };
}
