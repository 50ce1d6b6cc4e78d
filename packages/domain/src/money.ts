export function sumOf<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}

/** `amount × numerator ÷ denominator` for non-negative integers, rounded half-up. The one rounding function. */
export function scale(amount: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor));
}

/** A percentage with up to three decimals, taken in integers. */
export function percentOf(cents: number, percent: number): number {
  return scale(cents, Math.round(percent * 1000), 100_000);
}

/** Shares `cents` in proportion to the weights by largest remainder, so that the parts add up to the whole. */
export function allocate(cents: number, weights: readonly number[]): number[] {
  const whole = BigInt(sumOf(weights, (weight) => weight));
  if (cents === 0 || whole === 0n) return weights.map(() => 0);

  const parts = weights.map((weight) => {
    const exact = BigInt(cents) * BigInt(weight);
    return { cents: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const leftover = cents - sumOf(parts, (part) => part.cents);
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, leftover)) part.cents += 1;
  return parts.map((part) => part.cents);
}

/** What the first `units` of `qty` units carry of `cents`, when the first units take the odd cents. */
export function shareOfUnits(cents: number, qty: number, units: number): number {
  return Math.floor(cents / qty) * units + Math.min(cents % qty, units);
}

/** `3850` as `38.50`: the form that a field or a spreadsheet cell holds. */
export function formatDecimal(cents: number): string {
  const size = Math.abs(cents);
  return `${cents < 0 ? '-' : ''}${Math.floor(size / 100)}.${String(size % 100).padStart(2, '0')}`;
}

/** `-125000` as `−$1,250.00`. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '−' : ''}$${formatDecimal(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}
