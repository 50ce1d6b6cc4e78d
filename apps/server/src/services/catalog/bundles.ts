import { costOfParts, type Product } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { findProducts } from './product-rows';

/* A bundle's row is written only when the bundle changes, so what depends on its components is read from them. */

export function findComponents(books: Books, products: Iterable<Product>): Promise<Map<string, Product>> {
  return findProducts(
    books,
    [...products].flatMap(({ components }) => components.map(({ productId }) => productId)),
  );
}

export function wholesaleCentsOf({ components, wholesaleCents }: Product, known: Map<string, Product>): number | null {
  if (components.length === 0) return wholesaleCents;
  return costOfParts(
    components.map(({ productId, qty }) => ({ qty, wholesaleCents: known.get(productId)?.wholesaleCents ?? null })),
  );
}

/** Products by id, for selling: a bundle counts as discontinued as soon as one of its components is. */
export async function findForSale(books: Books, ids: Iterable<string>): Promise<Map<string, Product>> {
  const products = await findProducts(books, ids);
  const components = await findComponents(books, products.values());
  for (const product of products.values()) {
    product.discontinued ||= product.components.some(({ productId }) => components.get(productId)?.discontinued);
  }
  return products;
}
