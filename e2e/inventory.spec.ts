import type { ApiClient } from '@direct-sales/api-client';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, field, shown, test } from './support';
import { keyIn, sellForCash, stockProduct } from './support/stock';

const row = (page: Page, name: RegExp): Locator => page.getByRole('button', { name });
const itemOf = (api: ApiClient, productId: string) => api.call('getInventoryItem', { params: { productId } });

test('a new account has empty lists, each with a create button', async ({ page, consultant, taps }) => {
  await consultant.open();
  await taps.on(page.getByRole('tab', { name: 'Inventory' }));
  await expect(shown(page, 'No products yet')).toBeVisible();
  await expect(row(page, /^Import a price list$/)).toBeVisible();
  await expectAccessible(page);
  await taps.on('Add a product');
  await expect(page.getByRole('heading', { name: 'New product' })).toBeVisible();
  await taps.on('Back');

  await taps.on(page.getByRole('tab', { name: 'Orders' }));
  await expect(shown(page, /^No orders yet/)).toBeVisible();
  await expect(row(page, /^New sale$/).last()).toBeVisible();

  await taps.on(page.getByRole('tab', { name: 'More' }));
  await taps.on(/^Contacts/);
  await expect(shown(page, 'No contacts yet')).toBeVisible();
  await expect(row(page, /^Add a contact$/)).toBeVisible();
});

test('a minimum is set in four taps from Home, and the refill takes none', async ({ page, consultant, taps }) => {
  await stockProduct(consultant.api, 'Rose balm', { qty: 1 });
  await consultant.open();
  await taps.on(page.getByRole('tab', { name: 'Inventory' }));
  await taps.on(/^Rose balm/);
  await taps.on('Minimum, 0');
  await keyIn(page, 3);
  await taps.on('Save');
  expect(taps.count).toBe(4);

  await expect(row(page, /^Minimum, 3$/)).toBeVisible();
  await expectAccessible(page);
  await taps.on('Back');
  await expect(row(page, /^Rose balm.*Low.*2 in cart.*min 3/)).toBeVisible();
});

test('search, filters, scanning and one minimum for many', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const creme = await stockProduct(api, 'Night Crème', { qty: 1, minQty: 2, barcode: '012345678905' });
  const balm = await stockProduct(api, 'Rose balm', { qty: 9 });
  const mask = await stockProduct(api, 'Clay mask');
  await sellForCash(api, [{ productId: mask, qty: 2, fulfillment: 'openOrder' }]);
  await consultant.open('inventory');
  const names = page.getByRole('button', { name: /min \d/ });

  await field(page, 'Search inventory').fill('CREME');
  await expect(names).toHaveText([/Night Crème/]);
  await field(page, 'Search inventory').fill('');
  await taps.on(shown(page, /^Owed$/));
  await expect(names).toHaveText([/Clay mask.*2 owed/]);
  await taps.on(shown(page, /^All$/));

  await row(page, /^Rose balm/).click({ delay: 700 });
  await taps.on(page.getByRole('checkbox', { name: /^Night Crème/ }));
  await taps.on('Set minimum');
  await keyIn(page, 12);
  await taps.on('Save');
  await expect(row(page, /^Rose balm.*min 12/)).toBeVisible();
  const items = await Promise.all([creme, balm, mask].map((id) => itemOf(api, id)));
  expect(items.map(({ minQty }) => minQty)).toEqual([12, 12, 0]);

  await taps.on('Scan a barcode');
  await field(page, 'Barcode or SKU').fill('012345678905');
  await taps.on('Look up');
  await expect(page.getByRole('heading', { name: 'Night Crème' })).toBeVisible();
});

