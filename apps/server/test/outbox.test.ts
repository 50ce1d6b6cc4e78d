import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { sendInvoice } from '../src/services/invoices/invoices';
import { writeInvoice } from '../src/services/invoices/letters';
import { DAILY_MAIL_CAP, mailOutbox } from '../src/services/messages/delivery';
import { queueMessage, withdrawMessages, type NewMessage } from '../src/services/messages/queue';
import { DAY, MINUTE } from '../src/time';
import { useServer } from './support/server';
import { openShop } from './support/shop';
import { confirmSender, useSmtp } from './support/smtp';

const smtp = useSmtp();
const server = useServer(smtp.settings);

afterEach(() => {
  vi.useRealTimers();
  Object.assign(smtp.trouble, { wrongPassword: false, drops: false, dropsAtEnd: false, beforeAnswer: undefined });
});

async function sender({ practice = false, confirmed = true } = {}) {
  const shop = await openShop(server, { practice });
  if (confirmed) await confirmSender(server.app, shop.user.id);
  const email = `${randomUUID()}@example.com`;
  const contactId = await shop.contact('Billed', { email });
  const lines = [{ productId: await shop.product({ qty: 5 }), qty: 2 }];
  const invoice = await shop.call('createInvoice', { body: { contactId, lines, dueDate: '2099-01-01' } });
  const books = await openBooks(server.app, shop.user.id);
  // It is sent with no message, so that each test queues its own.
  await books.transact(async (tx) => {
    await sendInvoice(tx, invoice.id);
    await tx.delete('outbox').execute();
  });
  const message: NewMessage = { kind: 'invoice', refId: invoice.id, ...(await writeInvoice(books, invoice.id))! };
  return {
    shop,
    books,
    email,
    message,
    invoice,
    reachAt: (body: { email?: string | null; phone?: string }) =>
      shop.call('updateContact', { params: { id: contactId }, body }),
    pay: async (amountCents: number) => shop.pay(await shop.reload({ id: invoice.orderId }), { amountCents }),
    async queue(more: Partial<NewMessage> = {}) {
      const queued = await books.transact((tx) => queueMessage(tx, { ...message, ...more }));
      await mailOutbox(server.app);
      return queued;
    },
    latest: async () => (await shop.call('listOutbox')).items[0]!,
  };
}

function later(by: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + by });
  return mailOutbox(server.app);
}

