import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import storage from './fixtures/storage-0.1.0.json';
import { renderScreen, wait } from './render-app';

/* What a phone holds after using a release. The fixture never changes: every later release must open it. */

beforeEach(() => AsyncStorage.multiSet(Object.entries(storage)));

test('the count queue of 0.1.0 is sent as it was stored, and its refused count is still shown', async () => {
  const move = { id: 'move', productId: 'balm', delta: 0, reason: 'adjust', kind: 'count', counted: 4 } as const;
  const blanks = { cause: null, note: null, refId: null, orderNumber: null, notice: null };
  const api = await renderScreen('Inventory', {
    answers: { addStockMove: { ...move, ...blanks, at: '2027-01-05T09:00:00.000Z' } },
  });
  await wait(1000);
  expect(api.callsTo('addStockMove')).toMatchObject([
    { idempotencyKey: 'key-1', body: { productId: 'balm', counted: 4, countedAt: '2027-01-05T09:00:00.000Z' } },
    { idempotencyKey: 'key-2', body: { productId: 'toner', counted: 0, countedAt: '2027-01-05T09:01:00.000Z' } },
  ]);
  expect(screen.getByText('Soap: count of 7 not applied')).toBeTruthy();
});

test('a draft of 0.1.0 opens with its customer, line and discount', async () => {
  const answers = { listProducts: onePage(sampleProduct()), listCoupons: onePage<never>() };
  await renderScreen('OrderBuilder', { params: { draftId: 'draft-1' }, answers });
  expect(screen.getAllByText(/Test Guest/)).not.toHaveLength(0);
  expect(screen.getAllByText('$55.00')).not.toHaveLength(0);
});
