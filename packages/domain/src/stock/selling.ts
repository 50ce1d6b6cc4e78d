import { partsOf } from '../catalog';
import { Conflict } from '../errors';
import { sumOf } from '../money';
import type { StockFootprint } from '../orders/footprint';
import { dueQty } from '../orders/lines';
import type { Order, OrderLine } from '../orders/model';
import { countOf } from '../text';
import { freeOf, handOut, moveStock, owedOf, type Claim, type Shelf } from './shelf';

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

function claimFor(shelf: Shelf, order: Order, { lineId, dropship }: StockFootprint, tag: Claim['tag']): Claim {
  const found = shelf.claims.find((claim) => claim.lineId === lineId && claim.dropship === dropship);
  if (found) return found;
  const claim: Claim = {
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
  shelf.claims.push(claim);
  return claim;
}

/**
 * Puts the change in one order's footprint on a product's shelf. It gives the open-order units that were bought for the
 * order and that it does not want just now, which must not enter the cart again if it comes to want them.
 */
export function applyFootprint(
  shelf: Shelf,
  order: Order,
  changes: readonly StockFootprint[],
  tag: Claim['tag'],
): number {
  const { stock } = shelf;
  const owedBefore = owedOf(stock);
  const opened: Claim[] = [];
  let bought = order.alreadyBought?.[shelf.productId] ?? 0;

  for (const change of changes) {
    const claim = claimFor(shelf, order, change, tag);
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
    stock.undelivered += change.undelivered;
    stock.handedOver += change.handedOver;
  }
  moveStock(shelf, -sumOf(changes, (change) => change.taken));

  // The sale that makes a shortage bears it, wherever its order stands in the queue.
  handOut(
    owedOf(stock) - owedBefore,
    opened.reverse(),
    (claim) => claim.open - claim.short,
    (claim, units) => (claim.short += units),
  );
  return bought;
}
