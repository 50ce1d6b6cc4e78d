import type { ApiClient } from '@direct-sales/api-client';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, field, shown, test } from './support';
import { sellForCash, stockProduct } from './support/stock';

const row = (page: Page, name: RegExp): Locator => page.getByRole('button', { name });
const tile = (page: Page, name: string): Locator => page.getByRole('radio', { name, exact: true });
const qtyOf = async (api: ApiClient, productId: string) =>
  (await api.call('getInventoryItem', { params: { productId } })).qty;

async function stockShades(api: ApiClient): Promise<string[]> {
  const ids = [];
  for (const [variant, qty] of [
    ['Beige', 4],
    ['Ivory', 1],
    ['Tan', 7],
  ] as const)
    ids.push(
      await stockProduct(api, 'Silk Foundation', { variant, sku: `F-${variant}`, category: 'Face', qty, minQty: 2 }),
    );
  return ids;
}

test('S13, S14: her discount prices a new shade that has no SKU, and it refills by the pack', async ({
  page,
  consultant,
  taps,
}) => {
  await consultant.open('settings');
  await taps.on(/^My discount/);
  await field(page, 'My discount').fill('50');
  await expect(shown(page, '$10.00')).toBeVisible();
  await taps.on('Save');
  await expect(shown(page, '50% off retail')).toBeVisible();

  const id = await stockProduct(consultant.api, 'Lipstick', {
    variant: 'Rose',
    category: 'Lips',
    wholesaleCents: null,
  });
  await consultant.open(`catalog/${id}`);
  await expect(shown(page, 'Cost at your discount')).toBeVisible();
  await taps.on('More actions');
  await taps.on('Add a shade or size');
  await field(page, 'Shade or size').fill('Plum');
  await field(page, 'Minimum').fill('8');
  await field(page, 'Units in a pack').fill('6');
  await taps.on('Save');
  await expect(shown(page, 'Lipstick - Plum saved')).toBeVisible();

  await taps.on('Edit');
  await field(page, 'Shade or size').fill('Ruby');
  await field(page, 'Price').fill('22');
  await taps.on('Save');
  await expect(shown(page, 'Lipstick - Ruby saved')).toBeVisible();
  expect((await consultant.api.call('listProducts')).items).toMatchObject([
    { name: 'Lipstick - Plum', sku: 'MY-0002', category: 'Lips', wholesaleCents: 1000, costFromDiscount: true },
    { name: 'Lipstick - Ruby', wholesaleCents: 1100, costFromDiscount: true },
  ]);
  await consultant.open('wholesale-cart');
  await expect(row(page, /you need 8\. It comes in packs of 6, which takes 4 more.*× 12 \$120\.00/)).toBeVisible();
});

