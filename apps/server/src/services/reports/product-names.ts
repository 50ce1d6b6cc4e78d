import { PLAIN_AMOUNT, PLAIN_AMOUNT_NAME } from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import type { Books } from '../../db/books';

type Named = { name: string; deleted: boolean };

/** A look-up of products' names. A deleted product keeps its name, and has no screen to open. */
export async function productNames(books: Books, ids: string[]): Promise<(productId: string) => Named> {
  const rows = await books.find('products', 'id', [...new Set(ids)], [books.account.id, OPERATOR_ID]);
  const named = new Map(rows.map(({ id, name, matchKey }) => [id, { name, deleted: matchKey === null }]));
  return (id) =>
    named.get(id) ?? { name: id === PLAIN_AMOUNT ? PLAIN_AMOUNT_NAME : 'A deleted product', deleted: true };
}
