import { DEFAULT_SETTINGS, type Session, type Settings, type User } from '@direct-sales/contract';
import { Conflict, fold, InvalidInput, Refusal } from '@direct-sales/domain';
import type { Kysely } from 'kysely';
import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import type { Tables } from '../../db/tables';
import { newId } from '../../ids';
import { iso } from '../../time';
import { followDiscount, takeBackDiscount } from '../catalog/discount';
import { merchantOf } from '../payments/merchant';
import { startSession } from './sessions';

export function userOf(books: Books): User {
  const { id, email, emailConfirmed, slug, practice, merchantAccountId, expiresAt, settings } = books.account;
  return {
    id,
    email,
    emailConfirmed: Boolean(emailConfirmed),
    slug,
    practice: Boolean(practice),
    merchantAccountId,
    expiresAt: expiresAt === null ? null : iso(expiresAt),
    ...merchantOf(books),
    ...settings,
  };
}

interface NewAccount {
  email: string;
  emailConfirmed?: number;
  passwordHash: string | null;
  practice: boolean;
  expiresAt?: number;
}

export function assertSignUpOpen({ config }: App): void {
  if (config.signUpOpen) return;
  throw new Conflict('signUpClosed', 'This server is not taking new accounts. Ask whoever runs it.');
}

export function emailTaken(): Refusal {
  const message = 'An account with this e-mail address already exists. If the address is yours, reset its password.';
  return new Refusal('emailTaken', message, { email: message });
}

/** Gives the new account's id. */
export async function insertAccount(db: Kysely<Tables>, account: NewAccount & { settings: Settings }): Promise<string> {
  const { email, emailConfirmed = 0, passwordHash, settings } = account;
  const id = newId();
  const name = fold(settings.displayName).match(/[a-z0-9]+/g) ?? [];
  const created = await db
    .insertInto('accounts')
    .values({
      id,
      email,
      emailConfirmed,
      passwordHash,
      slug: [name.join('-').slice(0, 40), id.slice(-8)].filter(Boolean).join('-'),
      practice: Number(account.practice),
      merchantStatus: 'none',
      merchantAccountId: null,
      revision: 0,
      storedBytes: 0,
      lastOrderNumber: 0,
      createdAt: Date.now(),
      expiresAt: account.expiresAt ?? null,
      settings: JSON.stringify(settings),
      cart: JSON.stringify({ id: newId(), couponCodes: [] }),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw emailTaken();
  return id;
}

export async function createAccount(
  app: App,
  { displayName, timeZone, ...account }: NewAccount & Pick<Settings, 'displayName' | 'timeZone'>,
  origin?: string,
): Promise<Books> {
  const settings = { ...DEFAULT_SETTINGS, displayName, timeZone };
  return openBooks(app, await insertAccount(app.database.writer, { ...account, settings }), origin);
}

export function openSession(books: Books): Promise<Session> {
  return books.transact(async (tx) => ({ token: await startSession(tx), user: userOf(tx) }));
}

export async function updateSettings(
  tx: Transaction,
  { discountWasWrong, ...change }: Partial<Settings> & { discountWasWrong?: boolean },
): Promise<Settings> {
  const settings = { ...tx.account.settings, ...change };
  settings.fulfillmentOptions = [...new Set(settings.fulfillmentOptions)];
  if (!settings.fulfillmentOptions.includes(settings.defaultOrderMode)) {
    const field = change.defaultOrderMode ? 'defaultOrderMode' : 'fulfillmentOptions';
    throw new InvalidInput(field, 'The default order mode must be one of the ways that you offer.');
  }
  const oldDiscount = tx.account.settings.wholesaleDiscountPercent;
  await tx.updateAccount({ settings });
  if (settings.wholesaleDiscountPercent === oldDiscount) return settings;
  await followDiscount(tx);
  if (discountWasWrong) await takeBackDiscount(tx, oldDiscount);
  return settings;
}
