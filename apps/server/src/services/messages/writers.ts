import type { MessageKind } from '@direct-sales/contract';
import type { Books } from '../../db/books';
import type { OutboxRow } from '../../db/tables/messages';
import { writeInvoice, writeInvoiceReminder } from '../invoices/letters';
import { partyLetterWriter } from '../parties/letters';
import type { LetterWriter } from './letter';

const WRITERS: Record<MessageKind, LetterWriter> = {
  invoice: writeInvoice,
  invoiceReminder: writeInvoiceReminder,
  partyReminder: partyLetterWriter('partyReminder'),
  partyChanged: partyLetterWriter('partyChanged'),
  partyCancelled: partyLetterWriter('partyCancelled'),
};

type Wording = Pick<OutboxRow, 'name' | 'email' | 'phone' | 'subject' | 'text'>;

/** A message as it would go out now, or null if its reason has gone. */
export async function wordingOf(books: Books, about: Pick<OutboxRow, 'kind' | 'refId'>): Promise<Wording | null> {
  const letter = await WRITERS[about.kind](books, about.refId);
  if (!letter) return null;
  const { to, subject, text } = letter;
  return { name: to.name, email: to.email, phone: to.phone, subject, text };
}
