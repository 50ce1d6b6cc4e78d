import { couponObstacle, type Coupon, type Order } from '@direct-sales/domain';

const MOST_SUGGESTIONS = 4;

interface Wanted {
  /** What she has typed of a code so far. */
  typed: string;
  /** The codes that are on the cart already. */
  entered: readonly string[];
  kind: Order['kind'];
  today: string;
}

/** The first few coupons that this kind of order could still take today. */
export function suggestCoupons(coupons: readonly Coupon[], { typed, entered, kind, today }: Wanted): Coupon[] {
  return coupons
    .filter(({ code }) => code.includes(typed) && !entered.includes(code))
    .filter((coupon) => !couponObstacle(coupon, kind, today))
    .slice(0, MOST_SUGGESTIONS);
}
