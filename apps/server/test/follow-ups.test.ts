import type { FollowUpOutcome, FollowUpQuery, Settings } from '@direct-sales/contract';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { partyBody, returnUnits } from './support/parties';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
let shop: Shop;
let ana: string;

/** Moves to that day of 2026, by default at 7 in the morning in Chicago. */
async function on(day: string, time = '13:00') {
  vi.setSystemTime(`2026-${day}T${time}:00Z`);
  await shop.signIn();
}
const list = async (query: Partial<FollowUpQuery> = {}) => (await shop.call('listFollowUps', { query })).items;
const due = async () => (await list()).map(({ kind, dueOn }) => `${kind} ${dueOn?.slice(5)}`);
const dueOn = (day: string) => on(day).then(due);
const mark = ({ id }: { id: string }, body: FollowUpOutcome) => shop.call('markFollowUp', { params: { id }, body });
const settle = (body: Partial<Settings>) => shop.call('updateSettings', { body });
const change = (id: string, body: object) => shop.call('updateContact', { params: { id }, body });

async function deliverTo(contactId: string) {
  const cart = await shop.order([{ productId: await shop.product({ qty: 5 }), qty: 1 }], { contactId });
  return shop.pay(cart, { deliver: true });
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2026-02-01T18:00:00Z') });
  shop = await openShop(server, { timeZone: 'America/Chicago' });
  ana = await shop.contact('Ana Ruiz', { phone: '202 555 0110' });
});
afterEach(() => vi.useRealTimers());

describe('C3: after a delivery', () => {
  test('they fall due after 2 days, 2 weeks and 2 months, one at a time, and the last lapses', async () => {
    await on('02-02', '03:00');
    await deliverTo(ana);
    expect(await dueOn('02-02')).toEqual([]);
    expect(await dueOn('02-03')).toEqual(['thankYou 02-03']);
    expect(await list()).toMatchObject([{ contactId: ana, name: 'Ana Ruiz', about: '2026-02-01' }]);
    expect((await shop.call('getHome')).followUpsDue).toBe(1);
    expect(await dueOn('02-14')).toEqual(['thankYou 02-03']);
    expect(await dueOn('02-15')).toEqual(['checkIn 02-15']);
    expect(await dueOn('04-02')).toEqual(['reorder 04-02']);
    expect(await dueOn('05-01')).toEqual(['reorder 04-02']);
    expect(await dueOn('05-02')).toEqual([]);
  });

  test('only the latest delivery counts, and not one that is undone, returned or still to come', async () => {
    await deliverTo(ana);
    await on('02-20');
    await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }], { contactId: ana });
    expect(await due()).toEqual(['checkIn 02-15']);
    const undone = await deliverTo(ana);
    expect(await due()).toEqual([]);
    await shop.call('undoOrderStep', { params: undone });
    expect(await due()).toEqual(['checkIn 02-15']);
    await returnUnits(shop, await deliverTo(ana), 1);
    expect(await due()).toEqual(['checkIn 02-15']);
  });

  test('her settings move or stop them, and bring back none that is done', async () => {
    await deliverTo(ana);
    await settle({ thankYouDays: null, checkInDays: 5 });
    expect(await dueOn('02-05')).toEqual([]);
    expect(await dueOn('02-06')).toEqual(['checkIn 02-06']);
    await mark((await list())[0]!, { status: 'done' });
    await settle({ checkInDays: 4 });
    expect(await due()).toEqual([]);
  });

  test('each is done, skipped or put off once, and each can be taken back', async () => {
    await deliverTo(ana);
    await on('02-03');
    const [thanks] = await list();
    for (const status of ['done', 'done', 'skipped'] as const) {
      await mark(thanks!, { status });
      expect([await due(), await list({ view: 'closed' })]).toMatchObject([[], [{ id: thanks!.id, status }]]);
    }
    await mark(thanks!, { status: 'open' });
    expect([await list(), await list({ view: 'closed' })]).toEqual([[thanks], []]);

    await mark(thanks!, { status: 'open', putOffTo: '2026-02-10' });
    expect(await dueOn('02-09')).toEqual([]);
    expect(await list({ view: 'later' })).toMatchObject([{ dueOn: '2026-02-10' }, { kind: 'checkIn' }]);
    expect(await dueOn('02-10')).toEqual(['thankYou 02-10']);
    await mark(thanks!, { status: 'skipped' });
    expect(await dueOn('02-15')).toEqual(['checkIn 02-15']);

    await mark((await list())[0]!, { status: 'open', putOffTo: '2026-02-20' });
    await deliverTo(ana);
    expect(await dueOn('02-20')).toEqual(['thankYou 02-17']);
  });

  test('a merge keeps what is done, and nobody inactive or deleted is followed up', async () => {
    const [twin, bea, cy] = [await shop.contact('A. Ruiz'), await shop.contact('Bea'), await shop.contact('Cy')];
    for (const id of [twin, bea, cy]) await deliverTo(id);
    await on('02-03');
    await mark((await list({ contactId: twin }))[0]!, { status: 'done' });
    await shop.call('mergeContacts', { params: { id: ana }, body: { contactId: twin } });
    await change(bea, { status: 'inactive' });
    await shop.call('deleteContact', { params: { id: cy } });
    expect([await due(), (await shop.call('getHome')).followUpsDue]).toEqual([[], 0]);
    await on('02-15');
    expect(await list()).toMatchObject([{ contactId: ana, kind: 'checkIn' }]);
  });
});

