import type { SaleInput } from '@direct-sales/contract';
import { addPayment, countOf, formatMoney, lineById, orderShortages, partsOf } from '@direct-sales/domain';
import { Conflict, isBareCart, place, withProgress, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { iso, MINUTE } from '../../time';
import { merchantOf } from '../payments/merchant';
import { assertTotalIs, newPayment, pastTime } from '../payments/paying';
import { describePayment, withHandOver } from '../payments/settle';
import { loadFreeUnits } from '../stock/inventory';
import { makeRoomForLateSale } from '../stock/late-sale';
import { startOrder } from './building';
import { compose } from './composing';
import type { LateSale } from './follower';
import { loadOrder } from './order-rows';
import { saveOrder } from './save-order';
import { withShortUnitsOpen } from './ways-out';

/** Units that she promised, and that are not free any more, are ordered for the customer. */
async function withPromisesKept(books: Books, order: Order, late: LateSale): Promise<Order> {
  const shortages = orderShortages(order, await loadFreeUnits(books, order.lines.flatMap(partsOf)));
  for (const { lineId, wanted, available } of shortages) {
    const { name } = lineById(order, lineId, 'lines');
    late.notices.push(`${name}: ${countOf(wanted - available, 'unit')} not in stock became open-order.`);
  }
  return withShortUnitsOpen(order, shortages);
}

function checkTotal(seenCents: number | undefined, order: Order, late?: LateSale): void {
  if (seenCents === undefined || seenCents === order.totalCents) return;
  if (!late) return assertTotalIs(seenCents, order);
  late.notices.push(`This sale comes to ${formatMoney(order.totalCents)}, not the ${formatMoney(seenCents)} you saw.`);
}

/** The stored cart that a sale finishes. One that has moved on meanwhile is left as it is. */
async function cartToFinish(books: Books, orderId: string, late?: LateSale): Promise<Order | null> {
  const order = await loadOrder(books, orderId);
  if (isBareCart(order)) return order;
  const moved = `Order #${order.number} is no longer a draft`;
  if (!late) throw new Conflict('orderState', `${moved}.`);
  late.notices.push(`${moved}, so this sale is an order of its own. Check that it is not counted twice.`);
  return null;
}

/** A whole sale at once. Its order is built in its final state and stored a single time. */
export async function recordSale(tx: Transaction, input: SaleInput): Promise<{ order: Order; notices: string[] }> {
  const { orderId, soldAt, payments, expectedTotalCents, ...entered } = input;
  const late: LateSale | undefined = soldAt ? { at: pastTime(tx, soldAt, 'soldAt'), notices: [] } : undefined;
  const at = iso(late?.at ?? tx.now);
  const cart = orderId ? await cartToFinish(tx, orderId, late) : null;
  const start = cart ?? { ...(await startOrder(tx)), createdAt: at };
  const { order: priced, ...loaded } = await compose(tx, start, entered, late);
  checkTotal(expectedTotalCents, priced, late);

  let order = place(late && !priced.handOver ? await withPromisesKept(tx, priced, late) : priced, at);
  // Recording a $0 sale is her confirming it.
  const tenders =
    order.totalCents === 0 && payments.length === 0 ? [{ method: 'cash', amountCents: 0 } as const] : payments;
  for (const tender of tenders) order = addPayment(order, newPayment(order, tender, at), merchantOf(tx));
  order = withProgress(order, at);

  const steps = order.payments.map(describePayment);
  if (order.balanceCents > 0) steps.push(`${formatMoney(order.balanceCents)} on account`);
  const event = `${late && tx.now - late.at > MINUTE ? 'Sale recorded afterwards' : 'Sold'}: ${steps.join(', ')}`;
  const done = order.handOver ? withHandOver(order, event, at) : { order, event };
  if (late) await makeRoomForLateSale(tx, done.order, late);
  return {
    order: await saveOrder(tx, cart, done.order, done.event, { ...loaded, late }),
    notices: late?.notices ?? [],
  };
}
