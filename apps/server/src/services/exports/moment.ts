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

function inTurn(accountId: string, work: () => Promise<void>): Promise<void> {
  const turn = (latest.get(accountId) ?? Promise.resolve()).then(work, work);
  latest.set(accountId, turn);
  return turn.finally(() => latest.get(accountId) === turn && latest.delete(accountId));
}

function writeSnapshot({ app, account, origin }: Books, write: Writer, path: string): Promise<void> {
  return app.database.snapshot(async (db) => {
    const row = await db.selectFrom('accounts').selectAll().where('id', '=', account.id).executeTakeFirst();
    await writeFile(path, write(new Books(app, toAccount(found(row, 'account')), origin, db)));
  });
}

/** A file of her books as they stood at one moment. It goes to disk first, so a slow download holds no snapshot open. */
export async function ofOneMoment(books: Books, write: Writer): Promise<Readable> {
  const folder = await mkdtemp(join(tmpdir(), 'direct-sales-export-'));
  const path = join(folder, 'export');
  try {
    await inTurn(books.account.id, () => writeSnapshot(books, write, path));
    const content = createReadStream(path);
    await once(content, 'open');
    return content;
  } finally {
    // An open file stays readable without its name, so nothing is left behind however the download ends.
    await rm(folder, { recursive: true, force: true });
  }
}
