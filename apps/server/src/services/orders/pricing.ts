import type { SaleInput } from '@direct-sales/contract';
import { assertKeepsHistory, cleanCouponCode, formatMoney, InvalidInput, MAX_ORDER_CENTS } from '@direct-sales/domain';
import { keepsAmounts, retotal, sumOf } from '@direct-sales/domain';
import type { CouponEntry, Order, Product } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { honorCoupons, resolveCoupons } from '../coupons/applying';
import { currentLines, enteredLines } from './entered-lines';
import type { LateSale } from './follower';
import { todaysTax } from './tax';

/** What is new on the order. These are checked; what it already had is carried over. */
type Entered = Partial<Pick<SaleInput, 'lines' | 'couponCodes' | 'couponTerms' | 'minShippingCents' | 'taxShipping'>>;

export interface Priced {
  order: Order;
  products?: Map<string, Product>;
}

export function assertWithinLimit(cents: number): void {
  if (cents > MAX_ORDER_CENTS)
    throw new InvalidInput('lines', `An order can come to at most ${formatMoney(MAX_ORDER_CENTS)}.`);
}

export function assertCouponsApply([problem]: string[]): void {
  if (problem) throw new InvalidInput('couponCodes', problem, 'couponRefused');
}

export function couponProblems(entries: readonly CouponEntry[]): string[] {
  return entries.flatMap(({ problem }) => problem ?? []);
}

/** A frozen order keeps the terms of the coupons that it has, and looks up only those that are new to it. */
async function entriesFor(books: Books, order: Order, entered: Entered, late?: LateSale): Promise<CouponEntry[]> {
  const typed = entered.couponCodes ?? order.couponEntries.map(({ code }) => code);
  const codes = [...new Set(typed.map(cleanCouponCode))];
  if (late) return honorCoupons(books, codes, entered.couponTerms ?? [], late);
  const known = new Map(order.frozen ? order.couponEntries.map((entry) => [entry.code, entry]) : []);
  const unknown = codes.filter((code) => !known.has(code));
  for (const entry of await resolveCoupons(books, unknown, 'customer')) known.set(entry.code, entry);
  return codes.flatMap((code) => known.get(code) ?? []);
}

/** A frozen order keeps its rates, except one that she changes on it. */
async function withRates(books: Books, stored: Order, order: Order, entered: Entered): Promise<Order> {
  const { settings } = books.account;
  const follows = (...rates: (keyof Order['overrides'])[]): boolean =>
    !stored.frozen || rates.some((rate) => order.overrides[rate] !== stored.overrides[rate]);
  const { minShippingCents = settings.minShippingCents, taxShipping = settings.taxShipping } = entered;
  const { shippingRateCents = settings.shippingRateCents } = order.overrides;
  return {
    ...order,
    ...(follows('taxPercent', 'taxRateId') && (await todaysTax(books, order))),
    ...(follows('shippingRateCents') && { shippingRateCents }),
    ...(!stored.frozen && { minShippingCents, taxShipping }),
  };
}

/**
 * Prices `changed`, which is `stored` with what she entered on it: at today's prices, coupons and settings, or on its
 * own terms if it is frozen. A coupon that she adds must apply. One that it had stays, with the reason if it does not.
 */
export async function priceChange(
  books: Books,
  stored: Order,
  changed: Order,
  entered: Entered,
  late?: LateSale,
): Promise<Priced> {
  const { frozen } = stored;
  const { lines, products } = entered.lines
    ? await enteredLines(books, stored, entered.lines, late)
    : frozen
      ? { lines: stored.lines, products: undefined }
      : await currentLines(books, stored);
  assertKeepsHistory(stored, lines);
  assertWithinLimit(sumOf(lines, (line) => line.qty * line.unitCents));

  const couponEntries = await entriesFor(books, stored, entered, late);
  const terms = { ...(await withRates(books, stored, changed, entered)), couponEntries };
  if (keepsAmounts(stored, { ...terms, lines })) {
    return { order: { ...terms, lines: stored.lines.map((line, index) => ({ ...line, ...lines[index] })) } };
  }

  const order = retotal(terms, lines);
  const had = new Set(stored.couponEntries.map(({ code }) => code));
  const problems = couponProblems(order.couponEntries.filter(({ code }) => !had.has(code)));
  if (late) late.notices.push(...problems.map((problem) => `${problem} The sale is recorded without it.`));
  else assertCouponsApply(problems);
  assertWithinLimit(order.totalCents);
  return { order, products };
}

/** A customer order at today's prices, coupons and settings. A frozen order comes back as it is. */
export async function priceOrder(books: Books, order: Order, entered: Entered = {}): Promise<Priced> {
  return order.frozen ? { order } : priceChange(books, order, order, entered);
}
