import type { Party } from '@direct-sales/contract';
import { Conflict } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { countRows } from '../../db/count';
import { settleBookings, settleCredit } from '../credits/automatic';
import { loadPartyEntries } from '../credits/ledger';
import { hasUntoldChange, tellOfCancellation, tellOfReturn, withdrawAll } from './notices';
import { assertOpen, isOpen, loadBookings, loadParty, storeParty, type PartyRecord } from './party-rows';
import { describeParty } from './reading';

/** The reward that a party earns the hosts of the one that it was booked from. */
export async function settleBookedFrom(tx: Transaction, { bookedFromId }: PartyRecord): Promise<void> {
  if (bookedFromId) await settleBookings(tx, await loadParty(tx, bookedFromId, { evenIfDeleted: true }));
}

/** Stores a party's new stage, and makes credit and owed items follow whether it is completed. */
async function enterStage(tx: Transaction, party: PartyRecord, cause: string): Promise<PartyRecord> {
  await settleCredit(tx, await storeParty(tx, party), cause);
  await settleBookedFrom(tx, party);
  const completed = party.completedAt !== null;
  const orderIds = tx.select('orders').select('id').where('partyId', '=', party.id);
  const claims = tx.update('claims').where('orderId', 'in', orderIds).where('dropship', '=', 0);
  await claims.set({ tag: completed ? 'partyOwed' : 'customerOrder' }).execute();
  if (!completed) await tx.delete('owedItems').where('partyId', '=', party.id).where('fulfilled', '=', 1).execute();
  return party;
}

export async function startParty(tx: Transaction, id: string): Promise<Party> {
  const party = await loadParty(tx, id);
  assertOpen(party, 'it cannot be started');
  return describeParty(tx, await storeParty(tx, { ...party, startedEarly: 1 }));
}

export async function completeParty(tx: Transaction, id: string): Promise<Party> {
  const party = await loadParty(tx, id);
  if (party.completedAt !== null) return describeParty(tx, party);
  assertOpen(party, 'it cannot be completed');
  await withdrawAll(tx, party);
  return describeParty(tx, await enterStage(tx, { ...party, completedAt: tx.now }, 'Party completed'));
}

async function callOff(tx: Transaction, before: PartyRecord): Promise<PartyRecord> {
  if (before.cancelledAt !== null) return before;
  const changeUntold = Number(await hasUntoldChange(tx, before));
  const party = { ...before, completedAt: null, cancelledAt: tx.now, changeUntold };
  await enterStage(tx, party, 'Party called off');
  if (isOpen(before)) await tellOfCancellation(tx, party);
  return party;
}

export async function cancelParty(tx: Transaction, id: string): Promise<Party> {
  return describeParty(tx, await callOff(tx, await loadParty(tx, id)));
}

export async function reopenParty(tx: Transaction, id: string): Promise<Party> {
  const before = await loadParty(tx, id);
  if (isOpen(before)) return describeParty(tx, before);
  const party = { ...before, completedAt: null, cancelledAt: null, changeUntold: 0 };
  await enterStage(tx, party, 'Party reopened');
  if (before.cancelledAt !== null) await tellOfReturn(tx, party, Boolean(before.changeUntold));
  return describeParty(tx, party);
}

export async function deleteParty(tx: Transaction, id: string): Promise<void> {
  const party = await loadParty(tx, id);
  const orders = await countRows(tx.select('orders').where('partyId', '=', id).where('status', '!=', 'cancelled'));
  const booked = (await loadBookings(tx, id)).some(({ deleted }) => !deleted);
  if (orders > 0 || booked || (await loadPartyEntries(tx, id)).length > 0) {
    throw new Conflict('partyInUse', 'This party has orders, bookings or credit, so it stays. Call it off instead.');
  }
  await storeParty(tx, { ...(await callOff(tx, party)), deleted: 1 });
}
