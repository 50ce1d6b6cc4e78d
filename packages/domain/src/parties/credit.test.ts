import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { percentOf, sumOf } from '../money';
import { traceCredit, type LedgerEntry } from './credit-ledger';
import { creditStanding, describeCredit, describeCreditSum, describeNextTier, type CreditRule } from './credit-rule';

const RULE: CreditRule = {
  auto: true,
  percent: 10,
  thresholdCents: 20_000,
  halfPriceItems: 1,
  tiers: [{ thresholdCents: 50_000, percent: 15, halfPriceItems: 3 }],
  bookingCents: 0,
  lifeDays: null,
};

describe('H2: automatic credit', () => {
  it.each([
    [19_999, 1, [[0, 0]]],
    [20_000, 1, [[2000, 1]]],
    [20_005, 1, [[2001, 1]]],
    [
      30_100,
      2,
      [
        [1505, 1],
        [1505, 0],
      ],
    ],
    [
      30_200,
      3,
      [
        [1008, 1],
        [1006, 0],
        [1006, 0],
      ],
    ],
    [
      50_000,
      2,
      [
        [3750, 2],
        [3750, 1],
      ],
    ],
  ])('shares out %i cents of sales among %i', (sales, hosts, shares) => {
    expect(creditStanding(RULE, sales, hosts).shares.map((share) => [share.amountCents, share.halfPriceItems])).toEqual(
      shares,
    );
  });

  it('has shares that add up, and differ only by the first host’s odd cents', () => {
    const whole = fc.property(
      fc.integer({ min: 50_000, max: 1e11 }),
      fc.integer({ min: 1, max: 20 }),
      (sales, hosts) => {
        const cents = creditStanding(RULE, sales, hosts).shares.map((share) => share.amountCents);
        expect(sumOf(cents, Number)).toBe(percentOf(sales, 15));
        expect(new Set(cents.slice(1)).size).toBeLessThan(2);
        expect(cents[0]! - cents.at(-1)!).toBeLessThan(hosts);
      },
    );
    fc.assert(whole, { seed: 2 });
  });
});

describe('H3: the words', () => {
  it.each([
    [30_100, 2, '$301.00 × 10% ÷ 2 = $15.05'],
    [30_200, 3, '$302.00 × 10% ÷ 3 = $10.06, and $0.02 more to the first host'],
    [15_000, 2, '$150.00 is under the $200.00 threshold'],
  ])('shows the sum for %i cents among %i', (sales, hosts, sum) => {
    expect(describeCreditSum(RULE, sales, hosts)).toBe(sum);
  });

  it('says how far the next tier is', () => {
    const { next } = creditStanding(RULE, 47_600, 1);
    expect(describeNextTier({ ...next!, halfPriceItems: 0 }, 47_600)).toBe('$24.00 more unlocks 15%');
    expect(creditStanding(RULE, 50_000, 1).next).toBeNull();
    expect(describeCredit({ amountCents: -500, halfPriceItems: -1 })).toBe('−$5.00 and −1 half-price item');
  });
});

describe('H5: what was spent of each credit', () => {
  const given = (partyId: string, amountCents: number) => ({
    kind: 'auto' as const,
    partyId,
    orderId: null,
    amountCents,
  });
  const spent = (orderId: string, cents: number) => ({
    kind: 'spend' as const,
    partyId: null,
    orderId,
    amountCents: -cents,
  });
  const redeemed = (entries: Omit<LedgerEntry, 'id' | 'sourceId' | 'halfPriceItems'>[]) => {
    const ledger = entries.map((entry, index) => ({ ...entry, id: String(index), sourceId: null, halfPriceItems: 0 }));
    return [...traceCredit(ledger, 'amountCents').values()].map((lot) => lot.redeemed);
  };

  it('counts what a late sale overspent against the next credit, unless it is given back first', () => {
    expect(redeemed([given('a', 10), spent('x', 25), given('b', 20)])).toEqual([10, 15]);
    expect(redeemed([given('a', 10), spent('x', 25), spent('x', -20), given('b', 20)])).toEqual([5, 0]);
  });

  it('draws on the oldest first', () => {
    expect(redeemed([given('a', 30), given('b', 20), spent('x', 35)])).toEqual([30, 5]);
  });

  it('gives back to the credit that the order drew on', () => {
    expect(redeemed([given('a', 30), given('b', 20), spent('x', 30), spent('y', 10), spent('x', -30)])).toEqual([
      0, 10,
    ]);
  });

  it('never counts as spent what was taken back', () => {
    expect(redeemed([given('a', 30), given('b', 20), given('a', -10), spent('x', 25)])).toEqual([20, 5]);
  });

  it('covers an overdraft out of the next credit', () => {
    const overdrawn = [given('a', 30), spent('x', 30), given('a', -10)];
    expect(redeemed([...overdrawn, given('b', 15), given('c', 20), spent('y', 25)])).toEqual([30, 5, 20]);
  });
});
