import { rsvpFormSchema } from '@direct-sales/contract';
import type { JSX } from 'preact';
import { newSecret } from '../../ids';
import { isOpen } from '../../services/parties/party-rows';
import { answerInvitation, openInvitation, type Invitation } from '../../services/parties/rsvp-form';
import { Field, type FormState } from '../Field';
import { Layout } from '../Layout';
import { tryForm, type PublicPage, type Visit } from '../page';
import { answerPath } from './answer';
import { Refusal, ResponseChoice, WhenAndWhere } from './parts';

function InvitationPage({
  books,
  party,
  form,
  message,
}: Invitation & { form: FormState; message?: string }): JSX.Element {
  return (
    <Layout title={party.title} account={books.account}>
      {isOpen(party) ? (
        <form method="post">
          <WhenAndWhere books={books} party={party} withPlace={false} />
          <Refusal form={form} message={message} />
          <input type="hidden" name="key" value={newSecret()} />
          <Field form={form} name="name" label="Your name" autocomplete="name" required />
          <Field form={form} name="email" label="E-mail" type="email" autocomplete="email" />
          <Field form={form} name="phone" label="Phone" type="tel" autocomplete="tel" />
          <p class="muted">Give either one, for a reminder the day before.</p>
          <ResponseChoice form={form} legend="Will you come?" />
          <button>Send my answer</button>
        </form>
      ) : (
        <p class="card">
          This party {party.cancelledAt === null ? 'is over' : 'was called off'}, so it takes no more answers.
        </p>
      )}
    </Layout>
  );
}

const open = ({ app, param, origin }: Visit): Promise<Invitation> => openInvitation(app, param('token'), origin);

export const invitationPage: PublicPage = {
  path: '/rsvp/:token',
  get: async (visit) => <InvitationPage {...await open(visit)} form={{ values: { response: 'yes' }, errors: {} }} />,
  async post(visit) {
    const { books, party } = await open(visit);
    return tryForm(
      visit,
      async () => {
        const answer = rsvpFormSchema.parse(visit.form);
        return { redirect: answerPath(await books.transact((tx) => answerInvitation(tx, party.id, answer))) };
      },
      (form, message) => <InvitationPage books={books} party={party} form={form} message={message} />,
    );
  },
};
