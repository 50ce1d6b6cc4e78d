import { expect, field, PASSWORD, shown } from '../support';
import { chooseFile } from '../support/files';
import { row } from '../support/selling';
import { keyIn } from '../support/stock';
import { PRICE_LIST, STOCK_SHEET } from './books';
import { expectShelf, openFromMore, type Day } from './hands';

async function importSheet({ page, taps }: Day, name: string, text: string): Promise<void> {
  await chooseFile(page, name, text);
  await taps.on('Import 4 products');
  await expect(shown(page, '4 products imported.')).toBeVisible();
}

export async function setUp(day: Day): Promise<void> {
  const { page, taps } = day;
  await taps.on('Create an account');
  await field(page, 'Your name').fill('Dana Reyes');
  await field(page, 'E-mail').fill('dana@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await taps.on('Sign up');

  await taps.on(/^Bring in your spreadsheet/);
  await importSheet(day, 'price-list.csv', PRICE_LIST);
  await taps.on('Import another file');
  await importSheet(day, 'stock.csv', STOCK_SHEET);
  await taps.on('Open inventory');
  await expectShelf(day, { 'Rose balm': 10, 'Night cream': 4, 'Gift set': 2, 'Clay mask': 6 });

  await row(page, 'Rose balm').click({ delay: 1500 });
  await taps.on(page.getByRole('checkbox', { name: /^Clay mask/ }));
  await taps.on('Set minimum');
  await keyIn(page, 6);
  await taps.on('Save');
  await taps.on(/^Night cream/);
  await taps.on('Minimum, 0');
  await keyIn(page, 3);
  await taps.on('Save');
  await taps.on('Back');

  await openFromMore(day, 'Settings');
  await taps.on(/^Orders, shipping and tax/);
  await field(page, 'Shipping rate').fill('5');
  await field(page, 'Minimum shipping charge').fill('7');
  await field(page, 'Sales tax').fill('8.25');
  await field(page, 'Payment instructions').fill('Venmo me, or pay on delivery.');
  await taps.on('Save');
  await expect(shown(page, '$7.00 shipping · 8.25% tax')).toBeVisible();
}
