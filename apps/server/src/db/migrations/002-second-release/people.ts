import { contactSearchText, nameKeyOf, nameSearchText, searchText, type Person } from '@direct-sales/domain';
import { sql } from 'kysely';
import { newSecret } from '../../../ids';
import type { SchemaBuilder } from '../schema-builder';

/* Keys and search text are worked out by today's code, since today's code is what looks them up. */

interface Keyed {
  accountId: string;
  id: string;
}

const KEY: (keyof Keyed)[] = ['accountId', 'id'];
const withNoExtras = (rule: object): object => ({ ...rule, bookingCents: 0, lifeDays: null });

async function upgradeContacts(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('contacts', {
    otherEmails: ['text', '[]'],
    otherPhones: ['text', '[]'],
    differentFrom: ['text', '[]'],
    nameSearch: ['text', ''],
    birthday: 'text?',
    deletedAt: 'int?',
    mergedIntoId: 'text?',
  });
  await schema.db.schema.dropIndex('contactsByEmail').execute();
  for await (const rows of schema.batches<Keyed & Pick<Person, 'name' | 'email' | 'phone'>>('contacts', KEY)) {
    for (const { accountId, id, name, email, phone } of rows) {
      await sql`update contacts set "nameKey" = ${nameKeyOf(name)}, "nameSearch" = ${nameSearchText(name)},
        search = ${contactSearchText({ name, email, phone })}
        where "accountId" = ${accountId} and id = ${id}`.execute(schema.db);
    }
  }
}

async function upgradeParties(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('parties', {
    cancelledAt: 'int?',
    changeUntold: ['int', 0],
    bookedFromId: 'text?',
    hostSecret: ['text', ''],
  });
  await schema.index('partiesByBooking', 'parties', ['accountId', 'bookedFromId']);
  await schema.rewrite('parties', KEY, 'creditRule', withNoExtras);
  await schema.rewrite('defaultCreditRules', ['accountId'], 'rule', withNoExtras);
  await sql`update parties set "cancelledAt" = "startsAt", "completedAt" = null where deleted = 1`.execute(schema.db);

  type Party = Keyed & { title: string; location: string | null; hostIds: string };
  for await (const rows of schema.batches<Party>('parties', KEY)) {
    for (const { accountId, id, title, location, hostIds } of rows) {
      const hosts = await sql<{ name: string }>`select name from contacts
        where "accountId" = ${accountId} and id in (${sql.join(JSON.parse(hostIds) as string[])})`.execute(schema.db);
      const search = searchText(title, ...hosts.rows.map(({ name }) => nameSearchText(name)), location);
      await sql`update parties set search = ${search}, "hostSecret" = ${newSecret()}
        where "accountId" = ${accountId} and id = ${id}`.execute(schema.db);
    }
  }
  await schema.accountTable('rewardOrders', ['orderId'], { orderId: 'text' });
}

async function upgradeGuests(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('rsvps', { answeredIn: ['int', 0] });
  await schema.index('rsvpsById', 'rsvps', ['accountId', 'id']);
  await schema.index('rsvpsByContact', 'rsvps', ['accountId', 'contactId', 'partyId']);
  for (const column of ['email', 'phone'].map((name) => sql.id(name))) {
    await sql`update rsvps set ${column} = null where "tokenHash" is null or ${column} = (
      select contacts.${column} from contacts
      where contacts."accountId" = rsvps."accountId" and contacts.id = rsvps."contactId")`.execute(schema.db);
  }
}

export async function upgradePeople(schema: SchemaBuilder): Promise<void> {
  await upgradeContacts(schema);
  await upgradeParties(schema);
  await upgradeGuests(schema);
  await schema.addColumns('creditEntries', { sourceId: 'text?' });
  await schema.accountTable('creditDeadlines', ['entryId'], {
    entryId: 'text',
    contactId: 'text',
    lastDay: 'text',
    dueAt: 'int',
  });
  await schema.index('creditDeadlinesDue', 'creditDeadlines', ['dueAt']);
}
