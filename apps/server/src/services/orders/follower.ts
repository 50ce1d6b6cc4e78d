import type { Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';

/** Keeps one part of the books in step with an order, in the transaction that changed it. It may refuse the change. */
export type OrderFollower = (tx: Transaction, before: Order | null, after: Order) => Promise<void>;
