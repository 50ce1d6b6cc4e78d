import { assertAction, Conflict, dropshipToOpenOrder, isHolding, lineById, orderShortages } from '@direct-sales/domain';
import { partsOf, saleObstacle, splitDropship, toOpenOrder, type Order, type Shortage } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { newId } from '../../ids';
import { findForSale } from '../catalog/bundles';
import { loadFreeUnits } from '../stock/inventory';
import { currentOrder, saveChange, startOrder } from './building';
import { priceOrder } from './pricing';
import { saveOrder } from './save-order';

/* What the app offers when a payment is refused: for too little stock, and for cash on dropship lines. */

/** Why some lines cannot be sold as open-order, or null if they can. */
export async function coverObstacle(
  books: Books,
  order: Order,
  lines: readonly Pick<Shortage, 'lineId'>[],
): Promise<Conflict | null> {
  const products = await findForSale(
    books,
    lines.map(({ lineId }) => lineById(order, lineId, 'lines').productId),
  );
  const offered = books.account.settings.fulfillmentOptions;
  const [obstacle] = [...products.values()].flatMap((product) => saleObstacle(product, 'openOrder', offered) ?? []);
  return obstacle ? new Conflict(obstacle.code, obstacle.message) : null;
}

export function withShortUnitsOpen(start: Order, shortages: readonly Shortage[]): Order {
  return shortages.reduce(
    (order, { lineId, wanted, available }) =>
      toOpenOrder(order, lineById(order, lineId, 'lines'), wanted - available, newId()),
    start,
  );
}

export async function coverShortages(tx: Transaction, id: string): Promise<Order> {
  const before = await currentOrder(tx, id);
  assertAction(before, 'pay');
  const free = await loadFreeUnits(tx, before.lines.flatMap(partsOf));
  const shortages = before.kind === 'customer' && !isHolding(before) ? orderShortages(before, free) : [];
  if (shortages.length === 0) return before;
  const obstacle = await coverObstacle(tx, before, shortages);
  if (obstacle) throw obstacle;
  const { order } = await priceOrder(tx, withShortUnitsOpen(before, shortages));
  return saveOrder(tx, before, order, 'Units not in stock became open-order');
}

export async function makeDropshipOpenOrder(tx: Transaction, id: string): Promise<Order> {
  const before = await currentOrder(tx, id);
  const order = dropshipToOpenOrder(before);
  const turned = before.lines.filter(({ fulfillment }) => fulfillment === 'dropship');
  const obstacle = await coverObstacle(
    tx,
    before,
    turned.map((line) => ({ lineId: line.id })),
  );
  if (obstacle) throw obstacle;
  return saveChange(tx, before, order, 'Dropship items became open-order');
}

export async function splitOffDropship(tx: Transaction, id: string): Promise<{ order: Order; dropshipOrder: Order }> {
  const before = await currentOrder(tx, id);
  const [kept, moved] = splitDropship(before, startOrder(tx, before));
  // The first order gives up its share of credit before the second takes it.
  const order = await saveOrder(tx, before, kept, `Dropship items moved to order #${moved.number}`);
  return {
    order,
    dropshipOrder: await saveOrder(tx, null, moved, `Dropship items moved here from order #${before.number}`),
  };
}
