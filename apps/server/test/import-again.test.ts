import { describe, expect, test } from 'vitest';
import { importSharedCatalog } from '../src/services/imports/operator';
import { edited, exportOf, importFile, inventoryOf, preview, productsOf } from './support/importing';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
const importing =
  (shop: Shop) =>
  (file: string | Buffer, choices = {}) =>
    importFile(shop, 'products', file, choices);

async function withSheet(file: string) {
  const shop = await openShop(server);
  const load = importing(shop);
  await load(file);
  const { productId } = (await inventoryOf(shop))[0]!;
  return {
    shop,
    load,
    productId,
    item: () => shop.item(productId),
    sell: (qty: number) => shop.sell([{ productId, qty }]),
  };
}

describe('R5: her own sheet is compared with its last import', () => {
  const sheet = (price: number, qty: number) => `SKU,Name,Price,Qty,Min\nA,Balm,${price},${qty},1`;

  test('import 10, sell 3, mend the price: 7 stay. Change the cell to 12, and it is 12', async () => {
    const { shop, load, productId, item, sell } = await withSheet(sheet(5, 10));
    await sell(3);
    await shop.call('setMinimum', { params: { productId }, body: { minQty: 4 } });
    const { rows, questions } = await load(sheet(6, 10));
    expect(rows[0]?.detail).toContain('Not applied, as you have not changed it in the file: On hand 7 → 10');
    expect(questions).toEqual(['everyCell']);
    expect(await item()).toMatchObject({ qty: 7, minQty: 4, priceCents: 600 });
    await load(sheet(6, 12));
    await sell(1);
    expect(await item()).toMatchObject({ qty: 11 });
    await load(sheet(6, 12), { everyCell: true });
    expect(await item()).toMatchObject({ qty: 12, minQty: 1 });
  });

  test('also after a file that changed nothing, a new column, or another sheet in between', async () => {
    const { load, item, sell } = await withSheet(sheet(5, 10));
    await sell(3);
    await load(sheet(5, 7));
    await sell(2);
    await load('SKU,Qty,Shelf\nA,7,top');
    expect(await item()).toMatchObject({ qty: 5 });
    await load('SKU,Count\nA,20');
    await load(sheet(5, 7));
    expect(await item()).toMatchObject({ qty: 20 });
  });
});

describe('R5: a row of our export carries the figures that it was written with', () => {
  const FILE = 'SKU,Name,Shade,Price,Cost,Qty\n007,Gloss,Pink,5,2,10';

  test('export, sell 4, receive 20, change the price: both stock changes stay', async () => {
    const { shop, load, productId, item, sell } = await withSheet(FILE);
    const file = await exportOf(shop, 'inventory');
    await sell(4);
    await shop.call('addToWholesaleCart', { body: { productId, qty: 20 } });
    await shop.receive(await shop.call('checkOutWholesaleCart', { body: {} }), productId, 20);
    await shop.call('updateProduct', { params: { id: productId }, body: { category: 'Lips', wholesaleCents: 300 } });
    const result = await load(edited(file, (row) => ({ ...row, Price: '6' })));
    expect(result.columns.filter(({ unread }) => unread)).toEqual([]);
    expect(await item()).toMatchObject({ qty: 26, priceCents: 600, category: 'Lips' });
    expect(await productsOf(shop)).toMatchObject([{ wholesaleCents: 300 }]);
  });

  test('an edited quantity counts once, and again in a later export', async () => {
    const { shop, load, item, sell } = await withSheet(FILE);
    const counted = async () => edited(await exportOf(shop, 'inventory'), (row) => ({ ...row, 'On hand': 12 }));
    const file = await counted();
    await load(file);
    await sell(2);
    await load(file);
    expect(await item()).toMatchObject({ qty: 10 });
    await load(await counted());
    expect(await item()).toMatchObject({ qty: 12 });
  });

  test('a row updates its own product, a copied row is a new one, and a deleted one stays deleted', async () => {
    const { shop, load, productId } = await withSheet(`${FILE}\nB,Oil,,9,,\nC,Wax,,9,,`);
    const file = edited(await exportOf(shop, 'inventory'), (row) => {
      if (row.SKU === 'C') return { ...row, SKU: 'G-1' };
      return row.SKU === '007'
        ? [
            { ...row, SKU: 'G-1', Variant: 'Rose' },
            { ...row, SKU: 'G-2', Name: 'Gloss', Variant: 'Nude' },
          ]
        : row;
    });
    await shop.call('deleteProduct', { params: { id: (await productsOf(shop))[1]!.id } });
    expect((await load(file)).problems).toEqual([{ row: 5, message: expect.stringContaining('already has the SKU') }]);
    expect(await productsOf(shop)).toMatchObject([
      { sku: 'G-2', name: 'Gloss - Nude', available: 10 },
      { id: productId, sku: 'G-1', name: 'Gloss - Rose', available: 10 },
      { sku: 'C' },
    ]);
  });

  test('an export with no check codes, as 0.1.0 wrote them, leaves quantities alone', async () => {
    const { shop, load, item, sell } = await withSheet(FILE);
    await shop.count((await item()).productId, 9);
    const file = edited(await exportOf(shop, 'inventory'), ({ 'Check code': _, 'Product ID': __, ...row }) => row);
    await sell(4);
    expect((await load(file)).notes).toContainEqual(expect.stringContaining('no Check code'));
    expect(await item()).toMatchObject({ qty: 5 });
  });

  test('it loads whole into another account, bundles too, and S13: a cost goes on following her discount', async () => {
    const { shop, load, productId } = await withSheet(`${FILE}\n,Oil,,20,,3`);
    const oil = (await productsOf(shop))[1]!.id;
    await shop.call('updateSettings', { body: { wholesaleDiscountPercent: 50 } });
    await shop.call('setMinimum', { params: { productId }, body: { minQty: 2, costCents: 250 } });
    const components = [
      { productId, qty: 2 },
      { productId: oil, qty: 1 },
    ];
    await shop.call('createProduct', { body: { source: 'bundle', name: 'Duo', priceCents: 2500, components } });
    const file = await exportOf(shop, 'inventory');
    await load(edited(file, (row) => (row.Name === 'Oil' ? { ...row, Price: 22 } : row)));
    expect((await productsOf(shop))[2]).toMatchObject({ wholesaleCents: 1100, costFromDiscount: true });

    const other = await openShop(server);
    await other.product({ sku: undefined, name: 'Zest' });
    expect(await importing(other)(file)).toMatchObject({ created: 3, problems: [] });
    await other.sell([{ productId, qty: 1 }]);
    expect(await importing(other)(file)).toMatchObject({ created: 0, updated: 0 });
    expect(await other.item(productId)).toMatchObject({ qty: 9, minQty: 2, costCents: 250, variant: 'Pink' });
    expect(await productsOf(other)).toMatchObject([
      { name: 'Duo', components },
      {},
      { wholesaleCents: null },
      { name: 'Zest' },
    ]);

    await load(edited(file, (row) => (row.Name === 'Duo' ? { ...row, 'Bundle items': '3 x 007' } : row)));
    expect((await productsOf(shop))[0]?.components).toEqual([{ productId, qty: 3 }]);
  });
});

