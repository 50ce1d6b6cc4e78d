import type { Session } from '@direct-sales/contract';
import { Conflict } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { openBooks } from '../../db/books';
import { emailTaken, insertAccount } from './accounts';
import { deleteAccount } from './deletion';
import { admit, type Caller } from './sign-in';

/* Which account an e-mail address signs in to. */

/** The other account that signs in with this address. */
export function holderOf(books: Books, email: string): Promise<{ id: string; practice: number } | undefined> {
  const accounts = books.db.selectFrom('accounts').select(['id', 'practice']);
  return accounts.where('email', '=', email).where('id', '!=', books.account.id).executeTakeFirst();
}

export async function changeAddress(tx: Transaction, email: string, how: { confirmed: boolean }): Promise<void> {
  if (await holderOf(tx, email)) throw emailTaken();
  await tx.updateAccount({ email, emailConfirmed: Number(how.confirmed) });
}

/** For someone who has proved the mailbox. A real account's books are never given up this way. */
export async function takeFromPracticeAccount(books: Books, email: string): Promise<void> {
  const holder = await holderOf(books, email);
  if (!holder?.practice) return;
  await (
    await openBooks(books.app, holder.id)
  ).transact(async (tx) => {
    if (tx.account.email === email) await deleteAccount(tx);
  });
}

/** Practice books hold test money, so the real account takes only her sign-in and settings. Gives its id. */
async function replaceByRealAccount(tx: Transaction): Promise<string> {
  const { email, emailConfirmed, passwordHash, settings, practice } = tx.account;
  if (!practice) throw new Conflict('alreadyReal', 'This is already a real account.');
  await deleteAccount(tx, 'accountMoved');
  return insertAccount(tx.db, { email, emailConfirmed, passwordHash, settings, practice: false });
}

export async function moveToRealAccount(books: Books, caller: Caller): Promise<Session> {
  const id = await books.transact(replaceByRealAccount);
  return admit(await openBooks(books.app, id, books.origin), caller);
}
