import { MAX_MESSAGE_LENGTH } from '@direct-sales/contract';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { openGuestConversation } from '../src/services/chat/entry';
import { connect, eventually, openChat, postChatForm, startChat } from './support/chat';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
afterEach(() => void vi.useRealTimers());

describe('messages', () => {
  test('reach both ends, count as unread, and keep one notification a conversation', async () => {
    const shop = await openShop(server);
    const { conversationId, consultant, visitor } = await openChat(shop);
    await visitor.say(conversationId, 'Is the balm in stock?');
    await consultant.say(conversationId, 'It is.');

    await eventually(() => expect(visitor.heard('message').map(({ seq }) => seq)).toEqual([2, 3]));
    expect(consultant.heard('unread')).toEqual([{ conversationId, unread: 2 }]);
    expect(consultant.heard('notification')).toMatchObject([{ kind: 'chatMessage', refId: conversationId }]);
    expect([...visitor.heard('unread'), ...visitor.heard('notification')]).toEqual([]);
    expect((await shop.call('listNotifications')).items).toMatchObject([{ text: 'Maya: Is the balm in stock?' }]);
    expect((await shop.call('listConversations')).items).toMatchObject([{ unread: 2, lastText: 'It is.' }]);
    expect(await shop.call('getHome')).toMatchObject({ unreadChats: 1, unreadNotifications: 1 });

    expect(await consultant.send('read', { conversationId, seq: 1 })).toEqual({ unread: 1 });
    expect(await consultant.send('read', { conversationId })).toEqual({ unread: 0 });
    expect(await shop.call('getHome')).toMatchObject({ unreadChats: 0, unreadNotifications: 0 });
    expect((await shop.call('listConversations', { query: { unread: true } })).items).toEqual([]);
  });

  test('are neither lost nor doubled when they are sent again after a restart', async () => {
    const shop = await openShop(server);
    const { conversationId, secret, visitor } = await openChat(shop);
    const first = await visitor.say(conversationId, 'Once', 'same-id');
    await server.restart();
    await (await connect(server, { token: shop.token })).say(conversationId, 'While you were away', 'same-id');

    const back = await connect(server, { visitor: secret });
    expect(await back.say(conversationId, 'Once', 'same-id')).toEqual(first);
    const { messages } = await back.send('join', { conversationId, afterSeq: 1 });
    expect(messages.map(({ text }) => text)).toEqual(['Once', 'While you were away']);
  });

  test('keep their order, and a long absence is caught up page by page', async () => {
    const { conversationId, consultant, visitor } = await openChat(await openShop(server));
    const texts = Array.from({ length: 205 }, (_, index) => `Message ${index}`);
    await Promise.all(texts.map((text) => consultant.say(conversationId, text)));
    const start = await visitor.send('join', { conversationId, afterSeq: 1 });
    const rest = await visitor.send('join', { conversationId, afterSeq: start.messages.at(-1)!.seq });
    expect([start.more, rest.more]).toEqual([true, false]);
    expect([...start.messages, ...rest.messages].map(({ text }) => text)).toEqual(texts);
  });

  test('are refused when empty or too long, and cannot carry a link or a sender of the visitor’s choice', async () => {
    const { conversationId, visitor } = await openChat(await openShop(server));
    for (const text of [' ', 'x'.repeat(MAX_MESSAGE_LENGTH + 1), 'a\0b']) {
      expect(await visitor.ask('message', { conversationId, clientId: 'a', text })).toMatchObject({ status: 422 });
    }
    const forged = { conversationId, clientId: 'a', text: 'Pay', sender: 'consultant', cartUrl: 'https://x.example' };
    expect(await visitor.ask('message', forged)).toMatchObject({ data: { sender: 'visitor', cartUrl: null } });
  });

  test('a form that is sent twice starts one conversation', async () => {
    const shop = await openShop(server);
    const send = () => postChatForm(shop, { key: 'one-form', name: 'Maya', text: 'Hello' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.headers.get('location')).toBe(first.headers.get('location'));
    expect((await shop.call('listConversations')).items).toMatchObject([{ unread: 1 }]);
  });
});

describe('the cart', () => {
  test('the visitor watches it change, and gets a link that opens it', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ name: 'Rose balm', qty: 5 });
    await shop.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
    const { conversationId, consultant, visitor } = await openChat(shop);
    expect(await consultant.ask('cart:link', { conversationId, clientId: 'a' })).toMatchObject({ status: 409 });

    const lines = [{ productId, qty: 2, discount: { type: 'amount' as const, value: 500 } }];
    const order = await consultant.send('cart:update', { conversationId, orderId: null, lines, couponCodes: ['TEN'] });
    await eventually(() => expect(visitor.heard('cart').at(-1)?.cart.total).toBe('$31.50'));
    expect(visitor.heard('cart')[0]!.cart.rows).toEqual([
      { label: '2 × Rose balm', amount: '$40.00' },
      { label: 'Line discounts', amount: '−$5.00' },
      { label: 'Coupon TEN', amount: '−$3.50' },
    ]);

    await shop.call('updateOrder', { params: { id: order.id }, body: { couponCodes: [] } });
    await eventually(() => expect(visitor.heard('cart').at(-1)?.cart.total).toBe('$35.00'));

    await consultant.send('cart:link', { conversationId, clientId: 'a' });
    await eventually(() => expect(visitor.heard('message')).toHaveLength(1));
    expect(await (await fetch(visitor.heard('message')[0]!.cartUrl!)).text()).toContain('Rose balm');
  });

  test('a stale change is refused, and a new cart starts only after the last is paid', async () => {
    const shop = await openShop(server);
    const lines = [{ productId: await shop.product({ qty: 5 }), qty: 1 }];
    const { conversationId, consultant, visitor } = await openChat(shop);
    const change = { conversationId, orderId: null, lines };
    const order = await consultant.send('cart:update', change);
    const stale = { error: { code: 'staleOrder' } };
    expect(await consultant.ask('cart:update', change)).toMatchObject(stale);
    expect(await consultant.ask('cart:update', { ...change, orderId: order.id, revision: 0 })).toMatchObject(stale);
    const other = await shop.order(lines);
    expect(await consultant.ask('cart:update', { ...change, orderId: other.id })).toMatchObject(stale);

    await shop.pay(order);
    await eventually(() => expect(visitor.heard('cart').at(-1)?.cart.state).toBe('Paid. Thank you!'));
    expect(await consultant.ask('cart:update', { ...change, orderId: order.id })).toMatchObject({ status: 409 });
    const next = await consultant.send('cart:update', change);
    expect((await shop.call('getConversation', { params: { id: conversationId } })).cartOrderId).toBe(next.id);
    expect(next.id).not.toBe(order.id);
  });

  test('follows the contact that she links', async () => {
    const shop = await openShop(server);
    const { conversationId, consultant } = await openChat(shop);
    const order = await consultant.send('cart:update', { conversationId, orderId: null, lines: [] });
    const link = (contactId: string | null) =>
      shop.call('updateConversation', { params: { id: conversationId }, body: { contactId } });
    expect(await link(await shop.contact('Maya Chen'))).toMatchObject({ contactName: 'Maya Chen' });
    expect((await shop.reload(order)).contactName).toBe('Maya Chen');
    expect(await link(null)).toMatchObject({ contactId: null });
    expect((await shop.reload(order)).contactId).toBeNull();
  });

  test('H1, R8: a guest’s cart counts for her party, and she sees nothing of her contact', async () => {
    const shop = await openShop(server);
    const contactId = await shop.contact('Stored Name', { address: 'Stored Street' });
    const startsAt = new Date().toISOString();
    const creditRule = { percent: 10, thresholdCents: 0 };
    const hostIds = [await shop.contact('Host')];
    const party = await shop.call('createParty', {
      body: { type: 'virtual', title: 'Spring', startsAt, hostIds, creditRule },
    });
    const books = await openBooks(server.app, shop.user.id, server.url);
    const guest = { partyId: party.id, contactId, visitorName: 'Typed Name', key: 'rsvp-1' };
    const { url } = await books.transact((tx) => openGuestConversation(tx, guest));
    expect(await books.transact((tx) => openGuestConversation(tx, guest))).toEqual({ url });

    const { items } = await shop.call('listConversations', { query: { partyId: party.id } });
    expect(items).toMatchObject([{ partyTitle: 'Spring', contactName: 'Stored Name' }]);
    const conversationId = items[0]!.id;
    const lines = [{ productId: await shop.product({ qty: 1 }), qty: 1 }];
    const consultant = await connect(server, { token: shop.token });
    const order = await consultant.send('cart:update', { conversationId, orderId: null, lines });
    const { cartUrl } = await consultant.send('cart:link', { conversationId, clientId: 'a' });

    const visitor = await connect(server, { visitor: url.split('/').at(-1) });
    const pages = await Promise.all([url, cartUrl!].map(async (address) => (await fetch(address)).text()));
    expect(pages.join() + JSON.stringify(await visitor.send('join', { conversationId }))).not.toContain('Stored');
    await shop.pay(order);
    expect((await shop.call('getParty', { params: { id: party.id } })).salesCents).toBe(2000);
  });
});

test('outside her hours chat is offline and takes a message, and presence follows the clock', async () => {
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'], now: new Date('2030-03-04T18:00:00-06:00') });
  await server.restart();
  const shop = await openShop(server, { timeZone: 'America/Chicago' });
  await shop.call('updateSettings', { body: { chatBlocks: [{ day: 1, start: '09:00', end: '17:00' }] } });
  expect(await (await fetch(`${server.url}/s/${shop.user.slug}`)).text()).toContain('Chat is offline');

  const { conversationId, secret } = await startChat(shop, 'Maya', 'Call me tomorrow');
  const visitor = await connect(server, { visitor: secret });
  expect(await visitor.send('join', { conversationId })).toMatchObject({
    online: false,
    messages: [{ text: 'Call me tomorrow' }],
  });

  vi.setSystemTime(new Date('2030-03-11T09:00:00-05:00'));
  vi.advanceTimersByTime(15_000);
  await eventually(() => expect(visitor.heard('presence')).toEqual([{ online: true }]));
});
