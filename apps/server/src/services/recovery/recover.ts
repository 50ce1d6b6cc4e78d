import type { Books } from '../../db/books';
import { hashPassword, replacePassword } from '../accounts/passwords';
import { assertLink } from './links';

/* Each link is checked under the account's lock, so that two uses at once cannot both succeed. */

export async function resetPassword(books: Books, proof: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await books.transact(async (tx) => {
    assertLink(tx, 'reset-password', proof);
    await replacePassword(tx, passwordHash);
  });
}

export function confirmEmail(books: Books, proof: string): Promise<void> {
  return books.transact(async (tx) => {
    assertLink(tx, 'confirm-email', proof);
    await tx.updateAccount({ emailConfirmed: 1 });
  });
}
