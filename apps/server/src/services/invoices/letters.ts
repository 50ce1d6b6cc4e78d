import { describeDue, formatMoney, type Order } from '@direct-sales/domain';
import { originOf, type Transaction } from '../../db/books';
import { found } from '../../errors';
import { loadContact } from '../contacts/contacts';
import { findOrderPage, urlOfOrderPage } from '../links/order-page';
import { hasUnsentMessage, queueMessage, withdrawMessages } from '../messages/outbox';
import type { StoredInvoice } from './standing';

/** The invoice itself, or a reminder of it, short enough to go as a text too. It replaces one that still waits. */
export async function writeToCustomer(
  tx: Transaction,
  invoice: StoredInvoice,
  order: Order,
  kind: 'invoice' | 'reminder',
): Promise<void> {
  const { name, email, phone } = await loadContact(tx, found(order.contactId, 'contact'));
  const { displayName } = tx.account.settings;
  const [number, amount] = [`#${order.number}`, formatMoney(order.balanceCents)];
  const due = describeDue(invoice.dueDate, tx.today);
  const [subject, news] =
    kind === 'invoice'
      ? [`Invoice ${number} from ${displayName}`, `Here is your invoice ${number} for ${amount}. It ${due}.`]
      : [`Reminder: invoice ${number} from ${displayName}`, `A reminder that ${amount} on invoice ${number} ${due}.`];
  const origin = originOf(tx.app, invoice.sentOrigin ?? tx.origin);
  const url = urlOfOrderPage({ origin }, found(await findOrderPage(tx, 'orderId', order.id), 'page'));
  const text = [`Hello ${name},`, news, `See it and pay here:\n${url}`, `Thank you,\n${displayName}`].join('\n\n');
  await withdrawMessages(tx, invoice.id);
  await queueMessage(tx, { to: { name, email, phone }, subject, text, refId: invoice.id });
}

/** For an invoice whose amount or due date has changed: a message that has not gone out yet says what holds now. */
export async function rewriteUnsent(tx: Transaction, invoice: StoredInvoice, order: Order): Promise<void> {
  if (!(await hasUnsentMessage(tx, invoice.id))) return;
  await writeToCustomer(tx, invoice, order, invoice.lastReminderAt === null ? 'invoice' : 'reminder');
}
