import type { Page } from '@playwright/test';
import { expect, expectAccessible, field, shown } from './support';
import { approveMerchant } from './support/selling';
import { expectGoodPage, test } from './support/shopping';
import { stockProduct } from './support/stock';

async function giveDetails(customer: Page): Promise<void> {
  await customer.getByLabel('Your name').fill('Maya Chen');
  await customer.getByLabel('E-mail', { exact: true }).fill('maya@example.com');
  await customer.getByLabel('Delivery address').fill('12 Elm Street\nSpringfield');
}

test('a link opened twice in one browser and once in another has 3 clicks, 2 unique', async ({
  page,
  consultant,
  newCustomer,
  taps,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await stockProduct(consultant.api, 'Rose soap', { qty: 5 });
  await consultant.open('links');
  await taps.on('Create a link');
  await taps.on('Add products');
  await taps.on(page.getByRole('button', { name: /^Rose soap/ }).first());
  await taps.on('Done');
  await field(page, 'Title').fill('Spring soap');
  await expectAccessible(page);
  await taps.on('Create link');
  await expect(shown(page, 'opens only on the computer that keeps your books')).toBeVisible();
  await taps.on('Copy link');
  await expect(shown(page, 'Copied')).toBeVisible();
  await expectAccessible(page);
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const [one, another] = [await newCustomer(), await newCustomer()];
  for (const customer of [one, one, another]) await customer.goto(url);
  await expectGoodPage(one, 'Spring soap');
  await taps.on('Back');
  await expect(page.getByRole('button', { name: /Spring soap/ })).toContainText('3 clicks · 2 unique');

  await taps.on(/Spring soap/);
  await taps.on('More actions');
  await taps.on('Switch off');
  await expect(shown(page, 'Visitors are told')).toBeVisible();
  await one.reload();
  await expectGoodPage(one, 'This link is no longer in use');
  await taps.on('More actions');
  await taps.on('Delete link');
  await taps.on('Delete');
  await expect(shown(page, 'No links yet')).toBeVisible();
  await one.reload();
  await expectGoodPage(one, 'This link does not work');
});

test('a customer with no JavaScript buys through a link, after a declined card', async ({
  page,
  practiceConsultant: consultant,
  newCustomer,
}) => {
  await approveMerchant(consultant);
  const productId = await stockProduct(consultant.api, 'Rose soap', { qty: 5 });
  const { url } = await consultant.api.call('createLink', { body: { cartLines: [{ productId, qty: 2 }] } });
  const customer = await newCustomer({ javaScriptEnabled: false });
  await customer.goto(url);
  await giveDetails(customer);
  for (const [card, outcome] of [
    [/declined/, 'You were not charged'],
    [/4242/, 'This order is paid'],
  ] as const) {
    await customer.getByRole('button', { name: 'Pay by card' }).click();
    await customer.getByRole('button', { name: card }).click();
    await customer.getByRole('button', { name: 'Pay $40.00 by card' }).click();
    await expect(customer.getByText(outcome)).toBeVisible();
    await customer.reload();
    await expect(customer.getByText(outcome)).toBeVisible();
  }
  await consultant.open('links');
  await expect(page.getByRole('button', { name: /Rose soap/ })).toContainText(/\$40\.00.*1 sale/);
  expect((await consultant.api.call('getInventoryItem', { params: { productId } })).qty).toBe(3);
});

test('with no gateway, a featured product is ordered and her instructions show', async ({
  consultant,
  newCustomer,
}) => {
  const { api, session } = consultant;
  const productId = await stockProduct(consultant.api, 'Rose soap', { qty: 5 });
  await api.call('updateSettings', { body: { paymentInstructions: 'Cash or check on delivery.' } });
  await api.call('updateSalesPage', { body: { featuredProductIds: [productId] } });
  const customer = await newCustomer();
  await customer.goto(`/buy/${session.user.slug}/${productId}`);
  await customer.getByLabel('Rose soap').fill('6');
  await customer.getByRole('button', { name: 'Update total' }).click();
  await expect(customer.getByText('only 5 of 6 in stock')).toBeVisible();
  await giveDetails(customer);
  await customer.getByLabel('E-mail', { exact: true }).clear();
  await customer.getByRole('button', { name: 'Place order' }).click();
  await expectGoodPage(customer, 'Enter an e-mail address or a phone number.');
  await customer.getByLabel('Phone').fill('202 555 0143');
  await customer.getByRole('button', { name: 'Place order' }).click();
  await expectGoodPage(customer, 'Cash or check on delivery.');
  expect((await api.call('listNotifications')).items).toMatchObject([
    { kind: 'orderPlaced', text: 'Maya Chen requested order #1 for $120.00.' },
  ]);
});
