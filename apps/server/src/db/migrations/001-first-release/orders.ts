import type { SchemaBuilder } from '../schema-builder';

export async function createOrderTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('contacts', ['id'], {
    id: 'text',
    search: 'text',
    name: 'text',
    email: 'text?',
    phone: 'text?',
    nameKey: 'text',
    status: 'text',
    creditBalanceCents: 'int',
    halfPriceItems: 'int',
    createdAt: 'int',
    address: 'text?',
    note: 'text?',
  });
  await schema.index('contactsByName', 'contacts', ['accountId', 'search', 'id']);
  await schema.index('contactsByStatus', 'contacts', ['accountId', 'status', 'search', 'id']);
  await schema.index('contactsByEmail', 'contacts', ['accountId', 'email']);
  await schema.index('contactsByNameKey', 'contacts', ['accountId', 'nameKey']);

  await schema.accountTable('coupons', ['id'], { id: 'text', code: 'text', owner: 'text', terms: 'text' });
  await schema.index('couponsByCode', 'coupons', ['accountId', 'code'], { unique: true });

  await schema.accountTable('orders', ['id'], {
    id: 'text',
    number: 'int',
    kind: 'text',
    status: 'text',
    queuePriority: 'int?',
    contactId: 'text?',
    partyId: 'text?',
    balanceCents: 'int',
    createdAt: 'int',
    search: 'text',
    document: 'text',
  });
  await schema.index('ordersByNumber', 'orders', ['accountId', 'number', 'search']);
  await schema.index('ordersByStatus', 'orders', ['accountId', 'status', 'number']);
  await schema.index('wholesaleOrders', 'orders', ['accountId', 'number', 'status'], { where: `kind = 'wholesale'` });
  await schema.index('wholesaleByStatus', 'orders', ['accountId', 'kind', 'status', 'number'], {
    where: `kind = 'wholesale'`,
  });
  await schema.index('ordersByContact', 'orders', ['accountId', 'contactId', 'number'], {
    where: '"contactId" is not null',
  });
  await schema.index('ordersByParty', 'orders', ['accountId', 'partyId', 'number'], { where: '"partyId" is not null' });
  await schema.index('fulfillmentQueue', 'orders', ['accountId', 'queuePriority', 'number'], {
    where: '"queuePriority" is not null',
  });

  await schema.accountTable('orderEvents', ['orderId', 'revision'], {
    orderId: 'text',
    revision: 'int',
    status: 'text',
    text: 'text',
    at: 'int',
  });

  await schema.accountTable('payments', ['id'], {
    id: 'text',
    orderId: 'text',
    orderKind: 'text',
    partyId: 'text?',
    kind: 'text',
    method: 'text',
    label: 'text?',
    amountCents: 'int',
    status: 'text',
    at: 'int',
  });
  await schema.index('paymentsByTime', 'payments', ['accountId', 'at']);
  await schema.index('paymentsByParty', 'payments', ['accountId', 'partyId'], { where: '"partyId" is not null' });
  await schema.index('pendingPayments', 'payments', ['at'], { where: `status = 'pending'` });
  await schema.index('refundsDue', 'payments', ['accountId', 'id'], { where: `status = 'due'` });

  await schema.accountTable('sales', ['at', 'id'], {
    at: 'int',
    id: 'text',
    orderId: 'text',
    partyId: 'text?',
    orders: 'int',
    goodsCents: 'int',
    taxCents: 'int',
    shippingCents: 'int',
    costCents: 'int',
  });
  await schema.index('salesByParty', 'sales', ['accountId', 'partyId'], { where: '"partyId" is not null' });

  await schema.accountTable('savedCards', ['id'], {
    id: 'text',
    contactId: 'text',
    brand: 'text',
    last4: 'text',
    providerRef: 'text?',
  });
  await schema.index('cardsByHolder', 'savedCards', ['accountId', 'contactId', 'id']);

  await schema.accountTable('sandboxTransfers', ['id'], {
    id: 'text',
    kind: 'text',
    payee: 'text',
    amountCents: 'int',
    status: 'text',
    cardToken: 'text?',
  });
}
