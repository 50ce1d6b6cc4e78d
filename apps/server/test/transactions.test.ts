import { expect, test } from 'vitest';
import { openBooks, type Transaction } from '../src/db/books';
import { createContact } from '../src/services/contacts/contacts';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

test('commands that run together stand or fall alone, and a write that fails is never reported as done', async () => {
  const shop = await openShop(server);
  const books = await openBooks(server.app, shop.user.id);
  const followedUp: string[] = [];
  const command = (name: string, then?: (tx: Transaction) => Promise<unknown>) =>
    books.transact(async (tx) => {
      tx.afterCommit(() => followedUp.push(name));
      await createContact(tx, { name });
      await then?.(tx);
    });
  const session = { tokenHash: 'same', lastUsedAt: 0 };

  const outcomes = await Promise.allSettled([
    command('First'),
    command('Refused', () => Promise.reject(new Error('refused'))),
    command('Breaks a key', (tx) => tx.insert('sessions', [session, session])),
    command('Last'),
  ]);
  expect(outcomes).toMatchObject([
    { status: 'fulfilled' },
    { reason: { message: 'refused' } },
    { reason: { message: expect.stringMatching(/unique/i) } },
    { status: 'fulfilled' },
  ]);
  expect((await shop.call('listContacts')).items.map(({ name }) => name)).toEqual(['First', 'Last']);
  expect(followedUp.sort()).toEqual(['First', 'Last']);
});
