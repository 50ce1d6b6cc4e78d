import type { AdjustmentInput, MoveQuery, Page, StockMove } from '@direct-sales/contract';
import { adjustStock } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import type { StockMoveRow } from '../../db/tables/stock';
import { found } from '../../errors';
import { iso } from '../../time';
import { loadProduct } from '../catalog/product-rows';
import { changeShelves } from './shelves';

export function toMove(row: Omit<StockMoveRow, 'accountId'>): StockMove {
  const { id, productId, delta, reason, kind, cause, counted, note, refId, orderNumber } = row;
  return { id, productId, delta, reason, kind, cause, counted, note, refId, orderNumber, at: iso(row.at) };
}

/** The quantity that a move left behind: today's, less all that has moved since. */
async function balanceAfter(books: Books, { productId, at, id }: StockMoveRow): Promise<number> {
  const since = books
    .select('stockMoves')
    .select(sql<number>`coalesce(sum(delta), 0)`.as('moved'))
    .where('productId', '=', productId)
    .where(sql<boolean>`(at, id) > (${at}, ${id})`);
  const stock = books.select('stock').select(sql<number>`qty - (${since})`.as('balance'));
  return (await stock.where('productId', '=', productId).executeTakeFirst())?.balance ?? 0;
}

export async function listMoves(books: Books, query: MoveQuery): Promise<Page<StockMove & { balance: number | null }>> {
  const { productId } = query;
  const all = books.select('stockMoves').selectAll();
  const rows = productId ? all.where('productId', '=', productId) : all;
  const page = await readPage(rows, { by: { at: 'int', id: 'text' }, descending: true }, query);
  if (productId && !page.items[0]) await loadProduct(books, productId);

  let next = productId && page.items[0] ? await balanceAfter(books, page.items[0]) : null;
  return mapPage(page, (row) => {
    const balance = next;
    if (next !== null) next -= row.delta;
    return { ...toMove(row), balance };
  });
}

export async function adjust(tx: Transaction, { productId, delta, cause, note }: AdjustmentInput): Promise<StockMove> {
  const { moves } = await changeShelves(tx, [productId], (shelves) => adjustStock(shelves.of(productId), delta), {
    move: () => ({ reason: 'adjust', kind: 'adjust', cause, note: note ?? null }),
  });
  return toMove(found(moves[0], 'move'));
}
