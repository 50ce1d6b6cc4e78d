import { expect, field, shown } from '../support';
import { row } from '../support/selling';
import { credit, dollars, sales } from './books';
import { addContact, expectPaid, expectShelf, openFromMore, openTab, pay, pick, type Day } from './hands';

export async function planTheParty(day: Day): Promise<void> {
  const { page, taps } = day;
  await openTab(day, 'Parties');
  await taps.on('Plan a party');
  await field(page, 'Party name').fill('Spring Night');
  await taps.on(row(page, 'Add a host'));
  await taps.on(row(page, 'Maya Chen'));
  await taps.on(row(page, 'Add a host'));
  await addContact(day, 'Zoë Park');
  await field(page, 'Credit').fill('10');
  await field(page, 'Once sales reach').fill('200');
  await taps.on('Save');
  for (const guest of ['Ann Lee', 'Bea Ortiz']) {
    await taps.on('Add guests');
    await addContact(day, guest);
    await taps.on('Add 1 guest');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(row(page, guest)).toBeVisible();
  }
}

export async function runTheParty(day: Day): Promise<void> {
  const { page, taps, network } = day;
  await taps.on("Today's parties, 1");
  await taps.on(row(page, 'Spring Night'));
  await expect(row(page, 'Ann Lee')).toBeVisible();

  await network.disconnect();
  for (const [guest, products, { total }] of [
    ['Ann Lee', ['Gift set', 'Night cream'], sales.ann],
    ['Bea Ortiz', ['Gift set', 'Gift set', 'Clay mask'], sales.bea],
  ] as const) {
    await taps.on(row(page, guest));
    await pick(day, ...products);
    await taps.on('Review cart');
    await taps.on('Back');
    await expect(row(page, guest)).toContainText(dollars(total));
  }
  await expect(shown(page, 'You are offline')).toBeVisible();
  await network.reconnect();
  await expect(shown(page, 'You are offline')).toBeHidden();

  await taps.on(row(page, 'Ann Lee'));
  await taps.on(row(page, 'Take payment'));
  await pay(day, 'Check');
  await expectPaid(day, sales.ann.total);
  await taps.on('Done');

  await taps.on(row(page, 'Bea Ortiz'));
  await taps.on(row(page, 'Take payment'));
  await pay(day, 'Cash', 100);
  await expect(page.getByRole('alert')).toContainText('2 wanted, 1 free');
  await taps.on('Sell the rest as open-order');
  await expect(shown(page, `$100.00 of ${dollars(sales.bea.total)} paid`)).toBeVisible();
  await pay(day, 'Check');
  await expectPaid(day, sales.bea.total);
  await taps.on('Done');

  await taps.on('Complete party');
  const preview = page.getByRole('dialog', { name: 'Complete party' });
  await expect(preview).toContainText(`${dollars(sales.ann.goods + sales.bea.goods)} × 10% ÷ 2`);
  await expect(preview).toContainText('1 × Gift set');
  await taps.on('Complete and post credit');
  await expect(page.getByRole('button', { name: /credited/ })).toContainText([
    dollars(credit.maya),
    dollars(credit.zoe),
  ]);
  await taps.on('Back');
  await expectShelf(day, { 'Rose balm': 8, 'Night cream': 2, 'Gift set': -1, 'Clay mask': 3 });
}

export async function spendHostCredit(day: Day): Promise<void> {
  const { page, taps } = day;
  await openFromMore(day, 'Host credit');
  await taps.on(row(page, 'Maya Chen'));
  await taps.on('New sale');
  await pick(day, 'Rose balm', 'Rose balm');
  await taps.on('Review cart');
  await taps.on('Apply');
  await taps.on(page.getByRole('radio', { name: 'Hand over' }));
  await taps.on('Take payment');
  await pay(day, 'Cash');
  await expectPaid(day, sales.mayaWithCredit.total);
  await taps.on('Done');
  await expect(row(page, 'Spent on order')).toContainText(`${dollars(-credit.maya)}Balance $0.00`);
}

export async function takeAReturn(day: Day): Promise<void> {
  const { page, taps } = day;
  const refund = dollars(-sales.annReturn.total);
  await openTab(day, 'Orders');
  await taps.on(/#\d+ · Ann Lee/);
  await taps.on('More actions');
  await taps.on('Return items');
  await taps.on('Increase Night cream');
  await expect(shown(page, `You hand back ${refund}: Check.`)).toBeVisible();
  await taps.on('Return 1 unit');
  await taps.on('Mark as refunded');
  await expect(shown(page, `${refund} refunded: Check`)).toBeVisible();

  await taps.on('Party');
  await expect(page.getByRole('button', { name: /credited/ })).toContainText([
    dollars(credit.mayaAfterReturn),
    dollars(credit.zoeAfterReturn),
  ]);
  await taps.on('Back');
  await taps.on('Contact');
  await expect(row(page, /#\d+/)).toContainText(dollars(sales.ann.total));
}
