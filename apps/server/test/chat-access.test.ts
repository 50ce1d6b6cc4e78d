import { clientEvents, type ClientEventName, type EventInput } from '@direct-sales/contract';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../src/config';
import { startServer } from '../src/server';
import { Client } from './support/client';
import { connect, eventually, openChat, startChat } from './support/chat';
import { freshInstallation, useServer } from './support/server';
import { openShop, PASSWORD } from './support/shop';

const server = useServer();
const EVENT_NAMES = Object.keys(clientEvents) as ClientEventName[];

/** A payload that the conversation's own consultant could send. A new event fails the type check until it has one. */
function validPayloads(conversationId: string, orderId: string): { [Name in ClientEventName]: EventInput<Name> } {
  return {
    join: { conversationId },
    message: { conversationId, clientId: 'a', text: 'Hello' },
    'cart:update': { conversationId, orderId, lines: [] },
    'cart:link': { conversationId, clientId: 'b' },
    read: { conversationId },
  };
}

async function chatWithCart() {
  const shop = await openShop(server);
  const chat = await openChat(shop);
  const { conversationId, consultant } = chat;
  const lines = [{ productId: await shop.product(), qty: 1 }];
  const order = await consultant.send('cart:update', { conversationId, orderId: null, lines });
  const snapshot = async () => [await shop.call('listConversations'), await shop.reload(order)];
  return { ...chat, shop, snapshot, payloads: validPayloads(conversationId, order.id) };
}

test.each([
  [{}, 401],
  [{ token: 'wrong' }, 401],
  [{ token: 7 }, 401],
  [{ visitor: 'wrong' }, 404],
])('the handshake %j is refused', async (auth, status) => {
  await expect(connect(server, auth)).rejects.toMatchObject({ data: { status } });
});

test.each(EVENT_NAMES)('%s reaches no conversation but the caller’s own', async (name) => {
  const { shop, consultant, visitor, payloads, snapshot } = await chatWithCart();
  const stranger = await connect(server, { token: (await openShop(server)).token });
  const neighbour = await connect(server, { visitor: (await startChat(shop)).secret });
  const { forVisitors } = clientEvents[name];
  const before = await snapshot();

  expect(await stranger.ask(name, payloads[name])).toMatchObject({ status: 404 });
  expect(await neighbour.ask(name, payloads[name])).toMatchObject({ status: forVisitors ? 404 : 401 });
  if (!forVisitors) expect(await visitor.ask(name, payloads[name])).toMatchObject({ status: 401 });
  expect(await snapshot()).toEqual(before);

  expect(await consultant.ask(name, payloads[name])).toMatchObject({ ok: true });
  // An answer comes after whatever was sent to that socket before it.
  await Promise.all([stranger.ask('none', {}), neighbour.ask('none', {})]);
  expect([stranger.heardAnything, neighbour.heardAnything]).toEqual([false, false]);
});

test.each([...EVENT_NAMES, 'constructor'])('%s with generated bad input never fails the server', async (name) => {
  const { consultant, payloads } = await chatWithCart();
  const valid = payloads[name as ClientEventName] ?? {};
  const field = fc.constantFrom('conversationId', 'afterSeq', 'seq', 'revision', ...Object.keys(valid));
  const spoiled = fc.tuple(field, fc.jsonValue()).map(([key, value]) => ({ ...valid, [key]: value }));
  for (const payload of fc.sample(fc.oneof(fc.jsonValue(), spoiled), { seed: 1, numRuns: 80 })) {
    const answer = await consultant.ask(name, payload);
    expect(answer.ok || answer.status < 500, JSON.stringify(payload)).toBe(true);
  }
});

test('a frame over the limit closes its socket', async () => {
  const { conversationId, visitor } = await openChat(await openShop(server));
  await expect(visitor.say(conversationId, 'x'.repeat(200_000))).rejects.toThrow('disconnected');
});