test('C3: a birthday stays a week, February 29 falls on the 28th, and next year’s comes again', async () => {
  await change(ana, { birthday: '1980-02-29' });
  await shop.contact('Bea', { birthday: '03-01' });
  expect(await dueOn('02-27')).toEqual([]);
  expect(await dueOn('03-06')).toEqual(['birthday 03-01', 'birthday 02-28']);
  expect(await dueOn('03-07')).toEqual(['birthday 03-01']);
  await mark((await list())[0]!, { status: 'done' });
  vi.setSystemTime('2028-03-01T18:00:00Z');
  await shop.signIn();
  expect(await due()).toEqual(['birthday 03-01', 'birthday 02-29']);
});

test('C3: a date that she sets never lapses, and the list comes in pages', async () => {
  for (const day of ['05', '03', '04'])
    await shop.call('createFollowUp', { body: { contactId: ana, dueOn: `2026-02-${day}` } });
  for (const body of [{ dueOn: '2026-01-31' }, {}])
    expect((await shop.send('createFollowUp', { body: { contactId: ana, ...body } })).status).toBe(422);
  expect(await dueOn('09-01')).toEqual(['date 02-05', 'date 02-04', 'date 02-03']);
  const { nextCursor } = await shop.call('listFollowUps', { query: { limit: 2 } });
  expect(await list({ limit: 2, cursor: nextCursor! })).toMatchObject([{ dueOn: '2026-02-03' }]);
});

test('C3: what she asked for is due while it is in stock, once however often she asked', async () => {
  const productId = await shop.product({ name: 'Fig Candle' });
  for (const note of ['Two', null]) await shop.call('createFollowUp', { body: { contactId: ana, productId, note } });
  expect([await due(), await list({ view: 'later' })]).toMatchObject([[], [{ dueOn: null, note: 'Two' }]]);
  await shop.count(productId, 1);
  expect(await list()).toMatchObject([{ kind: 'backInStock', productName: 'Fig Candle', dueOn: '2026-02-01' }]);
  await shop.count(productId, 0);
  expect(await due()).toEqual([]);
  await shop.call('deleteProduct', { params: { id: productId } });
  expect(await list({ view: 'open' })).toEqual([]);
});

test('C3: what she asked for goes once she has ordered it, and is back if that is undone or she asks again', async () => {
  const productId = await shop.product({ qty: 9 });
  const lines = [{ productId, qty: 1 }];
  const ask = () => shop.call('createFollowUp', { body: { contactId: ana, productId } });
  await shop.pay(await shop.order(lines, { contactId: ana }));
  await on('02-02');
  await ask();
  await shop.sell(lines);
  const cart = await shop.order(lines, { contactId: ana });
  expect(await due()).toEqual(['backInStock 02-02']);
  await shop.pay(cart);
  expect([await due(), (await shop.call('getHome')).followUpsDue]).toEqual([[], 0]);
  await shop.call('cancelOrder', { params: { id: cart.id } });
  expect(await due()).toEqual(['backInStock 02-02']);
  await shop.pay(await shop.order(lines, { contactId: ana }));
  await on('02-03');
  await ask();
  expect(await due()).toEqual(['backInStock 02-03']);
});

describe('reminders', () => {
  const reminders = async () => (await shop.call('listReminders')).items.map(({ at, text }) => `${at} ${text}`);

  test('they ring at her hour, also once the clocks change, and go with what they are about', async () => {
    await on('03-01');
    await deliverTo(ana);
    await shop.call('createFollowUp', { body: { contactId: ana, dueOn: '2026-03-01' } });
    const party = await shop.call('createParty', { body: partyBody([ana], { startsAt: '2026-03-06T01:00:00Z' }) });
    const lines = [{ productId: await shop.product({ qty: 1 }), qty: 1 }];
    const invoice = await shop.call('createInvoice', { body: { contactId: ana, lines, dueDate: '2026-03-10' } });
    await shop.call('sendInvoice', { params: invoice });
    expect((await reminders()).map((line) => line.replace(/\s/g, ' '))).toEqual([
      '2026-03-01T15:00:00.000Z As of March 1, you had 1 follow-up for today.',
      '2026-03-03T15:00:00.000Z As of March 1, you had 2 follow-ups for today.',
      '2026-03-05T23:00:00.000Z As of March 1, Spring Party was set to start at 7:00 PM.',
      '2026-03-10T14:00:00.000Z As of March 1, Ana Ruiz had $20.00 to pay by today on invoice #2.',
      '2026-03-15T14:00:00.000Z As of March 1, you had 2 follow-ups for today.',
    ]);

    await shop.call('cancelParty', { params: party, body: {} });
    await shop.call('voidInvoice', { params: invoice });
    await settle({ reminderTime: '06:30', checkInDays: null });
    expect(await reminders()).toEqual(['2026-03-03T12:30:00.000Z As of March 1, you had 2 follow-ups for today.']);
    await settle({ remindersOn: false });
    expect(await reminders()).toEqual([]);
  });

  test('there are never more than an iPhone keeps', async () => {
    for (let day = 61; day >= 1; day--) {
      const startsAt = new Date(Date.now() + day * 86_400_000).toISOString();
      await shop.call('createParty', { body: partyBody([ana], { title: `Day ${day}`, startsAt }) });
    }
    const all = await reminders();
    expect([all.length, all.at(-1)]).toEqual([60, expect.stringContaining('Day 60')]);
  });
});
