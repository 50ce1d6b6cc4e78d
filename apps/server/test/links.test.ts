import { randomUUID } from 'node:crypto';
import type { LinkInput } from '@direct-sales/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { runJobs } from '../src/jobs/scheduler';
import { orderPageUrl } from '../src/services/links/order-page';
import { productPageUrl } from '../src/services/links/product-page';
import { DAY, HOUR } from '../src/time';
import { useServer } from './support/server';
import { openShop } from './support/shop';
import { BUYER, Shopper } from './support/shopper';

const server = useServer();
const shopper = new Shopper(server);

afterEach(() => vi.useRealTimers());

/** A link for 2 × $20. */
async function linking({ practice = true, stock = 5, line = {} as Partial<LinkInput['cartLines'][0]> } = {}) {
  const shop = await openShop(server, { practice });
  const productId = await shop.product({ name: 'Rose <Soap>', qty: stock });
  const link = await shop.call('createLink', { body: { cartLines: [{ productId, qty: 2, ...line }] } });
  const params = { id: link.id };
  return {
    ...{ shop, productId, link, params, url: link.url },
    figures: () => shop.call('getLink', { params }),
    orders: async () => (await shop.call('listOrders')).items,
    notices: async () => (await shop.call('listNotifications')).items.map(({ kind }) => kind),
  };
}

describe('R6: link figures', () => {
  it('counts every click, and a unique one per visitor per 24 hours', async () => {
    const { link, url, figures, orders } = await linking();
    const [one, another] = [new Shopper(server), new Shopper(server, 'curl/8.5.0')];
    for (const browser of [one, one, another]) await browser.open(url);
    expect(await figures()).toMatchObject({ clicks: 3, uniqueClicks: 2 });

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + DAY - HOUR });
    await one.open(url);
    expect(await figures()).toMatchObject({ clicks: 4, uniqueClicks: 2 });
    vi.setSystemTime(Date.now() + HOUR);
    await one.open(url);
    expect(await figures()).toMatchObject({ clicks: 5, uniqueClicks: 3 });
    expect(link.urlIsPublic).toBe(false);
    expect(await orders()).toEqual([]);
  });

  it('leaves out previews and crawlers, but not a phone whose maker’s name ends in bot', async () => {
    const { url, figures } = await linking();
    const robots = ['facebookexternalhit/1.1', 'WhatsApp/2.23', 'Slackbot-LinkExpanding 1.0', 'Googlebot/2.1'];
    for (const robot of robots) expect((await new Shopper(server, robot).open(url)).status).toBe(200);
    await shopper.open(url, { method: 'HEAD' });
    expect((await figures()).clicks).toBe(0);
    await new Shopper(server, 'Mozilla/5.0 (Linux; Android 13; CUBOT P80) Chrome/120').open(url);
    expect((await figures()).clicks).toBe(1);
  });

  it('makes each purchase an order, and counts paid ones less returns', async () => {
    const { shop, productId, url, figures, orders, notices } = await linking();
    expect((await shopper.buy(url)).html).toContain('This order is paid');
    await shopper.buy(url);
    expect(await figures()).toMatchObject({ clicks: 2, salesCount: 2, revenueCents: 8000 });
    expect(await notices()).toEqual(['orderPlaced', 'orderPlaced']);
    expect((await shop.item(productId)).qty).toBe(1);

    const [second, first] = await orders();
    const lines = [{ lineId: first!.lines[0]!.id, qty: 1, restock: true }];
    await shop.call('returnOrder', { params: { id: first!.id }, body: { lines } });
    await shop.call('cancelOrder', { params: { id: second!.id } });
    expect(await figures()).toMatchObject({ salesCount: 1, revenueCents: 2000 });
  });
});

describe('a checkout that is left unfinished', () => {
  async function runJobsAfter(days: number) {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + days * DAY });
    await runJobs(server.app, 'all');
  }

  it('is cancelled after a week in which nothing happened to it', async () => {
    const { shop, url, orders } = await linking();
    const statuses = async () => (await orders()).map(({ status }) => status).reverse();
    const leave = async () =>
      shopper.chooseCard(await shopper.open(url), 'test_succeeded', { ...BUYER, name: randomUUID() });
    const confirmation = await leave();
    await shopper.buy(url, 'test_failed');
    await leave();
    await runJobsAfter(6);
    expect(await statuses()).toEqual(['draft', 'awaitingPayment', 'draft']);

    const [noted, , left] = await orders();
    await shop.call('updateOrder', { params: { id: noted!.id }, body: { note: 'Call her' } });
    await runJobsAfter(2);
    expect(await statuses()).toEqual(['cancelled', 'cancelled', 'draft']);
    const { timeline } = await shop.call('getOrderProgress', { params: { id: left!.id } });
    expect(timeline.at(-1)?.text).toBe('Cancelled: the customer did not finish checking out');
    await shopper.submit(confirmation);
    expect((await shop.reload(left!)).payments).toEqual([]);
  });

  it('is not her own draft, an invoice, or a request that she accepted', async () => {
    const { shop, productId, url, orders } = await linking({ practice: false });
    const lines = [{ productId, qty: 1 }];
    await shop.order(lines);
    await shop.call('createInvoice', { body: { contactId: await shop.contact(), lines, dueDate: '2099-01-01' } });
    await shopper.submit(await shopper.open(url), BUYER);
    await shop.call('placeOrder', { params: { id: (await orders())[0]!.id }, body: {} });
    await runJobsAfter(8);
    expect((await orders()).map(({ status }) => status)).toEqual(['awaitingPayment', 'draft', 'draft']);
  });
});

