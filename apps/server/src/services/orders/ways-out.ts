import {
  assertAction,
  Conflict,
  isHolding,
  lineById,
  orderShortages,
  partsOf,
  saleObstacle,
  toOpenOrder,
} from '@direct-sales/domain';
import type { Order, Shortage } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { newId } from '../../ids';
import { findForSale } from '../catalog/bundles';
import { resolveCoupons } from '../coupons/coupons';
import { loadFreeUnits } from '../stock/inventory';
import { currentOrder, startOrder } from './building';
import { priceOrder } from './pricing';
import { saveOrder } from './save-order';

/* What the app offers when a payment is refused: for too little stock, and for cash on dropship lines. */

/** Why the units that are short cannot be sold as open-order, or null if they can. */
export async function coverObstacle(books: Books, order: Order, shortages: Shortage[]): Promise<Conflict | null> {
  const products = await findForSale(
    books,
    shortages.map(({ lineId }) => lineById(order, lineId, 'lines').productId),
  );
  const { fulfillmentOptions } = books.account.settings;
  const [obstacle] = [...products.values()].flatMap(
    (each) => saleObstacle(each, 'openOrder', fulfillmentOptions) ?? [],
  );
  return obstacle ? new Conflict(obstacle.code, obstacle.message) : null;
}

export async function coverShortages(tx: Transaction, id: string): Promise<Order> {
  const before = await currentOrder(tx, id);
  assertAction(before, 'pay');
  const free = await loadFreeUnits(tx, before.lines.flatMap(partsOf));
  const shortages = before.kind === 'customer' && !isHolding(before) ? orderShortages(before, free) : [];
  if (shortages.length === 0) return before;
  const obstacle = await coverObstacle(tx, before, shortages);
  if (obstacle) throw obstacle;
  const split = shortages.reduce(
    (order, { lineId, wanted, available }) =>
      toOpenOrder(order, lineById(order, lineId, 'lines'), wanted - available, newId()),
    before,
  );
  return saveOrder(tx, before, (await priceOrder(tx, split)).order, 'Units not in stock became open-order');
}

export async function splitOffDropship(tx: Transaction, id: string): Promise<{ order: Order; dropshipOrder: Order }> {
  const before = await currentOrder(tx, id);
  assertAction(before, 'edit');
  const moved = before.lines.filter((line) => line.fulfillment === 'dropship');
  const kept = before.lines.filter((line) => line.fulfillment !== 'dropship');
  if (moved.length === 0 || kept.length === 0 || before.invoiceId) {
    throw new Conflict('nothingToSplit', 'Only an order with both dropship and other lines can be split.');
  }
  const { order } = await priceOrder(tx, { ...before, lines: kept });

  // A percentage or BOGO coupon serves both orders. An amount comes off once, so it stays where it can still apply.
  const amounts = await amountCodes(tx, order);
  const { order: split } = await priceOrder(tx, {
    ...(await startOrder(tx, before)),
    lines: moved.map((line) => ({ ...line, id: newId() })),
    coupons: before.coupons.filter(({ code }) => !amounts.has(code)),
    creditCents: before.creditCents - order.creditCents,
  });
  return {
    dropshipOrder: await saveOrder(tx, null, split, `Dropship lines moved here from order #${before.number}`),
    order: await saveOrder(tx, before, order, `Dropship lines moved to order #${split.number}`),
  };
}

async function amountCodes(tx: Transaction, order: Order): Promise<Set<string>> {
  const { coupons } = await resolveCoupons(
    tx,
    order.coupons.map(({ code }) => code),
    'customer',
  );
  return new Set(coupons.filter(({ type }) => type === 'amount').map(({ code }) => code));
}
