import { describe, expect, it } from 'vitest';
import { openChat } from './support/chat';
import { useServer } from './support/server';
import { Shopper } from './support/shopper';
import { openStorefront } from './support/storefront';

const server = useServer();
const shopper = new Shopper(server);

const PAID = { report: 'paid', paidBy: 'Venmo' };

describe('her own ways to be paid', () => {
  it('are buttons with the amount and number filled in, or ready to copy', async () => {
    const { invoice } = await openStorefront(server);
    const { html } = await shopper.open((await invoice()).url);
    expect(html).toContain('href="https://venmo.com/test-shop?txn=pay&amp;amount=40.00&amp;note=Invoice%20%231"');
    for (const text of ['zelle@example.com', '40.00', 'Invoice #1']) expect(html).toContain(`data-copy="${text}"`);
  });

  it('P4: are never offered for a dropship order', async () => {
    const { shop, productId, editLink, request, reports } = await openStorefront(server);
    await shop.call('updateSettings', { body: { paymentInstructions: 'Venmo me' } });
    await editLink({ cartLines: [{ productId, qty: 1, fulfillment: 'dropship' }] });
    const { browser, page } = await request();
    expect(page.html).toContain('will be in touch about payment');
    expect(page.html).not.toMatch(/venmo/i);
    await browser.submit(page, { ...PAID, reportCents: '2000', leftCents: '2000' });
    expect(await reports()).toEqual([]);
  });
});

describe('“I’ve paid”', () => {
  it('tells her once and pays nothing, until one call of hers records it, even if the unit has gone', async () => {
    const { shop, productId, request, reports, notices } = await openStorefront(server, { stock: 1 });
    const { browser, page, order } = await request();
    await browser.submit(page, PAID);
    const told = await browser.submit(page, PAID);
    expect(told.html).toContain('you sent $20.00 by Venmo');
    expect(told.html).not.toContain('venmo.com');
    expect(await shop.reload(order)).toMatchObject({ status: 'awaitingPayment', payments: [], contactId: null });
    const declined = await shop.call('answerRequests', { body: { orderIds: [order.id], answer: 'decline' } });
    expect(declined.refused).toMatchObject([{ code: 'paymentReported' }]);
    expect((await notices()).map(({ kind }) => kind)).toEqual(['paymentReported', 'orderPlaced']);
    expect(await reports()).toMatchObject([{ way: 'Venmo', amountCents: 2000, contactName: 'Web Buyer' }]);

    await shop.sell([{ productId, qty: 1 }]);
    const params = { id: (await reports())[0]!.id };
    expect((await shop.call('recordReportedPayment', { params })).order).toMatchObject({
      status: 'paid',
      contactId: expect.any(String),
      lines: [{ fulfillment: 'openOrder' }],
      payments: [{ method: 'other', label: 'Venmo', amountCents: 2000 }],
    });
    expect(await shop.refused('recordReportedPayment', { params })).toMatchObject({
      status: 404,
      message: expect.stringContaining('already answered'),
    });
    expect(await shop.call('getHome')).toMatchObject({ requests: 0, reportedPayments: 0, unreadNotifications: 0 });
  });

  it('can be for a part, is taken back by either side, and goes when she records that amount by hand', async () => {
    const { shop, invoice, reports } = await openStorefront(server);
    const { url, orderId } = await invoice();
    const report = async (amount: string) => shopper.submit(await shopper.open(`${url}?amount=${amount}`), PAID);
    expect((await shopper.open(`${url}?amount=41`)).html).toContain('Enter an amount up to $40.00');
    const part = await report('15');
    expect(part.html).toContain('Pay $25.00 with Venmo');
    expect((await shopper.submit(part, { report: 'undo' })).html).toContain('Pay $40.00 with Venmo');

    for (const amount of ['15', '15', '5']) await report(amount);
    await shop.call('dismissReportedPayment', { params: { id: (await reports())[2]!.id } });
    await shop.pay(await shop.reload({ id: orderId }), { amountCents: 1500 });
    expect(await reports()).toMatchObject([{ amountCents: 1500 }]);
    expect((await shopper.open(url)).html).toContain('Pay $10.00 with Venmo');
    expect((await shop.call('listOutbox')).items[0]!.text).toContain('for $10.00');
    await report('10');
    expect((await shop.call('getHome')).messagesToSend).toBe(0);
  });

  it.each([
    { paidCents: 0, reported: '40', refundCents: 2000 },
    { paidCents: 2000, reported: '20', refundCents: 2000 },
  ])('P1: outlasts a lower total, and the excess is hers to refund ($paidCents paid)', async (figures) => {
    const { shop, productId, invoice, reports } = await openStorefront(server);
    const { url, orderId: id } = await invoice();
    if (figures.paidCents > 0) await shop.pay(await shop.reload({ id }), { amountCents: figures.paidCents });
    await shopper.submit(await shopper.open(`${url}?amount=${figures.reported}`), PAID);
    await shop.call('updateOrder', { params: { id }, body: { lines: [{ productId, qty: 1 }] } });
    const { order } = await shop.call('recordReportedPayment', { params: { id: (await reports())[0]!.id } });
    expect(order).toMatchObject({ status: 'paid', refunds: [{ amountCents: figures.refundCents, status: 'due' }] });
    expect(await reports()).toEqual([]);
    expect((await shopper.open(url)).html).toContain('A refund of $20.00 is due to you');
  });

  it.each([
    { tender: { method: 'other', label: 'Venmo' }, left: 0 },
    { tender: { method: 'cash' }, left: 1 },
  ] as const)('P13: a request that she sold with no signal for $tender.method is one order', async (sale) => {
    const { shop, productId, request, reports, orders } = await openStorefront(server);
    const { browser, page, order } = await request();
    await browser.submit(page, PAID);
    const payments = [{ ...sale.tender, amountCents: 2000 }];
    const sold = { lines: [{ productId, qty: 1 }], handOver: true, soldAt: new Date().toISOString() };
    const { notices } = await shop.call('recordSale', { body: { ...sold, orderId: order.id, payments } });
    expect(await orders()).toMatchObject([{ id: order.id, status: 'completed', contactName: 'Web Buyer' }]);
    expect(await shop.call('getHome')).toMatchObject({ requests: 0 });
    expect(await reports()).toHaveLength(sale.left);
    expect(notices.filter((notice) => notice.includes('reports paying $20.00 by Venmo'))).toHaveLength(sale.left);
  });

  it('P13: a card payment on the cart stays, and her cash is what goes back', async () => {
    const { shop, productId, url, orders } = await openStorefront(server, { practice: true });
    await shopper.buy(url, 'test_succeeded');
    const sold = { lines: [{ productId, qty: 1 }], handOver: true, soldAt: new Date().toISOString() };
    const payments = [{ method: 'cash' as const, amountCents: 2000 }];
    await shop.call('recordSale', { body: { ...sold, orderId: (await orders())[0]!.id, payments } });
    expect(await orders()).toHaveLength(1);
    const order = await shop.reload((await orders())[0]!);
    expect(order.refunds).toMatchObject([{ paymentId: order.payments[1]!.id, amountCents: 2000, status: 'due' }]);
  });
});

