import { z } from 'zod';
import { describeDay } from './calendar';
import { countOf } from './text';

export const reductionTypeSchema = z.enum(['amount', 'percent']);
export const couponScopeSchema = z.enum(['product', 'cart', 'bogo']);
export const couponOwnerSchema = z.enum(['consultant', 'corporate']);

export const couponSchema = z
  .object({
    id: z.string(),
    owner: couponOwnerSchema,
    code: z.string(),
    scope: couponScopeSchema,
    productIds: z.array(z.string()),
    type: reductionTypeSchema,
    value: z.number(),
    minSpendCents: z.int().nullable().describe('Of goods, after line discounts'),
    maxUses: z.int().nullable(),
    uses: z.int().describe('The frozen orders that it applies to'),
    startsAt: z.iso.date().nullable(),
    endsAt: z.iso.date().nullable(),
    active: z.boolean(),
    shared: z.boolean().describe('From the operator, so that no account can change it'),
  })
  .meta({ id: 'Coupon' });
export type Coupon = z.infer<typeof couponSchema>;

/** All that the calculator needs of a coupon, and so what an order keeps of it. */
export const couponTermsSchema = couponSchema
  .pick({ code: true, scope: true, productIds: true, type: true, value: true })
  .extend({ owner: couponOwnerSchema.optional(), minSpendCents: z.int().nullish() });
export type CouponTerms = z.infer<typeof couponTermsSchema>;

export function termsOf({ code, scope, productIds, type, value, owner, minSpendCents }: CouponTerms): CouponTerms {
  return { code, scope, productIds, type, value, owner, minSpendCents };
}

export const isUsedUp = ({ uses, maxUses }: Coupon): boolean => maxUses !== null && uses >= maxUses;

/** Why a coupon cannot be used on this kind of order today, or null if it can. */
export function couponObstacle(coupon: Coupon, kind: 'customer' | 'wholesale', today: string): string | null {
  const { code, owner, startsAt, endsAt, maxUses } = coupon;
  if (owner === 'corporate' && kind === 'customer') return `${code} is a corporate coupon, for wholesale orders.`;
  if (owner === 'consultant' && kind === 'wholesale') return `${code} is your own coupon, for customer orders.`;
  if (!coupon.active) return `${code} is switched off.`;
  if (startsAt && today < startsAt) return `${code} starts on ${describeDay(startsAt)}.`;
  if (endsAt && today > endsAt) return `${code} ended on ${describeDay(endsAt)}.`;
  if (isUsedUp(coupon)) return `${code} is used up: it was good for ${countOf(maxUses ?? 0, 'order')}.`;
  return null;
}

/** The coupon that a code stands for on this kind of order today, hers before a shared one, or why there is none. */
export function chooseCoupon(
  code: string,
  known: readonly Coupon[],
  kind: 'customer' | 'wholesale',
  today: string,
): Coupon | string {
  const candidates = known.filter((each) => each.code === code).sort((a, b) => Number(a.shared) - Number(b.shared));
  const obstacles = candidates.map((coupon) => couponObstacle(coupon, kind, today));
  return candidates[obstacles.indexOf(null)] ?? obstacles[0] ?? `There is no coupon with the code ${code}.`;
}
