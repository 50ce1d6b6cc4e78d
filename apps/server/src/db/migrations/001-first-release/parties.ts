import type { SchemaBuilder } from '../schema-builder';

export async function createPartyTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('parties', ['id'], { id: 'text', type: 'text', status: 'text' });
}
