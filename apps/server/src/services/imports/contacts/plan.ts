import type { Contact, ContactInput } from '@direct-sales/contract';
import { describeDay, givenNameFirst, groupBy, nameKeyOf, type CreditUse } from '@direct-sales/domain';
import { validate as isUuid } from 'uuid';
import type { Books, Transaction } from '../../../db/books';
import { newContact, storeContacts } from '../../contacts/contact-rows';
import { followRename } from '../../contacts/contacts';
import { planOf, Report, type Plan } from '../plan';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { describeChanges, withAdditions, withEdits } from './changes';
import { OpeningCredit } from './credit';
import { ContactReader, contactName } from './entries';
import { Roster, type Match } from './roster';

interface Entry {
  row: RawRow;
  input: ContactInput;
  id: string;
  credit?: CreditUse;
  warnings: string[];
}

const describeDetails = ({ email, phone, birthday }: ContactInput): string =>
  [email, phone, birthday && `Birthday ${describeDay(birthday)}`].filter(Boolean).join(' · ') || 'No e-mail or phone';

/** Works out what each row of one file does. */
class Planner {
  readonly report = new Report();
  readonly changed = new Set<Contact>();
  readonly renamed = new Set<Contact>();

  constructor(
    private readonly books: Books,
    private readonly sheet: Sheet,
    private readonly roster: Roster,
    private readonly credits: OpeningCredit,
  ) {}

  take(entry: Entry): void {
    const { row, input, id } = entry;
    const choice = this.sheet.choices.rows?.[row.number];
    const match = this.roster.match(input, id);
    const successor = this.roster.successorOf(id);
    if (choice === 'leaveOut') {
      const shown = match && { name: match.contact.name, joined: false };
      this.report.add(row.number, 'skip', input.name, 'You chose to leave it out.', [], shown);
    } else if (successor) {
      this.report.add(row.number, 'skip', input.name, `This contact has since been merged into ${successor.name}.`);
    } else if (match && (choice ? choice === 'join' : match.by !== 'maybe')) {
      this.join(entry, match);
    } else {
      if (match && !choice) entry.warnings.push(`May be ${match.contact.name}. Both are kept unless you join them.`);
      this.create(entry, match);
    }
  }

  /** A contact of our export keeps her id in another account, so that the same file finds her there again. */
  private create({ row, input, id, credit, warnings }: Entry, match?: Match): void {
    const contact = newContact(this.books, id ? input : { ...input, name: givenNameFirst(input.name) });
    if (isUuid(id) && !this.roster.isTaken(id)) contact.id = id;
    this.keep(contact, row, id);
    this.changed.add(contact);
    const shown = match && { name: match.contact.name, joined: false };
    const details = [describeDetails(input), ...this.credits.give(contact, credit, warnings)];
    this.report.add(row.number, 'create', input.name, details.join(' · '), warnings, shown);
  }

  private join({ row, input, id, credit, warnings }: Entry, { contact, by }: Match): void {
    const before = { ...contact };
    const firstRow = this.roster.firstRows.get(contact);
    const after =
      by === 'id'
        ? withEdits(contact, input, this.sheet.line(row, 'checkCode'), this.sheet.mapping)
        : withAdditions(contact, firstRow ? { ...input, status: undefined } : input);
    const changes = [...describeChanges(before, after), ...this.credits.give(contact, credit, warnings)];
    if (changes.length > 0) this.changed.add(Object.assign(contact, after));
    if (after.name !== before.name) this.renamed.add(contact);
    this.keep(contact, row, id);

    const [action, detail] = firstRow
      ? (['skip', `The same person as row ${firstRow}, so the two become one contact.`] as const)
      : ([changes.length > 0 ? 'update' : 'unchanged', changes.join(' · ') || 'Already up to date.'] as const);
    this.report.add(row.number, action, input.name, detail, warnings, { name: before.name, joined: true });
  }

  private keep(contact: Contact, { number }: RawRow, id: string): void {
    this.roster.file(contact, { hasId: id !== '' });
    if (!this.roster.firstRows.has(contact)) this.roster.firstRows.set(contact, number);
  }
}

/** Where she has copied a row to add someone, the id is that of the row which still has the contact's name. */
async function ownersOfIds(books: Books, sheet: Sheet): Promise<Map<RawRow, string>> {
  const rows = sheet.rows.filter((row) => sheet.line(row, 'id'));
  const owners = new Map<RawRow, string>();
  for (const [id, sharing] of groupBy(rows, (row) => sheet.line(row, 'id'))) {
    const [stored] = sharing.length > 1 ? await books.find('contacts', 'id', [id]) : [];
    owners.set(sharing.find((row) => nameKeyOf(contactName(sheet, row)) === stored?.nameKey) ?? sharing[0], id);
  }
  return owners;
}

export async function planContacts(books: Books, sheet: Sheet): Promise<Plan> {
  const ids = await ownersOfIds(books, sheet);
  const credits = await OpeningCredit.load(books, sheet);
  const planner = new Planner(books, sheet, await Roster.load(books, ids.values(), sheet.rows.length), credits);
  const reader = new ContactReader(sheet, books.today);
  const { report, changed, renamed } = planner;
  await report.readRows(
    sheet,
    (row) => contactName(sheet, row),
    (row, name) => {
      const warnings: string[] = [];
      const [input, credit] = [reader.read(row, name, warnings), credits.read(row, warnings)];
      planner.take({ row, input, id: ids.get(row) ?? '', credit, warnings });
    },
  );
  if (reader.asksDateOrder) report.questions.add('dateOrder');
  report.notes.push(...reader.notes);

  return planOf(report, [...changed], async (tx: Transaction, batch) => {
    await storeContacts(tx, batch);
    for (const contact of batch) {
      if (renamed.has(contact)) await followRename(tx, contact);
      await credits.post(tx, contact);
    }
  });
}
