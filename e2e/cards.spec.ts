import { expect, shown, test } from './support';
import { approveMerchant, openPayment, row, stockUp } from './support/selling';

test('she cancels a charge that waits for the customer, and has the next one confirmed on her phone', async ({
  page,
  practiceConsultant: her,
  taps,
}) => {
  await approveMerchant(her);
  await openPayment(her, [{ productId: await stockUp(her, 'Gift set', 5000), qty: 1 }]);
  const gatewayPage = page.frameLocator('iframe');
  async function chargeCardThatAsks() {
    await taps.on(row(page, 'New card'));
    await taps.on('Enter the card');
    await taps.on(gatewayPage.getByRole('button', { name: 'needs confirming' }));
    await expect(shown(page, '$50.00 needs confirming')).toBeVisible();
  }

  await chargeCardThatAsks();
  await taps.on('Cancel this payment');
  await taps.on('Cancel payment');
  await expect(shown(page, '$50.00 was cancelled')).toBeVisible();

  await chargeCardThatAsks();
  await taps.on('Confirm on this phone');
  await taps.on(gatewayPage.getByRole('button', { name: 'It is me' }));
  await expect(shown(page, 'Paid in full: $50.00')).toBeVisible();
});

test('she pays a failed card refund herself, and sees a lost dispute on its order', async ({
  page,
  practiceConsultant: her,
  taps,
}) => {
  await approveMerchant(her);
  const lines = [{ productId: await stockUp(her, 'Gift set', 5000), qty: 1 }];
  async function sell(cardToken: string) {
    const { id } = await her.api.call('createOrder', { body: { lines } });
    return her.api.call('payOrder', { params: { id }, body: { method: 'card', amountCents: 5000, cardToken } });
  }

  const { order } = await sell('test_refund_failed');
  await her.api.call('cancelOrder', { params: { id: order.id } });
  await her.open(`orders/${order.id}`);
  await expect(shown(page, 'The card refund failed. The card is closed.')).toBeVisible();
  await taps.on('It was paid back another way');
  await taps.on('Venmo');
  await expect(shown(page, 'Refund: Venmo')).toBeVisible();

  const disputed = await sell('test_succeeded');
  await page.goto((await her.api.call('getMerchant')).testPaymentsUrl!);
  await page.getByRole('button', { name: 'The customer disputes $50.00' }).first().click();
  await page.getByRole('button', { name: 'Lose the $50.00 dispute' }).click();
  await expect(page.getByText('No payment is pending.')).toBeVisible();
  await her.open(`orders/${disputed.order.id}`);
  await expect(shown(page, 'Dispute lost')).toBeVisible();
  await expect(shown(page, 'Awaiting payment')).toBeVisible();
});

test('a customer leaves her bank’s page, cancels, and then confirms a second try', async ({
  page,
  practiceConsultant: her,
}) => {
  await approveMerchant(her);
  const lines = [{ productId: await stockUp(her, 'Gift set', 5000), qty: 1 }];
  const { id: contactId } = await her.api.call('createContact', { body: { name: 'Test Customer' } });
  const body = { contactId, lines, fulfillment: 'inventory' as const, dueDate: '2099-01-01' };
  const { id } = await her.api.call('createInvoice', { body });
  await her.api.call('sendInvoice', { params: { id } });
  const { url } = await her.api.call('getInvoice', { params: { id } });
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click();
  async function payByCardThatAsks() {
    await page.getByLabel(/address/i).fill('1 Main St');
    await press(/by card/);
    await press('needs confirming');
    await press('Pay $50.00 by card');
    await expect(page.getByRole('heading', { name: 'Confirm this payment' })).toBeVisible();
  }

  await page.goto(url);
  await payByCardThatAsks();
  await page.goto(url);
  await expect(page.getByRole('link', { name: 'Confirm the payment' })).toBeVisible();
  await press('Cancel it and pay another way');
  await expect(page.getByText('The payment was cancelled.')).toBeVisible();

  await payByCardThatAsks();
  await press('It is me');
  await expect(page.getByText('This invoice is paid.')).toBeVisible();
});

test('the application opens in the browser when the processor asks for that', async ({
  page,
  practiceConsultant: her,
  taps,
}) => {
  const { url } = await her.api.call('applyForMerchant');
  await fetch(url, { method: 'POST', body: new URLSearchParams({ decision: 'browser' }) });
  await her.open('merchant');
  const opened = page.context().waitForEvent('page');
  await taps.on('Continue the application');
  await (await opened).getByRole('button', { name: 'Approve application' }).click();
  await page.bringToFront();
  await expect(shown(page, 'You can take cards and pay later.')).toBeVisible();
});
