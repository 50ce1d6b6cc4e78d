import type { Layout } from './layout';

export const COUPON_LAYOUTS: Layout[] = [
  {
    name: null,
    marks: [],
    columns: {
      code: ['((coupon|promo|promotion|discount|offer) )?code', 'coupon|promo'],
      value: ['(discount )?(value|amount|percent|percentage)( off)?|discount|off|savings?'],
      type: ['((discount|coupon|value) )?type|kind'],
      scope: ['scope'],
      skus: ['((product|item) )?skus?|products?( ids?)?|items?( no)?', 'applies to'],
      startsAt: ['first day|starts?( date| at| on)?|(valid )?from|begins?'],
      endsAt: ['last day|ends?( date| at| on)?|(expires?|expiry|expiration)( date| on)?|(valid )?(to|until|through)'],
      active: ['active|enabled|status'],
    },
    several: ['value'],
  },
];
