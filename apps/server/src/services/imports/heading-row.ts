import type { ImportChoices, ImportKind } from '@direct-sales/contract';
import { InvalidInput } from '@direct-sales/domain';
import { countKnownHeadings } from './columns';
import { HEADER_SEARCH_ROWS, isBlank, type RawRow, type Table } from './reading/table';
import { keyOfHeadings, type Remembered } from './remembered';
import { quoted } from './values/text';

interface Header {
  table: Table;
  row: RawRow | undefined;
  score: number;
}

/** More than any row can know. */
const REMEMBERED = 1000;

const filledCount = ({ cells }: RawRow): number => cells.filter((cell) => !isBlank(cell)).length;

/**
 * The row that she chose before, or else the one with the most known headings, and of those the fullest. A title may hold
 * a known word too, but has at most half as many cells as the rows under it.
 */
function findHeader(kind: ImportKind, table: Table, remembered: Map<string, Remembered>): Header {
  const rows = table.rows.slice(0, HEADER_SEARCH_ROWS);
  const usual = rows.map(filledCount).sort((a, b) => a - b)[rows.length >> 1] ?? 0;
  const tries = rows.map((row) => {
    const known = remembered.has(keyOfHeadings(row.cells)) ? REMEMBERED : countKnownHeadings(kind, row.cells);
    const isTitle = known <= 2 && filledCount(row) * 2 <= usual;
    return { table, row, score: isTitle ? -1 : known };
  });
  const [best] = tries.sort((a, b) => b.score - a.score || filledCount(b.row) - filledCount(a.row));
  return best ?? { table, row: undefined, score: -1 };
}

export function chooseHeader(
  kind: ImportKind,
  tables: Table[],
  { sheet, headerRow }: ImportChoices,
  remembered: Map<string, Remembered>,
): Header {
  const named = tables.filter(({ name }) => sheet === undefined || name === sheet);
  const [header] = named.map((table) => findHeader(kind, table, remembered)).sort((a, b) => b.score - a.score);
  if (!header) throw new InvalidInput('sheet', `The file has no sheet ${quoted(sheet ?? '')}.`);
  if (header.table.headings || headerRow === 0) return { ...header, row: undefined };
  if (headerRow === undefined) return header;
  const row = header.table.rows.find(({ number }) => number === headerRow);
  if (!row) throw new InvalidInput('headerRow', `Row ${headerRow} is empty, so it cannot hold the headings.`);
  return { ...header, row };
}
