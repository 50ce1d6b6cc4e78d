import { costOfParts, wholesaleCostOf, type Product } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { findProducts } from './product-rows';

/* A bundle's row is written only when the bundle changes, so what depends on its components is read from them. */

export function findComponents(books: Books, products: Iterable<Product>): Promise<Map<string, Product>> {
  return findProducts(
    books,
    [...products].flatMap(({ components }) => components.map(({ productId }) => productId)),
  );
}

export function wholesaleCentsOf(books: Books, product: Product, components: Map<string, Product>): number | null {
  const costOf = (one?: Product): number | null =>
    one ? wholesaleCostOf(one, books.account.settings.wholesaleDiscountPercent) : null;
  if (product.components.length === 0) return costOf(product);
  return costOfParts(
    product.components.map(({ productId, qty }) => ({ qty, wholesaleCents: costOf(components.get(productId)) })),
  );
}

/** A product as an answer gives it: at what it costs her, be that from its components or from her discount. */
export function withCost(books: Books, product: Product, components: Map<string, Product>): Product {
  const wholesaleCents = wholesaleCentsOf(books, product, components);
  const costFromDiscount = product.source === 'corporate' && wholesaleCents !== product.wholesaleCents;
  return Object.assign({}, product, { wholesaleCents, costFromDiscount });
}

export async function withCosts(books: Books, products: Product[]): Promise<Product[]> {
  const components = await findComponents(books, products);
  return products.map((product) => withCost(books, product, components));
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
