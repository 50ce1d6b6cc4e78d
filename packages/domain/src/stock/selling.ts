import { partsOf } from '../catalog';
import { Conflict } from '../errors';
import { scale, sumOf } from '../money';
import type { StockFootprint } from '../orders/footprint';
import { dueQty } from '../orders/lines';
import type { Order, OrderLine } from '../orders/model';
import { countOf } from '../text';
import { moveInThePast, moveStock, type PastHolding } from './ledger';
import type { StockEntry } from './moves';
import { freeOf, handOut, owedOf, type Claim, type Shelf, type Stock } from './shelf';

export interface Shortage {
  lineId: string;
  name: string;
  wanted: number;
  available: number;
}

type Sellable = Pick<OrderLine, 'productId' | 'components' | 'name' | 'fulfillment' | 'qty'> & { id: string };

/** The inventory lines that free stock cannot cover. Lines draw on it in turn, a bundle through its components. */
export function findShortages(lines: readonly Sellable[], freeUnits: (productId: string) => number): Shortage[] {
  const used = new Map<string, number>();
  const shortages: Shortage[] = [];
  for (const line of lines.filter(({ fulfillment }) => fulfillment === 'inventory')) {
    const parts = partsOf(line);
    const left = (productId: string): number => freeUnits(productId) - (used.get(productId) ?? 0);
    const available = Math.min(line.qty, ...parts.map((part) => Math.floor(left(part.productId) / part.qty)));
    for (const part of parts) used.set(part.productId, (used.get(part.productId) ?? 0) + available * part.qty);
    if (available < line.qty) shortages.push({ lineId: line.id, name: line.name, wanted: line.qty, available });
  }
  return shortages;
}

/** The shortages of an order that holds no stock yet. */
export function orderShortages(order: Order, freeUnits: (productId: string) => number): Shortage[] {
  const undelivered = order.lines.map((line) => ({ ...line, qty: dueQty(line) }));
  return findShortages(undelivered, freeUnits);
}

export function describeShortage({ name, wanted, available }: Shortage): string {
  return `${name}: ${wanted} wanted, ${available} free.`;
}

export function isOversold({ stock }: Shelf, changes: readonly StockFootprint[]): boolean {
  return sumOf(changes, (change) => change.fromShelf) > freeOf(stock);
}

/** A claim with nothing on it yet. */
export function newClaim(order: Order, lineId: string, dropship: boolean, tag: Claim['tag']): Claim {
  return {
    orderId: order.id,
    lineId,
    dropship,
    tag: dropship ? 'customerOrder' : tag,
    priority: order.priority,
    orderNumber: order.number,
    held: 0,
    open: 0,
    short: 0,
    waiting: 0,
    placed: 0,
  };
}

/** The units that a sale can take with no inventory line losing its own: the free ones, and those of open-order lines. */
export function takeableOf({ qty, held, open }: Pick<Stock, 'qty' | 'held' | 'open'>): number {
  return qty - held + open;
}

/**
 * Puts the change in one order's footprint on a product's claims and counters, and has `move` write its ledger entries.
 * It gives the open-order units that were bought for the order and that it does not want just now, which must not enter
 * the cart again if it comes to want them.
 */
export function applyFootprint(
  shelf: Shelf,
  order: Order,
  changes: readonly StockFootprint[],
  tag: Claim['tag'],
  move: () => void,
): number {
  const { stock } = shelf;
  const owedBefore = owedOf(stock);
  const claims = new Map(shelf.claims.map((claim) => [`${claim.lineId} ${claim.dropship}`, claim]));
  const opened: Claim[] = [];
  let bought = order.alreadyBought?.[shelf.productId] ?? 0;

  for (const change of changes) {
    let claim = claims.get(`${change.lineId} ${change.dropship}`);
    if (!claim) shelf.claims.push((claim = newClaim(order, change.lineId, change.dropship, tag)));
    if (change.delivered > 0 && claim.short > claim.open + change.open) {
      throw new Conflict('notHereYet', `${shelf.name}: ${countOf(claim.short, 'unit')} must arrive before delivery.`);
    }
    claim.priority = order.priority;
    claim.held += change.held;
    claim.open += change.open;
    if (change.open > 0) opened.push(claim);

    // Units that are no longer wanted leave the cart first, and then the placed order's list of buyers.
    const covered = change.dropship ? 0 : Math.min(bought, Math.max(0, change.wanted));
    const waiting = claim.waiting + change.wanted - covered;
    if (!change.dropship) bought += Math.max(0, -waiting) - covered;
    claim.waiting = Math.max(0, waiting);
    claim.placed = Math.max(0, claim.placed + Math.min(0, waiting));

    stock.held += change.held;
    stock.open += change.open;
    stock.undelivered += change.undelivered;
    stock.handedOver += change.handedOver;
  }
  move();

  // The sale that makes a shortage bears it, wherever its order stands in the queue.
  handOut(
    owedOf(stock) - owedBefore,
    opened.reverse(),
    (claim) => claim.open - claim.short,
    (claim, units) => (claim.short += units),
  );
  return bought;
}

/** A sale that is recorded after the event, as one product sees it. */
export interface PastSale {
  then: PastHolding;
  /** The item's first count since, which saw that the units handed over were gone. */
  count: { at: number; entry: StockEntry; costMills: number | null } | undefined;
}

/**
 * P11, P13: takes units off the shelf as of a past time. Those that were handed over are a fact: a later count has
 * already taken them off, or else the books are corrected for any that they lack. It gives that correction.
 */
export function sellLate(
  shelf: Shelf,
  { then, count }: PastSale,
  units: number,
  cents: number,
  handed: number,
): number {
  const lacking = count ? handed : Math.min(handed, Math.max(0, units - takeableOf(shelf.stock)));
  const found = { delta: lacking, valueCents: units > 0 ? scale(cents, lacking, units) : 0 };
  moveInThePast(shelf, then, () => {
    if (lacking > 0) {
      const note = count
        ? 'The count saw these gone, and their sale was recorded later'
        : 'Sold more than the books had';
      const entry = count?.entry ?? 'correction';
      moveStock(shelf, { kind: 'adjust', entry, cause: 'correction', ...found, note, dated: count ?? then });
    }
    moveStock(shelf, { kind: 'sale', entry: 'sale', delta: -units, valueCents: 0 - cents, dated: then });
  });
  return count ? 0 : lacking;
}