describe('sockets close', () => {
  test('for the session that signs out, and for the others when the password changes', async () => {
    const shop = await openShop(server);
    const signIn = async () => {
      const { token } = await shop.call('signIn', { body: { email: shop.user.email, password: PASSWORD } });
      return { api: new Client(server, token), line: await connect(server, { token }) };
    };
    const [leaving, other] = [await signIn(), await signIn()];
    const { conversationId, consultant, visitor } = await openChat(shop);

    await leaving.api.call('signOut');
    await eventually(() => expect(leaving.line.socket.connected).toBe(false));
    await other.line.say(conversationId, 'Still here');

    await shop.call('changePassword', { body: { password: PASSWORD, newPassword: 'another horse' } });
    await eventually(() => expect(other.line.socket.connected).toBe(false));
    // With no other session left to end, a second change closes nothing.
    await shop.call('changePassword', { body: { password: 'another horse', newPassword: PASSWORD } });
    await Promise.all([consultant.say(conversationId, 'Me too'), visitor.say(conversationId, 'And me')]);
  });

  test('for her and her visitors when the account is deleted', async () => {
    const shop = await openShop(server);
    const { consultant, visitor, secret } = await openChat(shop);
    await shop.call('deleteAccount', { body: { password: PASSWORD } });
    await eventually(() => expect([consultant.socket.connected, visitor.socket.connected]).toEqual([false, false]));
    expect((await fetch(`${server.url}/chat/${secret}`)).status).toBe(404);
  });
});

describe('with rate limits on', () => {
  const limited = useServer({ RATE_LIMITS: 'on' });

  test('a visitor gets 30 messages a minute, whichever socket she uses', async () => {
    const { conversationId, secret, consultant, visitor } = await openChat(await openShop(limited));
    for (let sent = 0; sent < 30; sent++) await visitor.say(conversationId, 'Hello');
    const again = await connect(limited, { visitor: secret });
    expect(await again.ask('message', { conversationId, clientId: 'a', text: 'Hi' })).toMatchObject({ status: 429 });
    await consultant.say(conversationId, 'One at a time, please');
  });
});

describe.each([
  ['0', false],
  ['1', true],
])('with TRUST_PROXY=%s', (TRUST_PROXY, trusted) => {
  const proxied = useServer({ TRUST_PROXY });

  test(`a proxy’s headers ${trusted ? 'count' : 'are ignored'}`, async () => {
    const shop = await openShop(proxied);
    const { conversationId } = await startChat(shop);
    const extraHeaders = { 'x-forwarded-host': 'shop.example', 'x-forwarded-proto': 'https' };
    const consultant = await connect(proxied, { token: shop.token }, { extraHeaders });
    const lines = [{ productId: await shop.product(), qty: 1 }];
    await consultant.send('cart:update', { conversationId, orderId: null, lines });
    const { cartUrl } = await consultant.send('cart:link', { conversationId, clientId: 'a' });
    expect(new URL(cartUrl!).origin).toBe(trusted ? 'https://shop.example' : proxied.url);
  });
});

describe.runIf(process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL database', () => {
  async function twoServers() {
    const { env, remove } = await freshInstallation();
    const [first, second] = [await startServer(readConfig(env)), await startServer(readConfig(env))];
    onTestFinished(async () => {
      await Promise.all([first.stop(), second.stop()]);
      await remove();
    });
    const shop = await openShop(first);
    const { conversationId, secret } = await startChat(shop);
    const consultant = await connect(first, { token: shop.token });
    return { first, second, shop, conversationId, consultant, visitor: await connect(second, { visitor: secret }) };
  }

  test('share messages of any size, and close each other’s sockets', async () => {
    const { second, shop, conversationId, consultant, visitor } = await twoServers();
    await visitor.say(conversationId, 'Hello from the second');
    await eventually(() => expect(consultant.heard('notification')).toHaveLength(1));
    const lines = Array(200).fill({ productId: await shop.product({ name: 'A product with a long name' }), qty: 1 });
    await consultant.send('cart:update', { conversationId, orderId: null, lines });
    await eventually(() => expect(visitor.heard('cart')[0]?.cart.rows).toHaveLength(200));

    const elsewhere = await connect(second, { token: shop.token });
    await shop.call('deleteAccount', { body: { password: PASSWORD } });
    await eventually(() => expect([elsewhere.socket.connected, visitor.socket.connected]).toEqual([false, false]));
  });

  test('find each other again after their listening connections drop, and still stop', async () => {
    const { first, conversationId, consultant, visitor } = await twoServers();
    const listeners = `from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;
    const query = async (text: string) => (await first.app.database.pool!.query(text)).rows;
    const dropped = await query(`select pid, pg_terminate_backend(pid) ${listeners}`);
    expect(dropped).toHaveLength(2);
    const fresh = `select pid ${listeners} and pid not in (${dropped.map(({ pid }) => pid)})`;
    await eventually(async () => expect(await query(fresh)).toHaveLength(2));

    await consultant.say(conversationId, 'Back again');
    await eventually(() => expect(visitor.heard('message')).toMatchObject([{ text: 'Back again' }]));
  });
});
