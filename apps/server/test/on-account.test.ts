import { afterEach, describe, expect, test, vi } from 'vitest';
import { DAY } from '../src/time';
import { creditOf, planParty } from './support/parties';
import { daysAgo, stepsOf } from './support/selling';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

const nextDay = () => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + DAY });

/** A cart of 2 × $25 that cost $12.50 each, out of five in stock. */
async function fiftyDollars(more = {}) {
  const shop = await openShop(server, { practice: true });
  const productId = await shop.product({ qty: 5, priceCents: 2500, wholesaleCents: 1250 });
  const contactId = await shop.contact();
  const order = await shop.order([{ productId, qty: 2 }], { contactId, ...more });
  return { shop, productId, contactId, order, stock: () => shop.item(productId), ...stepsOf(shop) };
}

describe('P10: on account', () => {
  test('a placed order freezes, holds its stock, is owed, can be handed over, and is a sale once paid', async () => {
    const { shop, productId, order, stock, setPrice, owed, deliver } = await fiftyDollars();
    expect(await owed()).toBe(0);
    expect(await shop.place(order)).toMatchObject({ status: 'awaitingPayment', frozen: true, balanceCents: 5000 });
    await setPrice(productId, 9900);
    expect([await owed(), await stock()]).toMatchObject([5000, { qty: 5, held: 2 }]);

    const delivered = await deliver(order, 2);
    expect([delivered.status, await stock()]).toMatchObject(['awaitingPayment', { qty: 3, held: 0 }]);
    expect((await shop.call('getTakings')).sales.orders).toBe(0);
    expect((await shop.pay(delivered)).status).toBe('completed');
    expect((await shop.call('getTakings')).sales).toMatchObject({ orders: 1, goodsCents: 5000, costCents: 2500 });
    expect([await owed(), (await stock()).qty]).toEqual([0, 3]);
  });

  test('S6: placing and handing over need free units, and say of which product', async () => {
    const { shop, productId, deliver } = await fiftyDollars();
    const { name } = await shop.item(productId);
    await expect(shop.place(await shop.order([{ productId, qty: 6 }]), true)).rejects.toThrow(
      `${name}: 6 wanted, 5 free`,
    );
    const handOver = await shop.order([{ productId, qty: 6 }], { handOver: true });
    await expect(shop.pay(handOver, { deliver: true })).rejects.toThrow(`${name}: 6 wanted, 5 free`);
    const open = await shop.place(await shop.order([{ productId, qty: 6, fulfillment: 'openOrder' }]));
    await expect(deliver(open, 6)).rejects.toThrow(`${name}: 6 wanted, 5 free`);
    const dropship = await shop.place(await shop.order([{ productId, qty: 1, fulfillment: 'dropship' }]));
    await expect(deliver(dropship, 1)).rejects.toThrow('once the order is paid');
  });

  test('writing off $30 of $50 that cost $25 is a loss of $5, on the day of the write-off', async () => {
    const { shop, order, deliver, writeOff, owed, takingsOn } = await fiftyDollars();
    await deliver(await shop.pay(order, { amountCents: 2000 }), 2);
    nextDay();
    expect(await writeOff(order)).toMatchObject({ status: 'completed', balanceCents: 0, writtenOffCents: 3000 });
    expect(await owed()).toBe(0);
    expect((await takingsOn(daysAgo(1))).sales.orders).toBe(0);
    expect((await takingsOn(daysAgo(0))).sales).toMatchObject({ goodsCents: 2000, costCents: 2500, profitCents: -500 });
    await expect(shop.pay(order)).rejects.toThrow('409');
  });

  test('a write-off sends undelivered units back, takes tax in proportion, and can be taken back', async () => {
    const { shop, order, stock, deliver, writeOff, owed } = await fiftyDollars({ taxPercent: 8 });
    await deliver(await shop.pay(order, { amountCents: 2000 }), 1);
    await writeOff(order);
    expect(await stock()).toMatchObject({ qty: 4, held: 0 });
    expect((await shop.call('getTakings')).sales).toMatchObject({ goodsCents: 1852, taxCents: 148, costCents: 1250 });

    const reopened = await shop.call('reopenOrder', { params: order });
    expect([await owed(), await stock()]).toMatchObject([3400, { qty: 4, held: 1 }]);
    await shop.pay(reopened);
    expect((await shop.call('getTakings')).sales).toMatchObject({ orders: 1, goodsCents: 5000, costCents: 2500 });
  });

  test('a write-off that is taken back leaves its day, whatever date the payment that follows has', async () => {
    const { shop, order, writeOff, voidPayment, takingsOn } = await fiftyDollars();
    await writeOff(await shop.place(order, true));
    nextDay();
    nextDay();
    const reopened = await shop.call('reopenOrder', { params: order });
    await voidPayment(await shop.pay(reopened, { receivedAt: daysAgo(1) }));
    for (const days of [2, 1, 0]) expect((await takingsOn(daysAgo(days))).sales.profitCents).toBe(0);
  });

  test('H1, H5: a written-off order is no party sale, and gives back the credit on what went back', async () => {
    const { shop, productId, contactId, deliver, writeOff } = await fiftyDollars();
    const party = await planParty(shop);
    await shop.call('addHostCredit', { body: { contactId, amountCents: 1000, reason: 'Thanks' } });
    const order = await shop.order([{ productId, qty: 2 }], { contactId, partyId: party.id, creditCents: 1000 });
    await writeOff(await deliver(await shop.pay(order, { amountCents: 500 }), 1));
    expect([(await party.read()).salesCents, await creditOf(shop, contactId)]).toEqual([0, [500, 0]]);
  });

  test('a cart, a request for nothing and an order with a pending payment are not written off', async () => {
    const { shop, order, writeOff } = await fiftyDollars();
    await expect(writeOff(order)).rejects.toThrow('no debt');
    await shop.pay(order, { cardToken: 'test_pending' });
    await expect(writeOff(order)).rejects.toThrow('still pending');
  });
});

