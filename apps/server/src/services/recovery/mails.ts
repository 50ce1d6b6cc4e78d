import { Conflict } from '@direct-sales/domain';
import type { App } from '../../app';
import { openBooks, type Books } from '../../db/books';
import { describeError } from '../../log';
import { networkOf } from '../../rate-limits';
import { canSendMail, sendMail } from '../messages/mailer';
import { recoveryLink } from './links';

/* Anyone can have these sent to any address, so they hold nothing that a user typed. */

async function takeTurn(app: App, kind: string, email: string, ip: string): Promise<void> {
  if (!canSendMail(app)) throw new Conflict('mailUnavailable', 'This server cannot send e-mail. Ask whoever runs it.');
  await app.limits.take('accountMail', `${kind} ${networkOf(ip)}`);
  await app.limits.take('accountMail', `${kind} ${email}`);
}

async function sendResetLink(app: App, email: string): Promise<void> {
  const accounts = app.database.reader.selectFrom('accounts').select('id').where('email', '=', email);
  const row = await accounts.where('passwordHash', 'is not', null).executeTakeFirst();
  if (!row) return;
  const text = [
    'To choose a new password for Direct Sales Manager, open this link. It works once, within an hour.',
    recoveryLink(await openBooks(app, row.id), 'reset-password'),
    'If you did not ask for this, ignore it. Your password stays as it is.',
  ];
  await sendMail(app, { to: email, subject: 'Reset your password', text: text.join('\n\n') });
}

/** Answers before the address is even looked up, so that the time taken does not show who has an account. */
export async function mailResetLink(app: App, email: string, ip: string): Promise<void> {
  await takeTurn(app, 'reset', email, ip);
  setImmediate(() => {
    sendResetLink(app, email).catch((error) => app.log.warn('A password reset was not mailed', describeError(error)));
  });
}

/** For a mail that she is waiting for, and so must know about if it did not go. */
async function sendNow(app: App, to: string, subject: string, paragraphs: string[]): Promise<void> {
  try {
    await sendMail(app, { to, subject, text: paragraphs.join('\n\n') });
  } catch (error) {
    app.log.warn('An address confirmation was not mailed', describeError(error));
    throw new Conflict('mailFailed', 'The e-mail could not be sent. Try again later, or ask whoever runs this server.');
  }
}

export async function mailConfirmationLink(books: Books, ip: string): Promise<void> {
  const { app, account } = books;
  if (account.practice) throw new Conflict('practiceAccount', 'A practice account sends no mail.');
  if (account.emailConfirmed) throw new Conflict('alreadyConfirmed', 'Your address is already confirmed.');
  await takeTurn(app, 'confirm', account.email, ip);
  await sendNow(app, account.email, 'Confirm your e-mail address', [
    'To let Direct Sales Manager mail invoices and reminders in your name, open this link within a day.',
    recoveryLink(books, 'confirm-email'),
    'If you did not ask for this, ignore it.',
  ]);
}

export async function mailChangeLink(books: Books, newEmail: string, ip: string): Promise<void> {
  await takeTurn(books.app, 'change', newEmail, ip);
  await sendNow(books.app, newEmail, 'Confirm your new e-mail address', [
    'To sign in to Direct Sales Manager with this address from now on, open this link within a day.',
    recoveryLink(books, 'change-email', newEmail),
    'If you did not ask for this, ignore it.',
  ]);
}

/** Tells the old address, in case it was not her doing. */
export function mailChangeNotice(app: App, oldEmail: string): void {
  const text =
    'Your Direct Sales Manager account now signs in with another address. If you did not change it, tell whoever runs your server at once.';
  sendMail(app, { to: oldEmail, subject: 'Your sign-in address was changed', text }).catch((error) =>
    app.log.warn('A change of address was not announced', describeError(error)),
  );
}
