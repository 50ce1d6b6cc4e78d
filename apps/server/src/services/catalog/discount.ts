import { groupBy, wholesaleCostOf, type RightCost } from '@direct-sales/domain';
import { sql } from 'kysely';
import { OPERATOR_ID } from '../../db/account';
import type { Transaction } from '../../db/books';
import { inBatches } from '../imports/batches';
import { restateCosts } from '../stock/restate-cost';
import { changeShelves } from '../stock/shelves';
import { findProducts } from './product-rows';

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

/** S16: wherever a mistaken discount gave a cost, at any price that the product has had, her present one gives it. */
export async function takeBackDiscount(tx: Transaction, mistaken: number | null): Promise<void> {
  const right = tx.account.settings.wholesaleDiscountPercent;
  const items = await tx.select('stock').select('productId').execute();
  for await (const ids of inBatches(items.map(({ productId }) => productId))) {
    const changes = await tx.find('priceChanges', 'productId', ids, [tx.account.id, OPERATOR_ID]);
    const changesOf = groupBy(changes, ({ productId }) => productId);
    const rightCosts = new Map<string, RightCost>();
    for (const product of (await findProducts(tx, ids)).values()) {
      const earlier = (changesOf.get(product.id) ?? []).map(({ previousPriceCents }) => previousPriceCents);
      const costs = new Map<number, number>();
      for (const priceCents of [...earlier, product.priceCents]) {
        const was = wholesaleCostOf({ ...product, priceCents }, mistaken);
        const is = wholesaleCostOf({ ...product, priceCents }, right);
        if (was !== null && is !== null && was !== is) costs.set(was, is);
      }
      if (costs.size > 0) rightCosts.set(product.id, (cents) => costs.get(cents));
    }
    await restateCosts(tx, rightCosts);
  }
}
