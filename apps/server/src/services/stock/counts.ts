import type { CountInput, StockMove } from '@direct-sales/contract';
import { Conflict, EMPTY_STOCK, moveInThePast, owedOf, qtyAfterCount } from '@direct-sales/domain';
import { recordCount, valueOfUnits } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { found } from '../../errors';
import { heldAt, holdingAt, IS_COUNT, selectMoves } from './history';
import { toMove } from './moves';
import { reopenUnits } from './reopen';
import { changeShelves } from './shelves';

/** Applies a count as of the time it was made, at the cost of that time. A time in the future is taken as now. */
export async function count(tx: Transaction, input: CountInput): Promise<StockMove & { notice: string | null }> {
  const { productId, counted, note } = input;
  const at = Math.min(input.countedAt ? Date.parse(input.countedAt) : tx.now, tx.now);
  const [stock = EMPTY_STOCK] = await tx.find('stock', 'productId', [productId]);
  if (stock.countedAt !== null && at < stock.countedAt && stock.countedAt <= tx.now) {
    throw new Conflict('countSuperseded', 'A newer count of this item is already saved, so this one changed nothing.');
  }

  const past = await holdingAt(tx, productId, stock, at);
  const movedSince = stock.qty - past.qty;
  const qty = qtyAfterCount({ qty: past.qty, held: await heldAt(tx, productId, stock, at) }, counted) + movedSince;

  // Open-order sales made since the count can wait for their units. Other orders have to give theirs up.
  const owed = owedOf(stock);
  const canWait = Math.min(stock.open - owed, Math.max(0, -movedSince));
  const { paidUnits, notices } = await reopenUnits(tx, {
    productId,
    units: owedOf({ ...stock, qty }) - owed - canWait,
    paidAfter: at,
    describe: (units, number) => `A count did not find ${units} meant for order #${number}, now open-order.`,
  });

  const { moves } = await changeShelves(tx, [productId], (shelves) => {
    const shelf = shelves.of(productId);
    // Units that were handed over after the count were there, whatever it said: only open-order units can be owed.
    const lowest = shelf.stock.held - Math.min(shelf.stock.open, owed + canWait + paidUnits);
    if (qty < lowest) notices.push(`More ${shelf.name} went out since this count than it found. Count again.`);
    const delta = Math.max(qty, lowest) - shelf.stock.qty;

    // An item that has not moved since is as the shelf has it, with any cost that its product has just given it.
    const isAsThen = movedSince === 0 && past.valueCents === stock.valueCents;
    const then = isAsThen || past.costMills === null ? { ...past, ...shelf.stock } : past;
    const move = { delta, counted, note, valueCents: valueOfUnits(then, delta), dated: then };
    moveInThePast(shelf, then, () => recordCount(shelf, at, move));
  });
  return { ...toMove(found(moves[0], 'move')), notice: notices.join(' ') || null };
}

/** S16: a count that puts a mistaken first one right has lost and found nothing. */
export async function setCountEntry(
  tx: Transaction,
  { productId, id }: { productId: string; id: string },
  entry: 'opening' | 'count',
): Promise<StockMove> {
  const counts = selectMoves(tx, productId).selectAll().where('kind', '=', 'count');
  const move = found(await counts.where('id', '=', id).executeTakeFirst(), 'count');
  // What a sale recorded later has reversed of it (P11) is dated with it, and goes with it.
  const own = tx.update('stockMoves').where('productId', '=', productId).where('at', '=', move.at).where(IS_COUNT);
  await own
    .where((row) => row.or([row('id', '=', id), row('kind', '=', 'adjust')]))
    .set({ entry })
    .execute();
  return toMove({ ...move, entry });
}
