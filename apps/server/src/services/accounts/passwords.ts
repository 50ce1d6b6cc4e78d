import { InvalidInput } from '@direct-sales/domain';
import { hash, verify } from '@node-rs/argon2';
import type { Books, Transaction } from '../../db/books';
import { endSessions } from './sessions';

/** Argon2id at the library's defaults. It takes a while, so it never runs inside a transaction. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

export async function isPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  // The same wait as for a wrong password, so that the time taken does not show who has an account.
  await hashPassword(password);
  return false;
}

/** For a signed-in user. A mistake is a 422 at the field, since a 401 would sign her out. */
export async function confirmPassword({ app, account }: Books, password = ''): Promise<void> {
  await app.limits.take('password', account.id);
  if (!(await isPassword(password, account.passwordHash)))
    throw new InvalidInput('password', 'That password is wrong.');
}

export async function replacePassword(tx: Transaction, passwordHash: string, keptTokenHash?: string): Promise<void> {
  await tx.updateAccount({ passwordHash });
  await endSessions(tx, { except: keptTokenHash });
}

export async function changePassword(
  books: Books,
  { password, newPassword }: { password: string; newPassword: string },
  tokenHash: string,
): Promise<void> {
  try {
    await confirmPassword(books, password);
  } catch (error) {
    // After a lost answer she sends the same again, and the new password is already in force.
    if (!(error instanceof InvalidInput && (await isPassword(newPassword, books.account.passwordHash)))) throw error;
  }
  const passwordHash = await hashPassword(newPassword);
  await books.transact((tx) => replacePassword(tx, passwordHash, tokenHash));
}
