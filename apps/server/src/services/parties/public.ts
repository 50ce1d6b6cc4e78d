import type { PartySummary } from '@direct-sales/contract';
import type { Books } from '../../db/books';
import { DAY, iso } from '../../time';
import { IS_OPEN, rsvpPath, statusOf, toPartyRecord } from './party-rows';

const MOST_SHOWN = 20;
/** A party that she never completed stops being advertised. */
const SHOWN_FOR = 14 * DAY;

export type OpenParty = Pick<PartySummary, 'id' | 'title' | 'type' | 'startsAt' | 'status' | 'rsvpUrl'>;

/** Her active and upcoming parties as anyone may see them, soonest first: without the place, the hosts or the sales. */
export async function listOpenParties(books: Books): Promise<OpenParty[]> {
  const rows = books
    .select('parties')
    .selectAll()
    .where(IS_OPEN)
    .where('startsAt', '>', books.now - SHOWN_FOR);
  return (await rows.orderBy('startsAt').limit(MOST_SHOWN).execute()).map(toPartyRecord).map((party) => ({
    id: party.id,
    title: party.title,
    type: party.type,
    startsAt: iso(party.startsAt),
    status: statusOf(party, books.now),
    rsvpUrl: books.origin + rsvpPath(party),
  }));
}

/** `Friday, March 5 at 7:00 PM CST`, in her time zone. */
export function describeStart({ account }: Books, startsAt: number): string {
  const { timeZone } = account.settings;
  const date = { weekday: 'long', month: 'long', day: 'numeric' } as const;
  const time = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' } as const;
  return new Date(startsAt).toLocaleString('en-US', { ...date, ...time, timeZone });
}
