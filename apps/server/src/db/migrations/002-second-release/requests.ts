import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

export async function createRequestTables(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('orders', { visitorName: 'text?' });
  await schema.accountTable('requests', ['orderId'], { orderId: 'text', at: 'int' });
  await schema.index('requestsByAge', 'requests', ['at']);
  await schema.accountTable('requestedUnits', ['orderId', 'productId'], {
    orderId: 'text',
    productId: 'text',
    qty: 'int',
    at: 'int',
  });
  await schema.index('requestedUnitsByProduct', 'requestedUnits', ['accountId', 'productId', 'at']);

  await schema.accountTable('reportedPayments', ['id'], {
    id: 'text',
    orderId: 'text',
    way: 'text?',
    amountCents: 'int',
    at: 'int',
  });
  await schema.index('reportedPaymentsByOrder', 'reportedPayments', ['accountId', 'orderId']);

  await schema.addColumns('orderPages', { shopper: 'text?', paymentId: 'text?', notReceivedCents: 'int?' });
  await schema.index('orderPagesByShopper', 'orderPages', ['accountId', 'shopper', 'orderId']);

  // A deal that she put together when no cart could be changed stays whole.
  await schema.addColumns('links', { fixed: ['int', 0] });
  await sql`update links set fixed = 1 where cart like '%"discount":{%'`.execute(schema.db);
}
