import { expect, field, shown, test } from './support';
import { ordersOf, row, stockUp, total } from './support/selling';

test('a rate by place goes from her settings to a contact, her sale and the report', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  const productId = await stockUp(consultant, 'Gift set', 5000);
  const { id: contactId } = await api.call('createContact', { body: { name: 'Test Customer' } });
  await api.call('updateSettings', { body: { taxPercent: 5, shippingRateCents: 1000 } });

  await consultant.open('settings/orders');
  await taps.on(page.getByRole('switch', { name: 'Tax shipping too' }));
  await taps.on(row(page, 'Rates by place'));
  await taps.on('Add a rate');
  await field(page, 'Place').fill('Lake County');
  await field(page, 'Rate').fill('7');
  await taps.on(page.getByRole('dialog').getByRole('button', { name: 'Save' }));
  await expect(row(page, 'Lake County')).toContainText('7%');
  await taps.on('Back');
  await taps.on('Save');
  await expect(shown(page, 'Settings saved')).toBeVisible();

  await consultant.open(`contact-editor?contactId=${contactId}`);
  await taps.on(page.getByRole('button', { name: /^Sales tax/ }));
  await taps.on(page.getByRole('radio', { name: 'Lake County 7%' }));
  await taps.on('Save');
  await expect.poll(async () => (await api.call('getContact', { params: { id: contactId } })).taxRateId).toBeTruthy();

  await consultant.open(`sale?contactId=${contactId}&productId=${productId}`);
  await expect(row(page, 'Sales tax')).toContainText('Lake County 7%');
  await expect(total(page)).toContainText('$64.20');
  await taps.on(row(page, 'Sales tax'));
  await expect(page.getByRole('dialog', { name: 'Sales tax' })).toContainText('Automatic');
  await page.waitForTimeout(500);
  await taps.on('Done');
  await taps.on(page.getByRole('button', { name: 'Cash, exactly $64.20' }));
  await expect
    .poll(() => ordersOf(consultant))
    .toMatchObject([{ taxName: 'Lake County', taxCents: 420, status: 'paid' }]);

  await consultant.open('reports');
  await taps.on(row(page, 'Sales tax'));
  await expect(shown(page, 'Lake County 7%')).toBeVisible();
  await expect(shown(page, '$60.00')).toBeVisible();
  await page.waitForTimeout(500);
});
