import { afterEach, describe, expect, test, vi } from 'vitest';
import { signNotice } from '../src/gateways/sandbox/signing';
import { runJobs } from '../src/jobs/scheduler';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** A $50 order of one unit, out of five in stock. */
async function fiftyDollarOrder({ practice = true, fulfillment = 'inventory' as 'inventory' | 'dropship' } = {}) {
  const shop = await openShop(server, { practice });
  const productId = await shop.product({ qty: 5, priceCents: 5000 });
  const order = await shop.order([{ productId, qty: 1, fulfillment }], { contactId: await shop.contact() });
  const refusal = (body: object) =>
    shop.refused('payOrder', { params: order, body: { method: 'cash', amountCents: 5000, ...body } });
  const transfers = () =>
    server.app.database.reader
      .selectFrom('sandboxTransfers')
      .selectAll()
      .where('accountId', '=', shop.user.id)
      .orderBy('id')
      .execute();
  return { shop, productId, order, refusal, transfers };
}

describe('P1: split payment', () => {
  test('$30 by card awaits payment; $20 in cash makes it paid, and stock moves once', async () => {
    const { shop, productId, order, refusal } = await fiftyDollarOrder();
    const part = await shop.pay(order, { cardToken: 'test_succeeded', amountCents: 3000 });
    expect(part).toMatchObject({ status: 'awaitingPayment', paidCents: 3000, balanceCents: 2000 });
    expect(await refusal({ amountCents: 2001 })).toMatchObject({ status: 409, message: 'Only $20.00 is left to pay.' });
    expect((await shop.item(productId)).qty).toBe(5);

    expect(await shop.pay(part)).toMatchObject({ status: 'paid', balanceCents: 0 });
    expect((await shop.item(productId)).qty).toBe(4);
    expect((await refusal({ amountCents: 0 })).status).toBe(409);
  });

  test('a $0 order is paid when she confirms it, and no other takes $0', async () => {
    const { shop, productId, refusal } = await fiftyDollarOrder();
    expect((await refusal({ amountCents: 0 })).status).toBe(422);
    const free = await shop.order([{ productId, qty: 1, discount: { type: 'percent', value: 100 } }]);
    expect([free.status, (await shop.pay(free)).status]).toEqual(['draft', 'paid']);
  });

  test('T7: delivery can come with the payment that settles the order, even later', async () => {
    const { shop, order } = await fiftyDollarOrder();
    const pending = await shop.pay(order, { cardToken: 'test_pending', deliver: true });
    expect(await shop.decidePending(pending, 'approve')).toMatchObject({
      status: 'completed',
      lines: [{ delivered: true }],
    });
  });
});

describe('P2: pending, failed and repeated payments', () => {
  test('a pending payment holds its part of the balance, and a failed one frees it', async () => {
    const { shop, order, refusal } = await fiftyDollarOrder();
    const pending = await shop.pay(order, { cardToken: 'test_pending', amountCents: 3000 });
    expect((await refusal({ amountCents: 2001 })).code).toBe('overpayment');
    const failed = await shop.decidePending(pending, 'reject');
    expect(failed).toMatchObject({
      status: 'awaitingPayment',
      pendingCents: 0,
      frozen: false,
      payments: [{ status: 'failed' }],
    });
    expect((await shop.pay(failed)).status).toBe('paid');
  });

  test('a repeated key charges once, survives a restart, and refuses another body', async () => {
    const { shop, order, transfers } = await fiftyDollarOrder();
    const body = { method: 'card' as const, amountCents: 1000, cardToken: 'test_succeeded' };
    const pay = () => shop.call('payOrder', { params: order, body, key: 'tap' });
    await Promise.all([pay(), pay(), pay()]);
    const answer = await pay();
    await server.restart();
    expect(await pay()).toEqual(answer);
    expect(answer).toMatchObject({ payment: { status: 'succeeded' }, order: { paidCents: 1000 } });
    expect(await transfers()).toHaveLength(1);
    const other = await shop.refused('payOrder', { params: order, body: { ...body, amountCents: 900 }, key: 'tap' });
    expect(other).toMatchObject({ status: 409, code: 'keyReused' });
  });

  test('repeated and out-of-order notices count once, and an unsigned one not at all', async () => {
    const { shop, productId, order } = await fiftyDollarOrder();
    const paymentId = (await shop.pay(order, { cardToken: 'test_pending' })).payments[0]!.id;
    const send = (status: 'pending' | 'succeeded' | 'failed', signed = true) => {
      const notice = signNotice({
        about: 'charge',
        accountId: shop.user.id,
        paymentId,
        outcome: { status, providerRef: 'r' },
      });
      const headers = signed ? (notice.headers as Record<string, string>) : {};
      return fetch(`${server.url}/gateways/sandbox/notices`, { method: 'POST', body: notice.body, headers });
    };
    expect((await send('succeeded', false)).status).toBe(401);
    expect((await shop.reload(order)).status).toBe('awaitingPayment');
    for (const status of ['succeeded', 'pending', 'succeeded', 'failed'] as const)
      expect((await send(status)).status).toBe(204);
    expect(await shop.reload(order)).toMatchObject({ status: 'paid', paidCents: 5000 });
    expect((await shop.item(productId)).qty).toBe(4);
  });

  test('the job settles a charge whose answer was lost', async () => {
    const { shop, order } = await fiftyDollarOrder();
    const { sandbox } = server.app.gateways;
    const charge = sandbox.charge.bind(sandbox);
    vi.spyOn(sandbox, 'charge').mockImplementation((...call) =>
      charge(...call).then(() => Promise.reject(new Error('lost'))),
    );
    expect((await shop.pay(order, { cardToken: 'test_succeeded' })).pendingCents).toBe(5000);
    await runJobs(server.app, 'all');
    expect((await shop.reload(order)).status).toBe('paid');
  });

  test('the job fails a charge that never reached the gateway, and refunds it should it land after all', async () => {
    const { shop, order, transfers } = await fiftyDollarOrder();
    const { sandbox } = server.app.gateways;
    const spy = vi.spyOn(sandbox, 'charge').mockRejectedValueOnce(new Error('down'));
    await shop.pay(order, { cardToken: 'test_succeeded' });
    await runJobs(server.app, 'all');
    expect((await shop.reload(order)).pendingCents).toBe(5000);

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 3 * 60_000 });
    await runJobs(server.app, 'all');
    const { payments } = await shop.reload(order);
    expect(payments).toMatchObject([{ status: 'failed' }]);

    const outcome = await sandbox.charge(...spy.mock.calls[0]!);
    const { body, headers } = signNotice({
      about: 'charge',
      accountId: shop.user.id,
      paymentId: payments[0]!.id,
      outcome,
    });
    await fetch(`${server.url}/gateways/sandbox/notices`, {
      method: 'POST',
      body,
      headers: headers as Record<string, string>,
    });
    expect(await transfers()).toMatchObject([{ kind: 'charge' }, { kind: 'refund', amountCents: 5000 }]);
  });
});

