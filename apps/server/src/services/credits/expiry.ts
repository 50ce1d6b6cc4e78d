import type { ExpiringCredit } from '@direct-sales/contract';
import { dayStart, describeCredit, describeDay, expiryToSpend, expiryToUndo, type Lot } from '@direct-sales/domain';
import { expiryToRedo, isNothing, shiftDay, totalCredit, traceCredit, groupBy } from '@direct-sales/domain';
import { creditChange, madeGoodBy, NO_CREDIT, type CreditUse } from '@direct-sales/domain';
import type { App } from '../../app';
import type { Books, Transaction } from '../../db/books';
import type { CreditEntryRow } from '../../db/tables/parties';
import { loadContact } from '../contacts/contacts';
import { notify } from '../notifications/notifications';
import { loadParty } from '../parties/party-rows';
import { loadLedger, postEntry, type NewEntry } from './ledger';

const WARNING_DAYS = 7;

interface Deadline extends ExpiringCredit {
  entry: CreditEntryRow;
  dueAt: number;
}

const startOf = ({ account }: Books, day: string): number => dayStart(day, account.settings.timeZone);

/** Credit that is posted today can be spent through the day on which it is `lifeDays` old. */
async function startLife(tx: Transaction, { id, contactId }: CreditEntryRow, lifeDays: number): Promise<void> {
  const lastDay = shiftDay(tx.today, lifeDays);
  const dueAt = startOf(tx, shiftDay(lastDay, -WARNING_DAYS));
  await tx.insert('creditDeadlines', [{ entryId: id, contactId, lastDay, dueAt }]);
}

/** A contact's entries that have yet to expire, each with what is left of it. */
async function loadDeadlines(books: Books, contactId: string): Promise<Deadline[]> {
  const rows = await books.find('creditDeadlines', 'contactId', [contactId]);
  if (rows.length === 0) return [];
  const byEntry = new Map(rows.map((row) => [row.entryId, row]));
  const ledger = await loadLedger(books, contactId);
  const [cents, items] = [traceCredit(ledger, 'amountCents'), traceCredit(ledger, 'halfPriceItems')];
  return ledger.flatMap((entry) => {
    const row = byEntry.get(entry.id);
    const left = { amountCents: cents.get(entry.id)?.left ?? 0, halfPriceItems: items.get(entry.id)?.left ?? 0 };
    return row ? { entry, lastDay: row.lastDay, dueAt: row.dueAt, ...left } : [];
  });
}

function byLastDay(deadlines: Deadline[]): ExpiringCredit[] {
  return [...groupBy(deadlines, ({ lastDay }) => lastDay)]
    .map(([lastDay, ending]) => ({ lastDay, ...totalCredit(ending) }))
    .filter((left) => !isNothing(left))
    .sort((a, b) => a.lastDay.localeCompare(b.lastDay));
}

/** What she must spend by when, soonest first. */
export async function listExpiring(books: Books, contactId: string): Promise<ExpiringCredit[]> {
  return byLastDay(await loadDeadlines(books, contactId));
}

/** The contacts of every account whose credit is due a warning, or has run out. */
export function findCreditDue({ database }: App): Promise<{ accountId: string; contactId: string }[]> {
  const due = database.reader.selectFrom('creditDeadlines').where('dueAt', '<=', Date.now());
  return due.select(['accountId', 'contactId']).distinct().execute();
}

