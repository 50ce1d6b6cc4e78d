import type { ImportChoices } from '@direct-sales/contract';
import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { quoted, RowProblem } from './text';

type Order = NonNullable<ImportChoices['dateOrder']>;

const ORDERS = ['monthFirst', 'dayFirst'] as const;
const UNMISTAKABLE = ['yyyy M d', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const FORMATS: Record<Order, string[]> = {
  monthFirst: [...UNMISTAKABLE, 'M d yy', 'M d yyyy'],
  dayFirst: [...UNMISTAKABLE, 'd M yy', 'd M yyyy'],
};
/** Two-digit years are read as the ones nearest to this. */
const MID_CENTURY = new Date(2050, 0, 1);

function wordsOf(text: string): string {
  return text
    .slice(0, 60)
    .replace(/[T ]\d\d?:\d\d.*$/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/[\s,./-]+/g, ' ');
}

function dayIn(text: string, order: Order): string | undefined {
  const words = wordsOf(text);
  for (const format of FORMATS[order]) {
    const date = parse(words, format, MID_CENTURY);
    if (isValid(date) && date.getFullYear() >= 1970) return lightFormat(date, 'yyyy-MM-dd');
  }
  return undefined;
}

const leadingNumbers = (text: string): number[] =>
  /^(\d\d?)[ ./-](\d\d?)(?:[ ./-]\d|$)/.exec(text)?.slice(1).map(Number) ?? [];

/** The order that the unmistakable dates among these agree on. */
export function dateOrderOf(texts: Iterable<string>): Order | undefined {
  const seen = new Set<Order>();
  for (const text of new Set(texts)) {
    const [first = 0, second = 0] = leadingNumbers(text);
    if (first > 12 !== second > 12) seen.add(first > 12 ? 'dayFirst' : 'monthFirst');
  }
  return seen.size === 1 ? [...seen][0] : undefined;
}

/** Whether a date's day and month could be swapped, as in 3/4. */
export function readsEitherWay(text: string): boolean {
  const [first = 0, second = 0] = leadingNumbers(text);
  return first !== second && [first, second].every((number) => number >= 1 && number <= 12);
}

export function readDay(text: string, label: string, order: Order | undefined): string | undefined {
  if (text === '') return undefined;
  const [day, other] = new Set((order ? [order] : ORDERS).flatMap((candidate) => dayIn(text, candidate) ?? []));
  if (!day) throw new RowProblem(`${label} ${quoted(text)} is not a date. Write it like 2027-03-31.`);
  if (!other) return day;
  const fix = 'Choose the order of day and month, or write the year first.';
  throw new RowProblem(`${label} ${quoted(text)} could mean ${day} or ${other}. ${fix}`, 'dateOrder');
}

const YEARLESS: Record<Order, string[]> = {
  monthFirst: ['MMMM d', 'd MMMM', 'M d'],
  dayFirst: ['MMMM d', 'd MMMM', 'd M'],
};
/** A leap year, for February 29. Two-digit years are read as the ones nearest to it. */
const BIRTH_YEARS = new Date(1980, 0, 1);

/** A date that has lost its format shows as the days since this one. */
const SERIAL_ZERO = new Date(1899, 11, 30);

/** `YYYY-MM-DD`, or `MM-DD` with no year. A spreadsheet gives a date typed without one this year, which is dropped. */
function birthdayIn(text: string, order: Order, today: string): string | undefined {
  const words = /^\d{5}$/.test(text)
    ? lightFormat(addDays(SERIAL_ZERO, Number(text)), 'yyyy M d')
    : wordsOf(text).trim();
  for (const format of [...(text.startsWith('--') ? ['M d'] : YEARLESS[order]), ...FORMATS[order]]) {
    const date = parse(words, format, BIRTH_YEARS);
    if (!isValid(date) || date.getFullYear() < 1900) continue;
    const hasYear = format.includes('y') && date.getFullYear() < Number(today.slice(0, 4));
    return lightFormat(date, hasYear ? 'yyyy-MM-dd' : 'MM-dd');
  }
  return undefined;
}

/** What a birthday may mean: nothing, one day, or two where the order of day and month is not known. */
export function readBirthdays(text: string, order: Order | undefined, today: string): string[] {
  return [...new Set((order ? [order] : ORDERS).flatMap((candidate) => birthdayIn(text, candidate, today) ?? []))];
}
