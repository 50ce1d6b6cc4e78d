import { fold } from '@direct-sales/domain';

/** Searches saved rows on the phone: every word must be in one of a row's texts. The rows come sorted by name. */
export function matchingRows<Row extends { name: string }>(
  rows: readonly Row[],
  q: string | undefined,
  textsOf: (row: Row) => (string | null)[],
): Row[] {
  const words = fold(q ?? '').split(' ');
  return rows
    .map((row) => ({ row, text: fold([row.name, ...textsOf(row)].join(' ')) }))
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .sort((a, b) => (a.text < b.text ? -1 : 1))
    .map(({ row }) => row);
}
