import type { SchemaBuilder } from '../schema-builder';

export async function createChatTables(_schema: SchemaBuilder): Promise<void> {}
