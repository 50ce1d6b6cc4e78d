import { dayOf, latestDeliveryOf } from '@direct-sales/domain';
import type { OrderFollower } from '../orders/follower';

/** Follow-ups are counted from a delivery, and go when it is undone or wholly returned. */
export const followDeliveries: OrderFollower = async (tx, before, after) => {
  const { id: orderId, contactId } = after;
  const [was, at] = [before?.contactId ? latestDeliveryOf(before) : null, contactId && latestDeliveryOf(after)];
  if (contactId && at && (at !== was || contactId !== before?.contactId)) {
    const day = dayOf(Date.parse(at), tx.account.settings.timeZone);
    await tx.upsert('deliveryDays', ['orderId'], [{ orderId, contactId, day }]);
  } else if (was && !at) await tx.delete('deliveryDays').where('orderId', '=', orderId).execute();
};
