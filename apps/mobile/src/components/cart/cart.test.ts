import type { Coupon } from '@direct-sales/domain';
import { sampleProduct, sampleUser } from '@direct-sales/stand-ins';
import { changeLine, EMPTY_CART, insertLine, setProductQty, type Cart } from './cart';
import { priceCart, type Pricing } from './price-cart';

const balm = sampleProduct();
const two = setProductQty(EMPTY_CART, balm, 2, 'inventory');
const TEN: Coupon = {
  id: 'coupon-1',
  owner: 'consultant',
  code: 'TEN',
  scope: 'cart',
  productIds: [],
  type: 'percent',
  value: 10,
  minSpendCents: null,
  maxUses: null,
  uses: 0,
  startsAt: null,
  endsAt: '2026-03-10',
  active: true,
  shared: false,
};

function price(cart: Cart, changes: Partial<Pricing> = {}) {
  return priceCart(cart, {
    settings: sampleUser(),
    products: new Map(),
    coupons: [TEN],
    today: '2026-03-10',
    ...changes,
  });
}

test('lowering a product’s quantity empties its last line first', () => {
  const cart = insertLine(two, { product: balm, qty: 3, fulfillment: 'openOrder', discount: null, halfPriceQty: 0 });
  expect(setProductQty(cart, balm, 4, 'inventory').lines).toMatchObject([{ qty: 2 }, { qty: 2 }]);
  expect(setProductQty(cart, balm, 1, 'inventory').lines).toMatchObject([{ qty: 1, fulfillment: 'inventory' }]);
  expect(setProductQty(cart, balm, 0, 'inventory').lines).toEqual([]);
});

test('a line never has more units at half price than it holds', () => {
  const halved = changeLine(two, '1', { halfPriceQty: 2 });
  expect(setProductQty(halved, balm, 1, 'inventory').lines).toMatchObject([{ qty: 1, halfPriceQty: 1 }]);
});

test('a discontinued product is sold from inventory, whatever her default', () => {
  const { lines } = setProductQty(EMPTY_CART, { ...balm, discontinued: true }, 1, 'dropship');
  expect(lines).toMatchObject([{ fulfillment: 'inventory' }]);
});

test('a coupon counts through its last day, and then says why it does not', () => {
  const cart = { ...two, couponCodes: ['TEN'] };
  expect(price(cart).totals.totalCents).toBe(3600);
  expect(price(cart, { today: '2026-03-11' })).toMatchObject({
    totals: { totalCents: 4000 },
    coupons: [{ code: 'TEN', problem: expect.stringContaining('ended') }],
  });
});

test('a line follows today’s price, and is marked when its product is gone', () => {
  expect(price(two, { products: new Map([[balm.id, { ...balm, priceCents: 2200 }]]) }).totals.totalCents).toBe(4400);
  expect(price(two, { products: new Map([[balm.id, null]]) }).totals.lines[0]?.problem).toMatch(/No longer/);
});

test('a bundle and a loose unit compete for the same stock', () => {
  const bundle = sampleProduct({ id: 'bundle', source: 'bundle', components: [{ productId: balm.id, qty: 2 }] });
  expect([...price(setProductQty(two, bundle, 2, 'inventory')).shortOf]).toEqual([['2', 1]]);
});