test('shades unfold, tiles narrow the lists, and several items are sorted, moved and retired at once', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  await stockShades(api);
  const balm = await stockProduct(api, 'Rose balm', { qty: 9, minQty: 20, category: 'Lips' });
  const toner = await stockProduct(api, 'Toner', { qty: 1, wholesaleCents: 1500 });
  await sellForCash(api, [{ productId: toner, qty: 3, fulfillment: 'openOrder' }], 'Ann Lee');
  await consultant.open('inventory');
  await expect(tile(page, 'Face')).toBeVisible();
  await expect(row(page, /^Ivory/)).toHaveCount(0);
  await taps.on(/^Silk Foundation 3 shades or sizes 1 low 12/);
  await expect(row(page, /^Ivory F-Ivory Low/)).toBeVisible();
  await expectAccessible(page);
  await tile(page, 'Lips').click();
  await expect(row(page, /min \d|in all/)).toHaveText([/Rose balm/]);
  await tile(page, 'All categories').click();

  await taps.on('Sort');
  await taps.on('How fast it sells');
  const top = async (name: RegExp) => (await row(page, name).boundingBox())?.y ?? NaN;
  await expect(row(page, /^Toner.*3 sold in 12 weeks/)).toBeVisible();
  expect(await top(/^Toner/)).toBeLessThan(await top(/^Rose balm/));
  await taps.on('Sort');
  await taps.on('Value');
  await expect(row(page, /^Silk Foundation - Tan.*About \$70 at cost/)).toBeVisible();
  expect(await top(/^Silk Foundation - Tan/)).toBeLessThan(await top(/^Silk Foundation - Beige/));
  await taps.on('Sort');
  await taps.on('Name');

  await taps.on('More actions');
  await taps.on('Select several');
  await page.getByRole('checkbox', { name: /^Silk Foundation/ }).click();
  await taps.on('Other changes');
  await taps.on('Set category');
  await page.getByRole('textbox', { name: 'Category' }).fill('Makeup');
  await taps.on('Save');
  await expect(tile(page, 'Makeup')).toBeVisible();
  await expect(tile(page, 'Face')).toHaveCount(0);

  await page.getByRole('tab', { name: 'Owed' }).click();
  await taps.on(/^Toner.*For Ann Lee/);
  await expect(row(page, /^Ann Lee Order #1 2/)).toBeVisible();

  await consultant.open(`retire?productIds=${balm},${toner}`);
  await page.getByRole('checkbox', { name: /^Toner/ }).click();
  await taps.on('Discontinue 1 product');
  await expect(shown(page, '1 product discontinued')).toBeVisible();
  await consultant.open('inventory?filter=clearance');
  await expect(row(page, /^Rose balm ROSE-BALM · Discontinued 9$/)).toBeVisible();
  await taps.on('More actions');
  await taps.on('Select several');
  await taps.on('Select all');
  await taps.on('Other changes');
  await taps.on('Bring back');
  await expect(shown(page, 'Nothing discontinued is left on your shelf')).toBeVisible();
  await taps.on('Undo');
  await expect(row(page, /^Rose balm/)).toBeVisible();

  await consultant.open('count');
  await tile(page, 'Makeup').click();
  await expect(row(page, /expected/)).toHaveCount(3);
});

test('S7, S15: samples come off together, and a loan is partly returned and then settled', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  const [beige, , tan] = (await stockShades(api)) as [string, string, string];
  const balm = await stockProduct(api, 'Rose balm', { qty: 9, category: 'Lips' });
  await consultant.open('inventory');
  await taps.on('More actions');
  await taps.on('Take off the shelf');
  await taps.on('Add items');
  const picker = page.getByRole('dialog');
  await picker.getByRole('button', { name: /^Silk Foundation/ }).click();
  await picker.getByRole('button', { name: /^Beige/ }).click();
  await picker.getByRole('radio', { name: 'Lips' }).click();
  await picker.getByRole('button', { name: /^Rose balm/ }).click();
  await taps.on('Done · 2 units');
  await taps.on('Take off');
  await expect(shown(page, 'Choose what they are for.')).toBeVisible();
  await tile(page, 'Sample').click();
  await field(page, 'Note').fill('Spring fair');
  await taps.on('Take off');
  await expect(shown(page, '2 units taken off the shelf')).toBeVisible();
  expect([await qtyOf(api, beige), await qtyOf(api, balm)]).toEqual([3, 8]);
  await taps.on('Undo');
  await expect.poll(() => qtyOf(api, beige)).toBe(4);

  await taps.on('More actions');
  await taps.on('Loans and trades');
  await page.getByRole('button', { name: 'New loan or trade' }).first().click();
  await field(page, 'Consultant').fill('Tess');
  await taps.on('Add items');
  await picker.getByRole('searchbox').fill('tan');
  await picker.getByRole('button', { name: /^Silk Foundation - Tan/ }).click();
  await taps.on('Done · 1 unit');
  await taps.on('Increase Silk Foundation - Tan');
  await taps.on('Increase Silk Foundation - Tan');
  await tile(page, 'Trade').click();
  await tile(page, 'Lend').click();
  await taps.on('Save');
  await taps.on('It came back');
  await taps.on('Decrease Silk Foundation - Tan');
  await taps.on('Save');
  await expect(row(page, /^Silk Foundation - Tan 1$/)).toBeVisible();
  await taps.on('Back');
  await expect(row(page, /^1 × Silk Foundation - Tan.*She has it/)).toBeVisible();
  await taps.on(/^1 × Silk/);
  await taps.on('Settle up');
  await field(page, 'Money').fill('12');
  await taps.on('Settle');
  await expect(shown(page, '$2.00')).toBeVisible();
  await expectAccessible(page);
  expect(await qtyOf(api, tan)).toBe(6);
  await consultant.open(`inventory/${tan}`);
  await expect(row(page, /^Lent to Tess/)).toBeVisible();
});
