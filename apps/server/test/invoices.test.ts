import { randomUUID } from 'node:crypto';
import type { Invoice, InvoiceInput } from '@direct-sales/contract';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runJobs } from '../src/jobs/scheduler';
import { mailOutbox } from '../src/services/messages/delivery';
import { useServer } from './support/server';
import { openShop } from './support/shop';
import { Shopper } from './support/shopper';
import { confirmSender, useSmtp } from './support/smtp';

const smtp = useSmtp();
const server = useServer(smtp.settings);

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-03-01T18:00:00Z') }));
afterEach(() => vi.useRealTimers());

async function runJobsAt(time: string) {
  vi.setSystemTime(Date.parse(time));
  await runJobs(server.app, 'all');
  await mailOutbox(server.app);
}

/** A draft for 2 × $20, due on March 10 in Chicago. */
async function billing({ practice = false, mail = false, ...more }: Partial<InvoiceInput> & Flags = {}) {
  const shop = await openShop(server, { practice, timeZone: 'America/Chicago' });
  if (mail) await confirmSender(server.app, shop.user.id);
  const email = `${randomUUID()}@example.com`;
  const contactId = await shop.contact('Billed Customer', { email, address: '9 Private Lane' });
  const productId = await shop.product({ qty: 5 });
  const body = { contactId, lines: [{ productId, qty: 2 }], dueDate: '2027-03-10', ...more };
  const draft = await shop.call('createInvoice', { body });
  const params = { id: draft.id };
  return {
    ...{ shop, email, productId, body, draft, params },
    send: () => shop.call('sendInvoice', { params }),
    current: (): Promise<Invoice> => shop.call('getInvoice', { params }),
    order: () => shop.reload({ id: draft.orderId }),
    notices: async () => (await shop.call('listNotifications')).items.map(({ kind, refId }) => ({ kind, refId })),
    waiting: async () => (await shop.call('listOutbox', { query: { ready: true } })).items,
  };
}
type Flags = { practice?: boolean; mail?: boolean };

