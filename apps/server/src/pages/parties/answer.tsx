import { rsvpResponseField, type RsvpResponse } from '@direct-sales/contract';
import type { JSX } from 'preact';
import { openGuestConversation } from '../../services/chat/entry';
import { isOpen } from '../../services/parties/party-rows';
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

function Standing({ party, rsvp, superseded }: Answer): JSX.Element {
  const [tone, text] =
    party.cancelledAt !== null
      ? ['danger', `Sorry, ${rsvp.name}. This party was called off.`]
      : party.completedAt !== null
        ? ['success', `Thank you, ${rsvp.name}. This party is over.`]
        : superseded
          ? ['', `Thank you, ${rsvp.name}. A later answer was sent in your name. To replace it, answer again here.`]
          : ['success', `Thank you, ${rsvp.name}. ${THANKS[rsvp.response]}`];
  return (
    <p class={`card ${tone}`} role="status">
      {text}
    </p>
  );
}

function AnswerPage({ token, ...answer }: Answer & { token: string }): JSX.Element {
  const { books, party, rsvp } = answer;
  return (
    <Layout title={party.title} account={books.account}>
      <Standing {...answer} />
      {party.cancelledAt === null && <WhenAndWhere books={books} party={party} withPlace={rsvp.response !== 'no'} />}
      <form method="post" action={`${answerPath(token)}/chat`}>
        <button>Chat and shop with {books.account.settings.displayName}</button>
      </form>
      {isOpen(party) && (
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
