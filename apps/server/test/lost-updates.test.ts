import { readerOf, routes, type RouteName } from '@direct-sales/contract';
import { expect, test } from 'vitest';
import { sampleRequest } from './support/route-samples';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

test('two devices that change different settings both keep theirs', async () => {
  const shop = await openShop(server);
  const read = await shop.call('getSettings');
  await shop.call('updateSettings', { body: { taxPercent: 8.25, was: { taxPercent: read.taxPercent } } });
  const body = { paymentInstructions: 'Venmo @dana', was: { paymentInstructions: read.paymentInstructions } };
  expect(await shop.call('updateSettings', { body })).toMatchObject({
    taxPercent: 8.25,
    paymentInstructions: 'Venmo @dana',
  });
});

test('a price that another device has changed is refused with its present value, and nothing is saved', async () => {
  const shop = await openShop(server);
  const params = { id: await shop.product({ name: 'Balm', priceCents: 2000 }) };
  await shop.call('updateProduct', { params, body: { priceCents: 2200 } });
  const body = { name: 'Rose balm', priceCents: 2500, was: { name: 'Balm', priceCents: 2000 } };
  const refusal = await shop.refused('updateProduct', { params, body });
  expect(refusal).toMatchObject({ status: 409, code: 'changedElsewhere' });
  expect(refusal.details).toEqual({ priceCents: 2200 });
  expect(await shop.call('getProduct', { params })).toMatchObject({ name: 'Balm', priceCents: 2200 });
});

test('a change whose answer was lost can be sent again', async () => {
  const shop = await openShop(server);
  const body = { chatBlocks: [{ day: 1, start: '09:00', end: '17:00' }], was: { chatBlocks: [] } };
  await shop.call('updateSettings', { body });
  expect((await shop.call('updateSettings', { body })).chatBlocks).toEqual(body.chatBlocks);
});

test('of several changes sent at once from the same reading, one is kept', async () => {
  const shop = await openShop(server);
  const was = { taxPercent: (await shop.call('getSettings')).taxPercent };
  const answers = await Promise.all(
    [5, 6, 7].map((taxPercent) => shop.send('updateSettings', { body: { taxPercent, was } })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test.each([[{ colour: 'red' }], [{ constructor: 1 }], ['old'], [[1]]])('`was` of %j is bad input', async (was) => {
  const shop = await openShop(server);
  expect(await shop.refused('updateSettings', { body: { taxPercent: 5, was: was as never } })).toMatchObject({
    status: 422,
  });
});

const patches = (Object.keys(routes) as RouteName[]).filter((name) => routes[name].method === 'PATCH');

test.each(patches)('%s heeds `was`, or says that it cannot', async (name) => {
  const shop = await openShop(server, { practice: true });
  const request = (await sampleRequest(name, shop)) as { params?: object; body: object };
  const withWas = (was: object) => ({ ...request, body: { ...request.body, was } }) as never;
  const reader = readerOf(routes[name]);
  if (!reader) return expect(await shop.refused(name, withWas({}))).toMatchObject({ status: 422 });

  const record = (await shop.call(reader, { params: request.params } as never)) as object;
  const stale = Object.fromEntries(Object.keys(record).map((field) => [field, 'stale']));
  expect(await shop.refused(name, withWas(stale))).toMatchObject({ code: 'changedElsewhere' });
  expect((await shop.send(name, withWas(record))).status).toBe(200);
});
