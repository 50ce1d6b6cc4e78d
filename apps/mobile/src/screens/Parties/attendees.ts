import type { GuestList, Party, PartyCart, Rsvp } from '@direct-sales/contract';
import type { Draft } from '../../store/drafts';

/** Someone at a party: a host, a guest who answered, or a person with a cart there. */
export interface Attendee {
  key: string;
  name: string;
  /** Null for a guest who so far exists only in a cart on this phone. */
  contactId: string | null;
  isHost: boolean;
  /** Her first answer stands. Later ones came through the public form, so anyone may have typed them. */
  rsvps: Rsvp[];
  carts: PartyCart[];
  drafts: Draft[];
}

export function isUnpaid({ status }: PartyCart): boolean {
  return status === 'draft' || status === 'awaitingPayment';
}

export function guestGroupOf({ isHost, rsvps, carts, drafts }: Attendee): (typeof GROUPS)[number] {
  if (isHost) return 'Hosts';
  const response = carts.length + drafts.length > 0 ? 'yes' : rsvps[0]?.response;
  return response === 'no' ? 'Not coming' : response === 'maybe' ? 'Maybe' : 'Coming';
}

const GROUPS = ['Coming', 'Hosts', 'Maybe', 'Not coming'] as const;

/** One row per person, by group and then by name. Carts are tied to her by contact id, never by name. */
export function attendeesOf(party: Party, { rsvps, carts }: GuestList, drafts: Draft[]): Attendee[] {
  const people = new Map<string, Attendee>();
  function person(name: string, contactId: string | null, key = contactId ?? ''): Attendee {
    const attendee = people.get(key) ?? { key, name, contactId, isHost: false, rsvps: [], carts: [], drafts: [] };
    people.set(key, attendee);
    return attendee;
  }

  for (const host of party.hosts) person(host.name, host.contactId).isHost = true;
  for (const cart of carts) if (cart.contactId) person(cart.contactName ?? '', cart.contactId).carts.push(cart);
  for (const rsvp of rsvps) person(rsvp.name, rsvp.contactId).rsvps.push(rsvp);
  for (const draft of drafts) {
    const { customer, id } = draft;
    if (customer) person(customer.name, customer.contactId ?? null, customer.contactId ?? id).drafts.push(draft);
  }
  const rank = (attendee: Attendee): number => GROUPS.indexOf(guestGroupOf(attendee));
  return [...people.values()].sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));
}
