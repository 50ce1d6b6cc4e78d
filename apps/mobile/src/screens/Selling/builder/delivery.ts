import type { Settings } from '@direct-sales/contract';
import type { Draft } from '../../../store/drafts';
import type { Habits } from '../../../store/till';

type Rates = Pick<Settings, 'shippingRateCents' | 'minShippingCents'>;

export const shippingChargeOf = (rates: Rates): number => Math.max(rates.shippingRateCents, rates.minShippingCents);

/** Until she chooses for this sale, it goes as her last one of its kind did. A first walk-up with free shipping is handed over. */
export function withUsualDelivery(draft: Draft, { walkUp, customer }: Habits['handsOver'], rates: Rates): Draft {
  if (draft.delivery !== 'usual' || draft.order) return draft;
  const handOver = draft.customer ? (customer ?? false) : (walkUp ?? shippingChargeOf(rates) === 0);
  return handOver === draft.cart.handOver ? draft : { ...draft, cart: { ...draft.cart, handOver } };
}

/** A walk-up sale is about to be charged shipping, and she has never said whether she ships those. */
export function mustAskDelivery(draft: Draft, { walkUp }: Habits['handsOver'], shippingCents: number): boolean {
  const shipsAnyway = draft.cart.lines.some((line) => line.fulfillment === 'dropship');
  return (
    draft.delivery === 'usual' &&
    !draft.order &&
    !draft.customer &&
    walkUp === null &&
    shippingCents > 0 &&
    !shipsAnyway
  );
}

export function withDelivery(draft: Draft, handOver: boolean): Draft {
  return { ...draft, delivery: 'chosen', cart: { ...draft.cart, handOver } };
}
