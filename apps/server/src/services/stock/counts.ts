import type { CountInput, StockMove } from '@direct-sales/contract';
import { Conflict, countOf, dueQty, isHolding, isLive, isSold, moveStock, owedOf, partsOf } from '@direct-sales/domain';
import { qtyAfterCount, sumOf, toOpenOrder, type Order, type OrderLine } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { found } from '../../errors';
import { newId } from '../../ids';
import { notify } from '../notifications/notifications';
import { loadOrder, ORDER, toOrder } from '../orders/order-rows';
import { saveOrder } from '../orders/save-order';
import { toMove } from './moves';
import { changeShelves } from './shelves';

interface Lost {
  /** Paid units that turned out not to be there, and are now owed. */
  paidUnits: number;
  notices: string[];
}

type MoveSince = Pick<StockMove, 'delta' | 'kind' | 'refId'>;

function perUnitOf(line: OrderLine, productId: string): number {
  return partsOf(line).find((part) => part.productId === productId)?.qty ?? 0;
}

/** Makes up to `units` of a product on an order's undelivered inventory lines open-order. */
function reopen(order: Order, productId: string, units: number): { order: Order; units: number } {
  const result = { order, units: 0 };
  for (const line of order.lines.filter(({ fulfillment }) => fulfillment === 'inventory')) {
    const perUnit = perUnitOf(line, productId);
    const qty = perUnit ? Math.min(dueQty(line), Math.ceil((units - result.units) / perUnit)) : 0;
    if (qty <= 0 || line.returnedQty > 0) continue;
    result.order = toOpenOrder(result.order, line, qty, newId());
    result.units += qty * perUnit;
  }
  return result;
}

/** Units that a count shows are gone come off the orders that counted on them: holds first, then later sales. */
async function loseUnits(tx: Transaction, productId: string, missing: number, soldSince: string[]): Promise<Lost> {
  const holds = tx.select('claims').select('orderId').where('productId', '=', productId).where('held', '>', 0);
  const holders = (await holds.orderBy('orderNumber', 'desc').execute()).map(({ orderId }) => orderId);
  const lost: Lost = { paidUnits: 0, notices: [] };
  let left = missing;
  for (const orderId of new Set([...holders, ...soldSince])) {
    if (left <= 0) break;
    const before = await loadOrder(tx, orderId);
    const { order, units } = reopen(before, productId, isHolding(before) ? left : 0);
    if (units === 0) continue;
    const notice = `A count did not find ${countOf(units, 'unit')} meant for order #${order.number}, now open-order.`;
    await saveOrder(tx, before, order, notice);
    await notify(tx, 'stockShort', orderId, notice);
    left -= units;
    lost.paidUnits += isSold(order) ? units : 0;
    lost.notices.push(notice);
  }
  return lost;
}

/** The units that orders held at a past time. `since` is the item's moves from then on, latest first. */
async function heldAt(tx: Transaction, productId: string, at: number, since: MoveSince[]): Promise<number> {
  const holding = tx.select('claims').select('orderId').where('productId', '=', productId).where('held', '>', 0);
  const moved = tx.select('stockMoves').where('productId', '=', productId).where('at', '>', at);
  const candidates = holding.union(moved.select('refId as orderId').$castTo<{ orderId: string }>());
  const rows = tx.select('orders').select(ORDER).where('id', 'in', candidates).where('createdAt', '<=', at);

  // An order whose first move since then is not a sale had already taken its units.
  const firstMoves = new Map(since.map(({ refId, kind }) => [refId, kind]));
  const holders = (await rows.execute())
    .map(toOrder)
    .filter(({ id }) => (firstMoves.get(id) ?? 'sale') === 'sale')
    .filter(({ payments }) => payments.some((payment) => isLive(payment) && Date.parse(payment.at) <= at));
  return sumOf(holders, (order) =>
    sumOf(
      order.lines.filter(({ fulfillment }) => fulfillment === 'inventory'),
      (line) => (isSold(order) ? line.qty : dueQty(line)) * perUnitOf(line, productId),
    ),
  );
}

/** Applies a count as of the time it was made. A time in the future is taken as now. */
export async function count(tx: Transaction, input: CountInput): Promise<StockMove & { notice: string | null }> {
  const { productId, counted } = input;
  const at = Math.min(input.countedAt ? Date.parse(input.countedAt) : tx.now, tx.now);
  const [stock] = await tx.find('stock', 'productId', [productId]);
  if (input.countedAt && at < (stock?.countedAt ?? at)) {
    throw new Conflict('countSuperseded', 'A newer count of this item is already saved, so this one changed nothing.');
  }

  const moves = tx.select('stockMoves').select(['delta', 'kind', 'refId']).where('productId', '=', productId);
  const since = input.countedAt ? await moves.where('at', '>', at).orderBy('at', 'desc').execute() : [];
  const level = stock ?? { qty: 0, held: 0 };
  const movedSince = sumOf(since, (move) => move.delta);
  const held = since.length > 0 ? await heldAt(tx, productId, at, since) : level.held;
  const qty = qtyAfterCount({ qty: level.qty - movedSince, held }, counted) + movedSince;

  const missing = owedOf({ ...level, qty }) - owedOf(level);
  const soldSince = since.flatMap(({ kind, refId }) => (kind === 'sale' && refId ? [refId] : []));
  const lost = missing > 0 ? await loseUnits(tx, productId, missing, soldSince) : { paidUnits: 0, notices: [] };

  const result = await changeShelves(
    tx,
    [productId],
    (shelves) => {
      const shelf = shelves.of(productId);
      // Units that were handed over after the count were there, whatever it said: only open-order units can be owed.
      const lowest = shelf.stock.held - owedOf(level) - lost.paidUnits;
      if (qty < lowest) lost.notices.push(`More ${shelf.name} went out since this count than it found. Count again.`);
      moveStock(shelf, Math.max(qty, lowest) - shelf.stock.qty);
      shelf.stock.countedAt = at;
    },
    { evenIfUnchanged: true, move: () => ({ reason: 'adjust', kind: 'count', counted, at, note: input.note ?? null }) },
  );
  return { ...toMove(found(result.moves[0], 'move')), notice: lost.notices.join(' ') || null };
}