describe('P10: a $40 check for delivered goods bounces', () => {
  async function bounced() {
    const shop = await openShop(server);
    const steps = stepsOf(shop);
    const productId = await shop.product({ qty: 5 });
    const body = { contactId: await shop.contact(), lines: [{ productId, qty: 2 }], dueDate: daysAgo(-9).slice(0, 10) };
    const invoice = await shop.call('sendInvoice', { params: await shop.call('createInvoice', { body }) });
    const paid = await shop.pay(await shop.reload({ id: invoice.orderId }), { method: 'check', deliver: true });
    const order = await steps.voidPayment(paid);
    expect(await steps.owed()).toBe(4000);
    const outcome = async () => ({
      invoice: (await shop.call('getInvoice', { params: invoice })).status,
      reminder: (await shop.call('getInvoice', { params: invoice })).nextReminderOn,
      owed: await steps.owed(),
      qty: (await shop.item(productId)).qty,
      profit: (await shop.call('getTakings')).sales.profitCents,
    });
    return { shop, order, outcome, ...steps };
  }

  test('she takes the goods back', async () => {
    const { order, giveBack, outcome } = await bounced();
    expect(await giveBack(order, 1)).toMatchObject({ refundCents: 0, order: { balanceCents: 2000 } });
    expect((await giveBack(order, 1)).order).toMatchObject({ status: 'completed', paidAt: null, refunds: [] });
    expect(await outcome()).toEqual({ invoice: 'void', reminder: null, owed: 0, qty: 5, profit: 0 });
  });

  test('she is paid again', async () => {
    const { shop, order, outcome } = await bounced();
    await shop.pay(order);
    expect(await outcome()).toEqual({ invoice: 'paid', reminder: null, owed: 0, qty: 3, profit: 2000 });
  });

  test('she writes it off', async () => {
    const { order, writeOff, outcome } = await bounced();
    await writeOff(order);
    expect(await outcome()).toEqual({ invoice: 'void', reminder: null, owed: 0, qty: 3, profit: -2000 });
  });
});