describe('P3, P4, P8: which tenders an order takes', () => {
  test('cards wait for the merchant account, and cash works from the first day', async () => {
    const shop = await openShop(server);
    Object.assign(
      shop,
      await shop.call('signUp', {
        body: { email: 'new@example.com', password: 'long enough', displayName: 'N', practice: true },
      }),
    );
    const order = await shop.order([{ productId: await shop.product({ qty: 1 }), qty: 1 }]);
    await expect(shop.pay(order, { cardToken: 'test_succeeded' })).rejects.toThrow('Apply for a merchant account');
    await shop.postForm((await shop.call('applyForMerchant')).url, { decision: 'reject' });
    expect((await shop.call('getMerchant')).status).toBe('rejected');
    expect((await shop.pay(order, { method: 'other', label: 'Venmo' })).status).toBe('paid');
  });

  test('test money never settles a real order, customer or wholesale', async () => {
    const { shop, productId, refusal } = await fiftyDollarOrder({ practice: false });
    const card = { method: 'card' as const, cardToken: 'test_succeeded' };
    expect((await refusal(card)).message).toContain('No card processor');
    expect((await shop.refused('applyForMerchant')).status).toBe(409);
    await shop.call('addToWholesaleCart', { body: { productId, qty: 1 } });
    await expect(shop.pay(await shop.checkOut(), card)).rejects.toThrow('noGateway');
  });

  test('cash is refused while a line is dropship, until those lines move to an order of their own', async () => {
    const { shop, productId } = await fiftyDollarOrder();
    await shop.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
    const mixed = await shop.order(
      [
        { productId, qty: 1 },
        { productId, qty: 2, fulfillment: 'dropship' },
      ],
      { couponCodes: ['TEN'] },
    );
    await expect(shop.pay(mixed)).rejects.toThrow('Outside payments cannot cover dropship');
    await expect(shop.pay(mixed, { method: 'payLater' })).rejects.toThrow('Pay later is for');

    const { order, dropshipOrder } = await shop.call('splitOffDropship', { params: mixed });
    expect([order.totalCents, dropshipOrder.totalCents]).toEqual([4500, 9000]);
    expect((await shop.pay(order)).status).toBe('paid');
    expect((await shop.pay(dropshipOrder, { method: 'payLater' })).status).toBe('paid');
  });

  test('with no gateway, the company can charge for an all-dropship order, which then skips the cart', async () => {
    const { shop, productId, order, refusal } = await fiftyDollarOrder({ practice: false, fulfillment: 'dropship' });
    expect((await refusal({ method: 'company' })).fields).toHaveProperty('confirmationNumber');
    await shop.pay(order, { method: 'company', confirmationNumber: 'C-1' });
    expect(await shop.cart(productId)).toEqual({});
    expect((await shop.call('setOrderStatus', { params: order, body: { status: 'completed' } })).status).toBe(
      'completed',
    );
  });

  test('a saved card pays for its holder’s orders only, until it is removed', async () => {
    const { shop, productId, order } = await fiftyDollarOrder();
    const part = await shop.pay(order, { cardToken: 'test_succeeded', amountCents: 100, saveCard: true });
    const [card] = (await shop.call('listCards', { query: { contactId: order.contactId! } })).items;
    const saved = { method: 'card' as const, savedCardId: card!.id };
    expect((await shop.pay(part, saved)).payments[1]).toMatchObject({ status: 'succeeded', label: 'Visa 4242' });
    await expect(shop.pay(await shop.order([{ productId, qty: 1 }]), saved)).rejects.toThrow('404');
    await shop.call('removeCard', { params: card! });
    expect((await shop.call('listCards', { query: { contactId: order.contactId! } })).items).toEqual([]);
  });
});

