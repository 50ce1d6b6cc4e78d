import { expect, expectAccessible, field, shown, test } from './support';
import { approveMerchant, enterCard, openPayment, ordersOf, row, stockUp, total } from './support/selling';
import { keyIn } from './support/stock';

test('$30 by card awaits payment, and $20 in cash pays it', async ({ page, practiceConsultant: her, taps }) => {
  await openPayment(her, [{ productId: await stockUp(her, 'Gift set', 5000), qty: 1 }]);
  await expect(row(page, 'New card')).toBeDisabled();
  await expectAccessible(page);
  await taps.on('Merchant account');
  await taps.on('Apply for a merchant account');
  await taps.on(page.frameLocator('iframe').getByRole('button', { name: 'Approve application' }));
  await expect(page.frameLocator('iframe').getByText('Approved.')).toBeVisible();
  await taps.on('Close');
  await expect(shown(page, /^Active$/)).toBeVisible();
  await expectAccessible(page);
  await taps.on('Back');

  await taps.on(row(page, 'New card'));
  await keyIn(page, 60);
  await taps.on('Enter the card');
  await expect(shown(page, 'Only $50.00 is left to pay.')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Delete');
  await keyIn(page, 30);
  await enterCard(page, taps, 'approved');
  await expect(shown(page, '$30.00 of $50.00 paid')).toBeVisible();
  await expect(shown(page, 'Awaiting payment')).toBeVisible();
  expect(await ordersOf(her)).toMatchObject([{ status: 'awaitingPayment' }]);

  await taps.on(row(page, 'Cash'));
  await taps.on('Record payment');
  await expect(shown(page, 'Paid in full: $50.00')).toBeVisible();
  expect(await ordersOf(her)).toMatchObject([{ status: 'paid' }]);
  await taps.on(row(page, 'Mark as handed over'));
  await expect(shown(page, 'The order is complete.')).toBeVisible();
  const download = page.waitForEvent('download');
  await taps.on(row(page, 'Share the receipt'));
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});

test('a dropship line disables cash, says why and offers the way out', async ({ page, consultant, taps }) => {
  await stockUp(consultant, 'Rose balm', 2000);
  await stockUp(consultant, 'Night cream', 3000);
  await consultant.open('sale');
  await taps.on(row(page, 'Rose balm'));
  await taps.on(row(page, 'Night cream'));
  await taps.on('Review cart');
  await taps.on(row(page, '1 × $30.00'));
  await taps.on(page.getByRole('radio', { name: 'Dropship' }));
  await taps.on('Done');
  await taps.on('Take payment');
  await expect(row(page, 'Cash')).toBeDisabled();
  await expect(shown(page, 'Outside payments cannot cover dropship items')).toBeVisible();
  await expect(shown(page, 'No card processor is connected')).toBeVisible();

  await taps.on(row(page, 'Move dropship items'));
  await expect(total(page)).toContainText('$20.00');
  await taps.on(row(page, 'Cash'));
  await taps.on('Record payment');
  await taps.on('Next: dropship order #2');
  await taps.on(row(page, 'Charged by the company'));
  await taps.on('Record $30.00');
  await expect(shown(page, 'Enter the company’s confirmation number.')).toBeVisible();
  await field(page, 'Confirmation number').fill('A-1001');
  await taps.on('Record $30.00');
  await expect(shown(page, 'Paid in full: $30.00')).toBeVisible();
  await taps.on('Done');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('three even shares with a decline among them, and the card is saved', async ({
  page,
  practiceConsultant: her,
  taps,
}) => {
  await approveMerchant(her);
  const lines = [{ productId: await stockUp(her, 'Gift set', 5000), qty: 1 }];
  const { contactId } = await openPayment(her, lines, { newContact: { name: 'Maya Chen' } });
  await taps.on(row(page, 'Other'));
  await taps.on(page.getByRole('radio', { name: '÷ 3' }));
  await taps.on('Venmo');
  await taps.on('Record payment');
  await taps.on(row(page, 'New card'));
  await enterCard(page, taps, 'declined');
  await expect(page.getByRole('alert')).toContainText('$16.67 was declined');
  await taps.on(row(page, 'New card'));
  await taps.on(page.getByRole('checkbox', { name: 'Save this card' }));
  await enterCard(page, taps, 'approved');
  await taps.on(row(page, 'Cash'));
  await taps.on('Record payment');
  await expect(shown(page, 'Paid in full: $50.00')).toBeVisible();
  expect((await ordersOf(her))[0]?.payments).toMatchObject([
    { label: 'Venmo', amountCents: 1667, status: 'succeeded' },
    { method: 'card', amountCents: 1667, status: 'failed' },
    { method: 'card', amountCents: 1667, status: 'succeeded' },
    { method: 'cash', amountCents: 1666, status: 'succeeded' },
  ]);

  await openPayment(her, lines, { contactId });
  await taps.on(row(page, 'Visa 4242'));
  await keyIn(page, 10);
  await taps.on('Charge');
  await expect(shown(page, '$10.00 of $50.00 paid')).toBeVisible();
  await taps.on('Remove Visa 4242');
  await taps.on('Remove');
  await expect(shown(page, 'Saved card')).toBeHidden();
});

test('a pending card holds the balance, and the screen follows when it settles', async ({
  page,
  practiceConsultant: her,
  taps,
}) => {
  await approveMerchant(her);
  await openPayment(her, [{ productId: await stockUp(her, 'Gift set', 5000), qty: 1 }]);
  await taps.on(row(page, 'New card'));
  await enterCard(page, taps, 'pending');
  await expect(shown(page, '$50.00 is pending')).toBeVisible();
  await expect(row(page, 'Cash')).toBeHidden();
  await taps.on('Settle test payment');
  await taps.on(page.frameLocator('iframe').getByRole('button', { name: 'Approve $50.00' }));
  await expect(shown(page, 'Paid in full: $50.00')).toBeVisible();
});

test('a lost answer counts once, and the same amount can then be taken again', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  await openPayment(consultant, [{ productId: await stockUp(consultant, 'Gift set', 5000), qty: 1 }]);
  await network.loseNextAnswer(/\/payments$/);
  for (const paid of ['$10.00', '$20.00']) {
    await taps.on(row(page, 'Cash'));
    await keyIn(page, 10);
    await taps.on('Record payment');
    await expect(shown(page, `${paid} of $50.00 paid`)).toBeVisible();
    await expect(row(page, 'Cash')).toBeEnabled();
  }
  expect((await ordersOf(consultant))[0]?.payments).toHaveLength(2);

  await network.disconnect();
  await page.reload();
  await expect(shown(page, 'No payment can be taken offline')).toBeVisible();
  await taps.on(row(page, 'Check'));
  await taps.on('Add');
  await expect(shown(page, 'Noted on this phone')).toBeVisible();
  await expect(row(page, 'Cash')).toBeHidden();

  await network.reconnect();
  await consultant.open();
  await expect(row(page, '1 payment to record')).toContainText('$30.00');
  expect((await ordersOf(consultant))[0]?.paidCents).toBe(2000);
  await taps.on('Record 1 payment');
  await expect(shown(page, 'Recorded on #1')).toBeVisible();
  expect((await ordersOf(consultant))[0]?.paidCents).toBe(5000);
});

test('a changed total and too little stock each stop the payment and show the way on', async ({
  page,
  consultant,
  taps,
}) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000, 1);
  await openPayment(consultant, [{ productId, qty: 3 }]);
  await taps.on(row(page, 'Cash'));
  await consultant.api.call('updateProduct', { params: { id: productId }, body: { priceCents: 2200 } });
  await taps.on('Record payment');
  await expect(page.getByRole('alert')).toContainText('changed from $60.00 to $66.00');
  await expect(total(page)).toContainText('$66.00');

  await taps.on(row(page, 'Cash'));
  await taps.on('Record payment');
  await expect(page.getByRole('alert')).toContainText('3 wanted, 1 free');
  await taps.on('Sell the rest as open-order');
  await expect(shown(page, 'Paid in full: $66.00')).toBeVisible();
  expect((await ordersOf(consultant))[0]?.lines).toMatchObject([
    { qty: 1, fulfillment: 'inventory' },
    { qty: 2, fulfillment: 'openOrder' },
  ]);
});

