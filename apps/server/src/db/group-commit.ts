import { CompiledQuery, type Kysely } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

type Outcome = PromiseSettledResult<unknown>;

interface Command {
  work(db: Kysely<Tables>): Promise<unknown>;
  settle(outcome: Outcome): void;
}

const [SAVEPOINT, UNDO, RELEASE] = [
  CompiledQuery.raw('savepoint command'),
  CompiledQuery.raw('rollback to command'),
  CompiledQuery.raw('release command'),
];

/** A command that fails is undone by itself, and the others go on. */
async function runAmongOthers(db: Kysely<Tables>, { work }: Command): Promise<Outcome> {
  await db.executeQuery(SAVEPOINT);
  const [outcome] = await Promise.allSettled([work(db)]);
  // After some faults, such as a full disk, SQLite has undone the whole group already.
  if (outcome.status === 'rejected') await db.executeQuery(UNDO).catch(() => Promise.reject(outcome.reason));
  await db.executeQuery(RELEASE);
  return outcome;
}

async function runGroup(db: Kysely<Tables>, group: Command[]): Promise<Outcome[]> {
  if (group.length === 1) return [{ status: 'fulfilled', value: await group[0]?.work(db) }];
  const outcomes = [];
  for (const command of group) outcomes.push(await runAmongOthers(db, command));
  return outcomes;
}

/**
 * SQLite has one writer, and a commit waits for the disk. So the commands that arrive in one turn of the event loop
 * run one after another and share a commit. None is answered before that commit is on disk.
 */
export function groupCommits(writer: Kysely<Tables>): Database['transact'] {
  let gathering: Command[] = [];

  async function commitGathered(): Promise<void> {
    const group = gathering;
    gathering = [];
    const outcomes = await writer
      .transaction()
      .execute((db) => runGroup(db, group))
      .catch((reason: unknown) => group.map((): Outcome => ({ status: 'rejected', reason })));
    outcomes.forEach((outcome, index) => group[index]?.settle(outcome));
  }

  return <T>(work: (db: Kysely<Tables>) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const settle = (outcome: Outcome): void =>
        outcome.status === 'fulfilled' ? resolve(outcome.value as T) : reject(outcome.reason);
      if (gathering.push({ work, settle }) === 1) setImmediate(commitGathered);
    });
}
