import type { Layout } from './layout';

const LEAST = '(min|minimum|required)';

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
      minSpend: [
        `${LEAST}( (order|purchase|spend|cart|subtotal|amount|total|value|requirements?)){0,3}`,
        '(order|purchase|spend|cart) (min|minimum|threshold)|(on )?orders? (over|above|of)|spend( at least)?|threshold',
      ],
      maxUses: [
        '(most|max|maximum) (uses|usage|redemptions)|(usage|use|redemption) limit( total)?|uses( allowed)?|limit',
      ],
      conditions: [
        'conditions?|terms( and conditions| conditions)?|restrictions?|requirements?|fine print|exclusions?',
        `(${LEAST}|max|maximum) .+|exclude.* (products?|skus?|items?|categories)( ids?)?|((product )?categories|category)`,
      ],
      description: ['description|notes?|details|comments?|offer|name|title'],
      startsAt: ['first day|starts?( date| at| on)?|(valid )?from|begins?'],
      endsAt: ['last day|ends?( date| at| on)?|(expires?|expiry|expiration)( date| on)?|(valid )?(to|until|through)'],
      active: ['active|enabled|status'],
    },
    several: ['value', 'conditions', 'description'],
  },
];
