import type { GuestList, PartyCart, PartySummary, Rsvp } from '@direct-sales/contract';
import type { Draft } from '../../store/drafts';
import type { Sale } from '../../store/till';

/** Someone at a party: a host, a guest who answered, or a person with a cart there. */
export interface Attendee {
  key: string;
  name: string;
  /** Null for a guest who so far exists only in a cart on this phone. */
  contactId: string | null;
  isHost: boolean;
  rsvp?: Rsvp;
  carts: PartyCart[];
  drafts: Draft[];
  /** Her sales that are not in the books yet. */
  sales: Sale[];
}

export function isUnpaid({ status, isRequest }: PartyCart): boolean {
  return !isRequest && (status === 'draft' || status === 'awaitingPayment');
}

export function guestGroupOf({ isHost, rsvp }: Attendee): (typeof GROUPS)[number] {
  if (isHost) return 'Hosts';
  return rsvp ? ({ yes: 'Coming', maybe: 'Maybe', no: 'Not coming' } as const)[rsvp.response] : 'Shopping';
}

const GROUPS = ['Coming', 'Shopping', 'Hosts', 'Maybe', 'Not coming'] as const;

/** One row per person, by group and then by name. Carts are tied to her by contact id, never by name. */
export function attendeesOf(
  party: PartySummary,
  { rsvps, carts }: GuestList,
  drafts: Draft[],
  sales: Sale[] = [],
): Attendee[] {
  const people = new Map<string, Attendee>();
  function person(name: string, contactId: string | null, key = contactId ?? ''): Attendee {
    const attendee = people.get(key) ?? { key, name, contactId, isHost: false, carts: [], drafts: [], sales: [] };
    people.set(key, attendee);
    return attendee;
  }
  const buyer = ({ name, contactId, guestId }: NonNullable<Draft['customer']>, draftId: string): Attendee =>
    person(name, contactId ?? null, contactId ?? guestId ?? draftId);

  for (const [place, id] of party.hostIds.entries()) person(party.hostNames[place] ?? '', id).isHost = true;
  for (const cart of carts.filter(({ isRequest, status }) => !isRequest && status !== 'cancelled')) {
    if (cart.contactId) person(cart.contactName ?? '', cart.contactId).carts.push(cart);
  }
  for (const rsvp of rsvps) person(rsvp.name, rsvp.contactId).rsvp = rsvp;
  for (const draft of drafts) {
    const { customer, id } = draft;
    if (customer) buyer(customer, id).drafts.push(draft);
  }
  for (const sale of sales) {
    const { customer, id } = sale.memo.draft;
    if (customer) buyer(customer, id).sales.push(sale);
  }
  const rank = (attendee: Attendee): number => GROUPS.indexOf(guestGroupOf(attendee));
  return [...people.values()].sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));
}