describe('the cart link page', () => {
  it('follows her default mode and options (R9), and offers pay later on corporate dropship alone', async () => {
    const { shop, url, orders } = await linking({ line: { fulfillment: 'inventory' } });
    const before = await shopper.open(url);
    expect(before.html).toContain('Rose &lt;Soap>');
    expect(before.html).not.toContain('Pay later');
    await shop.call('updateSettings', { body: { defaultOrderMode: 'dropship', fulfillmentOptions: ['dropship'] } });
    await shopper.submit(await shopper.submit(await shopper.open(url), { ...BUYER, way: 'payLater' }));
    expect(await orders()).toMatchObject([
      { status: 'paid', lines: [{ fulfillment: 'dropship' }], payments: [{ method: 'payLater' }] },
    ]);
  });

  it('outlives a deleted product and a lapsed coupon, and says when it is off, empty or deleted', async () => {
    const { shop, productId, url, params } = await linking({ stock: 0 });
    const gone = await shop.product();
    const coupon = await shop.call('createCoupon', {
      body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 },
    });
    const cartLines = [productId, gone].map((id) => ({ productId: id, qty: 1 }));
    const changed = await shop.call('updateLink', { params, body: { cartLines, couponCodes: ['TEN'] } });
    expect(changed).toMatchObject({ url, totalCents: 3600 });
    await shop.call('deleteProduct', { params: { id: gone } });
    await shop.call('updateCoupon', { params: { id: coupon.id }, body: { active: false } });
    const page = await shopper.open(url);
    expect(page.html).toMatch(/no longer sold.*Total<\/th><td class="figure">\$20\.00/);

    await shop.call('updateLink', { params, body: { active: false } });
    expect((await shopper.open(url)).html).toContain('no longer in use');
    expect((await shopper.submit(page, BUYER)).status).toBe(410);
    expect((await shop.call('listOrders')).items).toEqual([]);
    await shop.call('updateLink', { params, body: { active: true } });
    await shop.call('deleteProduct', { params: { id: productId } });
    expect((await shopper.open(url)).status).toBe(410);
    await shop.call('deleteLink', { params });
    expect((await shopper.open(url)).status).toBe(404);
  });

  it('gives a refused form back as it was typed', async () => {
    const { url, orders } = await linking();
    const page = await shopper.submit(await shopper.open(url), { name: 'Half Done', address: '2 Short Road' });
    expect(page.status).toBe(422);
    expect(page.html).toMatch(/value="Half Done".*Enter an e-mail address or a phone number.*2 Short Road/);
    expect(await orders()).toEqual([]);
  });

  it('P8: with no gateway takes the order once, tells her, holds no stock and shows how to pay', async () => {
    const { shop, productId, url, figures, orders, notices } = await linking({ practice: false, stock: 2 });
    await shop.call('updateSettings', { body: { paymentInstructions: 'Cash on delivery' } });
    const page = await shopper.open(url);
    const [placed, again] = await Promise.all([shopper.submit(page, BUYER), shopper.submit(page, BUYER)]);
    expect(placed.html).toContain('Cash on delivery');
    expect(again.url).toBe(placed.url);
    await shopper.submit(placed, { address: '3 Right Road' });
    expect(await orders()).toMatchObject([{ status: 'awaitingPayment', address: '3 Right Road', payments: [] }]);
    expect(await notices()).toEqual(['orderPlaced']);
    expect((await figures()).salesCount).toBe(0);
    expect((await shop.sell([{ productId, qty: 2 }])).status).toBe('paid');
  });

  it('R8: neither shows nor changes the contact whose e-mail address is typed', async () => {
    const { shop, url, orders } = await linking({ practice: false });
    const id = await shop.contact('Buyer, Web', {
      email: BUYER.email,
      address: '9 Private Lane',
      phone: '2025550143',
    });
    const before = await shop.call('getContact', { params: { id } });
    const { html } = await shopper.submit(await shopper.open(url), BUYER);
    expect(html).not.toMatch(/Buyer, Web|Private Lane|2025550143/);
    await shop.call('answerRequests', { body: { orderIds: [(await orders())[0]!.id], answer: 'accept' } });
    expect(await shop.call('getContact', { params: { id } })).toEqual(before);
    expect(await orders()).toMatchObject([
      { contactId: id, address: BUYER.address, note: 'Ordered online by Web Buyer, buyer@example.com' },
    ]);
  });
});

