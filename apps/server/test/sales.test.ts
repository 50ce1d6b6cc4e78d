import { describe, expect, test } from 'vitest';
import { creditOf, planParty } from './support/parties';
import { daysAgo, stepsOf } from './support/selling';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

const cash = (amountCents: number) => [{ method: 'cash' as const, amountCents }];

/** Two of a $20 item to sell, out of five with a minimum of four. */
async function till() {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 5, minQty: 4, name: 'Soap' });
  return { shop, productId, lines: [{ productId, qty: 2 }], stock: () => shop.item(productId), ...stepsOf(shop) };
}

describe('POST /sales', () => {
  test('pays in parts, hands over, moves stock and refills, once for a repeated key', async () => {
    const { shop, productId, lines, stock } = await till();
    const payments = [...cash(1500), { method: 'other' as const, label: 'Venmo', amountCents: 2500 }];
    const send = () => shop.call('recordSale', { body: { lines, payments, handOver: true }, key: 'sale' });
    const { order, notices } = await send();
    expect([order, notices]).toMatchObject([{ status: 'completed', revision: 1, paidCents: 4000 }, []]);
    expect((await send()).order.id).toBe(order.id);
    expect([(await stock()).qty, await shop.cart(productId)]).toEqual([3, { minStock: 1 }]);
    expect((await shop.call('getOrderProgress', { params: order })).timeline).toMatchObject([
      { text: 'Sold: Cash $15.00 paid, Venmo $25.00 paid; goods handed over' },
    ]);
  });

  test('what is left unpaid is on account, a shipped sale joins the queue, and a $0 one is paid', async () => {
    const { lines, sale, owed, stock } = await till();
    expect((await sale({ lines, payments: cash(1000), handOver: true })).order.status).toBe('awaitingPayment');
    expect([await owed(), (await stock()).qty]).toEqual([3000, 3]);
    expect((await sale({ lines, payments: cash(4000) })).order.status).toBe('paid');
    const free = { lines: [{ ...lines[0]!, qty: 1, unitCents: 0 }], handOver: true };
    expect((await sale(free)).order).toMatchObject({ status: 'completed', totalCents: 0 });
  });

  test('is whole or not at all', async () => {
    const { shop, productId, lines, sale, stock } = await till();
    const newContact = { name: 'New Customer' };
    await expect(sale({ lines, newContact, payments: cash(4001) })).rejects.toThrow('overpayment');
    await expect(sale({ lines: [{ productId, qty: 6 }], newContact, handOver: true })).rejects.toThrow(
      'Soap: 6 wanted',
    );
    await expect(
      sale({ lines: [{ productId, qty: 1, fulfillment: 'dropship' }], payments: cash(2000) }),
    ).rejects.toThrow('dropship');
    await expect(sale({ lines, expectedTotalCents: 3900 })).rejects.toThrow('totalChanged');
    await expect(sale({ lines, soldAt: daysAgo(-1) })).rejects.toThrow('cannot be in the future');
    const [orders, contacts] = [await shop.call('listOrders'), await shop.call('listContacts')];
    expect([orders.items, contacts.items, (await stock()).qty]).toEqual([[], [], 5]);
  });

  test('names a new guest, who is then among the party’s, and hands over at an in-person party', async () => {
    const { shop, lines, sale } = await till();
    const party = await planParty(shop);
    const { order } = await sale({ lines, partyId: party.id, newContact: { name: 'New Guest' }, payments: cash(4000) });
    expect(order).toMatchObject({ contactName: 'New Guest', status: 'completed' });
    expect((await party.read()).salesCents).toBe(4000);
    expect(JSON.stringify(await shop.call('getGuestList', { params: party.params }))).toContain('New Guest');
  });
});

describe('P11, P12, P13: a sale recorded afterwards', () => {
  test('counts on its day, at the prices, coupons, tax and shipping that she sold at', async () => {
    const { shop, productId, sale, setPrice, takingsOn } = await till();
    const coupon = await shop.call('createCoupon', {
      body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 },
    });
    await shop.call('updateCoupon', { params: coupon, body: { value: 50, active: false } });
    await shop.call('updateSettings', { body: { taxPercent: 20, minShippingCents: 900 } });
    await setPrice(productId, 9900);
    const soldAt = daysAgo(3);
    const { order, notices } = await sale({
      ...{ soldAt, taxPercent: 8.25, minShippingCents: 700, couponCodes: ['ten'], couponTerms: [coupon] },
      lines: [{ productId, qty: 2, unitCents: 2000, discount: { type: 'amount', value: 500 } }],
      payments: cash(4110),
    });
    expect(order).toMatchObject({ status: 'paid', totalCents: 4110, createdAt: soldAt, paidAt: soldAt });
    expect(notices).toEqual(['TEN is switched off. It still counts on this sale.']);
    expect(await takingsOn(soldAt)).toMatchObject({ takenCents: 4110, sales: { goodsCents: 3150, taxCents: 260 } });
    expect(await takingsOn(daysAgo(0))).toMatchObject({ takenCents: 0, sales: { orders: 0 } });
  });

  test('is not refused for a product, a contact or a coupon that was deleted since', async () => {
    const { shop, productId, lines, sale, giveBack } = await till();
    const contactId = await shop.contact('Gone');
    const coupon = await shop.call('createCoupon', { body: { code: 'PAIR', scope: 'bogo' } });
    await shop.call('deleteProduct', { params: { id: productId } });
    await shop.call('deleteContact', { params: { id: contactId } });
    await shop.call('deleteCoupon', { params: coupon });
    const body = {
      lines,
      contactId,
      couponCodes: ['PAIR'],
      couponTerms: [coupon],
      payments: cash(2000),
      handOver: true,
    };
    await expect(sale(body)).rejects.toThrow('404');
    const { order, notices } = await sale({ ...body, soldAt: daysAgo(1) });
    expect(order).toMatchObject({ status: 'completed', contactName: 'Gone', lines: [{ name: 'Soap' }] });
    expect(notices).toEqual([
      expect.stringContaining('Soap has been deleted'),
      expect.stringContaining('PAIR has been deleted'),
    ]);
    expect((await giveBack(order, 2)).refundCents).toBe(2000);
  });

  test('credit that was spent elsewhere meanwhile shows as overdrawn', async () => {
    const { shop, lines, sale } = await till();
    const contactId = await shop.contact('Host');
    await shop.call('addHostCredit', { body: { contactId, amountCents: 1000, reason: 'Thanks' } });
    const body = { lines, contactId, creditCents: 1000, payments: cash(3000), handOver: true };
    await sale(body);
    await expect(sale(body)).rejects.toThrow('notEnoughCredit');
    expect((await sale({ ...body, soldAt: daysAgo(1) })).notices).toContainEqual(expect.stringContaining('overdrawn'));
    expect(await creditOf(shop, contactId)).toEqual([-1000, 0]);
  });

  test('units that she only promised, and no longer has, become open-order', async () => {
    const { shop, productId, sale, stock } = await till();
    const { notices } = await sale({ lines: [{ productId, qty: 7 }], payments: cash(14_000), soldAt: daysAgo(0) });
    expect(notices).toEqual(['Soap: 2 units not in stock became open-order.']);
    expect([await stock(), await shop.cart(productId)]).toMatchObject([{ qty: -2, owed: 2 }, { customerOrder: 2 }]);
  });
});
