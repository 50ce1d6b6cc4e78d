import { strToU8, unzipSync, zipSync } from 'fflate';
import { afterEach, describe, expect, test, vi } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { fileJobs } from '../src/jobs/files';
import * as changes from '../src/services/stock/counts';
import { DAY } from '../src/time';
import { importFile, inventoryOf, preview } from './support/importing';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
afterEach(() => void vi.useRealTimers());

const movesOf = async (shop: Shop) => (await shop.call('listStockMoves')).items;
const refusal = (shop: Shop, file: string | Buffer) => shop.refused('previewProducts', { body: Buffer.from(file) });

async function imported(file: string | Buffer) {
  const shop = await openShop(server);
  const result = await importFile(shop, 'products', file);
  return { shop, result, items: await inventoryOf(shop) };
}

describe('a file as people save it', () => {
  const HEAD = 'SKU,Name,Price,Cost,On hand,Minimum';
  const CLEAN = `${HEAD}\n007,Crème kit,1250.00,600.5,1200,3\nB2,"Wax, 6"" melt",8,4.10,0,2\n`;
  const SEMICOLONS =
    'SKU;Name;Price;Cost;On hand;Minimum\r\n007;Crème kit;1.250,00 €;600,5;1.200;3\r\nB2;Wax, 6" melt;8;4,10;0;2';

  test.each<[string, string | Buffer]>([
    ['clean', CLEAN],
    ['semicolons and decimal commas', SEMICOLONS],
    ['Windows text', Buffer.from(SEMICOLONS.replace(' €', ''), 'latin1')],
    ['UTF-16 with tabs', Buffer.from(`\uFEFF${SEMICOLONS.replaceAll(';', '\t')}`, 'utf16le')],
    ['a byte-order mark and old Mac line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r')}`],
    [
      'a title, empty rows and totals',
      `sep=,\nSpring; stock\n,,\n${CLEAN.replace('\nB2', '\n\nB2')}Total,,,,1200,\n,,,,,\n`,
    ],
    ['formatted numbers', CLEAN.replace('1250.00,600.5,1200', '"$1,250.00", $ 600.50 ,"1,200"')],
    ['cells forced to text', CLEAN.replace('007', '="007"').replace('B2', "'B2").replace(',8,', ",'8,")],
    ['her own headings', CLEAN.replace(HEAD, 'ITEM #,description,Retail ($),My Cost,Qty on Hand,Re-order at')],
    ['codes under Item', CLEAN.replace(HEAD, 'Item,Description,MSRP,Wholesale,QTY,Min')],
    ['separate accents', CLEAN.normalize('NFD')],
  ])('%s', async (_, file) => {
    const { result, items } = await imported(file);
    expect(result.problems).toEqual([]);
    expect(items).toMatchObject([
      {
        sku: '007',
        name: 'Crème kit',
        priceCents: 125_000,
        costCents: 60_050,
        qty: 1200,
        minQty: 3,
        source: 'corporate',
      },
      { sku: 'B2', name: 'Wax, 6" melt', priceCents: 800, costCents: 410, qty: 0, minQty: 2, inCart: 2 },
    ]);
  });

  test.each([
    ['A,Soap,n/a,1', 'Price “n/a” is not an amount'],
    ['A,Soap,#REF!,1', 'is not an amount'],
    ['A,Soap,-4.00,1', 'is negative'],
    ['A,Soap,(4.00),1', 'is negative'],
    ['A,Soap,0.001,1', 'less than a cent'],
    ['A,Soap,2000000,1', 'is more than'],
    ['A,Soap,1.234,1', 'could mean 1234 or 1.234'],
    ['A,Soap,2 for 5,1', 'is not an amount'],
    ['A,Soap,,1', 'has no price'],
    ['A,Soap,4,2.5', 'not a whole number'],
    ['A,Soap,12,50,', 'has 5 cells under 4 headings'],
    ['6.11E+12,Soap,4,1', 'shortened by a spreadsheet'],
    ['ok,Soap,4,1', 'Row 2 also has the SKU'],
    [',,4,1', 'neither a SKU nor a name'],
  ])('%s is a problem on its row', async (row, message) => {
    const { result, items } = await imported(`SKU,Name,Price,Qty\nOK,Lamp,9.99,1\n\n${row}\n`);
    expect(result.problems).toEqual([{ row: 4, message: expect.stringContaining(message) }]);
    expect(result).toMatchObject({ created: 1, skipped: 1 });
    expect(items).toMatchObject([{ name: 'Lamp', priceCents: 999 }]);
  });

  test('an ambiguous number is asked about, and her answer settles it', async () => {
    const shop = await openShop(server);
    const result = await importFile(shop, 'products', 'SKU;Name;Price\nK;Kit;1.250', { decimalMark: 'comma' });
    expect(result.questions).toEqual(['decimalMark']);
    expect(await inventoryOf(shop)).toMatchObject([{ priceCents: 125_000 }]);
  });

  test('columns that are not recognised can be named', async () => {
    const shop = await openShop(server);
    const { id, problems } = await preview(shop, 'products', 'Soap;4.50\nLamp;9');
    expect(problems[0]?.message).toContain('No column is headed');
    expect(await shop.refused('applyImport', { params: { id }, body: {} })).toMatchObject({ status: 422 });
    const wrong = await shop.refused('correctImport', { params: { id }, body: { mapping: { name: 'Nope' } } });
    expect(wrong.message).toBe('The file has no column “Nope”.');
    await shop.call('correctImport', { params: { id }, body: { headerRow: 0, mapping: { name: 0 } } });
    await shop.call('applyImport', { params: { id }, body: { mapping: { price: 'Column 2' } } });
    expect(await inventoryOf(shop)).toMatchObject([{ name: 'Lamp' }, { name: 'Soap', priceCents: 450 }]);
  });

  test.each<[string, string | Buffer, number, string]>([
    ['empty', '', 422, 'empty'],
    ['headings only', 'SKU,Name\n', 422, 'no rows'],
    ['an open quotation mark', 'SKU,Name,Price\nA,Soap,1\nB,"Lamp,2\nC,Kit,3', 422, 'Row 3'],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, '.xls'],
    ['another archive', Buffer.from(zipSync({ 'a.txt': strToU8('a') })), 422, 'not an Excel workbook'],
    ['too many rows', `Name\n${'a\n'.repeat(50_001)}`, 413, '50,000 rows'],
    ['too many columns', `Name${',a'.repeat(600)}\nb`, 413, '500 columns'],
    ['a huge workbook', Buffer.from(zipSync({ 'xl/a.xml': new Uint8Array(51 * 2 ** 20) }, { level: 1 })), 413, '50 MB'],
  ])('refuses %s', async (_, file, status, message) => {
    expect(await refusal(await openShop(server), file)).toMatchObject({
      status,
      message: expect.stringContaining(message),
    });
  });
});

describe('workbooks', () => {
  const rows = [
    ['Price list'],
    [],
    ['SKU', 'Name', 'Price', 'Cost', 'Barcode'],
    [{ value: 123, format: '00000' }, 'Soap', 1.1 * 3, 4.125, 6111234567890],
    ['B', 'Lamp', '$1,250.00', 77777, null],
  ];
  const workbook = () =>
    writeWorkbook([
      { sheet: 'Notes', data: [['Hello']] },
      { sheet: 'Stock', data: rows },
    ]).toBuffer();

  async function edited(edit: (xml: string) => string) {
    const parts = unzipSync(await workbook());
    const name = 'xl/worksheets/sheet2.xml';
    return Buffer.from(zipSync({ ...parts, [name]: strToU8(edit(Buffer.from(parts[name]!).toString())) }));
  }

  test('the sheet with the products is read as she sees it', async () => {
    const { result, items } = await imported(await workbook());
    expect(result).toMatchObject({ sheet: 'Stock', headerRow: 3 });
    expect(items).toMatchObject([
      { sku: 'B', priceCents: 125_000 },
      { sku: '00123', priceCents: 330, costCents: 413, barcode: '6111234567890' },
    ]);
  });

  test('an error cell is a problem, not an empty cell', async () => {
    const file = await edited((xml) =>
      xml.replace(/<c r="D5".*?<\/c>/, '<c r="D5" t="e"><f>1/0</f><v>#DIV/0!</v></c>'),
    );
    expect((await imported(file)).result.problems).toEqual([{ row: 5, message: expect.stringContaining('#DIV/0!') }]);
  });

  test('a value in a far corner is refused before the sheet is filled in', async () => {
    const file = await edited((xml) =>
      xml.replace('</sheetData>', '<row r="900000"><c r="ZZ900000"><v>1</v></c></row>$&'),
    );
    expect(await refusal(await openShop(server), file)).toMatchObject({ status: 413 });
  });
});

describe('shops’ exports', () => {
  test('Shopify, in its current layout', async () => {
    const { result, items } = await imported(
      [
        'Title,URL handle,Description,Status,SKU,Option1 value,Option2 value,Price,Compare-at price,Cost per item,Inventory quantity',
        'Tee,tee,<p>Soft &amp; light</p>,active,T-S,S,Red,20.00,25.00,8.00,3',
        ',tee,,,T-M,M,Red,22.00,,,-1',
        ',tee,,,,,,,,,',
        'Cap,cap,,draft,,Default Title,,10.00,,,1',
        'Cap,cap-1,,active,,Default Title,,12.00,,,2',
        'Old,old,,archived,O-1,A,,5.00,,,9',
        ',old,,,O-2,B,,5.00,,,9',
      ].join('\n'),
    );
    expect(result).toMatchObject({ layout: 'Shopify', created: 4, skipped: 2, problems: [] });
    expect(items.map(({ name, priceCents, qty }) => [name, priceCents, qty]).sort()).toEqual([
      ['Cap (cap-1)', 1200, 2],
      ['Cap', 1000, 1],
      ['Tee - M / Red', 2200, 0],
      ['Tee - S / Red', 2000, 3],
    ]);
  });

  test('Square, with two locations and a variable price', async () => {
    const { result, items } = await imported(
      [
        'Reference Handle,Token,Item Name,Variation Name,SKU,Price,Online Sale Price,Current Quantity Home,New Quantity Home,Current Quantity Van',
        '#a,T1,Balm,Regular,B,6.00,5.00,2,,3',
        '#b,T2,Gift wrap,Regular,,variable,,,,',
      ].join('\n'),
    );
    expect(result).toMatchObject({ layout: 'Square', skipped: 1, problems: [] });
    expect(items).toMatchObject([{ name: 'Balm', priceCents: 600, qty: 5 }]);
  });

  test('WooCommerce, with variations that carry only their parent’s name', async () => {
    const { result, items } = await imported(
      [
        'ID,Type,SKU,"GTIN, UPC, EAN, or ISBN",Name,Stock,Low stock amount,Sale price,Regular price,Parent,Attribute 1 value(s)',
        '1,variable,,,Scarf,9,,,,,"Red, Blue"',
        '2,variation,,,Scarf,parent,,,15,id:1,Red',
        '3,variation,,,Scarf - Blue,4,2,12,16,id:1,Blue',
        '4,simple,M,012345678905,Mug,,,,7,,White',
      ].join('\n'),
    );
    expect(result).toMatchObject({ layout: 'WooCommerce', skipped: 1, problems: [] });
    expect(items).toMatchObject([
      { name: 'Mug', barcode: '012345678905' },
      { name: 'Scarf - Blue', priceCents: 1600, qty: 4, minQty: 2 },
      { name: 'Scarf - Red', priceCents: 1500, qty: 9 },
    ]);
  });
});

describe('R5: importing into her books', () => {
  const FILE = 'SKU,Name,Price,Cost,Qty,Min\n007,Soap,4,2,5,3\n,Lamp,9,,1,';

  test('a preview changes nothing, and outlives a restart but not a day', async () => {
    const shop = await openShop(server);
    const [first, second] = [await preview(shop, 'products', FILE), await preview(shop, 'products', FILE)];
    expect(await inventoryOf(shop)).toEqual([]);
    await server.restart();
    const request = { params: { id: first.id }, body: {} };
    expect(await (await openShop(server)).refused('applyImport', request)).toMatchObject({ status: 404 });
    expect(await shop.call('applyImport', request)).toMatchObject({ created: 2 });
    expect(await shop.refused('applyImport', request)).toMatchObject({ status: 409 });
    expect(await shop.call('getImportProgress', { params: request.params })).toEqual({ fraction: 1 });

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + DAY });
    expect(await shop.refused('applyImport', { params: { id: second.id }, body: {} })).toMatchObject({ status: 404 });
    await fileJobs[0]!.run(server.app);
    expect(await server.app.database.reader.selectFrom('imports').select('id').execute()).toEqual([]);
  });

  test('a quantity is a count, and the same file again changes nothing', async () => {
    const { shop, items } = await imported(FILE);
    expect((await movesOf(shop)).map(({ kind, counted }) => [kind, counted]).sort()).toEqual([
      ['count', 1],
      ['count', 5],
    ]);
    expect(await importFile(shop, 'products', FILE)).toMatchObject({ created: 0, updated: 0, skipped: 2 });
    expect(await inventoryOf(shop)).toEqual(items);
    expect(await movesOf(shop)).toHaveLength(2);
  });

  test('an empty cell leaves the stored value alone', async () => {
    const { shop } = await imported(FILE);
    const { rows } = await importFile(shop, 'products', 'SKU,Name,Price,Cost,Qty,Min\n007,,4.50,,,');
    expect(rows).toMatchObject([{ action: 'update', detail: 'Price $4.00 → $4.50' }]);
    expect((await inventoryOf(shop))[1]).toMatchObject({
      name: 'Soap',
      priceCents: 450,
      costCents: 200,
      qty: 5,
      minQty: 3,
    });
  });

  test('a name stands in for a missing SKU, and lost zeros make no duplicate', async () => {
    const { shop } = await imported(FILE);
    expect(await importFile(shop, 'products', 'SKU,Name,Qty\n,Soap,8\nL1,Lamp,')).toMatchObject({ updated: 2 });
    expect((await importFile(shop, 'products', 'SKU,Name,Price\n7,Soap,4')).problems[0]?.message).toContain(
      'leading zeros',
    );
    expect(await inventoryOf(shop)).toMatchObject([{ sku: 'L1' }, { sku: '007', qty: 8 }]);
  });

  test('S7: what is owed stays owed, also the second time', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ sku: 'A' });
    await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }]);
    await importFile(shop, 'products', 'SKU,Qty\nA,3');
    expect(await importFile(shop, 'products', 'SKU,Qty\nA,3')).toMatchObject({ updated: 0 });
    expect(await shop.item(productId)).toMatchObject({ qty: 1 });
  });

  test('S6: a held unit that the file does not find becomes open-order; a failure undoes everything', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ sku: 'A', qty: 2 });
    const order = await shop.pay(await shop.order([{ productId, qty: 2 }]), { amountCents: 100 });
    const { id } = await preview(shop, 'products', 'SKU,Name,Price,Qty\nN,New,1,1\nA,,,0');
    vi.spyOn(server.app.log, 'error').mockReturnValueOnce(server.app.log);
    vi.spyOn(changes, 'count').mockRejectedValueOnce(new Error('The disk is full.'));
    expect(await shop.refused('applyImport', { params: { id }, body: {} })).toMatchObject({ status: 500 });
    expect(await inventoryOf(shop)).toMatchObject([{ qty: 2 }]);

    await shop.call('applyImport', { params: { id }, body: {} });
    expect((await shop.reload(order)).lines).toMatchObject([{ fulfillment: 'openOrder' }]);
  });

  test('two previews applied at once add each product once, and a long preview is cut short', async () => {
    const shop = await openShop(server);
    const file = `SKU,Name,Price,Qty\n${Array.from({ length: 600 }, (_, n) => `S${n},Item ${n},1,1`).join('\n')}`;
    const previews = [await preview(shop, 'products', file), await preview(shop, 'products', file)];
    expect(previews[0]?.rows).toHaveLength(200);
    const report = await shop.call('getImportReport', { params: { id: previews[0]!.id } });
    expect(report.toString().trim().split('\n')).toHaveLength(601);
    const results = await Promise.all(previews.map(({ id }) => shop.call('applyImport', { params: { id }, body: {} })));
    expect(results.map(({ created }) => created).sort()).toEqual([0, 600]);
  });
});
