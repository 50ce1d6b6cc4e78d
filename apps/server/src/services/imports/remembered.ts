import type { ImportKind } from '@direct-sales/contract';
import type { Books, Transaction } from '../../db/books';
import { digest } from '../../ids';
import type { Mapping } from './columns';
import { headingKey } from './layouts/layout';
import type { RawCell } from './reading/table';
import { cellText } from './values/text';

/** The columns that she chose for a file with these headings. A field with none is one that she switched off. */
export interface Remembered {
  headings: string[];
  chosen: Mapping;
}

const KEPT_CHOICES = 50;

/** What makes two files' headings the same, whatever their order. */
export function keyOfHeadings(headings: RawCell[]): string {
  const keys = headings.map((heading) => headingKey(cellText(heading))).filter((key) => !/^(column \d+)?$/.test(key));
  return digest(keys.sort().join('\n')).slice(0, 10);
}

/** By the key of their headings, the latest first. */
export async function loadRemembered(books: Books, kind: ImportKind): Promise<Map<string, Remembered>> {
  const rows = await books.select('importColumns').selectAll().where('kind', '=', kind).orderBy('at', 'desc').execute();
  return new Map(rows.map(({ headingsKey, columns }) => [headingsKey, JSON.parse(columns) as Remembered]));
}

export async function remember(tx: Transaction, kind: ImportKind, columns: Remembered): Promise<void> {
  const row = { kind, headingsKey: keyOfHeadings(columns.headings), at: tx.now, columns: JSON.stringify(columns) };
  await tx.upsert('importColumns', ['kind', 'headingsKey'], [row]);
  const latest = tx.select('importColumns').select('headingsKey').orderBy('at', 'desc').limit(KEPT_CHOICES);
  await tx.delete('importColumns').where('headingsKey', 'not in', latest).execute();
}

function translated({ headings: old, chosen }: Remembered, headings: string[]): Mapping {
  const keys = headings.map(headingKey);
  const columnOf = (at: number): number => {
    const key = headingKey(old[at] ?? '');
    return keys[at] === key ? at : key.startsWith('column ') ? -1 : keys.indexOf(key);
  };
  const fields = Object.entries(chosen).map(([field, columns]) => [field, columns.map(columnOf)] as const);
  return Object.fromEntries(fields.filter(([, columns]) => !columns.includes(-1)));
}

/**
 * Her earlier choices as they apply to a file. With the same headings they all do. Otherwise they only fill gaps, so that
 * "Left" stays the quantity once she adds a column, but one list's "Price" is not taken for a cost in every other.
 */
export function recall(remembered: Map<string, Remembered>, headings: string[], guessed: Mapping): Mapping {
  const same = remembered.get(keyOfHeadings(headings));
  if (same) return translated(same, headings);
  const recalled: Mapping = {};
  const used = new Set(Object.values(guessed).flat());
  for (const other of remembered.values()) {
    const named = { ...other, headings: other.headings.map((heading) => heading.replace(/^Column \d+$/, '\0none')) };
    for (const [field, columns] of Object.entries(translated(named, headings))) {
      if (guessed[field] || recalled[field] || columns.length === 0 || columns.some((at) => used.has(at))) continue;
      recalled[field] = columns;
      columns.forEach((at) => used.add(at));
    }
  }
  return recalled;
}
