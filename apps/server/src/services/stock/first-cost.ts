import {
  assertStockValue,
  figuresChange,
  fillInCost,
  groupBy,
  ledgerFigures,
  MILLS_PER_CENT,
  sumOf,
  type Order,
  type Shelf,
} from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../db/books';
import { newId } from '../../ids';
import { inBatches } from '../imports/batches';
import { followLines } from '../orders/line-rows';
import { findOrders, storeOrder } from '../orders/order-rows';
import { saleTaxOf } from '../orders/tax';
import { selectMoves } from './history';

/** Notes that an order has had to do with any of these items whose cost is still unknown. */
export function awaitFirstCost(tx: Transaction, orderId: string, shelves: readonly Shelf[]): Promise<void> {
  const rows = shelves
    .filter(({ stock }) => stock.needsCost)
    .map(({ productId }) => ({ productId, orderId, at: tx.now }));
  return tx.upsert('uncostedOrders', ['productId', 'orderId'], rows);
}

/** How much more the units that came back at some time are now worth. */
interface PutBack {
  at: number;
  cents: number;
}

/** The cost of a sale goes on the sale's day, and that of units which came back later comes off on theirs. */
async function costSale(tx: Transaction, before: Order, after: Order, putBacks: PutBack[]) {
  const soldAt = after.paidAt ?? after.writtenOffAt;
  if (after.kind !== 'customer' || soldAt === null) return;
  const at = Date.parse(soldAt);
  const later = putBacks.filter((putBack) => putBack.at > at);
  const { costCents: keptCents, dropshipCents } = figuresChange(ledgerFigures(before), ledgerFigures(after));
  const entries = [
    { at, costCents: keptCents + sumOf(later, ({ cents }) => cents), dropshipCents },
    ...later.map((putBack) => ({ at: putBack.at, costCents: -putBack.cents, dropshipCents: 0 })),
  ];
  const blank = { orderId: after.id, partyId: after.partyId, orders: 0, goodsCents: 0, taxCents: 0, shippingCents: 0 };
  await tx.insert(
    'sales',
    entries
      .filter(({ costCents }) => costCents !== 0)
      .map((entry) => ({ id: newId(), ...blank, ...saleTaxOf(after), ...entry })),
  );
}

/** Stores a past order whose costs alone have changed, and brings the sales ledger in line. */
export async function storeRecosted(tx: Transaction, before: Order, after: Order, putBacks: PutBack[]): Promise<void> {
  if (after !== before) {
    await storeOrder(tx, before, after);
    await followLines(tx, before, after, {});
  }
  await costSale(tx, before, after, putBacks);
}

/** S12: puts an item's first cost into its past moves, its orders and the sales ledger, where it was unknown. */
export async function fillInPast(tx: Transaction, { productId, name }: Shelf, costCents: number): Promise<void> {
  const unknown = selectMoves(tx, productId).where('costMills', 'is', null);
  const largest = await unknown.select(sql<number | null>`max(abs(delta))`.as('units')).executeTakeFirst();
  assertStockValue(name, (largest?.units ?? 0) * costCents);
  const moves = await unknown.select(['refId', 'at', 'delta']).where('kind', '=', 'putBack').execute();
  const putBacks = groupBy(moves, ({ refId }) => refId ?? '');
  await tx
    .update('stockMoves')
    .set({ valueCents: sql`"valueCents" + delta * ${costCents}`, costMills: costCents * MILLS_PER_CENT })
    .where('productId', '=', productId)
    .where('costMills', 'is', null)
    .execute();

  const waiting = await tx.find('uncostedOrders', 'productId', [productId]);
  for await (const ids of inBatches(waiting.map(({ orderId }) => orderId))) {
    for (const before of (await findOrders(tx, ids)).values()) {
      const after = fillInCost(before, productId, costCents);
      const own = (putBacks.get(after.id) ?? []).map(({ at, delta }) => ({ at, cents: delta * costCents }));
      await storeRecosted(tx, before, after, own);
    }
  }
  await tx.delete('uncostedOrders').where('productId', '=', productId).execute();
}
