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
