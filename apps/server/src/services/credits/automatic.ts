import { bookingShares, creditChange, creditStanding, describeCreditSum, formatMoney } from '@direct-sales/domain';
import { expiryToRedo, groupBy, isNothing, NO_CREDIT, totalCredit, type CreditUse } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { CreditEntryRow } from '../../db/tables/parties';
import { loadContact } from '../contacts/contacts';
import { loadBookings, type PartyRecord } from '../parties/party-rows';
import { planExpiry, undoExpiry } from './expiry';
import { loadLedger, loadPartyEntries, postEntry, type NewEntry } from './ledger';

/** One thing that a party's rule pays its hosts for: its sales, or a party booked from it. */
interface Reward extends Pick<CreditEntryRow, 'kind' | 'sourceId' | 'orderId' | 'reason'> {
  /** In the hosts' order. None where it is not earned. */
  shares: CreditUse[];
}

/** What the rule gives each host for a party's sales as they stand: a forecast, until it is completed. */
export function salesShares({ creditRule, salesCents, hostIds, cancelledAt }: PartyRecord): CreditUse[] {
  return cancelledAt === null ? creditStanding(creditRule, salesCents, hostIds.length).shares : [];
}

/** The entries that bring what was posted for a reward up or down to its shares. */
function differences(party: PartyRecord, entries: CreditEntryRow[], reward: Reward): Required<NewEntry>[] {
  const { shares, ...about } = reward;
  const posted = entries.filter(({ kind, sourceId }) => kind === about.kind && sourceId === about.sourceId);
  return [...new Set([...party.hostIds, ...posted.map((entry) => entry.contactId)])].flatMap((contactId) => {
    const place = party.hostIds.indexOf(contactId);
    const hers = posted.filter((entry) => entry.contactId === contactId);
    const change = creditChange(shares[place] ?? NO_CREDIT, totalCredit(hers));
    const reason = place < 0 ? 'No longer a host of this party' : about.reason;
    return change ? { ...about, ...change, contactId, partyId: party.id, reason } : [];
  });
}

async function settle(tx: Transaction, party: PartyRecord, entries: CreditEntryRow[], reward: Reward): Promise<void> {
  for (const entry of differences(party, entries, reward)) {
    const amounts = [entry.amountCents, entry.halfPriceItems];
    if (amounts.some((amount) => amount < 0)) await undoExpiry(tx, entry);
    const row = await postEntry(tx, entry);
    if (amounts.some((amount) => amount > 0)) await planExpiry(tx, row);
  }
}

/** The credit for a party's sales, which only a completed party gives. */
export async function settleCredit(
  tx: Transaction,
  party: PartyRecord,
  cause: string,
  orderId: string | null = null,
): Promise<void> {
  const sum = describeCreditSum(party.creditRule, party.salesCents, party.hostIds.length);
  const earned =
    party.completedAt === null
      ? { shares: [], reason: cause }
      : { shares: salesShares(party), reason: `${cause}: ${sum}` };
  await settle(tx, party, await loadPartyEntries(tx, party.id), { kind: 'auto', sourceId: null, orderId, ...earned });
}

/** The reward for each completed party that was booked from this one, with automatic credit on or off. */
export async function settleBookings(tx: Transaction, party: PartyRecord): Promise<void> {
  const { creditRule, hostIds } = party;
  const entries = (await loadPartyEntries(tx, party.id)).filter(({ kind }) => kind === 'booking');
  const bookings = new Map<string | null, PartyRecord>((await loadBookings(tx, party.id)).map((one) => [one.id, one]));
  const sum = `${formatMoney(creditRule.bookingCents)}${hostIds.length > 1 ? ` ÷ ${hostIds.length}` : ''}`;
  for (const sourceId of new Set([...bookings.keys(), ...entries.map((entry) => entry.sourceId)])) {
    const booked = bookings.get(sourceId);
    const lost = booked ? `${booked.title} was ${booked.cancelledAt === null ? 'reopened' : 'called off'}` : null;
    const earned = booked?.completedAt
      ? { shares: bookingShares(creditRule, hostIds.length), reason: `Booking reward for ${booked.title}: ${sum}` }
      : { shares: [], reason: `Booking reward taken back: ${lost ?? 'it was not booked from this party'}` };
    await settle(tx, party, entries, { kind: 'booking', sourceId, orderId: null, ...earned });
  }
}

/** All that a party's rule gives, after its hosts or its rule have changed. */
export async function settleRewards(tx: Transaction, party: PartyRecord, cause: string): Promise<void> {
  await settleCredit(tx, party, cause);
  await settleBookings(tx, party);
}

/** What each contact would lose at once if an open party were completed, having expired before it was reopened. */
export async function foreseeExpiry(
  books: Books,
  party: PartyRecord,
  bookedFrom: PartyRecord | null,
): Promise<(CreditUse & { contactId: string; name: string })[]> {
  const rewards: [PartyRecord, Omit<Reward, 'orderId' | 'reason'>][] = [
    [party, { kind: 'auto', sourceId: null, shares: salesShares(party) }],
  ];
  if (bookedFrom) {
    const shares = bookingShares(bookedFrom.creditRule, bookedFrom.hostIds.length);
    rewards.push([bookedFrom, { kind: 'booking', sourceId: party.id, shares }]);
  }
  const lost: (CreditUse & { contactId: string })[] = [];
  for (const [giver, reward] of rewards) {
    const entries = await loadPartyEntries(books, giver.id);
    if (!entries.some(({ kind }) => kind === 'expiry')) continue;
    for (const entry of differences(giver, entries, { ...reward, orderId: null, reason: '' })) {
      const expired = expiryToRedo(await loadLedger(books, entry.contactId), { ...entry, id: '' });
      if (!isNothing(expired)) lost.push({ ...expired, contactId: entry.contactId });
    }
  }
  return Promise.all(
    [...groupBy(lost, ({ contactId }) => contactId)].map(async ([contactId, parts]) => {
      const { name } = await loadContact(books, contactId, { evenIfGone: true });
      return { contactId, name, ...totalCredit(parts) };
    }),
  );
}
