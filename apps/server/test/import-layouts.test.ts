import { describe, expect, test } from 'vitest';
import { importFile, preview, productsOf } from './support/importing';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

async function imported(...lines: string[]) {
  const shop = await openShop(server);
  const result = await importFile(shop, 'products', lines.join('\n'));
  expect(result.problems).toEqual([]);
  expect(await importFile(shop, 'products', lines.join('\n'))).toMatchObject({ created: 0, updated: 0 });
  const products = await productsOf(shop);
  const table = products.map(({ name, priceCents, available }) => [name, priceCents, available]);
  return { shop, result, products, table, warnings: result.rows.flatMap(({ warning }) => warning ?? []) };
}

describe('shades and sizes', () => {
  test('variants take their parent’s name, price and details, and a bare list of options is one product', async () => {
    const { table, products } = await imported(
      'Handle ID,Row type,Name,Description,Collection,SKU,Price,Surcharge,Visible,Inventory,Cost,Option 1 values',
      'a,Product,<b>Robe</b>,<p>Warm &amp; <em>soft</em></p><p>Caf&eacute; color</p>,Bed &amp; bath;Sale,,30,,false,,11,S;XL',
      'a,Variant,,,,R-S,,-1,true,2,,S',
      'a,Variant,,,,R-X,,2.50,true,5,,XL',
      'b,Product,Cap,Holds <5 pins>,Wear > Hats,C,9,,true,InStock,,Red;Blue',
    );
    expect(table).toEqual([
      ['Cap', 900, 0],
      ['Robe - S', 2900, 2],
      ['Robe - XL', 3250, 5],
    ]);
    expect(products).toMatchObject([
      { variant: null, category: 'Hats', description: 'Holds <5 pins>' },
      { variant: 'S', category: 'Bed & bath', description: 'Warm & soft\nCafé color', wholesaleCents: 1100 },
      { variant: 'XL', discontinued: false },
    ]);
  });

  test('a name, and a price, merged down over the shades', async () => {
    const { table } = await imported('Product,Shade,Price,Qty', 'Gloss,Pink,14,1', ',Nude,,2', 'Liner,,9,', ',Ink,,3');
    expect(table).toEqual([
      ['Gloss - Nude', 1400, 2],
      ['Gloss - Pink', 1400, 1],
      ['Liner - Ink', 900, 3],
    ]);
  });

  test('a parent’s stock for several variants is not shared out, and she is told', async () => {
    const { table, warnings } = await imported(
      'ID,Type,SKU,Name,Published,Stock,Regular price,Parent,Attribute 1 value(s)',
      '1,variable,V,Vest,0,9,,,"Red, Blue"',
      '2,variation,,Vest - Red,0,parent,15,V,Red',
      '3,variation,,Vest - Blue,0,parent,15,V,Blue',
    );
    expect(table.map(([, , qty]) => qty)).toEqual([0, 0]);
    expect(warnings).toEqual([expect.stringContaining('stock of 9 is for 2 shades or sizes')]);
  });
});

