import type { MessageOutcome, OutboxQuery, OutgoingMessage, Page } from '@direct-sales/contract';
import { Conflict } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import { readPage } from '../../db/paging';
import { found } from '../../errors';
import { newId } from '../../ids';
import { iso } from '../../time';
import { changeMessage, WAITING, withdrawMessages, WITHDRAWN, type StoredMessage } from './queue';
import { wordingOf } from './writers';

const isoOrNull = (at: number | null): string | null => (at === null ? null : iso(at));

function toMessage(row: StoredMessage): OutgoingMessage {
  const { id, kind, refId, name, email, phone, subject, text, problem } = row;
  const status = row.status === 'withdrawn' ? 'dismissed' : row.status;
  const times = { createdAt: iso(row.createdAt), openedAt: isoOrNull(row.openedAt), sentAt: isoOrNull(row.sentAt) };
  return { id, kind, refId, name, email, phone, subject, text, status, problem, ...times };
}

/** Those that wait are listed as they would go out now. One whose reason has gone is withdrawn instead. */
export async function listOutbox(books: Books, query: OutboxQuery): Promise<Page<OutgoingMessage>> {
  let rows = books.select('outbox').selectAll().where('status', '!=', 'withdrawn');
  if (query.ready !== undefined) rows = rows.where('status', query.ready ? '=' : '!=', sql.lit('ready'));
  if (query.refId) rows = rows.where('refId', '=', query.refId);
  const page = await readPage(rows, { by: { id: 'text' }, descending: true }, query);

  const items: OutgoingMessage[] = [];
  for (const row of page.items) {
    const wording = WAITING.includes(row.status) ? await wordingOf(books, row) : row;
    if (wording) items.push(toMessage({ ...row, ...wording }));
    else await books.transact((tx) => withdrawIfPointless(tx, row.id));
  }
  return { ...page, items };
}

async function loadMessage(books: Books, id: string): Promise<StoredMessage> {
  return found(await books.select('outbox').selectAll().where('id', '=', id).executeTakeFirst(), 'message');
}

async function withdrawIfPointless(tx: Transaction, id: string): Promise<void> {
  const row = await loadMessage(tx, id);
  if (WAITING.includes(row.status) && !(await wordingOf(tx, row))) await changeMessage(tx, id, WITHDRAWN);
}

async function rewritten(books: Books, row: StoredMessage): Promise<StoredMessage> {
  const wording = await wordingOf(books, row);
  if (!wording) throw new Conflict('messageOutdated', 'This message is no longer true, so there is nothing to send.');
  return { ...row, ...wording };
}

/** It becomes the one message that waits about its subject. */
async function keepReady(tx: Transaction, row: StoredMessage, openedAt: number | null): Promise<OutgoingMessage> {
  const ready = { ...(await rewritten(tx, row)), status: 'ready', dueAt: null, sentAt: null, openedAt } as const;
  await withdrawMessages(tx, row.refId);
  await tx.upsert('outbox', ['id'], [ready]);
  return toMessage(ready);
}

/** Writes a message for her own mail or text app. One that has gone out stays on record, and a new one is written. */
export async function openMessage(tx: Transaction, id: string): Promise<OutgoingMessage> {
  const row = await loadMessage(tx, id);
  const again = { id: newId(), createdAt: tx.now, problem: null, attempts: 0, triedAt: null };
  return keepReady(tx, WAITING.includes(row.status) ? row : { ...row, ...again }, tx.now);
}

export async function markMessage(tx: Transaction, id: string, status: MessageOutcome): Promise<OutgoingMessage> {
  const row = await loadMessage(tx, id);
  if (row.status === 'mailed' || row.status === 'mailing') {
    throw new Conflict('alreadyMailed', 'This message was e-mailed for you, so it cannot be changed.');
  }
  if (status === 'ready') return keepReady(tx, row, null);
  if (status === row.status) return toMessage(row);
  // What she opened is what she sent, whatever has changed since.
  const wording = row.openedAt === null ? await wordingOf(tx, row) : null;
  const change = { ...wording, status, dueAt: null, sentAt: status === 'sentByHand' ? tx.now : null };
  await changeMessage(tx, id, change);
  return toMessage({ ...row, ...change });
}
