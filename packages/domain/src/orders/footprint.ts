import { partsOf } from '../catalog';
import { allocate, sumOf } from '../money';
import { keptCents } from './balance';
import { dueQty, keptOf } from './lines';
import type { Order, OrderLine } from './model';
import { isGivenUp, isHolding, isSold } from './progress';
import { shippingTaxOf } from './sales-tax';
import { isChargedByCompany } from './tenders';

/*
 * A customer order's footprint is what it should amount to in stock, sales and credit, given only its present state.
 * Paying, cancelling, voiding, delivering and returning all change the books by the difference between two footprints,
 * so nothing can be counted twice or left behind.
 */

const UNIT_KINDS = ['held', 'taken', 'fromShelf', 'undelivered', 'open', 'delivered', 'wanted', 'handedOver'] as const;

/**
 * Units of one product on one line.
 * - `held`: reserved for an order that is part paid or on account.
 * - `taken`: gone from the item's quantity.
 * - `fromShelf`: held or taken by an inventory line, so they must have been free.
 * - `undelivered`: taken and not yet handed over; `open` is the same for open-order lines alone.
 * - `wanted`: to be bought from the company.
 * - `handedOver`: in a hand-over cart of her own making that is still a draft.
 */
export type Units = Record<(typeof UNIT_KINDS)[number], number>;

export interface StockFootprint extends Units {
  productId: string;
  lineId: string;
  dropship: boolean;
}

const NO_UNITS = Object.fromEntries(UNIT_KINDS.map((kind) => [kind, 0])) as Units;

function unitsOf(order: Order, line: OrderLine): Units {
  const sold = isSold(order);
  const undelivered = sold ? dueQty(line) : 0;
  if (line.fulfillment === 'dropship') return { ...NO_UNITS, wanted: isChargedByCompany(order) ? 0 : undelivered };

  // Units leave when they are paid or delivered, whichever is first.
  const taken = line.qty - line.restockedQty - (sold ? 0 : dueQty(line));
  const units = { ...NO_UNITS, taken, undelivered, delivered: line.deliveredQty };
  if (line.fulfillment === 'openOrder') return { ...units, open: undelivered, wanted: undelivered + line.deliveredQty };

  const unpaid = sold || isGivenUp(order) ? 0 : dueQty(line);
  const held = isHolding(order) ? unpaid : 0;
  const isHerDraft = order.status === 'draft' && order.linkId === null && order.request === null;
  return {
    ...units,
    held,
    fromShelf: held + taken,
    handedOver: isHerDraft && order.handOver ? unpaid : 0,
  };
}

/** How stock must change when an order goes from one state to another. From null, it is the order's whole footprint. */
export function stockChange(before: Order | null, after: Order): StockFootprint[] {
  const changes = new Map<string, StockFootprint>();
  const add = (order: Order, sign: number): void => {
    for (const line of order.lines) {
      const units = unitsOf(order, line);
      const dropship = line.fulfillment === 'dropship';
      for (const { productId, qty } of partsOf(line)) {
        const key = `${line.id} ${productId} ${dropship}`;
        const change = changes.get(key) ?? { productId, lineId: line.id, dropship, ...NO_UNITS };
        for (const kind of UNIT_KINDS) change[kind] += sign * qty * units[kind];
        changes.set(key, change);
      }
    }
  };
  if (before) add(before, -1);
  add(after, 1);
  // Only a payment lets an open-order line go below zero, so what is handed over unpaid must be free.
  if (!isSold(after)) {
    const open = new Set(after.lines.filter((line) => line.fulfillment === 'openOrder').map(({ id }) => id));
    for (const change of changes.values()) if (open.has(change.lineId)) change.fromShelf += Math.max(0, change.taken);
  }
  return [...changes.values()].filter((change) => UNIT_KINDS.some((kind) => change[kind] !== 0));
}

export interface SaleFigures {
  orders: number;
  /** After discounts, coupons, credit and returns; without tax or shipping. */
  goodsCents: number;
  taxCents: number;
  shippingCents: number;
  costCents: number;
  /** The part of the cost that the company shipped itself, and that was never on her shelf. */
  dropshipCents: number;
}

