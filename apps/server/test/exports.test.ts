import type { ExportName } from '@direct-sales/contract';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { SHEETS } from '../src/services/exports/sheets';
import { importFile, inventoryOf } from './support/importing';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
const download = (shop: Shop, name: ExportName) => shop.call('exportSheet', { params: { name } });
const sheet = async (shop: Shop, name: ExportName) =>
  parse<Record<string, string>>(await download(shop, name), { bom: true, columns: true });

async function busyShop() {
  const shop = await openShop(server);
  const soap = await shop.product({ sku: '007', name: '=SUM(A1)', qty: 5, minQty: 3, source: 'custom' });
  const lamp = await shop.product({ sku: '-L', name: '\'+Lamp;  "big"', description: 'Two\r\nlines', barcode: '0123' });
  const contactId = await shop.contact('@maya', { phone: '+1 312 555 0142', note: '-5 owed' });
  await shop.sell(
    [
      { productId: soap, qty: 2 },
      { productId: lamp, qty: 1, fulfillment: 'openOrder' },
    ],
    { contactId },
  );
  await shop.call('addHostCredit', { body: { contactId, amountCents: 1505, reason: 'Thanks' } });
  return shop;
}

test('each sheet holds her figures, and text stays text', async () => {
  const shop = await busyShop();
  expect(await sheet(shop, 'inventory')).toMatchObject([
    { SKU: "'-L", 'On hand': '0', Owed: '1', 'Value at cost': '0.00' },
    { SKU: '007', Name: "'=SUM(A1)", 'On hand': '3', 'Value at cost': '30.00', 'Value at retail': '60.00' },
  ]);
  expect((await sheet(shop, 'stock-moves')).map((row) => row.Change).sort()).toEqual(['-1', '-2', '5']);
  expect(await sheet(shop, 'orders')).toMatchObject([
    { Order: '1', Customer: "'@maya", Net: '40.00', 'Order total': '60.00' },
    { Order: '1', Net: '20.00', 'Order total': '' },
  ]);
  expect(await sheet(shop, 'payments')).toMatchObject([{ Order: '1', Method: 'cash', Amount: '60.00' }]);
  expect(await sheet(shop, 'host-credits')).toMatchObject([{ Host: "'@maya", Amount: '15.05', Reason: 'Thanks' }]);
  expect(await sheet(shop, 'contacts')).toMatchObject([{ Phone: "'+1 312 555 0142", 'Host credit': '15.05' }]);
});

test('importing an export changes nothing, and fills a new account', async () => {
  const [shop, fresh] = [await busyShop(), await openShop(server)];
  const [products, contacts] = [await download(shop, 'inventory'), await download(shop, 'contacts')];
  expect(await importFile(shop, 'products', products)).toMatchObject({ created: 0, updated: 0, failed: 0 });
  expect(await importFile(shop, 'contacts', contacts)).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
  await importFile(fresh, 'products', products);
  expect((await inventoryOf(fresh))[1]).toMatchObject({ sku: '007', name: '=SUM(A1)', qty: 3, source: 'custom' });
});

test('everything holds all her rows, and no secret or other account’s row', async () => {
  const [shop, other] = [await busyShop(), await openShop(server)];
  await other.contact('Somebody Else');
  await importFile(
    shop,
    'products',
    `Name,Price,Qty\n${Array.from({ length: 600 }, (_, n) => `P${n},1,1`).join('\n')}`,
  );
  const files = Object.entries(unzipSync(await shop.call('exportEverything')));
  const texts = Object.fromEntries(files.map(([name, bytes]) => [name, strFromU8(bytes)]));
  expect(JSON.parse(texts['data/accounts.json']!)).toMatchObject([{ email: shop.user.email }]);
  expect(JSON.parse(texts['data/stockMoves.json']!)).toHaveLength(603);
  expect(JSON.parse(texts['data/creditEntries.json']!)).toMatchObject([{ amountCents: 1505 }]);
  expect(JSON.parse(texts['data/parties.json']!)).toEqual([]);
  expect(await sheet(shop, 'stock-moves')).toHaveLength(603);
  expect(Object.values(texts).join()).not.toMatch(/Hash|argon2|Somebody Else/);
});

test('everything is of one moment, and nobody waits for it', async () => {
  const [shop, other] = [await busyShop(), await openShop(server)];
  const productId = await shop.product({ sku: 'M', qty: 9 });
  const { orders } = SHEETS;
  vi.spyOn(SHEETS, 'orders').mockImplementationOnce(async function* (books) {
    await shop.sell([{ productId, qty: 4 }]);
    await other.contact();
    await download(other, 'contacts');
    yield* orders(books);
  });
  const files = unzipSync(await shop.call('exportEverything'));
  const rowsOf = (table: string) => JSON.parse(strFromU8(files[`data/${table}.json`]!));
  expect(rowsOf('orders')).toHaveLength(1);
  expect(rowsOf('stock')).toContainEqual(expect.objectContaining({ productId, qty: 9 }));
  expect(await shop.item(productId)).toMatchObject({ qty: 5 });
});
