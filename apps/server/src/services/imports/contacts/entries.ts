import { contactInputSchema, emailField, MAX_NOTE_LENGTH, phoneField } from '@direct-sales/contract';
import type { ContactInput, ContactStatus, ImportChoices } from '@direct-sales/contract';
import { describeDay, distinctBy, emailKeyOf, phoneKeyOf, splitTags } from '@direct-sales/domain';
import { MAX_OTHER_DETAILS, MAX_TAG_LENGTH, MAX_TAGS } from '@direct-sales/domain';
import type { z } from 'zod';
import { holdsYesOrNo } from '../columns';
import { SEVERAL_VALUES } from '../layouts/contacts';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { dateOrderOf, readBirthdays, readsEitherWay } from '../values/dates';
import { cellText, isSpreadsheetError, quoted, RowProblem, shorten } from '../values/text';
import { isExportedBirthday } from './changes';

const STATUSES: [ContactStatus, RegExp][] = [
  ['lead', /^(lead|prospect)$/i],
  ['customer', /^(customer|client)$/i],
  ['host', /^host(ess)?$/i],
  ['inactive', /^inactive$/i],
];
const BETWEEN_VALUES = new RegExp(`${SEVERAL_VALUES}|[;,\\n]| / | or `);
/** An empty cell, or Outlook's empty date. */
const NO_VALUE = /^(0\/0\/00|-*)$/;

export function contactName(sheet: Sheet, row: RawRow): string {
  const [whole = '', first = '', last = ''] = ['name', 'firstName', 'lastName'].map((field) => sheet.line(row, field));
  if (first && last) return `${first} ${last}`;
  if (whole && last && !whole.includes(last)) return `${whole} ${last}`;
  return whole || first || last || sheet.line(row, 'company');
}

/** Her phone cells, mobile numbers first and without faxes. A number's label is in the column before it. */
function phoneCells(sheet: Sheet, row: RawRow): string[] {
  const phones = (sheet.mapping.phone ?? []).map((column) => {
    const isLabelled = sheet.mapping.phoneLabel?.includes(column - 1);
    return { text: cellText(row.cells[column]), label: isLabelled ? cellText(row.cells[column - 1]) : '' };
  });
  const rank = ({ label }: { label: string }): number => Number(/mobile|cell|iphone/i.test(label));
  return phones
    .filter(({ label }) => !/fax|pager/i.test(label))
    .sort((a, b) => rank(b) - rank(a))
    .map(({ text }) => text);
}

