import { ANNOUNCED_FIELDS, type Party, type PartyInput } from '@direct-sales/contract';
import { InvalidInput } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { newId, newSecret } from '../../ids';
import { loadContact } from '../contacts/contacts';
import { settleRewards } from '../credits/automatic';
import { saveDefaultRule } from '../credits/default-rule';
import { assertTaxRate } from '../orders/tax';
import { tellOfChange } from './notices';
import { loadParty, storeParty, type PartyRecord } from './party-rows';
import { describeParty } from './reading';
import { settleBookedFrom } from './stages';

async function appointHosts(tx: Transaction, hostIds: string[]): Promise<void> {
  if (hostIds.length === 0) return;
  for (const id of hostIds) await loadContact(tx, id);
  await tx.update('contacts').set({ status: 'host' }).where('id', 'in', hostIds).execute();
}

async function assertBookable(tx: Transaction, { id, bookedFromId }: PartyRecord): Promise<void> {
  for (let earlier = bookedFromId; earlier; earlier = (await loadParty(tx, earlier)).bookedFromId) {
    if (earlier === id) throw new InvalidInput('bookedFromId', 'A party cannot be booked from itself or its bookings.');
  }
}

export async function createParty(tx: Transaction, input: PartyInput): Promise<Party> {
  const {
    saveAsDefault,
    startsAt,
    location = null,
    onlineUrl = null,
    bookedFromId = null,
    taxRateId = null,
    ...entered
  } = input;
  assertTaxRate(tx, taxRateId);
  const party: PartyRecord = {
    ...{ ...entered, location, onlineUrl, bookedFromId, taxRateId, startsAt: Date.parse(startsAt) },
    ...{ id: newId(), token: newSecret(12), hostSecret: newSecret(), salesCents: 0, paidOrders: 0 },
    ...{ startedEarly: 0, completedAt: null, cancelledAt: null, changeUntold: 0, deleted: 0 },
  };
  await assertBookable(tx, party);
  await appointHosts(tx, party.hostIds);
  if (saveAsDefault) await saveDefaultRule(tx, party.creditRule);
  return describeParty(tx, await storeParty(tx, party));
}

export async function updateParty(tx: Transaction, id: string, change: Partial<PartyInput>): Promise<Party> {
  const before = await loadParty(tx, id);
  const { saveAsDefault, startsAt, ...entered } = change;
  const party: PartyRecord = { ...before, ...entered, startsAt: startsAt ? Date.parse(startsAt) : before.startsAt };
  const moved = ANNOUNCED_FIELDS.some((field) => party[field] !== before[field]);
  const rebooked = party.bookedFromId !== before.bookedFromId;
  if (party.startsAt !== before.startsAt) party.startedEarly = 0;
  if (moved && party.cancelledAt !== null) party.changeUntold = 1;

  if (party.taxRateId !== before.taxRateId) assertTaxRate(tx, party.taxRateId);
  if (rebooked) await assertBookable(tx, party);
  const newHostIds = party.hostIds.filter((hostId) => !before.hostIds.includes(hostId));
  await appointHosts(tx, newHostIds);
  if (saveAsDefault) await saveDefaultRule(tx, party.creditRule);
  await settleRewards(tx, await storeParty(tx, party), 'Hosts or rule changed');
  if (rebooked) for (const version of [before, party]) await settleBookedFrom(tx, version);
  if (moved) await tellOfChange(tx, party);
  return describeParty(tx, party);
}
