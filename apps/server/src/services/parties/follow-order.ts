import { isSold, saleChange, type Order } from '@direct-sales/domain';
import { settleCredit } from '../credits/automatic';
import type { OrderFollower } from '../orders/follower';
import { recordOwed } from './owed-items';
import { loadParty, storeParty } from './party-rows';

function causeOf({ number, status }: Order, orders: number): string {
  if (orders === 0) return `Return on order #${number}`;
  if (orders > 0) return `Order #${number} paid`;
  return status === 'cancelled' ? `Order #${number} cancelled` : `Payment on order #${number} voided`;
}

/** Keeps a party's sales and owed items in step with its orders and, once it is completed, its hosts' credit too. */
export const followParty: OrderFollower = async (tx, before, after) => {
  if (!after.partyId) return;
  const joined = after.partyId !== before?.partyId;
  const selling = isSold(after) || (before !== null && isSold(before));
  if (!joined && !selling) return;

  const party = await loadParty(tx, after.partyId, { evenIfDeleted: true });
  const { goodsCents, orders } = saleChange(before, after);
  if (goodsCents !== 0 || orders !== 0 || party.deleted) {
    // An order brings a deleted party back, so that no sale is out of sight.
    const sales = { salesCents: party.salesCents + goodsCents, paidOrders: party.paidOrders + orders, deleted: 0 };
    await settleCredit(tx, await storeParty(tx, { ...party, ...sales }), causeOf(after, orders), after.id);
  }
  if (selling) await recordOwed(tx, party, after);
};
