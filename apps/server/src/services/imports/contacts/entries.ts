import {
  contactInputSchema,
  emailField,
  phoneField,
  type ContactInput,
  type ContactStatus,
} from '@direct-sales/contract';
import type { z } from 'zod';
import { SEVERAL_VALUES } from '../layouts/contacts';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { cellText, isSpreadsheetError, quoted, RowProblem, shorten } from '../values/text';

const STATUSES: [ContactStatus, RegExp][] = [
  ['lead', /^(lead|prospect)$/i],
  ['customer', /^(customer|client)$/i],
  ['host', /^host(ess)?$/i],
  ['inactive', /^inactive$/i],
];
const BETWEEN_VALUES = new RegExp(`${SEVERAL_VALUES}|[;,\\n]| / | or `);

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

/** The first value that passes. Where there are only others, she is told. */
function firstValid(texts: string[], field: z.ZodString, what: string, warnings: string[]): string | undefined {
  const values = texts.flatMap((text) => text.split(BETWEEN_VALUES, 20)).filter((value) => value.trim());
  const valid = values.map((value) => field.safeParse(value).data).find(Boolean);
  if (!valid && values[0]) warnings.push(`${quoted(values[0])} is not ${what}, and is left out.`);
  return valid;
}

export function readContact(sheet: Sheet, row: RawRow, name: string, warnings: string[]): ContactInput {
  const emails = sheet.texts(row, 'email').map(bareEmail);
  const email = firstValid(emails, emailField, 'an e-mail address', warnings);
  const phone = firstValid(phoneCells(sheet, row).map(barePhone), phoneField, 'a phone number', warnings);
  if (!name && !email && !phone) throw new RowProblem('It has no name, e-mail address or phone number.');
  if (isSpreadsheetError(name)) throw new RowProblem(`Name ${quoted(name)} is a spreadsheet error.`);

  const stated = sheet.line(row, 'status');
  const status = STATUSES.find(([, words]) => words.test(stated))?.[0];
  if (stated && !status)
    warnings.push(`Status ${quoted(stated)} is not lead, customer, host or inactive, and is left out.`);
  const fitted = (text: string, length: number, what: string): string | undefined => {
    if (text.length > length) warnings.push(`The ${what} is shortened.`);
    return shorten(text, length) || undefined;
  };
  const address = fitted(sheet.texts(row, 'address').join(', '), 500, 'address');
  const note = fitted(sheet.texts(row, 'note').join('\n'), 2000, 'note');

  const { data, error } = contactInputSchema.safeParse({
    name: name || email || phone,
    email,
    phone,
    address,
    note,
    status,
  });
  if (!data) throw new RowProblem(`Name ${quoted(name)}: ${error.issues[0]?.message}`);
  return data;
}
