import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

interface StoredOrder {
  status: string;
  paidAt: string | null;
  lines: { fulfillment: string; qty: number; withdrawnQty: number; costCents: number | null }[];
}

/** What an order's dropship lines cost when it was paid, and what is left of that now. */
function dropshipCostOf({ status, paidAt, lines }: StoredOrder): { whole: number; kept: number } {
  let [whole, withdrawn] = [0, 0];
  for (const { qty, withdrawnQty, costCents } of lines.filter(({ fulfillment }) => fulfillment === 'dropship')) {
    const cents = costCents ?? 0;
    whole += cents;
    withdrawn += Math.floor(cents / qty) * withdrawnQty + Math.min(cents % qty, withdrawnQty);
  }
  return { whole, kept: paidAt === null || status === 'cancelled' ? 0 : whole - withdrawn };
}

/** An order's dropship cost goes on its first entry in the sales ledger, and what has come off since on its last. */
async function splitDropshipCosts(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('sales', { dropshipCents: ['int', 0] });
  await schema.index('salesOfOrder', 'sales', ['accountId', 'orderId', 'at', 'id']);
  type Row = { accountId: string; id: string; document: string };
  for await (const rows of schema.batches<Row>('orders', ['accountId', 'id'])) {
    for (const { accountId, id, document } of rows.filter((row) => row.document.includes('"dropship"'))) {
      const { whole, kept } = dropshipCostOf(JSON.parse(document) as StoredOrder);
      const own = sql`"accountId" = ${accountId} and "orderId" = ${id}`;
      const add = (cents: number, direction: 'asc' | 'desc') =>
        sql`update sales set "dropshipCents" = "dropshipCents" + ${cents} where ${own} and id =
          (select id from sales where ${own} order by at ${sql.raw(direction)}, id ${sql.raw(direction)} limit 1)`;
      await add(whole, 'asc').execute(schema.db);
      await add(kept - whole, 'desc').execute(schema.db);
    }
  }
  await schema.db.schema.dropIndex('salesOfOrder').execute();
}

export async function upgradeResults(schema: SchemaBuilder): Promise<void> {
  await splitDropshipCosts(schema);
  await schema.accountTable('expenses', ['id'], {
    id: 'text',
    kind: 'text',
    day: 'text',
    category: 'text',
    amountCents: 'int',
    tenthsOfMiles: 'int?',
    mileRate: 'int?',
    partyId: 'text?',
    note: 'text?',
    receiptUrl: 'text?',
  });
  await schema.index('expensesByDay', 'expenses', ['accountId', 'day', 'id']);
}
