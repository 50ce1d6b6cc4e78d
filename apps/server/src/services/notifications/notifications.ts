import type { Notification, Page, PageQuery } from '@direct-sales/contract';
import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { newId } from '../../ids';
import { iso } from '../../time';

/** One that she `knows` already is listed as read, and does not alert her. */
export async function notify(
  tx: Transaction,
  kind: Notification['kind'],
  refId: string,
  text: string,
  { knows = false } = {},
): Promise<void> {
  const notice = { id: newId(), kind, refId, text };
  await tx.insert('notifications', [{ ...notice, read: Number(knows), at: tx.now }]);
  if (knows) return;
  tx.afterCommit(() => tx.app.events.emit('notification', tx.account.id, { ...notice, read: false, at: iso(tx.now) }));
}

export async function listNotifications(books: Books, query: PageQuery): Promise<Page<Notification>> {
  const rows = books.select('notifications').select(['id', 'kind', 'refId', 'text', 'read', 'at']);
  const page = await readPage(rows, { by: { id: 'text' }, descending: true }, query);
  return mapPage(page, (row) => ({ ...row, read: Boolean(row.read), at: iso(row.at) }));
}

/** Marks them all as read, or those about one thing. */
export async function readNotifications(tx: Transaction, refId?: string): Promise<void> {
  const unread = tx.update('notifications').set({ read: 1 }).where('read', '=', sql.lit(0));
  await (refId ? unread.where('refId', '=', refId) : unread).execute();
}
