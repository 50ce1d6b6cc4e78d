import type { Order } from '@direct-sales/domain';
import { describe, expect, test } from 'vitest';
import { connect } from './support/chat';
import { planParty } from './support/parties';
import { useServer } from './support/server';
import { openShop } from './support/shop';
import { Shopper } from './support/shopper';
import { openStorefront } from './support/storefront';

const server = useServer();

const open = (url: string) => new Shopper(server).open(url);

describe('an invoice that has gone out', () => {
  async function sentInvoice() {
    const front = await openStorefront(server);
    const { shop } = front;
    const invoice = await front.invoice();
    const waiting = async () => (await shop.call('listOutbox', { query: { ready: true } })).items;
    await shop.call('markMessage', { params: { id: (await waiting())[0]!.id }, body: { status: 'sentByHand' } });
    return { ...front, invoice, waiting, params: { id: invoice.id } };
  }

  test('goes out again when its total changes, at the same address, and not for a note', async () => {
    const { shop, productId, invoice, params, waiting } = await sentInvoice();
    await shop.call('updateOrder', { params: { id: invoice.orderId }, body: { note: 'Gift wrap' } });
    expect(await waiting()).toEqual([]);

    const changed = await shop.call('updateInvoice', { params, body: { lines: [{ productId, qty: 3 }] } });
    expect(changed).toMatchObject({ messageState: 'ready', url: invoice.url });
    expect(await waiting()).toMatchObject([{ text: expect.stringContaining('for $60.00') }]);
  });

  test('to the wrong person goes to the right one, and the first link shows and changes nothing', async () => {
    const { shop, invoice, params, waiting } = await sentInvoice();
    const wrong = new Shopper(server);
    await wrong.submit(await wrong.open(invoice.url), { address: '9 Private Lane' });
    expect((await open(invoice.url)).html).toContain('9 Private Lane');

    const { url } = await shop.call('updateInvoice', { params, body: { contactId: await shop.contact('Right One') } });
    expect(await waiting()).toMatchObject([{ name: 'Right One', text: expect.stringContaining(url) }]);
    expect((await open(invoice.url)).status).toBe(404);
    expect(await open(url)).toMatchObject({ status: 200, html: expect.not.stringContaining('9 Private Lane') });
  });

  test('keeps its link, and is not sent again, when its customer is merged', async () => {
    const { shop, invoice, waiting } = await sentInvoice();
    await shop.call('mergeContacts', {
      params: { id: await shop.contact('Twin') },
      body: { contactId: invoice.contactId },
    });
    expect([(await open(invoice.url)).status, await waiting()]).toEqual([200, []]);
  });
});

test('a customer is told that her payment was not received, until there is news of one', async () => {
  const { shop, request, reports } = await openStorefront(server);
  const { browser, page, order } = await request();
  const html = async () => (await open(page.url)).html;
  const report = async () => browser.submit(await browser.open(page.url), { report: 'paid', paidBy: 'Venmo' });
  const dismiss = async () => shop.call('dismissReportedPayment', { params: { id: (await reports())[0]!.id } });

  await report();
  await dismiss();
  expect(await html()).toContain('has not received the $20.00');
  expect((await report()).html).not.toContain('has not received');
  await dismiss();
  await shop.call('payOrder', { params: { id: order.id }, body: { method: 'cash', amountCents: 500 } });
  expect(await html()).not.toContain('has not received');
});

test('an invoice that its customer says is paid is not voided or written off until she has looked', async () => {
  const { shop, invoice, reports } = await openStorefront(server);
  const { id, orderId, url } = await invoice();
  await new Shopper(server).submit(await open(url), { report: 'paid', paidBy: 'Venmo' });
  expect((await shop.refused('voidInvoice', { params: { id } })).code).toBe('paymentReported');
  expect((await shop.refused('writeOffOrder', { params: { id: orderId } })).code).toBe('paymentReported');
  await shop.call('dismissReportedPayment', { params: { id: (await reports())[0]!.id } });
  expect((await shop.call('voidInvoice', { params: { id } })).status).toBe('void');
});

describe('a contact who has gone', () => {
  test('by a merge leaves one waiting message, and another device can still invoice her', async () => {
    const shop = await openShop(server);
    const party = await planParty(shop);
    const guests = [];
    for (const [name, phone] of [
      ['Ann', '312 555 0101'],
      ['Annie', '312 555 0102'],
      ['Bea', '312 555 0103'],
    ] as const) {
      const { id } = await shop.call('createContact', { body: { name, phone } });
      await shop.call('addGuest', { params: party.params, body: { contactId: id, response: 'yes' } });
      guests.push(id);
    }
    await party.cancel();
    const contactId = guests[1]!;
    await shop.call('mergeContacts', { params: { id: guests[0]! }, body: { contactId } });
    const { items } = await shop.call('listOutbox', { query: { ready: true } });
    expect(items.map(({ name }) => name).sort()).toEqual(['Ann', 'Bea']);

    const body = { contactId, lines: [{ productId: await shop.product(), qty: 1 }], dueDate: '2099-01-01' };
    expect((await shop.call('createInvoice', { body })).contactId).toBe(guests[0]);
  });

  test('by deletion comes back when her check bounces', async () => {
    const shop = await openShop(server);
    const contactId = await shop.contact();
    const { id, payments } = await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }], { contactId });
    await shop.call('setOrderStatus', { params: { id }, body: { status: 'completed' } });
    await shop.call('deleteContact', { params: { id: contactId } });
    await shop.call('voidPayment', { params: { id, paymentId: payments[0]!.id } });
    expect((await shop.call('listContacts')).items).toMatchObject([{ id: contactId }]);
  });
});

