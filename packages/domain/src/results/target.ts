import { sumOf } from '../money';
import type { Order } from '../orders/model';

/** What a wholesale order or the cart counts toward her target: the company's products after coupons, without tax or shipping. */
export function towardTarget({ lines }: Pick<Order, 'lines'>): number {
  return sumOf(lines, (line) => (line.source === 'corporate' ? line.netCents : 0));
}
