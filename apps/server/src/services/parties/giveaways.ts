import type { Giveaway } from '@direct-sales/contract';
import { groupBy, sumOf } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { findProducts } from '../catalog/product-rows';

/** What has left her stock for a party, by cause, item and who got it. */
export async function listGiveaways(books: Books, partyId: string): Promise<Giveaway[]> {
  const moves = await books
    .select('stockMoves')
    .selectAll()
    .where('partyId', '=', partyId)
    .where('cause', 'is not', null)
    .execute();
  const idsOf = (column: 'productId' | 'contactId'): string[] => [
    ...new Set(moves.flatMap((move) => move[column] ?? [])),
  ];
  const [products, contacts] = [
    await findProducts(books, idsOf('productId')),
    await books.find('contacts', 'id', idsOf('contactId')),
  ];
  const groups = groupBy(moves, ({ cause, productId, contactId }) => `${cause} ${productId} ${contactId}`);

  return [...groups]
    .sort(([a], [b]) => a.localeCompare(b))
    .flatMap(([, group]) => {
      const [{ productId, cause, contactId }, qty] = [group[0], -sumOf(group, ({ delta }) => delta)];
      const name = products.get(productId)?.name ?? 'A deleted product';
      const contactName = contacts.find(({ id }) => id === contactId)?.name ?? null;
      return cause && qty > 0 ? { productId, name, cause, contactId, contactName, qty } : [];
    });
}
