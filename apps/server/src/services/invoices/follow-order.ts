import { InvalidInput, type Fulfillment, type Order } from '@direct-sales/domain';
import type { OrderFollower } from '../orders/follower';
import { loadInvoiceRow, saveInvoice } from './standing';

/** The one method of lines that were entered anew. Lines that a shortage has split keep their ids, and are let be. */
function enteredFulfillment(before: Order, after: Order): Fulfillment | undefined {
  const kept = new Set(before.lines.map(({ id }) => id));
  if (after.lines.some(({ id }) => kept.has(id))) return undefined;
  const [method, other] = new Set(after.lines.map((line) => line.fulfillment));
  if (other) throw new InvalidInput('lines', 'An invoice has one fulfillment method for all its items.');
  return method;
}

/** Keeps an invoice right, whichever way its order is changed, paid or cancelled. */
export const followInvoice: OrderFollower = async (tx, before, after) => {
  if (!before || !after.invoiceId) return;
  if (!after.contactId) throw new InvalidInput('contactId', 'An invoice needs a customer.');
  const invoice = await loadInvoiceRow(tx, after.invoiceId);
  await saveInvoice(tx, { ...invoice, fulfillment: enteredFulfillment(before, after) ?? invoice.fulfillment }, after);
};
