import type { Contact } from '@direct-sales/contract';
import { creditInUse, sumOf, type Order } from '@direct-sales/domain';
import type { Cart, CartEditor } from '../../../components/cart';
import type { Sale } from '../../../store/till';

type Rewards = Pick<Contact, 'creditBalanceCents' | 'halfPriceItems'>;

export function halfPriceUnits({ lines }: Cart): number {
  return sumOf(lines, (line) => line.halfPriceQty);
}

/** Why a cart cannot have the rewards that it uses, which may have been spent since they were put on it. */
export function rewardsObstacle({ cart, totals }: CartEditor, host: Contact | undefined): string | null {
  if (!host) return null;
  if (totals.creditCents > Math.max(0, host.creditBalanceCents))
    return 'This uses more host credit than is left. Lower it or take it off.';
  return halfPriceUnits(cart) > Math.max(0, host.halfPriceItems)
    ? 'This uses more half-price items than are left. Take them off.'
    : null;
}

/** A host with what this order has already spent of hers, which is still its own to use. */
export function withOwnRewards(host: Contact | undefined, order: Order | undefined): Contact | undefined {
  if (!host || order?.contactId !== host.id) return host;
  const { amountCents, halfPriceItems } = creditInUse(order);
  return {
    ...host,
    creditBalanceCents: host.creditBalanceCents + amountCents,
    halfPriceItems: host.halfPriceItems + halfPriceItems,
  };
}

/** A host without what she has spent in sales that are not in the books yet. */
export function lessUnrecorded(host: Contact | undefined, sales: readonly Sale[]): Contact | undefined {
  const hers = sales.filter(({ request }) => request.body.contactId === host?.id);
  if (!host || hers.length === 0) return host;
  return {
    ...host,
    creditBalanceCents: host.creditBalanceCents - sumOf(hers, ({ request }) => request.body.creditCents ?? 0),
    halfPriceItems: host.halfPriceItems - sumOf(hers, ({ memo }) => halfPriceUnits(memo.asSold)),
  };
}

/** Spends a host's unused half-price items on the dearest units that have no discount, and her credit on the rest. */
export function withRewards(cart: Cart, rewards: Rewards): Cart {
  let left = Math.max(0, rewards.halfPriceItems - halfPriceUnits(cart));
  const added = new Map<string, number>();
  const undiscounted = cart.lines.filter((line) => !line.discount && line.product.priceCents > 0);
  for (const line of undiscounted.sort((a, b) => b.product.priceCents - a.product.priceCents)) {
    const units = Math.min(left, line.qty - line.halfPriceQty);
    added.set(line.key, units);
    left -= units;
  }
  return {
    ...cart,
    creditCents: cart.creditCents || Math.max(0, rewards.creditBalanceCents),
    lines: cart.lines.map((line) => ({ ...line, halfPriceQty: line.halfPriceQty + (added.get(line.key) ?? 0) })),
  };
}
