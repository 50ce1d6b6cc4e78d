import type { Order, Product } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';

/** A sale that is recorded after the event. It is a fact, so what would have refused it is told to her instead. */
export interface LateSale {
  at: number;
  notices: string[];
}

export interface SaveOptions {
  /** Saves loading again what the caller has. */
  products?: Map<string, Product>;
  late?: LateSale;
}

/** Keeps one part of the books in step with an order, in the transaction that changed it. It may refuse the change. */
export type OrderFollower = (
  tx: Transaction,
  before: Order | null,
  after: Order,
  options: SaveOptions,
) => Promise<void>;
