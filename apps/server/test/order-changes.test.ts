import { describe, expect, test } from 'vitest';
import { creditOf } from './support/parties';
import { stepsOf } from './support/selling';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

/** 2 × $25 with $20 paid, and a $10 item to add. */
async function partPaid(payment = {}, more = {}) {
  const shop = await openShop(server, { practice: true });
  const [productId, extraId] = [
    await shop.product({ qty: 5, priceCents: 2500 }),
    await shop.product({ qty: 5, priceCents: 1000 }),
  ];
  await shop.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
  const order = await shop.pay(await shop.order([{ productId, qty: 2 }], more), { amountCents: 2000, ...payment });
  const [two, extra] = [
    { productId, qty: 2 },
    { productId: extraId, qty: 1 },
  ];
  return { shop, productId, extraId, order, two, extra, ...stepsOf(shop) };
}

describe('T10: freezing fixes prices, not contents', () => {
  test('the price goes to $30 and she adds a $10 item: $60, with $40 due, and the new unit is held', async () => {
    const { shop, productId, extraId, order, two, extra, change, setPrice } = await partPaid();
    await setPrice(productId, 3000);
    await shop.call('updateSettings', { body: { taxPercent: 10, minShippingCents: 700 } });
    const body = { lines: [two, extra], taxPercent: null, shippingRateCents: null };
    expect(await change(order, body)).toMatchObject({ totalCents: 6000, balanceCents: 4000 });
    expect((await shop.item(extraId)).held).toBe(1);
    expect((await change(order, { lines: [{ ...two, qty: 3 }] })).totalCents).toBe(7500);
    expect((await change(order, { lines: [{ ...two, fulfillment: 'openOrder' }] })).totalCents).toBe(6000);
  });

  test('its coupons are worked out again on their frozen terms, and a new one must apply today', async () => {
    const { shop, order, two, extra, change } = await partPaid({}, { couponCodes: ['TEN'] });
    await shop.call('updateCoupon', { params: { id: order.couponIds[0]! }, body: { value: 50, active: false } });
    expect((await change(order, { lines: [two, extra], couponCodes: ['TEN'] })).totalCents).toBe(5400);
    await change(order, { couponCodes: [] });
    await expect(change(order, { couponCodes: ['TEN'] })).rejects.toThrow('switched off');
  });

  test('if the total falls to what is paid it is paid, and the excess goes back to the card', async () => {
    const { shop, productId, extraId, order, extra, change } = await partPaid({ cardToken: 'test_succeeded' });
    expect(await change(order, { lines: [extra] })).toMatchObject({
      status: 'paid',
      balanceCents: 0,
      refunds: [{ amountCents: 1000, status: 'succeeded' }],
    });
    expect([await shop.item(productId), await shop.item(extraId)]).toMatchObject([{ qty: 5, held: 0 }, { qty: 4 }]);
    await expect(change(order, { lines: [{ ...extra, qty: 2 }] })).rejects.toThrow('cannot be changed');
  });

  test('is refused where P4 forbids it, stock is short, units were delivered or a payment is pending', async () => {
    const { shop, productId, order, two, extra, change, deliver } = await partPaid();
    await expect(change(order, { lines: [two, { ...extra, fulfillment: 'dropship' }] })).rejects.toThrow('by Cash');
    const { name } = await shop.item(productId);
    await expect(change(order, { lines: [{ ...two, qty: 6 }] })).rejects.toThrow(`${name}: 6 wanted, 5 free`);
    await deliver(order, 1);
    await expect(change(order, { lines: [extra] })).rejects.toThrow('come off by a return');
    await shop.pay(order, { cardToken: 'test_pending', amountCents: 1000 });
    await expect(change(order, { lines: [{ ...two, qty: 1 }] })).rejects.toThrow('still pending');
    expect((await change(order, { lines: [{ ...two, qty: 1 }, extra] })).totalCents).toBe(3500);
  });

  test('the customer can be named before and after it is paid, unless it spent her credit', async () => {
    const { shop, order, two, change } = await partPaid();
    const [contactId, other] = [await shop.contact('Ann'), await shop.contact('Bea')];
    expect((await change(order, { contactId })).contactName).toBe('Ann');
    await shop.pay(order);
    expect((await change(order, { contactId: other })).contactName).toBe('Bea');
    expect((await shop.call('getContact', { params: { id: other } })).status).toBe('customer');

    await shop.call('addHostCredit', { body: { contactId, amountCents: 3000, reason: 'Thanks' } });
    const spent = await shop.place(await shop.order([two], { contactId, creditCents: 3000 }));
    await expect(change(spent, { contactId: other })).rejects.toThrow('creditSpent');
    expect((await change(spent, { lines: [{ ...two, qty: 1 }], creditCents: 3000 })).creditCents).toBe(2500);
    expect(await creditOf(shop, contactId)).toEqual([500, 0]);
  });
});

