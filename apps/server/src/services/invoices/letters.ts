import { describeDue, formatMoney, isUnpaidInvoice } from '@direct-sales/domain';
import { originOf, type Books } from '../../db/books';
import { found } from '../../errors';
import { findOrderPage, urlOfOrderPage } from '../links/order-page';
import type { Letter, LetterWriter } from '../messages/letter';
import { loadOrder } from '../orders/order-rows';
import { loadReports, unreportedCents } from '../requests/reports';

type Wording = (facts: { number: string; amount: string; due: string; seller: string }) => [string, string];

/** Short enough to go as a text too. It never asks for money that is pending, or that the customer says she sent. */
async function writeAboutInvoice(books: Books, id: string, wording: Wording): Promise<Letter | null> {
  const [invoice] = await books.find('invoices', 'id', [id]);
  if (!invoice || !isUnpaidInvoice(invoice.status)) return null;
  const order = await loadOrder(books, invoice.orderId);
  const [contact] = await books.find('contacts', 'id', order.contactId ? [order.contactId] : []);
  const dueCents = unreportedCents(order, await loadReports(books, order.id));
  if (!contact || (dueCents === 0 && order.balanceCents > 0)) return null;

  const { name, email, phone } = contact;
  const seller = books.account.settings.displayName;
  const [subject, news] = wording({
    number: `#${order.number}`,
    amount: formatMoney(dueCents),
    due: describeDue(invoice.dueDate, books.today),
    seller,
  });
  const origin = originOf(books.app, invoice.sentOrigin ?? books.origin);
  const url = urlOfOrderPage({ origin }, found(await findOrderPage(books, 'orderId', order.id), 'page'));
  const text = [`Hello ${name},`, news, `See it and pay here:\n${url}`, `Thank you,\n${seller}`].join('\n\n');
  return { to: { name, email, phone }, subject, text };
}

export const writeInvoice: LetterWriter = (books, id) =>
  writeAboutInvoice(books, id, ({ number, amount, due, seller }) => [
    `Invoice ${number} from ${seller}`,
    `Here is your invoice ${number} for ${amount}. It ${due}.`,
  ]);

export const writeInvoiceReminder: LetterWriter = (books, id) =>
  writeAboutInvoice(books, id, ({ number, amount, due, seller }) => [
    `Reminder: invoice ${number} from ${seller}`,
    `A reminder that ${amount} on invoice ${number} ${due}.`,
  ]);
