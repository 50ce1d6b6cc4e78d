import { InvalidInput, type Fulfillment, type Order } from '@direct-sales/domain';
import { replaceOrderPage } from '../links/order-page';
import type { OrderFollower } from '../orders/follower';
import { loadInvoiceRow, saveInvoice } from './standing';
import { writeToCustomer } from './write-to-customer';

/** The one method of lines that were entered anew. Lines that stay may have open-order units beside them, for a shortage. */
function enteredFulfillment(method: Fulfillment, before: Order, after: Order): Fulfillment {
  const kept = new Set(before.lines.map(({ id }) => id));
  const someStay = after.lines.some(({ id }) => kept.has(id));
  const counted = after.lines.filter((line) => !line.stockless && !(someStay && line.fulfillment === 'openOrder'));
  const [entered = method, other] = new Set(counted.map((line) => line.fulfillment));
  if (other) throw new InvalidInput('lines', 'An invoice has one fulfillment method for all its items.');
  return entered;
}

/** Keeps an invoice right, whichever way its order is changed, paid or cancelled. */
export const followInvoice: OrderFollower = async (tx, before, after) => {
  if (!before || !after.invoiceId) return;
  if (!after.contactId) throw new InvalidInput('contactId', 'An invoice needs a customer.');
  const invoice = await loadInvoiceRow(tx, after.invoiceId);
  await saveInvoice(tx, { ...invoice, fulfillment: enteredFulfillment(invoice.fulfillment, before, after) }, after);

  if (!before.invoiceSent) return;
  const readdressed = after.contactId !== before.contactId;
  if (readdressed) await replaceOrderPage(tx, after.id);
  // What went out named another customer or another total.
  if (readdressed || after.totalCents !== before.totalCents) await writeToCustomer(tx, invoice.id, 'invoice');
};
