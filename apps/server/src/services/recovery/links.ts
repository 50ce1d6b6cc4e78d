import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Books } from '../../db/books';
import { NotFound } from '../../errors';
import { DAY, HOUR } from '../../time';

/*
 * A link is signed with the account's password hash, over what following it changes. Using it therefore kills it, and
 * every other link of its kind, with nothing to store.
 */

const LIFETIMES = { 'reset-password': HOUR, 'confirm-email': DAY, 'change-email': DAY };

export type LinkPurpose = keyof typeof LIFETIMES;

function proofOf({ account }: Books, purpose: LinkPurpose, expiry: string, newEmail?: string): string {
  const { id, email, emailConfirmed, passwordHash } = account;
  if (!passwordHash) throw new NotFound('link');
  const signed =
    JSON.stringify([purpose, id, email, purpose === 'confirm-email' && emailConfirmed, expiry]) + (newEmail ?? '');
  return `${expiry}-${createHmac('sha256', passwordHash).update(signed).digest('base64url')}`;
}

export function recoveryLink(books: Books, purpose: LinkPurpose, newEmail?: string): string {
  const proof = proofOf(books, purpose, (books.now + LIFETIMES[purpose]).toString(36), newEmail);
  const query = newEmail ? `?${new URLSearchParams({ to: newEmail })}` : '';
  return `${books.origin}/${purpose}/${books.account.id}/${proof}${query}`;
}

/** Refuses a link that is wrong, used or out of date, all alike. */
export function assertLink(books: Books, purpose: LinkPurpose, proof: string, newEmail?: string): void {
  const [expiry = ''] = proof.split('-');
  const [given, wanted] = [Buffer.from(proof), Buffer.from(proofOf(books, purpose, expiry, newEmail))];
  const isGood = given.length === wanted.length && timingSafeEqual(given, wanted) && books.now < parseInt(expiry, 36);
  if (!isGood) throw new NotFound('link');
}
