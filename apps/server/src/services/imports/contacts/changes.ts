import { IMPORT_FIELDS, MAX_NOTE_LENGTH, type Contact, type ContactInput } from '@direct-sales/contract';
import { combineCards, describeDay, emailsOf, isNameless, phoneKeyOf, phonesOf } from '@direct-sales/domain';
import type { Books } from '../../../db/books';
import { digest } from '../../../ids';
import type { Mapping } from '../columns';
import { oneLine, shorten } from '../values/text';

const FIELDS = ['name', 'email', 'phone', 'address', 'birthday', 'status', 'note', 'tags'] as const;
type Field = (typeof FIELDS)[number];

const MARK_LENGTH = 4;
/** The first letter of a check code tells what kind of account wrote it. */
const [REAL, PRACTICE] = ['c', 't'];

/** A field as it compares, whatever a spreadsheet does to its spaces or a number's punctuation. */
function valueOf(card: ContactInput, field: Field): string {
  if (field === 'email') return emailsOf(card).join();
  if (field === 'phone') return phonesOf(card).map(phoneKeyOf).join();
  if (field === 'tags') return (card.tags ?? []).join();
  return oneLine(card[field] ?? '');
}

const markOf = (card: ContactInput, field: Field): string => digest(valueOf(card, field)).slice(0, MARK_LENGTH);

/** A mark of each field as it was exported. It starts with a letter, so that a spreadsheet leaves it alone. */
export function checkCodeOf({ account }: Books, contact: Contact): string {
  return (account.practice ? PRACTICE : REAL) + FIELDS.map((field) => markOf(contact, field)).join('');
}

export const isFromPractice = (checkCode: string): boolean => checkCode.startsWith(PRACTICE);

function exportedMark(checkCode: string, field: Field): string {
  return checkCode.slice(1 + FIELDS.indexOf(field) * MARK_LENGTH).slice(0, MARK_LENGTH);
}

export function isExportedBirthday(checkCode: string, birthday: string): boolean {
  return markOf({ name: '', birthday }, 'birthday') === exportedMark(checkCode, 'birthday');
}

/**
 * A contact after the row that carries her id. Only the cells that were edited since the export count, so an old file
 * undoes nothing that has changed in the app.
 */
export function withEdits(contact: Contact, row: ContactInput, checkCode: string, mapping: Mapping): Contact {
  const { name, email = null, phone = null, otherEmails = [], otherPhones = [], status = contact.status } = row;
  const { address = null, birthday = null, note = null, tags = [] } = row;
  const cells: Record<Field, Partial<Contact>> = {
    ...{ name: isNameless(row) ? {} : { name }, email: { email, otherEmails }, phone: { phone, otherPhones } },
    ...{ address: { address }, birthday: { birthday }, status: { status }, note: { note }, tags: { tags } },
  };
  return FIELDS.reduce((edited, field) => {
    const exported = exportedMark(checkCode, field);
    const isGiven = field in mapping || valueOf(row, field) !== '';
    const isEdit = isGiven && markOf(row, field) !== exported && valueOf(row, field) !== valueOf(contact, field);
    return isEdit ? { ...edited, ...cells[field] } : edited;
  }, contact);
}

/** A contact after any other row that is about her. It adds to what she has, and replaces nothing but her status. */
export function withAdditions(contact: Contact, row: ContactInput): Contact {
  const card = combineCards(contact, row);
  const status = row.status && row.status !== 'lead' ? row.status : contact.status;
  return { ...contact, ...card, status, note: card.note && shorten(card.note, MAX_NOTE_LENGTH) };
}

export function describeChanges(before: Contact, after: Contact): string[] {
  const shown: Record<Field, string | null> = {
    ...after,
    ...{ email: emailsOf(after).join(', '), phone: phonesOf(after).join(', ') },
    tags: after.tags.join(', '),
    birthday: after.birthday && describeDay(after.birthday),
  };
  return FIELDS.filter((field) => valueOf(before, field) !== valueOf(after, field)).map(
    (field) => `${IMPORT_FIELDS.contacts[field]}: ${shorten(oneLine(shown[field] ?? ''), 60) || 'cleared'}`,
  );
}
