import { expect, test, vi } from 'vitest';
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

test('more commands than share one commit all run, in their order, past those that fail', async () => {
  const shop = await openShop(server);
  const books = await openBooks(server.app, shop.user.id);
  const session = { tokenHash: 'twice', lastUsedAt: 0 };
  const outcomes = await Promise.allSettled(
    Array.from({ length: 100 }, (_, index) =>
      books.transact(async (tx) => {
        await tx.updateAccount({ lastOrderNumber: tx.account.lastOrderNumber + 1 });
        if (index % 2) await tx.insert('sessions', [session, session]);
        return tx.account.lastOrderNumber;
      }),
    ),
  );
  const numbers = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
  expect(numbers).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
  expect((await openBooks(server.app, shop.user.id)).account.lastOrderNumber).toBe(50);
});

test('a write fails where it is made, and says how many rows it changed', async () => {
  const shop = await openShop(server);
  const books = await openBooks(server.app, shop.user.id);
  const session = { tokenHash: 'again', lastUsedAt: 0 };
  await books.transact(async (tx) => {
    await tx.insert('sessions', [session]);
    expect((await tx.update('sessions').set({ lastUsedAt: 1 }).executeTakeFirst()).numUpdatedRows).toBe(2n);
  });
  const next = vi.fn();
  await expect(books.transact((tx) => tx.insert('sessions', [session]).then(next))).rejects.toThrow(/unique/i);
  expect(next).not.toHaveBeenCalled();
});

test('a command of many statements lets another account read before it ends', async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  let hasRead = false;
  await (
    await openBooks(server.app, shop.user.id)
  ).transact(async (tx) => {
    void other.call('listContacts').then(() => (hasRead = true));
    for (let round = 0; round < 100_000 && !hasRead; round++) await tx.select('contacts').select('id').execute();
    expect(hasRead).toBe(true);
  });
});
