import type { LineInput, OrderInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import type { Locator, Page } from '@playwright/test';
import type { Consultant } from './consultant';
import type { Taps } from './taps';

/** Adds a product, counts it, and gives its id. */
export async function stockUp({ api }: Consultant, name: string, priceCents: number, qty = 5): Promise<string> {
  const { id } = await api.call('createProduct', { body: { name, sku: name, priceCents, wholesaleCents: 500 } });
  await api.call('addStockMove', { body: { kind: 'count', productId: id, counted: qty } });
  return id;
}

/** Stores an order and opens its payment screen. */
export async function openPayment(
  consultant: Consultant,
  lines: LineInput[],
  rest: Omit<OrderInput, 'lines'> = {},
): Promise<Order> {
  const order = await consultant.api.call('createOrder', { body: { ...rest, lines } });
  await consultant.open(`orders/${order.id}/payment`);
  return order;
}

export async function approveMerchant({ api }: Consultant, page: Page): Promise<void> {
  const { url } = await api.call('applyForMerchant');
  await page.request.post(url, { form: { decision: 'approve' } });
}

export async function ordersOf({ api }: Consultant): Promise<Order[]> {
  return (await api.call('listOrders')).items;
}

/** The pinned total of the screen or picker in front. */
export function total(page: Page): Locator {
  return page.getByRole('button', { name: /^Total \$/ }).last();
}

/** The row of the screen or picker in front whose text has these words. */
export function row(page: Page, words: string | RegExp): Locator {
  return page.getByRole('button').filter({ hasText: words }).last();
}

/** Types whole dollars on the keypad. Its keys are not counted as taps. */
export async function keyIn(page: Page, digits: string): Promise<void> {
  for (const name of digits) await page.getByRole('button', { name, exact: true }).click();
}

/** With the amount sheet of a new card open, goes on to the sandbox's page and picks a card. */
export async function enterCard(page: Page, taps: Taps, outcome: 'approved' | 'declined' | 'pending'): Promise<void> {
  await taps.on('Enter the card');
  await taps.on(page.frameLocator('iframe').getByRole('button', { name: outcome }));
}
