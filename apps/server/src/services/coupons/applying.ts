import { chooseCoupon, countOf, couponObstacle, couponsInUse, dayOf, isRequest, termsOf } from '@direct-sales/domain';
import type { Coupon, CouponEntry, CouponTerms, Order, OrderKind } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { Tally, type Audit } from '../check/audit';
import { notify } from '../notifications/notifications';
import type { LateSale, OrderFollower } from '../orders/follower';
import { findCoupons } from './coupons';

function entryOf(code: string, chosen: Coupon | string): CouponEntry {
  if (typeof chosen === 'string') return { code, couponId: null, terms: null, problem: chosen };
  return { code, couponId: chosen.id, terms: termsOf(chosen), problem: null };
}

/** Codes that a cart is known to have, for pricing to look up. */
export function carriedCoupons(codes: readonly string[]): CouponEntry[] {
  return codes.map((code) => ({ code, couponId: null, terms: null, problem: null }));
}

/** For each code, the coupon that this kind of order can use today, or why it cannot. */
export async function resolveCoupons(books: Books, codes: readonly string[], kind: OrderKind): Promise<CouponEntry[]> {
  const known = await findCoupons(books, codes);
  return codes.map((code) => entryOf(code, chooseCoupon(code, known, kind, books.today)));
}

/** The coupons of a sale that has already happened: on the terms that she gave, whatever has become of them since. */
export async function honorCoupons(
  books: Books,
  codes: readonly string[],
  given: readonly CouponTerms[],
  late: LateSale,
): Promise<CouponEntry[]> {
  const known = await findCoupons(books, codes);
  const day = dayOf(late.at, books.account.settings.timeZone);
  return codes.map((code) => {
    const coupon = known.find((each) => each.code === code && each.owner === 'consultant');
    const terms = given.find((each) => each.code === code) ?? coupon;
    if (!terms) return entryOf(code, chooseCoupon(code, known, 'customer', day));
    const obstacle = coupon ? couponObstacle(coupon, 'customer', day) : `${code} has been deleted.`;
    if (obstacle) late.notices.push(`${obstacle} It still counts on this sale.`);
    return { code, couponId: coupon?.id ?? null, terms: termsOf(terms), problem: null };
  });
}

/** A request is priced before it takes its use, which can then be one too many. */
async function tellOfOveruse(tx: Transaction, { number, coupons, couponIds }: Order): Promise<void> {
  const codes = coupons.map(({ code }) => code);
  for (const { id, code, uses, maxUses } of await findCoupons(tx, codes)) {
    if (!couponIds.includes(id) || maxUses === null || uses <= maxUses) continue;
    const over = `${code} was good for ${countOf(maxUses, 'order')}, and is now on ${uses}.`;
    await notify(tx, 'couponOverused', id, `${over} Order #${number} keeps its price.`);
  }
}

/** Counts a coupon's uses. Pricing keeps a used-up coupon off an order, so this never refuses one. */
export const followCoupons: OrderFollower = async (tx, before, after) => {
  const [was, now] = [couponsInUse(before), couponsInUse(after)];
  for (const id of new Set([...was, ...now])) {
    const change = Number(now.includes(id)) - Number(was.includes(id));
    if (change === 0) continue;
    const coupon = tx.update('coupons').where('id', '=', id);
    await coupon.set((eb) => ({ uses: eb('uses', '+', change) })).execute();
  }
  if (before && isRequest(before) && now.length > 0) await tellOfOveruse(tx, after);
};

export const auditCoupons: Audit = (books, compare) => {
  const uses = new Tally();
  return {
    seeOrder(order) {
      for (const id of couponsInUse(order)) uses.add(id, 1);
    },
    async finish() {
      for (const coupon of await books.select('coupons').select(['id', 'code', 'uses']).execute()) {
        compare(`Coupon ${coupon.code}: its uses`, coupon.uses, uses.of(coupon.id));
      }
    },
  };
};
