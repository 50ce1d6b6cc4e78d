import type { Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';

type Compare = (what: string, stored: number | string, expected: number | string) => void;

/** One part of the books check. It is shown every order of an account, and then compares what it has added up. */
export type Audit = (books: Books, compare: Compare) => { seeOrder(order: Order): void; finish(): Promise<void> };

/** Running sums by key. */
export class Tally {
  private readonly sums = new Map<string, number>();

  add(key: string, amount: number): void {
    this.sums.set(key, this.of(key) + amount);
  }

  of(key: string): number {
    return this.sums.get(key) ?? 0;
  }
}
