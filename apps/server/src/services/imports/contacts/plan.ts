import { IMPORT_FIELDS, type Contact, type ContactInput } from '@direct-sales/contract';
import type { Books, Transaction } from '../../../db/books';
import { nameKeyOf, newContact, storeContacts, toContact, updateContact } from '../../contacts/contacts';
import { pagesOf } from '../../exports/pages';
import { planOf, Report, type Plan } from '../plan';
import type { Sheet } from '../sheet';
import { oneLine, shorten } from '../values/text';
import { contactName, readContact } from './entries';

interface Known {
  contact: Contact;
  nameKey: string;
  storedName?: string;
  /** The first row that was about this contact. */
  row?: number;
}

/** Her contacts, and those that earlier rows add, by what a row can match them on. */
class Directory {
  private readonly byKey = new Map<string, Known>();

  /** A name alone matches only a contact who has nothing but that name. */
  private static keysOf({ email, phone }: Pick<ContactInput, 'email' | 'phone'>, nameKey: string): string[] {
    const byEmail = email ? [`both ${email} ${nameKey}`, `email ${email}`] : [];
    return phone || !email ? [...byEmail, `name ${nameKey}`] : byEmail;
  }

  add(known: Known): void {
    for (const key of Directory.keysOf(known.contact, known.nameKey))
      if (!this.byKey.has(key)) this.byKey.set(key, known);
  }

  find(input: ContactInput, nameKey: string): Known | undefined {
    return Directory.keysOf(input, nameKey)
      .map((key) => this.byKey.get(key))
      .find(Boolean);
  }

  change(known: Known, change: Partial<Contact>): void {
    for (const key of Directory.keysOf(known.contact, known.nameKey))
      if (this.byKey.get(key) === known) this.byKey.delete(key);
    known.contact = { ...known.contact, ...change };
    known.nameKey = nameKeyOf(known.contact);
    this.add(known);
  }
}

/** What a row changes. Her e-mail addresses and notes are never replaced, and a repeated row only fills gaps. */
function changeOf(contact: Contact, input: ContactInput, onlyGaps: boolean): Partial<Contact> {
  const change: Partial<Contact> = {};
  const isNews = (stored: string | null, value: string): boolean =>
    !stored || (!onlyGaps && oneLine(stored) !== oneLine(value));
  const dialled = (phone: string | null): string => nameKeyOf({ name: '', phone });
  const { name, email, phone, address, note, status } = input;
  if (name !== email && name !== phone && isNews(contact.name, name)) change.name = name;
  if (email && !contact.email) change.email = email;
  if (phone && isNews(contact.phone, phone) && dialled(phone) !== dialled(contact.phone)) change.phone = phone;
  if (address && isNews(contact.address, address)) change.address = address;
  if (status && isNews(contact.status, status)) change.status = status;
  if (note && !oneLine(contact.note ?? '').includes(oneLine(note))) {
    const joined = shorten([contact.note, note].filter(Boolean).join('\n'), 2000);
    if (joined !== contact.note) change.note = joined;
  }
  return change;
}

function describe(change: Partial<Contact>): string[] {
  return (['name', 'email', 'phone', 'address', 'status', 'note'] as const).flatMap((field) => {
    const value = change[field];
    return value ? [`${IMPORT_FIELDS.contacts[field]}: ${shorten(oneLine(value), 60)}`] : [];
  });
}

async function store(tx: Transaction, batch: Known[]): Promise<void> {
  for (const { contact, storedName } of batch) {
    // Her orders carry the name too.
    if (storedName && storedName !== contact.name) await updateContact(tx, contact.id, { name: contact.name });
  }
  await storeContacts(
    tx,
    batch.map(({ contact }) => contact),
  );
}

export async function planContacts(books: Books, sheet: Sheet): Promise<Plan> {
  const directory = new Directory();
  for await (const rows of pagesOf(books.select('contacts').selectAll(), { by: { id: 'text' } })) {
    for (const row of rows) directory.add({ contact: toContact(row), nameKey: row.nameKey, storedName: row.name });
  }

  const report = new Report();
  const changed = new Set<Known>();
  await report.readRows(
    sheet,
    (row) => contactName(sheet, row),
    (row, name) => {
      const warnings: string[] = [];
      const input = readContact(sheet, row, name, warnings);
      const nameKey = nameKeyOf(input);
      const known = directory.find(input, nameKey);
      if (!known) {
        const added = { contact: newContact(books, input), nameKey, row: row.number };
        directory.add(added);
        changed.add(added);
        const detail = [input.email, input.phone].filter(Boolean).join(' · ') || 'No e-mail or phone';
        return report.add(row.number, 'create', input.name, detail, warnings);
      }
      const change = changeOf(known.contact, input, known.row !== undefined);
      if (Object.keys(change).length > 0) {
        directory.change(known, change);
        changed.add(known);
      }
      if (known.row)
        return report.add(row.number, 'skip', input.name, `It is merged with row ${known.row}, the same contact.`);
      known.row = row.number;
      report.addMatch(row.number, input.name, describe(change), warnings);
    },
  );
  return planOf(report, [...changed], store);
}