test('an order that costs nothing is paid when she confirms it', async ({ page, consultant, taps }) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  await openPayment(consultant, [{ productId, qty: 1, discount: { type: 'percent', value: 100 } }]);
  await taps.on('Confirm the order');
  await expect(shown(page, 'Paid in full: $0.00')).toBeVisible();
});

test('a wholesale order is split over a card label and a check', async ({ page, consultant, taps }) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000, 0);
  await consultant.api.call('setMinimum', { params: { productId }, body: { minQty: 4 } });
  const { id } = await consultant.api.call('checkOutWholesaleCart', { body: {} });
  await consultant.open(`orders/${id}/payment`);
  await taps.on(row(page, 'New card'));
  await field(page, 'Brand').fill('Visa');
  await field(page, 'Last four digits').fill('1881');
  await taps.on('Save card');
  await taps.on(page.getByRole('radio', { name: '÷ 2' }));
  await taps.on('Record payment');
  await taps.on(row(page, 'Check'));
  await taps.on('Record payment');
  await expect(shown(page, 'Paid in full: $20.00')).toBeVisible();
  await expect(shown(page, 'Card (Visa 1881)')).toBeVisible();
});

test('pay later shows for corporate products by dropship, and for nothing else', async ({
  page,
  practiceConsultant: her,
  taps,
}) => {
  await approveMerchant(her);
  const productId = await stockUp(her, 'Gift set', 5000);
  await openPayment(her, [{ productId, qty: 1 }]);
  await expect(row(page, 'New card')).toBeEnabled();
  await expect(row(page, 'Pay later')).toBeHidden();

  await openPayment(her, [{ productId, qty: 1, fulfillment: 'dropship' }]);
  await taps.on(row(page, 'Pay later'));
  await taps.on('Charge');
  await expect(shown(page, 'Paid in full: $50.00')).toBeVisible();
});
