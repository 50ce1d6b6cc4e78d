import type { Transaction } from '../../db/books';
import { queueMessage, withdrawMessages } from '../messages/queue';
import { writeInvoice, writeInvoiceReminder } from './letters';

/** Queues the invoice itself, or a reminder of it, in place of a message that still waits. */
export async function writeToCustomer(
  tx: Transaction,
  id: string,
  kind: 'invoice' | 'invoiceReminder',
  heldBecause?: string,
): Promise<void> {
  const letter = await (kind === 'invoice' ? writeInvoice : writeInvoiceReminder)(tx, id);
  await withdrawMessages(tx, id);
  if (letter) await queueMessage(tx, { kind, refId: id, ...letter, heldBecause });
}
