import { allocate, scale } from '../money';
import type { Order } from '../orders/model';
import { assertStockValue, costOfUnits, MILLS_PER_CENT, settleValue, valueOfUnits } from './ledger';
import type { RightCost } from './line-costs';
import { returnedValue } from './loans';
import type { Move } from './moves';
import { claimTotals, EMPTY_STOCK, type Shelf } from './shelf';

/* S16. A cost that she gave by mistake is taken back by going through the item's ledger again with the right one. */

export interface PastMove extends Pick<Move, 'kind' | 'entry' | 'delta' | 'valueCents'> {
  costMills: number | null;
  refId: string | null;
  loanId: string | null;
}

export interface Replay<Row> {
  /** Each move with its new value, and the moves that now have to follow it to keep the sums whole. */
  steps: { move: Row; valueCents: number; costMills: number; settling: Move[] }[];
  /** What the moves of each order or loan now add up to. A delivery at a price is not among them. */
  lots: Map<string, Pick<Move, 'delta' | 'valueCents'>>;
  stock: { valueCents: number; costMills: number };
}

/** Such a move follows from the values before it, so a replay makes its own. */
export function isSettling({ kind, entry }: PastMove): boolean {
  return kind === 'value' && entry !== 'purchase' && entry !== 'used';
}

/** Whether a wholesale order's units of a product came with no price, and so took the item's cost. */
export function cameUnpriced({ lines }: Order, productId: string): boolean {
  const own = lines.filter((line) => line.productId === productId);
  return own.every(({ unitCents, discountCents }) => unitCents === 0 && discountCents === 0);
}

/** A wholesale order whose unpriced arrivals of a product cost this much in all. */
export function withArrivalsCost(order: Order, productId: string, cents: number): Order {
  const own = order.lines.filter((line) => line.productId === productId && line.fulfillment !== 'dropship');
  const ids = new Set(own.map(({ id }) => id));
  const arrived = order.arrivals?.flatMap(({ lines }) => lines.filter(({ lineId }) => ids.has(lineId))) ?? [];
  const shares = allocate(
    cents,
    arrived.map(({ qty }) => qty),
  );
  const costs = new Map(arrived.map((each, index) => [each, shares[index]]));
  const arrivals = order.arrivals?.map((arrival) => ({
    ...arrival,
    lines: arrival.lines.map((each) => ({ ...each, costCents: costs.get(each) ?? each.costCents })),
  }));
  return { ...order, arrivals };
}

/**
 * Values an item's moves, oldest first, as if she had given the right costs. What she paid for a delivery stands, except
 * on the `unpriced` orders. Gives null where none of the item's costs was a mistake.
 */
export function replayMoves<Row extends PastMove>(
  item: Omit<Shelf, 'stock' | 'claims' | 'unread' | 'moves'>,
  moves: readonly Row[],
  rightCost: RightCost,
  unpriced: ReadonlySet<string>,
): Replay<Row> | null {
  const stock = { ...EMPTY_STOCK, costMills: 0 };
  const replay: Replay<Row> = { steps: [], lots: new Map(), stock };
  const replaced: number[] = [];
  const beforeDeliveries = new Map<string | null, { costMills: number; ownCost: number }[]>();

  function takeStatedCost({ costMills }: PastMove): void {
    const cents = rightCost(costOfUnits(costMills ?? 0, 1));
    if (cents !== undefined) replaced.push(cents);
    stock.costMills = cents === undefined ? (costMills ?? 0) : cents * MILLS_PER_CENT;
  }

  /** A delivery that is undone leaves the cost as it found it. */
  function followDelivery({ delta, valueCents, refId }: PastMove): void {
    const earlier = beforeDeliveries.get(refId) ?? [];
    if (delta < 0) return void Object.assign(stock, earlier.pop());
    beforeDeliveries.set(refId, [...earlier, { costMills: stock.costMills, ownCost: stock.ownCost }]);
    if (stock.qty <= 0) stock.costMills = scale(valueCents, MILLS_PER_CENT, delta);
    stock.ownCost = 1;
  }

  function valueOf(move: PastMove): number {
    const { kind, delta, refId, valueCents } = move;
    if (kind === 'value') return valueCents;
    if (kind === 'cost') {
      takeStatedCost(move);
      stock.ownCost = 1;
      return stock.qty > 0 ? costOfUnits(stock.costMills, stock.qty) - stock.valueCents : 0;
    }
    if (kind === 'arrival' && !unpriced.has(refId ?? '')) {
      followDelivery(move);
      return valueCents;
    }

    const key = kind === 'adjust' ? null : (move.loanId ?? refId);
    const lot = replay.lots.get(key ?? '') ?? { delta: 0, valueCents: 0 };
    const goesBack = delta * lot.delta < 0 && Math.abs(delta) <= Math.abs(lot.delta);
    // An empty shelf with no cost of its own follows its product's, which only the next move records.
    if (!goesBack && stock.qty === 0 && !stock.ownCost) takeStatedCost(move);
    const cents = goesBack ? returnedValue(lot, Math.abs(delta)) : valueOfUnits(stock, delta);
    if (key) replay.lots.set(key, { delta: lot.delta + delta, valueCents: lot.valueCents + cents });
    return cents;
  }

  for (const move of moves.filter((each) => !isSettling(each))) {
    const { kind, entry, delta } = move;
    const valueCents = valueOf(move);
    assertStockValue(item.name, Math.max(Math.abs(valueCents), Math.abs(stock.valueCents + valueCents)));
    const made: Move[] = [{ kind, entry, delta, valueCents }];
    // The value moves that are left come in pairs that cancel out.
    if (kind !== 'value') {
      stock.qty += delta;
      stock.valueCents += valueCents;
      settleValue({ ...item, stock, claims: [], unread: claimTotals([]), moves: made }, stock.qty - delta);
    }
    replay.steps.push({ move, valueCents, costMills: stock.costMills, settling: made.slice(1) });
  }
  return replaced.length > 0 ? replay : null;
}
