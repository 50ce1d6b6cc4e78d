import { expect, expectAccessible, field, shown, test } from './support';
import { ordersOf, row, stockUp, total } from './support/selling';
import { keyIn } from './support/stock';

test('selling 4 of 5 leaves 1, and the wholesale cart gains 2', async ({ page, consultant, taps }) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  await consultant.api.call('setMinimum', { params: { productId }, body: { minQty: 3 } });
  await consultant.open();
  await taps.on('New sale');
  for (let units = 0; units < 4; units += 1) await taps.on(row(page, 'Rose balm'));
  await expect(total(page)).toContainText('$80.00');
  await expectAccessible(page);
  await taps.on(row(page, 'Take payment'));
  await taps.on(row(page, 'Cash'));
  await taps.on('Record payment');
  await expect(shown(page, 'Paid in full: $80.00')).toBeVisible();
  await expectAccessible(page);
  await taps.on('Done');

  expect(await consultant.api.call('getInventoryItem', { params: { productId } })).toMatchObject({ qty: 1 });
  expect((await consultant.api.call('getWholesaleCart')).lines).toMatchObject([{ productId, qty: 2, tag: 'minStock' }]);
  await taps.on(row(page, /wholesale cart/i));
  await expect(shown(page, 'You keep 3 and have 1, so you need 2.')).toBeVisible();
});

test('a line discount, a coupon and minimum shipping make $38.50', async ({ page, consultant, taps }) => {
  await stockUp(consultant, 'Rose balm', 2000);
  await consultant.api.call('updateSettings', { body: { minShippingCents: 700 } });
  await consultant.api.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
  await consultant.open();
  await taps.on('New sale');
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Increase Rose balm');
  await taps.on('Review cart');
  await taps.on(row(page, '2 × $20.00'));
  await field(page, 'Amount off').fill('5');
  await expectAccessible(page);
  await taps.on('Done');
  await taps.on(row(page, 'Add a coupon'));
  await field(page, 'Coupon code').fill('nope');
  await taps.on('Apply');
  await expect(shown(page, 'There is no coupon with the code NOPE.')).toBeVisible();
  await field(page, 'Coupon code').fill(' ten ');
  await taps.on('Apply');
  await expect(total(page)).toContainText('$38.50');
  await taps.on(total(page));
  await expect(shown(page, 'Coupon TEN').locator('../..')).toContainText('−$3.50');
  await expectAccessible(page);

  await taps.on(page.getByRole('radio', { name: 'Hand over' }));
  await expect(total(page)).toContainText('$31.50');
  await taps.on(page.getByRole('radio', { name: 'Ship, $7.00' }));
  await taps.on('Take payment');
  await expect(shown(page, 'Left to pay')).toBeVisible();
  expect(await ordersOf(consultant)).toMatchObject([{ totalCents: 3850 }]);
});

test('from Home a cash sale is 5 taps, 1 more a product and 2 a tender', async ({ page, consultant, taps }) => {
  await stockUp(consultant, 'Rose balm', 2000);
  await stockUp(consultant, 'Night cream', 3000);
  await consultant.open();
  await taps.on('New sale');
  await taps.on(row(page, 'Rose balm'));
  await taps.on(row(page, 'Take payment'));
  await taps.on(row(page, 'Cash'));
  await taps.on('Record payment');
  await expect(shown(page, 'Paid in full: $20.00')).toBeVisible();
  expect(taps.count).toBe(5);

  await taps.on('Next sale');
  taps.count = 1;
  await taps.on(row(page, 'Rose balm'));
  await taps.on(row(page, 'Night cream'));
  await taps.on(row(page, 'Take payment'));
  await taps.on(row(page, 'Cash'));
  await keyIn(page, 30);
  await taps.on('Record payment');
  await expect(shown(page, '$30.00 of $50.00 paid')).toBeVisible();
  await taps.on(row(page, 'Check'));
  await taps.on('Record payment');
  await expect(shown(page, 'Paid in full: $50.00')).toBeVisible();
  expect(taps.count).toBe(5 + 1 + 2);
  await taps.on('Done');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('bad input gets its message at the field, and a removed line comes back', async ({ page, consultant, taps }) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  await consultant.open(`sale?productId=${productId}`);
  await taps.on(row(page, '1 × $20.00'));
  for (const [label, typed, message, mended] of [
    ['Quantity', '0', 'Enter 1 or more.', '1'],
    ['Quantity', '1.5', 'Enter a whole number.', '2'],
    ['Percent off', '101', 'Enter a percentage from 0 to 100.', '10'],
  ] as const) {
    await field(page, label).fill(typed);
    await taps.on('Done');
    await expect(field(page, label)).toHaveAccessibleDescription(new RegExp(message));
    await expect(field(page, label)).toHaveValue(typed);
    await field(page, label).fill(mended);
  }
  await field(page, 'Amount off').fill('12,50');
  await expect(field(page, 'Percent off')).toHaveValue('');
  await taps.on('Done');
  await expect(total(page)).toContainText('$27.50');

  await taps.on(row(page, '2 × $20.00'));
  await taps.on('Remove');
  await expect(shown(page, 'Nothing in the cart')).toBeVisible();
  await taps.on('Undo');
  await expect(total(page)).toContainText('$27.50');
});

test('a draft for a new customer is built offline and outlives a reload', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  await stockUp(consultant, 'Rose balm', 2000);
  await consultant.open('sale');
  await taps.on(row(page, 'Rose balm'));
  await network.disconnect();
  await page.reload();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await taps.on(row(page, 'Add products'));
  await taps.on('Increase Rose balm');
  await taps.on('Review cart');
  await taps.on(/^Customer/);
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill('Maya Chen');
  await taps.on(/^New contact/);
  await taps.on('Add customer');
  await expect(page.getByRole('button', { name: 'Customer, Maya Chen' })).toBeVisible();

  await page.reload();
  await expect(total(page)).toContainText('$40.00');
  await expect(shown(page, 'No payment is taken offline')).toBeVisible();
  await network.reconnect();
  await expect(shown(page, 'You are offline')).toBeHidden();
  await taps.on('Take payment');
  await expect(shown(page, 'Order #1 · Maya Chen')).toBeVisible();
  expect((await consultant.api.call('listContacts')).items).toMatchObject([{ name: 'Maya Chen' }]);
});

