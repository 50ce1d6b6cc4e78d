import { sql } from 'kysely';
import type { Transaction } from '../../db/books';
import { inBatches } from '../imports/batches';
import { changeShelves } from '../stock/shelves';

/** S12, S13: her discount is the first cost of items that had none. An item that never moved keeps no cost from before. */
export async function followDiscount(tx: Transaction): Promise<void> {
  const moves = tx.select('stockMoves').select('id').where('productId', '=', sql.ref<string>('stock.productId'));
  await tx
    .update('stock')
    .set({ costMills: null })
    .where('ownCost', '=', 0)
    .where('costMills', 'is not', null)
    .where(({ not, exists }) => not(exists(moves)))
    .execute();

  const unknown = await tx.select('stock').select('productId').where('needsCost', '=', 1).execute();
  for await (const ids of inBatches(unknown.map(({ productId }) => productId)))
    await changeShelves(tx, ids, () => undefined);
}