describe('R4: sending', () => {
  it('mails after the commit, in her name, with a subject that cannot add a header', async () => {
    const { shop, email, queue, latest } = await sender();
    await shop.call('updateSettings', { body: { displayName: 'Test Shop\r\nBcc: other@example.com' } });
    await queue();
    expect(smtp.mailTo(email)).toMatchObject([
      { to: [email], subject: 'Invoice #1 from Test Shop Bcc: other@example.com' },
    ]);
    expect(smtp.mailTo(email)[0]!.parsed.replyTo?.value).toEqual([
      { name: expect.stringMatching(/^Test Shop/), address: shop.user.email },
    ]);
    expect(await latest()).toMatchObject({ status: 'mailed', sentAt: expect.any(String) });
  });

  it('sends nothing for a command that fails', async () => {
    const { shop, books, email, message } = await sender();
    const failing = books.transact((tx) => queueMessage(tx, message).then(() => Promise.reject(new Error('No'))));
    await expect(failing).rejects.toThrow('No');
    await mailOutbox(server.app);
    expect([smtp.mailTo(email), (await shop.call('listOutbox')).items]).toEqual([[], []]);
  });

  it.each([{ practice: true }, { confirmed: false }])('keeps it for her to send when %o', async (account) => {
    const { shop, email, queue, latest } = await sender(account);
    await queue();
    expect(smtp.mailTo(email)).toEqual([]);
    expect(await latest()).toMatchObject({ status: 'ready', sentAt: null });
    expect((await shop.call('getHome')).messagesToSend).toBe(1);
  });

  it('keeps a text for her, who marks it as sent and can undo that', async () => {
    const { shop, queue, reachAt } = await sender();
    await reachAt({ email: null, phone: '555 010 0100' });
    const params = { id: (await queue()).id };
    expect((await shop.call('markMessage', { params, body: { status: 'sentByHand' } })).sentAt).not.toBeNull();
    expect((await shop.call('listOutbox', { query: { ready: true } })).items).toEqual([]);
    expect((await shop.call('markMessage', { params, body: { status: 'ready' } })).sentAt).toBeNull();
    expect((await (await openShop(server)).refused('markMessage', { params, body: { status: 'ready' } })).status).toBe(
      404,
    );
  });

  it('tries again after a passing failure, and two processes never both send', async () => {
    const { email, queue, latest } = await sender();
    smtp.refusals.set(email, 451);
    await queue();
    expect(await latest()).toMatchObject({ status: 'queued', sentAt: null });
    smtp.refusals.delete(email);
    await Promise.all([later(2 * MINUTE), mailOutbox({ ...server.app })]);
    expect(smtp.mailTo(email)).toHaveLength(1);
  });

  it.each([
    [550, 0, /refused/],
    [451, 4, /several times/],
  ])('hands it to her after an SMTP %i and %i more tries', async (code, tries, problem) => {
    const { email, queue, latest } = await sender();
    smtp.refusals.set(email, code);
    await queue();
    for (let tried = 0; tried < tries; tried++) await later(121 * MINUTE);
    expect(await latest()).toMatchObject({ status: 'ready', sentAt: null, problem: expect.stringMatching(problem) });
  });

  it('never repeats a message whose process died while mailing it', async () => {
    const { books, email, queue, latest } = await sender();
    await queue({ heldBecause: 'Held.' });
    await books.transact((tx) => tx.update('outbox').set({ status: 'mailing', dueAt: tx.now }).execute());
    await mailOutbox(server.app);
    expect(smtp.mailTo(email)).toEqual([]);
    expect(await latest()).toMatchObject({ status: 'ready', problem: expect.stringMatching(/may not have arrived/) });
  });

  it('stops at the daily cap, and starts again a day later', async () => {
    const { books, email, message, queue, latest } = await sender();
    await books.transact(async (tx) => {
      for (let count = 1; count < DAILY_MAIL_CAP; count++) await queueMessage(tx, { ...message, heldBecause: 'Held.' });
      await tx.update('outbox').set({ status: 'mailed', triedAt: tx.now }).execute();
    });
    await queue();
    await queue();
    expect(smtp.mailTo(email)).toHaveLength(1);
    expect(await latest()).toMatchObject({ status: 'ready', problem: expect.stringMatching(/a day/) });
    await later(DAY + MINUTE);
    await queue();
    expect(smtp.mailTo(email)).toHaveLength(2);
  });

  it('withdraws what still waits, and keeps the record of what went', async () => {
    const { shop, books, invoice, queue } = await sender();
    await queue();
    await queue({ heldBecause: 'Held.' });
    await books.transact((tx) => withdrawMessages(tx, invoice.id));
    expect((await shop.call('listOutbox')).items.map(({ status }) => status)).toEqual(['mailed']);
  });
});

