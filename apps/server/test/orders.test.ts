import { afterEach, describe, expect, test, vi } from 'vitest';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

/** 2 × $20, less $5, less 10%, with $7 shipping. */
async function discountedOrder() {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 5 });
  await shop.call('updateSettings', { body: { minShippingCents: 700 } });
  const coupon = await shop.call('createCoupon', { body: { code: 'Ten', scope: 'cart', type: 'percent', value: 10 } });
  const order = await shop.order([{ productId, qty: 2, discount: { type: 'amount', value: 500 } }], {
    couponCodes: [' ten '],
  });
  const giveBack = (qty: number, more = {}) =>
    shop.call('returnOrder', { params: order, body: { lines: [{ lineId: order.lines[0]!.id, qty, ...more }] } });
  return { shop, productId, coupon, order, giveBack };
}

describe('totals', () => {
  test('come to $38.50, and an order can override tax and shipping, or follow the settings again', async () => {
    const { shop, coupon, order } = await discountedOrder();
    expect(order).toMatchObject({ totalCents: 3850, couponIds: [coupon.id], number: 1, status: 'draft' });
    const total = async (body: object) => (await shop.call('updateOrder', { params: order, body })).totalCents;
    expect(await total({ taxPercent: 8.25 })).toBe(4110);
    expect(await total({ shippingRateCents: 1000 })).toBe(4410);
    expect(await total({ taxPercent: null, handOver: true })).toBe(3150);
  });

  test('T2, R3: a coupon is refused with its reason, by whole days in her time zone', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-03-11T05:30:00Z') });
    const shop = await openShop(server, { timeZone: 'America/Chicago' });
    const lines = [{ productId: await shop.product(), qty: 1 }];
    const tryCoupon = async (code: string, terms: object) => {
      await shop.call('createCoupon', { body: { code, scope: 'cart', type: 'amount', value: 100, ...terms } });
      return shop.order(lines, { couponCodes: [code] });
    };
    expect((await tryCoupon('LAST', { endsAt: '2027-03-10' })).couponCents).toBe(100);
    await expect(tryCoupon('OLD', { endsAt: '2027-03-09' })).rejects.toThrow('OLD ended on March 9, 2027');
    await expect(tryCoupon('SOON', { startsAt: '2027-03-11' })).rejects.toThrow('SOON starts on');
    await expect(tryCoupon('OFF', { active: false })).rejects.toThrow('switched off');
    await expect(tryCoupon('CORP', { owner: 'corporate' })).rejects.toThrow('for wholesale orders');
    await expect(tryCoupon('PAIR', { scope: 'bogo' })).rejects.toThrow('needs two');
    await expect(tryCoupon('last', {})).rejects.toThrow('duplicateCode');
    await expect(shop.order(lines, { couponCodes: ['NONE'] })).rejects.toThrow('no coupon with the code NONE');

    const cart = await shop.call('addToWholesaleCart', { body: lines[0]! });
    expect((await shop.refused('updateOrder', { params: cart, body: { couponCodes: ['LAST'] } })).message).toContain(
      'for customer orders',
    );
  });

  test('T9: a payment against a total that has changed is refused, and the new total shown', async () => {
    const { shop, productId, order } = await discountedOrder();
    await shop.call('updateProduct', { params: { id: productId }, body: { priceCents: 2500 } });
    for (const expectedTotalCents of [3850, undefined]) {
      const body = { method: 'cash' as const, amountCents: 1000, expectedTotalCents };
      expect(await shop.refused('payOrder', { params: order, body })).toMatchObject({
        status: 409,
        details: { totalCents: 4750 },
      });
    }
    expect((await shop.pay(await shop.reload(order))).paidCents).toBe(4750);
  });

  test('T9: after its first payment, nothing changes an order’s prices', async () => {
    const { shop, productId, coupon, order } = await discountedOrder();
    const part = await shop.pay(order, { amountCents: 1 });
    await shop.call('updateProduct', { params: { id: productId }, body: { priceCents: 9900 } });
    await shop.call('deleteCoupon', { params: coupon });
    await shop.call('updateSettings', { body: { taxPercent: 20, minShippingCents: 0 } });
    expect(await shop.reload(order)).toEqual(part);
    expect((await shop.refused('updateOrder', { params: order, body: { lines: [] } })).status).toBe(409);
    expect((await shop.call('updateOrder', { params: order, body: { address: '1 Elm St' } })).totalCents).toBe(3850);
  });
});

