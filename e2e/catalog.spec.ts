import type { Page } from '@playwright/test';
import { expect, expectAccessible, field, shown, test } from './support';
import { keyIn, sellForCash, stockProduct } from './support/stock';

const ONE_PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';

async function choosePicture(page: Page, button: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('bad input is understood or refused at its field, and the form keeps the rest', async ({
  page,
  consultant,
  taps,
}) => {
  await stockProduct(consultant.api, 'Rose balm');
  await consultant.open('inventory');
  await taps.on('New product');
  await taps.on('Save');
  await expect(shown(page, 'Enter a name.')).toBeVisible();

  await field(page, 'Name').fill('Soy candle');
  await field(page, 'SKU').fill('rose-balm');
  await field(page, 'Price').fill('$12');
  await field(page, 'Wholesale cost').fill('12,50');
  await field(page, 'In stock now').fill('1.5');
  await field(page, 'Minimum').fill('3');
  await taps.on('Save');
  await expect(shown(page, 'Enter a whole number.')).toBeVisible();

  await field(page, 'In stock now').fill('5');
  await taps.on('Save');
  await expect(shown(page, 'Rose balm already has this SKU.')).toBeVisible();
  await expect(field(page, 'Price')).toHaveValue('$12');
  await expectAccessible(page);

  await field(page, 'SKU').fill('SOY-1');
  await taps.on('Save');
  await expect(page.getByRole('button', { name: /^Soy candle SOY-1 5 min 3/ })).toBeVisible();
  const { items } = await consultant.api.call('listProducts', { query: { q: 'soy' } });
  expect(items).toMatchObject([{ source: 'custom', priceCents: 1200, wholesaleCents: 1250 }]);
});

test('a picture that cannot be read is refused, and saving again adds no second product', async ({
  page,
  consultant,
  taps,
}) => {
  const products = async () => (await consultant.api.call('listProducts')).items;
  await consultant.open('catalog');
  await taps.on('Add a product');
  await field(page, 'Name').fill('Soy candle');
  await field(page, 'SKU').fill('SOY-1');
  await field(page, 'Price').fill('12');
  await choosePicture(page, 'Add a picture', Buffer.from('not a picture'));
  await expect(page.getByRole('button', { name: 'Change picture' })).toBeVisible();
  await taps.on('Save');
  await expect(shown(page, /could not be read as a picture/)).toBeVisible();

  await choosePicture(page, 'Change picture', Buffer.from(ONE_PIXEL, 'base64'));
  await expect(shown(page, /could not be read as a picture/)).toHaveCount(0);
  await taps.on('Save');
  await taps.on(/^Soy candle SOY/);
  expect(await products()).toMatchObject([{ imageUrl: expect.stringMatching(/^\/uploads\//) }]);

  await taps.on('Edit');
  await taps.on('Remove picture');
  await taps.on('Save');
  await expect.poll(products).toMatchObject([{ imageUrl: null }]);
});

test('S9: a bundle shows how many can be made, and orders its items', async ({ page, consultant, taps }) => {
  await stockProduct(consultant.api, 'Rose balm', { qty: 5 });
  await stockProduct(consultant.api, 'Toner', { qty: 9 });
  await consultant.open('catalog');
  await taps.on('Add to the catalog');
  await taps.on('Add a bundle');
  await field(page, 'Name').fill('Gift set');
  await field(page, 'SKU').fill('SET-1');
  await field(page, 'Price').fill('50');
  await taps.on('Save');
  await expect(shown(page, 'Add at least one item to the bundle.')).toBeVisible();

  await taps.on('Add items');
  await taps.on(/^Rose balm ROSE/);
  await taps.on(page.getByRole('dialog').getByRole('button', { name: 'Increase Rose balm' }));
  await taps.on(/^Toner TONER/);
  await taps.on('Done · 3 units');
  await expect(shown(page, '$60.00')).toBeVisible();
  await taps.on('Save');

  await taps.on(/^Gift set.*2 can be made/);
  await taps.on('Add to wholesale cart');
  await keyIn(page, 3);
  await taps.on('Add');
  await taps.on('View cart');
  await expect(page.getByRole('button', { name: /^Rose balm.*By hand · 6/ })).toBeVisible();
  await taps.on('Back');
  await expectAccessible(page);
  await taps.on('Add to customer cart');
  await expect(page.getByRole('button', { name: 'Total $50.00' })).toBeVisible();
});

test('R7: a product on an open order cannot be deleted, and another is written off', async ({
  page,
  consultant,
  taps,
}) => {
  const productId = await stockProduct(consultant.api, 'Rose balm', { qty: 5 });
  await stockProduct(consultant.api, 'Toner', { qty: 2 });
  await sellForCash(consultant.api, [{ productId, qty: 1 }]);
  await consultant.open('inventory');

  async function tryToDelete(name: RegExp): Promise<void> {
    await taps.on(name);
    await taps.on('Product details');
    await taps.on('Edit');
    await field(page, 'Barcode').fill('unsaved');
    await taps.on('Delete product');
  }
  await tryToDelete(/^Toner/);
  await expect(shown(page, /^Your stock of 2 units is written off/)).toBeVisible();
  await taps.on('Delete');
  await expect(page.getByRole('button', { name: /min \d/ })).toHaveText([/Rose balm/]);

  await tryToDelete(/^Rose balm/);
  await taps.on('Delete');
  await expect(shown(page, 'Rose balm is on open order #1, so it cannot be deleted.')).toBeVisible();
});
