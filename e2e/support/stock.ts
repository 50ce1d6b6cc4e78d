import type { ApiClient } from '@direct-sales/api-client';
import type { LineInput, ProductInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import type { Page } from '@playwright/test';

type Stocked = Partial<ProductInput> & { qty?: number; minQty?: number };

/** Adds a corporate product at $20 that costs $10, unless told otherwise, and gives its id. */
export async function stockProduct(
  api: ApiClient,
  name: string,
  { qty, minQty, ...more }: Stocked = {},
): Promise<string> {
  const sku = name.toUpperCase().replaceAll(' ', '-');
  const body = { source: 'corporate' as const, name, sku, priceCents: 2000, wholesaleCents: 1000, ...more };
  const { id: productId } = await api.call('createProduct', { body });
  if (qty) await api.call('addStockMove', { body: { kind: 'count', productId, counted: qty } });
  if (minQty) await api.call('setMinimum', { params: { productId }, body: { minQty } });
  return productId;
}

export async function sellForCash(api: ApiClient, lines: LineInput[], customer?: string): Promise<Order> {
  const order = await api.call('createOrder', {
    body: { lines, newContact: customer ? { name: customer } : undefined },
  });
  const body = { method: 'cash', amountCents: order.totalCents } as const;
  return (await api.call('payOrder', { params: { id: order.id }, body })).order;
}

/** Types a number on the keypad in view. */
export async function keyIn(page: Page, units: number): Promise<void> {
  for (const digit of String(units)) await page.getByRole('button', { name: digit, exact: true }).click();
}