describe('paying on the order page', () => {
  it.each(['test_succeeded', 'test_pending', 'test_failed'])(
    'tries %s once, however often it is sent',
    async (card) => {
      const { url, orders } = await linking();
      const confirmation = await shopper.chooseCard(await shopper.open(url), card);
      await shopper.open(confirmation.url);
      expect((await orders())[0]!.payments).toEqual([]);
      await Promise.all([1, 2, 3].map(() => shopper.submit(confirmation)));
      const { html } = await shopper.submit(confirmation);
      expect(html).toMatch(
        { test_succeeded: /is paid/, test_pending: /being processed/, test_failed: /declined/ }[card]!,
      );
      expect((await orders())[0]!.payments).toHaveLength(1);
    },
  );

  it('takes another card after a decline, on the same order', async () => {
    const { url, orders, notices } = await linking();
    const declined = await shopper.buy(url, 'test_failed');
    expect(await notices()).toEqual([]);
    await shopper.submit(await shopper.chooseCard(declined, 'test_succeeded', {}));
    expect(await orders()).toMatchObject([{ status: 'paid', address: BUYER.address }]);
  });

  it('T9: refuses a total that has changed, and shows the new one', async () => {
    const { shop, productId, url, orders } = await linking();
    const cart = await shopper.open(url);
    const confirmation = await shopper.chooseCard(cart);
    await shop.call('updateProduct', { params: { id: productId }, body: { priceCents: 2500 } });
    const refused = await shopper.submit(confirmation);
    expect(refused.html).toMatch(/changed from \$40\.00 to \$50\.00.*Pay \$50\.00/);
    expect((await shopper.submit(cart, { ...BUYER, purchaseKey: 'another' })).status).toBe(409);
    await shopper.submit(refused);
    expect(await orders()).toMatchObject([{ status: 'paid', paidCents: 5000 }]);
  });

  it('S6: charges nothing when stock has gone, and then offers to order the rest in', async () => {
    const { shop, productId, url, orders } = await linking({ stock: 2 });
    const confirmation = await shopper.chooseCard(await shopper.open(url));
    await shop.sell([{ productId, qty: 1 }]);
    const refused = await shopper.submit(confirmation);
    expect(refused).toMatchObject({ status: 409, html: expect.stringContaining('only 1 of 2 in stock') });
    await shopper.submit(refused);
    expect((await orders())[1]).toMatchObject({
      lines: [{ fulfillment: 'inventory' }, { fulfillment: 'openOrder' }],
      payments: [{ status: 'succeeded', amountCents: 4000 }],
    });
  });

  it('takes a short order unpaid where she offers no open-order', async () => {
    const { shop, url, orders, notices } = await linking({ stock: 1 });
    await shop.call('updateSettings', { body: { fulfillmentOptions: ['inventory'] } });
    const placed = await shopper.submit(await shopper.open(url), { ...BUYER, way: 'card' });
    expect(placed.html).toContain('Pay nothing for now');
    expect(await orders()).toMatchObject([{ status: 'awaitingPayment', payments: [] }]);
    expect(await notices()).toEqual(['orderPlaced']);
  });

  it('has one address per order, and keeps that order’s customer', async () => {
    const { shop, productId } = await linking();
    const contactId = await shop.contact('First Customer');
    const order = await shop.order([{ productId, qty: 1 }], { contactId, address: '9 Private Lane' });
    const books = await openBooks(server.app, shop.user.id, server.url);
    const addressOf = () => books.transact((tx) => orderPageUrl(tx, order.id));
    const url = await addressOf();
    expect(await addressOf()).toBe(url);
    expect((await shopper.open(url)).html).not.toMatch(/First Customer|Private Lane/);
    await shopper.buy(url);
    expect(await shop.reload(order)).toMatchObject({ status: 'paid', contactId });
    await shop.call('cancelOrder', { params: { id: order.id } });
    expect((await shopper.open(url)).html).toContain('was cancelled');
  });

  it('sells a product only while her sales page features it', async () => {
    const { shop, productId, orders } = await linking();
    const url = productPageUrl(await openBooks(server.app, shop.user.id, server.url), productId);
    expect((await shopper.open(url)).status).toBe(404);
    await shop.call('updateSalesPage', { body: { featuredProductIds: [productId] } });
    await shopper.buy(`${url}?qty=3`);
    expect(await orders()).toMatchObject([{ status: 'paid', totalCents: 6000, linkId: null }]);
  });
});