describe('by card', () => {
  it('an invoice is split over two cards, but a request is paid whole', async () => {
    const { shop, invoice, request, notices } = await openStorefront(server, { practice: true });
    const { url, orderId } = await invoice();
    const first = await shopper.chooseCard(await shopper.open(`${url}?amount=12.50`), 'test_succeeded', {});
    expect(first.html).toContain('Pay $12.50 by card');
    await shopper.submit(first);
    await shopper.submit(await shopper.chooseCard(await shopper.submit(first), 'test_succeeded', {}));
    expect(await shop.reload({ id: orderId })).toMatchObject({
      status: 'paid',
      payments: [{ amountCents: 1250 }, { amountCents: 2750 }],
    });
    expect(await notices()).toMatchObject([
      { kind: 'invoicePaid', read: false },
      { text: expect.stringContaining('$27.50 to go') },
    ]);

    const { page } = await request();
    expect((await shopper.open(`${page.url}/card/1?cardToken=test_succeeded`)).html).toContain('Pay $20.00 by card');
  });

  it.each([
    { payer: 'customer', read: false },
    { payer: 'consultant', read: true },
  ])('her last notice says paid when the $payer follows a decline with a good card', async ({ payer, read }) => {
    const { shop, url, orders, notices } = await openStorefront(server, { practice: true });
    const pending = await shopper.buy(url, 'test_pending');
    const order = await shop.decidePending((await orders())[0]!, 'reject');
    expect((await notices())[0]!.text).toContain('declined');
    if (payer === 'consultant') await shop.pay(order, { cardToken: 'test_succeeded' });
    else await shopper.submit(await shopper.chooseCard(await shopper.open(pending.url), 'test_succeeded', {}));
    expect(await notices()).toMatchObject([
      { text: expect.stringMatching(/paid\.$/), read },
      { read: true },
      { read: true },
    ]);
  });

  it('a payment that is refunded at once is announced as a refund', async () => {
    const { shop, url, orders, notices } = await openStorefront(server, { practice: true });
    const pending = await shopper.buy(url, 'test_pending');
    await shop.decidePending(await shop.call('cancelOrder', { params: { id: (await orders())[0]!.id } }), 'approve');
    expect((await notices())[0]!.text).toMatch(/was cancelled, so .* goes back as a refund/);
    expect((await shopper.open(pending.url)).html).toContain('A refund of $20.00 was sent to you');
  });
});

it('a voided, part-paid invoice shows its refund to both sides', async () => {
  const { shop, invoice } = await openStorefront(server);
  const { id, url, orderId } = await invoice();
  await shop.pay(await shop.reload({ id: orderId }), { amountCents: 1500 });
  expect((await shop.call('voidInvoice', { params: { id } })).refunds).toMatchObject([
    { amountCents: 1500, status: 'due' },
  ]);
  expect((await shopper.open(url)).html).toContain('A refund of $15.00 is due to you from Test Shop');
});

it('the paid page of a chat’s cart leads back to the chat, in the browser that had it open alone', async () => {
  const { shop, productId } = await openStorefront(server, { practice: true });
  const { conversationId, secret, consultant } = await openChat(shop);
  await consultant.send('cart:update', { conversationId, orderId: null, lines: [{ productId, qty: 1 }] });
  const { cartUrl } = await consultant.send('cart:link', { conversationId, clientId: 'a' });
  await shopper.open(`${server.url}/chat/${secret}`);
  expect((await shopper.buy(cartUrl!)).html).toMatch(new RegExp(`is paid.*href="/chat/${secret}"`));
  expect((await new Shopper(server).open(cartUrl!)).html).not.toContain(secret);
});
