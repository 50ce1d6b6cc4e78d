import type { Books } from '../../db/books';

/** Where a visitor buys one product. The page answers only while her sales page features that product. */
export function productPageUrl({ origin, account }: Books, productId: string): string {
  return `${origin}/buy/${account.slug}/${productId}`;
}
