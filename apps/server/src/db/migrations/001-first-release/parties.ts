import type { SchemaBuilder } from '../schema-builder';

export async function createPartyTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('parties', ['id'], {
    id: 'text',
    token: 'text',
    type: 'text',
    title: 'text',
    search: 'text',
    startsAt: 'int',
    startedEarly: 'int',
    completedAt: 'int?',
    deleted: 'int',
    salesCents: 'int',
    paidOrders: 'int',
    location: 'text?',
    onlineUrl: 'text?',
    hostIds: 'text',
    creditRule: 'text',
  });
  const open = { where: '"completedAt" is null' };
  await schema.index('partiesByToken', 'parties', ['token'], { unique: true });
  await schema.index('partiesByStart', 'parties', ['accountId', 'startsAt', 'id']);
  await schema.index('openParties', 'parties', ['accountId', 'startsAt', 'id'], open);
  await schema.index('partiesToRemind', 'parties', ['startsAt'], open);

  await schema.accountTable('rsvps', ['partyId', 'id'], {
    partyId: 'text',
    id: 'text',
    contactId: 'text',
    tokenHash: 'text?',
    name: 'text',
    email: 'text?',
    phone: 'text?',
    response: 'text',
    remindedAt: 'int?',
  });
  await schema.index('rsvpsByToken', 'rsvps', ['tokenHash'], { unique: true });

  await schema.accountTable('owedItems', ['partyId', 'orderId', 'lineId'], {
    partyId: 'text',
    orderId: 'text',
    lineId: 'text',
    orderNumber: 'int',
    contactId: 'text?',
    productId: 'text',
    name: 'text',
    qty: 'int',
    fulfilled: 'int',
  });

  await schema.accountTable('creditEntries', ['revision', 'id'], {
    revision: 'int',
    id: 'text',
    contactId: 'text',
    kind: 'text',
    partyId: 'text?',
    orderId: 'text?',
    amountCents: 'int',
    halfPriceItems: 'int',
    at: 'int',
    reason: 'text',
  });
  await schema.index('creditByContact', 'creditEntries', ['accountId', 'contactId', 'revision', 'id']);
  await schema.index('creditByParty', 'creditEntries', ['accountId', 'partyId', 'revision', 'id']);
  await schema.index('contactsWithCredit', 'contacts', ['accountId', 'search', 'id'], {
    where: '("creditBalanceCents" <> 0 or "halfPriceItems" <> 0)',
  });

  await schema.accountTable('defaultCreditRules', [], { rule: 'text' });
}
