import { expect, field, shown } from './support';
import { approveMerchant, enterCard, row, total } from './support/selling';
import { test } from './support/shopping';
import { stockProduct } from './support/stock';

test('a virtual party is found on her sales page, and a chat sale there earns its host credit', async ({
  page,
  consultant,
  taps,
  newCustomer,
}) => {
  const { api } = consultant;
  await stockProduct(api, 'Rose balm', { qty: 5 });
  const host = await api.call('createContact', { body: { name: 'Maya Chen' } });
  const startsAt = new Date().toISOString();
  const creditRule = { percent: 10, thresholdCents: 0 };
  const party = await api.call('createParty', {
    body: { type: 'virtual', title: 'Spring Night', startsAt, hostIds: [host.id], creditRule },
  });
  await api.call('updateSalesPage', { body: { showParties: true } });

  const guest = await newCustomer();
  await guest.goto((await api.call('getSalesPage')).url);
  await guest.getByRole('link', { name: /Spring Night/ }).click();
  await guest.getByLabel('Your name').fill('Ann Lee');
  await guest.getByLabel('Phone').fill('202 555 0143');
  await guest.getByRole('button', { name: 'Send my answer' }).click();
  await guest.getByRole('button', { name: 'Chat and shop' }).click();
  await field(guest, 'Message').fill('One balm, please');
  await guest.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(guest.getByRole('log')).toContainText('One balm, please');

  await consultant.open('chats');
  await taps.on(/^Ann Lee/);
  await taps.on(page.getByRole('tab', { name: 'Cart' }));
  await taps.on('Add products');
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Done');
  await taps.on(row(page, '1 × $20.00'));
  await field(page, 'Percent off').fill('25');
  await taps.on('Done');
  const cart = guest.getByRole('region', { name: 'Your cart' });
  await expect(cart).toContainText('$15.00');
  await taps.on(row(page, 'Take payment'));
  await taps.on(row(page, 'Cash'));
  await taps.on('Record payment');
  await expect(cart).toContainText('Paid. Thank you!');

  await consultant.open(`parties/${party.id}`);
  await expect(row(page, 'credit so far')).toContainText('$1.50');
  await expect(page.getByRole('button', { name: /^Ann Lee/ })).toHaveText([/\$15\.00\s*paid/]);
});

test('a dropship sale with a BOGO coupon goes through the wholesale cart to completed', async ({
  page,
  practiceConsultant: consultant,
  taps,
}) => {
  const { api } = consultant;
  await approveMerchant(consultant);
  await api.call('updateSettings', { body: { defaultOrderMode: 'dropship' } });
  await api.call('createCoupon', { body: { code: 'PAIR', scope: 'bogo' } });
  await stockProduct(api, 'Night Crème', { priceCents: 3000 });
  await stockProduct(api, 'Rose balm');
  await consultant.open('catalog');
  await field(page, 'Search the catalog').fill('creme');
  await expect(shown(page, 'Rose balm')).toBeHidden();
  await taps.on(/^Night Crème/);
  await taps.on('Add to customer cart');
  await expect(row(page, '1 × $30.00')).toContainText('Dropship');
  await taps.on(row(page, 'Add products'));
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Review cart');
  await taps.on(row(page, 'Add a coupon'));
  await taps.on(row(page, 'PAIR'));
  await expect(total(page)).toContainText('$30.00');
  await taps.on('Take payment');
  await taps.on(row(page, 'New card'));
  await enterCard(page, taps, 'approved');
  await expect(shown(page, 'Paid in full: $30.00')).toBeVisible();

  await consultant.open();
  await taps.on(/^Wholesale cart/);
  await expect(row(page, 'Rose balm')).toContainText(/Dropship|Customer order/);
  await taps.on('Checkout');
  await expect(shown(page, 'No delivery address yet for order #1.')).toBeVisible();
  await taps.on('Place order');
  await taps.on('Done');
  await taps.on(/^Receive a delivery/);
  await taps.on('Mark as shipped');
  await taps.on('Done');

  await taps.on('Orders to fulfill, 1');
  await taps.on(/The company ships it/);
  await taps.on('Deliver');
  await taps.on('Mark 2 units delivered');
  await expect(shown(page, 'Order #1 is completed')).toBeVisible();
});
