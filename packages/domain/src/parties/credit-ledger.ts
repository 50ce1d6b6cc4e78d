import { sumOf } from '../money';
import type { CreditUse } from '../orders/footprint';

export const NO_CREDIT: CreditUse = { amountCents: 0, halfPriceItems: 0 };

export const isNothing = (credit: CreditUse): boolean => credit.amountCents === 0 && credit.halfPriceItems === 0;

export function totalCredit(entries: readonly CreditUse[]): CreditUse {
  return {
    amountCents: sumOf(entries, (entry) => entry.amountCents),
    halfPriceItems: sumOf(entries, (entry) => entry.halfPriceItems),
  };
}

/** As much of a balance as is below zero. */
export function overdraftOf({ amountCents, halfPriceItems }: CreditUse): CreditUse {
  return { amountCents: Math.max(0, -amountCents), halfPriceItems: Math.max(0, -halfPriceItems) };
}

/** Null where nothing has changed. */
export function creditChange(now: CreditUse, was: CreditUse): CreditUse | null {
  const change = {
    amountCents: now.amountCents - was.amountCents,
    halfPriceItems: now.halfPriceItems - was.halfPriceItems,
  };
  return isNothing(change) ? null : change;
}

/**
 * `auto`, `booking` and `manual` entries give credit or take it back. A `spend` is an order using it, or giving it
 * back. An `expiry` removes what is left of one entry, or undoes that.
 */
export const CREDIT_KINDS = ['auto', 'booking', 'manual', 'spend', 'expiry'] as const;

export interface LedgerEntry extends CreditUse {
  id: string;
  kind: (typeof CREDIT_KINDS)[number];
  partyId: string | null;
  orderId: string | null;
  /** The booked party of a `booking`, and the entry that an `expiry` ends. */
  sourceId: string | null;
}

/** What has become of one entry that gave credit, in cents or in half-price items. */
export interface Lot {
  entry: LedgerEntry;
  left: number;
  redeemed: number;
  expired: number;
}

type Origin = Pick<LedgerEntry, 'kind' | 'partyId' | 'sourceId'>;

const originOf = ({ kind, partyId, sourceId }: Origin): string => `${kind} ${partyId} ${sourceId}`;

interface Draw {
  lot: Lot;
  amount: number;
}

/** An order that spends credit, or a reward that is taken back, with what it has drawn on, latest first. */
interface Taker {
  spends: boolean;
  draws: Draw[];
}

/** What has left the balance and is not covered by any lot yet. */
interface Debt {
  amount: number;
  taker?: Taker;
}

/** Empties the lots in the order given until a debt is covered. */
function cover(debt: Debt, lots: readonly Lot[]): void {
  for (const lot of lots) {
    if (debt.amount === 0) return;
    const amount = Math.min(debt.amount, lot.left);
    lot.left -= amount;
    debt.amount -= amount;
    if (!debt.taker || amount === 0) continue;
    if (debt.taker.spends) lot.redeemed += amount;
    debt.taker.draws.unshift({ lot, amount });
  }
}

/** Undoes a taking: first what overdrew the balance, and then its latest draws. Gives what is left over. */
function giveBack(amount: number, taker: Taker, debts: Debt[]): number {
  let owed = amount;
  const take = (from: { amount: number }): number => {
    const back = Math.min(owed, from.amount);
    from.amount -= back;
    owed -= back;
    return back;
  };
  debts.filter((debt) => debt.taker === taker).forEach(take);
  for (const draw of taker.draws) {
    const back = take(draw);
    if (taker.spends) draw.lot.redeemed -= back;
    draw.lot.left += back;
  }
  return owed;
}

/** The lots that were given for the same thing, newest first. */
function lotsFrom(lots: Iterable<Lot>, origin: Origin): Lot[] {
  return [...lots].filter(({ entry }) => originOf(entry) === originOf(origin)).reverse();
}

/**
 * The lots of one host's whole ledger, given oldest first, by entry id. Spending draws on the oldest credit; an order
 * gives back to the credit that it drew on; and what is taken back comes off the same party's credit first, so that it
 * is never counted as spent. A reward that is given again first makes good the other credit that had covered for it.
 */
