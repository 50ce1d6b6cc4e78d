import { expect, expectAccessible, field, shown, test } from './support';
import { row, stockUp, total } from './support/selling';

test('she creates a product coupon, uses it, switches it off and deletes it', async ({ page, consultant, taps }) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  await consultant.open('coupons');
  await taps.on('Create a coupon');
  await field(page, 'Code').fill('rose');
  await taps.on(page.getByRole('radio', { name: 'Products' }));
  await field(page, 'Percent off').fill('101');
  await taps.on('Save');
  await expect(shown(page, 'Enter a percentage from 0 to 100.')).toBeVisible();
  await expect(shown(page, 'Choose at least one product.')).toBeVisible();
  await expectAccessible(page);
  await taps.on(page.getByRole('radio', { name: 'An amount' }));
  await field(page, 'Amount off').fill('$3');
  await taps.on(row(page, 'Add a product'));
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Save');
  await expect(row(page, 'ROSE')).toContainText('$3.00 off 1 product');
  await expectAccessible(page);

  await consultant.open(`sale?productId=${productId}`);
  await taps.on(row(page, 'Add a coupon'));
  await taps.on(row(page, '$3.00 off'));
  await expect(total(page)).toContainText('$17.00');
  const sale = new URL(page.url()).search;

  await consultant.open('coupons');
  await taps.on(row(page, 'ROSE'));
  await taps.on(page.getByRole('switch', { name: 'Active' }));
  await taps.on('Save');
  await expect(row(page, 'ROSE')).toContainText(/Off/);
  await consultant.open(`sale${sale}`);
  await expect(shown(page, 'ROSE is switched off.')).toBeVisible();
  await expect(total(page)).toContainText('$20.00');

  await consultant.open('coupons');
  await taps.on(row(page, 'ROSE'));
  await taps.on('More actions');
  await taps.on('Delete coupon');
  await taps.on('Delete');
  await expect(shown(page, 'No coupons yet')).toBeVisible();
});

test('a code is used once, and a coupon from a flyer is corporate', async ({ page, consultant, taps }) => {
  await consultant.api.call('createCoupon', { body: { code: 'PAIR', scope: 'bogo', owner: 'corporate' } });
  await consultant.open('coupons');
  await taps.on(page.getByRole('tab', { name: 'Corporate' }));
  await taps.on('New coupon');
  await field(page, 'Code').fill('pair');
  await taps.on(page.getByRole('radio', { name: 'Buy one, get one' }));
  await taps.on('Save');
  await expect(field(page, 'Code')).toHaveAccessibleDescription(/PAIR/);
  await field(page, 'Code').fill('fall');
  await taps.on('Save');
  await expect(row(page, 'FALL')).toContainText('Buy one, get one free');
});
