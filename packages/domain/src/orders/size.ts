import { partsOf, type Component } from '../catalog';
import { InvalidInput } from '../errors';
import { MAX_ORDER_CENTS, MAX_ORDER_PARTS, MAX_QTY } from '../limits';
import { formatMoney, sumOf } from '../money';
import { MILLS_PER_CENT } from '../stock/ledger';
import type { Shelf } from '../stock/shelf';
import type { Order, OrderLine } from './model';

/* Each field has its own limit, but an order multiplies them: lines by a bundle's items, and units by their cost. */

type Sized = Pick<OrderLine, 'qty' | 'components'>;

const partCount = (lines: readonly Sized[]): number => sumOf(lines, (line) => line.components.length);

const bundledUnits = (lines: readonly Sized[]): number =>
  sumOf(lines, (line) => line.qty * sumOf(line.components, (part) => part.qty));

const BOUNDS = [
  [partCount, MAX_ORDER_PARTS, 'items listed in its bundles'],
  [bundledUnits, MAX_QTY, 'units inside its bundles'],
] as const;

/** Only growth is refused, so that an order that is already larger can still be paid, delivered or cancelled. */
export function assertOrderSize(lines: readonly Sized[], before: readonly Sized[] = []): void {
  for (const [measure, limit, what] of BOUNDS) {
    if (measure(lines) > Math.max(limit, measure(before))) {
      throw new InvalidInput(
        'lines',
        `An order can have at most ${limit.toLocaleString('en-US')} ${what}. Split it in two.`,
      );
    }
  }
}

/** The cost is checked as she commits to the lines, and never later: a card that has been charged must settle. */
export function linesToBound(before: Order | null, after: Order): OrderLine[] {
  const unitsOf = ({ lines }: Order): number => sumOf(lines, (line) => line.qty);
  return after.frozen && (!before?.frozen || unitsOf(after) > unitsOf(before)) ? after.lines : [];
}

export function assertOrderCost(lines: readonly OrderLine[], shelfOf: (productId: string) => Shelf): void {
  const costOf = (line: OrderLine, { productId, qty }: Component): number => {
    const { wholesaleCents, stock } = shelfOf(productId);
    return line.qty * qty * Math.max(wholesaleCents ?? 0, (stock.costMills ?? 0) / MILLS_PER_CENT);
  };
  if (sumOf(lines, (line) => sumOf(partsOf(line), (part) => costOf(line, part))) > MAX_ORDER_CENTS) {
    const limit = formatMoney(MAX_ORDER_CENTS);
    throw new InvalidInput('lines', `The goods on one order can cost you at most ${limit}. Check their costs.`);
  }
}
