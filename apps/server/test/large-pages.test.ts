import type { Page } from '@direct-sales/contract';
import { expect, test } from 'vitest';
import { largestCart } from './support/largest-order';
import { inDays } from './support/route-samples/records';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

test('a page of very large records ends early, and its cursor leads through them all', async () => {
  const shop = await openShop(server);
  const lines = (await largestCart(shop)).map((line) => ({ ...line, fulfillment: 'openOrder' as const }));
  const contactId = await shop.contact();
  const made = { listOrders: [] as string[], listInvoices: [] as string[] };
  for (let count = 0; count < 3; count++) {
    const { id, orderId } = await shop.call('createInvoice', { body: { contactId, lines, dueDate: inDays(9) } });
    made.listInvoices.unshift(id);
    made.listOrders.unshift(orderId);
  }

  for (const [name, q] of [['listOrders'], ['listOrders', 'rose'], ['listInvoices']] as const) {
    const pages: string[][] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<{ id: string }> = await shop.call(name, { query: { limit: 200, cursor, ...(q && { q }) } });
      pages.push(page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flat()).toEqual(made[name]);
  }
});
