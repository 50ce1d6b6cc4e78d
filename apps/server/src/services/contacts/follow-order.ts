import { isSold } from '@direct-sales/domain';
import type { OrderFollower } from '../orders/follower';
import { OPEN_STATUSES } from '../orders/order-rows';

/** A lead who buys becomes a customer. One who was deleted comes back if a late sale or a bounced check leaves her owing. */
export const followContact: OrderFollower = async (tx, before, after, { late, contact: loaded }) => {
  if (!after.contactId) return;
  const contact = tx.update('contacts').where('id', '=', after.contactId);
  const mayBeGone = late || (before !== null && !OPEN_STATUSES.includes(before.status));
  if (mayBeGone && after.balanceCents > 0) await contact.set({ deletedAt: null }).execute();
  const knew = before !== null && isSold(before) && before.contactId === after.contactId;
  const mayBeLead = !loaded || loaded.status === 'lead';
  if (isSold(after) && !knew && mayBeLead)
    await contact.set({ status: 'customer' }).where('status', '=', 'lead').execute();
};
