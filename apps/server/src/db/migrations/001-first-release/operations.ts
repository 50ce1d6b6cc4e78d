import type { SchemaBuilder } from '../schema-builder';

export async function createOperationTables(_schema: SchemaBuilder): Promise<void> {}