test('an item is counted and adjusted, and its history opens the order', async ({ page, consultant, taps }) => {
  const productId = await stockProduct(consultant.api, 'Rose balm', { qty: 10 });
  await sellForCash(consultant.api, [{ productId, qty: 4 }], 'Maya Chen');
  await consultant.open(`inventory/${productId}`);

  await taps.on('Count');
  await expect(shown(page, 'Leave out 4 set aside for paid orders.')).toBeVisible();
  await keyIn(page, 5);
  await expect(shown(page, '1 fewer than the 6 expected')).toBeVisible();
  await taps.on('Save');
  await expect(shown(page, 'Counted 5')).toBeVisible();

  await taps.on('Adjust');
  await keyIn(page, 6);
  await taps.on('Save');
  await expect(shown(page, 'Choose a cause.')).toBeVisible();
  await taps.on(page.getByRole('radio', { name: 'Sample' }));
  await taps.on('Save');
  await expect(shown(page, 'Rose balm has only 5 to take off.')).toBeVisible();
  await taps.on('Clear');
  await keyIn(page, 2);
  await expect(shown(page, /has only 5/)).toHaveCount(0);
  await taps.on(/^For/);
  await taps.on(/^Maya Chen/);
  await taps.on('Save');
  await expect(page.getByRole('group', { name: 'In stock, 3' })).toBeVisible();
  await expect(shown(page, /· Maya Chen$/)).toBeVisible();

  await expect(shown(page, /^You sold 4 in the last 14 days/)).toBeVisible();
  await taps.on('Use 6');
  await expect(row(page, /^Minimum, 6$/)).toBeVisible();
  await taps.on(/^Sold.*Order #1.*−4.*balance 6/);
  await expect(shown(page, 'Maya Chen').first()).toBeVisible();
});

test('S8: counts made offline survive a restart and are applied once, as of their time', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  const { api } = consultant;
  const mask = await stockProduct(api, 'Clay mask', { qty: 4 });
  const gone = await stockProduct(api, 'Eye gel', { qty: 2 });
  const balm = await stockProduct(api, 'Rose balm', { qty: 7 });
  const toner = await stockProduct(api, 'Toner', { qty: 3 });
  await consultant.open();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toMatch(/copy\/head/);

  await network.disconnect();
  await taps.on(page.getByRole('tab', { name: 'Inventory' }));
  await taps.on('Count the shelf');
  await taps.on('Clay mask matches');
  await taps.on(/^Eye gel EYE/);
  await keyIn(page, 1);
  await taps.on('Next');
  await keyIn(page, 10);
  await taps.on('Next');
  await taps.on('Close');
  await page.reload();

  await taps.on('Review differences');
  await expect(shown(page, '2 of 3 items off')).toBeVisible();
  await expectAccessible(page);
  await taps.on('Save all');
  await expect(shown(page, '3 counts saved on this phone')).toBeVisible();
  await page.goto('/app/inventory');
  await expect(shown(page, '3 counts waiting to be sent')).toBeVisible();
  await expect(row(page, /^Rose balm.*Count waiting 10/)).toBeVisible();

  await sellForCash(api, [{ productId: balm, qty: 2 }]);
  await api.call('deleteProduct', { params: { id: gone } });
  await network.loseNextAnswer(/stock-moves/);
  await network.reconnect();
  await expect(row(page, /^Rose balm ROSE-BALM 8 /)).toBeVisible();
  await expect(shown(page, /waiting/)).toHaveCount(0);
  const items = await Promise.all([mask, balm, toner].map((id) => itemOf(api, id)));
  expect(items.map(({ qty }) => qty)).toEqual([4, 8, 3]);
  expect((await api.call('listStockMoves', { query: { productId: mask } })).items).toHaveLength(2);

  await page.reload();
  await expect(shown(page, 'Eye gel: count of 1 not applied')).toBeVisible();
  await taps.on('Dismiss');
  await expect(shown(page, /not applied/)).toHaveCount(0);
});

