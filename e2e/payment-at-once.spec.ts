import type { Page } from '@playwright/test';
import { expect, shown, test } from './support';
import type { Consultant } from './support/consultant';
import type { Network } from './support/network';
import { ordersOf, row, stockUp, total } from './support/selling';
import type { Taps } from './support/taps';
import { storedOutbox, untilCopied } from './support/till';

/** Rings up a $20 balm and opens Payment. `POST /orders` is held back until `letThrough` is called. */
async function takePayment(page: Page, consultant: Consultant, taps: Taps) {
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  await consultant.open();
  await untilCopied(page);
  let letThrough = (): void => undefined;
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route(/\/orders$/, (route) => held.then(() => route.fallback()));
  await taps.on('New sale');
  await taps.on(row(page, 'Rose balm'));
  await taps.on(row(page, 'Take payment'));
  await expect(shown(page, 'New sale · Walk-up sale')).toBeVisible();
  await expect(shown(page, 'Left to pay').locator('../..')).toContainText('$20.00');
  return { product: { params: { id: productId } }, letThrough };
}

async function loseSignalAtAnswer(page: Page, network: Network): Promise<void> {
  await page.route(
    /\/orders$/,
    async (route) => {
      await route.fetch();
      await network.disconnect();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

async function recordCash(page: Page, taps: Taps): Promise<void> {
  await taps.on(row(page, 'Cash'));
  await taps.on('Record payment');
}

test('only her last tap waits for the order to be stored', async ({ page, consultant, taps }) => {
  const { letThrough } = await takePayment(page, consultant, taps);
  await recordCash(page, taps);
  await expect(shown(page, 'Taking the payment')).toBeVisible();
  expect(await ordersOf(consultant)).toEqual([]);

  letThrough();
  await expect(shown(page, 'Paid in full: $20.00')).toBeVisible();
  expect(taps.count).toBe(5);
  expect(await ordersOf(consultant)).toMatchObject([{ paidCents: 2000 }]);
  await page.reload();
  await expect(shown(page, 'Order #1 · Walk-up sale')).toBeVisible();
});

test('what she has keyed in stays when the order’s number comes', async ({ page, consultant, taps }) => {
  const { letThrough } = await takePayment(page, consultant, taps);
  await taps.on(row(page, 'Cash'));
  await taps.on('$50');
  letThrough();
  await expect(shown(page, 'Order #1 · Walk-up sale')).toBeVisible();
  await taps.on('Record payment');
  await expect(shown(page, 'Paid in full: $20.00')).toBeVisible();
  await expect(shown(page, 'Change due').locator('..')).toContainText('$30.00');
});

test('a QR code waits for the number that it names', async ({ page, consultant, taps }) => {
  await consultant.api.call('updateSettings', { body: { waysToPay: [{ name: 'Venmo', address: '@rose' }] } });
  const { letThrough } = await takePayment(page, consultant, taps);
  await taps.on(/Show a QR code/);
  await expect(shown(page, 'Waiting for the order’s number')).toBeVisible();
  letThrough();
  await taps.on('Record $20.00 by Venmo');
  await expect(shown(page, 'Paid in full: $20.00')).toBeVisible();
});

test('a refused order takes nothing, and gives the cart back', async ({ page, consultant, taps }) => {
  const { letThrough } = await takePayment(page, consultant, taps);
  await recordCash(page, taps);
  await consultant.api.call('updateSettings', {
    body: { fulfillmentOptions: ['openOrder'], defaultOrderMode: 'openOrder' },
  });
  letThrough();
  await expect(shown(page, 'Nothing was taken. Selling from inventory is not among')).toBeVisible();
  await expect(row(page, '1 × $20.00')).toBeVisible();
  await expect.poll(() => storedOutbox(page, consultant)).toEqual([]);
  expect(await ordersOf(consultant)).toEqual([]);
});

test('a payment against a total that the server does not share is not taken', async ({ page, consultant, taps }) => {
  const { product, letThrough } = await takePayment(page, consultant, taps);
  await recordCash(page, taps);
  await consultant.api.call('updateProduct', { ...product, body: { priceCents: 2200 } });
  letThrough();
  await expect(shown(page, 'Nothing was taken')).toBeVisible();
  await expect(total(page)).toContainText('$22.00');
  expect(await ordersOf(consultant)).toMatchObject([{ totalCents: 2200, payments: [] }]);
});

test('a new total closes the amount that she had begun, and is named', async ({ page, consultant, taps }) => {
  const { product, letThrough } = await takePayment(page, consultant, taps);
  await taps.on(row(page, 'Cash'));
  await consultant.api.call('updateProduct', { ...product, body: { priceCents: 2200 } });
  letThrough();
  await expect(shown(page, 'The total is now $22.00')).toBeVisible();
  await recordCash(page, taps);
  await expect(shown(page, 'Paid in full: $22.00')).toBeVisible();
});

test('an order and its payment count once after a lost answer and a restart', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  await loseSignalAtAnswer(page, network);
  const { letThrough } = await takePayment(page, consultant, taps);
  await recordCash(page, taps);
  letThrough();
  await expect(shown(page, 'No answer yet: Save the sale')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Cash, $20.00')).toBeVisible();
  await expect(row(page, 'Note what you were handed')).toBeHidden();

  await network.reconnect();
  await expect(shown(page, 'Paid in full: $20.00')).toBeVisible();
  await expect(shown(page, 'It is on order #1.')).toBeVisible();
  expect(await ordersOf(consultant)).toMatchObject([{ payments: [{ amountCents: 2000 }] }]);
});

test('a late answer for a cart that she has sold meanwhile leaves the next sale alone', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  await loseSignalAtAnswer(page, network);
  const { letThrough } = await takePayment(page, consultant, taps);
  letThrough();
  await expect(shown(page, 'No answer yet: Save the sale')).toBeVisible();
  await taps.on('Back');
  await taps.on('Cash, exactly $20.00');
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Increase Rose balm');

  await network.reconnect();
  await expect(shown(page, 'No answer yet: Save the sale')).toBeHidden();
  await taps.on('Cash, exactly $40.00');
  await expect(shown(page, 'Recorded as #2: $40.00')).toBeVisible();
  await consultant.open();
  await taps.on('Record 1 sale');
  await expect.poll(() => ordersOf(consultant)).toMatchObject([{ paidCents: 4000 }, { paidCents: 2000 }]);
});

test('going back and on again makes one order, which she can then change', async ({ page, consultant, taps }) => {
  const { letThrough } = await takePayment(page, consultant, taps);
  await taps.on('Back');
  await row(page, 'Take payment').dblclick();
  await expect(shown(page, 'New sale · Walk-up sale')).toBeVisible();
  letThrough();
  await expect(shown(page, 'Order #1 · Walk-up sale')).toBeVisible();

  await taps.on('Back');
  await taps.on(row(page, '1 × $20.00'));
  await taps.on('One more');
  await taps.on('Done');
  await taps.on('Take payment');
  await recordCash(page, taps);
  await expect(shown(page, 'Paid in full: $40.00')).toBeVisible();
  expect(await ordersOf(consultant)).toMatchObject([{ paidCents: 4000 }]);
});

test('an order that is stored while she chooses how to finish later goes on account', async ({
  page,
  consultant,
  taps,
}) => {
  const { letThrough } = await takePayment(page, consultant, taps);
  await taps.on('Finish later');
  letThrough();
  await expect(shown(page, 'Order #1 · Walk-up sale')).toBeVisible();
  await taps.on(/Hand the items over now/);
  await expect(shown(page, '$20.00 is on account')).toBeVisible();
  expect(await ordersOf(consultant)).toMatchObject([{ status: 'awaitingPayment', lines: [{ delivered: true }] }]);
});

test('a total that she lowers herself is not blamed on a price', async ({ page, consultant, taps }) => {
  await consultant.api.call('updateSettings', { body: { defaultOrderMode: 'dropship', minShippingCents: 700 } });
  await stockUp(consultant, 'Gift set', 5000);
  await consultant.open('sale');
  await taps.on(row(page, 'Gift set'));
  await taps.on('Review cart');
  await taps.on(page.getByRole('radio', { name: 'Hand over' }));
  await taps.on(row(page, 'Take payment'));
  await expect(total(page)).toContainText('$57.00');
  await taps.on(row(page, 'Make them open-order'));
  await expect(total(page)).toContainText('$50.00');
  await expect(shown(page, 'The total is now')).toBeHidden();
});