export async function expireCredit(tx: Transaction, contactId: string): Promise<void> {
  const due = (await loadDeadlines(tx, contactId)).filter(({ dueAt }) => dueAt <= tx.now);
  for (const { entry, lastDay, amountCents, halfPriceItems } of due) {
    if (lastDay >= tx.today) {
      const dueAt = startOf(tx, shiftDay(lastDay, 1));
      await tx.update('creditDeadlines').set({ dueAt }).where('entryId', '=', entry.id).execute();
      continue;
    }
    await tx.delete('creditDeadlines').where('entryId', '=', entry.id).execute();
    if (isNothing({ amountCents, halfPriceItems })) continue;
    await postEntry(tx, {
      ...{ kind: 'expiry', contactId, partyId: entry.partyId, sourceId: entry.id },
      ...{ amountCents: 0 - amountCents, halfPriceItems: 0 - halfPriceItems },
      reason: `Expired: not spent by ${describeDay(lastDay)}`,
    });
  }
  for (const left of byLastDay(due.filter(({ lastDay }) => lastDay >= tx.today))) {
    const { name } = await loadContact(tx, contactId);
    const text = `${name} has ${describeCredit(left)} of host credit to spend by ${describeDay(left.lastDay)}.`;
    await notify(tx, 'creditExpiring', contactId, text);
  }
}

/** Puts back, by an entry for each lot, the expired credit that `partsOf` picks in each measure. */
async function putBack(
  tx: Transaction,
  ledger: readonly CreditEntryRow[],
  reason: string,
  partsOf: (lots: Map<string, Lot>, measure: keyof CreditUse) => Map<string, number>,
): Promise<void> {
  const undone = (measure: keyof CreditUse): Map<string, number> => partsOf(traceCredit(ledger, measure), measure);
  const [cents, items] = [undone('amountCents'), undone('halfPriceItems')];
  for (const { id: sourceId, contactId, partyId } of ledger.filter(({ id }) => cents.has(id) || items.has(id))) {
    await postEntry(tx, {
      ...{ kind: 'expiry', contactId, partyId, sourceId, reason },
      ...{ amountCents: cents.get(sourceId) ?? 0, halfPriceItems: items.get(sourceId) ?? 0 },
    });
  }
}

/** Before credit is taken back, puts back as much of it as had expired, so that she does not lose that twice. */
export async function undoExpiry(tx: Transaction, taken: Required<NewEntry>): Promise<void> {
  const ledger = await loadLedger(tx, taken.contactId);
  await putBack(tx, ledger, 'Had already expired, so it is not taken twice', (lots, measure) =>
    expiryToUndo(lots, taken, -taken[measure]),
  );
}

/** Takes as much of the credit just given as had expired before it was taken back. */
async function redoExpiry(tx: Transaction, ledger: CreditEntryRow[], given: CreditEntryRow): Promise<void> {
  const { id: sourceId, contactId, partyId } = given;
  const change = creditChange(NO_CREDIT, expiryToRedo(ledger, given));
  if (!change) return;
  const reason = 'Had expired before it was taken back';
  await postEntry(tx, { kind: 'expiry', contactId, partyId, sourceId, reason, ...change });
}

/** Settles when a reward that was just given ends, and any older one that it makes good after that one's last day. */
export async function planExpiry(tx: Transaction, given: CreditEntryRow): Promise<void> {
  const ledger = await loadLedger(tx, given.contactId);
  await redoExpiry(tx, ledger, given);
  const running = await tx.find('creditDeadlines', 'contactId', [given.contactId]);
  for (const entry of [given, ...madeGoodBy(ledger, given)]) {
    if (entry.kind === 'manual' || !entry.partyId || running.some(({ entryId }) => entryId === entry.id)) continue;
    const { lifeDays } = (await loadParty(tx, entry.partyId, { evenIfDeleted: true })).creditRule;
    if (lifeDays !== null) await startLife(tx, entry, lifeDays);
  }
}

/** Before a sale is recorded afterward, puts back the credit that it spent and that has expired since. */
export async function undoExpirySince(
  tx: Transaction,
  contactId: string,
  soldAt: number,
  spent: CreditUse,
): Promise<void> {
  const ledger = await loadLedger(tx, contactId);
  const ended = new Set(
    ledger.filter(({ kind, at }) => kind === 'expiry' && at > soldAt).map(({ sourceId }) => sourceId),
  );
  await putBack(tx, ledger, 'Was spent before it expired', (lots, measure) =>
    expiryToSpend(lots, ended, spent[measure]),
  );
}
