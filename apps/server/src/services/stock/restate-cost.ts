import { cameUnpriced, isSettling, replayMoves, restateDropship, withArrivalsCost } from '@direct-sales/domain';
import { groupBy, withShelfCost, type Order, type Replay, type RightCost, type Shelf } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { StockMoveRow } from '../../db/tables/stock';
import { newId } from '../../ids';
import { inBatches } from '../imports/batches';
import { findOrders } from '../orders/order-rows';
import { storeRecosted } from './first-cost';
import { selectMoves } from './history';
import { changeShelves } from './shelves';

/** The wholesale orders whose units took the item's cost. Those that came free are not among them. */
async function unpricedOrders(tx: Transaction, productId: string, moves: StockMoveRow[]): Promise<Set<string>> {
  const arrivals = moves.filter(({ kind, valueCents }) => kind === 'arrival' && valueCents !== 0);
  const unpriced = new Set<string>();
  for await (const ids of inBatches([...new Set(arrivals.flatMap(({ refId }) => refId ?? []))])) {
    for (const order of (await findOrders(tx, ids)).values())
      if (cameUnpriced(order, productId)) unpriced.add(order.id);
  }
  return unpriced;
}

async function storeReplay(tx: Transaction, moves: StockMoveRow[], { steps }: Replay<StockMoveRow>): Promise<void> {
  for (const { at, id } of moves.filter(isSettling))
    await tx.delete('stockMoves').where('at', '=', at).where('id', '=', id).execute();
  const blank = { cause: null, counted: null, note: null, loanId: null, contactId: null, partyId: null };
  const rows = steps.flatMap(({ move, valueCents, costMills, settling }) => [
    ...(valueCents === move.valueCents && costMills === move.costMills ? [] : [{ ...move, valueCents, costMills }]),
    ...settling.map(({ kind, entry, delta, valueCents }) => {
      return { ...move, ...blank, id: newId(), kind, entry, delta, valueCents, costMills };
    }),
  ]);
  await tx.upsert('stockMoves', ['at', 'id'], rows, ['valueCents', 'costMills']);
}

/** The orders that have any of these products on them, by itself or in a bundle. */
async function orderIdsByProduct(tx: Transaction, productIds: string[]): Promise<Map<string, { orderId: string }[]>> {
  const lines = await tx.find('orderLines', 'productId', productIds);
  return groupBy([...lines, ...(await tx.find('orderParts', 'productId', productIds))], (row) => row.productId);
}

async function restate(tx: Transaction, shelf: Shelf, rightCost: RightCost, orderIds: string[]): Promise<boolean> {
  const { productId } = shelf;
  // Its past has no cost yet, so none that is wrong.
  if (shelf.stock.costMills === null || shelf.firstCostCents !== undefined) return false;
  const moves = await selectMoves(tx, productId).selectAll().orderBy('at').orderBy('id').execute();
  const replay = replayMoves(shelf, moves, rightCost, await unpricedOrders(tx, productId, moves));
  if (replay) {
    await storeReplay(tx, moves, replay);
    shelf.stock.valueCents = replay.stock.valueCents;
    shelf.stock.costMills = replay.stock.costMills;
  }

  function recosted(order: Order): Order {
    const lot = replay?.lots.get(order.id);
    if (order.kind === 'wholesale') return lot ? withArrivalsCost(order, productId, lot.valueCents) : order;
    return restateDropship(lot ? withShelfCost(order, productId, 0 - lot.valueCents) : order, productId, rightCost);
  }
  const putBacks = groupBy(
    replay?.steps.filter(({ move }) => move.kind === 'putBack') ?? [],
    ({ move }) => move.refId ?? '',
  );
  for await (const ids of inBatches(orderIds)) {
    for (const before of (await findOrders(tx, ids)).values()) {
      const own = putBacks.get(before.id) ?? [];
      const changes = own.map(({ move, valueCents }) => ({ at: move.at, cents: valueCents - move.valueCents }));
      await storeRecosted(tx, before, recosted(before), changes);
    }
  }
  return replay !== null;
}

/** S16: replaces mistaken costs in some items' past moves, their orders and the sales ledger. Gives the items revalued. */
export async function restateCosts(tx: Transaction, rightCosts: Map<string, RightCost>): Promise<string[]> {
  const revalued: string[] = [];
  const orders = await orderIdsByProduct(tx, [...rightCosts.keys()]);
  await changeShelves(tx, rightCosts.keys(), async ({ of }) => {
    for (const [productId, rightCost] of rightCosts) {
      const orderIds = new Set(orders.get(productId)?.map(({ orderId }) => orderId));
      if (await restate(tx, of(productId), rightCost, [...orderIds])) revalued.push(productId);
    }
  });
  return revalued;
}
