import type { SchemaBuilder } from '../schema-builder';

export async function createInvoiceTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('invoices', ['id'], {
    id: 'text',
    orderId: 'text',
    status: 'text',
    fulfillment: 'text',
    dueDate: 'text',
    sentAt: 'int?',
    sentOrigin: 'text?',
    lastReminderAt: 'int?',
    nextReminderOn: 'text?',
  });
  await schema.index('invoicesByStatus', 'invoices', ['accountId', 'status', 'id']);
  await schema.index('invoicesToRemind', 'invoices', ['nextReminderOn']);
  await schema.index('invoicesFallingDue', 'invoices', ['dueDate'], { where: `status = 'sent'` });

  await schema.accountTable('links', ['id'], {
    id: 'text',
    slug: 'text',
    title: 'text?',
    active: 'int',
    cart: 'text',
    clicks: 'int',
    uniqueClicks: 'int',
    salesCount: 'int',
    revenueCents: 'int',
    createdAt: 'int',
  });
  await schema.index('linksBySlug', 'links', ['slug'], { unique: true });
  await schema.accountTable('linkVisits', ['linkId', 'visitor'], { linkId: 'text', visitor: 'text', at: 'int' });

  await schema.accountTable('orderPages', ['orderId'], {
    orderId: 'text',
    secret: 'text',
    address: 'text?',
    placedAt: 'int?',
  });
  await schema.index('orderPagesBySecret', 'orderPages', ['secret'], { unique: true });
}
