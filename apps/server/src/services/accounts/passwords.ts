import { InvalidInput } from '@direct-sales/domain';
import { hash, verify } from '@node-rs/argon2';
import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import { Unauthorized } from '../../errors';
import { endSessions } from './sessions';

/** Argon2id at the library's defaults. It takes a while, so it never runs inside a transaction. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

async function isPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  // The same wait as for a wrong password, so that the time taken does not show who has an account.
  await hashPassword(password);
  return false;
}

export async function booksByPassword(app: App, email: string, password: string, origin: string): Promise<Books> {
  const accounts = app.database.reader.selectFrom('accounts').select(['id', 'passwordHash']);
  const row = await accounts.where('email', '=', email).executeTakeFirst();
  if (!(await isPassword(password, row?.passwordHash)) || !row) {
    throw new Unauthorized('The e-mail address or password is wrong.', 'wrongCredentials');
  }
  return openBooks(app, row.id, origin);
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
