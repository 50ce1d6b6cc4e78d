import { creditInUse, isNothing, isSold, saleFigures, undoesReturn, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { settleCredit } from '../credits/automatic';
import type { OrderFollower } from '../orders/follower';
import { partyTerms } from './order-terms';
import { recordOwed } from './owed-items';
import { loadParty, type PartyRecord } from './party-rows';

function causeOf(before: Order | null, after: Order, orders: number): string {
  const order = `#${after.number}`;
  if (before && before.partyId !== after.partyId) return `Order ${order} moved`;
  if (before && undoesReturn(before, after)) return `Return on order ${order} undone`;
  if (orders === 0) return `Return on order ${order}`;
  if (orders > 0) return `Order ${order} paid`;
  return after.status === 'cancelled' ? `Order ${order} cancelled` : `Payment on order ${order} voided`;
}

/**
 * Whether an order counts in a party's sales. Rewards earn no rewards: one on which a host of
 * a completed party spends hers is left out. That is settled as it is paid, and remembered while it stays paid.
 */
async function countsFor(tx: Transaction, party: PartyRecord, was: Order | null, now: Order | null): Promise<boolean> {
  if (was) {
    const counted = (await tx.find('rewardOrders', 'orderId', [was.id])).length === 0;
    if (!counted && !now) await tx.delete('rewardOrders').where('orderId', '=', was.id).execute();
    return counted;
  }
  const byHost = party.completedAt !== null && party.hostIds.includes(now?.contactId ?? '');
  if (!now || !byHost || isNothing(creditInUse(now))) return true;
  await tx.insert('rewardOrders', [{ orderId: now.id }]);
  return false;
}

async function follow(tx: Transaction, partyId: string, before: Order | null, after: Order): Promise<void> {
  const [was = null, now = null] = [before, after].map((order) =>
    order?.partyId === partyId && isSold(order) ? order : null,
  );
  const joined = after.partyId === partyId && before?.partyId !== partyId;
  if (!joined && !was && !now) return;

  const party = await loadParty(tx, partyId, { evenIfDeleted: true });
  const counts = await countsFor(tx, party, was, now);
  const [from, to] = [saleFigures(counts ? was : null), saleFigures(counts ? now : null)];
  const orders = to.orders - from.orders;
  if (to.goodsCents !== from.goodsCents || orders !== 0 || party.deleted) {
    // A deleted party shows again, as called off, so that no order is out of sight.
    const salesCents = party.salesCents + to.goodsCents - from.goodsCents;
    const sales = { salesCents, paidOrders: party.paidOrders + orders, deleted: 0 };
    await tx.update('parties').set(sales).where('id', '=', partyId).execute();
    if (party.completedAt !== null)
      await settleCredit(tx, { ...party, ...sales }, causeOf(before, after, orders), after.id);
  }
  if (was ?? now) await recordOwed(tx, party, after.id, now);
}

/** Keeps a party's sales and owed items in step with its orders and, once it is completed, its hosts' credit too. */
export const followParty: OrderFollower = async (tx, before, after) => {
  for (const partyId of new Set([before?.partyId, after.partyId]))
    if (partyId) await follow(tx, partyId, before, after);
  if (!before || before.partyId === after.partyId) return;
  const completed = after.partyId !== null && (await partyTerms(tx, after.partyId)).completed;
  const claims = tx.update('claims').where('orderId', '=', after.id).where('dropship', '=', 0);
  await claims.set({ tag: completed ? 'partyOwed' : 'customerOrder' }).execute();
};
