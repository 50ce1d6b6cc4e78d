import { formatDecimal } from '@direct-sales/domain';
import { stringify } from 'csv-stringify/sync';

/** An amount, written as a plain decimal that a spreadsheet can add up: 1250 cents is 12.50. */
interface Amount {
  cents: number;
}

/** Strings are always text in a spreadsheet. Numbers and amounts stay numbers, negative ones too. */
export type Cell = string | number | boolean | Amount | null | undefined;

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run as a formula, with any apostrophes that the text itself has before it. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** Undoes the apostrophe that keeps a cell text, so that an export reads back as it was. */
export function unguardText(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

function writeCell(cell: Cell): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'string') return FORMULA.test(cell) ? `'${cell}` : cell;
  if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
  return typeof cell === 'number' ? String(cell) : formatDecimal(cell.cents);
}

function csvLines(rows: Cell[][]): string {
  return stringify(
    rows.map((row) => row.map(writeCell)),
    // Some spreadsheets also split on semicolons and tabs, which would start a new, unguarded cell.
    { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ },
  );
}

/** A whole CSV file that opens correctly in a spreadsheet. */
export function toCsv(header: string[], rows: Cell[][]): string {
  return BYTE_ORDER_MARK + csvLines([header, ...rows]);
}

export type Columns<Row> = Record<string, (row: Row) => Cell>;

/** A CSV file in pieces, with a column for each heading. */
export async function* write<Row>(pages: AsyncIterable<Row[]>, columns: Columns<Row>): AsyncGenerator<string> {
  const cells = Object.values(columns);
  yield toCsv(Object.keys(columns), []);
  for await (const rows of pages) yield csvLines(rows.map((row) => cells.map((cell) => cell(row))));
}

export const money = (cents: number | null): Cell => (cents === null ? null : { cents });
