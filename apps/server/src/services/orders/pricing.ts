import type { LineInput } from '@direct-sales/contract';
import {
  computeTotals,
  formatMoney,
  InvalidInput,
  MAX_ORDER_CENTS,
  newLine,
  saleObstacle,
  sumOf,
} from '@direct-sales/domain';
import type { Coupon, Order, OrderLine, Product, Totals, UnpricedLine } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { found } from '../../errors';
import { newId } from '../../ids';
import { findForSale } from '../catalog/bundles';
import { resolveCoupons } from '../coupons/coupons';

/** What is new on the order. These are checked; what it already had is carried over, less any coupon that has lapsed. */
interface Entered {
  lines?: LineInput[];
  couponCodes?: string[];
  creditCents?: number;
}

/** All that she entered for a line. */
export function toLineInput({
  productId,
  qty,
  fulfillment,
  discount,
  halfPriceQty,
}: OrderLine): Pick<OrderLine, keyof LineInput> {
  return { productId, qty, fulfillment, discount, halfPriceQty };
}

function enteredLine({ account }: Books, input: LineInput, product: Product, index: number): UnpricedLine {
  const { qty, halfPriceQty = 0, fulfillment = account.settings.defaultOrderMode } = input;
  const invalid = (field: string, message: string) => new InvalidInput(`lines.${index}.${field}`, message);
  const obstacle = saleObstacle(product, fulfillment, account.settings.fulfillmentOptions);
  if (obstacle) throw invalid('fulfillment', obstacle.message);
  if (halfPriceQty > qty) throw invalid('halfPriceQty', `This line has only ${qty} to put at half price.`);
  const discount = halfPriceQty > 0 ? null : (input.discount ?? null);
  return newLine(product, {
    ...input,
    id: newId(),
    unitCents: product.priceCents,
    fulfillment,
    discount,
    halfPriceQty,
  });
}

export function assertWithinLimit(cents: number): void {
  if (cents > MAX_ORDER_CENTS)
    throw new InvalidInput('lines', `An order can come to at most ${formatMoney(MAX_ORDER_CENTS)}.`);
}

/** An order with the calculator's figures on it, and the coupons that applied in the order they were entered. */
export function withTotals(order: Order, totals: Totals<UnpricedLine>, coupons: Coupon[]): Order {
  const applied = coupons.flatMap(({ id, code }) => {
    const outcome = totals.coupons.find((each) => each.code === code);
    return outcome && !outcome.problem ? [{ id, code, savedCents: outcome.savedCents }] : [];
  });
  return {
    ...order,
    ...totals,
    couponIds: applied.map(({ id }) => id),
    coupons: applied.map(({ code, savedCents }) => ({ code, savedCents })),
  };
}

export function couponProblems(totals: Pick<Totals, 'coupons'>, unusable: string[]): string[] {
  return [...unusable, ...totals.coupons.flatMap(({ problem }) => problem ?? [])];
}

export function assertCouponsApply([problem]: string[]): void {
  if (problem) throw new InvalidInput('couponCodes', problem, 'couponRefused');
}

/** A customer order at today's prices, coupons and settings. A frozen order comes back as it is. */
export async function priceOrder(
  books: Books,
  order: Order,
  entered: Entered = {},
): Promise<{ order: Order; products?: Map<string, Product> }> {
  if (order.frozen) return { order };
  const products = await findForSale(
    books,
    (entered.lines ?? order.lines).map((line) => line.productId),
  );
  const productOf = ({ productId }: { productId: string }): Product => found(products.get(productId), 'product');
  const lines =
    entered.lines?.map((line, index) => enteredLine(books, line, productOf(line), index)) ??
    order.lines.map((line) => {
      const product = productOf(line);
      return newLine(product, { ...toLineInput(line), id: line.id, unitCents: product.priceCents });
    });
  assertWithinLimit(sumOf(lines, (line) => line.qty * line.unitCents));

  const { settings } = books.account;
  const { taxPercent = settings.taxPercent, shippingRateCents = settings.shippingRateCents } = order.overrides;
  const codes = entered.couponCodes ?? order.coupons.map(({ code }) => code);
  const { coupons, problems } = await resolveCoupons(books, codes, 'customer');
  const totals = computeTotals({
    lines,
    coupons,
    creditCents: entered.creditCents ?? order.creditCents,
    taxPercent,
    shippingRateCents,
    minShippingCents: settings.minShippingCents,
    handOver: order.handOver,
  });
  if (entered.couponCodes) assertCouponsApply(couponProblems(totals, problems));
  assertWithinLimit(totals.totalCents);
  return { order: withTotals({ ...order, taxPercent, shippingRateCents }, totals, coupons), products };
}