function barePhone(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^(tel:|')|\(?(cell|mobile|home|work)\)?:?/gi, '')
    .replace(/;ext=/i, ' x')
    .replace(/[‐-―−]|(?<! )\//g, '-')
    .replace(/^\s*\(\+(\d+)\)/, '+$1');
}

const bareEmail = (text: string): string => (/<([^<>]+)>/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '');

/** The values that pass, once each. She is told of one that does not, where none does. */
function validAmong(texts: string[], field: z.ZodString, what: string, warnings: string[]): string[] {
  const values = texts.flatMap((text) => text.split(BETWEEN_VALUES, 20)).filter((value) => value.trim());
  const valid = values.flatMap((value) => field.safeParse(value).data ?? []);
  if (valid.length === 0 && values[0]) warnings.push(`${quoted(values[0])} is not ${what}, and is left out.`);
  return distinctBy(valid, field === phoneField ? phoneKeyOf : emailKeyOf).slice(0, MAX_OTHER_DETAILS + 1);
}

/** Google's own groups, which it gives every contact or marks with a star. */
const GOOGLE_GROUP = /^(\* .*|myContacts|starred|Imported (on )?\d.*)$/;

function tagsIn(texts: string[], warnings: string[]): string[] {
  const given = splitTags(texts.join().replaceAll(SEVERAL_VALUES, ',')).filter((tag) => !GOOGLE_GROUP.test(tag));
  const tags = given.filter((tag) => tag.length <= MAX_TAG_LENGTH).slice(0, MAX_TAGS);
  if (tags.length < given.length) {
    warnings.push(`A contact has at most ${MAX_TAGS} tags of ${MAX_TAG_LENGTH} characters, so some are left out.`);
  }
  return tags;
}

/** Reads the rows of one sheet. */
export class ContactReader {
  /** Some birthday could be read two ways. */
  asksDateOrder = false;
  private readonly dateOrder: ImportChoices['dateOrder'];
  private readonly addressColumns: number[];
  private readonly noteColumns: number[];

  constructor(
    private readonly sheet: Sheet,
    private readonly today: string,
  ) {
    const { mapping, headings, rows, choices } = sheet;
    this.dateOrder = choices.dateOrder ?? dateOrderOf(rows.map((row) => sheet.line(row, 'birthday')));
    this.addressColumns = (mapping.address ?? []).filter((column) => !holdsYesOrNo(rows, column));
    const { company, address, ...fields } = mapping;
    const known = new Set([...Object.values(fields).flat(), ...this.addressColumns]);
    this.noteColumns = [...headings.keys()].filter((column) => !known.has(column));
  }

  /** What she should know of how the columns are read. */
  get notes(): string[] {
    const { rows, headings } = this.sheet;
    const filled = this.noteColumns.filter((column) =>
      rows.some(({ cells }) => !NO_VALUE.test(cellText(cells[column]))),
    );
    const names = filled.map((column) => quoted(headings[column] ?? ''));
    const order = this.asksDateOrder && this.dateOrder && (this.dateOrder === 'monthFirst' ? 'March 4' : 'April 3');
    return [
      names.length > 0 && `These columns go into each contact’s note: ${names.join(', ')}.`,
      order && `A birthday such as 3/4 is read as ${order}, since the file’s other dates are written that way.`,
    ].filter((note) => typeof note === 'string');
  }

  read(row: RawRow, name: string, warnings: string[]): ContactInput {
    const { sheet } = this;
    const emails = sheet.texts(row, 'email').map(bareEmail);
    const [email, ...otherEmails] = validAmong(emails, emailField, 'an e-mail address', warnings);
    const [phone, ...otherPhones] = validAmong(
      phoneCells(sheet, row).map(barePhone),
      phoneField,
      'a phone number',
      warnings,
    );
    if (!name && !email && !phone) throw new RowProblem('It has no name, e-mail address or phone number.');
    if (isSpreadsheetError(name)) throw new RowProblem(`Name ${quoted(name)} is a spreadsheet error.`);

    const stated = sheet.line(row, 'status');
    const status = STATUSES.find(([, words]) => words.test(stated))?.[0];
    if (stated && !status)
      warnings.push(`Status ${quoted(stated)} is not lead, customer, host or inactive, and is left out.`);
    const fitted = (parts: string[], between: string, length: number, what: string): string | undefined => {
      const text = parts.filter(Boolean).join(between);
      if (text.length > length) warnings.push(`The ${what} is shortened.`);
      return shorten(text, length) || undefined;
    };
    const birthday = this.birthday(row, warnings);
    const noted = birthday ? this.noteColumns : [...(sheet.mapping.birthday ?? []), ...this.noteColumns];
    const extras = noted.map((column) => {
      const text = sheet.words(row.cells[column]);
      return text === name || NO_VALUE.test(text) ? '' : `${sheet.headings[column]}: ${text}`;
    });
    const addressParts = this.addressColumns.map((column) => this.addressPart(row, column));

    const { data, error } = contactInputSchema.safeParse({
      ...{ name: name || email || phone, email, phone, otherEmails, otherPhones, birthday, status },
      tags: tagsIn(sheet.texts(row, 'tags'), warnings),
      address: fitted(addressParts, ', ', 500, 'address'),
      note: fitted([...sheet.texts(row, 'note'), ...extras], '\n', MAX_NOTE_LENGTH, 'note'),
    });
    if (!data) throw new RowProblem(`Name ${quoted(name)}: ${error.issues[0]?.message}`);
    return data;
  }

  /** A spreadsheet drops a ZIP code's leading zero, unless an apostrophe keeps it text. */
  private addressPart(row: RawRow, column: number): string {
    const text = this.sheet.words(row.cells[column]).replace(/^'(?=\d)/, '');
    return /zip/i.test(this.sheet.headings[column] ?? '') && /^\d{4}$/.test(text) ? `0${text}` : text;
  }

  private birthday(row: RawRow, warnings: string[]): string | undefined {
    const text = this.sheet.line(row, 'birthday');
    if (NO_VALUE.test(text)) return undefined;
    // A spreadsheet saves dates in its own order, but the check code knows which day was written.
    const checkCode = this.sheet.line(row, 'checkCode');
    const readings = checkCode ? readBirthdays(text, undefined, this.today) : [];
    const exported = readings.find((reading) => isExportedBirthday(checkCode, reading));
    if (exported) return exported;
    const [day, other] = readBirthdays(text, this.dateOrder, this.today);
    this.asksDateOrder ||= !this.sheet.choices.dateOrder && readsEitherWay(text);
    if (day && !other) return day;
    const fault = day && other ? `could mean ${describeDay(day)} or ${describeDay(other)}` : 'is not a date';
    warnings.push(`Birthday ${quoted(text)} ${fault}, so it goes into the note.`);
    return undefined;
  }
}
