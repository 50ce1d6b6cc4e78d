import type { CartTag } from '../orders/model';
import { scale, sumOf } from '../money';

/** One product's counters. */
export interface Stock {
  /** Unsold units, held ones included. It equals the sum of the item's moves. */
  qty: number;
  minQty: number;
  held: number;
  /** Paid units that are not delivered yet, owed ones included. */
  undelivered: number;
  /** Units in hand-over carts that are not paid yet. */
  handedOver: number;
  incoming: number;
  /** Open-order units waiting in the wholesale cart. */
  waiting: number;
  /** The `minStock` units in the wholesale cart. */
  refillQty: number;
  /** How many of the `minStock` units she has chosen to do without, until the quantity or minimum changes. */
  refillSkip: number;
  manualQty: number;
  /** The moving average cost in thousandths of a cent; null until the first arrival. */
  costMills: number | null;
  /** When the latest count was made. */
  countedAt: number | null;
}

/** What one line of a customer's order has reserved, or is waiting for, of one product. */
export interface Claim {
  orderId: string;
  lineId: string;
  dropship: boolean;
  tag: Extract<CartTag, 'customerOrder' | 'partyOwed'>;
  /** The order's place in the fulfillment queue: its group, then its age. */
  priority: number;
  orderNumber: number;
  held: number;
  /** Undelivered open-order units, of which `short` are not here yet. */
  open: number;
  short: number;
  /** Units to buy for it: still in the wholesale cart, or on a placed wholesale order. */
  waiting: number;
  placed: number;
}

/** A product's stock with the claims on it. The functions of this folder change a shelf in place. */
export interface Shelf {
  productId: string;
  name: string;
  wholesaleCents: number;
  discontinued: boolean;
  stock: Stock;
  claims: Claim[];
}

export const EMPTY_STOCK: Readonly<Stock> = {
  qty: 0,
  minQty: 0,
  held: 0,
  undelivered: 0,
  handedOver: 0,
  incoming: 0,
  waiting: 0,
  refillQty: 0,
  refillSkip: 0,
  manualQty: 0,
  costMills: null,
  countedAt: null,
};

export const MILLS_PER_CENT = 1000;

type Level = Pick<Stock, 'qty' | 'held'>;

export function freeOf({ qty, held }: Level): number {
  return Math.max(0, qty - held);
}

/** Units that customers have paid for and that are not on the shelf. A held unit stays its buyer's. */
export function owedOf({ qty, held }: Level): number {
  return Math.max(0, held - qty);
}

/** The units that bring an item back to its minimum, before any that she skips. */
export function refillNeed(stock: Pick<Stock, 'minQty' | 'qty' | 'incoming' | 'waiting'>): number {
  return Math.max(0, stock.minQty - stock.qty - stock.incoming - stock.waiting);
}

export function unitCostMills(shelf: Pick<Shelf, 'wholesaleCents'> & { stock: Pick<Stock, 'costMills'> }): number {
  return shelf.stock.costMills ?? shelf.wholesaleCents * MILLS_PER_CENT;
}

export function costOfUnits(costMills: number, qty: number): number {
  return scale(costMills, qty, MILLS_PER_CENT);
}

export function moveStock({ stock }: Shelf, delta: number): void {
  stock.qty += delta;
  if (delta !== 0) stock.refillSkip = 0;
}

export function setMinimum({ stock }: Shelf, minQty: number): void {
  if (minQty !== stock.minQty) stock.refillSkip = 0;
  stock.minQty = minQty;
}

/** Hands out `units` to the items in turn, each up to its room, and returns what is left over. */
export function handOut<T>(
  units: number,
  items: readonly T[],
  roomOf: (item: T) => number,
  give: (item: T, units: number) => void,
): number {
  let left = Math.max(0, units);
  for (const item of items) {
    const share = Math.min(left, roomOf(item));
    if (share <= 0) continue;
    give(item, share);
    left -= share;
  }
  return left;
}

/** The claims on her own stock, in the order in which arrivals cover them. */
export function queuedClaims({ claims }: Shelf): Claim[] {
  return claims
    .filter((claim) => !claim.dropship)
    .sort((a, b) => a.priority - b.priority || a.orderNumber - b.orderNumber);
}

/**
 * Recomputes all that follows from a shelf's quantity and claims: who is short, what must be in the wholesale cart for
 * them, and the refill. Every change to a shelf ends here.
 */
export function rebalance(shelf: Shelf): void {
  const { stock } = shelf;
  const queue = queuedClaims(shelf);
  const lastFirst = [...queue].reverse();
  stock.held = sumOf(queue, (claim) => claim.held);

  for (const claim of queue) claim.short = Math.min(claim.short, claim.open);
  const unassigned = owedOf(stock) - sumOf(queue, (claim) => claim.short);
  handOut(
    -unassigned,
    queue,
    (claim) => claim.short,
    (claim, units) => (claim.short -= units),
  );
  handOut(
    unassigned,
    lastFirst,
    (claim) => claim.open - claim.short,
    (claim, units) => (claim.short += units),
  );

  handOut(
    owedOf(stock) - stock.incoming - sumOf(queue, (claim) => claim.waiting),
    lastFirst,
    (claim) => claim.short - claim.waiting,
    (claim, units) => {
      claim.waiting += units;
      claim.placed = Math.max(0, claim.placed - units);
    },
  );

  stock.waiting = sumOf(queue, (claim) => claim.waiting);
  stock.refillQty = shelf.discontinued ? 0 : Math.max(0, refillNeed(stock) - stock.refillSkip);
  shelf.claims = shelf.claims.filter((claim) => claim.held + claim.open + claim.waiting + claim.placed > 0);
}
