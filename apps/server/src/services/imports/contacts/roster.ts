import type { Contact, ContactInput } from '@direct-sales/contract';
import { Directory, findImportedPerson } from '@direct-sales/domain';
import type { Books } from '../../../db/books';
import { TooLarge } from '../../../errors';
import { toContact } from '../../contacts/contact-rows';
import { pagesOf } from '../../exports/pages';
import { LIMITS } from '../limits';
import { oneLine } from '../values/text';

export interface Match {
  contact: Contact;
  /** `id` is her own row of an export, and `maybe` is for the consultant to settle. */
  by: 'id' | 'details' | 'maybe';
}

/** Her contacts, and those that earlier rows add, as the rows of one file leave them. Each is changed in place. */
export class Roster {
  /** The first row that was about each. */
  readonly firstRows = new Map<Contact, number>();
  private readonly byId = new Map<string, Contact>();
  private readonly mergedInto = new Map<string, string>();
  private readonly directory = new Directory<Contact>();
  /** Those who have a row with an id. Rows with different ids stay apart. */
  private readonly identified = new Set<Contact>();

  static async load(books: Books, idsInFile: Iterable<string>, rowsInFile: number): Promise<Roster> {
    const roster = new Roster();
    const assertRoom = (): void => {
      if (roster.byId.size + rowsInFile <= LIMITS.people) return;
      const most = LIMITS.people.toLocaleString('en-US');
      throw new TooLarge(
        `This server has memory to compare ${most} people: your contacts and the file’s rows together.`,
      );
    };
    assertRoom();
    for await (const rows of pagesOf(books.select('contacts').selectAll(), { by: { id: 'text' } })) {
      for (const row of rows) {
        if (row.mergedIntoId) roster.mergedInto.set(row.id, row.mergedIntoId);
        if (row.deletedAt === null) roster.file(toContact(row));
      }
      assertRoom();
    }
    for (const id of idsInFile) {
      const contact = roster.byId.get(id);
      if (contact) roster.identified.add(contact);
    }
    return roster;
  }

  /** Call it again when she has changed. */
  file(contact: Contact, { hasId = false } = {}): void {
    this.byId.set(contact.id, contact);
    this.directory.add(contact);
    if (hasId) this.identified.add(contact);
  }

  /** The contact whom the one with this id has been merged into. */
  successorOf(id: string): Contact | undefined {
    const next = this.mergedInto.get(id);
    return next ? (this.byId.get(next) ?? this.successorOf(next)) : undefined;
  }

  isTaken(id: string): boolean {
    return this.byId.has(id) || this.mergedInto.has(id);
  }

  match(row: ContactInput, id: string): Match | undefined {
    const own = this.byId.get(id);
    if (own) return { contact: own, by: 'id' };
    const isFree = (contact: Contact): boolean => !id || !this.identified.has(contact);
    const equalsInTheRest = (contact: Contact): boolean =>
      (['address', 'birthday', 'note'] as const).every((field) =>
        oneLine(contact[field] ?? '').includes(oneLine(row[field] ?? '')),
      );
    const same = findImportedPerson(row, this.directory.near(row).filter(isFree), equalsInTheRest);
    if (same) return { contact: same, by: 'details' };
    const twin = this.directory.twinsOf(row).find(isFree);
    return twin && { contact: twin, by: 'maybe' };
  }
}
