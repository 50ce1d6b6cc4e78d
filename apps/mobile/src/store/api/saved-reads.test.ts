import AsyncStorage from '@react-native-async-storage/async-storage';
import { SavedReads } from './saved-reads';

beforeEach(() => AsyncStorage.clear());

test('the oldest copies make room, on disk too', async () => {
  const saved = await SavedReads.open('a');
  for (let n = 0; n < 10; n += 1) saved.put(`getHome/${n}`, 'x'.repeat(300_000));

  const reopened = await SavedReads.open('a');
  expect([5, 6, 9].map((n) => reopened.get(`getHome/${n}`) !== undefined)).toEqual([false, true, true]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(4);
});

test('a list too large for one key keeps its first pages', async () => {
  const saved = await SavedReads.open('a');
  const pages = ['1', '2', '3', '4'].map((id) => ({ items: [{ id, note: 'é'.repeat(75_000) }], nextCursor: id }));
  saved.putPages('listContacts/pages', pages);
  expect(saved.rowsOf('listContacts')).toMatchObject([{ id: '1' }, { id: '2' }]);
});

test('an answer that arrives after sign-out is not saved', async () => {
  const saved = await SavedReads.open('a');
  await saved.wipe();
  saved.put('getHome/one', {});
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
