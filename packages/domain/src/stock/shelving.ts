import { Conflict } from '../errors';
import { groupBy } from '../group-by';
import { MAX_QTY } from '../limits';
import { scale, sumOf } from '../money';
import { dueQty } from '../orders/lines';
import type { Arrival, ArrivedLine, Order, OrderLine } from '../orders/model';
import { isSold } from '../orders/progress';
import { countOf } from '../text';
import { moveBuyers } from './buying';
import { reverseMended, type Mended } from './counting';
import { giveFirstCost, MILLS_PER_CENT, moveStock, valueOfUnits } from './ledger';
import { newClaim, takeableOf } from './selling';
import type { Shelf } from './shelf';

/** A part of an arrival, with its line as that arrival left it. */
export interface LineArrival {
  line: OrderLine;
  arrived: ArrivedLine;
}

export function arrivalByProduct(order: Order, arrival: Arrival): Map<string, LineArrival[]> {
  const lines = new Map(order.lines.map((line) => [line.id, line]));
  const parts = arrival.lines.flatMap((arrived) => {
    const line = lines.get(arrived.lineId);
    return line ? [{ line, arrived }] : [];
  });
  return groupBy(parts, ({ line }) => line.productId);
}

const missingOf = ({ arrived }: LineArrival): number => arrived.damagedQty + arrived.shortQty;

/** What one product's part of an arrival amounts to for her shelf. */
function totalsOf(parts: readonly LineArrival[]) {
  const own = parts.filter(({ line }) => line.fulfillment !== 'dropship');
  return {
    good: sumOf(own, ({ arrived }) => arrived.qty),
    missing: sumOf(own, missingOf),
    missingByHand: sumOf(own, (part) => (part.line.tag === 'manual' ? missingOf(part) : 0)),
    costCents: sumOf(own, ({ arrived }) => arrived.costCents ?? 0),
    lostCents: sumOf(own, ({ arrived }) => arrived.lostCents),
  };
}

/** Damaged units that she pays for were bought and lost, without reaching the shelf. */
function bookDamage(shelf: Shelf, cents: number): void {
  if (cents === 0) return;
  moveStock(shelf, { kind: 'value', entry: 'purchase', delta: 0, valueCents: cents });
  moveStock(shelf, { kind: 'value', entry: 'used', cause: 'damaged', delta: 0, valueCents: -cents });
}

/** A price that she paid is the item's first cost, if it has none. Units that came with no price get the item's cost. */
function priceArrivals(shelf: Shelf, arrivals: ArrivedLine[]): void {
  const { stock } = shelf;
  const priced = arrivals.filter(({ qty, costCents }) => qty > 0 && costCents !== null);
  const [first] = priced;
  if (first && stock.costMills === null) giveFirstCost(shelf, scale(first.costCents ?? 0, 1, first.qty));
  if (first) stock.ownCost = 1;
  if (stock.costMills === null) return;
  for (const arrived of arrivals)
    arrived.costCents ??= shelf.wholesaleCents === 0 ? 0 : valueOfUnits(stock, arrived.qty);
}

/** Puts one product's part of an arrival on its shelf, and fills in the cost of units that came with no price. */
export function shelveArrival(shelf: Shelf, parts: readonly LineArrival[]): void {
  const { stock } = shelf;
  priceArrivals(
    shelf,
    parts.flatMap(({ line, arrived }) => (line.fulfillment === 'dropship' ? [] : [arrived])),
  );
  const { good, missing, missingByHand, costCents, lostCents } = totalsOf(parts);
  stock.incoming -= good + missing;
  stock.manualQty = Math.min(MAX_QTY, stock.manualQty + missingByHand);
  const ended = new Set(parts.map(({ line }) => line).filter((line) => dueQty(line) === 0));
  moveBuyers(shelf, [...ended], 'placed', null);

  if (good > 0) {
    if (stock.qty <= 0 && stock.costMills !== null) stock.costMills = scale(costCents, MILLS_PER_CENT, good);
    moveStock(shelf, { kind: 'arrival', entry: 'purchase', delta: good, valueCents: costCents });
  }
  bookDamage(shelf, lostCents);
}

/** Gives a reopened line its buyers back: those of `orders` that still wait, with any units that went back to the cart. */
function restoreBuyers(shelf: Shelf, parts: readonly LineArrival[], orders: Map<string, Order>): void {
  const claims = new Map(shelf.claims.map((claim) => [claim.lineId, claim]));
  for (const own of groupBy(parts, ({ line }) => line.id).values()) {
    const [part] = own;
    let returned = sumOf(own, missingOf);
    for (const buyer of part.line.buyers ?? []) {
      const order = part.line.fulfillment === 'dropship' ? orders.get(buyer.orderId) : undefined;
      let claim = claims.get(buyer.lineId);
      if (
        !claim &&
        order &&
        isSold(order) &&
        order.lines.some((line) => line.id === buyer.lineId && dueQty(line) > 0)
      ) {
        shelf.claims.push((claim = newClaim(order, buyer.lineId, true, 'customerOrder')));
      }
      if (!claim) continue;
      const units = Math.min(returned, claim.waiting, buyer.qty);
      returned -= units;
      claim.waiting -= units;
      if (dueQty(part.line) > 0) claim.placed += units;
      else claim.placed += claim.dropship ? buyer.qty : Math.max(0, Math.min(buyer.qty, claim.open - claim.waiting));
    }
  }
}

/** What an item's ledger says of the time around an arrival. */
export interface AroundArrival {
  /** The cost that an emptied shelf goes back to. */
  costMillsBefore: number | null;
  mended: Mended[];
}

/**
 * P14: takes one product's part of an arrival off its shelf again, with what it cost. Open-order units that are not
 * handed over yet are owed again. `dropshipOrders` are the customer orders that its dropship lines were for.
 */
export function unshelveArrival(
  shelf: Shelf,
  parts: readonly LineArrival[],
  dropshipOrders: Map<string, Order>,
  { costMillsBefore, mended }: AroundArrival,
): void {
  const { stock } = shelf;
  const { good, missing, missingByHand, costCents, lostCents } = totalsOf(parts);
  reverseMended(shelf, -good, mended);
  const takeable = Math.max(0, takeableOf(stock));
  if (good > takeable) {
    const state = `${countOf(good, 'unit')} of ${shelf.name} came, and only ${takeable} can be taken back`;
    const wayOut = 'Cancel or return the orders that have the rest, or leave this delivery and count what you have.';
    throw new Conflict('notEnoughStock', `${state}. ${wayOut}`);
  }
  stock.incoming += good + missing;
  stock.manualQty = Math.max(0, stock.manualQty - missingByHand);
  restoreBuyers(shelf, parts, dropshipOrders);

  if (good > 0) {
    moveStock(shelf, { kind: 'arrival', entry: 'purchase', delta: -good, valueCents: 0 - costCents });
    if (costMillsBefore === null) stock.ownCost = 0;
    else stock.costMills = costMillsBefore;
  }
  bookDamage(shelf, 0 - lostCents);
}
