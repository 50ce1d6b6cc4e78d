/** An `auto` or `manual` entry gives credit or takes it back. A `spend` is an order using it, or giving it back. */
export interface LedgerEntry {
  id: string;
  kind: 'auto' | 'manual' | 'spend';
  partyId: string | null;
  orderId: string | null;
  amountCents: number;
}

interface Lot {
  entry: LedgerEntry;
  left: number;
  redeemed: number;
}

/** Empties the lots in the order given, up to an amount, and says how much came from each. */
function drain(lots: readonly Lot[], cents: number): { lot: Lot; cents: number }[] {
  const draws = [];
  let wanted = cents;
  for (const lot of lots) {
    const taken = Math.min(wanted, lot.left);
    if (taken === 0) continue;
    lot.left -= taken;
    wanted -= taken;
    draws.push({ lot, cents: taken });
  }
  return draws;
}

/**
 * How much of each credit given has been spent, by entry id, from one host's whole ledger, oldest first. Spending
 * draws on the oldest credit; an order gives back to the credit that it drew on; and what is taken back comes off the
 * same party's credit first, so that it is never counted as spent.
 */
export function redeemedByEntry(ledger: readonly LedgerEntry[]): Map<string, number> {
  const lots: Lot[] = [];
  const drawsOf = new Map<string | null, { lot: Lot; cents: number }[]>();
  let overdrawn = 0;
  const takeBack = (from: readonly Lot[]): void => {
    if (overdrawn > 0) for (const draw of drain(from, overdrawn)) overdrawn -= draw.cents;
  };

  for (const entry of ledger) {
    const { kind, amountCents, orderId, partyId } = entry;
    if (kind !== 'spend' && amountCents > 0) {
      lots.push({ entry, left: amountCents, redeemed: 0 });
    } else if (kind !== 'spend') {
      overdrawn -= amountCents;
      takeBack(lots.filter((lot) => lot.entry.partyId === partyId && lot.entry.kind === kind).reverse());
    } else if (amountCents < 0) {
      const draws = drain(lots, -amountCents);
      for (const draw of draws) draw.lot.redeemed += draw.cents;
      drawsOf.set(orderId, [...draws.reverse(), ...(drawsOf.get(orderId) ?? [])]);
    } else {
      let owed = amountCents;
      for (const draw of drawsOf.get(orderId) ?? []) {
        const back = Math.min(owed, draw.cents);
        draw.cents -= back;
        draw.lot.redeemed -= back;
        draw.lot.left += back;
        owed -= back;
      }
    }
    takeBack(lots);
  }
  return new Map(lots.map(({ entry, redeemed }) => [entry.id, redeemed]));
}
