import type { ProductSource } from '../catalog';
import type { CouponTerms } from '../coupons';
import { allocate, formatMoney, percentOf, sumOf } from '../money';
import type { Discount } from './model';

export interface CouponOutcome {
  code: string;
  savedCents: number;
  /** Why the coupon did not apply. */
  problem: string | null;
}

/** A line after its own discount. Coupons add what they save to `couponCents`. */
export interface CouponTarget {
  productId: string;
  source?: ProductSource;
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

/** The company's coupons are for the company's goods. */
function isFor({ owner }: CouponTerms, line: CouponTarget): boolean {
  return owner !== 'corporate' || line.source === 'corporate';
}

function shortOfSpend(coupon: CouponTerms, lines: CouponTarget[]): string | null {
  if (!coupon.minSpendCents) return null;
  const spentCents = sumOf(lines, (line) => (isFor(coupon, line) ? line.totalCents : 0));
  if (spentCents >= coupon.minSpendCents) return null;
  return `needs an order of ${formatMoney(coupon.minSpendCents)} or more: add ${formatMoney(coupon.minSpendCents - spentCents)}`;
}

const SCOPES_IN_TURN = ['bogo', 'product', 'cart'] as const;

/** Applies BOGO, then product, then cart coupons, and says what came of each in that order. */
export function applyCoupons(lines: CouponTarget[], coupons: readonly CouponTerms[]): CouponOutcome[] {
  if (coupons.length === 0) return [];
  const runs = lines.flatMap(runsOf);
  const qualifying = (coupon: CouponTerms): Run[] => {
    const listed = new Set(coupon.productIds);
    const isListed = (line: CouponTarget): boolean => listed.size === 0 || listed.has(line.productId);
    return runs.filter(({ line, units, unitCents }) => units * unitCents > 0 && isListed(line) && isFor(coupon, line));
  };
  let hasCartCoupon = false;

  /** Each gives what the coupon saves, or why it cannot apply. */
  const apply: Record<CouponTerms['scope'], (coupon: CouponTerms) => number | string> = {
    bogo(coupon) {
      const free = qualifying(coupon);
      const hasPair = sumOf(free, (run) => run.units) >= 2;
      return hasPair ? applyBogo(free) : 'needs two qualifying items that have no other coupon';
    },
    product(coupon) {
      const free = qualifying(coupon);
      return free.length > 0 ? applyProductCoupon(coupon, free) : 'needs a qualifying item that has no other coupon';
    },
    cart(coupon) {
      if (hasCartCoupon) return 'cannot be added: an order takes one whole-cart coupon or discount';
      const open = lines.filter((line) => isFor(coupon, line) && line.totalCents > line.couponCents);
      if (open.length === 0) return 'has nothing to apply to';
      hasCartCoupon = true;
      return applyToSum(coupon, new Map(open.map((line) => [line, line.totalCents - line.couponCents])));
    },
  };
  return SCOPES_IN_TURN.flatMap((scope) => coupons.filter((coupon) => coupon.scope === scope)).map((coupon) => {
    const { code } = coupon;
    const result = shortOfSpend(coupon, lines) ?? apply[coupon.scope](coupon);
    return typeof result === 'number'
      ? { code, savedCents: result, problem: null }
      : { code, savedCents: 0, problem: `${code} ${result}.` };
  });
}
