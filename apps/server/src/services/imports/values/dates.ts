import type { ImportChoices } from '@direct-sales/contract';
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

function dayIn(text: string, order: Order): string | undefined {
  const words = text
    .slice(0, 60)
    .replace(/[T ]\d\d?:\d\d.*$/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/[\s,./-]+/g, ' ');
  for (const format of FORMATS[order]) {
    const date = parse(words, format, MID_CENTURY);
    if (isValid(date) && date.getFullYear() >= 1970) return lightFormat(date, 'yyyy-MM-dd');
  }
  return undefined;
}

/** The order that the unmistakable dates among these agree on. */
export function dateOrderOf(texts: Iterable<string>): Order | undefined {
  const seen = new Set<Order>();
  for (const text of new Set(texts)) {
    const [, first = 0, second = 0] = (/^(\d\d?)[./-](\d\d?)[./-]\d/.exec(text) ?? []).map(Number);
    if (first > 12 !== second > 12) seen.add(first > 12 ? 'dayFirst' : 'monthFirst');
  }
  return seen.size === 1 ? [...seen][0] : undefined;
}

export function readDay(text: string, label: string, order: Order | undefined): string | undefined {
  if (text === '') return undefined;
  const [day, other] = new Set((order ? [order] : ORDERS).flatMap((candidate) => dayIn(text, candidate) ?? []));
  if (!day) throw new RowProblem(`${label} ${quoted(text)} is not a date. Write it like 2027-03-31.`);
  if (!other) return day;
  const fix = 'Choose the order of day and month, or write the year first.';
  throw new RowProblem(`${label} ${quoted(text)} could mean ${day} or ${other}. ${fix}`, 'dateOrder');
}
