import type { ArrivalInput, Covered } from '@direct-sales/contract';
import { arrivalByProduct, fillInCost, formatMoney, groupBy } from '@direct-sales/domain';
import { latestArrival, receive, shelveArrival, takeBackArrival, unplaceLines } from '@direct-sales/domain';
import { describeArrival, refundExcess, unshelveArrival } from '@direct-sales/domain';
import type { Claim, Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { found } from '../../errors';
import { newId } from '../../ids';
import { iso } from '../../time';
import { findHeads } from '../orders/many-orders';
import { findOrders, loadOrder } from '../orders/order-rows';
import { assertWithinLimit } from '../orders/pricing';
import { saveOrder } from '../orders/save-order';
import { awaitFirstCost } from '../stock/first-cost';
import { aroundArrival } from '../stock/history';
import { changeShelves } from '../stock/shelves';

/** Saves a wholesale order whose total may have changed, with the refund that this leaves due to her. */
function saveBilled(tx: Transaction, before: Order, after: Order, event: string): Promise<Order> {
  assertWithinLimit(after.totalCents);
  const total = after.totalCents === before.totalCents ? '' : `. The total is now ${formatMoney(after.totalCents)}`;
  return saveOrder(tx, before, refundExcess(after, { at: iso(tx.now), newId }), event + total);
}

async function whoIsCovered(
  tx: Transaction,
  waits: { claim: Claim; name: string; short: number }[],
): Promise<Covered[]> {
  const covered = waits.filter(({ claim, short }) => claim.short < short);
  const orders = await findHeads(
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

/** Puts a wholesale order's latest arrival on the shelves, saves the order, and says whose wait that ended. */
async function shelve(tx: Transaction, before: Order, after: Order): Promise<{ order: Order; covered: Covered[] }> {
  const arrival = found(latestArrival(after), 'arrival');
  const parts = arrivalByProduct(after, arrival);
  let waits: Parameters<typeof whoIsCovered>[1] = [];
  const { shelves } = await changeShelves(
    tx,
    parts.keys(),
    ({ all, of }) => {
      waits = all.flatMap(({ claims, name }) => claims.map((claim) => ({ claim, name, short: claim.short })));
      parts.forEach((own, productId) => shelveArrival(of(productId), own));
    },
    { order: after },
  );
  await awaitFirstCost(tx, after.id, shelves);

  // A first cost has also been filled in on this order as it was stored.
  const costed = shelves.reduce(
    (order, { productId, firstCostCents }) =>
      firstCostCents === undefined ? order : fillInCost(order, productId, firstCostCents),
    after,
  );
  const order = await saveBilled(tx, before, costed, describeArrival(after, arrival));
  return { order, covered: await whoIsCovered(tx, waits) };
}

export async function receiveOrder(
  tx: Transaction,
  id: string,
  { lines, closeShort }: ArrivalInput,
): Promise<Order & { covered: Covered[] }> {
  const before = await loadOrder(tx, id);
  const { order, covered } = await shelve(tx, before, receive(before, lines, iso(tx.now), closeShort));
  return { ...order, covered };
}

export async function closeShort(tx: Transaction, before: Order): Promise<Order> {
  return (await shelve(tx, before, receive(before, [], iso(tx.now), true))).order;
}

/** P14: reverses a wholesale order's latest arrival or its closing, by new moves. */
export async function undoArrival(tx: Transaction, before: Order): Promise<Order> {
  const { order, arrival } = takeBackArrival(before);
  const parts = arrivalByProduct(before, arrival);
  const dropshipOrders = await findOrders(
    tx,
    before.lines.flatMap(({ shipTo }) => shipTo?.orderId ?? []),
  );
  await changeShelves(
    tx,
    parts.keys(),
    async ({ of }) => {
      for (const [productId, own] of parts) {
        const around = await aroundArrival(tx, productId, before.id, Date.parse(arrival.at));
        unshelveArrival(of(productId), own, dropshipOrders, around);
      }
    },
    { order },
  );
  return saveBilled(tx, before, order, `Undone: ${describeArrival(before, arrival)}`);
}

/** Gives a cancelled wholesale order's units back to the cart. */
export async function unplace(tx: Transaction, { lines }: Order): Promise<void> {
  const byProduct = groupBy(lines, (line) => line.productId);
  await changeShelves(tx, byProduct.keys(), ({ of }) =>
    byProduct.forEach((own, productId) => unplaceLines(of(productId), own)),
  );
}
