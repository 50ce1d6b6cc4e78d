import { sql, type ColumnDataType, type CreateTableBuilder, type Kysely, type SqlBool } from 'kysely';
import type { Database } from '../database';

type ColumnType = 'text' | 'int' | 'bytes';

/** A trailing `?` allows null. */
type Columns = Record<string, ColumnType | `${ColumnType}?`>;

/** Tables and indexes in the SQL that SQLite and PostgreSQL share. */
export class SchemaBuilder {
  constructor(
    readonly db: Kysely<unknown>,
    private readonly kind: Database['kind'],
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

  private withColumns(
    start: CreateTableBuilder<string, string>,
    name: string,
    key: string[],
    columns: Columns,
  ): CreateTableBuilder<string, string> {
    const types: Record<ColumnType, ColumnDataType> = {
      text: 'text',
      int: 'bigint',
      bytes: this.kind === 'sqlite' ? 'blob' : 'bytea',
    };
    let table = start;
    for (const [column, type] of Object.entries(columns)) {
      const dataType = types[type.replace('?', '') as ColumnType];
      table = table.addColumn(column, dataType, (builder) => (type.endsWith('?') ? builder : builder.notNull()));
    }
    return table.addPrimaryKeyConstraint(`${name}Key`, key);
  }
}
