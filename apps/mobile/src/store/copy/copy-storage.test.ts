import { sampleChanges, sampleContact, sampleLevel, sampleProduct } from '@direct-sales/stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { EMPTY_COPY, withChanges, type Copy } from './copy';
import { CopyStorage } from './copy-storage';

let seed = 1;
const below = (limit: number) => (seed = (seed * 48271) % 2147483647) % limit;
const letters = (count: number, from: string) => Array.from({ length: count }, () => from[below(from.length)]).join('');
const hex = (count: number) => letters(count, '0123456789abcdef');
const id = (index: number) => `01a2eb40-${(index >> 4).toString(16)}-7${hex(3)}-${hex(4)}-${hex(12)}`;
const WORDS = Array.from({ length: 2000 }, () => letters(3 + below(6), 'aeioubcdfglmnprst'));
const words = (count: number) => Array.from({ length: count }, () => WORDS[below(WORDS.length)]).join(' ');

const products = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    sampleProduct({
      ...{ id: id(index), sku: letters(7, '0123456789'), name: words(4), barcode: letters(12, '0123456789') },
      ...{
        description: 'Long. '.repeat(100),
        priceCents: below(10_000),
        wholesaleCents: below(5000),
        available: below(40),
      },
    }),
  );
const change = (copy: Copy, changes: Parameters<typeof sampleChanges>[0]) =>
  withChanges(copy, { ...sampleChanges(changes), reset: false });
const onFull = jest.fn();
const open = () => new CopyStorage(AsyncStorage, 'copy/', onFull);
const setItem = jest.mocked(AsyncStorage.setItem);

beforeEach(() => {
  onFull.mockClear();
  return AsyncStorage.clear();
});

test('20,000 products and 5,000 contacts take under 3 MB, and a stock change rewrites one small part', async () => {
  const catalog = products(20_000);
  const contacts = Array.from({ length: 5000 }, (_, index) =>
    sampleContact({
      ...{ id: id(index), name: `Zoë ${words(2)}`, email: `${words(1)}@example.com`, phone: letters(10, '0123456789') },
      ...{ address: words(6), note: words(below(12)) },
    }),
  );
  const copy = change(EMPTY_COPY, { products: catalog, contacts });
  const storage = open();
  await storage.save(copy);
  const sizes = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, text]) => text!.length);
  expect(Math.max(...sizes)).toBeLessThan(100_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3_000_000);

  setItem.mockClear();
  const productId = catalog[7]!.id;
  await storage.save(change(copy, { stock: [sampleLevel({ productId, qty: 99 })] }));
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([expect.stringMatching(/^copy\/stock\//), 'copy/head']);

  const { tables, whole } = await open().load();
  expect(whole).toBe(true);
  expect(tables.stock.get(productId)?.qty).toBe(99);
  expect(tables.contacts.get(contacts[4999]!.id)).toEqual(contacts[4999]);
  expect(tables.products.search([], Infinity, (row) => row)).toHaveLength(20_000);
});

test('a tab that is behind does not leave its old rows under a newer cursor', async () => {
  const [a, b] = [sampleContact({ id: 'a' }), sampleProduct({ id: 'b' })];
  const old = change(EMPTY_COPY, { contacts: [a] });
  const renamed = change(old, { contacts: [{ ...a, name: 'Renamed' }] });
  const [ahead, behind] = [open(), open()];
  await ahead.save(renamed);
  await behind.save(old);
  await ahead.save(change(renamed, { products: [b] }));
  expect((await open().load()).tables.contacts.get('a')?.name).toBe('Renamed');
});

test('a copy that does not fit leaves nothing behind, and says so once', async () => {
  const storage = open();
  const copy = change(EMPTY_COPY, { products: products(3) });
  await storage.save(copy);
  setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  await storage.save(change(copy, { products: products(3) }));
  await storage.save(change(copy, { products: products(3) }));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(onFull).toHaveBeenCalledTimes(1);
});

test.each([
  ['damaged', 'copy/stock/0', 'not packed'],
  ['of another release', 'copy/head', JSON.stringify({ shape: 1, cursor: 'x', whole: true })],
])('a copy that is %s is fetched afresh', async (_, key, text) => {
  await open().save(change(EMPTY_COPY, { products: products(3) }));
  await AsyncStorage.setItem(key, text);
  expect(await open().load()).toBe(EMPTY_COPY);
});
