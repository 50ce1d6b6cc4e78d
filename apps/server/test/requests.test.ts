import { afterEach, describe, expect, it, vi } from 'vitest';
import { runJobs } from '../src/jobs/scheduler';
import { DAY, HOUR } from '../src/time';
import { partyBody } from './support/parties';
import { useServer } from './support/server';
import { BUYER, Shopper } from './support/shopper';
import { openStorefront } from './support/storefront';

const server = useServer();
afterEach(() => vi.useRealTimers());

const wait = (time: number) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + time });

describe('R10: a request', () => {
  it('is no debt, makes no contact and shares one notification, until she answers many at once', async () => {
    const { shop, request, notices } = await openStorefront(server);
    const known = await shop.contact(BUYER.name, { email: BUYER.email });
    const orderIds: string[] = [];
    for (const name of [BUYER.name, 'New Buyer', 'Prank One', 'Prank Two'])
      orderIds.push((await request({ name })).order.id);
    const names = async () => (await shop.call('listContacts')).items.map(({ name }) => name);
    expect(await names()).toEqual([BUYER.name]);
    expect((await shop.call('getBalances')).owedCents).toBe(0);
    expect((await shop.call('listOrders', { query: { contactId: known } })).items).toEqual([]);
    expect(await notices()).toMatchObject([{ text: expect.stringMatching(/^Prank Two .* 4 requests/) }]);
    expect((await shop.call('listRequests')).items.map(({ order }) => order.id)).toEqual(orderIds);

    const answer = (ids: string[], answer: 'accept' | 'decline') =>
      shop.call('answerRequests', { body: { orderIds: ids, answer } });
    for (let tap = 0; tap < 2; tap++)
      expect(await answer(orderIds.slice(2), 'decline')).toEqual({ answered: 2, refused: [] });
    expect(await answer(orderIds.slice(0, 3), 'accept')).toMatchObject({
      answered: 2,
      refused: [{ code: 'notARequest' }],
    });
    expect(await names()).toEqual(['New Buyer', BUYER.name]);
    expect(await shop.reload({ id: orderIds[0]! })).toMatchObject({ contactId: known, request: null });
    expect((await shop.call('getBalances')).owedCents).toBe(4000);
    expect(await shop.call('getHome')).toMatchObject({ requests: 0, unreadNotifications: 0 });
  });

  it('keeps its price when its coupon is switched off, and takes its use only when it is accepted', async () => {
    const { shop, url, request, editLink, notices } = await openStorefront(server);
    const body = { code: 'ONCE', scope: 'cart', type: 'amount', value: 400, maxUses: 1 } as const;
    const coupon = await shop.call('createCoupon', { body });
    await editLink({ couponCodes: ['ONCE'] });
    const [first, second] = [await request(), await request()];
    await shop.call('answerRequests', { body: { orderIds: [first.order.id], answer: 'accept' } });
    expect((await new Shopper(server).open(url)).html).not.toContain('$16.00');
    await shop.call('updateCoupon', { params: { id: coupon.id }, body: { active: false } });
    expect((await second.browser.open(second.page.url)).html).toContain('Pay $16.00 with Venmo');
    const told = async () => (await notices()).filter(({ kind }) => kind === 'couponOverused');
    expect(await told()).toEqual([]);
    expect(await shop.pay(await shop.reload(second.order))).toMatchObject({ status: 'paid', paidCents: 1600 });
    expect(await told()).toMatchObject([
      { refId: coupon.id, text: expect.stringContaining('ONCE was good for 1 order, and is now on 2.') },
    ]);
  });

  it('keeps the last unit from other visitors for 24 hours, and never from her', async () => {
    const { shop, productId, url, request, orders } = await openStorefront(server, { stock: 1 });
    const late = new Shopper(server);
    const stale = await late.open(url);
    const first = await request();
    const told = await late.submit(stale, { ...BUYER, name: 'Late Buyer' });
    expect(told).toMatchObject({ status: 409, html: expect.stringContaining('out of stock') });
    expect((await late.submit(told, { ...BUYER, name: 'Late Buyer' })).html).toContain('comes later');
    expect((await orders())[0]!.lines).toMatchObject([{ fulfillment: 'openOrder' }]);
    expect((await first.browser.open(first.page.url)).html).not.toContain('out of stock');

    wait(DAY + HOUR);
    expect((await late.open(url)).html).not.toContain('out of stock');
    const third = await request();
    expect((await first.browser.open(first.page.url)).html).toContain('out of stock');
    expect((await shop.sell([{ productId, qty: 1 }])).status).toBe('paid');

    const body = { orderIds: [third.order.id], answer: 'accept' as const };
    expect((await shop.call('answerRequests', { body })).refused).toMatchObject([{ code: 'outOfStock' }]);
    await shop.call('answerRequests', { body: { ...body, orderIn: true } });
    expect(await shop.reload(third.order)).toMatchObject({ request: null, lines: [{ fulfillment: 'openOrder' }] });
  });

  it('lapses after 7 days, unless a payment is pending or reported', async () => {
    const { url, request, orders } = await openStorefront(server, { practice: true });
    await request();
    const { browser, page } = await request();
    await browser.submit(page, { report: 'paid', paidBy: 'Venmo' });
    await new Shopper(server).buy(url, 'test_pending');
    const statusesAfter = async (days: number) => {
      wait(days * DAY);
      await runJobs(server.app, 'all');
      return (await orders()).map(({ status }) => status).reverse();
    };
    expect(await statusesAfter(6)).toEqual(['awaitingPayment', 'awaitingPayment', 'awaitingPayment']);
    expect(await statusesAfter(1)).toEqual(['cancelled', 'awaitingPayment', 'awaitingPayment']);
  });

  it('is made once when she goes back and places it again, but anew for another buyer', async () => {
    const { url, request, orders } = await openStorefront(server, { stock: 1 });
    const { browser, page } = await request();
    const again = await browser.open(url);
    expect(again.html).toContain('See order #1');
    expect((await browser.submit(again, { ...BUYER, address: '2 Right Road' })).url).toBe(page.url);
    expect(await orders()).toMatchObject([{ address: '2 Right Road' }]);
    await browser.submit(await browser.open(url), { ...BUYER, name: 'Her Sister' });
    expect(await orders()).toHaveLength(2);
  });

  it('is refused when the link now holds another product at the same total', async () => {
    const { shop, url, editLink, orders } = await openStorefront(server);
    const browser = new Shopper(server);
    const page = await browser.open(url);
    await editLink({ cartLines: [{ productId: await shop.product({ name: 'Never seen', qty: 5 }), qty: 1 }] });
    expect(await browser.submit(page, BUYER)).toMatchObject({
      status: 409,
      html: expect.stringContaining('Never seen'),
    });
    expect(await orders()).toEqual([]);
  });

  it('cannot be finished once its link is off, though one that was placed can be paid', async () => {
    const { url, editLink, request, orders } = await openStorefront(server, { practice: true });
    const browser = new Shopper(server);
    const confirmation = await browser.chooseCard(await browser.open(url));
    const placed = await request();
    await editLink({ active: false });
    expect(await browser.submit(confirmation)).toMatchObject({
      status: 410,
      html: expect.stringContaining('no longer in use'),
    });
    await placed.browser.submit(await placed.browser.chooseCard(placed.page, 'test_succeeded', {}));
    expect(await orders()).toMatchObject([{ status: 'paid' }, { status: 'draft', payments: [] }]);
  });
});

