import type { ApiClient } from '@direct-sales/api-client';
import type { OrderInput, PaymentInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, field, shown, test } from './support';

/** A corporate product at $20, which costs her $10. */
async function stock(api: ApiClient, name: string, counted = 10): Promise<string> {
  const body = { source: 'corporate', sku: name, name, priceCents: 2000, wholesaleCents: 1000 } as const;
  const { id: productId } = await api.call('createProduct', { body });
  await api.call('addStockMove', { body: { productId, kind: 'count', counted } });
  return productId;
}

/** An order for a new contact, paid in cash unless the payment says otherwise. */
async function sell(api: ApiClient, name: string, body: OrderInput, payment?: Partial<PaymentInput>): Promise<Order> {
  const { id, totalCents } = await api.call('createOrder', { body: { ...body, newContact: { name } } });
  const tender = { method: 'cash', amountCents: totalCents, ...payment } as const;
  return (await api.call('payOrder', { params: { id }, body: tender })).order;
}

async function qtyOf(api: ApiClient, productId: string): Promise<number> {
  return (await api.call('getInventoryItem', { params: { productId } })).qty;
}

const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name, exact: true });
const orderRows = (page: Page) => page.getByRole('button', { name: /#\d+ ·/ });

test('the status filter lists only completed orders', async ({ page, consultant, network, taps }) => {
  const { api } = consultant;
  await consultant.open('orders');
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start a sale' })).toBeVisible();

  const lines = [{ productId: await stock(api, 'Rose balm'), qty: 1 }];
  await sell(api, 'Maya Chen', { lines });
  await sell(api, 'Zoë Park', { lines }, { deliver: true });
  await api.call('addToWholesaleCart', { body: { ...lines[0]!, qty: 6 } });
  await api.call('checkOutWholesaleCart', { body: {} });
  await page.reload();
  await expect(orderRows(page)).toHaveCount(3);
  await expectAccessible(page);

  await taps.on(tab(page, 'Completed'));
  await expect(orderRows(page)).toHaveText([/Zoë Park.*Completed/]);
  await taps.on(tab(page, 'All'));
  await taps.on('All kinds');
  await taps.on('Wholesale');
  await expect(orderRows(page)).toHaveText([/Wholesale order/]);
  await taps.on(orderRows(page));
  await expect(page.getByRole('button', { name: 'Receive' })).toBeVisible();
  await taps.on('Edit details');
  await field(page, 'Confirmation number').fill('W-1041');
  await taps.on('Save details');
  await expect(shown(page, 'Confirmation W-1041')).toBeVisible();

  await consultant.open('orders');
  await expect(orderRows(page)).toHaveCount(3);
  await network.disconnect();
  await field(page, 'Search orders').fill('maya');
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(orderRows(page)).toHaveText([/Maya Chen/]);
});

test('she delivers an order from the queue, in part and by line', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const [balm, soap, candle] = [await stock(api, 'Rose balm'), await stock(api, 'Soap'), await stock(api, 'Candle', 0)];
  await sell(api, 'Zoë Park', { lines: [{ productId: candle, qty: 2, fulfillment: 'openOrder' }] });
  await sell(api, 'Maya Chen', { lines: [balm, soap].map((productId) => ({ productId, qty: 3 })) });
  await consultant.open('orders?view=queue');
  await expect(orderRows(page)).toHaveText([/Maya Chen.*Ready/, /Zoë Park.*2 × Candle to order/]);

  await taps.on(/Maya Chen/);
  await taps.on('Deliver Soap');
  await taps.on('Decrease Soap');
  await expectAccessible(page);
  await taps.on('Mark 2 units delivered');
  await expect(shown(page, '2 of 3 delivered')).toBeVisible();
  await expect(shown(page, 'Delivered 2 × Soap')).toBeVisible();
  await expectAccessible(page);
  await taps.on('More actions');
  await expect(page.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
  const download = page.waitForEvent('download');
  await taps.on('Share packing list');
  expect((await download).suggestedFilename()).toBe('packing-list-2.pdf');

  await taps.on('Deliver');
  await taps.on('Mark 4 units delivered');
  await expect(shown(page, 'Order #2 is completed')).toBeVisible();
  await taps.on('Back');
  await expect(orderRows(page)).toHaveText([/Zoë Park/]);
  expect(await qtyOf(api, soap)).toBe(7);
});

test('P7: a return shows its refund first, and restocks if she says so', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const productId = await stock(api, 'Rose balm');
  await api.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
  const lines = [{ productId, qty: 2, discount: { type: 'amount', value: 500 } as const }];
  const order = await sell(
    api,
    'Maya Chen',
    { lines, couponCodes: ['TEN'], shippingRateCents: 700 },
    { deliver: true },
  );
  await consultant.open(`orders/${order.id}`);

  for (const restock of [true, false]) {
    await taps.on('More actions');
    await taps.on('Return items');
    await taps.on('Increase Rose balm');
    if (!restock) await taps.on(page.getByRole('checkbox', { name: 'Put back in stock' }));
    await expect(shown(page, 'You hand back $15.75: Cash.')).toBeVisible();
    await expectAccessible(page);
    await taps.on('Return 1 unit');
    await expect(shown(page, restock ? '1 returned' : '2 returned')).toBeVisible();
    expect(await qtyOf(api, productId)).toBe(9);
  }
  await expect(shown(page, '$31.50 is still to be refunded')).toBeVisible();
});

test('P6: cancelling leaves a refund due until she ticks it off', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const productId = await stock(api, 'Rose balm');
  const order = await sell(api, 'Maya Chen', { lines: [{ productId, qty: 2 }] });
  await consultant.open(`orders/${order.id}`);
  await taps.on('More actions');
  await taps.on('Cancel order');
  await expect(shown(page, 'You hand back $40.00: Cash.')).toBeVisible();
  await taps.on('Cancel the order');
  await expect(shown(page, '$40.00 is still to be refunded')).toBeVisible();
  expect(await qtyOf(api, productId)).toBe(10);

  await consultant.open('balances');
  await taps.on(tab(page, 'Refunds due $40.00'));
  await taps.on(/Maya Chen/);
  await taps.on('Mark as refunded');
  await expect(shown(page, '$40.00 refunded: Cash')).toBeVisible();
  await taps.on('Back');
  await expect(shown(page, 'You owe no refunds')).toBeVisible();
});

