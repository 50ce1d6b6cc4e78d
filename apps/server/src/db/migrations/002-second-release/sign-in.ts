import type { SchemaBuilder } from '../schema-builder';

export async function createSignInTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('knownCallers', ['callerHash'], { callerHash: 'text', at: 'int' });
  await schema.table('orphanedSessions', ['tokenHash'], { tokenHash: 'text', cause: 'text', at: 'int' });
}
