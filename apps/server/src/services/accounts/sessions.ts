import type { App } from '../../app';
import { toAccount } from '../../db/account';
import { Books, type Transaction } from '../../db/books';
import { Unauthorized } from '../../errors';
import { digest, newSecret } from '../../ids';
import { DAY, MINUTE } from '../../time';

const LIFETIME = 90 * DAY;

/** A use is written down only this often, so that reading does not turn into writing. */
const USE_GRAIN = MINUTE;

const FAREWELLS = {
  accountDeleted: 'Your account and all its data have been deleted.',
  accountMoved: 'Your real account is ready. Sign in with the same e-mail address and password.',
};

async function refusalOf({ database }: App, tokenHash: string): Promise<Unauthorized> {
  const orphans = database.reader.selectFrom('orphanedSessions').select('cause');
  const orphan = await orphans.where('tokenHash', '=', tokenHash).executeTakeFirst();
  return orphan ? new Unauthorized(FAREWELLS[orphan.cause], orphan.cause) : new Unauthorized();
}

/** Only the token's hash is stored, so a copy of the database signs nobody in. */
export async function startSession(tx: Transaction): Promise<string> {
  const token = newSecret(32);
  await tx.insert('sessions', [{ tokenHash: digest(token), lastUsedAt: tx.now }]);
  return token;
}

export async function authenticate(
  app: App,
  token: string,
  origin: string,
): Promise<{ books: Books; tokenHash: string }> {
  const tokenHash = digest(token);
  const row = await app.database.reader
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .selectAll('accounts')
    .select('sessions.lastUsedAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  const now = Date.now();
  if (!row || now - row.lastUsedAt > LIFETIME) throw await refusalOf(app, tokenHash);
  if (now > (row.expiresAt ?? now)) throw new Unauthorized(FAREWELLS.accountDeleted, 'accountDeleted');

  if (now - row.lastUsedAt > USE_GRAIN) {
    // A read goes on even when this write has to wait or fails, as on a full disk.
    const use = app.database.writer.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash);
    use.execute().catch(() => undefined);
  }
  return { books: new Books(app, toAccount(row), origin), tokenHash };
}

/** Ends one session, every other one, or all of them, with their sockets. */
export async function endSessions(tx: Transaction, which: { only?: string; except?: string } = {}): Promise<void> {
  let query = tx.delete('sessions');
  if (which.only) query = query.where('tokenHash', '=', which.only);
  if (which.except) query = query.where('tokenHash', '!=', which.except);
  const tokenHashes = (await query.returning('tokenHash').execute()).map((row) => row.tokenHash);
  tx.afterCommit(() => tx.app.events.emit('sessionsEnded', tokenHashes));
}

/** A session that has already ended, or never was, is no error. */
export async function revokeSession(app: App, tokenSha256: string, origin: string): Promise<void> {
  const tokenHash = Buffer.from(tokenSha256, 'hex').toString('base64url');
  const row = await app.database.reader
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .selectAll('accounts')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (row) await new Books(app, toAccount(row), origin).transact((tx) => endSessions(tx, { only: tokenHash }));
}

/** Ends the sessions of an account that is going, and keeps the cause for each phone's next call. */
export async function orphanSessions(tx: Transaction, cause: keyof typeof FAREWELLS): Promise<void> {
  const orphans = tx.select('sessions').select((eb) => ['tokenHash', eb.val(cause).as('cause'), 'lastUsedAt']);
  await tx.db.insertInto('orphanedSessions').columns(['tokenHash', 'cause', 'at']).expression(orphans).execute();
  await endSessions(tx);
}

export async function removeExpiredSessions({ database: { writer } }: App): Promise<void> {
  const oldest = Date.now() - LIFETIME;
  await writer.deleteFrom('sessions').where('lastUsedAt', '<', oldest).execute();
  await writer.deleteFrom('orphanedSessions').where('at', '<', oldest).execute();
}
