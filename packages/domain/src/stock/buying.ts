import { Conflict, InvalidInput } from '../errors';
import { groupBy } from '../group-by';
import { scale, sumOf } from '../money';
import { dueQty } from '../orders/lines';
import type { CartTag, Order, OrderLine } from '../orders/model';
import { assertAction } from '../orders/states';
import { countOf } from '../text';
import {
  handOut,
  MILLS_PER_CENT,
  moveStock,
  owedOf,
  queuedClaims,
  refillNeed,
  unitCostMills,
  type Claim,
  type Shelf,
  type Stock,
} from './shelf';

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

export function limitRefill({ stock }: Shelf, qty: number): void {
  const need = refillNeed(stock);
  if (qty > need) throw new InvalidInput('refillQty', `The minimum calls for ${need}. Add any more by hand.`);
  stock.refillSkip = need - qty;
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

/** Moves the buyers of a wholesale line from the cart to the placed order, back again, or off the books. */
function moveBuyers(shelf: Shelf, line: OrderLine, from: 'waiting' | 'placed', to: 'waiting' | 'placed' | null): void {
  const claims = new Map(shelf.claims.map((claim) => [claim.lineId, claim]));
  for (const buyer of line.buyers ?? []) {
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

export function placeLine(shelf: Shelf, line: OrderLine): void {
  moveBuyers(shelf, line, 'waiting', 'placed');
  shelf.stock.incoming += incomingOf(line);
  if (line.tag === 'manual') shelf.stock.manualQty -= line.qty;
}

export function unplaceLine(shelf: Shelf, line: OrderLine): void {
  moveBuyers(shelf, line, 'placed', 'waiting');
  shelf.stock.incoming -= incomingOf(line);
  if (line.tag === 'manual') shelf.stock.manualQty += line.qty;
}

/** Puts on the shelf what changed on a wholesale line: good units at their cost, and less to wait for. */
export function receiveLine(shelf: Shelf, before: OrderLine, after: OrderLine): void {
  const { stock } = shelf;
  const good = after.deliveredQty - before.deliveredQty;
  stock.incoming += incomingOf(after) - incomingOf(before);
  if (dueQty(before) > 0 && dueQty(after) === 0) moveBuyers(shelf, after, 'placed', null);
  if (good === 0 || after.fulfillment === 'dropship') return;

  const onHand = Math.max(0, stock.qty);
  const paidMills = scale(after.netCents, MILLS_PER_CENT, after.qty);
  const averageMills = unitCostMills(shelf);
  const shift = scale(Math.abs(paidMills - averageMills), good, onHand + good);
  stock.costMills = averageMills + Math.sign(paidMills - averageMills) * shift;
  moveStock(shelf, good);
}

export interface Arrival {
  productId: string;
  qty: number;
  damagedQty?: number;
}

/** Ends a wholesale order: what has not arrived never will, and the dropship lines are taken as shipped. */
export function closeWholesale(order: Order): Order {
  const close = (line: OrderLine): OrderLine =>
    line.fulfillment === 'dropship'
      ? { ...line, deliveredQty: line.qty }
      : { ...line, withdrawnQty: line.withdrawnQty + dueQty(line) };
  return { ...order, status: 'completed', lines: order.lines.map(close) };
}

/** Books arrivals against a wholesale order's lines. Good units go to the lines that customers wait for first. */
export function receive(order: Order, arrivals: readonly Arrival[]): Order {
  assertAction(order, 'receive');
  const lines = order.lines.map((line) => ({ ...line }));
  arrivals.forEach(({ productId, qty, damagedQty = 0 }, index) => {
    const own = lines.filter((line) => line.productId === productId && line.fulfillment !== 'dropship');
    if (!own[0]) throw new InvalidInput(`lines.${index}.productId`, 'This order brings none of that to your shelf.');
    const due = sumOf(own, dueQty);
    if (qty + damagedQty > due) {
      throw new Conflict('tooMany', `${own[0].name}: ${due} still due. Enter any extra units as a count.`);
    }
    handOut(qty, own, dueQty, (line, units) => (line.deliveredQty += units));
    handOut(damagedQty, own.reverse(), dueQty, (line, units) => {
      line.withdrawnQty += units;
      line.damagedQty = (line.damagedQty ?? 0) + units;
    });
  });
  const next: Order = { ...order, status: 'fulfilling', lines };
  return lines.some((line) => incomingOf(line) > 0) ? next : closeWholesale(next);
}
