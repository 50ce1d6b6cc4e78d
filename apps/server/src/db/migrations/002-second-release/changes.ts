import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

export async function createChangeLog(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('accounts', { restoredAt: 'int?' });
  await schema.accountTable('changes', ['id', 'kind'], { id: 'text', kind: 'text', revision: 'int' });
  // A product's stock is sent with it, so the stock rows need no entries of their own yet.
  for (const table of ['products', 'contacts', 'coupons', 'parties']) {
    await sql`insert into changes select "accountId", id, ${sql.lit(table)}, 0 from ${sql.id(table)}`.execute(
      schema.db,
    );
  }
  await schema.index('changesInOrder', 'changes', ['accountId', 'revision', 'id', 'kind']);
}
