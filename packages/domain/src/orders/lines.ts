import type { Product } from '../catalog';
import { InvalidInput } from '../errors';
import { shareOfUnits } from '../money';
import type { LineAmounts, Order, OrderLine } from './model';

export type UnpricedLine = Omit<OrderLine, keyof LineAmounts>;

/** The `productId` of a line for a plain amount, which has only the name and price that she gives it. */
export const PLAIN_AMOUNT = 'amount';
export const PLAIN_AMOUNT_NAME = 'Other item';

/** A new line with the product's name and parts frozen on it, for `computeTotals` to price. */
export function newLine(
  product: Pick<Product, 'id' | 'sku' | 'name' | 'source' | 'components'>,
  line: Pick<OrderLine, 'id' | 'qty' | 'unitCents' | 'fulfillment'> & Partial<UnpricedLine>,
): UnpricedLine {
  return {
    productId: product.id,
    sku: product.sku,
    name: product.name,
    source: product.source,
    components: product.components,
    discount: null,
    halfPriceQty: 0,
    tag: null,
    costCents: null,
    delivered: false,
    deliveredQty: 0,
    returnedQty: 0,
    withdrawnQty: 0,
    restockedQty: 0,
    ...line,
  };
}

/** Units still to hand over or, on a wholesale order, still to arrive. */
export function dueQty(line: OrderLine): number {
  return line.qty - line.deliveredQty - line.withdrawnQty;
}

type Units = Pick<OrderLine, 'deliveredQty' | 'withdrawnQty' | 'returnedQty'>;

/** Delivered units that have not come back. */
export function withCustomerQty({ deliveredQty, withdrawnQty, returnedQty }: Units): number {
  return deliveredQty - (returnedQty - withdrawnQty);
}

export function lineById(order: Order, lineId: string, field: string): OrderLine {
  const line = order.lines.find(({ id }) => id === lineId);
  if (!line) throw new InvalidInput(field, 'That line is not on this order.');
  return line;
}

export function withLine(order: Order, changed: OrderLine): Order {
  return { ...order, lines: order.lines.map((line) => (line.id === changed.id ? changed : line)) };
}

/** What is left of one of a line's amounts once its returned units are taken off. */
export function keptOf(line: OrderLine, cents: number): number {
  return cents - shareOfUnits(cents, line.qty, line.returnedQty);
}

/** The part of a line that its units `from` to `to` carry. */
function sliceOf(line: OrderLine, from: number, to: number): OrderLine {
  const qty = to - from;
  const part = (cents: number): number => shareOfUnits(cents, line.qty, to) - shareOfUnits(cents, line.qty, from);
  // Running amounts are shared, not the reductions between them, so that no step of a slice can go negative.
  const totalCents = part(line.totalCents);
  const afterCouponsCents = part(line.totalCents - line.couponCents);
  const netCents = part(line.netCents);
  const discountCents = qty * line.unitCents - totalCents;
  return {
    ...line,
    qty,
    discount: line.discount && { type: 'amount', value: discountCents },
    halfPriceQty: Math.max(0, Math.min(line.halfPriceQty, to) - from),
    discountCents,
    totalCents,
    couponCents: totalCents - afterCouponsCents,
    creditCents: afterCouponsCents - netCents,
    netCents,
    taxCents: part(line.taxCents),
    costCents: line.costCents && part(line.costCents),
  };
}

/** Turns the last `qty` units of a line, none of them delivered yet, into open-order units. No total changes. */
export function toOpenOrder(order: Order, line: OrderLine, qty: number, newId: string): Order {
  if (qty === line.qty) return withLine(order, { ...line, fulfillment: 'openOrder' });
  const moved: OrderLine = {
    ...sliceOf(line, line.qty - qty, line.qty),
    id: newId,
    fulfillment: 'openOrder',
    deliveredQty: 0,
    returnedQty: 0,
    withdrawnQty: 0,
    restockedQty: 0,
  };
  const kept = sliceOf(line, 0, line.qty - qty);
  return { ...order, lines: order.lines.flatMap((each) => (each.id === line.id ? [kept, moved] : [each])) };
}
