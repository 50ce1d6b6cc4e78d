import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery, type Kysely } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

type Outcome = PromiseSettledResult<unknown>;

interface Command {
  work(db: Kysely<Tables>): Promise<unknown>;
  settle(outcome: Outcome): void;
}

/** PostgreSQL slows down for everyone once a transaction has had more than 64 savepoints. */
const LARGEST_GROUP = 32;

const [SAVEPOINT, UNDO, RELEASE] = [
  CompiledQuery.raw('savepoint command'),
  CompiledQuery.raw('rollback to command'),
  CompiledQuery.raw('release command'),
];

/** A command that fails is undone by itself, and the others go on. */
async function runAmongOthers(db: Kysely<Tables>, { work }: Command): Promise<Outcome> {
  await db.executeQuery(SAVEPOINT);
  try {
    const value = await work(db);
    await db.executeQuery(RELEASE);
    return { status: 'fulfilled', value };
  } catch (reason) {
    // After some faults, such as a full disk, the database has undone the whole group already.
    await db.executeQuery(UNDO).catch(() => Promise.reject(reason));
    await db.executeQuery(RELEASE);
    return { status: 'rejected', reason };
  }
}

async function runGroup(db: Kysely<Tables>, group: Command[]): Promise<Outcome[]> {
  if (group.length === 1) return [{ status: 'fulfilled', value: await group[0]?.work(db) }];
  const outcomes = [];
  for (const command of group) outcomes.push(await runAmongOthers(db, command));
  return outcomes;
}

/**
 * A commit waits for the disk, so commands that would only queue for the same lock run one after another and share a
 * commit. None is answered before that commit is on disk. `lockOf` names the lock that an account's commands need.
 */
export function groupCommits(writer: Kysely<Tables>, lockOf: (accountId: string) => string): Database['transact'] {
  const queues = new Map<string, Command[]>();

  async function drain(lock: string, queue: Command[]): Promise<void> {
    queues.set(lock, queue);
    while (queue.length > 0) {
      await nextTurn();
      const group = queue.splice(0, LARGEST_GROUP);
      const outcomes = await writer
        .transaction()
        .execute((db) => runGroup(db, group))
        .catch((reason: unknown) => group.map((): Outcome => ({ status: 'rejected', reason })));
      outcomes.forEach((outcome, index) => group[index]?.settle(outcome));
    }
    queues.delete(lock);
  }

  return <T>(accountId: string, work: (db: Kysely<Tables>) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const settle = (outcome: Outcome): void =>
        outcome.status === 'fulfilled' ? resolve(outcome.value as T) : reject(outcome.reason);
      const lock = lockOf(accountId);
      const queue = queues.get(lock);
      if (queue) queue.push({ work, settle });
      else void drain(lock, [{ work, settle }]);
    });
}
