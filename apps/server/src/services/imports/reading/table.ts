import { InvalidInput } from '@direct-sales/domain';
import { TooLarge } from '../../../errors';
import { LIMITS } from '../limits';

/** A number comes from a workbook, and so has no decimal mark to be mistaken. */
export type RawCell = string | number;

export interface RawRow {
  number: number;
  cells: RawCell[];
}

/** The rows of a file or of one sheet, less the empty ones. */
export interface Table {
  name: string | null;
  rows: RawRow[];
  /** Cells were split at a separator, so a stray one can have shifted them. */
  separator?: string;
  /** Set where the format has no header row of its own. */
  headings?: string[];
  notes: string[];
}

/** The headings are looked for this far down. */
export const HEADER_SEARCH_ROWS = 30;
export const MAX_COLUMNS = 500;
/** The last row that a spreadsheet has. */
export const LAST_SHEET_ROW = 1_048_576;

export function unreadable(message: string): InvalidInput {
  return new InvalidInput('file', message, 'unreadableFile');
}

export function tooManyRows(): TooLarge {
  return new TooLarge(`A file can have at most ${LIMITS.rows.toLocaleString('en-US')} rows. Split it in two.`);
}

export function tooManyCells(): TooLarge {
  return new TooLarge(
    `A file can have at most ${MAX_COLUMNS} columns and ${LIMITS.cells / 1e6} million cells. Delete what is not needed.`,
  );
}

export function isBlank(cell: RawCell | undefined): boolean {
  return cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}
