import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

interface StoredOrder {
  number: number;
  confirmationNumber: string | null;
  lines: {
    id: string;
    productId: string;
    name: string;
    components: { productId: string }[];
    qty: number;
    returnedQty: number;
    netCents: number;
    costCents: number | null;
  }[];
}

/** As `searchText` was in this release. */
function searchTextOf({ number, confirmationNumber, lines }: StoredOrder): string {
  return [`#${number}`, confirmationNumber, ...lines.slice(0, 30).map(({ name }) => name)]
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, 600)
    .replace(/[\ud800-\udbff]$/, '');
}

/** Lines get tables, and a contact's name leaves her orders, so that renaming her changes one row. */
export async function upgradeOrderTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('orderLines', ['orderId', 'id'], {
    orderId: 'text',
    id: 'text',
    productId: 'text',
    qty: 'int',
    returnedQty: 'int',
    netCents: 'int',
    costCents: 'int?',
  });
  await schema.accountTable('orderParts', ['orderId', 'productId'], { orderId: 'text', productId: 'text' });

  await schema.db.schema.dropIndex('ordersByNumber').execute();
  type Row = { accountId: string; id: string; document: string };
  for await (const rows of schema.batches<Row>('orders', ['accountId', 'id'])) {
    const [lines, parts]: [object[], object[]] = [[], []];
    for (const { accountId, id: orderId, document } of rows) {
      const order = JSON.parse(document) as StoredOrder;
      for (const { id, productId, qty, returnedQty, netCents, costCents } of order.lines) {
        lines.push({ accountId, orderId, id, productId, qty, returnedQty, netCents, costCents });
      }
      const inBundles = new Set(order.lines.flatMap(({ components }) => components.map((part) => part.productId)));
      for (const productId of inBundles) parts.push({ accountId, orderId, productId });
      await sql`update orders set search = ${searchTextOf(order)} where "accountId" = ${accountId} and id = ${orderId}`.execute(
        schema.db,
      );
    }
    await schema.insert('orderLines', lines);
    await schema.insert('orderParts', parts);
  }
  await schema.index('ordersByNumber', 'orders', ['accountId', 'number', 'search', 'contactId']);
}
