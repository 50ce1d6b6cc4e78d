import type { SchemaBuilder } from '../schema-builder';

export async function createFileTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('imports', ['id'], {
    id: 'text',
    kind: 'text',
    filename: 'text',
    source: 'text',
    expiresAt: 'int',
    choices: 'text',
    content: 'bytes?',
  });
}
