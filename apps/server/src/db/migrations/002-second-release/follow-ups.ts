import { dayOf } from '@direct-sales/domain';
import type { SchemaBuilder } from '../schema-builder';

interface StoredOrder {
  status: string;
  lines: { deliveredQty: number; withdrawnQty: number; returnedQty: number }[];
  deliveries: { at: string }[];
}

type OrderRow = Record<'accountId' | 'id' | 'document', string> & { contactId: string | null };

async function fillDeliveryDays(schema: SchemaBuilder): Promise<void> {
  const timeZones = new Map<string, string | undefined>();
  for await (const rows of schema.batches<Record<'id' | 'settings', string>>('accounts', ['id'])) {
    for (const { id, settings } of rows) timeZones.set(id, (JSON.parse(settings) as { timeZone?: string }).timeZone);
  }
  for await (const rows of schema.batches<OrderRow>('orders', ['accountId', 'id'])) {
    const days = rows.flatMap(({ accountId, id: orderId, contactId, document }) => {
      const { status, lines, deliveries } = JSON.parse(document) as StoredOrder;
      const at = deliveries.at(-1)?.at;
      const hasAny = lines.some((line) => line.deliveredQty + line.withdrawnQty > line.returnedQty);
      if (!at || !contactId || !hasAny || status === 'cancelled') return [];
      return [{ accountId, orderId, contactId, day: dayOf(Date.parse(at), timeZones.get(accountId) ?? 'UTC') }];
    });
    await schema.insert('deliveryDays', days);
  }
}

export async function createFollowUpTables(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('contacts', { tags: ['text', '[]'], tagsKey: ['text', ''] });
  await schema.index('contactsByBirthday', 'contacts', ['accountId', 'birthday'], { where: 'birthday is not null' });

  await schema.accountTable('followUps', ['id'], {
    id: 'text',
    contactId: 'text',
    kind: 'text',
    status: 'text',
    about: 'text',
    putOffTo: 'text?',
    productId: 'text?',
    note: 'text?',
    askedAt: 'int?',
    closedAt: 'int?',
  });
  await schema.index('followUpsByClosing', 'followUps', ['accountId', 'closedAt', 'id']);
  await schema.index('followUpsByDay', 'followUps', ['accountId', 'about']);
  await schema.index('followUpsByContact', 'followUps', ['accountId', 'contactId']);

  await schema.accountTable('deliveryDays', ['orderId'], { orderId: 'text', contactId: 'text', day: 'text' });
  await fillDeliveryDays(schema);
  await schema.index('deliveryDaysByDay', 'deliveryDays', ['accountId', 'day', 'contactId']);
  await schema.index('deliveryDaysByContact', 'deliveryDays', ['accountId', 'contactId', 'day']);
}
