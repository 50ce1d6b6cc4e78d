import { ApiError } from '@direct-sales/api-client';
import { FakeApi, onePage, sampleContact, sampleUser } from '@direct-sales/stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../test/render-app';
import { paidInCash, sampleLine, sampleOrder } from '../../test/sample-orders';
import { entriesDropped, holdForTap, release } from '..';
import { openStore } from '../store';
import { sendWaiting } from './sending';

const unpaid = sampleOrder([sampleLine({ unitCents: 10_000 })]);
const paid = paidInCash(unpaid);
const payment = paid.payments[0]!;
const params = { orderId: unpaid.id };
const answers = {
  listCards: onePage<never>(),
  getMerchant: { status: 'none', gatewayConnected: false, cardPageUrl: null, testPaymentsUrl: null } as const,
  getOrder: unpaid,
  payOrder: { payment, order: paid },
};
const failing = (status: number) => () => {
  throw new ApiError(status, { code: 'no', message: 'The server says no.' });
};

/** Records $100 in cash once `mishap` has befallen the server or the network. */
async function record(mishap: (api: FakeApi) => void): Promise<FakeApi> {
  const api = await renderScreen('Payment', { params, answers });
  await press(/Cash/);
  mishap(api);
  await press('Record payment');
  return api;
}

describe('a payment that is recorded as the network drops', () => {
  const cut = (api: FakeApi) => void (api.offline = true);

  test('is mentioned on every screen, outlives a restart, is sent once and says what it did', async () => {
    const api = await record(cut);
    screen.unmount();
    await renderScreen('Home', { api });
    expect(screen.getByText('No answer yet: Cash, $100.00')).toBeTruthy();

    api.offline = false;
    await wait(20_000);
    expect(api.callsTo('payOrder')).toMatchObject([{ body: { method: 'cash', amountCents: 10_000 } }]);
    expect(screen.getByText('It is on order #7. Do not take it again.')).toBeTruthy();
    await press('Dismiss');
    expect(screen.queryByText(/Cash, \$100/)).toBeNull();
  });

  test('is not handed to another account, and goes when she is back', async () => {
    const api = await record(cut);
    screen.unmount();
    api.offline = false;
    await renderScreen('Home', { api, user: { id: 'user-2' } });
    await wait(6000);
    expect(api.callsTo('payOrder')).toEqual([]);
    expect(screen.queryByText(/Cash, \$100/)).toBeNull();
    screen.unmount();
    await renderScreen('Home', { api });
    expect(api.callsTo('payOrder')).toHaveLength(1);
  });

  test('is not called paid where the card was declined', async () => {
    const api = await record(cut);
    screen.unmount();
    api.offline = false;
    await renderScreen('Home', {
      api,
      answers: { payOrder: { payment: { ...payment, status: 'failed' }, order: unpaid } },
    });
    expect(screen.getByText(/declined, and nothing was charged/)).toBeTruthy();
  });

  test('says why it was refused', async () => {
    const api = await record(cut);
    screen.unmount();
    api.offline = false;
    await renderScreen('Home', { api, answers: { payOrder: failing(409) } });
    expect(screen.getByText('Not saved: Cash, $100.00')).toBeTruthy();
    expect(screen.getByText('The server says no.')).toBeTruthy();
  });
});

test('while the server fails on a payment, no other can be taken, also after a restart, until she stops it', async () => {
  const api = await record((api) => api.answer({ payOrder: failing(500) }));
  screen.unmount();
  await renderScreen('Payment', { params, api });
  expect(screen.getByText('The server failed: Cash, $100.00')).toBeTruthy();
  expect(screen.queryByText(/You are offline/)).toBeNull();
  expect(screen.getByRole('button', { name: /^Cash/ })).toBeDisabled();
  await wait(5000);
  expect(api.callsTo('payOrder').length).toBeGreaterThan(2);
  expect(new Set(api.callsTo('payOrder').map((call) => call.idempotencyKey)).size).toBe(1);

  await press('Stop');
  await press('Stop sending');
  expect(screen.getByRole('button', { name: /^Cash/ })).toBeEnabled();
});

describe('an entry that waits for her tap', () => {
  const session = { token: 'token', serverUrl: 'http://server.test', user: sampleUser() };
  const open = (api: FakeApi) => openStore({ session, adapter: api.adapter, onExpired: jest.fn() });
  const hold = (key: string, name: string) => holdForTap('createContact', { body: { name } }, { key, group: 'test' });
  async function settled<Result>(work: Promise<Result>): Promise<Result> {
    await jest.advanceTimersByTimeAsync(50);
    return work;
  }

  test('can be corrected or dropped until then, and keeps its answer', async () => {
    const api = new FakeApi({ createContact: ({ body }) => sampleContact({ name: body.name }) });
    const first = await open(api);
    for (const [key, name] of ['a Maya', 'b Zoe', 'a Maya Chen'].map((text) => [text[0]!, text.slice(2)] as const))
      expect(await settled(first.dispatch(hold(key, name)))).toBe(true);
    first.dispatch(entriesDropped(['b']));
    await settled(first.dispatch(sendWaiting()));
    expect(api.calls).toEqual([]);

    const store = await open(api);
    api.losingAnswers = true;
    await settled(store.dispatch(release(['a', 'b'])));
    await settled(store.dispatch(hold('a', 'Too late')));
    api.losingAnswers = false;
    const restarted = await open(api);
    await settled(restarted.dispatch(sendWaiting()));
    expect(api.calls).toMatchObject(Array(2).fill({ idempotencyKey: 'a', body: { name: 'Maya Chen' } }));
    expect(restarted.getState().outbox.entries).toMatchObject([{ state: 'sent', answer: { name: 'Maya Chen' } }]);
  });

  test('is stored at the cost of the saved reads when the storage is full', async () => {
    const saved = 'account/user-1/reads/getHome/one/[[],[]]';
    await AsyncStorage.setItem(saved, JSON.stringify({ at: 1, value: {} }));
    const store = await open(new FakeApi());
    await jest.advanceTimersByTimeAsync(50);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
    expect(await settled(store.dispatch(hold('a', 'Maya')))).toBe(true);
    expect(await AsyncStorage.getItem(saved)).toBeNull();
    expect(await AsyncStorage.getItem('account/user-1/outbox')).toContain('Maya');
  });
});
