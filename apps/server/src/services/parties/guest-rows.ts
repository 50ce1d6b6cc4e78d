import type { Rsvp } from '@direct-sales/contract';
import { groupBy } from '@direct-sales/domain';
import type { Books } from '../../db/books';

/** One person on a party's list, however often she has answered. Her `id` is that of her first answer. */
export interface Guest extends Omit<Rsvp, 'remindedAt'> {
  answerIds: string[];
  /** The answer that stands. */
  latestId: string;
  remindedAt: number | null;
  /** Her e-mail address is one that only a visitor has vouched for. */
  isStranger: boolean;
}

/** A party's guests, or one of them, under their contacts' names and details as they are today. */
export async function loadGuests(books: Books, partyId: string, contactId?: string): Promise<Guest[]> {
  let rows = books
    .select('rsvps')
    .innerJoin('contacts', (join) =>
      join.onRef('contacts.accountId', '=', 'rsvps.accountId').onRef('contacts.id', '=', 'rsvps.contactId'),
    )
    .selectAll('rsvps')
    .select([
      'contacts.name as cardName',
      'contacts.email as cardEmail',
      'contacts.phone as cardPhone',
      'contacts.status',
    ])
    .where('partyId', '=', partyId);
  if (contactId) rows = rows.where('contactId', '=', contactId);
  const byContact = groupBy(await rows.orderBy('rsvps.id').execute(), (row) => row.contactId);

  return [...byContact.values()].map((answers) => {
    const latest = answers.reduce((last, answer) => (answer.answeredIn >= last.answeredIn ? answer : last));
    const reminded = answers.flatMap(({ remindedAt }) => remindedAt ?? []);
    const vouchedFor = latest.status !== 'lead' || answers.some(({ tokenHash }) => tokenHash === null);
    return {
      ...{ id: answers[0].id, answerIds: answers.map(({ id }) => id), latestId: latest.id, partyId },
      ...{ contactId: latest.contactId, name: latest.cardName, response: latest.response },
      ...{ email: latest.cardEmail ?? latest.email, phone: latest.cardPhone ?? latest.phone },
      remindedAt: reminded.length > 0 ? Math.max(...reminded) : null,
      isStranger: !vouchedFor || latest.cardEmail === null,
    };
  });
}

export const isExpected = ({ response }: Guest): boolean => response !== 'no';
