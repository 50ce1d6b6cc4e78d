import { randomBytes } from 'node:crypto';
import { MAX_ORDER_LINES } from '@direct-sales/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { forgetOldKeys } from '../src/routes/idempotency';
import { deleteAccount, removeExpiredAccounts } from '../src/services/accounts/deletion';
import { measureAccounts } from '../src/services/accounts/measuring';
import { newContact, storeContacts } from '../src/services/contacts/contact-rows';
import { DAY } from '../src/time';
import { partyBody } from './support/parties';
import { useServer } from './support/server';
import { openShop, PASSWORD, type Shop } from './support/shop';
import { BUYER, Shopper } from './support/shopper';

const server = useServer();
const MB = 2 ** 20;

async function storedBytes({ user }: Shop): Promise<number> {
  await server.app.database.writer.updateTable('accounts').set({ measuredBytes: null }).execute();
  await measureAccounts(server.app);
  return (await openBooks(server.app, user.id)).account.storedBytes;
}

function limitTo(accountBytes: number): void {
  const { config } = server.app;
  server.app.config = { ...config, accountBytes };
  onTestFinished(() => void (server.app.config = config));
}

const video = (bytes: number) => ({
  body: Buffer.concat([Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1'), randomBytes(bytes)]),
});

test('keys on a large order cost little, and each still gives its own first answer', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: MAX_ORDER_LINES });
  const order = await shop.sell(Array.from({ length: MAX_ORDER_LINES }, () => ({ productId, qty: 1 })));
  const setStatus = async (key: string, status: 'paid' | 'fulfilling') =>
    (await shop.send('setOrderStatus', { key, params: { id: order.id }, body: { status } })).text();

  const start = await storedBytes(shop);
  const first = await setStatus('first', 'paid');
  for (let index = 0; index < 30; index++) await setStatus(`same ${index}`, 'paid');
  expect(await setStatus('other', 'fulfilling')).not.toBe(first);
  expect((await storedBytes(shop)) - start).toBeLessThan(first.length / 5);
  expect(await setStatus('first', 'paid')).toBe(first);
}, 60_000);

test('an answer stays for as long as the latest key that has it', async () => {
  const shop = await openShop(server);
  const order = await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }]);
  const repeat = (key: string) =>
    shop.call('setOrderStatus', { key, params: { id: order.id }, body: { status: 'paid' } });
  const answers = async () =>
    (await openBooks(server.app, shop.user.id)).select('keptAnswers').select('hash').execute();
  const start = Date.now();
  const clock = vi.spyOn(Date, 'now');
  onTestFinished(() => clock.mockRestore());

  await repeat('early');
  clock.mockReturnValue(start + 60 * DAY);
  const late = await repeat('late');
  await shop.call('cancelOrder', { params: { id: order.id } });
  clock.mockReturnValue(start + 100 * DAY);
  await forgetOldKeys(server.app);
  expect([await repeat('late'), (await answers()).length]).toEqual([late, 1]);
  clock.mockReturnValue(start + 151 * DAY);
  await forgetOldKeys(server.app);
  expect(await answers()).toEqual([]);
});

test('a full account saves nothing new, but reads, exports, signs in and deletes, and then has room', async () => {
  limitTo(MB);
  const [shop, other] = [await openShop(server, { practice: true }), await openShop(server)];
  const productId = await shop.product({ qty: 5 });
  const link = await shop.call('createLink', { body: { cartLines: [{ productId, qty: 1 }] } });
  const party = await shop.call('createParty', { body: partyBody([await shop.contact()]) });
  const earlier = { key: 'before', body: { name: 'Saved Before' } };
  const saved = await shop.call('createContact', earlier);
  await shop.call('uploadWelcomeVideo', video(MB));

  const full = { status: 413, code: 'storageFull', message: expect.stringContaining('has used its 1 MB') };
  expect(await shop.refused('createContact', { body: { name: 'Late' } })).toMatchObject(full);
  await measureAccounts(server.app);
  expect(await shop.refused('updateSettings', { body: { taxPercent: 1 } })).toMatchObject(full);

  const shopper = new Shopper(server);
  const checkout = await shopper.submit(await shopper.open(link.url), { ...BUYER, way: 'card' });
  expect(checkout).toMatchObject({ status: 413, html: expect.stringContaining('cannot take this online') });
  const { url: salesPage } = await shop.call('getSalesPage');
  expect((await shop.postForm(salesPage, { key: 'k'.repeat(24), name: 'Visitor', text: 'Hello' })).status).toBe(413);
  expect((await shop.postForm(party.rsvpUrl, { name: 'Guest', email: BUYER.email, response: 'yes' })).status).toBe(413);

  expect(await shop.call('createContact', earlier)).toEqual(saved);
  expect((await shop.call('exportEverything')).length).toBeGreaterThan(MB);
  await shop.signIn();
  await other.contact();

  await shop.call('updateSalesPage', { body: { featuredProductIds: [], socialLinks: [], videoUrl: null } });
  await measureAccounts(server.app);
  await shop.contact('Room Again');
});

test('what replaces something else is not counted twice for long', async () => {
  limitTo(MB);
  const shop = await openShop(server);
  for (let round = 0; round < 4; round++) {
    await shop.call('uploadWelcomeVideo', video(0.4 * MB));
    await measureAccounts(server.app);
  }
  expect((await openBooks(server.app, shop.user.id)).account.storedBytes / MB).toBeCloseTo(0.4, 1);
});

test('a deletion that a crash cuts short has shut the account, and the job erases the rest', async () => {
  const shop = await openShop(server);
  const { url } = await shop.call('getSalesPage');
  const books = await openBooks(server.app, shop.user.id);
  await books.transact(async (tx) => {
    const contacts = Array.from({ length: 450 }, (_, index) => newContact(tx, { name: `Person ${index}` }));
    await storeContacts(tx, contacts);
    vi.spyOn(tx, 'afterCommit').mockReturnValue();
    await deleteAccount(tx);
  });
  const left = async () => (await books.select('contacts').select('id').execute()).length;
  expect([await left(), (await fetch(url)).status, (await shop.refused('getAccount')).status]).toEqual([450, 404, 401]);
  await shop.call('signUp', { body: { email: shop.user.email, password: PASSWORD, displayName: 'Again' } });

  await removeExpiredAccounts(server.app);
  expect(await left()).toBe(0);
});
