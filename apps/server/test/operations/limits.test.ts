import { MAX_PICTURE_BYTES } from '@direct-sales/contract';
import { MAX_ORDER_LINES } from '@direct-sales/domain';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { DAY } from '../../src/time';
import { Client } from '../support/client';
import { later, test } from '../support/installation';
import { openShop, PASSWORD, Shop } from '../support/shop';

const LIMITED = { RATE_LIMITS: 'on' };

/** How many of these tries are let through. */
async function allowed(tries: number, send: (index: number) => Promise<Response>): Promise<number> {
  let count = 0;
  for (let index = 0; index < tries; index++) if ((await send(index)).status !== 429) count++;
  return count;
}

function signUpAs(url: string, index: number, headers: Record<string, string> = {}): Promise<Response> {
  const body = JSON.stringify({ email: `shop${index}@example.com`, password: PASSWORD, displayName: 'Shop' });
  return fetch(`${url}/auth/signup`, { method: 'POST', headers, body });
}

describe('rates', () => {
  test('one address gets 10 sign-ups, 5 sample accounts and 60 public forms, and is told how long to wait', async ({
    site,
  }) => {
    const { url } = await site.serve(LIMITED);
    expect(await allowed(12, (index) => signUpAs(url, index))).toBe(10);
    expect(await allowed(7, () => new Client(site).send('openSampleAccount', { body: {} }))).toBe(5);
    const form = { method: 'POST', body: new URLSearchParams({ decision: 'approve' }) };
    expect(await allowed(62, () => fetch(`${url}/sandbox/merchants/unknown`, form))).toBe(60);

    const refusal = await signUpAs(url, 99);
    expect(Number(refusal.headers.get('Retry-After'))).toBeGreaterThan(3000);
    expect(await refusal.json()).toMatchObject({ code: 'tooManyRequests', message: expect.stringContaining('Wait') });
    await site.expectBalancedBooks();
  });

  test('one account gets 30 sign-in tries, from however many addresses, and its open session goes on', async ({
    site,
  }) => {
    const { url } = await site.serve({ ...LIMITED, TRUST_PROXY: '1' });
    const shop = await openShop(site);
    const body = JSON.stringify({ email: shop.user.email, password: 'wrong' });
    const guess = (index: number) =>
      fetch(`${url}/auth/signin`, { method: 'POST', headers: { 'X-Forwarded-For': `192.0.2.${index}` }, body });
    expect(await allowed(32, guess)).toBe(30);
    expect((await shop.call('getAccount')).id).toBe(shop.user.id);
    await site.expectBalancedBooks();
  });
});

test('an account gets 3,000 writes in 10 minutes, and then still reads, deletes and signs out', async ({ site }) => {
  const { url } = await site.serve(LIMITED);
  const [shop, other] = [await openShop(site), await openShop(site)];
  const id = await shop.contact();
  const headers = { Authorization: `Bearer ${shop.token}` };
  const write = () => fetch(`${url}/orders/unknown/cancel`, { method: 'POST', headers });
  const counts = await Promise.all([1, 2, 3, 4].map(() => allowed(752, write)));
  expect(counts.reduce((sum, count) => sum + count)).toBe(2999);

  expect(await shop.refused('createContact', { body: { name: 'Late' } })).toMatchObject({ code: 'tooManyRequests' });
  await other.contact();
  await shop.call('exportEverything');
  await shop.call('deleteContact', { params: { id } });
  await shop.call('signOut');
});

test('with sign-up closed nobody opens an account, and those who have one sign in', async ({ site }) => {
  const first = await site.serve();
  const shop = await openShop(site);
  await first.stop();
  const { url } = await site.serve({ SIGN_UP: 'closed' });
  expect(await (await signUpAs(url, 1)).json()).toMatchObject({ code: 'signUpClosed' });
  expect(await shop.refused('openSampleAccount', { body: {} })).toMatchObject({ status: 409, code: 'signUpClosed' });
  await shop.signIn();
});

describe('a proxy’s headers', () => {
  test.for([
    ['are ignored unless a proxy is configured', '0', (index: number) => `192.0.2.${index}`, 10],
    ['tell callers apart behind a configured proxy', '1', (index: number) => `192.0.2.${index}`, 12],
    ['count only where that proxy wrote them', '1', (index: number) => `192.0.2.${index}, 198.51.100.1`, 10],
    ['count an IPv6 subscriber as one caller', '1', (index: number) => `2001:db8::${index + 1}:0:0:1`, 10],
    ['tell IPv6 subscribers apart', '1', (index: number) => `2001:db8:0:${index + 1}::1`, 12],
  ] as const)('%s', async ([, TRUST_PROXY, forwardedFor, count], { site }) => {
    const { url } = await site.serve({ ...LIMITED, TRUST_PROXY });
    expect(await allowed(12, (index) => signUpAs(url, index, { 'X-Forwarded-For': forwardedFor(index) }))).toBe(count);
    await site.expectBalancedBooks();
  });

  test.for(['0', '1'])('set the address in links only when trusted (TRUST_PROXY=%s)', async (TRUST_PROXY, { site }) => {
    const { url } = await site.serve({ TRUST_PROXY });
    const { token } = await openShop(site, { practice: true });
    const headers = {
      Authorization: `Bearer ${token}`,
      'X-Forwarded-Host': 'shop.example.com',
      'X-Forwarded-Proto': 'https',
    };
    const origin = TRUST_PROXY === '1' ? 'https://shop.example.com' : url;
    const answer = await fetch(`${url}/merchant/status`, { headers });
    expect(await answer.json()).toMatchObject({ cardPageUrl: `${origin}/sandbox/card` });
    await site.expectBalancedBooks();
  });
});

