import type { SchemaBuilder } from '../schema-builder';

export async function createStockTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('products', ['id'], {
    id: 'text',
    source: 'text',
    matchKey: 'text?',
    search: 'text',
    sku: 'text',
    name: 'text',
    barcode: 'text?',
    priceCents: 'int',
    wholesaleCents: 'int',
    imageUrl: 'text?',
    components: 'text?',
    discontinued: 'int',
    description: 'text?',
  });
  await schema.index('productsByMatchKey', 'products', ['accountId', 'matchKey'], { unique: true });
  await schema.index('productsByName', 'products', ['accountId', 'search', 'id'], { where: '"matchKey" is not null' });
  await schema.index('productsByBarcode', 'products', ['accountId', 'barcode'], { where: 'barcode is not null' });
  for (const source of ['custom', 'bundle']) {
    await schema.index(`${source}Products`, 'products', ['accountId', 'source', 'search', 'id'], {
      where: `source = '${source}'`,
    });
  }

  await schema.accountTable('priceChanges', ['productId', 'id'], {
    productId: 'text',
    id: 'text',
    at: 'int',
    previousPriceCents: 'int',
  });

  await schema.accountTable('stock', ['productId'], {
    productId: 'text',
    productOwner: 'text',
    search: 'text',
    qty: 'int',
    minQty: 'int',
    held: 'int',
    undelivered: 'int',
    handedOver: 'int',
    incoming: 'int',
    waiting: 'int',
    refillQty: 'int',
    refillSkip: 'int',
    manualQty: 'int',
    costMills: 'int?',
    countedAt: 'int?',
    claimCount: 'int',
    cartRank: 'int?',
    updatedAt: 'int',
  });
  const byName = ['accountId', 'search', 'productId'];
  await schema.index('stockByName', 'stock', byName);
  await schema.index('lowStock', 'stock', byName, { where: 'qty < "minQty"' });
  await schema.index('owedStock', 'stock', byName, { where: 'qty < held' });
  await schema.index('outOfStock', 'stock', byName, { where: 'qty <= 0' });
  await schema.index('stockInCart', 'stock', ['accountId', 'cartRank', 'search'], { where: '"cartRank" is not null' });
  await schema.index('sharedStock', 'stock', ['productId'], { where: `"productOwner" = 'operator'` });

  await schema.accountTable('claims', ['productId', 'lineId'], {
    productId: 'text',
    lineId: 'text',
    orderId: 'text',
    dropship: 'int',
    tag: 'text',
    priority: 'int',
    orderNumber: 'int',
    held: 'int',
    open: 'int',
    short: 'int',
    waiting: 'int',
    placed: 'int',
  });
  await schema.index('claimsByOrder', 'claims', ['accountId', 'orderId']);

  await schema.accountTable('stockMoves', ['at', 'id'], {
    at: 'int',
    id: 'text',
    productId: 'text',
    delta: 'int',
    reason: 'text',
    kind: 'text',
    cause: 'text?',
    counted: 'int?',
    note: 'text?',
    refId: 'text?',
    orderNumber: 'int?',
    costMills: 'int',
  });
  await schema.index('movesByProduct', 'stockMoves', ['accountId', 'productId', 'at', 'id', 'delta']);
}
