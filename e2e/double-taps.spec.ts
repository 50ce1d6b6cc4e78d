import type { Locator, Page } from '@playwright/test';
import { expect, shown, test } from './support';
import { openPayment } from './support/selling';
import { sellForCash, stockProduct } from './support/stock';

const GAP_MS = 350;
const FRAME_MS = 16;
const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });

/** Taps `first` and then, 350 ms later by the page's own clock, whatever `second` has brought under her thumb. */
async function doubleTap(page: Page, first: Locator, second: Locator, appeared = second): Promise<void> {
  await first.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await first.click({ force: true });
  let left = GAP_MS;
  await expect
    .poll(async () => {
      if (left >= FRAME_MS) await page.clock.runFor(FRAME_MS);
      left = Math.max(0, left - FRAME_MS);
      return appeared.isVisible();
    })
    .toBe(true);
  await page.clock.runFor(left);
  await expect(second).toBeDisabled();
  await second.click({ force: true });
  await page.clock.resume();
  await expect(second).toBeEnabled();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Deliver delivers nothing', async ({ page, consultant }) => {
  const productId = await stockProduct(consultant.api, 'Soap', { qty: 5 });
  const { id } = await sellForCash(consultant.api, [{ productId, qty: 2 }], 'Maya Chen');
  await consultant.open(`orders/${id}`);
  await doubleTap(page, button(page, 'Deliver'), button(page, 'Mark 2 units delivered'));
  expect((await consultant.api.call('getOrder', { params: { id } })).status).toBe('paid');
});

test('a double tap on Receive receives nothing', async ({ page, consultant }) => {
  const { api } = consultant;
  const productId = await stockProduct(api, 'Soap', { minQty: 5 });
  const { id } = await api.call('checkOutWholesaleCart', { body: {} });
  await consultant.open(`orders/${id}`);
  await doubleTap(page, button(page, 'Receive'), button(page, 'Receive all 5'));
  expect(await api.call('getInventoryItem', { params: { productId } })).toMatchObject({ qty: 0, incoming: 5 });
});

test('a double tap on Record payment leaves the change due in view', async ({ page, consultant, taps }) => {
  const productId = await stockProduct(consultant.api, 'Soap', { qty: 5 });
  await openPayment(consultant, [{ productId, qty: 1 }]);
  await taps.on(/^Cash/);
  await taps.on('$50');
  await doubleTap(page, button(page, 'Record payment'), button(page, 'Done'));
  await expect(shown(page, /Change due/)).toBeVisible();
});

test('a double tap on Next counts one item', async ({ page, consultant, taps }) => {
  for (const name of ['Balm', 'Mask', 'Soap']) await stockProduct(consultant.api, name, { qty: 3 });
  await consultant.open('count');
  await taps.on(/^Balm BALM/);
  await doubleTap(page, button(page, 'Next'), button(page, 'Next'), page.getByRole('dialog').getByText('Mask'));
  await expect(shown(page, '1 counted, not saved yet')).toBeVisible();
});
