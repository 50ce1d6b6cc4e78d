import type { SchemaBuilder } from '../schema-builder';
import { createAccountTables } from './accounts';
import { createStockTables } from './stock';
import { createOrderTables } from './orders';
import { createPartyTables } from './parties';
import { createMessageTables } from './messages';
import { createInvoiceTables } from './invoices';
import { createChatTables } from './chat';
import { createFileTables } from './files';
import { createOperationTables } from './operations';

export async function firstRelease(schema: SchemaBuilder): Promise<void> {
  await createAccountTables(schema);
  await createStockTables(schema);
  await createOrderTables(schema);
  await createPartyTables(schema);
  await createMessageTables(schema);
  await createInvoiceTables(schema);
  await createChatTables(schema);
  await createFileTables(schema);
  await createOperationTables(schema);
}
