import { barcodeKey, productSearchText } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

async function keyBarcodes(schema: SchemaBuilder): Promise<void> {
  type Row = Record<'accountId' | 'id' | 'name' | 'sku', string> & Record<'barcode' | 'matchKey', string | null>;
  for await (const rows of schema.batches<Row>('products', ['accountId', 'id'])) {
    for (const row of rows) {
      if (row.barcode === null || row.matchKey === null) continue;
      await sql`update products set "barcodeKey" = ${barcodeKey(row.barcode)}, search = ${productSearchText(row)}
        where "accountId" = ${row.accountId} and id = ${row.id}`.execute(schema.db);
    }
  }
  await schema.db.schema.dropIndex('productsByBarcode').execute();
  await schema.index('productsByBarcode', 'products', ['accountId', 'barcodeKey'], {
    where: '"barcodeKey" is not null',
  });
}

async function createLoanTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('loans', ['id'], {
    id: 'text',
    consultant: 'text',
    search: 'text',
    direction: 'text',
    isTrade: 'int',
    note: 'text?',
    createdAt: 'int',
    closedAt: 'int?',
    moneyCents: 'int',
    steps: 'text',
  });
  await schema.index('openLoans', 'loans', ['accountId', 'search', 'id'], { where: '"closedAt" is null' });
  await schema.addColumns('stockMoves', { loanId: 'text?' });
  await schema.index('movesByLoan', 'stockMoves', ['accountId', 'loanId'], { where: '"loanId" is not null' });
}

export async function upgradeCatalog(schema: SchemaBuilder): Promise<void> {
  await createLoanTables(schema);
  await schema.addColumns('products', {
    variant: 'text?',
    category: 'text?',
    categoryKey: ['text', ''],
    packSize: 'int?',
    barcodeKey: 'text?',
  });
  await keyBarcodes(schema);
  await schema.accountTable('productChoices', ['productId'], {
    productId: 'text',
    category: 'text?',
    categoryKey: 'text?',
    packSize: 'int?',
    discontinued: 'int',
  });

  await schema.addColumns('stock', { inCategory: ['text', ''], retired: ['int', 0] });
  await sql`update stock set retired = products.discontinued, search = products.search from products
    where products."accountId" = stock."productOwner" and products.id = stock."productId"`.execute(schema.db);
}
