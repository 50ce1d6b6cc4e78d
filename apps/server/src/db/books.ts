import { dayOf, sumOf } from '@direct-sales/domain';
import { sql, type DeleteQueryBuilder, type DeleteResult, type Kysely, type SelectQueryBuilder } from 'kysely';
import type { KyselyPlugin, UpdateQueryBuilder, UpdateResult } from 'kysely';
import type { App } from '../app';
import { found, Unauthorized } from '../errors';
import { describeError } from '../log';
import { OPERATOR_ID, toAccount, type Account } from './account';
import { untyped } from './account-tables';
import { bytesOf } from './storage';
import type { Tables } from './tables';
import { COPIED_TABLES, isCopied, type ChangeRow, type CopiedTable } from './tables/changes';

type AccountTable = { [T in keyof Tables]: Tables[T] extends { accountId: string } ? T : never }[keyof Tables];
type NewRow<T extends AccountTable> = Omit<Tables[T], 'accountId'>;
type Selection<T extends keyof Tables> = SelectQueryBuilder<Tables, T, Record<never, never>>;

/** Few enough for SQLite to keep the statement prepared. */
const ROWS_PER_STATEMENT = 50;

/** One account's books, for reading. Every query that starts here is already limited to that account. */
export class Books {
  readonly now: number;

  constructor(
    readonly app: App,
    public account: Account,
    /** What the addresses of public pages start with. */
    readonly origin: string,
    /** Unscoped, for what the methods here cannot say. */
    readonly db: Kysely<Tables> = app.database.reader,
    readonly backdatedTo?: number,
  ) {
    this.now = backdatedTo ?? Date.now();
  }

  /** The same books with their clock stopped at a past time, for writing sample history. */
  backdated(at: number): Books {
    return new Books(this.app, this.account, this.origin, this.db, at);
  }

  /** Today's date in the account's time zone. */
  get today(): string {
    return dayOf(this.now, this.account.settings.timeZone);
  }

  /** Whether the addresses of public pages open from anywhere. */
  get originIsPublic(): boolean {
    return Boolean(this.app.config.publicUrl);
  }

  get isOperator(): boolean {
    return this.account.id === OPERATOR_ID;
  }

  select<T extends AccountTable>(table: T): Selection<T> {
    return this.selectOwnedBy(table, [this.account.id]);
  }

  /** The operator's products or coupons. */
  selectShared<T extends 'products' | 'coupons'>(table: T): Selection<T> {
    return this.selectOwnedBy(table, [OPERATOR_ID]);
  }

  selectOwnAndShared<T extends 'products' | 'coupons' | 'priceChanges'>(table: T): Selection<T> {
    return this.selectOwnedBy(table, [this.account.id, OPERATOR_ID]);
  }

  /** The whole rows whose `column` is one of `values`: hers, or those of `owners`. */
  async find<T extends AccountTable>(
    table: T,
    column: keyof Tables[T] & string,
    values: readonly string[],
    owners = [this.account.id],
  ): Promise<Tables[T][]> {
    if (values.length === 0) return [];
    const rows = await untyped(this.db)
      .selectFrom(table as string)
      .selectAll()
      .where('accountId', 'in', owners)
      .where(sql.ref(column), 'in', values)
      .execute();
    return rows as unknown as Tables[T][];
  }

  /**
   * Runs one command as one transaction. Bumping the account's revision locks it on either database, so commands on
   * one account never interleave. Nothing inside may wait on the network.
   */
  async transact<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const followUps: FollowUp[] = [];
    const { id } = this.account;
    const result = await this.app.database.transact(id, async (db) => {
      const lock = db
        .updateTable('accounts')
        .set({ revision: sql`revision + 1` })
        .where('id', '=', id);
      const row = await lock.returningAll().executeTakeFirst();
      if (!row) throw new Unauthorized();
      const tx = new Transaction(this, toAccount(row), db, followUps);
      const done = await work(tx);
      await tx.finish();
      return done;
    });
    for (const followUp of followUps) {
      try {
        await followUp();
      } catch (error) {
        this.app.log.error('A step after a commit failed', describeError(error));
      }
    }
    return result;
  }

  private selectOwnedBy<T extends AccountTable>(table: T, owners: string[]): Selection<T> {
    const name: string = table;
    return untyped(this.db).selectFrom(name).where(`${name}.accountId`, 'in', owners) as unknown as Selection<T>;
  }
}

type FollowUp = () => unknown;

/** A write to a copied table answers with the keys of its rows, in place of their number. */
type Written<T, Count> = T extends CopiedTable ? Record<never, never> : Count;

/** One account's books, locked for writing. Whatever it writes to a copied table is entered in `changes`. */
export class Transaction extends Books {
  private readonly unlogged: Pick<ChangeRow, 'kind' | 'id'>[] = [];
  private writtenBytes = 0;

  constructor(
    books: Books,
    account: Account,
    db: Kysely<Tables>,
    private readonly followUps: FollowUp[],
  ) {
    super(books.app, account, books.origin, db, books.backdatedTo);
  }

