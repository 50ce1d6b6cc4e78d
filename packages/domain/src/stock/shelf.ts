import { sumOf } from '../money';
import type { CartTag } from '../orders/model';
import type { Move } from './moves';

/** One product's counters. */
export interface Stock {
  /** Unsold units, held ones included. It equals the sum of the item's moves. */
  qty: number;
  minQty: number;
  held: number;
  /** Paid units that are not delivered yet, owed ones included. */
  undelivered: number;
  /** Those of them that are on open-order lines. */
  open: number;
  /** Units in draft hand-over carts. */
  handedOver: number;
  incoming: number;
  /** Open-order units waiting in the wholesale cart. */
  waiting: number;
  dropshipWaiting: number;
  /** The `minStock` units in the wholesale cart. */
  refillQty: number;
  /** How many of the `minStock` units she has chosen to do without, until the quantity or minimum changes. */
  refillSkip: number;
  manualQty: number;
  /** What `qty` stands at, at cost. It equals the sum of the item's moves, and is below zero for owed units. */
  valueCents: number;
  /** The latest average cost, in thousandths of a cent. Null while the cost is unknown. */
  costMills: number | null;
  /** 1 once an arrival or a correction has set the cost, which then no longer follows the product's. */
  ownCost: number;
  /** 1 where units have moved or sold at an unknown cost, which the first cost will fill in. */
  needsCost: number;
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

/** What some claims add up to. */
export type ClaimTotals = Record<'count' | 'held' | 'open' | 'short' | 'waiting' | 'dropshipWaiting', number>;

/** A product's stock with the claims on it. The functions of this folder change a shelf in place. */
export interface Shelf {
  productId: string;
  name: string;
  wholesaleCents: number | null;
  discontinued: boolean;
  packSize: number | null;
  stock: Stock;
  claims: Claim[];
  /** The claims that were left unread, because the change concerns one order. */
  unread: ClaimTotals;
  /** The ledger entries that the change has made so far. */
  moves: Move[];
  /** The item's first cost, where the change gave one that past moves and orders still lack. */
  firstCostCents?: number;
}

export const EMPTY_STOCK: Readonly<Stock> = {
  qty: 0,
  minQty: 0,
  held: 0,
  undelivered: 0,
  open: 0,
  handedOver: 0,
  incoming: 0,
  waiting: 0,
  dropshipWaiting: 0,
  refillQty: 0,
  refillSkip: 0,
  manualQty: 0,
  valueCents: 0,
  costMills: null,
  ownCost: 0,
  needsCost: 0,
  countedAt: null,
};

type Level = Pick<Stock, 'qty' | 'held'>;

export function freeOf({ qty, held }: Level): number {
  return Math.max(0, qty - held);
}

/** Units that customers have paid for and that are not on the shelf. A held unit stays its buyer's. */
export function owedOf({ qty, held }: Level): number {
  return Math.max(0, held - qty);
}

export function shortOfMinimum(stock: Pick<Stock, 'minQty' | 'qty' | 'incoming' | 'waiting'>): number {
  return Math.max(0, stock.minQty - stock.qty - stock.incoming - stock.waiting);
}

/**
 * S2, S14: the units that bring an item back to its minimum, and the cart's units for her shelf up to whole packs,
 * before any that she skips.
 */
export function refillNeed({
  stock,
  discontinued,
  packSize,
}: Pick<Shelf, 'stock' | 'discontinued' | 'packSize'>): number {
  if (discontinued) return 0;
  const others = stock.waiting + stock.manualQty;
  const pack = packSize ?? 1;
  return Math.ceil((shortOfMinimum(stock) + others) / pack) * pack - others;
}

/** S14: a discontinued item is never low. */
export function isLow(item: Pick<Stock, 'qty' | 'minQty'> & Pick<Shelf, 'discontinued'>): boolean {
  return item.qty < item.minQty && !item.discontinued;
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

export function claimTotals(claims: readonly Claim[]): ClaimTotals {
  return {
    count: claims.length,
    held: sumOf(claims, (claim) => claim.held),
    open: sumOf(claims, (claim) => claim.open),
    short: sumOf(claims, (claim) => Math.min(claim.short, claim.open)),
    waiting: sumOf(claims, (claim) => (claim.dropship ? 0 : claim.waiting)),
    dropshipWaiting: sumOf(claims, (claim) => (claim.dropship ? claim.waiting : 0)),
  };
}

/** Whether a change reaches other orders' claims: a shortage to share out or to end, or owed units to put in the cart. */
export function needsWholeQueue({ stock, claims, unread }: Shelf): boolean {
  if (unread.count === 0) return false;
  const own = claimTotals(claims);
  const owed = owedOf(stock);
  return owed !== unread.short + own.short || owed > stock.incoming + unread.waiting + own.waiting;
}

/**
 * Recomputes all that follows from a shelf's quantity and claims: who is short, what must be in the wholesale cart for
 * them, and the refill. Every change to a shelf ends here.
 */
export function rebalance(shelf: Shelf): void {
  const { stock, unread } = shelf;
  const queue = queuedClaims(shelf);
  const lastFirst = [...queue].reverse();

  for (const claim of queue) claim.short = Math.min(claim.short, claim.open);
  const unassigned = owedOf(stock) - unread.short - sumOf(queue, (claim) => claim.short);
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

  if (shelf.discontinued) {
    stock.manualQty = 0;
    for (const claim of queue) claim.waiting = Math.min(claim.waiting, claim.short);
  }
  handOut(
    owedOf(stock) - stock.incoming - unread.waiting - sumOf(queue, (claim) => claim.waiting),
    lastFirst,
    (claim) => claim.short - claim.waiting,
    (claim, units) => {
      claim.waiting += units;
      claim.placed = Math.max(0, claim.placed - units);
    },
  );

  const own = claimTotals(shelf.claims);
  stock.waiting = unread.waiting + own.waiting;
  stock.dropshipWaiting = unread.dropshipWaiting + own.dropshipWaiting;
  stock.refillQty = Math.max(0, refillNeed(shelf) - stock.refillSkip);
  shelf.claims = shelf.claims.filter((claim) => claim.held + claim.open + claim.waiting + claim.placed > 0);
}
