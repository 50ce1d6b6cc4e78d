import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { openChat, postChatForm, startChat } from './support/chat';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();

const container = (brand: string) => Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0 and the rest`, 'latin1');
const publicPage = async (shop: Shop) => (await fetch((await shop.call('getSalesPage')).url)).text();

test('it shows her products, parties and links, with her text as text', async () => {
  const shop = await openShop(server);
  const [shown, deleted] = [await shop.product({ name: '<b>Balm</b>' }), await shop.product({ name: 'Gone' })];
  const party = { type: 'inPerson' as const, title: 'Spring party', location: 'Private Lane 1' };
  const startsAt = new Date(Date.now() + 86_400_000).toISOString();
  const creditRule = { percent: 10, thresholdCents: 0 };
  await shop.call('createParty', { body: { ...party, startsAt, creditRule, hostIds: [await shop.contact()] } });
  const socialLinks = [{ kind: 'instagram' as const, url: 'https://social.example/dana' }];
  await shop.call('updateSalesPage', { body: { featuredProductIds: [shown, deleted, shown], socialLinks } });
  await shop.call('deleteProduct', { params: { id: deleted } });

  const page = await publicPage(shop);
  for (const part of ['&lt;b>Balm', 'Spring party', 'href="https://social.example/dana"', 'Chat is online']) {
    expect(page).toContain(part);
  }
  expect(page).not.toMatch(/Gone|Private Lane|<b>/);
  expect((await fetch(/href="([^"]+\/buy\/[^"]+)"/.exec(page)![1]!)).status).toBe(200);

  const saved = await shop.call('updateSalesPage', { body: { showParties: false } });
  expect(saved).toMatchObject({ featuredProductIds: [shown], socialLinks });
  expect(await publicPage(shop)).not.toContain('Spring party');
});

test('it takes only https addresses and her own products', async () => {
  const shop = await openShop(server);
  const foreign = await (await openShop(server)).product();
  const bodies = [
    { videoUrl: 'http://video.example/a.mp4' },
    { videoUrl: '/uploads/another' },
    { socialLinks: [{ kind: 'website' as const, url: 'javascript:alert(1)' }] },
    { featuredProductIds: [foreign] },
  ];
  for (const body of bodies) expect(await shop.refused('updateSalesPage', { body })).toMatchObject({ status: 422 });
  for (const slug of ['operator', 'nobody']) expect((await fetch(`${server.url}/s/${slug}`)).status).toBe(404);
});

test('an upload must be a video by its bytes, and the one that it replaces is removed', async () => {
  const shop = await openShop(server);
  for (const body of [Buffer.from('<html>'), container('heic'), Buffer.alloc(0)]) {
    expect(await shop.refused('uploadWelcomeVideo', { body })).toMatchObject({ status: 422 });
  }
  const first = await shop.call('uploadWelcomeVideo', { body: container('isom') });
  expect((await fetch(server.url + first.videoUrl)).headers.get('content-type')).toBe('video/mp4');
  expect(await shop.call('updateSalesPage', { body: { showParties: false } })).toMatchObject({
    videoUrl: first.videoUrl,
  });

  const second = await shop.call('uploadWelcomeVideo', { body: container('qt  ') });
  expect(await publicPage(shop)).toContain(`<video src="${second.videoUrl}"`);
  expect((await fetch(server.url + first.videoUrl)).status).toBe(404);
});

test('a refused chat form comes back with what was typed, and a visitor’s name stays text', async () => {
  const shop = await openShop(server);
  const refused = await postChatForm(shop, { text: 'Keep this' });
  expect(refused.status).toBe(422);
  expect(await refused.text()).toMatch(/Enter your name\..*Keep this/s);
  expect((await startChat(shop, '<img src=x>')).page).not.toContain('<img src=x>');
});

test('stopping closes the sockets, and lets a request in flight finish', async () => {
  const shop = await openShop(server);
  const { visitor } = await openChat(shop);
  const video = container('isom');
  const headers = { authorization: `Bearer ${shop.token}`, 'content-length': video.length, expect: '100-continue' };
  const upload = request(`${server.url}/sales-page/video`, { method: 'POST', headers, agent: false });
  await once(upload, 'continue');

  const restarted = server.restart();
  while (visitor.socket.connected) await pause(10);
  const [answer] = await once(upload.end(video), 'response');
  expect(answer.resume().statusCode).toBe(200);
  await restarted;
});
