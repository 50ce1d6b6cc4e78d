import { ApiError } from '@direct-sales/api-client';
import { FakeApi, onePage, sampleChanges, sampleContact, sampleHome, sampleUser } from '@direct-sales/stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useAppNavigation } from '../navigation/hooks';
import { press, renderPart, renderScreen, type, wait } from '../test/render-app';
import { sampleOrder } from '../test/sample-orders';
import { markStale, useAppDispatch, usePages, type Pages } from '.';
import type { AppDispatch } from './thunk';

const maya = sampleContact();
const answers = { listContacts: onePage(maya, sampleContact({ id: 'contact-2', name: 'Zoë Park' })) };
const OFFLINE = /You are offline/;

describe('reading', () => {
  test('a restart with no connection shows the saved list under the banner, and recovers by itself', async () => {
    const api = await renderScreen('Contacts', { answers });
    screen.unmount();
    api.offline = true;
    await renderScreen('Contacts', { api });
    expect(screen.getByText('Maya Chen')).toBeTruthy();
    expect(screen.getByText(OFFLINE)).toBeTruthy();

    api.answer({ listContacts: onePage(sampleContact({ name: 'Maya Ortiz' })) });
    api.offline = false;
    await wait(2100);
    expect(await screen.findByText('Maya Ortiz')).toBeTruthy();
    expect(screen.queryByText(OFFLINE)).toBeNull();
  });

  test('a slow server gets the saved list at once, and the banner after 10 s', async () => {
    const api = await renderScreen('Contacts', { answers });
    screen.unmount();
    api.delayMs = 60_000;
    await renderScreen('Contacts', { api });
    expect(screen.getByText('Maya Chen')).toBeTruthy();
    await wait(9500);
    expect(screen.queryByText(OFFLINE)).toBeNull();
    await wait(600);
    expect(screen.getByText(OFFLINE)).toBeTruthy();
  });

  test('an offline search looks through the phone’s copy', async () => {
    const listChanges = sampleChanges({ contacts: answers.listContacts.items });
    const api = await renderScreen('Contacts', { answers: { listChanges } });
    api.offline = true;
    type('Search contacts', 'zoe');
    await wait(200);
    await wait();
    expect(screen.getByText('Zoë Park')).toBeTruthy();
    expect(screen.queryByText('Maya Chen')).toBeNull();
  });

  test('a list that was covered during a write comes back with as many pages as she had scrolled through', async () => {
    let pages!: Pages<{ id: string }>;
    let navigation!: ReturnType<typeof useAppNavigation>;
    let dispatch!: AppDispatch;
    function Part() {
      [pages, navigation, dispatch] = [usePages('listOrders'), useAppNavigation(), useAppDispatch()];
      return <></>;
    }
    const listOrders = ({ query }: { query?: { cursor?: string } }) => ({
      items: [sampleOrder([], { id: query?.cursor ?? 'first' })],
      nextCursor: query?.cursor ? null : 'second',
    });
    const api = await renderPart(Part, { answers: { listOrders } });
    const first = navigation;
    pages.loadMore();
    await wait();
    act(() => first.dispatch(StackActions.push('Cover')));
    await wait(1000);
    act(() => void dispatch(markStale()));
    await wait();
    expect(api.callsTo('listOrders')).toHaveLength(2);

    act(() => first.dispatch({ ...StackActions.pop(), source: undefined }));
    await wait(1000);
    expect(api.callsTo('listOrders')).toHaveLength(4);
    expect(pages.data?.map(({ id }) => id)).toEqual(['first', 'second']);
  });

  test('a saved answer whose shape is not today’s is passed over', async () => {
    const value = { lowStock: 7 };
    await AsyncStorage.setItem('account/user-1/reads/getHome/one/[[],[]]', JSON.stringify({ at: 1, value }));
    const api = new FakeApi();
    api.offline = true;
    await renderScreen('Home', { api });
    expect(screen.queryByRole('button', { name: 'Low stock, 7' })).toBeNull();
  });

  test('another account never sees the saved list', async () => {
    const api = await renderScreen('Contacts', { answers });
    screen.unmount();
    api.offline = true;
    await renderScreen('Contacts', { api, user: { id: 'user-2' } });
    expect(screen.getByText('No copy on this phone')).toBeTruthy();
    expect(screen.queryByText('Maya Chen')).toBeNull();
  });

  test('a 401 returns to Sign in and wipes the saved reads, but not the queue', async () => {
    const api = await renderScreen('Contacts', { answers });
    api.refusing = new ApiError(401, { code: 'unauthorized', message: 'Sign in again.' });
    type('Search contacts', 'm');
    await wait(200);
    expect(await screen.findByText(/Your session has ended/)).toBeTruthy();

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes('/reads/'))).toEqual([]);
    expect(keys).toContain(`account/${sampleUser().id}/outbox`);
  });
});

describe('writing', () => {
  async function fillInContact() {
    const api = await renderScreen('ContactEditor', { answers: { createContact: maya, getContact: maya } });
    type('Name', 'Maya Chen');
    return api;
  }

  test('a write whose answer is lost goes again by itself under the same key, and its screen goes on', async () => {
    const api = await fillInContact();
    api.losingAnswers = true;
    await press('Save');
    expect(screen.getByText('No answer yet: Add a contact')).toBeTruthy();
    api.losingAnswers = false;
    await wait(2100);
    await wait();

    const [first, ...retries] = api.callsTo('createContact');
    expect(first?.idempotencyKey).toEqual(expect.any(String));
    expect(retries).toEqual([first]);
    expect(screen.getByRole('heading', { name: 'Maya Chen' })).toBeTruthy();
    expect(screen.queryByText(/Add a contact/)).toBeNull();
  });

  test('a write after a refusal has a key of its own', async () => {
    const api = await fillInContact();
    api.refusing = new ApiError(409, { code: 'no', message: 'No.' });
    await press('Save');
    api.refusing = null;
    await press('Save');
    expect(new Set(api.callsTo('createContact').map((call) => call.idempotencyKey)).size).toBe(2);
  });

  test('a double tap sends once', async () => {
    const api = await fillInContact();
    api.delayMs = 500;
    const save = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(save);
    fireEvent.press(save);
    await wait(1000);
    expect(api.callsTo('createContact')).toHaveLength(1);
  });

  test('while offline nothing is sent, she is told, and her text stays', async () => {
    const api = await fillInContact();
    api.offline = true;
    act(() => jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({} as never));
    await wait();
    api.offline = false;
    await press('Save');
    expect(screen.getByText(/nothing was sent/)).toBeTruthy();
    expect(screen.getByDisplayValue('Maya Chen')).toBeTruthy();
    expect(api.callsTo('createContact')).toEqual([]);
  });

  test('a covered screen is fetched again only when it comes back into view', async () => {
    const api = await fillInContact();
    api.answer({ getHome: sampleHome({ lowStock: 7 }) });
    const before = api.callsTo('getHome').length;
    await press('Save');
    await wait(1000);
    expect(api.callsTo('getHome')).toHaveLength(before);

    await press('Back');
    expect(await screen.findByRole('button', { name: 'Low stock, 7' })).toBeTruthy();
    expect(api.callsTo('getHome')).toHaveLength(before + 1);
  });
});
