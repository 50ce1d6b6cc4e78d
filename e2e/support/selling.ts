import type { LineInput, OrderInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import type { Locator, Page } from '@playwright/test';
import type { Consultant } from './consultant';
import { stockProduct } from './stock';
import type { Taps } from './taps';

/** A product that costs her $5, with some on the shelf. */
export function stockUp({ api }: Consultant, name: string, priceCents: number, qty = 5): Promise<string> {
  return stockProduct(api, name, { priceCents, wholesaleCents: 500, qty });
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

export async function approveMerchant({ api }: Consultant): Promise<void> {
  const { url } = await api.call('applyForMerchant');
  await fetch(url, { method: 'POST', body: new URLSearchParams({ decision: 'approve' }) });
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

/** With the amount sheet of a new card open, goes on to the sandbox's page and picks a card. */
export async function enterCard(page: Page, taps: Taps, outcome: 'approved' | 'declined' | 'pending'): Promise<void> {
  await taps.on('Enter the card');
  await taps.on(page.frameLocator('iframe').getByRole('button', { name: outcome }));
}