describe('R1: an invoice and its order', () => {
  it('shares the totals, and freezes them when it is sent (T9)', async () => {
    const { shop, productId, params, send, current } = await billing();
    await shop.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
    await shop.call('updateSettings', { body: { minShippingCents: 700 } });
    const lines = [{ productId, qty: 2, discount: { type: 'amount' as const, value: 500 } }];
    await shop.call('updateInvoice', { params, body: { lines, couponCodes: ['ten'] } });
    expect(await send()).toMatchObject({ status: 'sent', totalCents: 3850, nextReminderOn: '2027-03-07' });

    await shop.call('updateProduct', { params: { id: productId }, body: { priceCents: 9900 } });
    expect((await current()).totalCents).toBe(3850);
    const more = { lines: [{ ...lines[0]!, qty: 3 }] };
    expect((await shop.call('updateInvoice', { params, body: more })).totalCents, 'T10').toBe(5650);
    expect((await shop.refused('sendInvoice', { params })).status).toBe(409);
    expect((await shop.item(productId)).qty).toBe(5);
  });

  it('keeps one fulfillment method and a customer, also when its order is edited', async () => {
    const { shop, productId, draft, params, current } = await billing({ fulfillment: 'dropship' });
    expect(draft.lines).toMatchObject([{ fulfillment: 'dropship' }]);
    const changed = await shop.call('updateInvoice', { params, body: { fulfillment: 'openOrder' } });
    expect(changed).toMatchObject({ fulfillment: 'openOrder', lines: [{ fulfillment: 'openOrder', qty: 2 }] });

    const order = { id: draft.orderId };
    const lines = (['inventory', 'dropship'] as const).map((fulfillment) => ({ productId, qty: 1, fulfillment }));
    expect((await shop.refused('updateOrder', { params: order, body: { lines } })).status).toBe(422);
    expect((await shop.refused('updateOrder', { params: order, body: { contactId: null } })).status).toBe(422);
    await shop.call('updateOrder', { params: order, body: { lines: lines.slice(0, 1) } });
    expect((await current()).fulfillment).toBe('inventory');
  });

  it('is delivered to its customer’s address, also after a change of customer', async () => {
    const { shop, params, order } = await billing();
    expect((await order()).address).toBe('9 Private Lane');
    await shop.call('updateInvoice', { params, body: { contactId: await shop.contact('Another Customer') } });
    expect(await order()).toMatchObject({ contactName: 'Another Customer', address: null });
  });

  it('is paid when its order is, and unpaid again when that payment is voided', async () => {
    const { shop, productId, draft, send, current, order, notices, waiting } = await billing();
    await send();
    await shop.pay(await order(), { amountCents: 1000 });
    expect(await current()).toMatchObject({ status: 'sent', balanceCents: 3000 });
    expect((await shop.call('getHome')).unpaidInvoices).toBe(1);

    const paid = await shop.pay(await order());
    await shop.call('updateOrder', { params: { id: paid.id }, body: { note: 'Thanked' } });
    expect(await current()).toMatchObject({ status: 'paid', nextReminderOn: null });
    expect(await notices()).toEqual([{ kind: 'invoicePaid', refId: draft.id }]);
    expect(await waiting()).toEqual([]);
    expect((await shop.item(productId)).qty).toBe(3);

    await shop.call('voidPayment', { params: { id: paid.id, paymentId: paid.payments[1]!.id } });
    expect(await current()).toMatchObject({ status: 'sent', nextReminderOn: '2027-03-07' });
  });

  it.each([
    { payment: { method: 'cash' }, alerts: 0 },
    { payment: { cardToken: 'test_succeeded' }, alerts: 0 },
    { payment: { cardToken: 'test_pending' }, alerts: 1 },
  ] as const)('alerts her that it is paid, unless she recorded that herself: $payment', async ({ payment, alerts }) => {
    const { shop, draft, send, order, notices } = await billing({ practice: true });
    await send();
    const alerted = vi.fn();
    server.app.events.on('notification', alerted);
    const paid = await shop.pay(await order(), payment);
    if (paid.pendingCents > 0) await shop.decidePending(paid, 'approve');
    server.app.events.off('notification', alerted);

    expect(await notices()).toEqual([{ kind: 'invoicePaid', refId: draft.id }]);
    expect(alerted).toHaveBeenCalledTimes(alerts);
    expect((await shop.call('getHome')).unreadNotifications).toBe(alerts);
  });

  it('refunds a card when it is voided, and is void when its order is cancelled', async () => {
    const first = await billing({ practice: true });
    await first.send();
    await first.shop.pay(await first.order(), { cardToken: 'test_succeeded', amountCents: 1500 });
    expect((await first.shop.call('voidInvoice', { params: first.params })).status).toBe('void');
    expect((await first.order()).refunds).toMatchObject([{ amountCents: 1500, status: 'succeeded' }]);

    const second = await billing();
    await second.shop.call('cancelOrder', { params: { id: second.draft.orderId } });
    expect((await second.current()).status).toBe('void');
  });

  it('is listed by status, to its own account alone', async () => {
    const { shop, body, draft, params, send } = await billing();
    const other = await shop.call('createInvoice', { body });
    await send();
    const ids = async (status?: 'unpaid' | 'draft') =>
      (await shop.call('listInvoices', { query: { status } })).items.map(({ id }) => id);
    expect([await ids(), await ids('unpaid'), await ids('draft')]).toEqual([
      [other.id, draft.id],
      [draft.id],
      [other.id],
    ]);
    const { nextCursor } = await shop.call('listInvoices', { query: { limit: 1 } });
    expect((await shop.call('listInvoices', { query: { cursor: nextCursor! } })).items).toMatchObject([params]);
    expect((await (await openShop(server)).refused('getInvoice', { params })).status).toBe(404);
  });
});