test('each guest of a party has a draft of her own, and a host’s rewards apply in a tap', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  await stockUp(consultant, 'Rose balm', 2000);
  await stockUp(consultant, 'Night cream', 3000);
  const host = await api.call('createContact', { body: { name: 'Maya Chen' } });
  const guest = await api.call('createContact', { body: { name: 'Zoë Park' } });
  await api.call('addHostCredit', {
    body: { contactId: host.id, amountCents: 1505, halfPriceItems: 1, reason: 'Thanks' },
  });
  const party = await api.call('createParty', {
    body: {
      type: 'inPerson',
      title: 'Spring night',
      startsAt: new Date().toISOString(),
      hostIds: [host.id],
      creditRule: { percent: 10, thresholdCents: 20_000 },
    },
  });
  const cartOf = ({ id }: { id: string }) => consultant.open(`sale?partyId=${party.id}&contactId=${id}`);

  await cartOf(host);
  await taps.on(row(page, 'Rose balm'));
  await taps.on(row(page, 'Night cream'));
  await expect(total(page)).toContainText('$50.00');
  await cartOf(guest);
  await taps.on(row(page, 'Rose balm'));
  await expect(total(page)).toContainText('$20.00');
  await cartOf(host);
  await expect(page.getByRole('radio', { name: 'Hand over' })).toBeChecked();
  await expect(shown(page, 'can use $15.05 of host credit and 1 half-price item')).toBeVisible();
  await taps.on('Apply');
  await expect(total(page)).toContainText('$19.95');

  await taps.on('Take payment');
  await expect(page.getByRole('checkbox', { name: 'Hand over now' })).toBeChecked();
  await taps.on(row(page, 'Cash'));
  await taps.on('$20');
  await taps.on('Record payment');
  await expect(shown(page, 'Change due').locator('..')).toContainText('$0.05');
  expect(await ordersOf(consultant)).toMatchObject([{ status: 'completed', partyId: party.id, paidCents: 1995 }]);
  expect(await api.call('getContact', { params: { id: host.id } })).toMatchObject({
    creditBalanceCents: 0,
    halfPriceItems: 0,
  });
});

test('an order changed elsewhere is not overwritten unasked', async ({ page, consultant, taps }) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  const { id } = await consultant.api.call('createOrder', { body: { lines: [{ productId, qty: 1 }] } });
  await consultant.open(`sale?orderId=${id}`);
  await taps.on(row(page, '1 × $20.00'));
  await taps.on('One more');
  await taps.on('Done');
  await consultant.api.call('updateOrder', { params: { id }, body: { lines: [{ productId, qty: 5 }] } });
  await taps.on('Take payment');
  await expect(shown(page, 'It now comes to $100.00')).toBeVisible();
  await taps.on('Keep mine');
  await taps.on('Take payment');
  await expect(shown(page, 'Left to pay')).toBeVisible();

  await taps.on('Back');
  await taps.on(row(page, '2 × $20.00'));
  await taps.on('One more');
  await taps.on('Done');
  await taps.on('Take payment');
  await expect(shown(page, 'Left to pay')).toBeVisible();
  expect(await ordersOf(consultant)).toMatchObject([{ id, totalCents: 6000 }]);
});

test('ordering again copies the customer and lines, at today’s prices', async ({ page, consultant, taps }) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  const past = await consultant.api.call('createOrder', {
    body: {
      newContact: { name: 'Maya Chen' },
      lines: [{ productId, qty: 2, discount: { type: 'amount', value: 500 } }],
    },
  });
  await consultant.api.call('payOrder', { params: { id: past.id }, body: { method: 'cash', amountCents: 3500 } });
  await consultant.api.call('updateProduct', { params: { id: productId }, body: { priceCents: 2200 } });
  await consultant.open(`sale?copyOf=${past.id}`);
  await expect(total(page)).toContainText('$44.00');
  await taps.on('Take payment');
  await expect(shown(page, 'Order #2 · Maya Chen')).toBeVisible();
});

test('two tabs keep each other’s drafts', async ({ page, consultant, taps }) => {
  await stockUp(consultant, 'Rose balm', 2000);
  await consultant.open('sale');
  const [other] = await Promise.all([page.waitForEvent('popup'), page.evaluate('void open("/app/sale")')]);
  await expect(row(other, 'Rose balm')).toBeVisible();

  await taps.on(row(page, 'Rose balm'));
  await expect(row(other, 'Resume: 1 draft')).toBeVisible();
  await row(other, 'Rose balm').click();
  await expect(total(other)).toContainText('$20.00');
  await expect(total(page)).toContainText('$20.00');

  await consultant.open('sale');
  await expect(row(page, 'Resume: 2 drafts')).toBeVisible();
});
