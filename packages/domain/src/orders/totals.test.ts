import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  blankOrder,
  computeTotals,
  creditInUse,
  newLine,
  refundExcess,
  sumOf,
  takeBack,
  takeCash,
  toOpenOrder,
  totalSteps,
} from '..';
import type { CouponTerms, Order, Payment, PriceableLine, Product, TotalsInput } from '..';

const line = (unitCents: number, qty = 1, more: Partial<PriceableLine> = {}): PriceableLine => ({
  productId: `p${unitCents}`,
  qty,
  unitCents,
  fulfillment: 'inventory',
  ...more,
});
const coupon = (scope: CouponTerms['scope'], more: Partial<CouponTerms> = {}): CouponTerms => ({
  code: scope.toUpperCase(),
  scope,
  productIds: [],
  type: 'percent',
  value: 10,
  ...more,
});
const nets = (input: TotalsInput<PriceableLine>) => computeTotals(input).lines.map((each) => each.netCents);

const CHECK_3 = {
  lines: [line(2000, 2, { discount: { type: 'amount', value: 500 } })],
  coupons: [coupon('cart')],
  minShippingCents: 700,
};

describe('worked cases', () => {
  test('2 × $20, $5 off the line, 10% off the cart and $7 shipping come to $38.50', () => {
    const totals = computeTotals(CHECK_3);
    expect(totals.totalCents).toBe(3850);
    expect(totalSteps(totals).map(({ cents }) => cents)).toEqual([4000, -500, -350, 700]);
  });

  test('T1: the discount is what is rounded, and a line never falls below zero', () => {
    expect(nets({ lines: [line(1005, 1, { discount: { type: 'percent', value: 10 } })] })).toEqual([904]);
    expect(nets({ lines: [line(300, 2, { discount: { type: 'amount', value: 900 } })] })).toEqual([0]);
  });

  test('T2: BOGO goes first, and a unit takes one BOGO or product coupon', () => {
    const coupons = [coupon('cart'), coupon('product', { productIds: ['p1000', 'p2000'], value: 50 }), coupon('bogo')];
    const totals = computeTotals({ lines: [line(3000), line(2000), line(1000)], coupons });
    expect(totals.coupons.map(({ savedCents }) => savedCents)).toEqual([2000, 500, 350]);
    expect(totals.totalCents).toBe(3150);
  });

  test('T2: a coupon with nothing to apply to, or a second cart coupon, says why', () => {
    const coupons = [
      coupon('bogo'),
      coupon('product', { productIds: ['other'] }),
      coupon('cart'),
      coupon('cart', { code: 'TWO' }),
    ];
    expect(computeTotals({ lines: [line(1000)], coupons }).coupons.map(({ problem }) => problem)).toEqual([
      expect.stringContaining('needs two qualifying items'),
      expect.stringContaining('needs a qualifying item'),
      null,
      expect.stringContaining('one whole-cart coupon'),
    ]);
  });

  test('T3, T8: $30, $20 and $10 cost $40, the pair standing at $18 and $12', () => {
    expect(nets({ lines: [line(1000), line(3000), line(2000)], coupons: [coupon('bogo')] })).toEqual([
      1000, 1800, 1200,
    ]);
  });

  test('T3: BOGO pairs units after line discounts, the first units taking the odd cents', () => {
    const lines = [line(1000, 3, { discount: { type: 'amount', value: 200 } })];
    expect(computeTotals({ lines, coupons: [coupon('bogo')] }).couponCents).toBe(933);
    expect(nets({ lines: [line(100, 999_999)], coupons: [coupon('bogo')] })).toEqual([50_000_000]);
  });

  test('T4: an amount comes off once, up to the sum, and leaves shipping alone', () => {
    const off = (value: number) => [coupon('product', { productIds: ['p400'], type: 'amount', value })];
    const lines = [line(400, 3), line(900)];
    expect(nets({ lines, coupons: off(500) })).toEqual([700, 900]);
    expect(computeTotals({ lines, coupons: off(5000), minShippingCents: 700 }).totalCents).toBe(1600);
  });

  test('T5: credit comes off after coupons and before tax, up to the goods', () => {
    expect(computeTotals({ ...CHECK_3, creditCents: 1150, taxPercent: 10 })).toMatchObject({
      taxCents: 200,
      totalCents: 2900,
    });
    expect(computeTotals({ ...CHECK_3, creditCents: 9000 })).toMatchObject({ creditCents: 3150, totalCents: 700 });
  });

  test('T6: 8.25% on $31.50 is $2.60', () => {
    expect(computeTotals({ ...CHECK_3, taxPercent: 8.25 })).toMatchObject({ taxCents: 260, totalCents: 4110 });
  });

  test('T7: shipping is the higher of rate and minimum, unless handed over; dropship always ships', () => {
    const shipping = (input: TotalsInput<PriceableLine>) =>
      computeTotals({ minShippingCents: 700, shippingRateCents: 900, ...input }).shippingCents;
    expect(shipping({ lines: [line(100)] })).toBe(900);
    expect(shipping({ lines: [line(100)], handOver: true })).toBe(0);
    expect(shipping({ lines: [line(100, 1, { fulfillment: 'dropship' })], handOver: true })).toBe(900);
    expect(shipping({ lines: [] })).toBe(0);
  });

  test('H5: a half-price item is 50% off one unit, in place of the line’s discount', () => {
    expect(nets({ lines: [line(1999, 2, { halfPriceQty: 1, discount: { type: 'percent', value: 90 } })] })).toEqual([
      2998,
    ]);
  });

  test('P1: $40 handed over on $31.50 records $31.50', () => {
    expect(takeCash(4000, 3150)).toEqual({ amountCents: 3150, changeCents: 850 });
  });
});

