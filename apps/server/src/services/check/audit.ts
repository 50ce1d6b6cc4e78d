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

  /** The total of the sums above zero, and of those below it. Both are positive. */
  bySign(): { above: number; below: number } {
    const sides = { above: 0, below: 0 };
    for (const sum of this.sums.values()) sides[sum > 0 ? 'above' : 'below'] += Math.abs(sum);
    return sides;
  }

  /** The keys whose sum is above zero, the largest first. */
  ranked(): string[] {
    const positive = [...this.sums].filter(([, sum]) => sum > 0);
    return positive.sort(([a, first], [b, second]) => second - first || (a < b ? -1 : 1)).map(([key]) => key);
  }
}
