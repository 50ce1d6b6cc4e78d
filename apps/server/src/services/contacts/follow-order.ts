import { saleChange } from '@direct-sales/domain';
import type { OrderFollower } from '../orders/follower';

/** A lead who buys becomes a customer. */
export const followContact: OrderFollower = async (tx, before, after) => {
  if (!after.contactId || saleChange(before, after).orders <= 0) return;
  const contact = tx.update('contacts').set({ status: 'customer' }).where('id', '=', after.contactId);
  await contact.where('status', '=', 'lead').execute();
};
