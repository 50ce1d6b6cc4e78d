import { expect, shown } from '../support';
import { row } from '../support/selling';
import { costOfGoodsSold, credit, dollars, monthOf, refill, refillRefund, shelf, shelfValue, tenders } from './books';
import { expectShelf, openFromMore, openTab, type Day } from './hands';

export async function closeTheBooks(day: Day): Promise<void> {
  const { page, taps } = day;
  await openFromMore(day, 'Sales.*What you sold');
  await openTab(day, 'Month');
  for (const [label, cents] of Object.entries({
    ...tenders,
    Goods: monthOf('goods'),
    'Sales tax': monthOf('tax'),
    Shipping: monthOf('shipping'),
    'Total sales': monthOf('total'),
    'What they cost you': -costOfGoodsSold,
    'Gross profit': monthOf('goods') - costOfGoodsSold,
  })) {
    await expect(shown(page, new RegExp(`^${label}$`)).locator('../..')).toContainText(dollars(cents));
  }
  await expect(shown(page, `${dollars(refill - refillRefund)} that you paid for wholesale orders`)).toBeVisible();
  await taps.on('Back');

  await taps.on(/^Host credit/);
  await expect(row(page, 'Maya Chen')).toContainText(dollars(credit.mayaAfterReturn - credit.maya));
  await expect(row(page, 'Zoë Park')).toContainText(dollars(credit.zoeAfterReturn));
  await taps.on('Back');

  await expectShelf(day, shelf);
  await taps.on('More actions');
  await taps.on('Shelf value');
  await expect(page.getByRole('group', { name: `At cost, ${dollars(shelfValue.cost)}` })).toBeVisible();
  await expect(page.getByRole('group', { name: `At retail, ${dollars(shelfValue.retail)}` })).toBeVisible();
  await taps.on('Back');

  await openTab(day, 'Home');
  await taps.on(/^Wholesale cart/);
  await expect(row(page, 'Rose balm')).toContainText(`Minimum stock · ${6 - shelf['Rose balm']}`);
  await expect(row(page, 'Clay mask')).toContainText(`Minimum stock · ${6 - shelf['Clay mask']}`);
}
