import type { InventoryItem } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { useCopiedRows, usePages, useRead, type Pages } from '../../store';
import type { ItemQuery } from './use-inventory';

export const SORTS = { name: 'Name', qty: 'Quantity', value: 'Value', pace: 'How fast it sells' };
export type Sort = keyof typeof SORTS;

interface SortedItems {
  pages: Pages<InventoryItem>;
  /** The figure that an item is ranked by, where its row does not show that anyway. */
  rankOf: (item: InventoryItem) => string | undefined;
}

const worthOf = ({ qty, costCents }: InventoryItem): number => Math.max(0, qty) * (costCents ?? 0);

/** Her items by name, or with the most first. Ties stay in the order of their names. */
export function useSortedItems(query: ItemQuery, sort: Sort): SortedItems {
  const byName = usePages('listInventory', { query });
  const all = useCopiedRows('listInventory', sort === 'name' ? null : query);
  const sales = useRead('getUnitsSold', sort === 'pace' ? {} : null);
  if (sort === 'name') return { pages: byName, rankOf: () => undefined };

  const sold = new Map(sales.data?.sold.map(({ productId, qty }) => [productId, qty]));
  const soldOf = ({ productId }: InventoryItem): number => sold.get(productId) ?? 0;
  const measure = { qty: ({ qty }: InventoryItem) => qty, value: worthOf, pace: soldOf }[sort];
  const items = all ?? byName.data;
  // As many as the list by name has reached, so that this one comes page by page too.
  const sorted = {
    ...byName,
    data: items && [...items].sort((a, b) => measure(b) - measure(a)).slice(0, byName.data?.length),
  };
  const rankOf = (item: InventoryItem): string | undefined =>
    ({
      qty: undefined,
      value:
        worthOf(item) > 0
          ? `About ${formatMoney(Math.round(worthOf(item) / 100) * 100).slice(0, -3)} at cost`
          : undefined,
      pace: `${soldOf(item) || 'None'} sold in ${(sales.data?.days ?? 0) / 7} weeks`,
    })[sort];
  return { pages: sort === 'pace' && !sales.data ? { ...sorted, ...sales, data: undefined } : sorted, rankOf };
}
