import type { Books } from '../../../db/books';
import { digest } from '../../../ids';
import { oneLine } from '../values/text';
import type { Cells } from './cells';

/* R5: only a cell that she has changed counts, so that an old file undoes nothing that has happened in the app. */

type Field = keyof Cells;

/** In the order of a check code, so a new field goes last. */
const FIELDS: Field[] = [
  'sku',
  'name',
  'variant',
  'category',
  'priceCents',
  'wholesaleCents',
  'qty',
  'minQty',
  'packSize',
  'barcode',
  'description',
  'discontinued',
  'items',
];
const MARK_LENGTH = 5;
/** A letter, so that a spreadsheet leaves the code alone, and the marks of the account and of the product's history. */
const HEAD_LENGTH = 1 + 2 * MARK_LENGTH;

/** What files have said of one product. */
export interface History {
  /** The latest value of each field in any sheet of her own. Text is kept as its mark. */
  cells?: Partial<Record<Field, string | number>>;
  /** The latest quantity in each sheet, by its headings. */
  counts?: Record<string, number>;
  /** The latest edited row of an export: its check code, and the marks of its cells. */
  edited?: { checkCode: string; marks: string };
}

const markOf = (value: unknown): string => digest(oneLine(String(value ?? ''))).slice(0, MARK_LENGTH);
const marksOf = (cells: Cells): string => FIELDS.map((field) => markOf(cells[field])).join('');
const markIn = (marks: string, field: Field): string =>
  marks.slice(FIELDS.indexOf(field) * MARK_LENGTH).slice(0, MARK_LENGTH);
const keptOf = (value: Cells[Field]): string | number => (typeof value === 'number' ? value : markOf(value));
const statedIn = (cells: Cells): Field[] => FIELDS.filter((field) => cells[field] !== undefined);

export function checkCodeOf(books: Books, cells: Cells, history: History = {}): string {
  return `p${markOf(books.account.id)}${markOf(JSON.stringify(history.edited))}${marksOf(cells)}`;
}

/** Whether a row was exported from this account. In any other, it is a sheet like her own. */
export function isOwnExport(books: Books, checkCode: string): boolean {
  return checkCode.length > HEAD_LENGTH && checkCode.startsWith(`p${markOf(books.account.id)}`);
}

export interface Comparison {
  /** The cells that she has not changed. */
  stale: Field[];
  /** As it will be once the row is imported. */
  history: History;
}

/** An edit counts once. Taking one back counts too, but the quantity that was exported is never a count. */
export function compareWithExport(cells: Cells, checkCode: string, history: History): Comparison {
  const [written, marks] = [checkCode.slice(HEAD_LENGTH), marksOf(cells)];
  const last = history.edited?.checkCode === checkCode ? history.edited.marks : written;
  const isAsIn = (other: string, field: Field): boolean => markIn(marks, field) === markIn(other, field);
  const stale = statedIn(cells).filter((field) => isAsIn(last, field) || (field === 'qty' && isAsIn(written, field)));
  const isEdited = stale.length < statedIn(cells).length;
  return { stale, history: isEdited ? { ...history, edited: { checkCode, marks } } : history };
}

/** A quantity is also compared with this very sheet's last one, since another file may have come in between. */
export function compareWithLastImport(cells: Cells, sheetKey: string, history: History): Comparison {
  const stated = statedIn(cells).map((field) => [field, keptOf(cells[field])] as const);
  const stale = stated.filter(
    ([field, value]) => value === history.cells?.[field] || (field === 'qty' && value === history.counts?.[sheetKey]),
  );
  return {
    stale: stale.map(([field]) => field),
    history: {
      ...history,
      cells: { ...history.cells, ...Object.fromEntries(stated) },
      counts: cells.qty === undefined ? history.counts : { ...history.counts, [sheetKey]: cells.qty },
    },
  };
}

export async function loadHistories(books: Books, productIds: string[]): Promise<Map<string, History>> {
  const rows = await books.find('importHistories', 'productId', productIds);
  return new Map(rows.map(({ productId, history }) => [productId, JSON.parse(history) as History]));
}