describe('R2, R3: due dates and reminders', () => {
  it('checks the due date by her own calendar, when it is set and when it is sent', async () => {
    const { shop, body, params } = await billing();
    vi.setSystemTime(Date.parse('2027-03-11T05:59:00Z'));
    expect((await shop.call('createInvoice', { body })).dueDate).toBe('2027-03-10');
    vi.setSystemTime(Date.parse('2027-03-11T06:00:00Z'));
    expect((await shop.refused('createInvoice', { body })).fields).toHaveProperty('dueDate');
    expect((await shop.refused('sendInvoice', { params })).fields).toHaveProperty('dueDate');
  });

  it('turns overdue at her midnight and tells her once', async () => {
    const { shop, draft, params, send, current, notices } = await billing();
    await send();
    await runJobsAt('2027-03-11T05:59:00Z');
    expect((await current()).status).toBe('sent');
    await runJobsAt('2027-03-11T06:00:00Z');
    await server.restart();
    expect((await current()).status).toBe('overdue');
    expect(await notices()).toEqual([{ kind: 'invoiceOverdue', refId: draft.id }]);

    const extended = await shop.call('updateInvoice', { params, body: { dueDate: '2027-03-20' } });
    expect(extended).toMatchObject({ status: 'sent', nextReminderOn: '2027-03-17' });
    expect((await shop.call('getHome')).unreadNotifications).toBe(0);
  });

  it('does not call an overdue invoice unpaid while its customer says that it is paid', async () => {
    const { shop, send, current } = await billing();
    await shop.call('updateSettings', { body: { paymentInstructions: 'Pay me by transfer' } });
    await send();
    const customer = new Shopper(server);
    await customer.submit(await customer.open((await current()).url), { report: 'paid', paidBy: 'other' });
    await runJobsAt('2027-03-11T06:00:00Z');
    expect((await shop.call('listNotifications')).items[0]!.text).toMatch(/overdue: .* a reported payment waits/);
  });

  it('holds a reminder back while a pending payment covers the balance, and sends it if that fails', async () => {
    const { shop, send, order, waiting } = await billing({ practice: true });
    const reminders = async () => (await waiting()).filter(({ subject }) => subject?.startsWith('Reminder'));
    await send();
    const pending = await shop.pay(await order(), { cardToken: 'test_pending' });
    await runJobsAt('2027-03-07T18:00:00Z');
    expect(await reminders()).toEqual([]);

    await shop.decidePending(pending, 'reject');
    await runJobsAt('2027-03-08T18:00:00Z');
    expect(await reminders()).toHaveLength(1);
  });

  it('mails the invoice, reminds on the 7th, 10th, 17th and 24th, and stops once it is paid', async () => {
    const { shop, email, send, order } = await billing({ mail: true });
    const { url } = await send();
    await mailOutbox(server.app);
    expect(url).toMatch(/^https:\/\/shop\.example\.com\/pay\/[\w-]{24}$/);
    expect(smtp.mailTo(email)).toMatchObject([{ subject: 'Invoice #1 from Test Shop' }]);
    expect(smtp.mailTo(email)[0]!.text).toContain(url);

    const reminded = [];
    for (let day = 2; day <= 31; day++) {
      if (day === 25) await shop.pay(await order());
      const before = smtp.mailTo(email).length;
      for (const hour of [15, 16]) await runJobsAt(`2027-03-${String(day).padStart(2, '0')}T${hour}:00:00Z`);
      reminded.push(
        ...smtp
          .mailTo(email)
          .slice(before)
          .map(() => day),
      );
    }
    expect(reminded).toEqual([7, 10, 17, 24]);
    expect(smtp.mailTo(email).at(-1)!.text).toContain('$40.00 on invoice #1 was due on March 10, 2027');
  });

  it('sends one catch-up after downtime, which waits for her where the server may not mail (R4)', async () => {
    const { email, send, current, waiting } = await billing();
    await send();
    expect(await waiting()).toMatchObject([{ email, subject: 'Invoice #1 from Test Shop' }]);
    await runJobsAt('2027-03-26T15:00:00Z');
    expect(await waiting()).toMatchObject([{ subject: 'Reminder: invoice #1 from Test Shop' }]);
    expect(await current()).toMatchObject({ lastReminderAt: '2027-03-26T15:00:00.000Z', nextReminderOn: '2027-03-31' });
    expect(smtp.mailTo(email)).toEqual([]);
  });
});

describe('R4: without PUBLIC_URL', () => {
  const local = useServer();

  it('a reminder repeats the address that the invoice went out with', async () => {
    const shop = await openShop(local);
    const lines = [{ productId: await shop.product(), qty: 1 }];
    const body = { contactId: await shop.contact(), lines, dueDate: '2027-03-10' };
    const { id } = await shop.call('createInvoice', { body });
    const { url, urlIsPublic } = await shop.call('sendInvoice', { params: { id } });
    vi.setSystemTime(Date.parse('2027-03-07T15:00:00Z'));
    await runJobs(local.app, 'all');
    expect(urlIsPublic).toBe(false);
    expect((await shop.call('listOutbox')).items).toMatchObject([
      { subject: expect.stringContaining('Reminder'), text: expect.stringContaining(url) },
    ]);
  });
});

describe('the invoice page', () => {
  const shopper = new Shopper(server);

  it('takes the balance by card once the invoice is sent, and shows nothing of the contact (R8)', async () => {
    const { shop, email, draft, send, current, order, notices } = await billing({ practice: true });
    expect((await shopper.open(draft.url)).html).not.toContain('<form');
    await send();
    await shop.pay(await order(), { amountCents: 1000 });
    const page = await shopper.open(draft.url);
    expect(page.html).toMatch(/is due on March 10, 2027.*Amount due.*\$30\.00/);
    for (const secret of ['Billed Customer', email, 'Private Lane']) expect(page.html).not.toContain(secret);

    const done = await shopper.submit(await shopper.chooseCard(page, 'test_succeeded', {}));
    expect(done.html).toContain('This invoice is paid');
    expect(await current()).toMatchObject({ status: 'paid', paidCents: 4000 });
    expect(await notices()).toEqual([{ kind: 'invoicePaid', refId: draft.id }]);
  });

  it('shows her instructions where there is no gateway (P8), and says when it is void', async () => {
    const { shop, draft, params, send } = await billing();
    await shop.call('updateSettings', { body: { paymentInstructions: 'Leave a check at the door' } });
    await send();
    const { html } = await shopper.open(draft.url);
    expect(html).toContain('Leave a check at the door');
    expect(html).not.toContain('Pay by card');
    await shop.call('voidInvoice', { params });
    expect(await shopper.open(draft.url)).toMatchObject({ status: 410, html: expect.stringContaining('is void') });
  });
});