describe('cells and headings', () => {
  test('accounting dashes, words for stock and a negative quantity fail no row', async () => {
    const { shop, table, products, warnings } = await imported(
      'Name,Price,Cost,Stock,Min',
      'Card, $ -   , $ -   ,12, -   ',
      'Oil,8,-,-2,1',
      'Wrap,2,1,Unlimited,',
    );
    expect(table).toEqual([
      ['Card', 0, 12],
      ['Oil', 800, 0],
      ['Wrap', 200, 0],
    ]);
    expect(products.map(({ wholesaleCents }) => wholesaleCents)).toEqual([null, null, 100]);
    expect(warnings).toEqual([expect.stringContaining('“-2” cannot be a count')]);
    await importFile(shop, 'products', 'Name,Price,Stock\nCard,-, - ');
    expect((await productsOf(shop))[0]).toMatchObject({ priceCents: 0, available: 0 });
  });

  test.each([
    ['Available for sale [Jo’s],Price [Jo’s],In stock [Jo’s]', 'Y,5.00,7.000', 7],
    ['Price Main Street,Quantity Main Street,Qty sold', '5,7,40', 7],
    ['Price,Stock - Home,Stock - Van', '5,4,3', 7],
    ['Price,Qty (sold),In stock?', '5,40,yes', 0],
    ['Price,On hand,Committed', '5,9,2', 7],
    ['Price,On hand,Committed,Available', '5,9,2,7', 7],
    ['Price,Track stock,Stock', '5,N,99', 0],
  ])('%s', async (headings, cells, qty) => {
    expect((await imported(`Name,${headings}`, `Balm,${cells}`)).table).toEqual([['Balm', 500, qty]]);
  });

  test('S1: a shop’s count of each place leaves out what is sold', async () => {
    const shop = await openShop(server);
    const [balm, soap] = [await shop.product({ sku: 'B' }), await shop.product({ sku: 'S', qty: 4 })];
    const file = [
      'Handle,Title,Option1 Value,SKU,Location,Committed (not editable),Available (not editable),On hand (current)',
      'b,Balm,Default Title,B,Home,2,5,7',
      'b,Balm,Default Title,B,Van,0,1,1',
      's,Soap,Default Title,S,Home,not stocked,not stocked,not stocked',
    ];
    expect((await importFile(shop, 'products', file.join('\n'))).problems).toEqual([]);
    expect([(await shop.item(balm)).qty, (await shop.item(soap)).qty]).toEqual([6, 4]);
  });

  test('totals are no products, though a product’s name can say Total', async () => {
    const { table } = await imported(
      'Name,Price,Qty',
      ...['Balm,5,2', 'Gloss,6,3', 'Lips total,11,5', 'Total Eye Repair,30,1', 'SUM-001,1,1', 'Total on hand,,7'],
    );
    expect(table.map(([name]) => name)).toEqual(['Balm', 'Gloss', 'SUM-001', 'Total Eye Repair']);
  });

  test('two products never get one barcode', async () => {
    const { products, warnings } = await imported('Name,Price,UPC', 'A,1,012345678905', 'B,1,12345678905');
    expect(products.map(({ barcode }) => barcode)).toEqual(['012345678905', null]);
    expect(warnings).toEqual([expect.stringContaining('A already has the barcode')]);
  });
});

describe('her choices', () => {
  const FILE = 'Inventory,,\nThing,Charge,Left\nBalm,5,3';
  const mapping = { name: 'Thing', price: 'Charge', qty: 'Left' };

  test('a title is not taken for the headings, and her columns are remembered, also once she adds one', async () => {
    const [shop, other] = [await openShop(server), await openShop(server)];
    expect(await importFile(shop, 'products', FILE, { mapping })).toMatchObject({ headerRow: 2, created: 1 });
    await importFile(shop, 'products', FILE.replace('5,3', '5,8'));
    await importFile(shop, 'products', 'Left,Thing,Charge,Min\n2,Oil,9,1');
    expect(await productsOf(shop)).toMatchObject([{ available: 8 }, { available: 2, priceCents: 900 }]);
    expect((await preview(other, 'products', FILE)).mapping).toEqual({});
  });

  test('the heading row that she chose is found again', async () => {
    const shop = await openShop(server);
    const file = `Name,Price,Qty\n${FILE}`;
    await importFile(shop, 'products', file, { headerRow: 3, mapping });
    expect(await preview(shop, 'products', file)).toMatchObject({ headerRow: 3, counts: { unchanged: 1 } });
  });

  test('what one list’s Price meant says nothing of another’s', async () => {
    const shop = await openShop(server);
    await importFile(shop, 'products', 'Name,Price,Sell at\nBalm,2,5', {
      mapping: { cost: 'Price', price: 'Sell at' },
    });
    expect((await preview(shop, 'products', 'Name,Price\nOil,9')).mapping).toEqual({ name: [0], price: [1] });
  });
});

test('a coupon keeps its minimum order, and one with any other condition is refused', async () => {
  const shop = await openShop(server);
  const file = [
    'Code,Discount,Min. order ($),Usage limit,Terms,Notes',
    'A,10%,100,2,,',
    'B,$5,,,On orders over $50,',
    'C,$5,,,,Spring: $75+ only',
    'D,$5,,,New consultants only,',
  ].join('\n');
  const { problems } = await importFile(shop, 'coupons', file);
  expect(problems).toEqual([{ row: 5, message: expect.stringContaining('is a condition') }]);
  await importFile(shop, 'coupons', 'Code,Discount\nA,15%');
  expect((await shop.call('listCoupons')).items).toMatchObject([
    { value: 15, minSpendCents: 10_000, maxUses: 2 },
    { minSpendCents: 5000 },
    { minSpendCents: 7500 },
  ]);
});
