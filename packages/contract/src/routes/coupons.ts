import {
  cleanCouponCode,
  couponOwnerSchema,
  couponSchema,
  couponScopeSchema,
  reductionTypeSchema,
} from '@direct-sales/domain';
import { z } from 'zod';
import { amountField, checkReduction, dateField, idField, qtyField, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

const couponFields = z.object({
  owner: couponOwnerSchema.optional().describe('`corporate` for one from her company’s flyer'),
  code: requiredText(40, 'Enter a code.').overwrite(cleanCouponCode),
  scope: couponScopeSchema,
  type: reductionTypeSchema.optional(),
  value: z.number('Enter what it takes off.').optional(),
  productIds: z.array(idField).max(500).optional(),
  minSpendCents: amountField.nullish(),
  maxUses: qtyField.nullish(),
  startsAt: dateField.nullish(),
  endsAt: dateField.nullish(),
  active: z.boolean().optional(),
});

export const couponInputSchema = couponFields.superRefine((coupon, context) => {
  const problem = (field: string, message: string) => context.addIssue({ code: 'custom', path: [field], message });
  if (coupon.scope !== 'bogo') {
    if (coupon.type) checkReduction(coupon, context);
    else problem('type', 'Choose an amount or a percentage.');
  }
  if (coupon.scope === 'product' && !coupon.productIds?.length) problem('productIds', 'Choose at least one product.');
  if (coupon.startsAt && coupon.endsAt && coupon.endsAt < coupon.startsAt) {
    problem('endsAt', 'The last day cannot come before the first.');
  }
});
export type CouponInput = z.output<typeof couponInputSchema>;

export const couponRoutes = defineRoutes({
  listCoupons: {
    method: 'GET',
    path: '/coupons',
    summary: 'Her coupons and the corporate ones, by code',
    query: pageQuery.extend({ owner: couponOwnerSchema.optional() }),
    response: pageOf(couponSchema),
  },
  getCoupon: { method: 'GET', path: '/coupons/:id', summary: 'One coupon', response: couponSchema },
  createCoupon: {
    method: 'POST',
    path: '/coupons',
    summary: 'Add a coupon',
    body: couponInputSchema,
    response: couponSchema,
  },
  updateCoupon: {
    method: 'PATCH',
    path: '/coupons/:id',
    summary: 'Change a coupon that she entered',
    body: couponFields.partial(),
    response: couponSchema,
  },
  deleteCoupon: { method: 'DELETE', path: '/coupons/:id', summary: 'Delete a coupon. Frozen orders keep its saving' },
});
