import { expect, test } from 'vitest';
import { importSharedCatalog, importSharedCoupons } from '../src/services/imports/operator';
import { importFile, inventoryOf } from './support/importing';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
const fileOf = (text: string) => ({ filename: 'list.csv', bytes: Buffer.from(text) });
const priceList = (...rows: string[]) => fileOf(['SKU,Name,Retail', ...rows].join('\n'));
const publish = (...rows: string[]) => importSharedCatalog(server.app, priceList(...rows));

test('R5: a product that leaves the price list stops refilling, and refills again when it returns', async () => {
  const shop = await openShop(server);
  expect(await publish('A,Soap,4', 'B,Lamp,9')).toMatchObject({ created: 2 });
  await importFile(shop, 'products', 'SKU,Qty,Min\nA,1,3');
  const productId = (await inventoryOf(shop)).find(({ sku }) => sku === 'A')!.productId;
  expect(await shop.cart(productId)).toEqual({ minStock: 2 });

  const doubtful = await publish('A,Soap,four', 'B,Lamp,9');
  expect(doubtful).toMatchObject({
    failed: 1,
    discontinued: 0,
    notes: [expect.stringContaining('None was discontinued')],
  });
  expect(await publish('B,Lamp,9')).toMatchObject({ discontinued: 1 });
  expect(await shop.cart(productId)).toEqual({});
  expect(await shop.sell([{ productId, qty: 1 }])).toMatchObject({ status: 'paid' });

  expect(await publish('A,Olive bar,4', 'B,Lamp,9')).toMatchObject({ updated: 1, discontinued: 0 });
  expect(await shop.cart(productId)).toEqual({ minStock: 3 });
  expect((await shop.call('listInventory', { query: { q: 'olive' } })).items).toHaveLength(1);
});

test('her own price hides the shared product, for her alone', async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  await publish('B,Lamp,9');
  expect((await importFile(shop, 'products', 'SKU,Price\nB,11')).rows[0]?.warning).toContain('your own version');
  const [hers, shared] = await Promise.all(
    [shop, other].map((each) => each.call('listProducts', { query: { q: 'lamp' } })),
  );
  expect(hers?.items).toMatchObject([{ id: shared?.items[0]?.id, priceCents: 1100, shared: false }]);
  expect(shared?.items).toMatchObject([{ priceCents: 900 }]);
});

test('most of the catalog is discontinued only when that is confirmed', async () => {
  await publish('B,Lamp,9', ...Array.from({ length: 30 }, (_, n) => `N${n},Item ${n},1`));
  expect(await publish('B,Lamp,9')).toMatchObject({ discontinued: 0 });
  const cutShort = { ...priceList('B,Lamp,9', 'N0,Item 0,1', 'N1,Item 1'), discontinueMost: true };
  expect(await importSharedCatalog(server.app, cutShort)).toMatchObject({ failed: 0, discontinued: 0 });
  expect(await importSharedCatalog(server.app, { ...priceList('B,Lamp,9'), discontinueMost: true })).toMatchObject({
    discontinued: 30,
  });
});

test('corporate coupons reach every account, and a second import changes nothing', async () => {
  await publish('B,Lamp,9');
  const file = fileOf(
    'Code,Discount,SKUs,Starts,Ends\nspring,10%,,3/4/2027,3/31/2027\nLAMP,$2.50,B,,31 Dec 2027\nTWO,BOGO,,,',
  );
  expect(await importSharedCoupons(server.app, file)).toMatchObject({ created: 3, problems: [] });
  expect(await importSharedCoupons(server.app, file)).toMatchObject({ created: 0, updated: 0 });
  expect((await (await openShop(server)).call('listCoupons')).items).toMatchObject([
    {
      code: 'LAMP',
      owner: 'corporate',
      shared: true,
      scope: 'product',
      type: 'amount',
      value: 250,
      endsAt: '2027-12-31',
    },
    { code: 'SPRING', scope: 'cart', type: 'percent', value: 10, startsAt: '2027-03-04' },
    { code: 'TWO', scope: 'bogo' },
  ]);
});

test.each([
  ['X,10,,,', 'could be money or a percentage'],
  ['X,$10,percent,,', 'does not agree'],
  ['X,0.1,percent,,', 'could be a fraction'],
  ['X,10%,free shipping,,', 'is not percent, amount or BOGO'],
  ['X,120%,,,', 'from 0 to 100'],
  ['X,BOGO 50%,,,', 'second unit free'],
  ['X,10%,,NOPE,', 'No product has the SKU'],
  ['X,10%,,,3/4/2027', 'could mean 2027-03-04 or 2027-04-03'],
  ['X,10%,,,46450', 'is not a date'],
  ['MINE,10%,,,', 'your own coupons'],
])('her coupon row %s is a problem', async (row, message) => {
  const shop = await openShop(server);
  await shop.call('createCoupon', { body: { code: 'MINE', scope: 'bogo' } });
  const result = await importFile(shop, 'coupons', `Code,Value,Type,SKU,Expires\nOK,5,amount,,\n${row}`);
  expect(result).toMatchObject({ created: 1, problems: [{ row: 3, message: expect.stringContaining(message) }] });
});
