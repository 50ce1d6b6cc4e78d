import { sql, type Kysely } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;
export type Store = Pick<Database, 'kind' | 'reader' | 'writer'>;

/** Few enough that a batch of video pieces stays small in memory. */
const BATCH_ROWS = 100;

/** The tables that both sides have, so none that only PostgreSQL needs. Accounts lead, as the others refer to them. */
async function sharedTables(...sides: AnyTables[]): Promise<string[]> {
  const [ours = [], theirs = []] = await Promise.all(sides.map((side) => side.introspection.getTables()));
  const shared = ours.filter(({ name, isView }) => !isView && theirs.some((table) => table.name === name));
  return [...new Set(['accounts', ...shared.map(({ name }) => name)])].filter((name) => name !== 'migrations');
}

async function* batchesOf(kind: Store['kind'], db: AnyTables, table: string): AsyncGenerator<Row[]> {
  if (kind === 'sqlite') {
    const rows: Row[] = [];
    for await (const row of db.selectFrom(table).selectAll().stream()) {
      if (rows.push(row) === BATCH_ROWS) yield rows.splice(0);
    }
    if (rows.length > 0) yield rows;
    return;
  }
  await sql`declare copying no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

/**
 * Replaces every row of `target` with those of `source`, which is of the same version. The source is read as of one
 * moment and the target changes in one transaction, so a server may be running on either. `prepare` sees
 * both once the target can no longer change.
 */
export async function copyTables(
  source: Store,
  target: Store,
  prepare?: (from: Kysely<Tables>, to: Kysely<Tables>) => Promise<void>,
): Promise<void> {
  const [reader, writer] = [source.reader, target.writer] as unknown as [AnyTables, AnyTables];
  const tables = await sharedTables(reader, writer);
  await reader.transaction().execute(async (from) => {
    if (source.kind === 'postgres') await sql`set transaction isolation level repeatable read`.execute(from);
    await writer.transaction().execute(async (to) => {
      // Every command starts by writing to its account, so this waits for those under way and holds back the rest.
      if (target.kind === 'postgres') await sql`lock table accounts in exclusive mode`.execute(to);
      await prepare?.(...([from, to] as unknown as [Kysely<Tables>, Kysely<Tables>]));
      for (const table of tables.toReversed()) await to.deleteFrom(table).execute();
      for (const table of tables) {
        for await (const rows of batchesOf(source.kind, from, table)) await to.insertInto(table).values(rows).execute();
      }
    });
  });
}
