import { Conflict } from '@direct-sales/domain';
import type { App } from '../../app';
import { openBooks, type Books } from '../../db/books';
import { describeError } from '../../log';
import { canSendMail, sendMail } from '../messages/mailer';
import { recoveryLink } from './links';

/* Anyone can have these sent to any address, so they hold nothing that a user typed. */

async function takeTurn(app: App, kind: string, email: string, ip: string): Promise<void> {
  if (!canSendMail(app)) throw new Conflict('mailUnavailable', 'This server cannot send e-mail. Ask whoever runs it.');
  await app.limits.take('accountMail', `${kind} ${ip}`);
  await app.limits.take('accountMail', `${kind} ${email}`);
}

async function sendResetLink(app: App, email: string): Promise<void> {
  const accounts = app.database.reader.selectFrom('accounts').select('id').where('email', '=', email);
  const row = await accounts.where('practice', '=', 0).where('passwordHash', 'is not', null).executeTakeFirst();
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

export async function mailConfirmationLink(books: Books, ip: string): Promise<void> {
  const { app, account } = books;
  if (account.practice) throw new Conflict('practiceAccount', 'A practice account sends no mail.');
  if (account.emailConfirmed) throw new Conflict('alreadyConfirmed', 'Your address is already confirmed.');
  await takeTurn(app, 'confirm', account.email, ip);
  const text = [
    'To let Direct Sales Manager mail invoices and reminders in your name, open this link within a day.',
    recoveryLink(books, 'confirm-email'),
    'If you did not ask for this, ignore it.',
  ];
  try {
    await sendMail(app, { to: account.email, subject: 'Confirm your e-mail address', text: text.join('\n\n') });
  } catch (error) {
    app.log.warn('An address confirmation was not mailed', describeError(error));
    throw new Conflict('mailFailed', 'The e-mail could not be sent. Try again later, or ask whoever runs this server.');
  }
}
