import { expect } from 'vitest';
import { test } from '../support/installation';
import { largestCart } from '../support/largest-order';
import { openShop } from '../support/shop';

test(
  'a server with 128 MB of heap prints the largest order, whole, and outlives readers who leave',
  { timeout: 300_000 },
  async ({ site }) => {
    await site.serve({ NODE_OPTIONS: '--max-old-space-size=128' });
    const shop = await openShop(site);
    const params = { id: (await shop.sell(await largestCart(shop))).id };

    const leaving = await Promise.all([1, 2, 3].map(() => shop.send('getPackingListPdf', { params })));
    expect(leaving.map(({ headers }) => headers.get('Transfer-Encoding'))).toEqual(['chunked', 'chunked', 'chunked']);
    for (const { body } of leaving) await body!.cancel();

    const pagesOf = async (route: 'getPackingListPdf' | 'getReceiptPdf') => {
      const pdf = (await shop.call(route, { params })).toString('latin1');
      expect(pdf.trimEnd()).toMatch(/%%EOF$/);
      return pdf.match(/\/Type \/Page\n/g)!.length;
    };
    // No page holds 20 of these rows.
    expect(await pagesOf('getPackingListPdf')).toBeGreaterThan(10_500 / 20);
    expect(await pagesOf('getReceiptPdf')).toBeGreaterThan(500 / 20);
    await site.expectBalancedBooks();
  },
);
