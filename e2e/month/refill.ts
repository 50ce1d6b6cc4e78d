import { expect, field, shown } from '../support';
import { row } from '../support/selling';
import { dollars, refill } from './books';
import { expectPaid, expectShelf, pay, type Day } from './hands';

export async function placeTheRefill(day: Day): Promise<void> {
  const { page, taps } = day;
  await taps.on(/^Wholesale cart/);
  await expect(row(page, 'Clay mask')).toContainText('Minimum stock · 3');
  await expect(row(page, 'Night cream')).toContainText('Minimum stock · 1');
  await expect(row(page, 'Gift set')).toContainText('Party owed · 1');
  await taps.on('Checkout');
  await field(page, 'Shipping').fill('9.50');
  await taps.on('Place order');
  await field(page, 'Confirmation number').fill('CO-7731');
  await taps.on(`Pay ${dollars(refill)}`);
  await pay(day, 'Check');
  await expectPaid(day, refill);
  await taps.on('Done');
  await expect(row(page, 'Wholesale cart')).toContainText('Nothing to order');
}

export async function receiveItShort(day: Day): Promise<void> {
  const { page, taps } = day;
  await taps.on(/^Receive a delivery/);
  await taps.on('Decrease Arrived, Clay mask');
  await taps.on(page.getByRole('checkbox', { name: /^Close short: 1 unit/ }));
  await taps.on('Receive 4, and close');
  await expect(shown(page, /^Completed$/)).toBeVisible();

  await taps.on(/^Bea Ortiz.*1 × Gift set/);
  await taps.on('Deliver');
  await taps.on('Mark 1 unit delivered');
  await expect(shown(page, /is completed/)).toBeVisible();
  await taps.on('Back');
  await taps.on('Done');
  await expect(page.getByRole('button', { name: 'Orders to fulfill, 0' })).toBeVisible();
  await expect(row(page, 'Wholesale cart')).toContainText('1 product to order');
  await expectShelf(day, { 'Rose balm': 8, 'Night cream': 3, 'Gift set': 0, 'Clay mask': 5 });
}
