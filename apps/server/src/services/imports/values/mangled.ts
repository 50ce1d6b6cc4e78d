import { hasLostDigits } from './text';

/* A spreadsheet that opens a CSV file takes some text for a number or a date, and saves it as that. */

const DATE_AS_TYPED = /^\d{1,4}([-/]\d{1,4}){1,2}$|^(?![a-z]{3}-)[a-z]{3,5}-?\d{1,4}$/i;
const DATE_AS_SAVED = /^(\d+-[a-z]{3}(-\d+)?|[a-z]{3}-\d+|\d+([-/])\d+\3\d+)$/i;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** From here on, a number is saved like 1.23457E+11. */
const SHORTENED_FROM = 1e11;

/** A date's day, month and year, in any order and without the century. */
function partsOf(date: string): number[] {
  const parts = date.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  return parts.map((part) => (/\d/.test(part) ? Number(part) % 100 : MONTHS.indexOf(part.slice(0, 3)) + 1));
}

/** Whether a spreadsheet may save some text as something else. */
export function isFragile(text: string): boolean {
  const number = Number(text);
  if (!Number.isFinite(number)) return DATE_AS_TYPED.test(text);
  return text !== '' && (String(number) !== text || number >= SHORTENED_FROM);
}

/** Whether a cell is what a spreadsheet makes of some text: 7 for 007. */
export function isMangled(cell: string, text: string): boolean {
  if (hasLostDigits(cell)) return Math.abs(Number(cell.replace(',', '.')) / Number(text) - 1) < 0.05;
  if (DATE_AS_SAVED.test(cell))
    return DATE_AS_TYPED.test(text) && partsOf(text).every((part) => partsOf(cell).includes(part));
  // It keeps 15 digits.
  return cell === String(Number(cell)) && Number(cell) === Number(Number(text).toPrecision(15));
}
