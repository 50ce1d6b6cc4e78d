import type { ImportChoices } from '@direct-sales/contract';
import { formatMoney, MAX_PRICE_CENTS, MAX_QTY } from '@direct-sales/domain';
import type { RawCell } from '../reading/table';
import { cellText, quoted, RowProblem } from './text';

type Mark = NonNullable<ImportChoices['decimalMark']>;

/** The file's decimal mark, if it has one, and whether she has said so herself. */
export interface NumberStyle {
  mark: Mark | undefined;
  chosen: boolean;
}

interface Decimal {
  negative: boolean;
  whole: string;
  fraction: string;
}

const CURRENCY = /^(?:(?:us|ca?|au?|nz)?\$|[€£]|usd|cad|aud|nzd|eur|gbp) ?| ?(?:[$€£]|usd|cad|aud|nzd|eur|gbp)$/gi;
const EACH = / ?(?:\/ ?)?(?:ea\.?|each|pcs?\.?|pieces?|units?)$/i;
/** 1,250 and 1.250: a thousand and more, or one and a quarter. */
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SHAPES: Record<Mark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};
const ACCOUNTING_ZERO = /^([$€£]\s*[-–—]|[-–—]\s*[$€£]|free)$/i;
const MARKS = ['point', 'comma'] as const;

function bareDigits(cell: string): { digits: string; negative: boolean } {
  if (/^[\d.,]{1,20}$/.test(cell)) return { digits: cell, negative: false };
  const text = cellText(cell).slice(0, 100).normalize('NFKC').replace(/^'/, '').replace(EACH, '');
  const unsigned = text.replace(/^\((.*)\)$/, '$1').replace(/^(\D{0,4})[-−]/, '$1');
  return { digits: unsigned.replace(CURRENCY, '').trim(), negative: unsigned !== text };
}

/** The mark that the file's unmistakable numbers agree on. */
export function decimalMarkOf(cells: Iterable<RawCell>): Mark | undefined {
  const seen = new Set<Mark>();
  for (const cell of cells) {
    if (typeof cell === 'number' || !/[.,]/.test(cell)) continue;
    const { digits } = bareDigits(cell);
    const [mark, other] = MARKS.filter((candidate) => SHAPES[candidate].test(digits));
    if (mark && !other) seen.add(mark);
  }
  return seen.size === 1 ? [...seen][0] : undefined;
}

function fromNumber(value: number): Decimal | null {
  if (!(Math.abs(value) < 1e15)) return null;
  const [whole = '', fraction = ''] = Math.abs(value).toFixed(8).split('.');
  return { negative: value < 0, whole, fraction: fraction.replace(/0+$/, '') };
}

function toDecimal(cell: RawCell, label: string, style: NumberStyle): Decimal | null {
  if (typeof cell === 'number') return fromNumber(cell);
  const { digits, negative } = bareDigits(cell);
  if (/^\d([.,]\d+)?e[+-]?\d+$/i.test(digits))
    return fromNumber(Number(digits.replace(',', '.')) * (negative ? -1 : 1));
  if (!/\d/.test(digits)) return null;

  let marks: readonly Mark[] = MARKS;
  if (EITHER_WAY.test(digits)) {
    const mark = style.mark ?? (/^\$.*,/.test(cell.trim()) ? 'point' : undefined);
    const isPartOfCent = digits.includes(mark === 'point' ? '.' : ',') && !digits.endsWith('0');
    if (!mark || (isPartOfCent && !style.chosen)) {
      const readings = `${digits.replace(/\D/, '')} or ${Number(digits.replace(',', '.'))}`;
      const fix = 'Choose the file’s decimal mark, or write it with no thousands mark and at most two decimals.';
      throw new RowProblem(`${label} ${quoted(cell)} could mean ${readings}. ${fix}`, 'decimalMark');
    }
    marks = [mark];
  }
  const match = marks.map((mark) => SHAPES[mark].exec(digits)).find(Boolean);
  if (!match) return null;
  return { negative, whole: (match[1] ?? '').replace(/\D/g, ''), fraction: (match[2] ?? '').replace(/0+$/, '') };
}

function scaled({ whole, fraction }: Decimal, places: number): number {
  return Number(whole + fraction.padEnd(places, '0').slice(0, places)) + Number((fraction[places] ?? '0') >= '5');
}

/** Cents, rounded half-up where a formula has left more decimals. */
export function readSignedCents(cell: RawCell, label: string, style: NumberStyle): number {
  if (ACCOUNTING_ZERO.test(cellText(cell))) return 0;
  const refuse = (why: string): RowProblem => new RowProblem(`${label} ${quoted(cell)} ${why}.`);
  const decimal = toDecimal(cell, label, style);
  if (!decimal) throw refuse('is not an amount. Write it like 12.50');
  const cents = scaled(decimal, 2);
  if (cents === 0 && decimal.fraction) throw refuse('is less than a cent');
  if (cents > MAX_PRICE_CENTS) throw refuse(`is more than ${formatMoney(MAX_PRICE_CENTS)}`);
  return decimal.negative && cents > 0 ? -cents : cents;
}

export function readCents(cell: RawCell, label: string, style: NumberStyle): number {
  const cents = readSignedCents(cell, label, style);
  if (cents < 0) throw new RowProblem(`${label} ${quoted(cell)} is negative.`);
  return cents;
}

/** Whole units, which may be negative. */
export function readUnits(cell: RawCell, label: string, style: NumberStyle): number {
  const decimal = /[$€£]/.test(String(cell)) ? null : toDecimal(cell, label, style);
  if (!decimal || decimal.fraction) throw new RowProblem(`${label} ${quoted(cell)} is not a whole number.`);
  const units = scaled(decimal, 0);
  if (units > MAX_QTY)
    throw new RowProblem(`${label} ${quoted(cell)} is more than ${MAX_QTY.toLocaleString('en-US')}.`);
  return decimal.negative && units > 0 ? -units : units;
}

/** No percentage reaches a thousand, so either mark is a decimal one. */
export function readPercent(cell: RawCell, label: string): number {
  const text = String(cell).replace(/ ?%/, '').replace(',', '.');
  const decimal = toDecimal(text, label, { mark: 'point', chosen: true });
  if (!decimal || decimal.negative) throw new RowProblem(`${label} ${quoted(cell)} is not a percentage.`);
  return scaled(decimal, 3) / 1000;
}
