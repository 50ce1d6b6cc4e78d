import type { SchemaBuilder } from '../schema-builder';

/*
 * What 0.1.0 stored as JSON gets its new fields here. The types name only the stored fields that this file reads, and
 * nothing is taken from `domain` or `contract`, so that later releases cannot change what this one does.
 */

interface StoredLine {
  id: string;
}

interface StoredOrder {
  lines: StoredLine[];
}

function upgradeLine(line: StoredLine): object {
  return {
    ...line,
  };
}

function upgradeOrder(order: StoredOrder): object {
  return {
    ...order,
    contactName: undefined,
    taxName: null,
    taxShipping: false,
    lines: order.lines.map(upgradeLine),
  };
}

export async function upgradeDocuments(schema: SchemaBuilder): Promise<void> {
  await schema.rewrite('orders', ['accountId', 'id'], 'document', upgradeOrder);
}
