import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

export async function upgradeMessages(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('outbox', { kind: ['text', 'partyReminder'], openedAt: 'int?' });
  await sql`update outbox set kind = case when subject like 'Reminder:%' then 'invoiceReminder' else 'invoice' end
    where exists (select 1 from invoices where invoices."accountId" = outbox."accountId" and invoices.id = outbox."refId")`.execute(
    schema.db,
  );
  await schema.addColumns('conversations', { blocked: ['int', 0] });
}
