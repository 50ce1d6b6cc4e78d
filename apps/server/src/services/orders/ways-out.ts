import {
  assertAction,
  Conflict,
  isHolding,
  lineById,
  orderShortages,
  partsOf,
  toOpenOrder,
} from '@direct-sales/domain';
import type { Order, Shortage } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { newId } from '../../ids';
import { findForSale } from '../catalog/bundles';
import { resolveCoupons } from '../coupons/coupons';
import { loadFreeUnits } from '../stock/inventory';
import { createOrder, currentOrder, toLineInput } from './building';
import { describeDiscontinued, FULFILLMENT_NAMES, priceOrder } from './pricing';
import { saveOrder } from './save-order';

/* What the app offers when a payment is refused: for too little stock, and for cash on dropship lines. */

/** Why the units that are short cannot be sold as open-order, or null if they can. */
export async function coverObstacle(books: Books, order: Order, shortages: Shortage[]): Promise<Conflict | null> {
  if (!books.account.settings.fulfillmentOptions.includes('openOrder')) {
    return new Conflict('notOffered', `${FULFILLMENT_NAMES.openOrder} is not among your fulfillment options.`);
  }
  const products = await findForSale(
    books,
    shortages.map(({ lineId }) => lineById(order, lineId, 'lines').productId),
  );
  const gone = [...products.values()].find(({ discontinued }) => discontinued);
  return gone ? new Conflict('discontinued', describeDiscontinued(gone)) : null;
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
  const { contactId, partyId, address, note, handOver, overrides } = before;
  const input = { contactId, partyId, address, note, handOver, ...overrides, lines: moved.map(toLineInput) };
  const started = await createOrder(
    tx,
    { ...input, creditCents: before.creditCents - order.creditCents },
    { linkId: before.linkId },
  );

  // A percentage or BOGO coupon serves both orders. An amount comes off once, so it stays where it can still apply.
  const amounts = await amountCodes(tx, order);
  const coupons = before.coupons.filter(({ code }) => !amounts.has(code));
  const priced = await priceOrder(tx, { ...started, coupons });
  const dropshipOrder = await saveOrder(
    tx,
    started,
    priced.order,
    `Dropship lines moved here from order #${before.number}`,
  );
  return {
    order: await saveOrder(tx, before, order, `Dropship lines moved to order #${started.number}`),
    dropshipOrder,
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
