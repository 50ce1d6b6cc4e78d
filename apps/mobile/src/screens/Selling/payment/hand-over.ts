import { dueQty, type Order } from '@direct-sales/domain';

/** The units from her own shelf that the customer has still to get. */
export function handOverLines({ kind, lines }: Order): { lineId: string; qty: number }[] {
  if (kind === 'wholesale') return [];
  return lines
    .filter((line) => line.fulfillment === 'inventory' && dueQty(line) > 0)
    .map((line) => ({ lineId: line.id, qty: dueQty(line) }));
}