describe('T9: her own prices', () => {
  test('a line’s own price, a plain amount and a whole-order discount stay when the product’s price moves', async () => {
    const { shop, productId, setPrice, change } = await partPaid();
    const lines = [
      { productId, qty: 2, unitCents: 1800 },
      { productId: 'amount', name: 'Gift wrap', qty: 1, unitCents: 400 },
    ];
    const order = await shop.order(lines, { discount: { type: 'percent', value: 10 } });
    await setPrice(productId, 9900);
    expect(await shop.reload(order)).toMatchObject({ totalCents: 3600, orderDiscountCents: 400, revision: 1 });
    await expect(change(order, { couponCodes: ['TEN'] })).rejects.toThrow('one whole-cart coupon or discount');
    expect(await shop.pay(order, { deliver: true })).toMatchObject({
      status: 'completed',
      lines: [{}, { name: 'Gift wrap' }],
    });
    await expect(shop.order([{ productId: 'amount', qty: 1 }])).rejects.toThrow('lines.0.unitCents');
  });
});

describe('P4, T10: the ways out for dropship lines', () => {
  /** A BOGO across an inventory and a dropship line, with tax and shipping: $34.01. */
  async function mixed(more = {}) {
    const shop = await openShop(server, { practice: true });
    const [dear, cheap] = [await shop.product({ qty: 5, priceCents: 2495 }), await shop.product({ priceCents: 2000 })];
    await shop.call('updateSettings', { body: { minShippingCents: 700, taxPercent: 8.25 } });
    const coupon = await shop.call('createCoupon', { body: { code: 'PAIR', scope: 'bogo' } });
    const lines = [
      { productId: dear, qty: 1 },
      { productId: cheap, qty: 1, fulfillment: 'dropship' as const },
    ];
    return {
      shop,
      coupon,
      cheap,
      order: await shop.order(lines, { couponCodes: ['PAIR'], ...more }),
      ...stepsOf(shop),
    };
  }

  test('splitting $34.01 gives two orders that come to $34.01, and stay so', async () => {
    const { shop, coupon, order: whole, change } = await mixed();
    expect(whole.totalCents).toBe(3401);
    const { order, dropshipOrder } = await shop.call('splitOffDropship', { params: whole });
    expect([order, dropshipOrder]).toMatchObject([
      { totalCents: 1888, shippingCents: 389, coupons: [{ code: 'PAIR', savedCents: 1110 }] },
      { totalCents: 1513, shippingCents: 311, coupons: [{ code: 'PAIR', savedCents: 890 }] },
    ]);
    const same = { lines: order.lines, couponCodes: ['PAIR'], contactId: await shop.contact() };
    expect((await shop.pay(await change(order, same))).paidCents).toBe(1888);
    expect((await shop.pay(await shop.reload(dropshipOrder), { cardToken: 'test_succeeded' })).paidCents).toBe(1513);
    expect((await shop.call('getCoupon', { params: coupon })).uses).toBe(1);
    await expect(shop.call('splitOffDropship', { params: dropshipOrder })).rejects.toThrow('nothingToSplit');
  });

  test('on a hand-over sale, the shipping goes with what ships, and an amount off comes off once', async () => {
    const {
      shop,
      order: whole,
      change,
    } = await mixed({ handOver: true, couponCodes: [], discount: { type: 'amount', value: 500 } });
    const { order, dropshipOrder } = await shop.call('splitOffDropship', { params: whole });
    expect([order.shippingCents, dropshipOrder.shippingCents]).toEqual([0, 700]);
    expect(order.totalCents + dropshipOrder.totalCents).toBe(whole.totalCents);
    const more = await change(order, { lines: [{ ...order.lines[0]!, qty: 2 }] });
    expect(more.orderDiscountCents + dropshipOrder.orderDiscountCents).toBe(500);
  });

  test('as open-order they keep their prices, also on a frozen order, and cash pays for them', async () => {
    const { shop, cheap, order, setPrice } = await mixed({ handOver: true });
    await shop.pay(order, { cardToken: 'test_succeeded', amountCents: 100 });
    await setPrice(cheap, 9900);
    const open = await shop.call('makeDropshipOpenOrder', { params: order });
    expect(await shop.pay(open)).toMatchObject({ status: 'paid', totalCents: 2701, shippingCents: 0 });
    expect(await shop.cart(cheap)).toEqual({ customerOrder: 1 });
  });
});
