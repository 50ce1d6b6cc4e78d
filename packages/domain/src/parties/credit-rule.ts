import { describeDay } from '../calendar';
import { formatMoney, percentOf } from '../money';
import type { CreditUse } from '../orders/footprint';
import { countOf } from '../text';

export interface CreditTier {
  thresholdCents: number;
  percent: number;
  halfPriceItems: number;
}

/** The rule is its own first tier. `tiers` holds the higher ones, in rising order. */
export interface CreditRule extends CreditTier {
  auto: boolean;
  tiers: CreditTier[];
  /** For each party booked from this one, once that is completed. */
  bookingCents: number;
  /** How long the credit that the rule gives lasts. Null for no end. */
  lifeDays: number | null;
}

export interface CreditStanding {
  reached: CreditTier | null;
  next: CreditTier | null;
  /** What each host has earned, in the hosts' order. */
  shares: CreditUse[];
}

/** Equal shares, with all that is left over going to the first. */
function shareOf(total: number, hosts: number, index: number): number {
  return Math.floor(total / hosts) + (index === 0 ? total % hosts : 0);
}

/** The automatic credit for a party's sales. The highest tier reached applies to all of them. */
export function creditStanding(rule: CreditRule, salesCents: number, hosts: number): CreditStanding {
  const tiers = rule.auto ? [rule, ...rule.tiers] : [];
  const reached = tiers.filter((tier) => salesCents >= tier.thresholdCents).pop() ?? null;
  const totalCents = percentOf(salesCents, reached?.percent ?? 0);
  return {
    reached,
    next: tiers.find((tier) => salesCents < tier.thresholdCents) ?? null,
    shares: Array.from({ length: hosts }, (_, index) => ({
      amountCents: shareOf(totalCents, hosts, index),
      halfPriceItems: shareOf(reached?.halfPriceItems ?? 0, hosts, index),
    })),
  };
}

/** Each host's part of the reward for one booking, in the hosts' order. */
export function bookingShares({ bookingCents }: CreditRule, hosts: number): CreditUse[] {
  return Array.from({ length: hosts }, (_, index) => ({
    amountCents: shareOf(bookingCents, hosts, index),
    halfPriceItems: 0,
  }));
}

/** The sum behind the credit: `$301.00 × 10% ÷ 2 = $15.05`. */
export function describeCreditSum(rule: CreditRule, salesCents: number, hosts: number): string {
  if (!rule.auto) return 'Automatic credit is off';
  const { reached } = creditStanding(rule, salesCents, hosts);
  const sales = formatMoney(salesCents);
  if (!reached) return `${sales} is under the ${formatMoney(rule.thresholdCents)} threshold`;
  const totalCents = percentOf(salesCents, reached.percent);
  const each = formatMoney(Math.floor(totalCents / hosts));
  const leftover = totalCents % hosts > 0 ? `, and ${formatMoney(totalCents % hosts)} more to the first host` : '';
  return `${sales} × ${reached.percent}%${hosts > 1 ? ` ÷ ${hosts}` : ''} = ${each}${leftover}`;
}

/** `15%`, or `15% and 2 half-price items`. */
export function describeTier({ percent, halfPriceItems }: CreditTier): string {
  return halfPriceItems > 0 ? `${percent}% and ${countOf(halfPriceItems, 'half-price item')}` : `${percent}%`;
}

/** `$24.00 more unlocks 15%`. */
export function describeNextTier(next: CreditTier, salesCents: number): string {
  return `${formatMoney(next.thresholdCents - salesCents)} more unlocks ${describeTier(next)}`;
}

/** `$15.05`, `$15.05 and 1 half-price item`, or the items alone. */
export function describeCredit({ amountCents, halfPriceItems }: CreditUse): string {
  if (halfPriceItems === 0) return formatMoney(amountCents);
  const items = `${halfPriceItems < 0 ? '−' : ''}${countOf(Math.abs(halfPriceItems), 'half-price item')}`;
  return amountCents === 0 ? items : `${formatMoney(amountCents)} and ${items}`;
}

/** A balance of half-price items: `2 half-price items`, `3 half-price items overdrawn`, or null for none. */
export function describeItemsLeft(items: number): string | null {
  return items === 0 ? null : `${countOf(Math.abs(items), 'half-price item')}${items < 0 ? ' overdrawn' : ''}`;
}

/** `Use $11.40 by March 31, 2031.` */
export function describeExpiring(credit: CreditUse & { lastDay: string }): string {
  return `Use ${describeCredit(credit)} by ${describeDay(credit.lastDay)}.`;
}
