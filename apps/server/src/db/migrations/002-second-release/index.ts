import type { SchemaBuilder } from '../schema-builder';
import { upgradeDocuments } from './documents';
import { upgradeMessages } from './messages';

export async function secondRelease(schema: SchemaBuilder): Promise<void> {
  await upgradeDocuments(schema);
  await upgradeMessages(schema);
}
