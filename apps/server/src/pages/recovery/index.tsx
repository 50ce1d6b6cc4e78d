import { newPasswordField } from '@direct-sales/contract';
import type { JSX } from 'preact';
import { z } from 'zod';
import { openBooks, type Books } from '../../db/books';
import { holderOf } from '../../services/accounts/address';
import { assertLink, type LinkPurpose } from '../../services/recovery/links';
import { changeEmail, confirmEmail, resetPassword } from '../../services/recovery/recover';
import { BLANK_FORM, Field, type FormState } from '../Field';
import { Layout } from '../Layout';
import { tryForm, type PublicPage, type Visit } from '../page';

const passwordForm = z.object({ password: newPasswordField });

async function followLink({ app, param }: Visit, purpose: LinkPurpose, newEmail?: string): Promise<Books> {
  const books = await openBooks(app, param('accountId'));
  assertLink(books, purpose, param('proof'), newEmail);
  return books;
}

function PasswordForm({ books, form, problem }: { books: Books; form: FormState; problem?: string }): JSX.Element {
  return (
    <Layout title="Choose a new password">
      <form method="post" class="card">
        <p>For {books.account.email}. Use at least 8 characters. Every phone will be signed out.</p>
        {books.account.practice === 1 && (
          <p>This is a practice account. Once you are in, Settings lets you replace it with a real one.</p>
        )}
        {problem && !form.errors.password && <p class="error">{problem}</p>}
        <Field form={form} name="password" label="New password" type="password" autocomplete="new-password" required />
        <button>Set the password</button>
      </form>
    </Layout>
  );
}

function Done({ title, message }: { title: string; message: string }): JSX.Element {
  return (
    <Layout title={title}>
      <p class="card">{message}</p>
    </Layout>
  );
}

const resetPage: PublicPage = {
  path: '/reset-password/:accountId/:proof',
  get: async (visit) => <PasswordForm books={await followLink(visit, 'reset-password')} form={BLANK_FORM} />,
  async post(visit) {
    const books = await followLink(visit, 'reset-password');
    return tryForm(
      visit,
      async () => {
        await resetPassword(books, visit.param('proof'), passwordForm.parse(visit.form).password, visit.ctx.ip);
        return <Done title="Password changed" message="Go back to the app, and sign in with your new password." />;
      },
      (form, problem) => <PasswordForm books={books} form={form} problem={problem} />,
    );
  },
};

/** Opening it changes nothing, since mail scanners open links too. */
const confirmationPage: PublicPage = {
  path: '/confirm-email/:accountId/:proof',
  get: async (visit) => (
    <Layout title="Confirm your e-mail address">
      <form method="post" class="card">
        <p>
          Customers’ replies will go to {(await followLink(visit, 'confirm-email')).account.email}. Confirm only if you
          asked for this in the app.
        </p>
        <button>Confirm my address</button>
      </form>
    </Layout>
  ),
  async post(visit) {
    await confirmEmail(await followLink(visit, 'confirm-email'), visit.param('proof'));
    return <Done title="Address confirmed" message="Invoices and reminders can now be mailed in your name." />;
  },
};

const newEmailOf = ({ ctx }: Visit): string => String(ctx.query.to);

const changePage: PublicPage = {
  path: '/change-email/:accountId/:proof',
  async get(visit) {
    const email = newEmailOf(visit);
    const holder = await holderOf(await followLink(visit, 'change-email', email), email);
    if (holder && !holder.practice) {
      const message = `Another account signs in with ${email}. To free the address, tap “Forgot your password?” in the app, sign in to that account, and delete it or change its address. Then open this link again.`;
      return <Done title="This address is in use" message={message} />;
    }
    return (
      <Layout title="Confirm your new address">
        <form method="post" class="card">
          <p>
            You will sign in with {email}, and customers’ replies will go there. Confirm only if you asked for this in
            the app.
          </p>
          {holder && (
            <p class="error">A practice account has this address. Confirming deletes that practice account.</p>
          )}
          <button>Use this address</button>
        </form>
      </Layout>
    );
  },
  async post(visit) {
    const email = newEmailOf(visit);
    await changeEmail(await followLink(visit, 'change-email', email), visit.param('proof'), email);
    return <Done title="Address changed" message={`From now on, sign in with ${email}.`} />;
  },
};

export const recoveryPages = [resetPage, confirmationPage, changePage];
