import { ApiError } from '@direct-sales/api-client';
import { sampleChanges, sampleContact, sampleLevel, sampleProduct, type FakeApi } from '@direct-sales/stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { entriesDropped, holdForTap, release, useAppDispatch, usePages } from '..';
import { CopyUpkeep } from '../../services/CopyUpkeep';
import { press, renderPart, renderScreen, type, wait } from '../../test/render-app';
import { sampleOrder } from '../../test/sample-orders';
import type { AppDispatch } from '../thunk';

jest.mock('../../device/Scanner', () => jest.requireActual('../../device/Scanner.web'));

const balm = sampleProduct({ id: 'balm' });
const filler = Array.from({ length: 1200 }, (_, index) =>
  sampleProduct({ id: `filler-${index}`, sku: `F${index}`, name: `Soap ${index}` }),
);
const last = sampleProduct({ id: 'last', sku: 'Z-1', name: 'Zinc crème', barcode: '0123456789012' });
const nothingNew = () => ({ ...sampleChanges(), reset: false });

async function comeBack() {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, changed]) => changed('active')));
  await wait();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

/** Syncs, and starts the app again with no signal. */
async function restartOffline(
  name: 'Catalog' | 'Inventory',
  listChanges: ReturnType<typeof sampleChanges>,
): Promise<FakeApi> {
  const api = await renderScreen('Home', { answers: { listChanges } });
  screen.unmount();
  api.offline = true;
  return renderScreen(name, { api });
}

test('with no signal, search and scanning reach past the first thousand products', async () => {
  await restartOffline('Catalog', sampleChanges({ products: [...filler, last] }));
  type('Search the catalog', 'creme');
  await wait(300);
  expect(screen.getByText('Zinc crème')).toBeTruthy();
  await press('Scan a barcode');
  type('Barcode or SKU', '123456789012');
  await press('Look up');
  expect(screen.getByRole('heading', { name: 'Product' })).toBeTruthy();
});

test('online too, a search asks the server nothing', async () => {
  const api = await renderScreen('Contacts', {
    answers: { listChanges: sampleChanges({ contacts: [sampleContact()] }) },
  });
  const before = api.calls.length;
  type('Search contacts', 'zoe');
  await wait(300);
  expect(screen.getByText('Nothing matches')).toBeTruthy();
  expect(api.calls).toHaveLength(before);
});

test('only what has changed is asked for, and a deleted product stays gone', async () => {
  const first = sampleChanges({ products: [balm, last] });
  const api = await renderScreen('Catalog', { answers: { listChanges: first } });
  const next = nothingNew();
  api.answer({ listChanges: { ...next, removed: { ...next.removed, products: ['last'], stock: ['last'] } } });
  await comeBack();
  expect(api.callsTo('listChanges').at(-1)?.query).toEqual({ since: first.cursor });

  screen.unmount();
  api.offline = true;
  await renderScreen('Catalog', { api });
  expect(screen.getByText(balm.name)).toBeTruthy();
  expect(screen.queryByText(last.name)).toBeNull();
});

test('Low and Out take in a count that waits', async () => {
  await restartOffline(
    'Inventory',
    sampleChanges({ products: [balm, last], stock: [sampleLevel({ productId: 'balm', minQty: 3 })] }),
  );
  await press(/^Rose lip balm/);
  await press('Count');
  await press('0');
  await press(/^Save/);
  await press('Back');
  await wait(1000);
  for (const filter of [/^Low/, /^Out/]) {
    fireEvent.press(screen.getByRole('tab', { name: filter }));
    await wait();
    expect(screen.getByText(balm.name)).toBeTruthy();
    expect(screen.queryByText(last.name)).toBeNull();
  }
});

test('a ready sale lowers what is available until the copy has it, and a dropped one gives it back', async () => {
  const components = [{ productId: 'balm', qty: 2 }];
  const set = sampleProduct({ id: 'set', name: 'Set', source: 'bundle', components });
  let available: unknown;
  let dispatch!: AppDispatch;
  function Part() {
    [available, dispatch] = [usePages('listProducts').data?.map((row) => row.available), useAppDispatch()];
    return <CopyUpkeep />;
  }
  const sell = async (key: string, productId: string, qty: number) => {
    const takes = [{ productId, qty }];
    act(() => void dispatch(holdForTap('recordSale', { body: { lines: takes } }, { key, group: 'sales', takes })));
    await wait();
  };
  const api = await renderPart(Part, { answers: { listChanges: sampleChanges({ products: [balm, set] }) } });
  expect(available).toEqual([5, 2]);
  await sell('a', 'set', 1);
  expect(available).toEqual([3, 1]);
  await sell('b', 'balm', 4);
  expect(available).toEqual([0, 0]);
  act(() => void dispatch(entriesDropped(['b'])));
  expect(available).toEqual([3, 1]);

  const listChanges = { ...nothingNew(), stock: [sampleLevel({ productId: 'balm', qty: 3 })] };
  api.answer({ recordSale: { order: sampleOrder([]), notices: [] }, listChanges });
  api.delayMs = 1000;
  act(() => void dispatch(release(['a'])));
  for (let half = 0; half < 8; half += 1) {
    await wait(500);
    expect(available).toEqual([3, 1]);
  }
});

test('the copy is wiped by a 401, and by another account’s signing in', async () => {
  const copyKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/copy/'));
  const api = await renderScreen('Home', { answers: { listChanges: sampleChanges({ products: [balm] }) } });
  screen.unmount();
  await renderScreen('Home', { api, user: { id: 'user-2' } });
  expect(new Set((await copyKeys()).map((key) => key.split('/')[1]))).toEqual(new Set(['user-2']));
  api.refusing = new ApiError(401, { code: 'unauthorized', message: 'Sign in again.' });
  await comeBack();
  expect(await copyKeys()).toEqual([]);
});
