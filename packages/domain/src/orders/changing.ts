import { Conflict } from '../errors';
import { groupBy } from '../group-by';
import { countOf } from '../text';
import type { UnpricedLine } from './lines';
import type { CouponEntry, Order, OrderLine } from './model';
import { isGivenUp, isLive } from './progress';
import { computeTotals, type PriceableLine, type Totals } from './totals';

type LineKey = Pick<OrderLine, 'productId' | 'fulfillment'> & { id?: string };

const keyOf = ({ productId, fulfillment }: LineKey): string => `${productId} ${fulfillment}`;

/**
 * For each entered line, the line of a frozen order that it continues, and whose price it keeps. Lines stay by product
 * and fulfillment. Where several have the same, an id tells them apart, or else their order.
 */
export function matchLines<Line extends LineKey>(
  stored: readonly Line[],
  entered: readonly LineKey[],
): (Line | undefined)[] {
  const unmatched = groupBy(stored, keyOf);
  const take = (line: LineKey, fits: (candidate: Line) => boolean): Line | undefined => {
    const candidates = unmatched.get(keyOf(line)) ?? [];
    const index = candidates.findIndex(fits);
    return index < 0 ? undefined : candidates.splice(index, 1)[0];
  };
  const named = entered.map((line) => take(line, ({ id }) => id === line.id));
  return entered.map((line, index) => named[index] ?? take(line, () => true));
}

/**
 * Whether a sale that she made of a cart is still that order, though it has been ordered or paid elsewhere since. The
 * sale cannot take off goods that have money on them or were delivered.
 */
export function isSameSale(order: Order, sold: readonly (LineKey & { qty: number })[]): boolean {
  const { kind, invoiceId, splitWith, lines, payments } = order;
  if (kind !== 'customer' || invoiceId || splitWith || isGivenUp(order)) return false;
  if (lines.some((line) => line.returnedQty > 0)) return false;
  const matches = matchLines(lines, sold);
  const keeps = (line: OrderLine): boolean => (sold[matches.indexOf(line)]?.qty ?? 0) >= line.qty;
  return lines.every((line) => keeps(line) || (fixedQty(line) === 0 && !payments.some(isLive)));
}

/** The fewest units that a change can leave on a line: those that were delivered or returned are history. */
export function fixedQty(line: Pick<OrderLine, 'deliveredQty' | 'withdrawnQty'>): number {
  return line.deliveredQty + line.withdrawnQty;
}

export function assertKeepsHistory(order: Order, lines: readonly UnpricedLine[]): void {
  const qtyOf = new Map(lines.map(({ id, qty }) => [id, qty]));
  const cut = order.lines.find((line) => (qtyOf.get(line.id) ?? 0) < fixedQty(line));
  if (!cut) return;
  const units = `${countOf(fixedQty(cut), 'unit')} of ${cut.name}`;
  throw new Conflict(
    'alreadyDelivered',
    cut.returnedQty > 0
      ? `${units} must stay on the order, as the record of what was delivered or returned.`
      : `You delivered ${units}. Delivered units come off by a return.`,
  );
}

type Terms = Pick<Order, 'discount' | 'creditCents' | 'taxPercent' | 'shippingRateCents' | 'handOver'> & {
  couponEntries: readonly { code: string }[];
  lines: readonly (PriceableLine & { id?: string })[];
};

function inputsOf({
  discount,
  creditCents,
  taxPercent,
  shippingRateCents,
  handOver,
  couponEntries,
  lines,
}: Terms): string {
  return JSON.stringify([
    [discount?.type, discount?.value, creditCents, taxPercent, shippingRateCents, handOver],
    couponEntries.map(({ code }) => code),
    lines.map(({ id, qty, unitCents, discount, halfPriceQty }) => [
      id,
      qty,
      unitCents,
      discount?.type,
      discount?.value,
      halfPriceQty,
    ]),
  ]);
}

/**
 * Whether a change leaves a frozen order's amounts as they are. Working them out again could move cents that a split,
 * or a shortage, has shared out.
 */
export function keepsAmounts(order: Order, changed: Terms): boolean {
  return order.frozen && inputsOf(changed) === inputsOf(order);
}

/** An order with the calculator's figures on it, and what came of each coupon. */
export function withTotals(order: Order, totals: Totals<UnpricedLine>, entries: readonly CouponEntry[]): Order {
  const outcomes = new Map(totals.coupons.map((outcome) => [outcome.code, outcome]));
  const couponEntries = entries.map((entry) =>
    entry.terms ? { ...entry, problem: outcomes.get(entry.code)?.problem ?? null } : entry,
  );
  const applied = couponEntries.filter(({ problem }) => problem === null);
  return {
    ...order,
    ...totals,
    couponEntries,
    couponIds: applied.flatMap(({ couponId }) => couponId ?? []),
    coupons: applied.map(({ code }) => ({ code, savedCents: outcomes.get(code)?.savedCents ?? 0 })),
  };
}

export function usableTerms(entries: readonly CouponEntry[]): NonNullable<CouponEntry['terms']>[] {
  return entries.flatMap(({ terms }) => terms ?? []);
}

/** Works an order's totals out on the terms that it holds: its coupons, discount, credit and rates. */
export function retotal(order: Order, lines: readonly UnpricedLine[] = order.lines): Order {
  const {
    couponEntries,
    discount,
    creditCents,
    taxPercent,
    taxShipping,
    shippingRateCents,
    minShippingCents,
    handOver,
  } = order;
  const terms = { discount, creditCents, taxPercent, taxShipping, shippingRateCents, minShippingCents, handOver };
  return withTotals(order, computeTotals({ lines, coupons: usableTerms(couponEntries), ...terms }), couponEntries);
}