describe('P6, P7: returns, refunds and voids', () => {
  test('all of an unshipped $17.83 order comes back, shipping included', async () => {
    const { shop, giveBack } = await fiftyDollars();
    const productId = await shop.product({ qty: 1, priceCents: 1000 });
    const order = await shop.sell([{ productId, qty: 1 }], { taxPercent: 8.25, shippingRateCents: 700 });
    expect([order.totalCents, (await giveBack(order, 1)).refundCents]).toEqual([1783, 1783]);
    expect((await shop.call('getTakings')).sales).toMatchObject({ totalCents: 0, shippingCents: 0 });
  });

  test('once something was delivered, the shipping goes back only if she adds it, and only once', async () => {
    const { shop, order, giveBack } = await fiftyDollars({ shippingRateCents: 700 });
    await shop.pay(order, { deliver: true });
    expect((await giveBack(order, 2)).refundCents).toBe(5000);
    const shipping = () => giveBack(order, 0, { lines: [], refundShipping: true });
    expect((await shipping()).refundCents).toBe(700);
    await expect(shipping()).rejects.toThrow('Choose what comes back');
  });

  test('on an order that is not fully paid, a return lowers the balance first', async () => {
    const { shop, order, giveBack, stock } = await fiftyDollars();
    await shop.pay(order, { amountCents: 3000 });
    expect(await giveBack(order, 1)).toMatchObject({ refundCents: 500, order: { status: 'paid', balanceCents: 0 } });
    expect(await stock()).toMatchObject({ qty: 4, held: 0 });
  });

  test('a refund is booked to the tender that she gave it in, at once or when she ticks it', async () => {
    const { shop, order, giveBack } = await fiftyDollars();
    await shop.pay(await shop.pay(order, { cardToken: 'test_succeeded', amountCents: 1000 }), { method: 'check' });
    await giveBack(order, 1, { refundMethod: 'cash' });
    const refunded = async () =>
      (await shop.call('getTakings')).tenders
        .map((each) => `${each.label ?? each.method} ${each.refundedCents}`)
        .sort();
    expect(await refunded()).toEqual(['card 0', 'cash 2500', 'check 0']);
    expect((await shop.call('getBalances')).refundsDueCents).toBe(0);

    const { refunds } = (await giveBack(order, 1)).order;
    const params = { id: order.id, refundId: refunds.at(-1)!.id };
    await shop.call('markRefunded', { params, body: { method: 'other', label: 'Venmo' } });
    expect(await refunded()).toEqual(['Venmo 1500', 'card 1000', 'cash 2500', 'check 0']);
    await shop.call('markRefundDue', { params });
    expect((await shop.call('getBalances')).refundsDueCents).toBe(1500);
  });

  test('a check that bounces after a return is due again, less a refund that she never handed back', async () => {
    const { shop, order, giveBack, voidPayment, takingsOn } = await fiftyDollars();
    const paid = await shop.pay(order, { method: 'check', deliver: true });
    nextDay();
    await giveBack(order, 1);
    expect(await voidPayment(paid)).toMatchObject({ balanceCents: 2500, refunds: [] });
    expect(await shop.call('getBalances')).toEqual({ owedCents: 2500, refundsDueCents: 0 });
    for (const day of [daysAgo(1), daysAgo(0)]) {
      expect(await takingsOn(day)).toMatchObject({ takenCents: 0, sales: { orders: 0, totalCents: 0, costCents: 0 } });
    }
  });

  test('a refund that she did hand back on a bounced check is owed too, and can be written off', async () => {
    const { shop, order, giveBack, voidPayment, writeOff } = await fiftyDollars();
    const paid = await shop.pay(order, { method: 'check' });
    await giveBack(order, 1, { refundMethod: 'cash' });
    expect((await voidPayment(paid)).balanceCents).toBe(5000);
    await expect(shop.call('cancelOrder', { params: order })).rejects.toThrow('write it off');
    await writeOff(order);
    expect((await shop.call('getTakings')).sales).toMatchObject({ goodsCents: -2500, costCents: 0 });
  });

  test('voiding the check of a cancelled order withdraws its refund, unless that was handed back', async () => {
    const { shop, order, voidPayment } = await fiftyDollars();
    const paid = await shop.pay(order, { method: 'check' });
    const params = { id: order.id, refundId: (await shop.call('cancelOrder', { params: order })).refunds[0]!.id };
    await shop.call('markRefunded', { params, body: {} });
    await expect(voidPayment(paid)).rejects.toThrow('$50.00 of it was refunded');
    await shop.call('markRefundDue', { params });
    expect(await voidPayment(paid)).toMatchObject({ status: 'cancelled', paidCents: 0, refunds: [] });
  });
});

describe('P14: undoing a delivery', () => {
  test('takes back the latest one each time, and lets the order be cancelled again', async () => {
    const { shop, order, stock, deliver, undo } = await fiftyDollars();
    await shop.pay(order);
    await deliver(order, 1);
    await deliver(order, 1);
    expect(await undo(order)).toMatchObject({ status: 'fulfilling', lines: [{ deliveredQty: 1 }] });
    expect(await undo(order)).toMatchObject({ status: 'paid', lines: [{ deliveredQty: 0 }] });
    expect((await stock()).qty).toBe(3);
    await expect(undo(order)).rejects.toThrow('409');
    await shop.call('cancelOrder', { params: order });
    expect((await stock()).qty).toBe(5);
  });

  test('on account, the units come back to the shelf and are held again', async () => {
    const { shop, order, stock, undo } = await fiftyDollars();
    await undo(await shop.place(order, true));
    expect(await stock()).toMatchObject({ qty: 5, held: 2 });
  });

  test('is refused once those units have been returned', async () => {
    const { shop, order, giveBack, undo } = await fiftyDollars();
    await giveBack(await shop.pay(order, { deliver: true }), 1);
    await expect(undo(order)).rejects.toThrow('has been returned since');
  });
});

describe('P11: a dated payment', () => {
  test('counts on its day, makes the sale on the day that the last money came, and moves stock today', async () => {
    const { shop, productId, order, takingsOn } = await fiftyDollars();
    const part = await shop.pay(order, { amountCents: 2000, receivedAt: daysAgo(2) });
    await shop.pay(part, { method: 'check', receivedAt: daysAgo(5) });
    expect(await takingsOn(daysAgo(5))).toMatchObject({ takenCents: 3000, sales: { orders: 0 } });
    expect(await takingsOn(daysAgo(2))).toMatchObject({ takenCents: 2000, sales: { goodsCents: 5000 } });
    expect(await takingsOn(daysAgo(0))).toMatchObject({ takenCents: 0, sales: { orders: 0 } });
    const [move] = (await shop.call('listStockMoves', { query: { productId } })).items;
    expect([move?.delta, move?.at.slice(0, 10)]).toEqual([-2, daysAgo(0).slice(0, 10)]);
  });

  test('is never in the future, and never by card', async () => {
    const { shop, order } = await fiftyDollars();
    await expect(shop.pay(order, { receivedAt: daysAgo(-1) })).rejects.toThrow('cannot be in the future');
    await expect(shop.pay(order, { receivedAt: daysAgo(1), cardToken: 'test_succeeded' })).rejects.toThrow('422');
  });
});
