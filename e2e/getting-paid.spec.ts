import type { Page } from '@playwright/test';
import { expect, expectAccessible, field, shown } from './support';
import { expectGoodPage, test } from './support/shopping';
import { stockProduct } from './support/stock';

async function placeOrder(customer: Page, name: string): Promise<void> {
  await customer.getByLabel('Your name').fill(name);
  await customer.getByLabel('Phone').fill('202 555 0143');
  await customer.getByLabel('Delivery address').fill('1 Garden Road');
  await customer.getByRole('button', { name: 'Place order' }).click();
  await expect(customer.getByText('has your order request')).toBeVisible();
}

test('a real account goes from a shared link, through “I’ve paid”, to a delivered order', async ({
  page,
  consultant,
  newCustomer,
  taps,
}) => {
  const { api } = consultant;
  const [soap, balm] = [
    await stockProduct(api, 'Rose soap', { qty: 5 }),
    await stockProduct(api, 'Lip balm', { qty: 5 }),
  ];
  await consultant.open('ways-to-be-paid');
  for (const [name, address] of [
    ['Venmo', '@dana-reyes'],
    ['Zelle', 'dana@example.com'],
  ] as const) {
    await taps.on('Add a way');
    await taps.on(page.getByRole('checkbox', { name }));
    await field(page, 'Link or handle').fill(address);
    await taps.on('Save');
    await expect(page.getByRole('button', { name: `Remove ${name}` })).toBeVisible();
  }
  await expectAccessible(page);

  const { id } = await api.call('createLink', {
    body: { cartLines: [soap, balm].map((productId) => ({ productId, qty: 1 })) },
  });
  await consultant.open(`links/${id}`);
  const customer = await newCustomer();
  await customer.goto(await shown(page, /\/l\//).innerText());
  await customer.getByRole('button', { name: 'Remove Lip balm' }).click();
  await expectGoodPage(customer, 'How many?');
  await customer.getByLabel('Rose soap', { exact: true }).fill('3');
  await placeOrder(customer, 'Maya Chen');
  await expectGoodPage(customer, 'dana@example.com');
  await expect(customer.getByRole('link', { name: 'Pay $60.00 with Venmo' })).toHaveAttribute(
    'href',
    'https://venmo.com/dana-reyes?txn=pay&amount=60.00&note=Order%20%231',
  );
  await expect(customer.getByRole('button', { name: 'Copy Zelle' })).toBeVisible();
  await customer.getByRole('radio', { name: 'Venmo' }).check();
  await customer.getByRole('button', { name: 'I’ve paid' }).click();
  await expectGoodPage(customer, 'you sent $60.00 by Venmo');
  expect((await api.call('listOrders')).items).toMatchObject([{ status: 'awaitingPayment', payments: [] }]);

  await consultant.open();
  await taps.on(/^Requests/);
  await expect(page.getByRole('button', { name: 'Accept #1' })).toBeVisible();
  await expectAccessible(page);
  await taps.on('Record $60.00');
  await taps.on('Open order');
  await taps.on('Deliver');
  await taps.on(/^Mark .* delivered/);
  await expect(shown(page, 'Order #1 is completed')).toBeVisible();
  await customer.reload();
  await expectGoodPage(customer, 'This order is paid');
  expect((await api.call('getInventoryItem', { params: { productId: soap } })).qty).toBe(2);
  expect((await api.call('listContacts')).items).toMatchObject([{ name: 'Maya Chen', status: 'customer' }]);
});

test('she accepts one request, declines the rest at once, and is paid by QR code', async ({
  page,
  consultant,
  newCustomer,
  taps,
}) => {
  const { api } = consultant;
  await api.call('updateSettings', { body: { waysToPay: [{ name: 'Venmo', address: '@dana-reyes' }] } });
  const productId = await stockProduct(api, 'Rose soap', { qty: 5 });
  const { url } = await api.call('createLink', { body: { cartLines: [{ productId, qty: 1 }] } });
  const customer = await newCustomer();
  await customer.goto(url);
  await placeOrder(customer, 'Maya Chen');
  for (const name of ['Maya Chen', 'Prank One', 'Prank Two']) {
    await customer.goBack();
    await placeOrder(customer, name);
  }

  await consultant.open('requests');
  await taps.on('Accept #1');
  await expect(shown(page, '1 request accepted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept #1' })).toBeHidden();
  await taps.on('Select');
  await taps.on('Select all');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await taps.on('Decline these');
  await taps.on('Decline');
  await expect(shown(page, 'No requests')).toBeVisible();
  const { items } = await api.call('listOrders');
  expect(items.map(({ status }) => status)).toEqual(['cancelled', 'cancelled', 'awaitingPayment']);

  await consultant.open(`orders/${items[2]!.id}/payment`);
  await taps.on(/^Show a QR code/);
  await expect(page.getByRole('img', { name: 'QR code for Venmo' })).toBeVisible();
  await expectAccessible(page);
  await taps.on('Record $20.00 by Venmo');
  await expect
    .poll(async () => (await api.call('listOrders')).items[2]!.payments)
    .toMatchObject([{ label: 'Venmo', amountCents: 2000 }]);
});

test('she is told when two requests share a coupon’s last use', async ({ page, consultant, newCustomer, taps }) => {
  const { api } = consultant;
  await api.call('createCoupon', { body: { code: 'ONCE', scope: 'cart', type: 'amount', value: 400, maxUses: 1 } });
  const cartLines = [{ productId: await stockProduct(api, 'Rose soap', { qty: 5 }), qty: 1 }];
  const { url } = await api.call('createLink', { body: { cartLines, couponCodes: ['ONCE'] } });
  for (const name of ['Maya Chen', 'Ann Lee']) {
    const customer = await newCustomer();
    await customer.goto(url);
    await placeOrder(customer, name);
  }

  await consultant.open('requests');
  await taps.on('Accept #1');
  await expect(shown(page, 'ONCE has been used up since.')).toBeVisible();
  await taps.on('Accept #2');
  await expect(shown(page, 'No requests')).toBeVisible();
  await consultant.open('notifications');
  await taps.on(page.getByRole('button', { name: /ONCE was good for 1 order, and is now on 2/ }));
  await expect(shown(page, 'Used 2 times so far.')).toBeVisible();
});
