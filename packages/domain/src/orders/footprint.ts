import { partsOf } from '../catalog';
import { sumOf } from '../money';
import { dueQty, keptOf } from './lines';
import type { Order, OrderLine } from './model';
import { isHolding, isSold } from './progress';
import { isChargedByCompany } from './tenders';

/*
 * A customer order's footprint is what it should amount to in stock, sales and credit, given only its present state.
 * Paying, cancelling, voiding, delivering and returning all change the books by the difference between two footprints,
 * so nothing can be counted twice or left behind.
 */

const UNIT_KINDS = ['held', 'taken', 'fromShelf', 'undelivered', 'open', 'delivered', 'wanted', 'handedOver'] as const;

/**
 * Units of one product on one line.
 * - `held`: reserved for an order that is part paid.
 * - `taken`: gone from the item's quantity.
 * - `fromShelf`: held or taken by an inventory line, so they must have been free.
 * - `undelivered`: taken and not yet handed over; `open` is the same for open-order lines alone.
 * - `wanted`: to be bought from the company.
 * - `handedOver`: in a hand-over cart that is not paid yet.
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

  // Delivered units stay gone even when a voided payment makes their order unpaid again.
  const taken = sold ? line.qty - line.restockedQty : line.deliveredQty;
  const units = { ...NO_UNITS, taken, undelivered, delivered: line.deliveredQty };
  if (line.fulfillment === 'openOrder') return { ...units, open: undelivered, wanted: undelivered + line.deliveredQty };

  const unpaid = sold || order.status === 'cancelled' ? 0 : dueQty(line);
  const held = isHolding(order) ? unpaid : 0;
  return { ...units, held, fromShelf: held + taken, handedOver: order.handOver ? unpaid : 0 };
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
        const change = changes.get(key) ?? { ...NO_UNITS, productId, lineId: line.id, dropship };
        for (const kind of UNIT_KINDS) change[kind] += sign * qty * units[kind];
        changes.set(key, change);
      }
    }
  };
  if (before) add(before, -1);
  add(after, 1);
  return [...changes.values()].filter((change) => UNIT_KINDS.some((kind) => change[kind] !== 0));
}

export interface SaleFigures {
  orders: number;
  /** After discounts, coupons, credit and returns; without tax or shipping. */
  goodsCents: number;
  taxCents: number;
  shippingCents: number;
  costCents: number;
}

/** A returned unit stops being a cost only if it went back into stock or was never bought. */
function costOf(line: OrderLine): number {
  const recovered = line.fulfillment === 'dropship' ? line.withdrawnQty : line.restockedQty;
  return keptOf({ ...line, returnedQty: recovered }, line.costCents ?? 0);
}

/** What an order counts for in takings, party sales and link revenue. */
export function saleFigures(order: Order | null): SaleFigures {
  if (order?.kind !== 'customer' || !isSold(order)) {
    return { orders: 0, goodsCents: 0, taxCents: 0, shippingCents: 0, costCents: 0 };
  }
  return {
    orders: 1,
    goodsCents: sumOf(order.lines, (line) => keptOf(line, line.netCents)),
    taxCents: sumOf(order.lines, (line) => keptOf(line, line.taxCents)),
    shippingCents: order.shippingCents,
    costCents: sumOf(order.lines, costOf),
  };
}

export function saleChange(before: Order | null, after: Order): SaleFigures {
  const [was, now] = [saleFigures(before), saleFigures(after)];
  return {
    orders: now.orders - was.orders,
    goodsCents: now.goodsCents - was.goodsCents,
    taxCents: now.taxCents - was.taxCents,
    shippingCents: now.shippingCents - was.shippingCents,
    costCents: now.costCents - was.costCents,
  };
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
  const lines = order && order.frozen && order.status !== 'cancelled' ? order.lines : [];
  return {
    amountCents: sumOf(lines, (line) => keptOf(line, line.creditCents)),
    halfPriceItems: sumOf(lines, (line) => Math.min(line.halfPriceQty, line.qty - line.returnedQty)),
  };
}
