import type { OrderQuery, Page, QueuedOrder, ResponseOf, Routes, Wait } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { afterCursor, mapPage, readPage, type Sort } from '../../db/paging';
import { contains, everyWord } from '../../db/search';
import { JsonText } from '../../json-text';
import { iso } from '../../time';
import { findProducts } from '../catalog/product-rows';
import { byProduct } from '../stock/stock-rows';
import { ORDER_BYTES } from './many-orders';
import { loadOrder, OPEN_STATUSES, ORDER, toOrder, toOrderJson } from './order-rows';

const NEWEST_FIRST: Sort = { by: { number: 'int' }, descending: true, bytes: ORDER_BYTES };

function selectOrders(books: Books, query: OrderQuery) {
  const named = (word: string) => books.select('contacts').select('id').where(contains('nameSearch', word));
  const words = everyWord(query.q, (word) => sql`(${contains('search', word)} or "contactId" in ${named(word)})`);
  let rows = books.select('orders').select('number').where(words);
  if (query.status) rows = rows.where('status', '=', query.status);
  if (query.open) rows = rows.where('status', 'in', OPEN_STATUSES);
  if (query.kind) rows = rows.where('kind', '=', sql.lit(query.kind));
  if (query.contactId) rows = rows.where('contactId', '=', query.contactId);
  if (query.partyId) rows = rows.where('partyId', '=', query.partyId);
  return rows;
}

export async function listOrders(books: Books, query: OrderQuery): Promise<Page<Order> | JsonText<Page<Order>>> {
  let rows = selectOrders(books, query);
  if (query.q) {
    // A search may pass over every order. Asking only for numbers keeps it in an index, away from the documents.
    const numbers = (await afterCursor(rows, NEWEST_FIRST, query).execute()).map(({ number }) => number);
    if (numbers.length === 0) return { items: [], nextCursor: null };
    rows = books.select('orders').select('number').where('number', 'in', numbers);
  }
  const { items, nextCursor } = await readPage(rows.select(ORDER), NEWEST_FIRST, query);
  return new JsonText(`{"items":[${items.map(toOrderJson).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}

/** A look-up of what each of some orders still waits for. */
async function loadWaits(books: Books, orderIds: string[]): Promise<(orderId: string) => Wait[]> {
  const query = books.select('claims').selectAll().where('orderId', 'in', orderIds);
  const claims = orderIds.length > 0 ? await query.execute() : [];
  const waiting = claims.filter((claim) => claim.short > 0 || (claim.dropship && claim.waiting > 0));
  const productIds = [...byProduct(waiting).keys()];
  const products = await findProducts(books, productIds);
  const stock = byProduct(await books.find('stock', 'productId', productIds));
  return (orderId) =>
    waiting
      .filter((claim) => claim.orderId === orderId)
      .map(({ lineId, productId, dropship, short, waiting: inCart }) => ({
        lineId,
        productId,
        name: products.get(productId)?.name ?? '',
        qty: dropship ? inCart : short,
        // What was ordered for this line may have gone to one ahead of it in the queue.
        reason: inCart === 0 && stock.get(productId)?.incoming ? 'onItsWay' : 'toOrder',
        dropship: Boolean(dropship),
      }));
}

export async function listFulfillmentQueue(books: Books, query: OrderQuery): Promise<Page<QueuedOrder>> {
  const rows = selectOrders(books, query)
    .select(['id', 'queuePriority', ...ORDER])
    .where('queuePriority', 'is not', null);
  const page = await readPage(rows, { by: { queuePriority: 'int', number: 'int' }, bytes: ORDER_BYTES }, query);
  const waitsOf = await loadWaits(
    books,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (row) => ({ ...toOrder(row), waitingFor: waitsOf(row.id) }));
}

export async function orderProgress(books: Books, id: string): Promise<ResponseOf<Routes['getOrderProgress']>> {
  await loadOrder(books, id);
  const events = await books.select('orderEvents').selectAll().where('orderId', '=', id).orderBy('revision').execute();
  return {
    waitingFor: (await loadWaits(books, [id]))(id),
    timeline: events.map(({ revision, at, text, status }) => ({ id: String(revision), at: iso(at), text, status })),
  };
}
