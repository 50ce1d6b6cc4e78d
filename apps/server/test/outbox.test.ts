import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { DAILY_MAIL_CAP, mailOutbox } from '../src/services/messages/delivery';
import { queueMessage, withdrawMessages, type NewMessage } from '../src/services/messages/outbox';
import { DAY, MINUTE } from '../src/time';
import { useServer } from './support/server';
import { openShop } from './support/shop';
import { confirmSender, useSmtp } from './support/smtp';

const smtp = useSmtp();
const server = useServer(smtp.settings);

afterEach(() => vi.useRealTimers());

async function sender({ practice = false, confirmed = true } = {}) {
  const shop = await openShop(server, { practice });
  if (confirmed) await confirmSender(server.app, shop.user.id);
  const email = `${randomUUID()}@example.com`;
  const message = { to: { name: 'Guest', email, phone: null }, subject: 'Hello', text: 'A line.', refId: 'thing' };
  const books = await openBooks(server.app, shop.user.id);
  return {
    shop,
    books,
    email,
    message,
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
    await queue({ subject: 'Hello\r\nBcc: other@example.com' });
    expect(smtp.mailTo(email)).toMatchObject([{ to: [email], subject: 'Hello Bcc: other@example.com' }]);
    expect(smtp.mailTo(email)[0]!.parsed.replyTo?.value).toEqual([{ name: 'Test Shop', address: shop.user.email }]);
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
    const { shop, queue } = await sender();
    const params = { id: (await queue({ to: { name: 'Guest', email: null, phone: '555 010 0100' } })).id };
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
    const { shop, books, queue } = await sender();
    await queue();
    await queue({ heldBecause: 'Held.' });
    await books.transact((tx) => withdrawMessages(tx, 'thing'));
    expect((await shop.call('listOutbox')).items.map(({ status }) => status)).toEqual(['mailed']);
  });
});
