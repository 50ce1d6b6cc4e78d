import type { ExpiringCredit, PartyHost } from '@direct-sales/contract';
import type { CreditUse } from '@direct-sales/domain';
import type { App } from '../../app';
import { found } from '../../errors';
import { loadContact } from '../contacts/contacts';
import { listExpiring } from '../credits/expiry';
import { hostKeyOf } from './party-rows';
import { describeParty } from './reading';
import { openInvitation, type Invitation } from './rsvp-form';

/** All that a host may see. It holds nothing of a guest's or of another host's. */
export interface HostView extends Invitation {
  host: PartyHost;
  expiring: ExpiringCredit[];
  /** What completing a reopened party will not give back. */
  expired?: CreditUse;
  /** The parties booked from hers that are still to be held. */
  bookingsToCome: number;
}

/** A link that was given to a contact who has since been merged leads to the one who stayed. */
export async function openHostPage(app: App, token: string, key: string, origin: string): Promise<HostView> {
  const { books, party } = await openInvitation(app, token, origin);
  const twins = books.select('contacts').select('id').where('mergedIntoId', 'in', party.hostIds);
  const isHers = (contactId: string): boolean => hostKeyOf(party, contactId) === key;
  const givenTo = party.hostIds.find(isHers) ?? (await twins.execute()).map(({ id }) => id).find(isHers);
  const { id } = await loadContact(books, found(givenTo, 'page'), { evenIfGone: true });
  const { hosts, bookings, staysExpired } = await describeParty(books, party);
  const host = hosts.find(({ contactId }) => contactId === id);
  const bookingsToCome = bookings.filter(({ status }) => status === 'upcoming' || status === 'active').length;
  const expired = staysExpired?.find(({ contactId }) => contactId === id);
  return { books, party, host: found(host, 'page'), expired, expiring: await listExpiring(books, id), bookingsToCome };
}
