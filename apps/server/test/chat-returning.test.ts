import { afterEach, expect, test, vi } from 'vitest';
import { connect, eventually, openChat } from './support/chat';
import { useServer } from './support/server';
import { openShop } from './support/shop';
import { Shopper } from './support/shopper';

const server = useServer();
afterEach(() => void vi.useRealTimers());

async function chatting() {
  const shop = await openShop(server, { timeZone: 'America/Chicago' });
  const { url } = await shop.call('getSalesPage');
  const browser = new Shopper(server);
  const write = async (text: string) => browser.submit(await browser.open(url), { name: 'Maya', text });
  return { shop, url, browser, write, conversations: async () => (await shop.call('listConversations')).items };
}

test('the form adds to a returning visitor’s chat, and starts a new one once that is deleted', async () => {
  const { shop, url, browser, write, conversations } = await chatting();
  const first = await write('Hello');
  expect((await write('Me again')).url).toBe(first.url);
  expect(await conversations()).toMatchObject([{ unread: 2, lastText: 'Me again' }]);

  await shop.call('deleteConversation', { params: { id: (await conversations())[0]!.id } });
  expect((await browser.open(first.url)).status).toBe(404);
  expect((await browser.open(url)).html).not.toContain('Go back to your chat');
  expect(await shop.call('getHome')).toMatchObject({ unreadChats: 0, unreadNotifications: 0 });
  expect((await write('Anyone there?')).url).not.toBe(first.url);
});

test('a blocked browser cannot write by the form, until she unblocks it', async () => {
  const { shop, url, browser, write, conversations } = await chatting();
  const chat = await write('Spam');
  const form = await browser.open(url);
  const params = { id: (await conversations())[0]!.id };
  await shop.call('updateConversation', { params, body: { blocked: true } });
  expect((await browser.submit(form, { text: 'More spam' })).status).toBe(409);
  expect((await browser.open(chat.url)).html).toContain('This chat has ended');
  expect(await conversations()).toMatchObject([{ blocked: true, unread: 0, lastText: 'Spam' }]);
  await shop.call('updateConversation', { params, body: { blocked: false } });
  expect((await write('Sorry')).url).toBe(chat.url);
});

test('blocking closes the visitor’s socket, and a deleted conversation’s cart can still be paid', async () => {
  const shop = await openShop(server);
  const { conversationId, secret, consultant, visitor } = await openChat(shop);
  const lines = [{ productId: await shop.product({ qty: 1 }), qty: 1 }];
  const cart = await consultant.send('cart:update', { conversationId, orderId: null, lines });
  await shop.call('updateConversation', { params: { id: conversationId }, body: { blocked: true } });
  await eventually(() => expect(visitor.socket.connected).toBe(false));
  await expect(connect(server, { visitor: secret })).rejects.toThrow('not found');
  await shop.call('deleteConversation', { params: { id: conversationId } });
  expect((await shop.pay(cart)).status).toBe('paid');
});

test('offline chat gives her hours, which can cross midnight', async () => {
  const { shop, url, browser, write } = await chatting();
  await shop.call('updateSettings', { body: { chatBlocks: [{ day: 1, start: '20:00', end: '01:00' }] } });
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-01-12T00:30:00-06:00') });
  expect((await browser.open(url)).html).toContain('Chat is online');
  vi.setSystemTime(Date.parse('2027-01-12T01:00:00-06:00'));
  const hours = 'Chat hours (CST):\nMon: 8:00 PM to 1:00 AM';
  expect((await browser.open(url)).html).toContain(hours);
  expect((await write('Hello')).html).toContain(hours);
});
