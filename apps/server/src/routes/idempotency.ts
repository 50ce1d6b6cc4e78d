import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { Conflict, InvalidInput } from '@direct-sales/domain';
import type { App } from '../app';
import type { Books, Transaction } from '../db/books';
import { digest } from '../ids';
import { DAY } from '../time';

const KEPT_DAYS = 90;

type Commit = <T>(work: (tx: Transaction) => Promise<T>) => Promise<T>;

interface Attempt {
  key: string;
  path: string;
  /** All that the request said besides its path. */
  content: string;
}

/** Unwinds a handler whose key has been answered before. */
class AlreadyAnswered extends Error {
  constructor(readonly answer: string | null) {
    super('This request has been answered before.');
  }
}

/** Compressed, and only once however many keys get it. Gives its hash. */
async function keepAnswer(tx: Transaction, answer: string): Promise<string> {
  const hash = digest(answer);
  await tx.upsert('keptAnswers', ['hash'], [{ hash, at: tx.now, deflated: deflateRawSync(answer) }], ['at']);
  return hash;
}

async function keptAnswer(books: Books, hash: string | null): Promise<string | null> {
  const [kept] = await books.find('keptAnswers', 'hash', hash ? [hash] : []);
  return kept ? inflateRawSync(kept.deflated).toString() : null;
}

/**
 * Runs a handler at most once per key, and gives its answer as JSON. The key is stored in the command's own
 * transaction, so a crash cannot keep one without the other.
 */
export async function answerOnce(
  books: Books,
  { key, path, content }: Attempt,
  handle: (commit: Commit) => Promise<unknown>,
  toJson: (answer: unknown) => string | null,
): Promise<string | null> {
  if (key.length > 200) throw new InvalidInput('Idempotency-Key', 'An idempotency key has at most 200 characters.');
  const requestHash = digest(content);
  const record = async (tx: Transaction, answer: string | null): Promise<void> => {
    const answerHash = answer === null ? null : await keepAnswer(tx, answer);
    await tx.upsert('idempotencyKeys', ['path', 'key'], [{ path, key, requestHash, at: tx.now, answerHash }]);
  };

  const assertNew = async (source: Books): Promise<void> => {
    const query = source.select('idempotencyKeys').select(['requestHash', 'answerHash']);
    const earlier = await query.where('path', '=', path).where('key', '=', key).executeTakeFirst();
    if (earlier?.requestHash === requestHash) throw new AlreadyAnswered(await keptAnswer(source, earlier.answerHash));
    if (earlier) throw new Conflict('keyReused', 'This idempotency key was already used for a different request.');
  };

  let stored: string | null | undefined;
  const commit: Commit = (work) =>
    books.transact(async (tx) => {
      if (!tx.directlyFollows(books)) await assertNew(tx);
      const result = await work(tx);
      stored = toJson(result);
      await record(tx, stored);
      return result;
    });

  try {
    // A handler may work before its commit, or have none, so the key is checked first.
    await assertNew(books);
    const answer = toJson(await handle(commit));
    // It may also go on after it, as a card payment does with the gateway.
    if (answer !== stored) await books.transact((tx) => record(tx, answer));
    return answer;
  } catch (error) {
    if (error instanceof AlreadyAnswered) return error.answer;
    throw error;
  }
}

/** An answer is dated by the latest key that has it, so it goes with that one. */
export async function forgetOldKeys({ database }: App): Promise<void> {
  const oldest = Date.now() - KEPT_DAYS * DAY;
  for (const table of ['idempotencyKeys', 'keptAnswers'] as const) {
    await database.writer.deleteFrom(table).where('at', '<', oldest).execute();
  }
}
