import type { SchemaBuilder } from '../schema-builder';
import { upgradeDocuments } from './documents';
import { upgradeMessages } from './messages';
import { upgradeOrderTables } from './orders';

export async function secondRelease(schema: SchemaBuilder): Promise<void> {
  await upgradeDocuments(schema);
  await upgradeOrderTables(schema);
  await upgradeMessages(schema);
}