export function traceCredit(ledger: readonly LedgerEntry[], measure: keyof CreditUse): Map<string, Lot> {
  const lots = new Map<string, Lot>();
  const takers = new Map<string | null, Taker>();
  let debts: Debt[] = [];

  function takerOf(key: string | null, spends: boolean): Taker {
    const taker = takers.get(key) ?? { spends, draws: [] };
    takers.set(key, taker);
    return taker;
  }

  for (const entry of ledger) {
    const amount = entry[measure];
    const debt: Debt = { amount: Math.max(0, -amount) };
    const ended = entry.kind === 'expiry' ? lots.get(entry.sourceId ?? '') : undefined;
    if (entry.kind === 'spend') {
      debt.taker = takerOf(entry.orderId, true);
      if (amount > 0) giveBack(amount, debt.taker, debts);
    } else if (ended) {
      ended.expired -= amount;
      ended.left += Math.max(0, amount);
      cover(debt, [ended]);
    } else if (amount > 0) {
      const left = giveBack(amount, takerOf(originOf(entry), false), debts);
      lots.set(entry.id, { entry, left, redeemed: 0, expired: 0 });
    } else {
      cover(debt, lotsFrom(lots.values(), entry));
      if (entry.kind !== 'manual') debt.taker = takerOf(originOf(entry), false);
    }
    debts = [...debts, debt].filter((open) => open.amount > 0);
    for (const open of debts) cover(open, [...lots.values()]);
  }
  return lots;
}

/**
 * A sale that is recorded afterward spends credit as it stood then. This is how much of the expiry of each of the lots
 * that have `endedSince` must be undone before `amount` is spent.
 */
export function expiryToSpend(
  lots: Map<string, Lot>,
  endedSince: ReadonlySet<string | null>,
  amount: number,
): Map<string, number> {
  let short = amount;
  const undone = new Map<string, number>();
  for (const { entry, left, expired } of lots.values()) {
    short -= left;
    const part = endedSince.has(entry.id) ? Math.min(short, expired) : 0;
    if (part <= 0) continue;
    undone.set(entry.id, part);
    short -= part;
  }
  return undone;
}

/**
 * Credit that has expired cannot be taken from her a second time. This is how much of each lot's expiry must be undone
 * before `amount` is taken back, so that only what she spent can overdraw her.
 */
export function expiryToUndo(lots: Map<string, Lot>, origin: Origin, amount: number): Map<string, number> {
  const own = lotsFrom(lots.values(), origin);
  let short = own.reduce((rest, lot) => rest - lot.left, amount);
  const undone = new Map<string, number>();
  for (const { entry, expired } of own) {
    const part = Math.min(short, expired);
    if (part <= 0) continue;
    undone.set(entry.id, part);
    short -= part;
  }
  return undone;
}

/**
 * Credit that had expired when it was taken back does not come alive when that step is undone. This is how much of
 * `given`, the ledger's last entry or its next, expires at once: the expiry that was undone for its order, or for the
 * party itself.
 */
export function expiryToRedo(ledger: readonly LedgerEntry[], given: LedgerEntry): CreditUse {
  const older = ledger.filter(({ id }) => id !== given.id);
  function lost(measure: keyof CreditUse): number {
    let [justUndone, lapsed] = [0, 0];
    for (const entry of older) {
      const amount = entry[measure];
      if (originOf(entry) === originOf(given) && entry.orderId === given.orderId)
        lapsed = amount < 0 ? lapsed + justUndone : Math.max(0, lapsed - amount);
      justUndone = entry.kind === 'expiry' ? justUndone + Math.max(0, amount) : 0;
    }
    return lapsed && Math.min(lapsed, traceCredit([...older, given], measure).get(given.id)?.left ?? 0);
  }
  return { amountCents: lost('amountCents'), halfPriceItems: lost('halfPriceItems') };
}

/** The older entries that have more left because of `given`, the ledger's last entry. */
export function madeGoodBy<Entry extends LedgerEntry>(ledger: readonly Entry[], given: Entry): Entry[] {
  const older = ledger.filter(({ id }) => id !== given.id);
  const measures = (['amountCents', 'halfPriceItems'] as const).map((measure) => ({
    was: traceCredit(older, measure),
    now: traceCredit(ledger, measure),
  }));
  return older.filter(({ id }) => measures.some(({ was, now }) => (now.get(id)?.left ?? 0) > (was.get(id)?.left ?? 0)));
}
