import { isSold } from '@direct-sales/domain';
import type { OrderFollower } from '../orders/follower';

/** A lead who buys becomes a customer. One who was deleted comes back if a late sale leaves her owing. */
export const followContact: OrderFollower = async (tx, before, after, { late }) => {
  if (!after.contactId) return;
  const contact = tx.update('contacts').where('id', '=', after.contactId);
  if (late && after.balanceCents > 0) await contact.set({ deletedAt: null }).execute();
  const knew = before !== null && isSold(before) && before.contactId === after.contactId;
  if (isSold(after) && !knew) await contact.set({ status: 'customer' }).where('status', '=', 'lead').execute();
};
