import type { SchemaBuilder } from '../schema-builder';
import { upgradeDocuments } from './documents';

export async function secondRelease(schema: SchemaBuilder): Promise<void> {
  await upgradeDocuments(schema);
}