describe('P5: wholesale orders', () => {
  test('are split over her own cards and other payments, and a payment never takes an arrival back', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ minQty: 4 });
    const card = await shop.call('saveCard', { body: { brand: 'Visa', last4: '1234' } });
    const placed = await shop.pay(await shop.checkOut(), { method: 'card', savedCardId: card.id, amountCents: 1500 });
    expect(placed).toMatchObject({ status: 'awaitingPayment', payments: [{ label: 'Visa 1234', viaGateway: false }] });

    await shop.receive(placed, productId, 1);
    expect(await shop.pay(placed, { method: 'check' })).toMatchObject({ status: 'fulfilling', balanceCents: 0 });
    expect((await shop.refused('cancelOrder', { params: placed })).status).toBe(409);
    expect((await shop.receive(placed, productId, 3)).status).toBe('completed');
  });

  test('paying moves no stock, and through a gateway the payee is the company', async () => {
    const { shop, productId, transfers } = await fiftyDollarOrder();
    await shop.call('addToWholesaleCart', { body: { productId, qty: 2 } });
    expect((await shop.pay(await shop.checkOut(), { cardToken: 'test_succeeded' })).status).toBe('paid');
    expect(await shop.item(productId)).toMatchObject({ qty: 5, incoming: 2 });
    expect(await transfers()).toMatchObject([{ payee: 'company', amountCents: 2000 }]);
  });
});

describe('P6: cancelling and voiding', () => {
  test('refunds the card through the gateway and the cash as due, and puts stock back', async () => {
    const { shop, productId, order, transfers } = await fiftyDollarOrder();
    await shop.pay(await shop.pay(order, { cardToken: 'test_succeeded', amountCents: 3000 }));
    const { refunds } = await shop.call('cancelOrder', { params: order });
    expect(refunds).toMatchObject([
      { amountCents: 3000, status: 'succeeded' },
      { amountCents: 2000, status: 'due' },
    ]);
    expect(await transfers()).toMatchObject([{ kind: 'charge' }, { kind: 'refund', amountCents: 3000 }]);
    expect((await shop.item(productId)).qty).toBe(5);
    const ticked = await shop.call('markRefunded', { params: { id: order.id, refundId: refunds[1]!.id } });
    expect(ticked.refunds[1]!.status).toBe('succeeded');
  });

  test('a card payment that succeeds after the cancellation is refunded', async () => {
    const { shop, productId, order } = await fiftyDollarOrder();
    const pending = await shop.pay(order, { cardToken: 'test_pending' });
    await shop.call('cancelOrder', { params: order });
    expect(await shop.decidePending(pending, 'approve')).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountCents: 5000, status: 'succeeded' }],
    });
    expect(await shop.item(productId)).toMatchObject({ qty: 5, held: 0 });
  });

  test('the timeline does not call open-order goods handed over', async () => {
    const { shop, productId } = await fiftyDollarOrder();
    const lines = (['inventory', 'openOrder'] as const).map((fulfillment) => ({ productId, qty: 1, fulfillment }));
    const order = await shop.pay(await shop.call('createOrder', { body: { lines } }), { deliver: true });
    const { timeline } = await shop.call('getOrderProgress', { params: order });
    expect(timeline.at(-1)?.text).toBe('Cash $100.00 paid; the goods from inventory handed over');
  });

  test('a voided payment leaves a trace, and delivered units stay gone', async () => {
    const { shop, productId, order } = await fiftyDollarOrder();
    const done = await shop.pay(order, { deliver: true });
    expect((await shop.refused('cancelOrder', { params: order })).status).toBe(409);
    const voided = await shop.call('voidPayment', { params: { id: order.id, paymentId: done.payments[0]!.id } });
    expect(voided).toMatchObject({ status: 'awaitingPayment', balanceCents: 5000, frozen: true });
    expect((await shop.pay(voided, { method: 'check' })).status).toBe('completed');
    expect((await shop.item(productId)).qty).toBe(4);
    expect((await shop.call('getOrderProgress', { params: order })).timeline.map(({ text }) => text)).toEqual([
      'Order started',
      'Cash $50.00 paid; goods handed over',
      'Cash $50.00 voided',
      'Check $50.00 paid',
    ]);
  });
});
