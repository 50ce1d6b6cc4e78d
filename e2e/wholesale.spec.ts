import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, field, shown, test } from './support';
import { keyIn, sellForCash, stockProduct } from './support/stock';
import { storedOutbox } from './support/till';

const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });

test('a refill goes from cart to shelf: placed in three taps from Home, and received in three', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  const productId = await stockProduct(api, 'Rose balm', { qty: 1, minQty: 3 });
  await sellForCash(api, [{ productId, qty: 3, fulfillment: 'openOrder' }], 'Maya Chen');
  await consultant.open();

  await taps.on(/^Wholesale cart/);
  await expect(button(page, /^Rose balm.*Customer order · 3 Minimum stock · 2/)).toBeVisible();
  await expect(shown(page, 'You keep 3 and owe 2, so you need 5: 3 for customers and 2 for your shelf.')).toBeVisible();
  await expectAccessible(page);
  await taps.on('Checkout');
  await taps.on('Place order');
  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
  expect(taps.count).toBe(3);

  const download = page.waitForEvent('download');
  await taps.on('CSV');
  expect((await download).suggestedFilename()).toMatch(/\.csv$/);
  await field(page, 'Confirmation number').fill('CO-7731');
  await expectAccessible(page);
  await taps.on('Done');

  taps.count = 0;
  await taps.on(/^Receive a delivery/);
  await taps.on('Receive all 5');
  await expect(button(page, /^Maya Chen · #1 2 × Rose balm/)).toBeVisible();
  await taps.on('Done');
  expect(taps.count).toBe(3);

  expect(await api.call('getInventoryItem', { params: { productId } })).toMatchObject({
    qty: 3,
    incoming: 0,
    inCart: 0,
  });
  const { items } = await api.call('listOrders', { query: { kind: 'wholesale' } });
  expect(items).toMatchObject([{ status: 'completed', confirmationNumber: 'CO-7731', totalCents: 5000 }]);
});

test('S5: a refill is skipped, restored and lowered, units are added by hand, and a row is left out', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  await stockProduct(api, 'Rose balm', { qty: 1, minQty: 5 });
  await stockProduct(api, 'Soy candle', { source: 'custom', minQty: 2 });
  await stockProduct(api, 'Toner');
  await api.call('createCoupon', {
    body: { owner: 'corporate', code: 'TEN', scope: 'cart', type: 'percent', value: 10 },
  });
  await consultant.open('wholesale-cart');
  await expect(shown(page, 'Custom products · not on the order sheet')).toBeVisible();

  await taps.on(/^Rose balm You keep 5 and have 1, so you need 4/);
  await taps.on('Skip the refill');
  await expect(button(page, 'Total $20.00')).toBeVisible();
  await taps.on('Restore, Rose balm');
  await taps.on(/^Rose balm.*Minimum stock · 4/);
  await taps.on('Decrease Refill');
  await taps.on('Save');
  await expect(shown(page, 'Refill lowered to 3')).toBeVisible();

  await taps.on('Add a product');
  await taps.on(/^Toner/);
  await keyIn(page, 2);
  await taps.on('Add');
  await expect(button(page, 'Total $70.00')).toBeVisible();

  await taps.on('Add a coupon');
  await field(page, 'Coupon code').fill('nope');
  await taps.on('Apply');
  await expect(shown(page, 'There is no coupon with the code NOPE.')).toBeVisible();
  await field(page, 'Coupon code').fill(' ten ');
  await taps.on('Apply');
  // The company's coupon takes 10% off its own $50, and nothing off her $20 of candles.
  await expect(button(page, 'Total $65.00')).toBeVisible();

  await taps.on(/^Soy candle/);
  await taps.on(page.getByRole('checkbox', { name: /^Leave out of this checkout/ }));
  await taps.on('Save');
  await expect(button(page, 'Total $45.00')).toBeVisible();
  await taps.on('Checkout');
  await field(page, 'Shipping').fill('$7');
  await field(page, 'Tax').fill('3,71');
  await taps.on('Place order');
  await taps.on('Pay $55.71');
  await expect(page).toHaveURL(/\/payment$/);
  expect((await api.call('getWholesaleCart')).lines).toMatchObject([{ name: 'Soy candle', qty: 2 }]);
});

test('a checkout whose answer is lost places one order, and says so', async ({ page, consultant, network, taps }) => {
  await stockProduct(consultant.api, 'Rose balm', { minQty: 2 });
  await consultant.open('wholesale-cart');
  await network.loseNextAnswer(/checkout/);
  await taps.on('Checkout');
  await taps.on('Place order');
  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
  expect((await consultant.api.call('listOrders')).items).toHaveLength(1);
  await expect.poll(() => storedOutbox(page, consultant)).toEqual([]);
});

