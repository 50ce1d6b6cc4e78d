import {
  applyFootprint,
  Conflict,
  costOfUnits,
  describeShortage,
  freeOf,
  isOversold,
  isSold,
} from '@direct-sales/domain';
import { groupBy, partsOf, shortagesOfChange, stockChange, sumOf, unitCostMills } from '@direct-sales/domain';
import type { Order, OrderLine } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { SaveOptions } from '../orders/follower';
import { partyTerms } from '../parties/order-terms';
import { changeShelves, type Shelves } from './shelves';

function outOfStock(before: Order | null, order: Order, shelves: Shelves): Conflict {
  const shortages = shortagesOfChange(before, order, (productId) => freeOf(shelves.of(productId).stock));
  const message = `There is not enough stock. ${shortages.slice(0, 3).map(describeShortage).join(' ')}`;
  return new Conflict('outOfStock', message, { shortages });
}

/** A dropship unit costs what the company asks today; any other costs what she paid on average. */
function withCost(line: OrderLine, shelves: Shelves): OrderLine {
  const costCents = sumOf(partsOf(line), ({ productId, qty }) => {
    const shelf = shelves.of(productId);
    const units = qty * line.qty;
    return line.fulfillment === 'dropship' ? shelf.wholesaleCents * units : costOfUnits(unitCostMills(shelf), units);
  });
  return { ...line, costCents };
}

/** Brings stock and the wholesale cart in line with a customer order, and freezes the cost on lines just sold. */
export async function followStock(
  tx: Transaction,
  before: Order | null,
  after: Order,
  { products }: SaveOptions,
): Promise<Order> {
  const changes = stockChange(before, after);
  const uncosted = new Set(isSold(after) ? after.lines.filter((line) => line.costCents === null) : []);
  const productIds = [...changes, ...[...uncosted].flatMap(partsOf)].map(({ productId }) => productId);
  const mayOwe = after.partyId && changes.some((change) => change.held > 0 || change.wanted > 0);
  const tag =
    after.partyId && mayOwe && (await partyTerms(tx, after.partyId)).completed ? 'partyOwed' : 'customerOrder';

  const byProduct = groupBy(changes, (change) => change.productId);
  const changesOf = (productId: string) => byProduct.get(productId) ?? [];
  // A voided payment can set the prices free again, and the cost goes with them.
  let lines = before?.frozen && !after.frozen ? after.lines.map((line) => ({ ...line, costCents: null })) : after.lines;
  const bought = { ...after.alreadyBought };
  const apply = (shelves: Shelves): void => {
    if (shelves.all.some((shelf) => isOversold(shelf, changesOf(shelf.productId))))
      throw outOfStock(before, after, shelves);
    lines = lines.map((line) => (uncosted.has(line) ? withCost(line, shelves) : line));
    for (const shelf of shelves.all)
      bought[shelf.productId] = applyFootprint(shelf, after, changesOf(shelf.productId), tag);
  };
  await changeShelves(tx, productIds, apply, {
    products,
    move: (delta) => ({
      reason: after.partyId ? 'party' : 'retail',
      kind: delta < 0 ? 'sale' : 'putBack',
      refId: after.id,
      orderNumber: after.number,
    }),
  });
  const kept = after.status === 'awaitingPayment' ? Object.entries(bought).filter(([, units]) => units > 0) : [];
  return { ...after, lines, alreadyBought: kept.length > 0 ? Object.fromEntries(kept) : undefined };
}
