import { takeCash } from '@direct-sales/domain';

/** The next of `shares` even shares of what is left. The first shares take the odd cents. */
export function nextShare(leftCents: number, shares: number): number {
  return Math.ceil(leftCents / shares);
}

const BILL_CENTS = [500, 1000, 2000, 5000, 10_000];

/** The round sums that a customer is likely to hand over for an amount. */
export function likelyCash(dueCents: number): number[] {
  const sums = BILL_CENTS.map((bill) => Math.ceil(dueCents / bill) * bill).filter((sum) => sum > dueCents);
  return [...new Set(sums)].sort((a, b) => a - b).slice(0, 3);
}

/**
 * What is recorded of cash, and the change due, while a share of `leftCents` is asked for. Whole dollars are bills
 * handed over for the share. All that is left, or any other sum with cents, is what she means to record.
 */
export function readCash(cents: number, shareCents: number, leftCents: number): ReturnType<typeof takeCash> {
  return takeCash(cents, cents === leftCents || cents % 100 !== 0 ? leftCents : shareCents);
}