test('a write-off whose credit was spent again can be taken back the way that its refusal says', async () => {
  const shop = await openShop(server);
  const [contactId, productId] = [await shop.contact(), await shop.product({ qty: 2 })];
  const give = () => shop.call('addHostCredit', { body: { contactId, amountCents: 1000, reason: 'Gift' } });
  const order = () => shop.order([{ productId, qty: 1 }], { contactId, creditCents: 1000 });
  await give();
  const params = { id: (await order()).id };
  await shop.call('placeOrder', { params, body: {} });
  await shop.call('writeOffOrder', { params });
  await shop.pay(await order());

  expect((await shop.refused('reopenOrder', { params })).message).toContain('as credit by hand first');
  await give();
  expect((await shop.call('reopenOrder', { params })).balanceCents).toBe(1000);
});

describe('a party that is called off', () => {
  test('tells a customer who was to pick her order up there, until she has it', async () => {
    const { shop, request, editLink } = await openStorefront(server);
    const party = await planParty(shop);
    await editLink({ partyId: party.id });
    const { page, order } = await request();
    expect(page.html).toContain('pick this order up at the party');

    await party.cancel();
    const { html } = await open(page.url);
    expect(html).toMatch(/called off, but your order still stands.*how you will get it/);
    expect(html).not.toContain('pick this order up');
    await shop.pay(order);
    await shop.call('setOrderStatus', { params: { id: order.id }, body: { status: 'completed' } });
    expect((await open(page.url)).html).not.toContain('called off');
  });

  test('shows on her link, which is closed until the party is back', async () => {
    const { shop, editLink } = await openStorefront(server);
    const party = await planParty(shop);
    await editLink({ partyId: party.id });
    await party.cancel();
    expect((await shop.call('listLinks')).items).toMatchObject([{ active: true, partyCalledOff: true }]);
    await shop.call('reopenParty', { params: party.params });
    expect((await shop.call('listLinks')).items).toMatchObject([{ partyCalledOff: false }]);
  });

  async function openGuestChat() {
    const shop = await openShop(server);
    const party = await planParty(shop);
    const guest = new Shopper(server);
    const answer = { name: 'Gail', email: 'gail@example.com', response: 'yes' };
    const { url } = await guest.submit(await guest.open(party.rsvpUrl), answer);
    const chat = await guest.open(`${url}/chat`, { method: 'POST' });
    const conversationId = /data-conversation-id="([^"]+)"/.exec(chat.html)![1]!;
    const consultant = await connect(server, { token: shop.token });
    const lines = [{ productId: await shop.product(), qty: 1 }];
    const fillCart = () => consultant.send('cart:update', { conversationId, orderId: null, lines });
    const sendLink = () => consultant.send('cart:link', { conversationId, clientId: 'a' });
    return { shop, party, chat, fillCart, sendLink };
  }

  test('says so on a cart that a guest was sent and has not ordered yet', async () => {
    const { party, fillCart, sendLink } = await openGuestChat();
    await fillCart();
    const { cartUrl } = await sendLink();
    await party.cancel();
    expect((await open(cartUrl!)).html).toContain('called off, but you can still order this');
  });

  test('says so in a guest’s chat, whose next cart is not the party’s', async () => {
    const { shop, party, chat, fillCart } = await openGuestChat();
    expect(chat.html).not.toContain('called off');

    await party.cancel();
    expect((await open(chat.url)).html).toContain('This party was called off');
    await fillCart();
    expect((await shop.call('listOrders')).items).toMatchObject([{ partyId: null }]);
  });
});

test('a refusal says how the order stands, and what she can do instead', async () => {
  const shop = await openShop(server);
  const lines = [{ productId: await shop.product({ qty: 9 }), qty: 1 }];
  const at = ({ id }: Order) => ({ params: { id } });
  const said = async (...call: Parameters<typeof shop.refused>) => (await shop.refused(...call)).message;

  const sold = await shop.sell(lines);
  expect(await said('updateOrder', { ...at(sold), body: { lines } })).toBe(
    'This order is already paid, so its items cannot be changed. Take items off with a return, and put new ones on a new sale.',
  );
  await shop.call('setOrderStatus', { ...at(sold), body: { status: 'completed' } });
  expect(await said('cancelOrder', at(sold))).toBe(
    'This order is completed, so it cannot be cancelled. Take the items back as a return.',
  );

  const owed = await shop.call('placeOrder', { ...at(await shop.order(lines)), body: { deliver: true } });
  await shop.call('writeOffOrder', at(owed));
  expect(await said('payOrder', { ...at(owed), body: { method: 'cash', amountCents: 100 } })).toBe(
    'This order is closed, so there is nothing to pay. Take back the write-off first.',
  );

  await shop.call('addToWholesaleCart', { body: { ...lines[0]!, qty: 2 } });
  const bought = await shop.call('checkOutWholesaleCart', { body: {} });
  await shop.call('receiveOrder', { ...at(bought), body: { lines } });
  expect(await said('cancelOrder', at(bought))).toBe(
    'Part of this order has arrived, so it cannot be cancelled. Undo what arrived first.',
  );
});
