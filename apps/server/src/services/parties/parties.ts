import type { Party, PartyInput } from '@direct-sales/contract';
import { Conflict } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { countRows } from '../../db/count';
import { found } from '../../errors';
import { newId, newSecret } from '../../ids';
import { settleCredit } from '../credits/automatic';
import { saveDefaultRule } from '../credits/default-rule';
import { loadPartyEntries } from '../credits/ledger';
import { loadParty, storeParty, type PartyRecord } from './party-rows';
import { describeParty, findHosts } from './reading';
import { forgetReminders, withdrawReminders } from './reminders';

async function appointHosts(tx: Transaction, hostIds: string[]): Promise<void> {
  if (hostIds.length === 0) return;
  const hosts = await findHosts(tx, hostIds);
  for (const id of hostIds) found(hosts.get(id), 'host');
  await tx.update('contacts').set({ status: 'host' }).where('id', 'in', hostIds).execute();
}

export async function createParty(tx: Transaction, input: PartyInput): Promise<Party> {
  const { saveAsDefault, startsAt, location = null, onlineUrl = null, ...entered } = input;
  await appointHosts(tx, input.hostIds);
  if (saveAsDefault) await saveDefaultRule(tx, input.creditRule);
  const party = await storeParty(tx, {
    ...{ ...entered, location, onlineUrl, startsAt: Date.parse(startsAt) },
    ...{
      id: newId(),
      token: newSecret(12),
      startedEarly: 0,
      completedAt: null,
      deleted: 0,
      salesCents: 0,
      paidOrders: 0,
    },
  });
  return describeParty(tx, party);
}

/** What a reminder tells the guests. */
const ANNOUNCED = ['type', 'startsAt', 'location', 'onlineUrl'] as const;

export async function updateParty(tx: Transaction, id: string, change: Partial<PartyInput>): Promise<Party> {
  const before = await loadParty(tx, id);
  const { saveAsDefault, startsAt, ...entered } = change;
  const party: PartyRecord = { ...before, ...entered, startsAt: startsAt ? Date.parse(startsAt) : before.startsAt };
  if (party.startsAt !== before.startsAt) party.startedEarly = 0;

  await appointHosts(
    tx,
    party.hostIds.filter((hostId) => !before.hostIds.includes(hostId)),
  );
  if (saveAsDefault) await saveDefaultRule(tx, party.creditRule);
  if (ANNOUNCED.some((field) => party[field] !== before[field])) await forgetReminders(tx, id);
  await settleCredit(tx, await storeParty(tx, party), 'Hosts or rule changed');
  return describeParty(tx, party);
}

export async function startParty(tx: Transaction, id: string): Promise<Party> {
  const party = await loadParty(tx, id);
  if (party.completedAt !== null) throw new Conflict('partyCompleted', 'This party is already completed.');
  return describeParty(tx, await storeParty(tx, { ...party, startedEarly: 1 }));
}

export async function completeParty(tx: Transaction, id: string): Promise<Party> {
  const before = await loadParty(tx, id);
  if (before.completedAt !== null) return describeParty(tx, before);

  const party = await storeParty(tx, { ...before, completedAt: tx.now });
  await settleCredit(tx, party, 'Party completed');
  const orderIds = tx.select('orders').select('id').where('partyId', '=', id);
  await tx
    .update('claims')
    .set({ tag: 'partyOwed' })
    .where('orderId', 'in', orderIds)
    .where('dropship', '=', 0)
    .execute();
  await withdrawReminders(tx, id);
  return describeParty(tx, party);
}

export async function deleteParty(tx: Transaction, id: string): Promise<void> {
  const party = await loadParty(tx, id);
  const orders = await countRows(tx.select('orders').where('partyId', '=', id).where('status', '!=', 'cancelled'));
  if (orders > 0 || (await loadPartyEntries(tx, id)).length > 0) {
    throw new Conflict(
      'partyInUse',
      'This party has orders or gave credit, so it cannot be deleted. Complete it instead.',
    );
  }
  await storeParty(tx, { ...party, deleted: 1 });
  await withdrawReminders(tx, id);
}
