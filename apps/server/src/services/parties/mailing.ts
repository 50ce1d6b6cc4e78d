import type { ResponseOf, Routes } from '@direct-sales/contract';
import { phoneKeyOf } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { queueMessage } from '../messages/queue';
import type { Guest } from './guest-rows';
import { letterOf, type PartyLetterKind } from './letters';
import type { PartyRecord } from './party-rows';

/** Anyone can type any address into the public form, so the server mails only this many of those per party unasked. */
export const MOST_STRANGERS_MAILED = 20;

const HELD = 'Many new guests signed up for this party. Send this if you know who it is.';

export type Written = ResponseOf<Routes['remindGuests']>;

/** The messages that wait for her to send them: those to some strangers, or all. */
export interface Holding {
  held?: Guest[];
  allHeldBecause?: string;
}

/** Where a message to her would go. Empty where there is nowhere. */
export const addressOf = ({ email, phone }: Guest): string => email ?? phoneKeyOf(phone ?? '');

/** Of a whole guest list. Those who now say no keep their place, so that changing answers cannot make room for more. */
export function strangersBeyondLimit(guests: Guest[]): Guest[] {
  return guests.filter(({ isStranger, email }) => isStranger && email).slice(MOST_STRANGERS_MAILED);
}

/** One message per address, so a couple who share one get one. `told` are guests whose addresses need none. */
export async function writeToGuests(
  tx: Transaction,
  party: PartyRecord,
  kind: PartyLetterKind,
  guests: Guest[],
  { told = [], held = [], allHeldBecause }: Holding & { told?: Guest[] },
): Promise<Written> {
  const done = new Set(['', ...told.map(addressOf)]);
  const letter = letterOf(tx, party, kind);
  const counts = { queued: 0, ready: 0 };
  for (const guest of guests) {
    if (done.has(addressOf(guest))) continue;
    done.add(addressOf(guest));
    const heldBecause = held.includes(guest) ? HELD : allHeldBecause;
    const { status } = await queueMessage(tx, { kind, to: guest, ...letter, refId: guest.id, heldBecause });
    counts[status === 'queued' ? 'queued' : 'ready'] += 1;
  }
  return counts;
}
