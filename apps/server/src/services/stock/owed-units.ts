import type { MoveQuery, OwedUnits, Page } from '@direct-sales/contract';
import type { Books } from '../../db/books';
import { mapPage, readPage, type Sort } from '../../db/paging';
import { loadProduct } from '../catalog/product-rows';
import { findHeads } from '../orders/many-orders';

const QUEUE: Sort = { by: { priority: 'int', orderNumber: 'int', lineId: 'text', productId: 'text' } };

export async function listOwedUnits(books: Books, query: MoveQuery): Promise<Page<OwedUnits>> {
  let claims = books.select('claims').selectAll().where('short', '>', 0);
  if (query.productId) claims = claims.where('productId', '=', (await loadProduct(books, query.productId)).id);
  const page = await readPage(claims, QUEUE, query);
  const orders = await findHeads(
    books,
    page.items.map(({ orderId }) => orderId),
  );
  return mapPage(page, ({ productId, orderId, orderNumber, lineId, short }) => ({
    ...{ productId, orderId, orderNumber, lineId },
    contactName: orders.get(orderId)?.contactName ?? null,
    qty: short,
  }));
}
