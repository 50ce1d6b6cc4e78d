import type { LineInput } from '@direct-sales/contract';
import { scale } from '@direct-sales/domain';

const MOST_UNITS = 99;

/** A discount or a price of her own is for the units that she offered, and no more. */
export function mostUnitsOf({ qty, discount, unitCents }: LineInput): number {
  return discount || typeof unitCents === 'number' ? qty : Math.max(qty, MOST_UNITS);
}

/** The offered lines at a visitor's quantities. A line at 0 is dropped, and fewer units take less of an amount off. */
export function atQuantities(lines: readonly LineInput[], quantities: readonly number[]): LineInput[] {
  return lines.flatMap((line, index) => {
    const qty = Math.min(quantities[index] ?? line.qty, mostUnitsOf(line));
    const { discount } = line;
    if (qty === 0) return [];
    if (discount?.type !== 'amount') return [{ ...line, qty }];
    return [{ ...line, qty, discount: { ...discount, value: scale(discount.value, qty, line.qty) } }];
  });
}
