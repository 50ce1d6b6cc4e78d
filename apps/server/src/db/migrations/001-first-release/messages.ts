import type { SchemaBuilder } from '../schema-builder';

export async function createMessageTables(_schema: SchemaBuilder): Promise<void> {}
