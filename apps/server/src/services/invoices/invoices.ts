import type { Invoice, InvoiceInput } from '@direct-sales/contract';
import { assertDueDate, Conflict, type InvoiceStatus } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { newId } from '../../ids';
import { loadContact } from '../contacts/contacts';
import { addOrderPage } from '../links/order-page';
import { cancelOrder } from '../orders/after-sale';
import { createOrder, currentOrder, updateOrder } from '../orders/building';
import { toLineInput } from '../orders/entered-lines';
import { loadOrder } from '../orders/order-rows';
import { saveOrder } from '../orders/save-order';
import { loadInvoice } from './invoice-rows';
import { loadInvoiceRow, saveInvoice } from './standing';
import { writeToCustomer } from './write-to-customer';

const NOT_SENT = {
  status: 'draft',
  sentAt: null,
  sentOrigin: null,
  lastReminderAt: null,
  nextReminderOn: null,
} as const;

function refusal(status: InvoiceStatus, consequence: string): Conflict {
  return new Conflict('invoiceState', `This invoice is already ${status}, so ${consequence}.`);
}

export async function createInvoice(tx: Transaction, input: InvoiceInput): Promise<Invoice> {
  const { dueDate, fulfillment = tx.account.settings.defaultOrderMode, ...entered } = input;
  assertDueDate(dueDate, tx.today);
  const id = newId();
  const lines = entered.lines.map((line) => ({ ...line, fulfillment }));
  const { address } = await loadContact(tx, input.contactId, { evenIfGone: true });
  const order = await createOrder(tx, { ...entered, lines, address }, { invoiceId: id });
  await addOrderPage(tx, order.id);
  await saveInvoice(tx, { id, orderId: order.id, fulfillment, dueDate, ...NOT_SENT }, order);
  return loadInvoice(tx, id);
}

export async function updateInvoice(tx: Transaction, id: string, change: Partial<InvoiceInput>): Promise<Invoice> {
  const before = await loadInvoiceRow(tx, id);
  if (before.status === 'paid' || before.status === 'void') throw refusal(before.status, 'it cannot be changed');
  const { dueDate, ...entered } = change;
  const order = await loadOrder(tx, before.orderId);
  if (dueDate && dueDate !== before.dueDate) {
    assertDueDate(dueDate, tx.today);
    await saveInvoice(tx, { ...before, dueDate, nextReminderOn: null }, order);
  }
  if (Object.keys(entered).length > 0) {
    const { fulfillment = before.fulfillment, lines = order.lines.map(toLineInput), ...rest } = entered;
    const { address } =
      rest.contactId && rest.contactId !== order.contactId
        ? await loadContact(tx, rest.contactId, { evenIfGone: true })
        : order;
    await updateOrder(tx, order.id, { ...rest, address, lines: lines.map((line) => ({ ...line, fulfillment })) });
  }
  return loadInvoice(tx, id);
}

export async function sendInvoice(tx: Transaction, id: string): Promise<Invoice> {
  const draft = await loadInvoiceRow(tx, id);
  if (draft.status !== 'draft') throw refusal(draft.status, 'it cannot be sent');
  assertDueDate(draft.dueDate, tx.today);
  const before = await currentOrder(tx, draft.orderId);
  if (before.lines.length === 0) throw new Conflict('invoiceState', 'Add an item before sending the invoice.');

  await saveInvoice(tx, { ...draft, sentAt: tx.now, sentOrigin: tx.origin }, before);
  await saveOrder(tx, before, { ...before, status: 'awaitingPayment', invoiceSent: true }, 'Invoice sent');
  await writeToCustomer(tx, id, 'invoice');
  return loadInvoice(tx, id);
}

export async function voidInvoice(tx: Transaction, id: string): Promise<Invoice> {
  const { status, orderId } = await loadInvoiceRow(tx, id);
  if (status === 'void') throw refusal(status, 'there is nothing to void');
  await cancelOrder(tx, orderId);
  return loadInvoice(tx, id);
}
