import { MAX_QTY, sumOf } from '@direct-sales/domain';
import type { RawCell, RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { readUnits, type NumberStyle } from '../values/numbers';
import { cellText, quoted, RowProblem } from '../values/text';
import type { Cells } from './cells';

/** Words in place of a number, which say that there is stock, or that nobody counts it. */
const NOT_COUNTED =
  /^(in ?stock|available|unlimited|infinite|∞|not (stocked|tracked|counted)|untracked|made to order|parent|y|yes|n|no|n\/?a)$/i;
const NONE = /^(out( ?of ?stock)?|sold ?out|none|[-–—])$/i;
const NO = /^(n|no|false|0)$/i;

function unitsIn(cells: RawCell[], label: string, style: NumberStyle): number | undefined {
  const counted = cells.filter((cell) => !NOT_COUNTED.test(cellText(cell)));
  if (counted.length === 0) return undefined;
  return sumOf(counted, (cell) => (NONE.test(cellText(cell)) ? 0 : readUnits(cell, label, style)));
}

/** S1: her unsold units. A shop's "on hand" also has those that are sold and not yet shipped. */
export function readQuantity(sheet: Sheet, row: RawRow, style: NumberStyle, warnings: string[]): number | undefined {
  const stated = NO.test(sheet.text(row, 'tracked')) ? undefined : unitsIn(sheet.cells(row, 'qty'), 'On hand', style);
  if (stated === undefined) return undefined;
  const isUnsold = sheet.mapping.qty?.some((column) => /avail/i.test(sheet.headings[column] ?? ''));
  const qty = stated - (isUnsold ? 0 : (unitsIn(sheet.cells(row, 'committed'), 'Committed', style) ?? 0));
  if (qty >= 0 && qty <= MAX_QTY) return qty;
  warnings.push(`On hand ${quoted(qty)} cannot be a count of what is on the shelf, and is left out.`);
  return undefined;
}

export function readRefill(sheet: Sheet, row: RawRow, style: NumberStyle): Pick<Cells, 'minQty' | 'packSize'> {
  const minQty = unitsIn(sheet.cells(row, 'minQty').slice(0, 1), 'Minimum', style);
  if (minQty !== undefined && minQty < 0) throw new RowProblem(`Minimum ${quoted(minQty)} is negative.`);
  return { minQty, packSize: unitsIn(sheet.cells(row, 'packSize').slice(0, 1), 'Pack size', style) || undefined };
}
