import type { SchemaBuilder } from '../schema-builder';

export async function createInvoiceTables(_schema: SchemaBuilder): Promise<void> {}