const NO_SALE: Readonly<SaleFigures> = {
  orders: 0,
  goodsCents: 0,
  taxCents: 0,
  shippingCents: 0,
  costCents: 0,
  dropshipCents: 0,
};

/** The line as it stands once a write-off has sent its undelivered units back. */
function lessGivenUp(order: Order, line: OrderLine): OrderLine {
  const back = order.writtenOffAt === null ? 0 : dueQty(line);
  if (back === 0) return line;
  const { returnedQty, withdrawnQty, restockedQty } = line;
  return {
    ...line,
    returnedQty: returnedQty + back,
    withdrawnQty: withdrawnQty + back,
    restockedQty: restockedQty + back,
  };
}

/** A returned unit stops being a cost only if it went back into stock or was never bought. */
function costOf(line: OrderLine): number {
  if (line.fulfillment !== 'dropship') return sumOf(line.partCosts ?? [], (cents) => cents ?? 0);
  return keptOf({ ...line, returnedQty: line.withdrawnQty }, line.costCents ?? 0);
}

function figuresOf(order: Order): SaleFigures {
  const cost = (line: OrderLine): number => costOf(lessGivenUp(order, line));
  return {
    orders: 1,
    goodsCents: sumOf(order.lines, (line) => keptOf(line, line.netCents)),
    taxCents:
      sumOf(order.lines, (line) => keptOf(line, line.taxCents)) + (order.shippingReturned ? 0 : shippingTaxOf(order)),
    shippingCents: order.shippingReturned ? 0 : order.shippingCents,
    costCents: sumOf(order.lines, cost),
    dropshipCents: sumOf(order.lines, (line) => (line.fulfillment === 'dropship' ? cost(line) : 0)),
  };
}

/** What a fully paid order counts for, as party sales and link revenue see it. */
export function saleFigures(order: Order | null): SaleFigures {
  return order?.kind === 'customer' && isSold(order) ? figuresOf(order) : NO_SALE;
}

/** What an order counts for in the sales ledger. Of one that was written off, what was paid is the sale. */
export function ledgerFigures(order: Order | null): SaleFigures {
  if (!order?.writtenOffAt) return saleFigures(order);
  const whole = figuresOf(order);
  const paidCents = keptCents(order);
  const weights = [whole.taxCents, whole.shippingCents, whole.goodsCents];
  const [taxCents = 0, shippingCents = 0] = allocate(Math.max(0, paidCents), weights);
  const goodsCents = paidCents - taxCents - shippingCents;
  return { ...whole, orders: Number(paidCents > 0), goodsCents, taxCents, shippingCents };
}

export function figuresChange(was: SaleFigures, now: SaleFigures): SaleFigures {
  return {
    orders: now.orders - was.orders,
    goodsCents: now.goodsCents - was.goodsCents,
    taxCents: now.taxCents - was.taxCents,
    shippingCents: now.shippingCents - was.shippingCents,
    costCents: now.costCents - was.costCents,
    dropshipCents: now.dropshipCents - was.dropshipCents,
  };
}

export function saleChange(before: Order | null, after: Order): SaleFigures {
  return figuresChange(saleFigures(before), saleFigures(after));
}

/** Goods less their cost. Tax and shipping pass through her hands, so they are left out. */
export function profitOf({ goodsCents, costCents }: Pick<SaleFigures, 'goodsCents' | 'costCents'>): number {
  return goodsCents - costCents;
}

export interface CreditUse {
  amountCents: number;
  halfPriceItems: number;
}

/** The host credit that an order holds or has spent. A sent invoice counts, since its price can no longer change. */
export function creditInUse(order: Order | null): CreditUse {
  const lines =
    order?.frozen && order.status !== 'cancelled' ? order.lines.map((line) => lessGivenUp(order, line)) : [];
  return {
    amountCents: sumOf(lines, (line) => keptOf(line, line.creditCents)),
    halfPriceItems: sumOf(lines, (line) => Math.min(line.halfPriceQty, line.qty - line.returnedQty)),
  };
}