  /** Work inside a transaction joins it. */
  override transact<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    return work(this);
  }

  /** Whether no other command has come between the opening of `books` and this one, so that what they read still holds. */
  directlyFollows(books: Books): boolean {
    return this.account.revision === books.account.revision + 1;
  }

  /** For socket events and mail: it runs once the transaction has committed, and never if it fails. */
  afterCommit(followUp: FollowUp): void {
    this.followUps.push(followUp);
  }

  insert<T extends AccountTable>(table: T, rows: readonly NewRow<T>[]): Promise<void> {
    return this.upsert(table, [], rows);
  }

  /**
   * Inserts the rows, replacing any that have the same `key` within the account. Naming the `changed` columns spares
   * the indexes on the others.
   */
  async upsert<T extends AccountTable>(
    table: T,
    key: (keyof NewRow<T> & string)[],
    rows: readonly NewRow<T>[],
    changed?: readonly string[],
  ): Promise<void> {
    const keyColumns: string[] = ['accountId', ...key];
    const replaced = (changed ?? Object.keys(rows[0] ?? {})).filter((column) => !keyColumns.includes(column));
    const updates = Object.fromEntries(replaced.map((column) => [column, sql.ref(`excluded.${column}`)]));
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const batch = rows
        .slice(start, start + ROWS_PER_STATEMENT)
        .map((row) => Object.assign({}, row, { accountId: this.account.id }));
      const query = untyped(this.db)
        .insertInto(table as string)
        .values(batch);
      if (key.length === 0) await query.execute();
      else await query.onConflict((conflict) => conflict.columns(keyColumns).doUpdateSet(updates)).execute();
    }
    this.writtenBytes += sumOf(rows, bytesOf);
    if (isCopied(table)) this.markRows(table, rows);
    if (this.unlogged.length >= ROWS_PER_STATEMENT) await this.logChanges();
  }

  update<T extends AccountTable>(table: T): UpdateQueryBuilder<Tables, T, T, Written<T, UpdateResult>> {
    const query = untyped(this.db)
      .updateTable(table as string)
      .where('accountId', '=', this.account.id);
    const marking = isCopied(table) ? query.returning(COPIED_TABLES[table]).withPlugin(this.marker(table)) : query;
    return marking as unknown as UpdateQueryBuilder<Tables, T, T, Written<T, UpdateResult>>;
  }

  delete<T extends AccountTable>(table: T): DeleteQueryBuilder<Tables, T, Written<T, DeleteResult>> {
    const query = untyped(this.db)
      .deleteFrom(table as string)
      .where('accountId', '=', this.account.id);
    const marking = isCopied(table) ? query.returning(COPIED_TABLES[table]).withPlugin(this.marker(table)) : query;
    return marking as unknown as DeleteQueryBuilder<Tables, T, Written<T, DeleteResult>>;
  }

  /** For a record that looks different to her although its row was not written. */
  markChanged(kind: CopiedTable, id: string): void {
    this.unlogged.push({ kind, id });
  }

  /** Stores what the command's writes have added up to. `transact` calls it. */
  async finish(): Promise<void> {
    await this.logChanges();
    const { storedBytes, lastOrderNumber } = this.account;
    if (this.writtenBytes === 0) return;
    await this.updateAccount({ storedBytes: storedBytes + this.writtenBytes, lastOrderNumber });
  }

  /** The number of an order that this command goes on to store. */
  nextOrderNumber(): number {
    this.account = { ...this.account, lastOrderNumber: this.account.lastOrderNumber + 1 };
    return this.account.lastOrderNumber;
  }

  async updateAccount(change: Partial<Omit<Account, 'id' | 'revision'>>): Promise<void> {
    const { id } = this.account;
    const { settings, cart, ...plain } = change;
    const row = { settings: settings && JSON.stringify(settings), cart: cart && JSON.stringify(cart), ...plain };
    await this.db.updateTable('accounts').set(row).where('id', '=', id).execute();
    this.account = { ...this.account, ...change };
  }

  private async logChanges(): Promise<void> {
    const { revision } = this.account;
    const rows = new Map(this.unlogged.splice(0).map(({ id, kind }) => [`${kind} ${id}`, { id, kind, revision }]));
    await this.upsert('changes', ['id', 'kind'], [...rows.values()]);
  }

  private markRows(table: CopiedTable, rows: readonly object[]): void {
    for (const row of rows) this.markChanged(table, (row as Record<'id' | 'productId', string>)[COPIED_TABLES[table]]);
  }

  private marker(table: CopiedTable): KyselyPlugin {
    return {
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => {
        this.markRows(table, result.rows);
        return result;
      },
    };
  }
}

/** The books of an account that a job, a command or a public page has found by itself. */
export async function openBooks(app: App, accountId: string, requestOrigin?: string): Promise<Books> {
  const row = await app.database.reader
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return new Books(app, toAccount(found(row, 'account')), originOf(app, requestOrigin));
}

export function originOf({ config }: App, requestOrigin?: string): string {
  return config.publicUrl ?? requestOrigin ?? `http://localhost:${config.port}`;
}

/** The columns in which a row differs from the stored one: all of them, if there is none. */
export function changedColumns<Row extends object>(row: Row, stored: Partial<Row> | null | undefined): string[] {
  return Object.keys(row).filter((column) => row[column as keyof Row] !== stored?.[column as keyof Row]);
}
