import type { SchemaBuilder } from '../schema-builder';
import { upgradeCatalog } from './catalog';
import { createChangeLog } from './changes';
import { upgradeDocuments } from './documents';
import { createFollowUpTables } from './follow-ups';
import { createImportMemory } from './imports';
import { upgradeMessages } from './messages';
import { upgradeOrderTerms } from './order-terms';
import { upgradeOrderTables } from './orders';
import { upgradeResults } from './results';
import { upgradeSalesTax } from './sales-tax';
import { extendSandbox } from './sandbox';
import { createSignInTables } from './sign-in';
import { upgradeStorage } from './storage';
import { upgradePeople } from './people';
import { createRequestTables } from './requests';
import { upgradeStock } from './stock';

export async function secondRelease(schema: SchemaBuilder): Promise<void> {
  await createSignInTables(schema);
  await upgradeStock(schema);
  await upgradeCatalog(schema);
  await createImportMemory(schema);
  await upgradeStorage(schema);
  await upgradeDocuments(schema);
  await upgradeOrderTerms(schema);
  await upgradeOrderTables(schema);
  await extendSandbox(schema);
  await upgradeSalesTax(schema);
  await upgradePeople(schema);
  await createFollowUpTables(schema);
  await createChangeLog(schema);
  await upgradeMessages(schema);
  await createRequestTables(schema);
  await upgradeResults(schema);
}
