import type { StockMove } from '@direct-sales/contract';
import type { Claim, Move, Product, Stock } from '@direct-sales/domain';

export interface ProductRow extends Omit<Product, 'components' | 'discontinued' | 'shared'> {
  accountId: string;
  /** What makes two products the same one. Null once it is deleted: the row stays, to name its stock moves. */
  matchKey: string | null;
  /** Name, SKU and barcode, folded. Lists sort by it too. */
  search: string;
  components: string | null;
  discontinued: number;
}

export interface StockRow extends Stock {
  accountId: string;
  productId: string;
  /** The account whose product row describes this item: hers, or the operator's. */
  productOwner: string;
  search: string;
  claimCount: number;
  /** Its place in the wholesale cart: 0 for a customer, 1 for her shelf, 2 for a skipped refill, null if not there. */
  cartRank: number | null;
  updatedAt: number;
}

export interface ClaimRow extends Omit<Claim, 'dropship'> {
  accountId: string;
  productId: string;
  dropship: number;
}

export interface StockMoveRow extends Omit<StockMove, 'at' | 'kind' | 'valueCents' | 'costCents'> {
  accountId: string;
  at: number;
  kind: Move['kind'];
  valueCents: number;
  /** The item's average cost after the move. While it is null the value is 0, and the first cost fills in both. */
  costMills: number | null;
}

export interface StockTables {
  products: ProductRow;
  priceChanges: { accountId: string; productId: string; id: string; at: number; previousPriceCents: number };
  stock: StockRow;
  claims: ClaimRow;
  stockMoves: StockMoveRow;
  /** Each change in what orders hold of an item, so that an offline count can be applied as of its time. */
  holdMoves: { accountId: string; productId: string; at: number; id: string; delta: number };
  /** The orders that wait for an item's first cost. */
  uncostedOrders: { accountId: string; productId: string; orderId: string; at: number };
}
