import { rsvpResponseField, type RsvpResponse } from '@direct-sales/contract';
import type { JSX } from 'preact';
import { openGuestConversation } from '../../services/chat/entry';
import { changeAnswer, openAnswer, type Answer } from '../../services/parties/rsvp-form';
import { Layout } from '../Layout';
import type { PageAnswer, PublicPage, Visit } from '../page';
import { ResponseChoice, WhenAndWhere } from './parts';

const THANKS: Record<RsvpResponse, string> = {
  yes: 'You’re on the list.',
  maybe: 'You’re down as a maybe.',
  no: 'Sorry you can’t make it.',
};

export function answerPath(token: string): string {
  return `/rsvp/answer/${token}`;
}

function AnswerPage({ books, party, rsvp, token }: Answer & { token: string }): JSX.Element {
  const over = party.completedAt !== null;
  return (
    <Layout title={party.title} account={books.account}>
      <p class="card success" role="status">
        Thank you, {rsvp.name}. {over ? 'This party is over.' : THANKS[rsvp.response]}
      </p>
      <WhenAndWhere books={books} party={party} withPlace={rsvp.response !== 'no'} />
      <form method="post" action={`${answerPath(token)}/chat`}>
        <button>Chat and shop with {books.account.settings.displayName}</button>
      </form>
      {!over && (
        <form method="post">
          <ResponseChoice form={{ values: { response: rsvp.response }, errors: {} }} legend="Plans changed?" />
          <button class="outlined">Change my answer</button>
        </form>
      )}
      <p class="muted">This page is yours alone. Bookmark it to come back to your answer and your chat.</p>
    </Layout>
  );
}

const open = ({ app, param, origin }: Visit): Promise<Answer> => openAnswer(app, param('token'), origin);

export const answerPages: PublicPage[] = [
  {
    path: answerPath(':token'),
    get: async (visit) => <AnswerPage {...await open(visit)} token={visit.param('token')} />,
    async post(visit: Visit): Promise<PageAnswer> {
      const { books, rsvp } = await open(visit);
      const response = rsvpResponseField.parse(visit.form.response);
      await books.transact((tx) => changeAnswer(tx, rsvp, response));
      return { redirect: answerPath(visit.param('token')) };
    },
  },
  {
    path: `${answerPath(':token')}/chat`,
    async post(visit: Visit): Promise<PageAnswer> {
      const { books, rsvp } = await open(visit);
      const guest = { partyId: rsvp.partyId, contactId: rsvp.contactId, visitorName: rsvp.name, key: rsvp.id };
      return { redirect: (await books.transact((tx) => openGuestConversation(tx, guest))).url };
    },
  },
];
