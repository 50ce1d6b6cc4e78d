import type { Page } from '@playwright/test';
import { expect, expectAccessible, field, shown, test } from './support';
import { downloaded } from './support/files';

const row = (page: Page, name: RegExp) => page.getByRole('button', { name });
const LIPSTICK = { source: 'corporate', sku: 'L', name: 'Lipstick', priceCents: 2000, wholesaleCents: 1000 } as const;

test('she records what she spends, and her profit and year follow', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const { id: productId } = await api.call('createProduct', { body: LIPSTICK });
  await api.call('addStockMove', { body: { productId, kind: 'count', counted: 12 } });
  await api.call('addStockMove', { body: { productId, kind: 'adjust', delta: -1, cause: 'gift' } });
  const payments = [{ method: 'cash', amountCents: 20_000 } as const];
  await api.call('recordSale', { body: { lines: [{ productId, qty: 10 }], newContact: { name: 'Maya' }, payments } });
  await consultant.open('');

  await taps.on('Add an expense');
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('20');
  await taps.on('Booth fees');
  await taps.on('Save');
  await expect(shown(page, 'Booth fees: $20.00 saved')).toBeVisible();

  await consultant.open('expenses');
  await expect(row(page, /^Booth fees.*\$20\.00/)).toBeVisible();
  await taps.on('New expense');
  await taps.on(page.getByRole('radio', { name: 'Mileage' }));
  await taps.on('Save');
  await expect(shown(page, 'Enter your rate, in cents a mile.')).toBeVisible();
  await field(page, 'Miles').fill('12.3');
  await field(page, 'Cents a mile').fill('65.5');
  await field(page, 'Category').fill('Fair');
  await expect(shown(page, '$8.06')).toBeVisible();
  await expectAccessible(page);
  await taps.on('Save');
  await expect(row(page, /^Fair.*12\.3 miles.*\$8\.06/)).toBeVisible();

  await consultant.open('profit');
  await expect(shown(page, '$61.94')).toBeVisible();
  await taps.on(/^Expenses/);
  await taps.on(/^Booth fees/);
  await field(page, 'Amount').fill('25');
  const chooser = page.waitForEvent('filechooser');
  await taps.on('Snap the receipt');
  await (await chooser).setFiles('apps/mobile/assets/icon.png');
  await taps.on('Save');
  await taps.on(/^Booth fees.*\$25\.00/);
  await taps.on('See the receipt');
  await expect(page.getByRole('img', { name: 'The receipt' })).toHaveJSProperty('naturalWidth', 1024);
  await taps.on('Close');
  await taps.on('Back');
  await taps.on('Back');
  await expect(shown(page, '$56.94')).toBeVisible();

  await taps.on(/^Mileage/);
  await taps.on(/^Fair/);
  await taps.on('Delete trip');
  await taps.on('Delete');
  await expect(shown(page, 'Nothing here')).toBeVisible();

  await consultant.open('year-summary');
  await expect(shown(page, '$65.00')).toBeVisible();
  const csv = await downloaded(page, 'Share CSV');
  expect(csv).toContain('Profit,Net profit,65.00');
  expect(csv).toContain('Inventory at cost,Closing stock,10.00');
  expect(await downloaded(page, 'Share PDF')).toMatch(/^%PDF-/);

  await consultant.open('best-customers');
  await taps.on(/^Maya.*\$200\.00/);
  await expect(shown(page, 'Lifetime spend').locator('..')).toContainText('$200.00');
});

test('the wholesale cart shows how far her target is', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const { id: productId } = await api.call('createProduct', { body: LIPSTICK });
  await api.call('addToWholesaleCart', { body: { productId, qty: 10 } });
  await api.call('checkOutWholesaleCart', { body: {} });
  await api.call('addToWholesaleCart', { body: { productId, qty: 5 } });

  await consultant.open('reports');
  await taps.on(/^Wholesale target/);
  await field(page, 'I want to order').fill('225');
  await taps.on('Save');
  await expect(shown(page, 'Target saved')).toBeVisible();
  await consultant.open('wholesale-cart');
  await taps.on(/target: \$225\.00.*\$100\.00 ordered\. \$75\.00 to go after this cart/);
  await taps.on('Remove target');
  await expect(row(page, /^Lipstick/)).toBeVisible();
  await expect(row(page, /target: /)).toBeHidden();
});