const anyProduct = fc.constantFrom('a', 'b', 'c');
const anyReduction = fc.oneof(
  fc.record({ type: fc.constant('amount' as const), value: fc.nat(3000) }),
  fc.record({ type: fc.constant('percent' as const), value: fc.nat(100_000).map((value) => value / 1000) }),
);
const anyCart = fc.record({
  lines: fc.array(
    fc.record({
      productId: anyProduct,
      qty: fc.integer({ min: 1, max: 5 }),
      unitCents: fc.oneof(fc.constantFrom(0, 1, 999, 1000), fc.nat(5000)),
      fulfillment: fc.constant('inventory' as const),
      discount: fc.option(anyReduction),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  coupons: fc.array(
    fc
      .tuple(fc.constantFrom('bogo', 'product', 'cart'), fc.array(anyProduct, { maxLength: 2 }), anyReduction)
      .map(([scope, productIds, reduction]) => coupon(scope, { productIds, ...reduction })),
    { maxLength: 4 },
  ),
  creditCents: fc.nat(2000),
  taxPercent: fc.constantFrom(0, 8.25, 9.975),
  minShippingCents: fc.nat(900),
});
const SEEDED = { seed: 20270106, numRuns: 500 };

function paidOrder(cart: TotalsInput<PriceableLine>): Order {
  const lines = cart.lines.map((each, index) =>
    newLine({ id: each.productId, components: [] } as unknown as Product, { ...each, id: String(index) }),
  );
  const start = blankOrder({ id: 'o', number: 1, kind: 'customer', createdAt: '' });
  const totals = computeTotals({ ...cart, lines });
  const payments = [{ id: 'p', amountCents: totals.totalCents, status: 'succeeded' } as Payment];
  return { ...start, ...totals, payments, status: 'paid', frozen: true };
}

describe('for any cart', () => {
  test('the parts add up to the total, and none is negative', () => {
    fc.assert(
      fc.property(anyCart, (cart) => {
        const totals = computeTotals(cart);
        expect(sumOf(totalSteps(totals), ({ cents }) => cents)).toBe(totals.totalCents);
        expect(sumOf(totals.lines, (each) => each.netCents + each.taxCents) + totals.shippingCents).toBe(
          totals.totalCents,
        );
        for (const { qty, unitCents, discountCents, couponCents, creditCents, netCents, taxCents } of totals.lines) {
          expect(discountCents + couponCents + creditCents + netCents).toBe(qty * unitCents);
          expect(Math.min(discountCents, couponCents, creditCents, netCents, taxCents)).toBeGreaterThanOrEqual(0);
        }
      }),
      SEEDED,
    );
  });

  test('the order of the lines does not change the total', () => {
    const shuffled = anyCart.chain((cart) =>
      fc.tuple(fc.constant(cart), fc.shuffledSubarray(cart.lines, { minLength: cart.lines.length })),
    );
    fc.assert(
      fc.property(shuffled, ([cart, lines]) => {
        expect(computeTotals({ ...cart, lines }).totalCents).toBe(computeTotals(cart).totalCents);
      }),
      SEEDED,
    );
  });

  test('P7: returning everything, in any order, refunds exactly the goods, tax and unused shipping, and gives the credit back', () => {
    fc.assert(
      fc.property(anyCart, fc.infiniteStream(fc.nat()), (cart, picks) => {
        let order = paidOrder(cart);
        let refunded = 0;
        for (
          let left = order.lines;
          left.length > 0;
          left = order.lines.filter((each) => each.returnedQty < each.qty)
        ) {
          const { id, qty, returnedQty } = left[picks.next().value % left.length]!;
          const back = takeBack(order, [
            { lineId: id, qty: 1 + (picks.next().value % (qty - returnedQty)), restock: true },
          ]);
          expect(back.refundCents).toBeGreaterThanOrEqual(0);
          [order, refunded] = [refundExcess(back.order, { at: '', newId: () => '' }), refunded + back.refundCents];
        }
        expect(refunded).toBe(order.totalCents);
        expect(sumOf(order.refunds, ({ amountCents }) => amountCents)).toBe(refunded);
        expect(creditInUse(order).amountCents).toBe(0);
      }),
      SEEDED,
    );
  });

  test('S6: turning part of a line into open-order changes no amount', () => {
    fc.assert(
      fc.property(anyCart, fc.nat(), (cart, pick) => {
        const before = paidOrder(cart);
        const after = toOpenOrder(before, before.lines[0]!, 1 + (pick % before.lines[0]!.qty), 'new');
        for (const amount of ['qty', 'discountCents', 'couponCents', 'creditCents', 'netCents', 'taxCents'] as const) {
          expect(sumOf(after.lines, (each) => each[amount])).toBe(sumOf(before.lines, (each) => each[amount]));
          expect(Math.min(...after.lines.map((each) => each[amount]))).toBeGreaterThanOrEqual(0);
        }
      }),
      SEEDED,
    );
  });
});