describe('P7: returns', () => {
  test('one of two units refunds $15.75, without shipping; she chooses whether a delivered unit is restocked', async () => {
    const { shop, productId, order, giveBack } = await discountedOrder();
    await shop.pay(order, { deliver: true });
    expect((await giveBack(1, { restock: false })).refundCents).toBe(1575);
    expect((await shop.item(productId)).qty).toBe(3);
    expect((await giveBack(1, { restock: true })).order).toMatchObject({ status: 'completed', refundedCents: 3150 });
    expect((await shop.item(productId)).qty).toBe(4);
    await expect(giveBack(1)).rejects.toThrow('0 units left to return');
  });

  test('undelivered units always go back, and take their cart units with them', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 1 });
    const order = await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
    const lineId = order.lines[0]!.id;
    expect((await shop.call('deliverOrder', { params: order, body: { lines: [{ lineId, qty: 1 }] } })).status).toBe(
      'fulfilling',
    );
    const back = await shop.call('returnOrder', {
      params: order,
      body: { lines: [{ lineId, qty: 2, restock: false }] },
    });
    expect(back).toMatchObject({ refundCents: 4000, order: { status: 'completed' } });
    expect(await shop.item(productId)).toMatchObject({ qty: 0, owed: 0 });
    expect(await shop.cart(productId)).toEqual({ customerOrder: 1 });
  });
});

test('P9: the queue has party-owed orders first and open-order ones last, oldest first within each', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 20 });
  const body = {
    type: 'inPerson' as const,
    title: 'Tea',
    startsAt: new Date().toISOString(),
    hostIds: [await shop.contact()],
    creditRule: { percent: 0, thresholdCents: 0 },
  };
  const partyId = (await shop.call('createParty', { body })).id;
  const [plain, open] = [[{ productId, qty: 1 }], [{ productId, qty: 1, fulfillment: 'openOrder' as const }]];
  await shop.sell(open);
  await shop.sell(plain);
  await shop.sell(open, { partyId });
  await shop.sell(plain, { partyId });
  await shop.sell(plain);
  await shop.order(plain);
  expect((await shop.call('listFulfillmentQueue')).items.map(({ number }) => number)).toEqual([4, 2, 5, 3, 1]);
});

test('P9: a change by hand cannot skip payment', async () => {
  const { shop, order } = await discountedOrder();
  for (const status of ['paid', 'fulfilling', 'completed'] as const) {
    expect((await shop.refused('setOrderStatus', { params: order, body: { status } })).status).toBe(409);
  }
  const lines = [{ lineId: order.lines[0]!.id, qty: 1 }];
  expect((await shop.refused('deliverOrder', { params: order, body: { lines } })).status).toBe(409);
});

test('R9: lines take her default mode, which is one of the options that she offers', async () => {
  const shop = await openShop(server);
  const productId = await shop.product();
  expect((await shop.refused('updateSettings', { body: { fulfillmentOptions: ['dropship'] } })).status).toBe(422);
  await shop.call('updateSettings', { body: { fulfillmentOptions: ['dropship'], defaultOrderMode: 'dropship' } });
  expect((await shop.order([{ productId, qty: 1 }])).lines).toMatchObject([{ fulfillment: 'dropship' }]);
  await expect(shop.order([{ productId, qty: 1, fulfillment: 'inventory' }])).rejects.toThrow('lines.0.fulfillment');
});

