import { Conflict } from '../errors';
import { MAX_STOCK_CENTS } from '../limits';
import { formatMoney, scale } from '../money';
import type { Move } from './moves';
import type { Shelf, Stock } from './shelf';

/*
 * An item's value is kept in whole cents and changes only by its moves. Units that leave take their share of it, and the
 * last takes what is left, so no cent is made or lost by rounding.
 */

export const MILLS_PER_CENT = 1000;

/** Far above any real shelf, and low enough for every sum to stay exact. */
const MAX_SHELF_QTY = 10 ** 9;

/** An item's units and their cost, now or at a past time. */
export type Holding = Pick<Stock, 'qty' | 'valueCents' | 'costMills'>;

export function costOfUnits(costMills: number, qty: number): number {
  return scale(costMills, qty, MILLS_PER_CENT);
}

/** The average cost, or null if it is unknown. An item with nothing in it and no cost of its own has its product's. */
export function unitCostMills(
  wholesaleCents: number | null,
  stock: Pick<Stock, 'qty' | 'costMills' | 'ownCost' | 'needsCost'>,
): number | null {
  const follows = wholesaleCents !== null && stock.qty === 0 && !stock.ownCost && !stock.needsCost;
  return follows ? wholesaleCents * MILLS_PER_CENT : stock.costMills;
}

export function unitCostCents(...item: Parameters<typeof unitCostMills>): number | null {
  const costMills = unitCostMills(...item);
  return costMills === null ? null : costOfUnits(costMills, 1);
}

/** What is on the shelf is worth. Units that are owed have no value, and take nothing off other items. */
export function worthOf({ qty, valueCents }: Pick<Holding, 'qty' | 'valueCents'>): number {
  return qty > 0 ? Math.max(0, valueCents) : 0;
}

/** What some units are worth at a holding's own cost: negative for units that leave. */
export function valueOfUnits(holding: Holding, delta: number): number {
  const units = Math.abs(delta);
  const averaged = holding.qty <= 0 ? 0 : delta > 0 ? units : Math.min(units, holding.qty);
  const share = averaged > 0 ? scale(worthOf(holding), averaged, holding.qty) : 0;
  const cents = share + costOfUnits(holding.costMills ?? 0, units - averaged);
  return delta < 0 ? 0 - cents : cents;
}

/** Moves units in or out, at the item's own cost unless the move has a value. */
export function moveStock(shelf: Shelf, move: Omit<Move, 'valueCents'> & Partial<Pick<Move, 'valueCents'>>): void {
  const { stock } = shelf;
  const { delta, valueCents = valueOfUnits(stock, delta) } = move;
  stock.qty += delta;
  stock.valueCents += valueCents;
  if (Math.abs(stock.qty) > MAX_SHELF_QTY) {
    throw new Conflict('tooLarge', `That is more ${shelf.name} than the books can hold.`);
  }
  if (delta !== 0) stock.refillSkip = 0;
  if (delta !== 0 && stock.costMills === null) stock.needsCost = 1;
  shelf.moves.push(Object.assign({}, move, { valueCents }));
}

/** Refuses a value past the limit, unless it was further past it before. */
export function assertStockValue(name: string, cents: number, centsBefore = 0): void {
  if (Math.abs(cents) <= Math.max(MAX_STOCK_CENTS, Math.abs(centsBefore))) return;
  const limit = formatMoney(MAX_STOCK_CENTS);
  throw new Conflict('tooLarge', `Your stock of ${name} can be worth at most ${limit}. Check its quantity and cost.`);
}

/** An item as it stood at a past time, for a move that is dated then. */
export interface PastHolding extends Holding {
  at: number;
  /** She has corrected its cost since. */
  revalued: boolean;
}

/** Writes moves that are dated in the past. A cost that she has set since then still stands afterwards. */
export function moveInThePast(shelf: Shelf, { revalued }: PastHolding, move: () => void): void {
  const { stock } = shelf;
  const before = { ...stock };
  move();
  if (!revalued || stock.qty <= 0 || before.qty <= 0) return;
  const valueCents = before.valueCents + valueOfUnits(before, stock.qty - before.qty) - stock.valueCents;
  if (valueCents !== 0) moveStock(shelf, { kind: 'value', entry: 'revaluation', delta: 0, valueCents });
}

/** S12: gives an item whose cost is unknown its first one, which also stands for all its past. */
export function giveFirstCost(shelf: Shelf, costCents: number): void {
  const { stock } = shelf;
  if (stock.needsCost) shelf.firstCostCents = costCents;
  stock.costMills = costCents * MILLS_PER_CENT;
  stock.valueCents = stock.qty * costCents;
  stock.needsCost = 0;
}

/** S11: sets what a unit costs from now on. */
export function correctCost(shelf: Shelf, costCents: number): void {
  const { stock } = shelf;
  if (stock.costMills === null) return giveFirstCost(shelf, costCents);
  const valueCents = stock.qty > 0 ? stock.qty * costCents - stock.valueCents : 0;
  if (valueCents === 0 && stock.costMills === costCents * MILLS_PER_CENT) return;
  stock.costMills = costCents * MILLS_PER_CENT;
  moveStock(shelf, { kind: 'cost', entry: 'revaluation', delta: 0, valueCents });
}

/** What the units left by a change should stand at. Where it ended a shortage, the cost of the new units stands alone. */
function settledValue({ stock, moves }: Shelf, qtyBefore: number): number {
  if (stock.qty === 0) return 0;
  if (stock.qty < 0) {
    const isOwedAgain = moves.some(({ kind, delta }) => kind === 'arrival' && delta < 0);
    return isOwedAgain ? 0 - costOfUnits(stock.costMills ?? 0, -stock.qty) : stock.valueCents;
  }
  const came = qtyBefore < 0 ? moves.find((move) => move.delta > 0) : undefined;
  if (came) return scale(Math.max(0, came.valueCents), stock.qty, came.delta);
  return stock.valueCents < 0 ? costOfUnits(stock.costMills ?? 0, stock.qty) : stock.valueCents;
}

/** Ends a change: books any value that is left without units, and works out the average cost. */
export function settleValue(shelf: Shelf, qtyBefore: number): void {
  const { stock } = shelf;
  if (stock.costMills === null || shelf.moves.length === 0) return;
  const valueCents = settledValue(shelf, qtyBefore) - stock.valueCents;
  const entry = qtyBefore < 0 || stock.qty < 0 ? 'owed' : 'revaluation';
  if (valueCents !== 0) moveStock(shelf, { kind: 'value', entry, delta: 0, valueCents });
  if (stock.qty > 0) stock.costMills = scale(stock.valueCents, MILLS_PER_CENT, stock.qty);
}
