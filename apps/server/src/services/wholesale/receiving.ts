import type { Covered } from '@direct-sales/contract';
import { closeWholesale, countOf, dueQty, incomingOf, lineById, receive, receiveLine } from '@direct-sales/domain';
import { sumOf, unplaceLine, type Arrival, type Claim, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { findOrders, loadOrder } from '../orders/order-rows';
import { saveOrder } from '../orders/save-order';
import { changeShelves } from '../stock/shelves';

/** Puts on the shelves what changed between two states of a wholesale order, and says whose wait that ended. */
async function shelve(tx: Transaction, before: Order, after: Order): Promise<Covered[]> {
  const changed = after.lines
    .map((line) => ({ line, was: lineById(before, line.id, 'lines') }))
    .filter(({ line, was }) => dueQty(line) !== dueQty(was));
  let waits: { claim: Claim; name: string; short: number }[] = [];
  await changeShelves(
    tx,
    changed.map(({ line }) => line.productId),
    (shelves) => {
      waits = shelves.all.flatMap(({ claims, name }) => claims.map((claim) => ({ claim, name, short: claim.short })));
      for (const { line, was } of changed) receiveLine(shelves.of(line.productId), was, line);
    },
    { move: () => ({ reason: 'wholesale', kind: 'arrival', refId: after.id, orderNumber: after.number }) },
  );

  const covered = waits.filter(({ claim, short }) => claim.short < short);
  const orders = await findOrders(
    tx,
    covered.map(({ claim }) => claim.orderId),
  );
  return covered.map(({ claim: { orderId, orderNumber, short: stillShort }, name, short }) => ({
    orderId,
    orderNumber,
    contactName: orders.get(orderId)?.contactName ?? null,
    name,
    qty: short - stillShort,
  }));
}

export async function receiveOrder(
  tx: Transaction,
  id: string,
  arrivals: Arrival[],
): Promise<Order & { covered: Covered[] }> {
  const before = await loadOrder(tx, id);
  const after = receive(before, arrivals);
  const covered = await shelve(tx, before, after);
  const [good, damaged] = [sumOf(arrivals, ({ qty }) => qty), sumOf(arrivals, ({ damagedQty = 0 }) => damagedQty)];
  const event = `Received ${countOf(good, 'unit')}${damaged > 0 ? `, and ${damaged} damaged` : ''}`;
  return { ...(await saveOrder(tx, before, after, event)), covered };
}

export async function closeShort(tx: Transaction, before: Order): Promise<Order> {
  const after = closeWholesale(before);
  await shelve(tx, before, after);
  const short = sumOf(before.lines, incomingOf);
  return saveOrder(tx, before, after, short > 0 ? `Closed ${countOf(short, 'unit')} short` : 'Closed');
}

/** Gives a cancelled wholesale order's units back to the cart. */
export async function unplace(tx: Transaction, { lines }: Order): Promise<void> {
  await changeShelves(
    tx,
    lines.map((line) => line.productId),
    (shelves) => lines.forEach((line) => unplaceLine(shelves.of(line.productId), line)),
  );
}
