import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { toAccount } from '../../db/account';
import { Books } from '../../db/books';
import { found } from '../../errors';

type Writer = (books: Books) => AsyncIterable<string | Uint8Array>;

/** Each account's latest export. Hers take turns, so that one account never has more than one connection for them. */
const latest = new Map<string, Promise<unknown>>();

function inTurn<T>(accountId: string, work: () => Promise<T>): Promise<T> {
  const turn = (latest.get(accountId) ?? Promise.resolve()).then(work, work);
  latest.set(accountId, turn);
  return turn.finally(() => latest.get(accountId) === turn && latest.delete(accountId));
}

/** Reads her books as they stand at one moment, however many statements that takes. */
export function atOneMoment<T>({ app, account, origin }: Books, read: (books: Books) => Promise<T>): Promise<T> {
  return inTurn(account.id, () =>
    app.database.snapshot(async (db) => {
      const row = await db.selectFrom('accounts').selectAll().where('id', '=', account.id).executeTakeFirst();
      return read(new Books(app, toAccount(found(row, 'account')), origin, db));
    }),
  );
}

/** A file of her books as they stood at one moment. It goes to disk first, so a slow download holds no snapshot open. */
export async function ofOneMoment(books: Books, write: Writer): Promise<Readable> {
  const folder = await mkdtemp(join(tmpdir(), 'direct-sales-export-'));
  const path = join(folder, 'export');
  try {
    await atOneMoment(books, (snapshot) => writeFile(path, write(snapshot)));
    const content = createReadStream(path);
    await once(content, 'open');
    return content;
  } finally {
    // An open file stays readable without its name, so nothing is left behind however the download ends.
    await rm(folder, { recursive: true, force: true });
  }
}
