import type { OwedItem } from '@direct-sales/contract';
import { sumOf } from '@direct-sales/domain';
import { WALK_UP } from '../../components/order-words';

interface OwedGroup {
  key: string;
  name: string;
  qty: number;
  items: OwedItem[];
}

export function ownerOf({ contactName, orderNumber }: OwedItem): string {
  return contactName ?? `${WALK_UP} #${orderNumber}`;
}

/** What is still owed, gathered by guest or by product, in order of name. */
export function groupOwed(owed: OwedItem[], by: 'guest' | 'product'): OwedGroup[] {
  const groups = new Map<string, { name: string; items: OwedItem[] }>();
  for (const item of owed.filter(({ fulfilled }) => !fulfilled)) {
    const key = by === 'guest' ? (item.contactId ?? item.orderId) : item.productId;
    const name = by === 'guest' ? ownerOf(item) : item.name;
    groups.set(key, { name, items: [...(groups.get(key)?.items ?? []), item] });
  }
  return [...groups]
    .map(([key, group]) => ({ key, ...group, qty: sumOf(group.items, (item) => item.qty) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
