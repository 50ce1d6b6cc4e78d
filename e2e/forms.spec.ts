import { expect, field, shown, test } from './support';

test('a form keeps what another device changed, and says so where both changed a field', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  await consultant.open('settings/orders');
  await field(page, 'Payment instructions').fill('Venmo @dana');
  await field(page, 'Shipping rate').fill('6');
  await api.call('updateSettings', { body: { taxPercent: 8.25, shippingRateCents: 700 } });
  await taps.on('Save');
  await expect(shown(page, 'Another device changed this to $7.00. Save again to keep yours.')).toBeInViewport();
  await taps.on('Save');
  await expect(shown(page, 'Settings saved')).toBeVisible();
  expect(await api.call('getSettings')).toMatchObject({
    taxPercent: 8.25,
    shippingRateCents: 600,
    paymentInstructions: 'Venmo @dana',
  });

  const toast = (await page.getByRole('alert').boundingBox())!;
  const pinned = (await page.getByRole('button', { name: 'New sale' }).boundingBox())!;
  expect(toast.y + toast.height).toBeLessThan(pinned.y);
});

test('each try at saving scrolls to an error that is out of view', async ({ page, consultant, taps }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await consultant.open('product-editor?bundle=true');
  await field(page, 'Name').fill('Gift set');
  await field(page, 'SKU').fill('SET');
  await field(page, 'Price').fill('30');
  for (let tries = 0; tries < 2; tries++) {
    await field(page, 'Description').evaluate((input) => input.scrollIntoView());
    await taps.on('Save');
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  }
});
