import { dayOf } from '@direct-sales/domain';
import { expect, expectAccessible, field, shown } from './support';
import { test } from './support/shopping';
import { sellForCash, stockProduct } from './support/stock';

const DAY = 86_400_000;

test('“Start here” keeps each step until it is done or dismissed', async ({ page, consultant, taps }) => {
  await consultant.open();
  await taps.on(/^Bring in your spreadsheet/);
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  const productId = await stockProduct(consultant.api, 'Rose balm', { qty: 3 });
  await sellForCash(consultant.api, [{ productId, qty: 1 }], 'Maya Chen');
  await consultant.open();
  await expect(page.getByRole('button', { name: 'Sales today $20.00, This month $20.00' })).toBeVisible();
  const steps = page.getByRole('button', { name: /^Dismiss: / });
  await expect(steps).toHaveCount(3);

  await taps.on(/^Set your shipping and sales tax/);
  await field(page, 'Sales tax').fill('7');
  await taps.on('Save');
  await expect(steps).toHaveCount(2);
  await taps.on('Dismiss: Enter your consultant discount');
  await taps.on('Undo');
  await taps.on('Dismiss: Say how customers can pay you');
  await expect(steps).toHaveCount(1);
  await taps.on('Dismiss: Enter your consultant discount');
  await expect(steps).toHaveCount(0);
  await consultant.open();
  await expect(page.getByRole('button', { name: 'Low stock, 0' })).toBeVisible();
  await expect(shown(page, 'Start here')).toBeHidden();
});

test('an expense takes 3 taps from Home', async ({ page, consultant, taps }) => {
  await consultant.open();
  await taps.on('Add an expense');
  await field(page, 'Amount').fill('25');
  await taps.on(page.getByText('Booth fees'));
  await taps.on('Save');
  await expect(page.getByRole('button', { name: 'Add an expense' })).toBeVisible();
  expect((await consultant.api.call('listExpenses')).items).toMatchObject([
    { category: 'Booth fees', amountCents: 2500 },
  ]);
  expect(taps.count).toBe(3);
});

test('each tile counts what waits for her, and opens just that', async ({ page, consultant, taps, newCustomer }) => {
  const { api, session } = consultant;
  await stockProduct(api, 'Clay mask', { qty: 1, minQty: 2 });
  const lines = [{ productId: await stockProduct(api, 'Rose balm', { qty: 9 }), qty: 1 }];
  await sellForCash(api, lines, 'Maya Chen');
  for (const name of ['Ann Lee', 'Bea Ortiz']) {
    const isCounted = name === 'Ann Lee';
    const { id: contactId } = await api.call('createContact', { body: { name } });
    const dueDate = dayOf(Date.now() + 9 * DAY, session.user.timeZone);
    const invoice = await api.call('createInvoice', { body: { contactId, lines, dueDate } });
    if (isCounted) await api.call('sendInvoice', { params: invoice });

    const startsAt = new Date(Date.now() + (isCounted ? 0 : 9 * DAY)).toISOString();
    const creditRule = { percent: 10, thresholdCents: 0 };
    await api.call('createParty', {
      body: { type: 'virtual', title: `${name}’s night`, startsAt, hostIds: [contactId], creditRule },
    });
  }
  const customer = await newCustomer();
  await customer.goto((await api.call('getSalesPage')).url);
  await customer.getByLabel('Your name').fill('Lena Novak');
  await customer.getByLabel('Message').fill('Hello');
  await customer.getByRole('button', { name: 'Start chat' }).click();
  await expect(customer.getByRole('log')).toContainText('Hello');

  for (const [tile, filter, listed, unlisted] of [
    ['Orders to fulfill', 'Fulfillment queue', /Maya Chen/, /Ann Lee/],
    ['Low stock', 'Low stock', /^Clay mask/, /^Rose balm/],
    ['Unpaid invoices', 'Unpaid', /^Ann Lee/, /^Bea Ortiz/],
    ["Today's parties", 'Today', /Ann Lee’s night/, /Bea Ortiz’s night/],
    ['Unread chats', 'Unread', /^Lena Novak/, /Maya Chen/],
  ] as const) {
    await consultant.open();
    await taps.on(`${tile}, 1`);
    await expect(page.getByRole('tab', { name: filter, selected: true })).toBeVisible();
    await expect(page.getByRole('button', { name: listed })).toBeVisible();
    await expect(page.getByRole('button', { name: unlisted })).toHaveCount(0);
  }
});

test('sample data opens a marked practice account with work waiting in it', async ({ page, taps }) => {
  await page.goto('/app/');
  await taps.on('Try with sample data');
  await expect(shown(page, /^Sample data, kept until/)).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'Practice account')).toBeVisible();
  for (const tile of ['Orders to fulfill', 'Low stock', 'Unpaid invoices']) {
    await expect(page.getByRole('button', { name: new RegExp(`^${tile}, [1-9]`) })).toBeVisible();
  }
  await expectAccessible(page);
  await taps.on(/^Orders to fulfill/);
  await expect(page.getByRole('button', { name: /#\d+ ·/ }).first()).toBeVisible();

  await page.evaluate(() => sessionStorage.clear());
  await page.goto('/app/');
  await taps.on('Back to sample data');
  await taps.on(page.getByRole('tab', { name: 'More' }));
  await taps.on(/^Settings/);
  await taps.on('Leave sample data');
  await taps.on('Back to sample data');
  await expect(page.getByRole('button', { name: /^Orders to fulfill, [1-9]/ })).toBeVisible();
});

test('with several deliveries due, she chooses among those alone', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  for (const minQty of [2, 3, 4]) {
    await stockProduct(api, `Balm ${minQty}`, { minQty });
    const order = await api.call('checkOutWholesaleCart', { body: {} });
    if (minQty === 2) await api.call('receiveOrder', { params: order, body: { lines: order.lines } });
  }
  await consultant.open();
  await taps.on(/^Receive a delivery/);
  await expect(page.getByRole('button', { name: /^Order #/ })).toHaveText([
    /#2.*3 units to come/,
    /#3.*4 units to come/,
  ]);
  await taps.on(/^Order #3/);
  await expect(page.getByRole('button', { name: 'Receive all 4' })).toBeVisible();
});
