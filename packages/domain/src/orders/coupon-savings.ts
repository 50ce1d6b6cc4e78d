import type { Coupon } from '../coupons';
import { allocate, percentOf, sumOf } from '../money';
import type { Discount } from './model';

export type CouponTerms = Pick<Coupon, 'code' | 'scope' | 'productIds' | 'type' | 'value'>;

export interface CouponOutcome {
  code: string;
  savedCents: number;
  /** Why the coupon did not apply. */
  problem: string | null;
}

/** A line after its own discount. Coupons add what they save to `couponCents`. */
export interface CouponTarget {
  productId: string;
  qty: number;
  totalCents: number;
  couponCents: number;
}

/** Units of one line at one price that no coupon has taken yet. A line can hold a million, so they stay in runs. */
interface Run {
  line: CouponTarget;
  unitCents: number;
  units: number;
}

export function reductionOf(cents: number, { type, value }: Discount): number {
  return type === 'percent' ? percentOf(cents, value) : Math.min(value, cents);
}

function runsOf(line: CouponTarget): Run[] {
  const unitCents = Math.floor(line.totalCents / line.qty);
  const oddCents = line.totalCents % line.qty;
  return [
    { line, unitCents: unitCents + 1, units: oddCents },
    { line, unitCents, units: line.qty - oddCents },
  ];
}

function share(savedCents: number, lines: CouponTarget[], weights: number[]): number {
  const parts = allocate(savedCents, weights);
  lines.forEach((line, index) => (line.couponCents += parts[index] ?? 0));
  return savedCents;
}

/** Ties go by product, so that the order of the lines cannot change which unit is left for the next coupon. */
function dearestFirst(a: Run, b: Run): number {
  return b.unitCents - a.unitCents || (a.line.productId < b.line.productId ? -1 : 1);
}

function applyBogo(runs: Run[]): number {
  let savedCents = 0;
  let unpaired: Run | null = null;
  for (const run of runs.sort(dearestFirst)) {
    if (unpaired) {
      savedCents += share(run.unitCents, [unpaired.line, run.line], [unpaired.unitCents, run.unitCents]);
      unpaired.units -= 1;
      run.units -= 1;
    }
    const pairs = Math.floor(run.units / 2);
    run.line.couponCents += pairs * run.unitCents;
    savedCents += pairs * run.unitCents;
    run.units -= 2 * pairs;
    unpaired = run.units > 0 ? run : null;
  }
  return savedCents;
}

function applyToSum(coupon: CouponTerms, cents: Map<CouponTarget, number>): number {
  const weights = [...cents.values()];
  const base = sumOf(weights, (weight) => weight);
  return share(reductionOf(base, coupon), [...cents.keys()], weights);
}

function applyProductCoupon(coupon: CouponTerms, runs: Run[]): number {
  const cents = new Map<CouponTarget, number>();
  for (const run of runs) {
    cents.set(run.line, (cents.get(run.line) ?? 0) + run.units * run.unitCents);
    run.units = 0;
  }
  return applyToSum(coupon, cents);
}

/** Applies BOGO, then product, then cart coupons, and says what came of each in that order. */
export function applyCoupons(lines: CouponTarget[], coupons: readonly CouponTerms[]): CouponOutcome[] {
  const runs = coupons.length > 0 ? lines.flatMap(runsOf) : [];
  const qualifying = ({ productIds }: CouponTerms): Run[] => {
    const listed = new Set(productIds);
    return runs.filter((run) => run.units * run.unitCents > 0 && (listed.size === 0 || listed.has(run.line.productId)));
  };
  const outcomes: CouponOutcome[] = [];
  const saves = ({ code }: CouponTerms, savedCents: number) => outcomes.push({ code, savedCents, problem: null });
  const fails = ({ code }: CouponTerms, why: string) =>
    outcomes.push({ code, savedCents: 0, problem: `${code} ${why}.` });

  for (const coupon of coupons.filter(({ scope }) => scope === 'bogo')) {
    const free = qualifying(coupon);
    if (sumOf(free, (run) => run.units) < 2) fails(coupon, 'needs two qualifying items that have no other coupon');
    else saves(coupon, applyBogo(free));
  }
  for (const coupon of coupons.filter(({ scope }) => scope === 'product')) {
    const free = qualifying(coupon);
    if (free.length === 0) fails(coupon, 'needs a qualifying item that has no other coupon');
    else saves(coupon, applyProductCoupon(coupon, free));
  }
  coupons
    .filter(({ scope }) => scope === 'cart')
    .forEach((coupon, index) => {
      const cents = new Map(lines.map((line) => [line, line.totalCents - line.couponCents]));
      if (index > 0) fails(coupon, 'cannot be added: an order takes one whole-cart coupon');
      else if (![...cents.values()].some((left) => left > 0)) fails(coupon, 'has nothing to apply to');
      else saves(coupon, applyToSum(coupon, cents));
    });
  return outcomes;
}
