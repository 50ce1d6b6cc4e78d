import {
  fold,
  groupBy,
  productSearchText,
  refillNeed,
  type Order,
  type Product,
  type Shelf,
} from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import { changedColumns, type Transaction } from '../../db/books';
import type { ClaimRow, StockMoveRow, StockRow } from '../../db/tables/stock';
import { found } from '../../errors';
import { newId } from '../../ids';

export type NewMove = Omit<StockMoveRow, 'accountId'>;
export type MovingOrder = Pick<Order, 'id' | 'number' | 'kind' | 'partyId'>;

function reasonOf(order: MovingOrder | undefined): NewMove['reason'] {
  if (!order) return 'adjust';
  return order.kind === 'wholesale' ? 'wholesale' : order.partyId ? 'party' : 'retail';
}

export async function storeMoves(tx: Transaction, shelves: Shelf[], order?: MovingOrder): Promise<NewMove[]> {
  const rows = shelves.flatMap(({ productId, stock, moves }) =>
    moves.map((move): NewMove => ({
      id: newId(),
      at: move.dated?.at ?? tx.now,
      productId,
      delta: move.delta,
      reason: move.kind === 'adjust' ? 'adjust' : reasonOf(order),
      kind: move.kind,
      entry: move.entry,
      valueCents: move.valueCents,
      costMills: (move.dated ?? stock).costMills,
      cause: move.cause ?? null,
      counted: move.counted ?? null,
      note: move.note ?? null,
      refId: order?.id ?? null,
      orderNumber: order?.number ?? null,
      loanId: move.loanId ?? null,
      contactId: move.contactId ?? null,
      partyId: move.partyId ?? (move.entry === 'sale' ? order?.partyId : null) ?? null,
    })),
  );
  await tx.insert('stockMoves', rows);
  // A party lists what was given away at it.
  for (const { partyId, cause } of rows) if (partyId && cause) tx.markChanged('parties', partyId);
  return rows;
}

function cartRankOf(shelf: Shelf): number | null {
  const { stock } = shelf;
  if (stock.waiting + stock.dropshipWaiting > 0) return 0;
  if (stock.refillQty + stock.manualQty > 0) return 1;
  return refillNeed(shelf) > 0 ? 2 : null;
}

export async function storeCounters(
  tx: Transaction,
  shelves: Shelf[],
  products: Map<string, Product>,
  stored: Map<string, StockRow>,
): Promise<void> {
  const columns = new Set(['updatedAt']);
  const rows = shelves.flatMap((shelf) => {
    const product = found(products.get(shelf.productId), 'product');
    const row = {
      productId: shelf.productId,
      productOwner: product.shared ? OPERATOR_ID : tx.account.id,
      search: productSearchText(product),
      inCategory: fold(product.category ?? ''),
      retired: Number(product.discontinued),
      ...shelf.stock,
      claimCount: shelf.claims.length + shelf.unread.count,
      cartRank: cartRankOf(shelf),
    };
    const own = changedColumns(row, stored.get(row.productId));
    for (const column of own) columns.add(column);
    return own.length > 0 ? [{ updatedAt: tx.now, ...row }] : [];
  });
  await tx.upsert('stock', ['productId'], rows, [...columns]);

  const holds = rows.flatMap(({ productId, held }) => {
    const delta = held - (stored.get(productId)?.held ?? 0);
    return delta === 0 ? [] : [{ productId, at: tx.now, id: newId(), delta }];
  });
  await tx.insert('holdMoves', holds);
}

export async function storeClaims(tx: Transaction, shelves: Shelf[], stored: ClaimRow[]): Promise<void> {
  const keyOf = ({ productId, lineId }: Pick<ClaimRow, 'productId' | 'lineId'>): string => `${productId} ${lineId}`;
  const before = new Map(stored.map((row) => [keyOf(row), row]));
  const rows = shelves.flatMap(({ productId, claims }) =>
    claims.map((claim) => ({ productId, ...claim, dropship: Number(claim.dropship) })),
  );
  const changed = rows.filter((row) => changedColumns(row, before.get(keyOf(row))).length > 0);
  await tx.upsert('claims', ['productId', 'lineId'], changed);

  for (const row of rows) before.delete(keyOf(row));
  for (const [productId, ended] of groupBy(before.values(), (row) => row.productId)) {
    const lineIds = ended.map(({ lineId }) => lineId);
    await tx.delete('claims').where('productId', '=', productId).where('lineId', 'in', lineIds).execute();
  }
}
