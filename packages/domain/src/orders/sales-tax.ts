import { sumOf } from '../money';
import type { Order } from './model';

/** A rate that she keeps for a place that she files in. */
export interface TaxRate {
  id: string;
  name: string;
  percent: number;
}

/** What decides the rate of an order. Each id is that of a named rate, and one that she has deleted counts as none. */
export interface TaxSources {
  settings: { taxPercent: number; taxRates: readonly TaxRate[] };
  /** What she chose on the order itself. */
  own: { taxPercent?: number | null; taxRateId?: string | null };
  handOver: boolean;
  contactRateId?: string | null;
  partyRateId?: string | null;
}

type Tax = Pick<Order, 'taxPercent' | 'taxName'>;

/** The order's own rate, else that of where the goods go (the party, if handed over there), else her usual one. */
export function chooseTax({ settings, own, handOver, contactRateId, partyRateId }: TaxSources): Tax {
  const typed = own.taxPercent ?? undefined;
  const places = handOver ? [partyRateId, contactRateId] : [contactRateId, partyRateId];
  const ids = typed === undefined ? [own.taxRateId, ...places] : [own.taxRateId];
  const [rate] = ids.flatMap((id) => settings.taxRates.filter((each) => each.id === id));
  return {
    taxPercent: typed ?? rate?.percent ?? settings.taxPercent,
    taxName: rate?.name ?? null,
  };
}

/** `Cook County 10.25%`, or the percentage alone. */
export function describeTaxRate({ taxName, taxPercent }: Tax): string {
  return `${taxName ? `${taxName} ` : ''}${taxPercent}%`;
}

/** The part of an order's tax that is on its shipping. The rest is on its lines. */
export function shippingTaxOf({ taxCents, lines }: Pick<Order, 'taxCents' | 'lines'>): number {
  return taxCents - sumOf(lines, (line) => line.taxCents);
}
