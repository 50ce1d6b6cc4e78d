import type { CouponInput } from '@direct-sales/contract';
import { cleanSku } from '@direct-sales/domain';
import { isBlank, type RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { readCents, readPercent, type NumberStyle } from '../values/numbers';
import { cellText, quoted, RowProblem } from '../values/text';

const BOGO = /bogo|b1g1|buy (one|1),? get (one|1)/i;
const PLAIN_BOGO = /^(bogo|b1g1|buy (one|1),? get (one|1))( free)?$/i;
const PERCENT = /%|percent/i;
const AMOUNT = /[$€£]|amount|fixed|dollar|usd/i;
const SCOPE = /cart|order|product|item/i;
const EVERYTHING = /^(all|any|everything|cart|order|(all|any) (products?|items?)|(whole|entire) (cart|order))$/i;

export function skusOf(sheet: Sheet, row: RawRow): string[] {
  const listed = sheet.texts(row, 'skus').filter((text) => !EVERYTHING.test(text));
  return listed.flatMap((text) => text.split(/[,;|\n]/).map(cleanSku)).filter(Boolean);
}

/** What a row takes off. The cell, the Type column or the heading must say whether that is money or a percentage. */
export function readReduction(
  sheet: Sheet,
  row: RawRow,
  style: NumberStyle,
): Pick<CouponInput, 'type' | 'value'> | 'bogo' | undefined {
  const [column, another] = (sheet.mapping.value ?? []).filter((at) => !isBlank(row.cells[at]));
  if (another !== undefined) throw new RowProblem('It has two discounts. Keep one.');
  const text = column === undefined ? '' : cellText(row.cells[column]).replace(/ off$/i, '');
  const kind = `${sheet.line(row, 'type')} ${sheet.line(row, 'scope')}`.normalize('NFKC').trim();
  if (BOGO.test(`${kind} ${text}`)) {
    const isFree = PLAIN_BOGO.test(text) || /^(|0|100 ?%?|free)$/i.test(text);
    if (isFree && !/half|\d%/i.test(kind)) return 'bogo';
    throw new RowProblem(
      `A buy-one-get-one coupon makes the second unit free, so it cannot be ${quoted(text || kind)}.`,
    );
  }
  if (kind && ![PERCENT, AMOUNT, SCOPE].some((words) => words.test(kind))) {
    throw new RowProblem(`The type ${quoted(kind)} is not percent, amount or BOGO.`);
  }
  if (column === undefined) return undefined;

  const isPercent = (words: string): boolean | undefined =>
    PERCENT.test(words) ? true : AMOUNT.test(words) ? false : undefined;
  const [byCell, byKind] = [isPercent(text), isPercent(kind)];
  if (byCell !== undefined && byKind !== undefined && byCell !== byKind) {
    throw new RowProblem(`Discount ${quoted(text)} does not agree with the type ${quoted(kind)}.`);
  }
  const heading = sheet.headings[column] ?? '';
  const percent =
    byCell ??
    byKind ??
    (/^(discount )?amount$/i.test(heading) && sheet.mapping.value?.length === 1 ? undefined : isPercent(heading));
  if (percent === undefined)
    throw new RowProblem(`Discount ${quoted(text)} could be money or a percentage. Write it like $10 or 10%.`);
  const cell = row.cells[column];
  if (!percent) return { type: 'amount', value: readCents(typeof cell === 'number' ? cell : text, 'Discount', style) };
  const value = readPercent(text, 'Discount');
  if (value > 0 && value < 1 && !byCell)
    throw new RowProblem(`Discount ${quoted(text)} could be a fraction or a percentage. Write it with a % sign.`);
  return { type: 'percent', value };
}
