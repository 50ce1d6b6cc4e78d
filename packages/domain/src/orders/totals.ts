import type { ProductSource } from '../catalog';
import type { CouponTerms } from '../coupons';
import { allocate, percentOf, sumOf } from '../money';
import { applyCoupons, reductionOf, type CouponOutcome } from './coupon-savings';
import type { Discount, Fulfillment, LineAmounts, OrderKind } from './model';

export interface PriceableLine {
  productId: string;
  /** A corporate coupon applies to `corporate` lines alone. */
  source?: ProductSource;
  qty: number;
  unitCents: number;
  fulfillment: Fulfillment;
  discount?: Discount | null;
  /** Units at half price, in place of the line's discount. */
  halfPriceQty?: number;
}

export interface TotalsInput<Line extends PriceableLine> {
  lines: readonly Line[];
  coupons?: readonly CouponTerms[];
  /** Typed for the whole order. It acts as the cart coupon. */
  discount?: Discount | null;
  creditCents?: number;
  taxPercent?: number;
  taxShipping?: boolean;
  /** Tax as an amount, in place of a rate: what the company charges on a wholesale order. */
  taxCents?: number;
  shippingRateCents?: number;
  minShippingCents?: number;
  handOver?: boolean;
}

export interface Totals<Line = PriceableLine> {
  lines: (Line & LineAmounts)[];
  coupons: CouponOutcome[];
  subtotalCents: number;
  discountCents: number;
  /** With `orderDiscountCents`. */
  couponCents: number;
  orderDiscountCents: number;
  creditCents: number;
  taxCents: number;
  shippingCents: number;
  totalCents: number;
}

/** No coupon can have this code. */
const TYPED = '';

function discounted<Line extends PriceableLine>(line: Line): Line & LineAmounts {
  const grossCents = line.qty * line.unitCents;
  let discountCents = 0;
  if (line.halfPriceQty) discountCents = Math.min(line.halfPriceQty, line.qty) * percentOf(line.unitCents, 50);
  else if (line.discount) discountCents = reductionOf(grossCents, line.discount);
  const totalCents = grossCents - discountCents;
  const amounts = { discountCents, totalCents, couponCents: 0, creditCents: 0, netCents: totalCents, taxCents: 0 };
  return Object.assign({}, line, amounts);
}

/** Takes a reduction or a charge across the lines in proportion to what each still costs. Shipping can bear a share. */
function spread(lines: LineAmounts[], part: 'creditCents' | 'taxCents', cents: number, shippingCents = 0): void {
  const parts = allocate(cents, [...lines.map((line) => line.netCents), shippingCents]);
  lines.forEach((line, index) => (line[part] = parts[index] ?? 0));
}

/** The one calculator, for the app, the server and the public pages: discounts, coupons, credit, shipping, tax. */
export function computeTotals<Line extends PriceableLine>(input: TotalsInput<Line>): Totals<Line> {
  const lines = input.lines.map(discounted);

  const typed: CouponTerms[] = input.discount
    ? [{ code: TYPED, scope: 'cart', productIds: [], ...input.discount }]
    : [];
  const outcomes = applyCoupons(lines, [...typed, ...(input.coupons ?? [])]);
  for (const line of lines) line.netCents -= line.couponCents;

  const beforeCreditCents = sumOf(lines, (line) => line.netCents);
  const creditCents = Math.min(input.creditCents ?? 0, beforeCreditCents);
  spread(lines, 'creditCents', creditCents);
  for (const line of lines) line.netCents -= line.creditCents;

  const goodsCents = beforeCreditCents - creditCents;
  const ships = lines.some((line) => line.fulfillment === 'dropship' || !input.handOver);
  const shippingCents = ships ? Math.max(input.shippingRateCents ?? 0, input.minShippingCents ?? 0) : 0;

  const taxedShippingCents = input.taxShipping ? shippingCents : 0;
  const byRateCents = percentOf(goodsCents + taxedShippingCents, input.taxPercent ?? 0);
  const taxCents = lines.length > 0 ? (input.taxCents ?? byRateCents) : 0;
  spread(lines, 'taxCents', taxCents, taxedShippingCents);

  return {
    lines,
    coupons: outcomes.filter(({ code }) => code !== TYPED),
    subtotalCents: sumOf(lines, (line) => line.qty * line.unitCents),
    discountCents: sumOf(lines, (line) => line.discountCents),
    couponCents: sumOf(lines, (line) => line.couponCents),
    orderDiscountCents: outcomes.find(({ code }) => code === TYPED)?.savedCents ?? 0,
    creditCents,
    taxCents,
    shippingCents,
    totalCents: goodsCents + taxCents + shippingCents,
  };
}

export interface TotalStep {
  label: string;
  cents: number;
}

/** The steps from subtotal to total, as a footer, a receipt or a page lists them. Steps worth nothing are left out. */
export function totalSteps(
  totals: Omit<Totals, 'lines' | 'coupons'> & {
    coupons: readonly { code: string; savedCents: number }[];
    kind?: OrderKind;
  },
): TotalStep[] {
  const steps = [
    { label: totals.kind === 'wholesale' ? 'Changed on delivery' : 'Line discounts', cents: -totals.discountCents },
    ...totals.coupons.map(({ code, savedCents }) => ({ label: `Coupon ${code}`, cents: -savedCents })),
    { label: 'Order discount', cents: -totals.orderDiscountCents },
    { label: 'Host credit', cents: -totals.creditCents },
    { label: 'Tax', cents: totals.taxCents },
    { label: 'Shipping', cents: totals.shippingCents },
  ];
  return [{ label: 'Subtotal', cents: totals.subtotalCents }, ...steps.filter((step) => step.cents !== 0)];
}
