import { saleChange } from '@direct-sales/domain';
import type { OrderFollower } from '../orders/follower';

export const followLink: OrderFollower = async (tx, before, after) => {
  if (!after.linkId) return;
  const { orders, goodsCents } = saleChange(before, after);
  if (orders === 0 && goodsCents === 0) return;
  await tx
    .update('links')
    .set((eb) => ({ salesCount: eb('salesCount', '+', orders), revenueCents: eb('revenueCents', '+', goodsCents) }))
    .where('id', '=', after.linkId)
    .execute();
};
