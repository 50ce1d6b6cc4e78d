import type { CouponInput } from '@direct-sales/contract';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { readCents, readUnits, type NumberStyle } from '../values/numbers';
import { cellText, quoted, RowProblem } from '../values/text';

const AMOUNT = String.raw`([$€£] ?\d(?:[\d.,]*\d)?)`;
const MINIMUM = new RegExp(
  String.raw`(?:min(?:imum)?\.?(?: (?:order|purchase|spend))?(?: of|:)?|over|above|at least|spend|orders? of) ${AMOUNT}|${AMOUNT} ?(?:\+|or more|and up|min(?:imum)?\b)`,
  'i',
);
const FILLER = /\b(valid|only|on|for|with|when|you|an?|any|all|orders?|purchases?|required|or more)\b|\W/gi;
const NONE = /^(0([.,]0+)?|none|no( minimum| limit)?|n\/a|unlimited|[-–—]*)$/i;

/** What a coupon asks of an order. One with a condition that we cannot hold it to is refused, not made unconditional. */
export function readConditions(
  sheet: Sheet,
  row: RawRow,
  style: NumberStyle,
): Pick<CouponInput, 'minSpendCents' | 'maxUses'> {
  for (const column of sheet.mapping.conditions ?? []) {
    const text = cellText(row.cells[column]);
    if (NONE.test(text) || !text.replace(MINIMUM, '').replace(FILLER, '')) continue;
    const condition = `${sheet.headings[column]} ${quoted(text)}`;
    throw new RowProblem(
      `${condition} is a condition that a coupon here cannot have. Clear it to import the coupon without.`,
    );
  }
  const inWords = [...sheet.texts(row, 'conditions'), ...sheet.texts(row, 'description')].flatMap((text) => {
    const [, after, before] = MINIMUM.exec(text) ?? [];
    return after ?? before ?? [];
  });
  const [minimum] = [...sheet.cells(row, 'minSpend'), ...inWords];
  const [uses] = sheet.cells(row, 'maxUses');
  const stated = <Cell extends string | number>(cell: Cell | undefined, read: (cell: Cell) => number) =>
    cell === undefined ? undefined : NONE.test(cellText(cell)) ? null : read(cell);
  return {
    minSpendCents: stated(minimum, (cell) => readCents(cell, 'Minimum order', style)),
    maxUses: stated(uses, (cell) => readUnits(cell, 'Most uses', style)),
  };
}
