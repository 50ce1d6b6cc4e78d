import { Conflict } from '../errors';
import { allocate, formatMoney, sumOf } from '../money';
import { pendingOf, unpaidOf } from './balance';
import { fixedQty, retotal, usableTerms } from './changing';
import type { Discount, Order, OrderLine } from './model';
import { shippingTaxOf } from './sales-tax';
import { actionObstacle, assertAction } from './states';
import { computeTotals } from './totals';

/* The ways out for an order whose dropship lines stand in the way of cash. */

const isDropship = (line: Pick<OrderLine, 'fulfillment'>): boolean => line.fulfillment === 'dropship';

/** What each coupon that applies, and last the typed discount, saves on the dropship lines. */
function dropshipSavings(order: Order): number[] {
  const terms = usableTerms(order.couponEntries);
  const inTurn = computeTotals({ lines: order.lines, coupons: terms, discount: order.discount }).coupons;
  const savedBy = (lines: readonly Pick<OrderLine, 'fulfillment' | 'couponCents'>[]): number =>
    sumOf(lines.filter(isDropship), (line) => line.couponCents);
  const savings = new Map<string, number>();
  const applied: typeof terms = [];
  let soFar = 0;
  for (const { code } of inTurn.filter(({ problem }) => problem === null)) {
    applied.push(...terms.filter((each) => each.code === code));
    const cents = savedBy(computeTotals({ lines: order.lines, coupons: applied }).lines);
    savings.set(code, cents - soFar);
    soFar = cents;
  }
  const wholeCents = savedBy(order.lines);
  const typedCents = order.discount ? Math.max(0, wholeCents - soFar) : 0;
  return allocate(wholeCents, [...order.coupons.map(({ code }) => savings.get(code) ?? 0), typedCents]);
}

/** An amount comes off once, so each half keeps its share of it for the day that the half is changed. */
function shareOf<Terms extends Discount>(terms: Terms, cents: number): Terms {
  return terms.type === 'amount' ? { ...terms, value: cents } : terms;
}

/** Some of an order's lines with all that they carry. `savings` is in the order of `dropshipSavings`. */
function halfOf(order: Order, lines: OrderLine[], shippingCents: number, shippingTaxCents: number, savings: number[]) {
  const sum = (amount: (line: OrderLine) => number): number => sumOf(lines, amount);
  const coupons = order.coupons
    .map(({ code }, index) => ({ code, savedCents: savings[index] ?? 0 }))
    .filter(({ savedCents }) => savedCents !== 0);
  const couponEntries = coupons.flatMap(({ code, savedCents }) =>
    order.couponEntries
      .filter((entry) => entry.code === code)
      .map((entry) => ({
        ...entry,
        terms: entry.terms && { ...shareOf(entry.terms, savedCents), minSpendCents: null },
      })),
  );
  const orderDiscountCents = savings.at(-1) ?? 0;
  return {
    lines,
    coupons,
    couponEntries,
    couponIds: couponEntries.flatMap(({ couponId }) => couponId ?? []),
    discount: order.discount && shareOf(order.discount, orderDiscountCents),
    orderDiscountCents,
    shippingRateCents: shippingCents,
    minShippingCents: 0,
    overrides: { ...order.overrides, shippingRateCents: shippingCents },
    subtotalCents: sum((line) => line.qty * line.unitCents),
    discountCents: sum((line) => line.discountCents),
    couponCents: sum((line) => line.couponCents),
    creditCents: sum((line) => line.creditCents),
    taxCents: sum((line) => line.taxCents) + shippingTaxCents,
    shippingCents,
    totalCents: sum((line) => line.netCents + line.taxCents) + shippingCents + shippingTaxCents,
  } satisfies Partial<Order>;
}

type Half = ReturnType<typeof halfOf>;

function halvesOf(order: Order): [kept: Half, moved: Half] {
  const [kept, moved] = [order.lines.filter((line) => !isDropship(line)), order.lines.filter(isDropship)];
  // What is handed over costs nothing to ship, and free goods ship on the dropship order.
  const keptWeight = order.handOver ? 0 : sumOf(kept, (line) => line.netCents);
  const [keptShipping = 0] = allocate(order.shippingCents, [keptWeight, sumOf(moved, (line) => line.netCents)]);
  const movedShipping = order.shippingCents - keptShipping;
  const [keptTax = 0, movedTax = 0] = allocate(shippingTaxOf(order), [keptShipping, movedShipping]);
  const movedSavings = dropshipSavings(order);
  const keptSavings = [...order.coupons.map(({ savedCents }) => savedCents), order.orderDiscountCents].map(
    (cents, index) => cents - (movedSavings[index] ?? 0),
  );
  return [
    halfOf(order, kept, keptShipping, keptTax, keptSavings),
    halfOf(order, moved, movedShipping, movedTax, movedSavings),
  ];
}

/** Why the dropship lines cannot move to an order of their own, or null if they can. */
export function splitObstacle(order: Order): string | null {
  const moved = order.lines.filter(isDropship);
  if (moved.length === 0 || moved.length === order.lines.length || order.invoiceId) {
    return 'Only an order with both dropship and other lines can be split.';
  }
  if (order.shippingReturned || moved.some((line) => fixedQty(line) > 0)) {
    return 'Part of what would move has been delivered or returned, so this order cannot be split.';
  }
  const kept = { ...order, ...halvesOf(order)[0] };
  const overCents = pendingOf(kept) - unpaidOf(kept);
  if (overCents > 0) return `What is paid so far is ${formatMoney(overCents)} more than the other items come to.`;
  return actionObstacle(order, 'edit');
}

/** Shares one total out over two orders, which are frozen so that it stays one. Payments stay with the first. */
export function splitDropship(order: Order, second: Order): [kept: Order, moved: Order] {
  const obstacle = splitObstacle(order);
  if (obstacle) throw new Conflict('nothingToSplit', obstacle);
  const [kept, half] = halvesOf(order);
  // One sale takes one use of a coupon.
  const isCounted = (couponId: string | null): boolean => couponId !== null && kept.couponIds.includes(couponId);
  const moved: Order = {
    ...second,
    ...half,
    status: order.placedAt === null && order.request === null ? 'draft' : 'awaitingPayment',
    couponIds: half.couponIds.filter((id) => !isCounted(id)),
    couponEntries: half.couponEntries.map((entry) =>
      isCounted(entry.couponId) ? { ...entry, couponId: null } : entry,
    ),
    splitWith: { id: order.id, number: order.number },
  };
  return [{ ...order, ...kept, splitWith: { id: second.id, number: second.number } }, moved];
}

/** She buys and delivers the dropship lines herself, at the same prices. A handed-over order then has no shipping. */
export function dropshipToOpenOrder(order: Order): Order {
  assertAction(order, 'edit');
  const turns = (line: OrderLine): boolean => isDropship(line) && line.deliveredQty === 0;
  if (!order.lines.some(turns)) throw new Conflict('noDropship', 'This order has no dropship items.');
  const lines = order.lines.map((line): OrderLine =>
    turns(line) ? { ...line, fulfillment: 'openOrder', costCents: null } : line,
  );
  const { shippingCents } = retotal(order, lines);
  const taxOffCents = shippingCents === 0 ? shippingTaxOf(order) : 0;
  const totalCents = order.totalCents - order.shippingCents + shippingCents - taxOffCents;
  return { ...order, lines, shippingCents, taxCents: order.taxCents - taxOffCents, totalCents };
}
