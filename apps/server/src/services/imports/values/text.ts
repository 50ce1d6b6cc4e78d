import { unguardText } from '../../exports/csv';
import type { RawCell } from '../reading/table';

/** Why a row cannot be imported. Its message is fit to show. It is no Error: 50,000 stack traces are slow to make. */
export class RowProblem {
  constructor(
    readonly message: string,
    /** The choice that would settle it. */
    readonly question?: 'decimalMark' | 'dateOrder',
  ) {}
}

const INVISIBLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|ERROR!|#+)$/i;
/** No field holds more, so the rest need not be looked at. */
const LONGEST_CELL = 20_000;

/** Text as it is stored: composed accents, one kind of line end, nothing invisible. */
export function tidy(text: string): string {
  return text.replace(INVISIBLE, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export function oneLine(text: string): string {
  return tidy(text).replace(/\s+/g, ' ');
}

/** A cell's text, less the ways in which a spreadsheet is told to keep it text: `="007"` and `'=A1`. */
export function cellText(cell: RawCell | undefined): string {
  if (cell === undefined || cell === '') return '';
  if (typeof cell === 'number') return String(cell);
  if (cell.length < LONGEST_CELL && /^\w[ -~]*$/.test(cell)) return cell.trimEnd();
  return unguardText(tidy(cell.slice(0, LONGEST_CELL)).replace(/^="([^"]*)"$/, '$1')).trim();
}

export function isSpreadsheetError(text: string): boolean {
  return SPREADSHEET_ERROR.test(text);
}

/** A long number that a spreadsheet has shortened for good, such as 6.11123E+12. */
export function hasLostDigits(code: string): boolean {
  return /^\d([.,]\d+)?e\+\d+$/i.test(code);
}

export const lostDigits = (label: string, code: string): string =>
  `${label} ${quoted(code)} was shortened by a spreadsheet. Format the column as text and enter it again.`;

export function shorten(text: string, length: number): string {
  return text.length <= length ? text : `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** A value for a message. */
export function quoted(value: RawCell): string {
  return `“${shorten(oneLine(String(value).slice(0, 200)), 40)}”`;
}

export function readYesNo(text: string, label: string): boolean | undefined {
  if (text === '') return undefined;
  if (/^(y|yes|true|1|x|on|enabled|✓)$/i.test(text) || text.toLowerCase() === label.toLowerCase()) return true;
  if (/^(n|no|false|0|off|disabled|inactive|expired)$/i.test(text)) return false;
  throw new RowProblem(`${label} ${quoted(text)} is neither yes nor no.`);
}