describe('changing a cart', () => {
  it('orders the quantity that is typed, and keeps the form when the total is updated', async () => {
    const { shop, productId, orders } = await openStorefront(server);
    await shop.call('updateSalesPage', { body: { featuredProductIds: [productId] } });
    const browser = new Shopper(server);
    const page = await browser.open(`/buy/${shop.user.slug}/${productId}`);
    const updated = await browser.submit(page, { name: 'Half Done', qty: '2', update: 'yes' });
    expect(updated.html).toMatch(/\$40\.00.*value="Half Done"/);
    const short = await browser.submit(updated, { ...BUYER, qty: '6' });
    expect(short).toMatchObject({ status: 409, html: expect.stringContaining('only 5 of 6') });
    expect((await browser.submit(short, { ...BUYER, qty: '0' })).status).toBe(422);
    await browser.submit(updated, { ...BUYER, qty: '3' });
    expect(await orders()).toMatchObject([{ totalCents: 6000, lines: [{ qty: 3 }] }]);
  });

  it('drops a line, shares out a discount and never stretches it, and changes nothing on a fixed cart', async () => {
    const { shop, productId, url, editLink, request } = await openStorefront(server);
    const discounted = {
      productId: await shop.product({ qty: 9 }),
      qty: 3,
      discount: { type: 'amount', value: 1500 } as const,
    };
    await editLink({ cartLines: [{ productId, qty: 1 }, discounted] });
    expect((await request({ qty2: '4' })).page.status).toBe(422);
    const browser = new Shopper(server);
    const dropped = await browser.submit(await browser.open(url), { remove: 'qty', qty2: '1' });
    expect((await browser.submit(dropped, BUYER)).html).toContain('Pay $15.00 with Venmo');

    await editLink({ fixed: true });
    expect((await browser.open(url)).html).not.toContain('How many?');
    expect((await request({ qty: '0', shownQty: '0,1' })).order.totalCents).toBe(6500);
  });
});

describe('a party’s link', () => {
  it('is picked up until the party is over, is shipped after it, and closes when it is called off', async () => {
    const { shop, url, editLink } = await openStorefront(server);
    const host = await shop.contact();
    const [held, dropped] = [
      await shop.call('createParty', { body: { ...partyBody([host]), type: 'inPerson' } }),
      await shop.call('createParty', { body: partyBody([host]) }),
    ];
    const html = async () => (await new Shopper(server).open(url)).html;
    await editLink({ partyId: held.id });
    expect(await html()).toContain('pick this order up at the party');
    await shop.call('completeParty', { params: { id: held.id } });
    expect(await html()).toContain('Delivery address');
    await editLink({ partyId: dropped.id });
    await shop.call('deleteParty', { params: { id: dropped.id } });
    expect(await html()).toContain('This party was called off');
  });
});
