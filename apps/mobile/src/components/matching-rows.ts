import { hasWords, searchText, searchWords } from '@direct-sales/domain';

/** Searches saved rows on the phone: every word must be in one of a row's texts. The rows come sorted by name. */
export function matchingRows<Row extends { name: string }>(
  rows: readonly Row[],
  q: string | undefined,
  textsOf: (row: Row) => (string | null)[],
): Row[] {
  const words = searchWords(q);
  return rows
    .map((row) => ({ row, text: searchText(row.name, ...textsOf(row)) }))
    .filter(({ text }) => hasWords(text, words))
    .sort((a, b) => (a.text < b.text ? -1 : 1))
    .map(({ row }) => row);
}
