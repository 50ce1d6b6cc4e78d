import { formatMoney, isRequest, place, reopenDebt, writeOff, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { iso } from '../../time';
import { assertTotalIs } from '../payments/paying';
import { withHandOver } from '../payments/settle';
import { assertStillStocked } from './deleted-goods';
import { loadOrder } from './order-rows';
import { priceOrder } from './pricing';
import { saveOrder } from './save-order';

interface Placing {
  expectedTotalCents?: number;
  deliver?: boolean;
}

/** Puts an order on account, or accepts a visitor's request. */
export async function placeOrder(tx: Transaction, id: string, placing: Placing = {}): Promise<Order> {
  const before = await loadOrder(tx, id);
  const { order, products } = await priceOrder(tx, before);
  const placed = place(order, iso(tx.now));
  assertTotalIs(placing.expectedTotalCents ?? order.totalCents, order);
  const event = isRequest(before) ? 'Request accepted' : 'Put on account';
  const done = placing.deliver ? withHandOver(placed, event, iso(tx.now)) : { order: placed, event };
  return saveOrder(tx, before, done.order, done.event, { products });
}

export async function writeOffOrder(tx: Transaction, id: string): Promise<Order> {
  const before = await loadOrder(tx, id);
  return saveOrder(tx, before, writeOff(before, iso(tx.now)), `${formatMoney(before.balanceCents)} written off`);
}

export async function reopenOrder(tx: Transaction, id: string): Promise<Order> {
  const before = await loadOrder(tx, id);
  const order = reopenDebt(before);
  await assertStillStocked(tx, order.lines, 'so this order cannot be opened again');
  return saveOrder(tx, before, order, `Write-off taken back: ${formatMoney(before.writtenOffCents)} is due again`);
}
