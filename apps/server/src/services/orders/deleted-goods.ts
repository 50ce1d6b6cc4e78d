import { Conflict, partsOf, type OrderLine } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { findProducts } from '../catalog/product-rows';

/** A finished order does not keep its products from being deleted, so going back into it needs them to be there. */
export async function assertStillStocked(
  books: Books,
  lines: readonly OrderLine[],
  consequence: string,
): Promise<void> {
  const parts = lines.flatMap((line) => partsOf(line).map(({ productId }) => ({ productId, name: line.name })));
  const products = await findProducts(
    books,
    parts.map(({ productId }) => productId),
  );
  const gone = parts.find(({ productId }) => !products.has(productId));
  if (gone) throw new Conflict('productDeleted', `${gone.name} was deleted, ${consequence}.`);
}
