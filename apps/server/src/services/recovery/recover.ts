import type { Books } from '../../db/books';
import { changeAddress, takeFromPracticeAccount } from '../accounts/address';
import { hashPassword, replacePassword } from '../accounts/passwords';
import { rememberCaller } from '../accounts/sign-in';
import { canSendMail } from '../messages/mailer';
import { assertLink } from './links';
import { mailChangeLink, mailChangeNotice } from './mails';

/* Each link is checked under the account's lock, so that two uses at once cannot both succeed. */

export async function resetPassword(books: Books, proof: string, password: string, ip: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await books.transact(async (tx) => {
    assertLink(tx, 'reset-password', proof);
    await replacePassword(tx, passwordHash);
    await rememberCaller(tx, { ip });
  });
}

export function confirmEmail(books: Books, proof: string): Promise<void> {
  return books.transact(async (tx) => {
    assertLink(tx, 'confirm-email', proof);
    await tx.updateAccount({ emailConfirmed: 1 });
  });
}

/** Without mail nobody can prove an address, so it changes unconfirmed, as at sign-up. */
export async function askToChangeEmail(books: Books, email: string, ip: string): Promise<{ linkSent: boolean }> {
  if (email === books.account.email) return { linkSent: false };
  const linkSent = canSendMail(books.app);
  if (linkSent) await mailChangeLink(books, email, ip);
  else await books.transact((tx) => changeAddress(tx, email, { confirmed: false }));
  return { linkSent };
}

export async function changeEmail(books: Books, proof: string, email: string): Promise<void> {
  assertLink(books, 'change-email', proof, email);
  await takeFromPracticeAccount(books, email);
  await books.transact(async (tx) => {
    assertLink(tx, 'change-email', proof, email);
    await changeAddress(tx, email, { confirmed: true });
  });
  mailChangeNotice(books.app, books.account.email);
}