test.each([
  ['a mended SKU', 'SKU,Name,Price\nA1,Tee,5', 'SKU,Name,Price\nA-1,Tee,5', { sku: 'A-1' }],
  ['a new Size column', 'Name,Price\nTee,5', 'Name,Size,Price\nTee,M,5', { name: 'Tee - M' }],
  [
    'a size beside the shade',
    'Name,Color,Price\nTee,Red,5',
    'Name,Size,Color,Price\nTee,M,Red,5',
    { variant: 'M / Red' },
  ],
  ['a dropped Size column', 'Name,Size,Price\nTee,M,5', 'Name,Price\nTee,6', { priceCents: 600 }],
])('%s doubles nothing, and she says whether it is the same product', async (_, first, second, expected) => {
  const { shop, load, productId } = await withSheet(first);
  expect(await load(second)).toMatchObject({ created: 0, failed: 1, questions: ['lookAlikes'], missingIds: [] });
  const { id } = await preview(shop, 'products', second);
  const apart = await shop.call('correctImport', { params: { id }, body: { rows: { 2: 'separate' } } });
  expect(apart.counts).toMatchObject({ created: 1 });
  await load(second, { lookAlikes: 'join' });
  expect(await productsOf(shop)).toMatchObject([{ id: productId, ...expected }]);
});

test('a new season’s list names the company’s products that it no longer has', async () => {
  const { shop, load, productId } = await withSheet('SKU,Name,Price\nA,Balm,5\nB,Oil,6\nC,Wax,7');
  await shop.product({ source: 'custom', name: 'Own' });
  const list = 'SKU,Name,Price\nB,Oil,7\nC,Wax,ask\nD,Mist,8';
  expect(await load(list)).toMatchObject({ missingCount: 1, missingIds: [productId] });
  await shop.call('updateProducts', { body: { productIds: [productId], discontinued: true } });
  expect((await load(list)).missingIds).toEqual([]);
  expect((await load('SKU,Qty\nB,1')).missingIds).toEqual([]);
});

test('a category for one of the operator’s products makes no version of her own', async () => {
  await importSharedCatalog(server.app, { filename: 'a.csv', bytes: Buffer.from('SKU,Name,Price\nOP,Shared,4') });
  const shop = await openShop(server);
  await importing(shop)('SKU,Category,Qty\nOP,Bath,2');
  expect(await productsOf(shop)).toMatchObject([{ shared: true, category: 'Bath', available: 2 }]);
  const other = await openShop(server);
  await importing(other)(await exportOf(shop, 'inventory'));
  expect(await productsOf(other)).toMatchObject([{ shared: true, category: 'Bath', available: 2 }]);
});