test('orders filter by status, kind and words, follow a renamed contact, and never list the cart', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 2, minQty: 5 });
  const contactId = await shop.contact('Old Name');
  await shop.sell([{ productId, qty: 1 }], { contactId });
  await shop.pay(await shop.order([{ productId, qty: 1 }]), { deliver: true });
  await shop.call('updateContact', { params: { id: contactId }, body: { name: 'Zoë New' } });
  const numbers = async (query: object) => (await shop.call('listOrders', { query })).items.map(({ number }) => number);
  expect(await numbers({})).toEqual([2, 1]);
  expect(await numbers({ status: 'completed' })).toEqual([2]);
  expect(await numbers({ q: 'zoe' })).toEqual([1]);
  const first = await shop.call('listOrders', { query: { q: 'item', limit: 1 } });
  expect([first.items[0]?.number, await numbers({ q: 'item', cursor: first.nextCursor })]).toEqual([2, [1]]);
  expect(await numbers({ q: 'item', status: 'paid' })).toEqual([1]);
  await shop.checkOut();
  expect(await numbers({ kind: 'wholesale' })).toEqual([3]);
  expect((await shop.call('getContact', { params: { id: contactId } })).status).toBe('customer');
});

test.each([
  [{ qty: 0 }, 'lines.0.qty'],
  [{ qty: 1.5 }, 'lines.0.qty'],
  [{ qty: 1_000_001 }, 'lines.0.qty'],
  [{ qty: 1, discount: { type: 'percent', value: 101 } }, 'lines.0.discount.value'],
  [{ qty: 1, discount: { type: 'percent', value: 1.2345 } }, 'lines.0.discount.value'],
  [{ qty: 1, discount: { type: 'amount', value: 0.5 } }, 'lines.0.discount.value'],
  [{ qty: 500_001 }, 'lines'],
])('the line %j is refused at %s', async (line, field) => {
  const shop = await openShop(server);
  const body = { lines: [{ productId: await shop.product(), ...line }] } as never;
  const refusal = await shop.refused('createOrder', { body });
  expect([refusal.status, Object.keys(refusal.fields!)]).toEqual([422, [field]]);
});

test('renaming a contact writes to none of her orders, and they all show the new name', async () => {
  const shop = await openShop(server);
  const contactId = await shop.contact('Old Name', { phone: '202 555 0177' });
  const { id } = await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }], { contactId });
  const stored = () => server.app.database.reader.selectFrom('orders').selectAll().where('id', '=', id).execute();
  const before = await stored();
  await shop.call('updateContact', { params: { id: contactId }, body: { name: 'New Name' } });
  expect(await stored()).toEqual(before);
  expect((await shop.call('getOrder', { params: { id } })).contactName).toBe('New Name');
  const found = async (q: string) => (await shop.call('listOrders', { query: { q } })).items.length;
  expect([await found('item new'), await found('old'), await found('0177')]).toEqual([1, 0, 0]);
});

test('a product is in use while an open order has it inside a bundle, and not when a note names its id', async () => {
  const shop = await openShop(server);
  const [part, other, named] = [await shop.product({ qty: 5 }), await shop.product(), await shop.product()];
  const { id } = await shop.call('createProduct', {
    body: { source: 'bundle', sku: 'SET', name: 'Set', priceCents: 900, components: [{ productId: part, qty: 1 }] },
  });
  const order = await shop.sell([{ productId: id, qty: 1 }], { note: named });
  await shop.call('updateProduct', { params: { id }, body: { components: [{ productId: other, qty: 1 }] } });
  const remove = (id: string) => shop.call('deleteProduct', { params: { id } });
  await expect(remove(part)).rejects.toThrow(`open order #${order.number}`);
  await expect(remove(other)).rejects.toThrow('in the bundle Set');
  await remove(named);
});
