import { creditStanding, describeCreditSum, sumOf, type CreditUse } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { PartyRecord } from '../parties/party-rows';
import { loadPartyEntries, postEntry } from './ledger';

export function totalOf(entries: readonly CreditUse[]): CreditUse {
  return {
    amountCents: sumOf(entries, (entry) => entry.amountCents),
    halfPriceItems: sumOf(entries, (entry) => entry.halfPriceItems),
  };
}

export function differenceOf(now: CreditUse, was: CreditUse): CreditUse | null {
  const change = {
    amountCents: now.amountCents - was.amountCents,
    halfPriceItems: now.halfPriceItems - was.halfPriceItems,
  };
  return change.amountCents === 0 && change.halfPriceItems === 0 ? null : change;
}

/** What the rule gives a contact for a party's sales as they stand: nothing, unless she hosts it. */
export function shareOf({ creditRule, salesCents, hostIds }: PartyRecord, contactId: string): CreditUse {
  return creditStanding(creditRule, salesCents, hostIds.length).shares[hostIds.indexOf(contactId)] ?? totalOf([]);
}

/** Brings a completed party's automatic credit up or down to its rule, by an entry for each difference. */
export async function settleCredit(
  tx: Transaction,
  party: PartyRecord,
  cause: string,
  orderId: string | null = null,
): Promise<void> {
  if (party.completedAt === null) return;
  const posted = (await loadPartyEntries(tx, party.id)).filter(({ kind }) => kind === 'auto');
  const sum = describeCreditSum(party.creditRule, party.salesCents, party.hostIds.length);
  for (const contactId of new Set([...party.hostIds, ...posted.map((entry) => entry.contactId)])) {
    const hers = posted.filter((entry) => entry.contactId === contactId);
    const change = differenceOf(shareOf(party, contactId), totalOf(hers));
    if (!change) continue;
    const reason = party.hostIds.includes(contactId) ? `${cause}: ${sum}` : 'No longer a host of this party';
    await postEntry(tx, { kind: 'auto', contactId, partyId: party.id, orderId, ...change, reason });
  }
}
