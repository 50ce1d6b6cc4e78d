import { FakeApi, onePage, sampleProduct, sampleUser } from '@direct-sales/stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import type { Count } from '../store/counts/slice';
import { openStore } from '../store/store';
import storage from './fixtures/storage-0.1.0.json';
import { renderScreen, wait } from './render-app';

/* What the running 0.1.0 app left in its storage. The fixture never changes: every later release must open it. */

const user = { id: '01a2eb40-41cc-71f4-9e64-65502e94601e' };
const BALM = '01a2eb40-41da-72dc-bc4b-8b622c8b442f';
const TONER = '01a2eb40-41ea-729a-95e1-46e1ae5ffec4';
const DRAFT = '9c6f08425c9837938b127968ab03d89f';

function stored(name: string) {
  const text = storage[(name.includes('/') ? name : `account/${user.id}/${name}`) as keyof typeof storage];
  const { _persist, version, ...fields } = JSON.parse(text) as Record<string, string>;
  return Object.fromEntries(Object.entries(fields).map(([field, json]) => [field, JSON.parse(json)]));
}

beforeEach(() => AsyncStorage.multiSet(Object.entries(storage)));

test('every slice of 0.1.0 opens whole, and again after it has been stored anew', async () => {
  const session = { token: 'token', serverUrl: 'http://server.test', user: sampleUser(user) };
  const { firstTry, ...draft } = stored('drafts').byId[DRAFT];
  const { waiting, replies, walk } = stored('countQueue');
  const asEntry = ({ key, productId, counted, countedAt }: Count) => ({
    key,
    request: { body: { productId, counted, countedAt } },
  });
  const { faceUnlockOffered: _, ...preferences } = stored('device/preferences');
  for (let opening = 0; opening < 2; opening += 1) {
    const store = await openStore({ session, onExpired: jest.fn(), adapter: new FakeApi().adapter });
    expect(store.getState()).toMatchObject({
      preferences: { ...preferences, faceUnlockOfferedTo: [] },
      drafts: { byId: { [DRAFT]: draft } },
      counts: { walk },
      outbox: {
        entries: [
          ...replies.map((count: Count) => ({ ...asEntry(count), state: 'refused' })),
          ...waiting.map((count: Count) => ({ ...asEntry(count), state: 'waiting' })),
          { key: firstTry.key, name: 'createOrder', request: { body: firstTry.body }, state: 'waiting' },
        ],
      },
      leftOut: stored('leftOut'),
    });
    await jest.advanceTimersByTimeAsync(50);
  }
});

test('the count queue of 0.1.0 is sent as it was stored, and its refused count is still shown', async () => {
  const move = { id: 'move', productId: BALM, delta: 0, reason: 'adjust', kind: 'count', counted: 4 } as const;
  const blanks = { cause: null, note: null, refId: null, loanId: null, orderNumber: null, notice: null };
  const api = await renderScreen('Inventory', {
    user,
    answers: {
      addStockMove: {
        ...move,
        ...blanks,
        entry: 'count',
        valueCents: 0,
        costCents: 0,
        contactId: null,
        partyId: null,
        at: '2027-01-05T09:00:00.000Z',
      },
    },
  });
  await wait(1000);
  expect(api.callsTo('addStockMove')).toMatchObject([
    {
      idempotencyKey: 'cc91177ddb7f89e73163b57f9fc81825',
      body: { productId: BALM, counted: 4, countedAt: '2027-01-06T13:46:47.676Z' },
    },
    {
      idempotencyKey: '1f132551a1a3cf9c6b08288dccf8f526',
      body: { productId: TONER, counted: 0, countedAt: '2027-01-06T13:46:49.336Z' },
    },
  ]);
  expect(screen.getByText('Soap: count of 7 not applied')).toBeTruthy();
});

test('a draft of 0.1.0 opens with its customer, line and discount', async () => {
  const products = [sampleProduct({ id: BALM }), sampleProduct({ id: '01a2eb40-4215-71ae-9ba3-d7e21629f979' })];
  const answers = { listProducts: onePage(...products), listCoupons: onePage<never>() };
  await renderScreen('OrderBuilder', { user, params: { draftId: DRAFT }, answers });
  expect(screen.getAllByText(/Maya Chen/)).not.toHaveLength(0);
  expect(screen.getAllByText('$55.00')).not.toHaveLength(0);
});