test('a sample account lasts 7 days and is then deleted, while a practice account stays', async ({ site }) => {
  const first = await site.serve();
  const practice = await openShop(site, { practice: true });
  const { token, user } = await practice.call('openSampleAccount', { body: {} });
  const sample = new Shop(site, token);
  await first.stop();

  const second = await site.serve(later(6 * DAY));
  expect((await sample.call('getAccount')).id).toBe(user.id);
  await second.stop();

  await site.serve(later(8 * DAY));
  expect((await sample.refused('getAccount')).status).toBe(401);
  const accounts = await site.inspect(({ database }) => database.reader.selectFrom('accounts').select('id').execute());
  expect(accounts.map(({ id }) => id).sort()).toEqual([practice.user.id, 'operator']);
  await site.expectBalancedBooks();
});

test('a server with 128 MB of heap takes two of its largest files at once, and refuses a larger one', async ({
  site,
}) => {
  await site.serve({ NODE_OPTIONS: '--max-old-space-size=128' });
  const shop = await openShop(site);
  const fileOf = (length: number, width: number) => {
    const rows = Array.from({ length }, (_, index) => `S${index},Cream ${index},12.50,`.padEnd(width, 'Soft '));
    return { query: { filename: 'prices.csv' }, body: Buffer.from(['SKU,Name,Price,Description', ...rows].join('\n')) };
  };
  const previews = await Promise.all([1, 2].map(() => shop.call('previewProducts', fileOf(20_000, 260))));
  expect(previews.map(({ counts }) => counts.created)).toEqual([20_000, 20_000]);
  expect((await shop.refused('previewProducts', fileOf(20_001, 0))).message).toContain('at most 20,000 rows');
  expect((await shop.refused('previewProducts', fileOf(20_000, 400))).message).toContain('at most 5 MB');
});

test('a server with 128 MB of heap imports 12,000 contacts, and refuses to compare more', async ({ site }) => {
  await site.serve({ NODE_OPTIONS: '--max-old-space-size=128' });
  const shop = await openShop(site);
  const fileOf = (length: number) => {
    const rows = Array.from({ length }, (_, index) => `Ann X${index},x${index}@example.com,`.padEnd(430, 'Soft '));
    return { query: { filename: 'people.csv' }, body: Buffer.from(['Name,Email,Note', ...rows].join('\n')) };
  };
  const { id } = await shop.call('previewContacts', fileOf(12_000));
  expect((await shop.call('applyImport', { params: { id }, body: {} })).created).toBe(12_000);
  expect((await shop.refused('previewContacts', fileOf(1))).message).toContain('12,000 people');
});

test('input past a size limit is refused by a server with 128 MB of heap, which goes on selling', async ({ site }) => {
  const { url } = await site.serve({ NODE_OPTIONS: '--max-old-space-size=128' });
  const shop = await openShop(site);
  const productId = await shop.product({ qty: 1 });
  const statusOf = async (path: string, body: string) => {
    const headers = { Authorization: `Bearer ${shop.token}` };
    return (await fetch(url + path, { method: 'POST', headers, body, signal: AbortSignal.timeout(30_000) })).status;
  };
  const picture = (body: Buffer) => shop.refused('setProductPicture', { params: { id: productId }, body });

  expect(await statusOf('/contacts', JSON.stringify({ name: 'x'.repeat(513 * 1024) }))).toBe(413);
  expect(await statusOf('/orders', `{"lines":${'['.repeat(250_000)}${']'.repeat(250_000)}}`)).toBe(422);

  const lines = Array.from({ length: MAX_ORDER_LINES + 1 }, () => ({ productId, qty: 1 }));
  expect((await shop.refused('createOrder', { body: { lines } })).status).toBe(422);
  expect((await picture(Buffer.alloc(MAX_PICTURE_BYTES + 1))).status).toBe(413);
  const vast = sharp({ create: { width: 8000, height: 8000, channels: 3, background: 'white' } });
  expect(await picture(await vast.png().toBuffer())).toMatchObject({
    status: 413,
    message: expect.stringContaining('megapixels'),
  });

  expect((await shop.sell([{ productId, qty: 1 }])).status).toBe('paid');
  await site.expectBalancedBooks();
});
