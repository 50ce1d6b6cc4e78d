import { expect, expectAccessible, shown, test } from './support';
import { chooseFile, downloaded } from './support/files';

const SHEET = `My stock, spring
Item #,Description,Retail,Shelf,Reorder at
0012,Fig candle,$18.00,4,6
0013,Cedar candle,ask Jo,2,1
0014,Wick trimmer,9.50,12,
Total,,,18,`;

test('she previews her sheet, corrects a column and imports it', async ({ page, consultant, taps }) => {
  await consultant.open('import');
  await expectAccessible(page);
  expect(await downloaded(page, 'Get a template')).toContain('SKU,Name,Variant,Price,Cost,On hand,Minimum');
  await chooseFile(page, 'stock.csv', SHEET);
  await expect(shown(page, '1 row has a problem')).toBeVisible();
  await expect(shown(page, 'Price “ask Jo” is not an amount.')).toBeVisible();
  await expect(shown(page, 'Row 4')).toBeVisible();
  await expectAccessible(page);
  expect((await consultant.api.call('listProducts')).items).toEqual([]);

  await taps.on('Check columns');
  await taps.on(page.getByRole('button', { name: /^On hand/ }));
  await taps.on(page.getByRole('radio', { name: /^Shelf/ }));
  await expect(shown(page, 'For example: 4')).toBeVisible();
  await expectAccessible(page);
  await taps.on('Import 2 products');
  await expect(shown(page, '2 products imported.')).toBeVisible();
  await taps.on('Open inventory');
  await expect(shown(page, 'Fig candle')).toBeVisible();
  expect((await consultant.api.call('listInventory')).items).toMatchObject([
    { sku: '0012', qty: 4, minQty: 6, inCart: 2 },
    { sku: '0014', qty: 12, minQty: 0 },
  ]);
});

test('an unreadable file says why, and an ambiguous number asks', async ({ page, consultant, taps }) => {
  await consultant.open('import');
  await chooseFile(page, 'list.pdf', '%PDF-1.7');
  await expect(shown(page, 'This is a PDF')).toBeVisible();
  await chooseFile(page, 'list.csv', 'SKU;Name;Price\nK1;Starter kit;1.250');
  await expect(shown(page, 'could mean 1250 or 1.25')).toBeVisible();
  await taps.on(page.getByRole('radio', { name: '1.250,00' }));
  await expect(shown(page, 'K1 · $1,250.00')).toBeVisible();
});

test('contacts come in from a vCard file and go out as a sheet', async ({ page, consultant, taps }) => {
  await consultant.open('import?kind=contacts');
  await chooseFile(
    page,
    'phone.vcf',
    'BEGIN:VCARD\nVERSION:3.0\nFN:Maya Chen\nTEL;TYPE=CELL:312-555-0142\nEND:VCARD\n',
  );
  await taps.on('Import 1 contact');
  await taps.on('Open contacts');
  await expect(page.getByRole('button', { name: /Maya Chen/ })).toBeVisible();

  await consultant.open('export');
  await expectAccessible(page);
  expect(await downloaded(page, /^Contacts/)).toContain('Maya Chen,,312-555-0142');
  expect(await downloaded(page, 'Export everything')).toContain('data/contacts.json');
});

test('a new list undoes no sale, doubles nothing, and shows what it no longer has', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  const list = (...rows: string[]) => ['Stock', 'SKU,Name,Price,Left', ...rows].join('\n');
  await consultant.open('import');
  await chooseFile(page, 'spring.csv', list('A,Balm,5,10', 'B1,Oil,8,2', 'C,Wax,3,1'));
  await taps.on('Check columns');
  await expect(page.getByRole('button', { name: /^Headings are in/ })).toContainText('Row 2');
  await taps.on(page.getByRole('button', { name: /^On hand/ }));
  await taps.on(page.getByRole('radio', { name: /^Left/ }));
  await expect(shown(page, 'For example: 10')).toBeVisible();
  await taps.on('Import 3 products');
  await taps.on('Import another file');
  const [balm] = (await api.call('listInventory')).items;
  const sale = { lines: [{ productId: balm!.productId, qty: 3 }], handOver: true };
  await api.call('recordSale', { body: { ...sale, payments: [{ method: 'cash', amountCents: 1500 }] } });

  await chooseFile(page, 'fall.csv', list('A,Balm,6,10', 'B-1,Oil,8,2'));
  await expect(shown(page, 'The columns that you chose last time are used again.')).toBeVisible();
  await expect(page.getByRole('switch', { name: /^Overwrite changes/ })).not.toBeChecked();
  await expectAccessible(page);
  await taps.on(page.getByRole('radio', { name: 'The same ones' }));
  await expect(shown(page, 'Same product as Oil')).toBeVisible();
  await taps.on('Import 2 products');
  await expect(shown(page, '2 products imported.')).toBeVisible();
  await taps.on('Choose what to discontinue');
  await taps.on('Discontinue 1 product');
  await expect(shown(page, '1 product discontinued')).toBeVisible();
  expect((await api.call('listProducts')).items).toMatchObject([
    { sku: 'A', priceCents: 600, available: 7 },
    { sku: 'B-1', available: 2 },
    { sku: 'C', discontinued: true },
  ]);
});

test('imported coupons open on their own tab', async ({ page, consultant, taps }) => {
  await consultant.open('import?kind=coupons');
  await chooseFile(page, 'flyer.csv', 'Code,Discount,Minimum order\nFALL,10%,$100');
  await expect(shown(page, 'minimum order $100.00')).toBeVisible();
  await taps.on('Import 1 coupon');
  await taps.on('Open coupons');
  await expect(page.getByRole('button', { name: /FALL/ })).toBeVisible();
});
