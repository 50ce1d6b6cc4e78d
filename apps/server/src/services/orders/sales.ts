import type { SaleInput } from '@direct-sales/contract';
import { addPayment, addReceivedPayment, countOf, formatMoney, lineById } from '@direct-sales/domain';
import { Conflict, isBareCart, isSameSale, partsOf, place, shortagesOfChange } from '@direct-sales/domain';
import { refundExcess, withProgress, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { iso, MINUTE } from '../../time';
import { merchantOf } from '../payments/merchant';
import { assertTotalIs, newPayment, pastTime } from '../payments/paying';
import { describePayment, withHandOver } from '../payments/settle';
import { loadReports } from '../requests/reports';
import { loadFreeUnits } from '../stock/inventory';
import { makeRoomForLateSale } from '../stock/late-sale';
import { startOrder } from './building';
import { compose } from './composing';
import type { LateSale } from './follower';
import { loadOrder } from './order-rows';
import { saveOrder, stampOf } from './save-order';
import { withShortUnitsOpen } from './ways-out';

/** Units that she promised, and that are not free any more, are ordered for the customer. */
async function withPromisesKept(books: Books, before: Order | null, order: Order, late: LateSale): Promise<Order> {
  const free = await loadFreeUnits(books, order.lines.flatMap(partsOf));
  const shortages = shortagesOfChange(before, order, free);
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

/** The stored cart that a sale finishes. One that has become another sale meanwhile is left as it is. */
async function cartToFinish(
  books: Books,
  orderId: string,
  { lines }: SaleInput,
  late?: LateSale,
): Promise<Order | null> {
  const order = await loadOrder(books, orderId);
  if (isBareCart(order)) return order;
  const moved = `Order #${order.number} is no longer a draft`;
  if (!late) throw new Conflict('orderState', `${moved}.`);
  const fulfillment = books.account.settings.defaultOrderMode;
  if (
    isSameSale(
      order,
      lines.map((line) => ({ ...line, fulfillment: line.fulfillment ?? fulfillment })),
    )
  )
    return order;
  late.notices.push(`${moved}, so this sale is an order of its own. Check that it is not counted twice.`);
  return null;
}

/** What came of selling a cart that was ordered or paid elsewhere meanwhile. */
async function tellOfOverlap(books: Books, before: Order, order: Order, late: LateSale): Promise<void> {
  const overCents = order.refundedCents - before.refundedCents;
  const how = before.paidCents + before.pendingCents > 0 ? 'had a payment' : 'was ordered';
  late.notices.push(`This cart ${how} meanwhile. It is one order, #${order.number}.`);
  if (overCents > 0) {
    const over = formatMoney(overCents);
    late.notices.push(`${over} too much was paid, and is to be refunded. If a payment is there twice, void one.`);
  }
  for (const { amountCents, way } of await loadReports(books, order.id)) {
    const paid = `${formatMoney(amountCents)}${way ? ` by ${way}` : ''}`;
    late.notices.push(`Your customer also reports paying ${paid}. Open the order to record or dismiss that.`);
  }
}

/** A whole sale at once. Its order is built in its final state and stored a single time. */
export async function recordSale(tx: Transaction, input: SaleInput): Promise<{ order: Order; notices: string[] }> {
  const { orderId, soldAt, payments, expectedTotalCents, ...entered } = input;
  const late: LateSale | undefined = soldAt ? { at: pastTime(tx, soldAt, 'soldAt'), notices: [] } : undefined;
  const at = iso(late?.at ?? tx.now);
  const cart = orderId ? await cartToFinish(tx, orderId, input, late) : null;
  const overtaken = cart && !isBareCart(cart) ? cart : null;
  if (overtaken) {
    // Her cart cannot have had what was entered since.
    entered.contactId ??= overtaken.contactId;
    entered.address ??= overtaken.address;
    entered.note ??= overtaken.note;
  }
  const start = cart ?? { ...startOrder(tx), createdAt: at };
  const { order: priced, ...loaded } = await compose(tx, start, entered, late);
  checkTotal(expectedTotalCents, priced, late);

  let order = priced.placedAt === null ? place(priced, at) : priced;
  if (late && !order.handOver) order = await withPromisesKept(tx, overtaken, order, late);
  // Recording a $0 sale is her confirming it.
  const tenders =
    order.totalCents === 0 && payments.length === 0 ? [{ method: 'cash', amountCents: 0 } as const] : payments;
  const taken = tenders.map((tender) => newPayment(order, tender, at));
  const add = overtaken ? addReceivedPayment : addPayment;
  for (const payment of taken) order = add(order, payment, merchantOf(tx), stampOf(tx));
  order = withProgress(overtaken ? refundExcess(order, stampOf(tx)) : order, at);

  const steps = taken.map(describePayment);
  if (order.balanceCents > 0) steps.push(`${formatMoney(order.balanceCents)} on account`);
  const event = `${late && tx.now - late.at > MINUTE ? 'Sale recorded afterwards' : 'Sold'}: ${steps.join(', ')}`;
  const done = order.handOver ? withHandOver(order, event, at) : { order, event };
  if (late) await makeRoomForLateSale(tx, cart, done.order, late);
  const saved = await saveOrder(tx, cart, done.order, done.event, { late, ...loaded });
  if (late && overtaken) await tellOfOverlap(tx, overtaken, saved, late);
  return { order: saved, notices: late?.notices ?? [] };
}
