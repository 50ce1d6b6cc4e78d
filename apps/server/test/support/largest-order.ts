import { MAX_ORDER_LINES, MAX_ORDER_PARTS } from '@direct-sales/domain';
import type { Shop } from './shop';

/** As many lines and bundle items as an order can have, each with the longest name, in several scripts. */
export async function largestCart(shop: Shop) {
  const name = (index: number) => `${index} Rose cream 玫瑰 장미 गुलाब `.repeat(10).slice(0, 200);
  const components = [];
  for (let index = 0; index < MAX_ORDER_PARTS / MAX_ORDER_LINES; index++) {
    components.push({ productId: await shop.product({ name: name(index), qty: MAX_ORDER_LINES }), qty: 1 });
  }
  const productId = await shop.product({ name: name(99), source: 'bundle', components });
  return Array.from({ length: MAX_ORDER_LINES }, () => ({ productId, qty: 1 }));
}