describe('a mail server in trouble', () => {
  it.each(['wrongPassword', 'drops'] as const)('%s: tries again, and does not blame the address', async (trouble) => {
    const [mended, neverMended] = [await sender(), await sender()];
    smtp.trouble[trouble] = true;
    await neverMended.queue();
    for (let tried = 0; tried < 4; tried++) await later(121 * MINUTE);
    expect(await neverMended.latest()).toMatchObject({
      status: 'ready',
      problem: expect.stringMatching(/not the cause/),
    });

    await mended.queue();
    expect((await mended.latest()).status).toBe('queued');
    smtp.trouble[trouble] = false;
    await later(2 * MINUTE);
    expect(smtp.mailTo(mended.email)).toHaveLength(1);
  });

  it('does not mail again what the mail server took and never answered', async () => {
    const { email, queue, latest } = await sender();
    smtp.trouble.dropsAtEnd = true;
    await queue();
    smtp.trouble.dropsAtEnd = false;
    await later(2 * MINUTE);
    expect(smtp.mailTo(email)).toHaveLength(1);
    expect(await latest()).toMatchObject({ status: 'ready', problem: expect.stringContaining('cut short') });
  });

  it('takes "authentication required" at the recipient as its own fault', async () => {
    const { email, queue, latest, shop, invoice } = await sender();
    smtp.refusals.set(email, 530);
    await queue();
    expect((await latest()).status).toBe('queued');
    await shop.call('voidInvoice', { params: { id: invoice.id } });
  });

  it('never mails an invoice that was voided during a slow, failed try', async () => {
    const { shop, email, invoice, queue } = await sender();
    smtp.refusals.set(email, 451);
    smtp.trouble.beforeAnswer = () => shop.call('voidInvoice', { params: { id: invoice.id } });
    await queue();
    smtp.refusals.delete(email);
    await later(2 * MINUTE);
    expect([smtp.mailTo(email), (await shop.call('listOutbox')).items]).toEqual([[], []]);
  });
});

describe('R11: a waiting message', () => {
  it('is mailed to the corrected address, for what is due by then', async () => {
    const { email, queue, reachAt, pay } = await sender();
    smtp.refusals.set(email, 451);
    await queue();
    smtp.refusals.delete(email);
    await reachAt({ email: `right.${email}` });
    await pay(1500);
    await later(2 * MINUTE);
    expect(smtp.mailTo(email)).toEqual([]);
    expect(smtp.mailTo(`right.${email}`)).toMatchObject([{ text: expect.stringContaining('for $25.00') }]);
  });

  it('remembers that she opened it, through a restart and a part payment, and records what she sent', async () => {
    const { shop, queue, reachAt, pay, latest } = await sender({ confirmed: false });
    const params = { id: (await queue()).id };
    await reachAt({ phone: '202 555 0143' });
    expect((await latest()).phone).toBe('202 555 0143');
    expect((await shop.call('openMessage', { params })).phone).toBe('202 555 0143');
    await server.restart();
    await pay(1500);
    expect(await latest()).toMatchObject({ ...params, status: 'ready', openedAt: expect.any(String) });
    expect((await shop.call('markMessage', { params, body: { status: 'sentByHand' } })).text).toContain('for $40.00');
  });

  it('leaves its invoice unsent when she dismisses it', async () => {
    const { shop, invoice, queue } = await sender({ confirmed: false });
    const params = { id: (await queue()).id };
    const states = [];
    for (const status of ['dismissed', 'ready', 'sentByHand'] as const) {
      await shop.call('markMessage', { params, body: { status } });
      states.push((await shop.call('getInvoice', { params: { id: invoice.id } })).messageState);
    }
    expect(states).toEqual(['none', 'ready', 'sent']);
  });

  it('is sent again as a new one for what is left, and not at all once that is paid', async () => {
    const { shop, queue, pay } = await sender();
    const params = { id: (await queue()).id };
    await pay(1500);
    await shop.call('openMessage', { params });
    const again = await shop.call('openMessage', { params });
    expect((await shop.call('listOutbox')).items).toMatchObject([
      { id: again.id, status: 'ready', text: expect.stringContaining('for $25.00') },
      { status: 'mailed', text: expect.stringContaining('for $40.00') },
    ]);
    await pay(2500);
    expect((await shop.call('getHome')).messagesToSend).toBe(0);
    expect((await shop.refused('openMessage', { params })).code).toBe('messageOutdated');
    const late = await shop.call('markMessage', { params: { id: again.id }, body: { status: 'sentByHand' } });
    expect(late.status).toBe('sentByHand');
  });
});
