import { productChoicesSchema, type ProductChange, type ProductChoices } from '@direct-sales/contract';
import { fold, type Product } from '@direct-sales/domain';
import { changedColumns, type Transaction } from '../../db/books';
import { found } from '../../errors';
import { inBatches } from '../imports/batches';
import { changeShelves } from '../stock/shelves';
import { byProduct } from '../stock/stock-rows';
import { findProducts, loadProduct } from './product-rows';
import { storeProducts, updateProduct } from './products';

/** What she says of the operator's products is kept beside them, so that they go on following the company's list. */
async function chooseForShared(tx: Transaction, products: Product[], choices: ProductChoices): Promise<void> {
  const ids = products.map(({ id }) => id);
  const stored = byProduct(await tx.find('productChoices', 'productId', ids));
  const rows = ids.map((productId) => {
    const before = stored.get(productId) ?? { category: null, packSize: null, discontinued: 0 };
    const category = choices.category === undefined ? before.category : (choices.category ?? '');
    return {
      productId,
      category,
      categoryKey: category && fold(category),
      packSize: choices.packSize === undefined ? before.packSize : choices.packSize,
      discontinued: Number(choices.discontinued ?? before.discontinued),
    };
  });
  await tx.upsert('productChoices', ['productId'], rows);
  for (const id of ids) tx.markChanged('products', id);
  const stocked = await tx.find('stock', 'productId', ids);
  await changeShelves(tx, byProduct(stocked).keys(), () => undefined);
}

/** Sets the category or pack size of any products, or discontinues them. Gives the ids of those that it changed. */
export async function updateProducts(
  tx: Transaction,
  ids: readonly string[],
  choices: ProductChoices,
): Promise<string[]> {
  const changedIds: string[] = [];
  for await (const batch of inBatches([...new Set(ids)])) {
    const known = await findProducts(tx, batch);
    const products = batch.map((id) => found(known.get(id), 'product'));
    const differing = products.filter((product) => changedColumns<ProductChoices>(choices, product).length > 0);
    await storeProducts(
      tx,
      differing.flatMap((before) => (before.shared ? [] : { before, after: { ...before, ...choices } })),
    );
    await chooseForShared(
      tx,
      differing.filter(({ shared }) => shared),
      choices,
    );

    // What the company has discontinued, she cannot bring back.
    for (const after of (
      await findProducts(
        tx,
        differing.map(({ id }) => id),
      )
    ).values()) {
      const { category, packSize, discontinued } = after;
      if (changedColumns({ category, packSize, discontinued }, known.get(after.id)).length > 0)
        changedIds.push(after.id);
    }
  }
  return changedIds;
}

/** A change of nothing but her choices is open to the operator's products too. */
export async function changeProduct(tx: Transaction, id: string, change: ProductChange): Promise<Product> {
  if (Object.keys(change).some((field) => !(field in productChoicesSchema.shape))) return updateProduct(tx, id, change);
  await updateProducts(tx, [id], change);
  return loadProduct(tx, id);
}
