import { createHash } from 'node:crypto';
import { DEFAULT_SETTINGS, routes } from '@direct-sales/contract';
import request from 'supertest';
import { afterEach, expect, test, vi } from 'vitest';
import { Books, openBooks } from '../src/db/books';
import { removeExpiredAccounts } from '../src/services/accounts/deletion';
import { Client } from './support/client';
import { useServer } from './support/server';
import { openShop, PASSWORD } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

const DAY = 86_400_000;

test('signing in ignores the address’s case, and a wrong password or address is the same 401', async () => {
  const { user } = await openShop(server);
  const visitor = new Client(server);
  const session = await visitor.call('signIn', {
    body: { email: ` ${user.email.toUpperCase()} `, password: PASSWORD },
  });
  expect(session.user).toMatchObject({ id: user.id, defaultOrderMode: 'inventory', merchantStatus: 'none' });

  const wrongPassword = await visitor.refused('signIn', { body: { email: user.email, password: 'wrong' } });
  expect(wrongPassword.status).toBe(401);
  expect(await visitor.refused('signIn', { body: { email: 'nobody@example.com', password: 'wrong' } })).toEqual(
    wrongPassword,
  );
  const again = await visitor.refused('signUp', {
    body: { email: user.email, password: PASSWORD, displayName: 'Twin' },
  });
  expect(again).toMatchObject({ status: 409, fields: { email: expect.any(String) } });
});

test('only hashes of the password and the token are stored, and signing out revokes the token', async () => {
  const shop = await openShop(server);
  const { reader } = server.app.database;
  const stored = JSON.stringify([
    await reader.selectFrom('accounts').selectAll().execute(),
    await reader.selectFrom('sessions').selectAll().execute(),
  ]);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(shop.token);

  await shop.call('signOut');
  expect((await shop.refused('getAccount')).status).toBe(401);
});

test('a session is revoked by its token’s hash, again without harm, and her other one stays', async () => {
  const shop = await openShop(server);
  const signedOut = new Client(server, shop.token);
  const body = { tokenSha256: createHash('sha256').update(shop.token!).digest('hex') };
  await shop.signIn();
  await new Client(server).call('revokeSession', { body });
  await new Client(server).call('revokeSession', { body });
  expect((await signedOut.refused('getAccount')).status).toBe(401);
  expect((await shop.call('getAccount')).id).toBe(shop.user.id);
});

test('a password change whose answer was lost can be sent again, and a wrong password is still wrong', async () => {
  const shop = await openShop(server);
  const body = { password: PASSWORD, newPassword: 'another horse' };
  await shop.call('changePassword', { body });
  await shop.call('changePassword', { body });
  const wrong = await shop.refused('changePassword', { body: { ...body, newPassword: 'a third horse' } });
  expect(wrong).toMatchObject({ status: 422, fields: { password: 'That password is wrong.' } });
  await shop.signIn('another horse');
});

test('each phone of a deleted account is told so, and one that had signed out is not', async () => {
  const shop = await openShop(server);
  const signedOut = new Client(server, shop.token);
  await shop.call('signOut');
  await shop.signIn();
  const otherPhone = new Client(server, shop.token);
  await shop.signIn();
  await shop.call('deleteAccount', { body: { password: PASSWORD } });
  const codes = [shop, otherPhone, signedOut].map(async (phone) => (await phone.refused('getAccount')).code);
  expect(await Promise.all(codes)).toEqual(['accountDeleted', 'accountDeleted', 'unauthorized']);
});

test('P8: a practice account gives way to a real one with her sign-in and settings, and no test money', async () => {
  const shop = await openShop(server, { practice: true });
  const practiceId = shop.user.id;
  await shop.call('updateSettings', { body: { taxPercent: 8.25 } });
  await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }]);
  expect((await shop.refused('moveToRealAccount', { body: { password: 'wrong' } })).status).toBe(422);

  const { user } = await shop.call('moveToRealAccount', { body: { password: PASSWORD } });
  expect(user).toMatchObject({ email: shop.user.email, practice: false, taxPercent: 8.25, merchantStatus: 'none' });
  expect(await shop.refused('getAccount')).toMatchObject({ status: 401, code: 'accountMoved' });
  await shop.signIn();
  expect([shop.user.id, (await shop.call('listOrders')).items]).toEqual([user.id, []]);
  expect((await shop.refused('moveToRealAccount', { body: { password: PASSWORD } })).code).toBe('alreadyReal');

  await removeExpiredAccounts(server.app);
  await expect(openBooks(server.app, practiceId)).rejects.toThrow('not found');
});

test('a token lasts 90 days from its last use', async () => {
  const shop = await openShop(server);
  const after = (days: number) => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + days * DAY });
    return shop.send('updateSettings', { body: {} });
  };
  expect([(await after(89)).status, (await after(89)).status, (await after(91)).status]).toEqual([200, 200, 401]);
});

test('an idempotency key belongs to one account and route, and a refusal does not use it up', async () => {
  const [one, other] = [await openShop(server), await openShop(server)];
  const contact = { key: 'k', body: { name: 'Once' } };
  const first = await one.call('createContact', contact);
  expect(await one.call('createContact', contact)).toEqual(first);
  expect((await other.call('createContact', contact)).id).not.toBe(first.id);

  await one.refused('checkOutWholesaleCart', { key: 'k', body: {} });
  await one.product({ minQty: 1 });
  expect((await one.call('checkOutWholesaleCart', { key: 'k', body: {} })).status).toBe('awaitingPayment');
});

test('an idempotency key is looked up once, and again only where another command came between', async () => {
  const shop = await openShop(server);
  const select = vi.spyOn(Books.prototype, 'select');
  await shop.call('createContact', { key: 'alone', body: { name: 'Alone' } });
  expect(select.mock.calls.filter(([table]) => table === 'idempotencyKeys')).toHaveLength(1);
  select.mockRestore();

  const repeat = () => shop.call('createContact', { key: 'together', body: { name: 'Together' } });
  await Promise.all([repeat(), repeat(), repeat()]);
  expect((await shop.call('listContacts')).items.map(({ name }) => name)).toEqual(['Alone', 'Together']);
});

test('a new account has the default settings', async () => {
  const shop = await openShop(server);
  const { displayName, timeZone } = shop.user;
  expect(await shop.call('getSettings')).toEqual({ ...DEFAULT_SETTINGS, displayName, timeZone });
});

test('every failure has the one error shape', async () => {
  const { token } = await openShop(server);
  const post = () => request(server.url).post('/contacts').auth(token!, { type: 'bearer' }).type('json');
  const get = (path: string) => request(server.url).get(path).auth(token!, { type: 'bearer' });
  const answers = [
    await post().send('{"name":'),
    await post().send({ name: 'x'.repeat(600_000) }),
    await get('/contacts?limit=201'),
    await get('/contacts?cursor=nonsense'),
    await get('/contacts/unknown'),
    await get('/no-such-route'),
  ];
  expect(answers.map(({ status }) => status)).toEqual([422, 413, 422, 422, 404, 404]);
  for (const { body } of answers) expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

test('the OpenAPI reference holds every route of the contract', async () => {
  const { body } = await request(server.url).get('/openapi.json').expect(200);
  const operations = Object.values<Record<string, { operationId: string }>>(body.paths).flatMap((path) =>
    Object.values(path),
  );
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(routes).sort());
  expect(body.components.schemas.Order.properties).toHaveProperty('balanceCents');
});
