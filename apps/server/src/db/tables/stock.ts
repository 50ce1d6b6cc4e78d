import type { Loan, StockMove } from '@direct-sales/contract';
import type { Claim, Move, Product, Stock } from '@direct-sales/domain';

export interface ProductRow extends Omit<Product, 'components' | 'discontinued' | 'shared' | 'costFromDiscount'> {
  accountId: string;
  /** What makes two products the same one. Null once it is deleted: the row stays, to name its stock moves. */
  matchKey: string | null;
  /** Name, SKU and barcode, folded. Lists sort by it too. */
  search: string;
  /** Its category, folded. Empty if it has none. */
  categoryKey: string;
  barcodeKey: string | null;
  components: string | null;
  discontinued: number;
}

/** What she has said of one of the operator's products. Where a field is null, the operator's stands. */
export interface ProductChoiceRow {
  accountId: string;
  productId: string;
  /** Empty where she has taken it out of the operator's category. */
  category: string | null;
  categoryKey: string | null;
  packSize: number | null;
  discontinued: number;
}

export interface StockRow extends Stock {
  accountId: string;
  productId: string;
  /** The account whose product row describes this item: hers, or the operator's. */
  productOwner: string;
  /** Its product's `search`, `categoryKey` and `discontinued`, as she sees them. */
  search: string;
  inCategory: string;
  retired: number;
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

export interface LoanRow extends Pick<Loan, 'id' | 'consultant' | 'direction' | 'note'> {
  accountId: string;
  /** The consultant's name, folded. */
  search: string;
  isTrade: number;
  createdAt: number;
  closedAt: number | null;
  moneyCents: number;
  /** JSON: each step with the ids of its moves. */
  steps: string;
}

export interface StockTables {
  loans: LoanRow;
  products: ProductRow;
  productChoices: ProductChoiceRow;
  priceChanges: { accountId: string; productId: string; id: string; at: number; previousPriceCents: number };
  stock: StockRow;
  claims: ClaimRow;
  stockMoves: StockMoveRow;
  /** Each change in what orders hold of an item, so that an offline count can be applied as of its time. */
  holdMoves: { accountId: string; productId: string; at: number; id: string; delta: number };
  /** The orders that wait for an item's first cost. */
  uncostedOrders: { accountId: string; productId: string; orderId: string; at: number };
}
