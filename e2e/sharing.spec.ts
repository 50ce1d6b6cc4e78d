import { dayOf } from '@direct-sales/domain';
import type { Page } from '@playwright/test';
import { expect, shown, test } from './support';
import { downloaded } from './support/files';
import { handedOn } from './support/other-apps';
import { sellForCash, stockProduct } from './support/stock';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboard = (page: Page): Promise<string> => page.evaluate(() => navigator.clipboard.readText());

/** With new tabs blocked, what would open for printing comes as a file. */
const blockNewTabs = (page: Page): Promise<unknown> => page.evaluate(() => void (window.open = () => null));

test('a receipt is shared and printed', async ({ page, consultant, taps }) => {
  const productId = await stockProduct(consultant.api, 'Rose balm', { qty: 5 });
  await consultant.open(`orders/${(await sellForCash(consultant.api, [{ productId, qty: 2 }])).id}`);
  expect(await downloaded(page, 'Share receipt')).toMatch(/^%PDF/);
  await blockNewTabs(page);
  await taps.on('More actions');
  expect(await downloaded(page, 'Print receipt')).toMatch(/^%PDF/);
});

test('an order sheet is copied, saved and printed', async ({ page, consultant, taps }) => {
  await stockProduct(consultant.api, 'Rose balm', { minQty: 4 });
  await consultant.open(`orders/${(await consultant.api.call('checkOutWholesaleCart', { body: {} })).id}`);
  await taps.on('Copy');
  await expect.poll(() => clipboard(page)).toContain('4 × ROSE-BALM Rose balm');
  expect(await downloaded(page, 'CSV')).toMatch(/ROSE-BALM.*4/);
  await blockNewTabs(page);
  expect(await downloaded(page, 'Print')).toMatch(/^%PDF/);
});

test('a link is shared, and sent by e-mail and by text', async ({ page, consultant, taps }) => {
  const cartLines = [{ productId: await stockProduct(consultant.api, 'Rose balm'), qty: 1 }];
  const { id, url } = await consultant.api.call('createLink', { body: { title: 'Soap & balm', cartLines } });
  const subject = 'Soap & balm, from Dana Reyes';
  await consultant.open(`links/${id}`);
  await taps.on('Share');
  await expect.poll(() => clipboard(page)).toBe(`${subject}: ${url}`);
  expect(await handedOn(page, taps, 'E-mail')).toBe(`mailto:?subject=${subject}&body=${subject}: ${url}`);
  expect(await handedOn(page, taps, 'Text')).toBe(`sms:?body=${subject}: ${url}`);
});

test('an order leads to its invoice, its party and its contact, who can be called', async ({
  page,
  consultant,
  taps,
}) => {
  const { api, session } = consultant;
  const { id: contactId } = await api.call('createContact', { body: { name: 'Maya Chen', phone: '202 555 0143' } });
  const startsAt = new Date().toISOString();
  const creditRule = { percent: 10, thresholdCents: 0 };
  const { id: partyId } = await api.call('createParty', {
    body: { type: 'virtual', title: 'Spring Night', startsAt, hostIds: [contactId], creditRule },
  });
  const lines = [{ productId: await stockProduct(api, 'Rose balm', { qty: 5 }), qty: 1 }];
  const dueDate = dayOf(Date.now() + 86_400_000, session.user.timeZone);
  const { orderId } = await api.call('createInvoice', { body: { contactId, partyId, lines, dueDate } });
  await consultant.open(`orders/${orderId}`);

  await taps.on('Invoice');
  await expect(page.getByRole('heading', { name: 'Invoice #1' })).toBeVisible();
  await taps.on('Back');
  await taps.on('Party');
  await expect(shown(page, 'Spring Night')).toBeVisible();
  await taps.on('Back');
  await taps.on('Contact');
  await expect(page.getByRole('button', { name: 'E-mail' })).toBeDisabled();
  expect(await handedOn(page, taps, 'Call')).toBe('tel:2025550143');
});