test('the shelf is valued today and on a past day', async ({ page, consultant, taps }) => {
  await stockProduct(consultant.api, 'Rose balm', { qty: 3 });
  await consultant.open('inventory');
  await taps.on('More actions');
  await taps.on('Shelf value');
  await expect(page.getByRole('group', { name: 'At cost, $30.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'At retail, $60.00' })).toBeVisible();
  await expectAccessible(page);
  await taps.on('End of last year');
  await expect(shown(page, 'Nothing on the shelf that day')).toBeVisible();
});

test('S12: a missing cost is pointed out, entered, and later corrected', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const productId = await stockProduct(api, 'Rose balm', { qty: 3, wholesaleCents: null });
  await sellForCash(api, [{ productId, qty: 1 }]);
  await consultant.open('inventory');
  await taps.on('More actions');
  await taps.on('Shelf value');
  await expect(shown(page, '1 item has no cost, so the value at cost is too low.')).toBeVisible();
  await taps.on('Enter costs');
  await taps.on(/^Rose balm/);
  await taps.on('Save');
  await expect(shown(page, 'Type an amount first.')).toBeVisible();
  await keyIn(page, 10);
  await taps.on('Save');
  await expect(shown(page, 'All that you stock or have sold has a cost')).toBeVisible();
  expect((await api.call('getTakings')).sales.profitCents).toBe(1000);

  await consultant.open(`inventory/${productId}`);
  await taps.on('Cost, $10.00');
  await keyIn(page, 8);
  await taps.on('Save');
  await expect(shown(page, 'Cost corrected to $8.00')).toBeVisible();
  await expectAccessible(page);
  expect((await api.call('getShelfValue')).costCents).toBe(1600);
});

test('Select all takes every item, and a minimum must be typed', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  await Promise.all(Array.from({ length: 130 }, (_, index) => stockProduct(api, `Shade ${index}`)));
  await consultant.open('inventory');
  await taps.on('More actions');
  await taps.on('Select several');
  await taps.on('Select all');
  await expect(shown(page, '130 selected')).toBeVisible();
  await taps.on('Set minimum');
  await taps.on('Save');
  await expect(shown(page, 'Type a number first.')).toBeVisible();
  await keyIn(page, 2);
  await taps.on('Save');
  await expect(shown(page, 'Minimum set to 2 for 130 items')).toBeVisible();
  expect((await api.call('listInventory', { query: { low: true, limit: 200 } })).items).toHaveLength(130);
});

test('count mode takes scanned items one after another, with one entry each', async ({ page, consultant, taps }) => {
  const productId = await stockProduct(consultant.api, 'Rose balm', { barcode: '4006381333931' });
  await consultant.open('count');
  await taps.on('Scan a barcode');
  for (const [code, units] of [
    ['4006381333931', 4],
    ['rose-balm', 6],
  ] as const) {
    await field(page, 'Barcode or SKU').fill(code);
    await taps.on('Look up');
    await keyIn(page, units);
    await taps.on('Next');
  }
  await taps.on('Close');
  await taps.on('Review differences');
  await expect(shown(page, '1 of 1 item off')).toBeVisible();
  await taps.on('Save all');
  await expect.poll(() => itemOf(consultant.api, productId)).toMatchObject({ qty: 6 });
});

test('a list may shrink while its rows wait to be measured', async ({ page, consultant }) => {
  for (const name of ['Aloe gel', 'Bath salts', 'Clay mask', 'Rose balm']) await stockProduct(consultant.api, name);
  await consultant.open('inventory');
  await expect(row(page, /^Rose balm/)).toBeVisible();

  // React Native for Web measures on a timer of 0 ms.
  const held = await page.evaluateHandle(() => {
    const [timers, { setTimeout }] = [[] as (() => void)[], window];
    window.setTimeout = ((run: () => void, ms?: number) =>
      ms === 0 ? timers.push(run) : setTimeout(run, ms)) as never;
    return timers;
  });
  await page.setViewportSize({ width: 380, height: 844 });
  await expect.poll(() => held.evaluate((timers) => timers.length)).toBeGreaterThan(0);
  await held.evaluate((timers) => timers.splice(0).forEach((run) => run()));
  await expect.poll(() => held.evaluate((timers) => timers.length)).toBeGreaterThanOrEqual(4);
  await field(page, 'Search inventory').fill('rose');
  await expect(row(page, /^Aloe gel/)).toBeHidden();

  await held.evaluate((timers) => timers.splice(0).forEach((run) => run()));
  await expect(row(page, /^Rose balm/)).toBeVisible();
});