test('a voided payment is owed again', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const order = await sell(api, 'Maya Chen', { lines: [{ productId: await stock(api, 'Rose balm'), qty: 1 }] });
  await consultant.open(`orders/${order.id}`);
  await taps.on('Void Cash $20.00');
  await taps.on('Void payment');
  await expect(page.getByRole('button', { name: 'Take payment · $20.00' })).toBeVisible();
  await expect(shown(page, 'Cash $20.00 voided')).toBeVisible();

  await consultant.open('balances');
  await expect(page.getByRole('button', { name: /Maya Chen.*\$20\.00/ })).toBeVisible();
  await expectAccessible(page);
});

test('takings explain the gap between sales and money, for a day or a party', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const productId = await stock(api, 'Rose balm');
  const host = await api.call('createContact', { body: { name: 'Ana Ruiz' } });
  const party = await api.call('createParty', {
    body: {
      type: 'inPerson',
      title: 'Spa night',
      startsAt: new Date().toISOString(),
      hostIds: [host.id],
      creditRule: { percent: 10, thresholdCents: 0 },
    },
  });
  const lines = [{ productId, qty: 2 }];
  await sell(api, 'Maya Chen', { lines, taxPercent: 8.25, partyId: party.id }, { method: 'other', label: 'Venmo' });
  await sell(api, 'Zoë Park', { lines }, { amountCents: 1500 });
  const dropship = { lines: [{ productId, qty: 1, fulfillment: 'dropship' as const }], shippingRateCents: 700 };
  await sell(api, 'Lena Novak', dropship, { method: 'company', confirmationNumber: 'C-1' });
  const figure = (label: string) => shown(page, new RegExp(`^${label}$`)).locator('../..');

  await consultant.open('sales');
  await expect(figure('Venmo')).toContainText('$43.30');
  await expect(figure('Total sales')).toContainText('$70.30');
  await expect(figure('Charged by the company')).toContainText('−$27.00');
  await expect(figure('Part payments')).toContainText('+$15.00');
  await expect(figure('Comes to money taken')).toContainText('$58.30');
  await expect(figure('Gross profit')).toContainText('$30.00');
  await expectAccessible(page);

  await taps.on('Previous day');
  await expect(figure('Total sales')).toContainText('$0.00');
  await taps.on(tab(page, 'Party'));
  await taps.on('Party, Choose');
  await taps.on(/Spa night/);
  await expect(figure('Total sales')).toContainText('$43.30');
});

test('she orders again, finds the draft on top, and changes an order by hand', async ({ page, consultant, taps }) => {
  const { api } = consultant;
  const lines = [{ productId: await stock(api, 'Rose balm'), qty: 2 }];
  await sell(api, 'Maya Chen', { lines });
  await api.call('createOrder', { body: { lines, newContact: { name: 'Zoë Park' } } });
  await consultant.open('orders');

  await taps.on(/#2 · Zoë Park/);
  await taps.on('More actions');
  await taps.on('Edit items');
  await expect(page.getByRole('button', { name: /^Rose balm/ })).toBeVisible();
  await taps.on('Back');
  await taps.on('Back');

  await taps.on(/#1 · Maya Chen/);
  await taps.on('More actions');
  await taps.on('Change status');
  await taps.on('Completed');
  await expect(shown(page, 'This marks 2 units as delivered.')).toBeVisible();
  await taps.on('Complete');
  await expect(shown(page, 'All delivered')).toBeVisible();
  await taps.on('More actions');
  await taps.on('Order again');
  await taps.on(/^Rose balm/);
  await taps.on('One more');
  await taps.on('Done');
  await taps.on('Back');
  await taps.on('Back');
  // A list recycles its rows, so their order is in their positions and not in the page's markup.
  const topOf = async (name: RegExp) => (await page.getByRole('button', { name }).boundingBox())!.y;
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  expect(await topOf(/3 × Rose balm.*Draft on this phone/)).toBeLessThan(await topOf(/#2 · Zoë Park/));
});