test('S10: a delivery is received in part with a damaged unit, and then closed short', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  const productId = await stockProduct(api, 'Rose balm', { minQty: 10 });
  const item = () => api.call('getInventoryItem', { params: { productId } });
  await api.call('checkOutWholesaleCart', { body: {} });
  await consultant.open();

  await taps.on(/^Receive a delivery/);
  await taps.on('Arrived, Rose balm, 10');
  await keyIn(page, 11);
  await taps.on('Done');
  await expect(shown(page, 'Enter 10 or less.')).toBeVisible();
  await taps.on('Clear');
  await keyIn(page, 6);
  await taps.on('Done');
  await taps.on(page.getByRole('switch', { name: 'Some units are damaged' }));
  await taps.on('Increase Damaged, Rose balm');
  await expectAccessible(page);
  await taps.on('Receive 6, 1 damaged');
  await expect(shown(page, '3 still due')).toBeVisible();
  expect(await item()).toMatchObject({ qty: 6, incoming: 3, inCart: 1 });
  await taps.on('Done');

  await taps.on(/^Receive a delivery/);
  await taps.on('More actions');
  await taps.on('Start from none');
  await taps.on(page.getByRole('checkbox', { name: /^Close short: 3 units/ }));
  await taps.on('Close short');
  await expect(shown(page, 'Completed')).toBeVisible();
  expect(await item()).toMatchObject({ qty: 6, incoming: 0, inCart: 4 });
});

test('S10, P14: a paid order that comes short at another price leaves a refund, and is undone', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  const productId = await stockProduct(api, 'Rose balm');
  await api.call('addToWholesaleCart', { body: { productId, qty: 6 } });
  const params = { id: (await api.call('checkOutWholesaleCart', { body: {} })).id };
  await api.call('payOrder', { params, body: { method: 'cash', amountCents: 6000 } });
  await consultant.open();

  await taps.on(/^Receive a delivery/);
  await taps.on('Decrease Arrived, Rose balm');
  await taps.on('Decrease Arrived, Rose balm');
  await taps.on('Price $10.00 each, Rose balm');
  await keyIn(page, 8);
  await taps.on('Done');
  await taps.on(page.getByRole('switch', { name: 'Some units are damaged' }));
  await taps.on('Increase Damaged, Rose balm');
  await taps.on(page.getByRole('checkbox', { name: 'The company refunds the 1 damaged' }));
  await taps.on(page.getByRole('checkbox', { name: /^Close short: 1 unit/ }));
  await expect(shown(page, '$32.00')).toBeVisible();
  await taps.on('Receive 4, 1 damaged, and close');
  await expect(shown(page, '$28.00 is due back to you from the company.')).toBeVisible();
  await expectAccessible(page);
  expect(await api.call('getInventoryItem', { params: { productId } })).toMatchObject({
    qty: 4,
    costCents: 800,
    inCart: 2,
  });

  await taps.on('Undo');
  await expect(button(page, 'Receive 4, 1 damaged, and close')).toBeVisible();
  expect(await api.call('getOrder', { params })).toMatchObject({ status: 'paid', totalCents: 6000, refunds: [] });
});

test('a coupon from the company’s flyer is entered from the cart, and then applies', async ({
  page,
  consultant,
  taps,
}) => {
  await stockProduct(consultant.api, 'Rose balm', { minQty: 2 });
  await consultant.open('wholesale-cart');
  await taps.on('Add a coupon');
  await field(page, 'Coupon code').fill('spring');
  await taps.on('Apply');
  await expect(shown(page, /^There is no coupon/)).toBeVisible();
  await taps.on(/^Enter one from a flyer/);
  await expect(field(page, 'Code')).toHaveValue('SPRING');
  await field(page, 'Percent off').fill('25');
  await taps.on('Save');
  await expect(field(page, 'Coupon code')).toBeVisible();
  await expect(shown(page, /^There is no coupon/)).toBeHidden();
  await taps.on(/^SPRING 25% off/);
  await expect(button(page, 'Total $15.00')).toBeVisible();
  await taps.on('Remove coupon SPRING');
  await expect(button(page, 'Total $20.00')).toBeVisible();
});

test('a row stays left out until that checkout is placed', async ({ page, consultant, taps }) => {
  await stockProduct(consultant.api, 'Rose balm', { minQty: 2 });
  await stockProduct(consultant.api, 'Toner', { minQty: 3 });
  await consultant.open();
  await taps.on(/^Wholesale cart/);
  await taps.on(/^Toner/);
  await taps.on(page.getByRole('checkbox', { name: /^Leave out of this checkout/ }));
  await taps.on('Save');
  await taps.on('Back');
  await page.reload();
  await taps.on(/^Wholesale cart/);
  await expect(button(page, 'Total $20.00')).toBeVisible();
  await taps.on('Checkout');
  await taps.on('Place order');
  await taps.on('Done');
  await taps.on(/^Wholesale cart/);
  await expect(button(page, 'Total $30.00')).toBeVisible();
});

test('ordering again tops the cart up to a past order, and no further', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const productId = await stockProduct(api, 'Rose balm', { minQty: 5 });
  const gone = await stockProduct(api, 'Toner', { minQty: 1 });
  const { id } = await api.call('checkOutWholesaleCart', { body: {} });
  const lines = [
    { productId, qty: 5 },
    { productId: gone, qty: 1 },
  ];
  await api.call('receiveOrder', { params: { id }, body: { lines } });
  await api.call('deleteProduct', { params: { id: gone } });
  await sellForCash(api, [{ productId, qty: 2 }]);

  for (const outcome of ['Added 3 units by hand.', 'Nothing to add.']) {
    await consultant.open(`orders/${id}`);
    await taps.on('More actions');
    await taps.on('Order again');
    await expect(shown(page, `${outcome} No longer in your catalog: Toner.`)).toBeVisible();
    await expect(button(page, /^Rose balm.*Minimum stock · 2 By hand · 3/)).toBeVisible();
  }
});
