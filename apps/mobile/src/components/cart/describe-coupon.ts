import { countOf, formatMoney, type Coupon } from '@direct-sales/domain';

/** `10% off the whole cart`, `Buy one, get one free on 2 products`. */
function describeSaving({ scope, type, value, productIds }: Coupon): string {
  const products = countOf(productIds.length, 'product');
  if (scope === 'bogo') return `Buy one, get one free${productIds.length > 0 ? ` on ${products}` : ''}`;
  return `${type === 'percent' ? `${value}%` : formatMoney(value)} off ${scope === 'cart' ? 'the whole cart' : products}`;
}

/** `$5.00 off the whole cart, with $40.00 spent`. */
export function describeCoupon(coupon: Coupon): string {
  return describeSaving(coupon) + (coupon.minSpendCents ? `, with ${formatMoney(coupon.minSpendCents)} spent` : '');
}
