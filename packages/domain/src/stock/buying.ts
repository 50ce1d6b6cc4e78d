import { Conflict, InvalidInput } from '../errors';
import { groupBy } from '../group-by';
import { MAX_QTY } from '../limits';
import { sumOf } from '../money';
import { dueQty } from '../orders/lines';
import type { CartTag, OrderLine } from '../orders/model';
import { countOf } from '../text';
import { handOut, owedOf, queuedClaims, refillNeed, type Claim, type Shelf, type Stock } from './shelf';

export interface CartNeed {
  tag: CartTag;
  qty: number;
  dropship: boolean;
  buyers: NonNullable<OrderLine['buyers']>;
}

function needOf(tag: CartTag, claims: Claim[], dropship: boolean): CartNeed {
  const buyers = claims.map(({ orderId, lineId, waiting }) => ({ orderId, lineId, qty: waiting }));
  return { tag, qty: sumOf(buyers, (buyer) => buyer.qty), dropship, buyers };
}

/** A product's lines in the wholesale cart: one per reason for her shelf, and one per dropship order. */
export function cartNeeds({ stock, claims }: Pick<Shelf, 'stock' | 'claims'>): CartNeed[] {
  const waiting = claims.filter((claim) => claim.waiting > 0);
  const forShelf = (tag: CartTag): Claim[] => waiting.filter((claim) => !claim.dropship && claim.tag === tag);
  const dropshipByOrder = groupBy(
    waiting.filter((claim) => claim.dropship),
    (claim) => claim.orderId,
  );
  const needs: CartNeed[] = [
    needOf('partyOwed', forShelf('partyOwed'), false),
    needOf('customerOrder', forShelf('customerOrder'), false),
    { tag: 'minStock', qty: stock.refillQty, dropship: false, buyers: [] },
    { tag: 'manual', qty: stock.manualQty, dropship: false, buyers: [] },
    ...[...dropshipByOrder.values()].map((forOrder) => needOf('customerOrder', forOrder, true)),
  ];
  return needs.filter((need) => need.qty > 0);
}

/** The open-order units in the cart that a customer is still waiting for. */
export function requiredWaiting(stock: Pick<Stock, 'qty' | 'held' | 'incoming' | 'waiting'>): number {
  return Math.min(stock.waiting, Math.max(0, owedOf(stock) - stock.incoming));
}

export function limitRefill(shelf: Shelf, qty: number): void {
  const need = refillNeed(shelf);
  if (qty > need) throw new InvalidInput('refillQty', `The minimum calls for ${need}. Add any more by hand.`);
  shelf.stock.refillSkip = need - qty;
}

/** Units added by hand change what fills a pack, but not a refill that she has lowered. */
export function setManualQty(shelf: Shelf, qty: number): void {
  const { stock } = shelf;
  if (shelf.discontinued && qty > stock.manualQty) {
    throw new Conflict('discontinued', `${shelf.name} is discontinued, so it cannot be ordered.`);
  }
  if (qty > MAX_QTY) throw new InvalidInput('qty', `A line holds at most ${MAX_QTY.toLocaleString('en-US')} units.`);
  const before = refillNeed(shelf);
  stock.manualQty = qty;
  if (stock.refillSkip > 0) stock.refillSkip = Math.max(0, stock.refillSkip + refillNeed(shelf) - before);
}

/** Lowers the open-order units in the cart, as far as stock on hand or on its way already covers their buyers. */
export function limitWaiting(shelf: Shelf, qty: number): void {
  const required = requiredWaiting(shelf.stock);
  if (qty < required) {
    throw new Conflict('customerWaiting', `A customer is still waiting for ${countOf(required, 'unit')} of this.`);
  }
  const lower = (claim: Claim, units: number): number => (claim.waiting -= units);
  const claims = queuedClaims(shelf);
  const left = handOut(shelf.stock.waiting - qty, claims, (claim) => claim.waiting - claim.short, lower);
  handOut(left, claims, (claim) => claim.waiting, lower);
  shelf.stock.waiting = sumOf(claims, (claim) => claim.waiting);
}

type Stage = 'waiting' | 'placed';

/** Moves the buyers of some wholesale lines from the cart to the placed order, back again, or off the books. */
export function moveBuyers(shelf: Shelf, lines: readonly OrderLine[], from: Stage, to: Stage | null): void {
  const claims = new Map(shelf.claims.map((claim) => [claim.lineId, claim]));
  for (const buyer of lines.flatMap((line) => line.buyers ?? [])) {
    const claim = claims.get(buyer.lineId);
    if (!claim) continue;
    const units = Math.min(buyer.qty, claim[from]);
    claim[from] -= units;
    if (to) claim[to] += units;
  }
}

/** The units that a wholesale line has still to bring to her shelf. */
export function incomingOf(line: OrderLine): number {
  return line.fulfillment === 'dropship' ? 0 : dueQty(line);
}

function manualOf(line: OrderLine): number {
  return line.tag === 'manual' ? line.qty : 0;
}

/** Takes a product's lines of a wholesale order out of the cart. */
export function placeLines(shelf: Shelf, lines: readonly OrderLine[]): void {
  moveBuyers(shelf, lines, 'waiting', 'placed');
  shelf.stock.incoming += sumOf(lines, incomingOf);
  shelf.stock.manualQty -= sumOf(lines, manualOf);
}

export function unplaceLines(shelf: Shelf, lines: readonly OrderLine[]): void {
  moveBuyers(shelf, lines, 'placed', 'waiting');
  shelf.stock.incoming -= sumOf(lines, incomingOf);
  shelf.stock.manualQty += sumOf(lines, manualOf);
}
