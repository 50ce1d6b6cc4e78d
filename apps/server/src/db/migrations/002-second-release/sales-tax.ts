import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

interface StoredOrder {
  taxPercent: number;
  payments: { method: string; status: string }[];
}

/** Named rates, and the rate of each entry in the sales ledger. 0.1.0 had no names, and never taxed shipping. */
export async function upgradeSalesTax(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('contacts', { taxRateId: 'text?' });
  await schema.addColumns('parties', { taxRateId: 'text?' });
  await schema.addColumns('sales', {
    taxName: 'text?',
    taxThousandths: ['int', 0],
    taxShipping: ['int', 0],
    taxByCompany: ['int', 0],
  });

  await schema.index('salesBeingUpgraded', 'sales', ['accountId', 'orderId']);
  type Row = { accountId: string; id: string; document: string };
  for await (const rows of schema.batches<Row>('orders', ['accountId', 'id'])) {
    for (const { accountId, id, document } of rows) {
      const { taxPercent, payments } = JSON.parse(document) as StoredOrder;
      const byCompany = payments.some(({ method, status }) => method === 'company' && status === 'succeeded');
      if (taxPercent === 0 && !byCompany) continue;
      await sql`update "sales" set "taxThousandths" = ${Math.round(taxPercent * 1000)}, "taxByCompany" = ${Number(byCompany)}
        where "accountId" = ${accountId} and "orderId" = ${id}`.execute(schema.db);
    }
  }
  await schema.db.schema.dropIndex('salesBeingUpgraded').execute();
}
