import type { Contact } from '@direct-sales/contract';
import type { Holding, Order, Product } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';

/** A sale that is recorded after the event. It is a fact, so what would have refused it is told to her instead. */
export interface LateSale {
  at: number;
  notices: string[];
}

export interface SaveOptions {
  /** These save asking again for what the caller has just loaded. */
  products?: Map<string, Product>;
  contact?: Contact | null;
  late?: LateSale;
  /** By product: units that the order had put back by mistake, and takes again at the cost that they brought. */
  retaken?: Map<string, Holding>;
}

/** Keeps one part of the books in step with an order, in the transaction that changed it. It may refuse the change. */
export type OrderFollower = (
  tx: Transaction,
  before: Order | null,
  after: Order,
  options: SaveOptions,
) => Promise<void>;
