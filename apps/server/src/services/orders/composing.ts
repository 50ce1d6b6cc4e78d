import type { Contact, OrderChange, SaleInput } from '@direct-sales/contract';
import { Conflict, countOf, formatMoney, InvalidInput, sumOf, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { findOrCreateContact, loadContact } from '../contacts/contacts';
import { partyTerms } from '../parties/order-terms';
import type { LateSale } from './follower';
import { priceChange, type Priced } from './pricing';

type Change = Omit<OrderChange, 'revision'> & Pick<SaleInput, 'couponTerms' | 'minShippingCents' | 'taxShipping'>;
type CustomerChange = Pick<Change, 'contactId' | 'newContact'>;

/** Puts fields on an order as they were entered. One that an order does not have fails to compile. */
export function withFields<Fields extends Partial<Order>>(
  order: Order,
  fields: Fields & Record<Exclude<keyof Fields, keyof Order>, never>,
): Order {
  return { ...order, ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) };
}

export async function customerOf(
  tx: Transaction,
  order: Order,
  { contactId = order.contactId, newContact }: CustomerChange,
  late?: LateSale,
): Promise<Contact | null> {
  if (newContact) return findOrCreateContact(tx, newContact);
  if (!contactId) return null;
  // A cart on her phone may name a contact who has since been merged into another.
  return loadContact(tx, contactId, { evenIfMerged: true, evenIfGone: Boolean(late) || contactId === order.contactId });
}

export function withCustomer(order: Order, contact: Contact | null): Order {
  const contactId = contact?.id ?? null;
  // Credit that a return or a write-off gave back is spent again if that is undone.
  const usesCredit = order.creditCents > 0 || order.lines.some((line) => line.halfPriceQty > 0);
  if (contactId !== order.contactId && usesCredit && order.frozen && order.status !== 'cancelled') {
    const message = `This order spent ${order.contactName}’s host credit, so it cannot go to another customer.`;
    throw new Conflict('creditSpent', message);
  }
  return { ...order, contactId, contactName: contact?.name ?? null };
}

/** What a frozen order has spent already is its own to use. */
function assertCreditCovers(
  contact: Contact | null,
  creditCents: number,
  order: Order,
  start: Order,
  late?: LateSale,
): void {
  const halfPriceItems = sumOf(order.lines, (line) => line.halfPriceQty);
  if (creditCents + halfPriceItems === 0) return;
  if (!contact) throw new InvalidInput('creditCents', 'Choose the host whose credit this is.');
  if (late) return;
  const own = start.frozen ? start : { creditCents: 0, lines: [] };
  const cents = Math.max(0, contact.creditBalanceCents) + own.creditCents;
  const items = Math.max(0, contact.halfPriceItems) + sumOf(own.lines, (line) => line.halfPriceQty);
  if (creditCents > cents) {
    throw new InvalidInput(
      'creditCents',
      `${contact.name} has only ${formatMoney(cents)} of credit.`,
      'notEnoughCredit',
    );
  }
  if (halfPriceItems > items) {
    throw new InvalidInput(
      'lines',
      `${contact.name} has ${countOf(items, 'half-price item')} left.`,
      'notEnoughCredit',
    );
  }
}

/** Null takes the order's own rate off again. */
function withOverrides(order: Order, change: Pick<Change, keyof Order['overrides']>): Order {
  const entered = Object.entries(change).filter(([, value]) => value !== undefined);
  const changes = Object.fromEntries(entered.map(([rate, value]) => [rate, value ?? undefined]));
  return { ...order, overrides: { ...order.overrides, ...changes } };
}

/** Puts what she entered on an order that is not paid yet, and prices it. */
export async function compose(
  tx: Transaction,
  start: Order,
  change: Change,
  late?: LateSale,
): Promise<Priced & { contact: Contact | null }> {
  const { contactId, newContact, taxPercent, taxRateId, shippingRateCents, taxCents, ...rest } = change;
  const { lines, couponCodes, couponTerms, minShippingCents, taxShipping, handOver, ...asEntered } = rest;
  const contact = await customerOf(tx, start, { contactId, newContact }, late);
  const joined = change.partyId && change.partyId !== start.partyId ? await partyTerms(tx, change.partyId) : null;

  const entered = withFields(withCustomer(start, contact), { handOver: handOver ?? joined?.inPerson, ...asEntered });
  const changed = withOverrides(entered, { taxPercent, taxRateId, shippingRateCents });
  const priced = await priceChange(
    tx,
    start,
    changed,
    { lines, couponCodes, couponTerms, minShippingCents, taxShipping },
    late,
  );
  assertCreditCovers(contact, change.creditCents ?? priced.order.creditCents, priced.order, start, late);
  return { contact, ...priced };
}
