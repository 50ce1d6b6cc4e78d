import type { SchemaBuilder } from '../schema-builder';

export async function createFileTables(_schema: SchemaBuilder): Promise<void> {}
