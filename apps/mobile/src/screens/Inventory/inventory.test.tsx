import { ApiError } from '@direct-sales/api-client';
import type { InventoryItem, StockMove } from '@direct-sales/contract';
import { onePage, sampleProduct, type FakeAnswers, type FakeApi } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { files } from '../../device/files';
import { press, renderScreen, type, wait } from '../../test/render-app';

const balm: InventoryItem = {
  ...sampleProduct(),
  ...{ productId: 'balm', costCents: 1000, qty: 2, minQty: 3, held: 0, incoming: 1, owed: 0, inCart: 0 },
  ...{ setAside: 0, handedOver: 0, needsCost: false, updatedAt: '2026-03-02T15:00:00.000Z' },
};
const toner = { ...balm, productId: 'toner', name: 'Toner', qty: 9, incoming: 0 };
const move: StockMove & { notice: null } = {
  ...{ id: 'move-1', productId: 'balm', delta: 2, reason: 'adjust', kind: 'count', cause: null, counted: 2 },
  ...{ note: null, refId: null, orderNumber: null, at: balm.updatedAt, notice: null },
  ...{ entry: 'count', valueCents: 2000, costCents: 1000, loanId: null, contactId: null, partyId: null },
};
const answers: FakeAnswers = {
  listInventory: onePage(balm, toner),
  getInventoryItem: balm,
  listStockMoves: onePage({ ...move, balance: 2, contactName: null, partyTitle: null }),
  getItemInsight: {
    ...{ soldUnits: 8, days: 28, deliveryDays: 7, deliveriesMeasured: 1, weeksOfCover: 1 },
    suggestion: { minQty: 6, coverDays: 14, expectedUnits: 4, spareUnits: 2 },
    levels: [{ date: '2026-03-02', qty: 2 }],
  },
  addStockMove: move,
};

const sentFor = (api: FakeApi) => api.callsTo('addStockMove').map(({ body }) => (body as StockMove).productId);

function failingForBalm(status: number): FakeAnswers {
  return {
    addStockMove({ body }) {
      if (body.productId === 'balm') throw new ApiError(status, { code: 'no', message: 'The server says no.' });
      return move;
    },
  };
}

async function countBoth(): Promise<void> {
  await press('Count the shelf');
  await press('Rose lip balm matches');
  await press('Toner matches');
  await press('Review differences');
  await press('Save all');
  await wait(500);
}

test('an item opens from the list with its history and a suggested minimum', async () => {
  await renderScreen('Inventory', { answers });
  expect(screen.getByText('1 coming')).toBeTruthy();
  await press(/^Rose lip balm/);
  expect(screen.getByText('Counted 2')).toBeTruthy();
  expect(screen.getByText(/your deliveries take 7 days, stock must last 14 days: 4 units, plus 2 spare/)).toBeTruthy();
});

test('a refused count is shown until she dismisses it, and does not block the next', async () => {
  const api = await renderScreen('Inventory', { answers: { ...answers, ...failingForBalm(409) } });
  await countBoth();
  await wait(20_000);
  expect(sentFor(api)).toEqual(['balm', 'toner']);
  expect(screen.getByText('Rose lip balm: count of 2 not applied')).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByText(/not applied/)).toBeNull();
});

test('a count that fails on the server lets others pass, and is sent again just as it was', async () => {
  const api = await renderScreen('Inventory', { answers: { ...answers, ...failingForBalm(500) } });
  await countBoth();
  expect(screen.getAllByText('Count waiting')).toHaveLength(1);
  expect(screen.getByText('2 counts saved on this phone, and not sent yet')).toBeTruthy();
  expect(screen.getByText(/^1 count waiting to be sent. The server failed/)).toBeTruthy();
  api.answer({ addStockMove: { ...move, notice: 'Order #4 is now open-order.' } });
  await wait(5000);

  expect(sentFor(api).slice(0, 3)).toEqual(['balm', 'toner', 'balm']);
  const calls = api.callsTo('addStockMove');
  expect(calls.at(-1)).toEqual(calls[0]);
  expect(screen.queryByText('Count waiting')).toBeNull();
  expect(screen.getByText(/^Order #4 is now open-order/)).toBeTruthy();
});

test('a 401 keeps the queue for that account, and for no other', async () => {
  const api = await renderScreen('Inventory', { answers: { ...answers, ...failingForBalm(401) } });
  await countBoth();
  screen.unmount();
  expect(sentFor(api)).toEqual(['balm']);

  const other = await renderScreen('Inventory', { answers, user: { id: 'user-2' } });
  screen.unmount();
  expect(sentFor(other)).toEqual([]);
  expect(sentFor(await renderScreen('Inventory', { answers }))).toEqual(['balm', 'toner']);
});

test('a second code on the package does not close the count that the first has opened', async () => {
  const api = await renderScreen('CountMode', {
    answers: {
      ...answers,
      listProducts: ({ query }) => (query?.code === 'BALM' ? onePage(sampleProduct()) : onePage()),
    },
  });
  await press('Scan a barcode');
  for (const [code, delayMs] of [
    ['BALM', 500],
    ['QR', 2000],
  ] as const) {
    api.delayMs = delayMs;
    type('Barcode or SKU', code);
    await press('Look up');
    api.delayMs = 0;
  }
  await wait(1000);
  expect(await screen.findByText('Matches the 2 expected')).toBeTruthy();
  await wait(2000);
  expect(screen.getByText('Matches the 2 expected')).toBeTruthy();
});

test('after a picture error, a new product takes the stock fields as she last typed them', async () => {
  const product = sampleProduct();
  const picture = { uri: 'file://balm.jpg', name: 'balm.jpg', size: 1, read: async () => new ArrayBuffer(1) };
  jest.spyOn(files, 'pickMedia').mockResolvedValue(picture as never);
  const answers = {
    createProduct: product,
    updateProduct: product,
    setProductPicture: (): never => {
      throw new ApiError(422, { code: 'invalid', message: 'That is no picture.' });
    },
    setMinimum: balm,
    addStockMove: move,
  };
  const api = await renderScreen('ProductEditor', { answers });
  for (const [label, text] of Object.entries({
    Name: 'Balm',
    SKU: 'B',
    Price: '20',
    'In stock now': '5',
    Minimum: '3',
  }))
    type(label, text);
  await press('Add a picture');
  await press('Save');
  type('In stock now', '0');
  type('Minimum', '');
  await press('Save');
  await wait(1000);
  expect(api.callsTo('setMinimum').map(({ body }) => body)).toEqual([{ minQty: 3 }, { minQty: 0 }]);
  expect(api.callsTo('addStockMove').map(({ body }) => body)).toMatchObject([{ counted: 5 }, { counted: 0 }]);
});
