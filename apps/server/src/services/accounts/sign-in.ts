import type { Session } from '@direct-sales/contract';
import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import { Unauthorized } from '../../errors';
import { digest } from '../../ids';
import { networkOf } from '../../rate-limits';
import { openSession } from './accounts';
import { isPassword } from './passwords';

/*
 * Guessers must be slowed without shutting her out. So all strangers share one allowance of tries at her account,
 * while each phone and network that has got in before has an allowance of its own, which they cannot use up.
 */

/** Of each kind, so that a phone that roams over many networks is not forgotten for them. */
const CALLERS_KEPT = 20;

export interface Caller {
  ip: string;
  /** A secret that the app made up for this phone. */
  deviceKey?: string;
}

/** The phone comes first, since a guesser may share her network. */
function hashesOf(accountId: string, { ip, deviceKey }: Caller): string[] {
  const network = `network:${digest(`${accountId} ${networkOf(ip)}`)}`;
  return deviceKey ? [`device:${digest(`${accountId} ${deviceKey}`)}`, network] : [network];
}

/** For a caller who has just shown that the account is hers. */
export async function rememberCaller(tx: Transaction, caller: Caller): Promise<void> {
  const rows = hashesOf(tx.account.id, caller).map((callerHash) => ({ callerHash, at: tx.now }));
  await tx.upsert('knownCallers', ['callerHash'], rows);
  const known = await tx.select('knownCallers').select('callerHash').orderBy('at', 'desc').execute();
  const oldest = ['device', 'network'].flatMap((kind) =>
    known
      .map((row) => row.callerHash)
      .filter((hash) => hash.startsWith(kind))
      .slice(CALLERS_KEPT),
  );
  if (oldest.length > 0) await tx.delete('knownCallers').where('callerHash', 'in', oldest).execute();
}

export function admit(books: Books, caller: Caller): Promise<Session> {
  return books.transact(async (tx) => {
    await rememberCaller(tx, caller);
    return openSession(tx);
  });
}

/** `target` names the password that is being tried at, so a new password starts every allowance afresh. */
async function takeTry({ database, limits }: App, accountId: string, target: string, caller: Caller): Promise<void> {
  const hashes = hashesOf(accountId, caller);
  const callers = database.reader.selectFrom('knownCallers').select('callerHash').where('accountId', '=', accountId);
  const rows = await callers.where('callerHash', 'in', hashes).execute();
  const known = hashes.find((hash) => rows.some((row) => row.callerHash === hash));
  if (known) return limits.take('signIn', `${target} ${known}`);

  await limits.take('signIn', caller.ip);
  await limits.take('password', `${target} ${networkOf(caller.ip)}`);
  await limits.take('signIn', target);
}

export async function signIn(
  app: App,
  { email, password, ...caller }: Caller & { email: string; password: string },
  origin: string,
): Promise<Session> {
  const accounts = app.database.reader.selectFrom('accounts').select(['id', 'passwordHash']);
  const row = await accounts.where('email', '=', email).executeTakeFirst();
  await takeTry(app, row?.id ?? '', row?.passwordHash ?? email, caller);

  const wrong = new Unauthorized('The e-mail address or password is wrong.', 'wrongCredentials');
  if (!(await isPassword(password, row?.passwordHash)) || !row) throw wrong;
  const books = await openBooks(app, row.id, origin);
  return books.transact(async (tx) => {
    // A reset may have come while the password was being checked.
    if (tx.account.passwordHash !== row.passwordHash) throw wrong;
    return admit(tx, caller);
  });
}
