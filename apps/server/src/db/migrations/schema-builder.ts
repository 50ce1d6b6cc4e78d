import { sql, type ColumnDataType, type CreateTableBuilder, type Kysely, type SqlBool } from 'kysely';
import type { Database } from '../database';

type ColumnType = 'text' | 'int' | 'bytes';

/** A trailing `?` allows null. */
type Columns = Record<string, ColumnType | `${ColumnType}?`>;

/** A column that allows null starts as null. Any other needs the value that existing rows get. */
type NewColumns = Record<string, `${ColumnType}?` | ['text', string] | ['int', number]>;

const BATCH_ROWS = 200;

/** Tables and indexes in the SQL that SQLite and PostgreSQL share. */
export class SchemaBuilder {
  constructor(
    readonly db: Kysely<unknown>,
    readonly kind: Database['kind'],
  ) {}

  /** A table whose rows belong to no account. */
  async table(name: string, key: string[], columns: Columns): Promise<void> {
    await this.withColumns(this.db.schema.createTable(name), name, key, columns).execute();
  }

  /** A table with an `accountId`, which leads its key. Its rows go when their account does. */
  async accountTable(name: string, key: string[], columns: Columns): Promise<void> {
    const table = this.db.schema
      .createTable(name)
      .addColumn('accountId', 'text', (column) => column.notNull().references('accounts.id').onDelete('cascade'));
    await this.withColumns(table, name, ['accountId', ...key], columns).execute();
  }

  /** A query uses an index with a `where` only if it repeats that condition with literals, not parameters. */
  async index(
    name: string,
    table: string,
    columns: string[],
    how: { unique?: true; where?: string } = {},
  ): Promise<void> {
    let index = this.db.schema.createIndex(name).on(table).columns(columns);
    if (how.unique) index = index.unique();
    if (how.where) index = index.where(sql.raw<SqlBool>(how.where));
    await index.execute();
  }

  async addColumns(table: string, columns: NewColumns): Promise<void> {
    for (const [name, column] of Object.entries(columns)) {
      const [type, value] = typeof column === 'string' ? [column] : column;
      await this.db.schema
        .alterTable(table)
        .addColumn(name, this.dataType(type), (added) =>
          value === undefined ? added : added.notNull().defaultTo(value),
        )
        .execute();
    }
  }

  async insert(table: string, rows: readonly object[]): Promise<void> {
    const db = this.db as Kysely<Record<string, object>>;
    for (let start = 0; start < rows.length; start += BATCH_ROWS) {
      await db
        .insertInto(table)
        .values(rows.slice(start, start + BATCH_ROWS))
        .execute();
    }
  }

  /** Every row of a table, a few at a time, in the order of `key`, which must be its whole primary key. */
  async *batches<Row extends object>(table: string, key: (keyof Row & string)[]): AsyncGenerator<Row[]> {
    const columns = sql.join(key.map((column) => sql.id(column)));
    let after = sql`true`;
    for (;;) {
      const { rows } = await sql<Row>`select * from ${sql.id(table)} where ${after}
        order by ${columns} limit ${sql.lit(BATCH_ROWS)}`.execute(this.db);
      const last = rows.at(-1);
      if (!last) return;
      yield rows;
      after = sql`(${columns}) > (${sql.join(key.map((column) => last[column]))})`;
    }
  }

  /** Replaces the JSON in a column, row by row. `key` is the table's whole primary key. */
  async rewrite<Stored>(
    table: string,
    key: string[],
    column: string,
    change: (stored: Stored, row: Record<string, unknown>) => object,
  ): Promise<void> {
    const columns = sql.join(key.map((name) => sql.id(name)));
    for await (const rows of this.batches<Record<string, unknown>>(table, key)) {
      for (const row of rows) {
        const before = row[column];
        if (typeof before !== 'string') continue;
        const after = JSON.stringify(change(JSON.parse(before) as Stored, row));
        if (after === before) continue;
        await sql`update ${sql.id(table)} set ${sql.id(column)} = ${after}
          where (${columns}) = (${sql.join(key.map((name) => row[name]))})`.execute(this.db);
      }
    }
  }

  private dataType(type: Columns[string]): ColumnDataType {
    const types = { text: 'text', int: 'bigint', bytes: this.kind === 'sqlite' ? 'blob' : 'bytea' } as const;
    return types[type.replace('?', '') as ColumnType];
  }

  private withColumns(
    start: CreateTableBuilder<string, string>,
    name: string,
    key: string[],
    columns: Columns,
  ): CreateTableBuilder<string, string> {
    let table = start;
    for (const [column, type] of Object.entries(columns)) {
      table = table.addColumn(column, this.dataType(type), (added) => (type.endsWith('?') ? added : added.notNull()));
    }
    return table.addPrimaryKeyConstraint(`${name}Key`, key);
  }
}
