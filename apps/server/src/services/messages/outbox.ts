import type { MessageOutcome, OutboxQuery, OutgoingMessage, Page } from '@direct-sales/contract';
import { Conflict } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import { countRows } from '../../db/count';
import { mapPage, readPage } from '../../db/paging';
import type { OutboxRow } from '../../db/tables/messages';
import { found } from '../../errors';
import { newId } from '../../ids';
import { iso } from '../../time';
import { mailOutbox } from './delivery';
import { canMailFor } from './mailer';

export interface NewMessage {
  to: { name: string; email: string | null; phone: string | null };
  subject: string;
  text: string;
  refId: string;
  /** Keeps it for her to send even where the server could, and says why. */
  heldBecause?: string;
}

function toMessage(row: Omit<OutboxRow, 'accountId'>): OutgoingMessage {
  const { id, refId, name, email, phone, subject, text, status, problem, createdAt, sentAt } = row;
  const times = { createdAt: iso(createdAt), sentAt: sentAt === null ? null : iso(sentAt) };
  return { id, refId, name, email, phone, subject, text, status, problem, ...times };
}

/** The server mails it after the commit where it may. Otherwise it waits in her "Ready to send" list. */
export async function queueMessage(tx: Transaction, message: NewMessage): Promise<OutgoingMessage> {
  const { to, subject, text, refId, heldBecause = null } = message;
  const mailable = to.email !== null && canMailFor(tx.app, tx.account);
  const queued = mailable && !heldBecause;
  const row = {
    ...{ id: newId(), refId, name: to.name, email: to.email, phone: to.phone, subject, text },
    ...{ status: queued ? ('queued' as const) : ('ready' as const), problem: mailable ? heldBecause : null },
    ...{ attempts: 0, dueAt: queued ? tx.now : null, triedAt: null, createdAt: tx.now, sentAt: null },
  };
  await tx.insert('outbox', [row]);
  if (queued) tx.afterCommit(() => void mailOutbox(tx.app));
  return toMessage(row);
}

const UNSENT: OutgoingMessage['status'][] = ['ready', 'queued'];

export async function hasUnsentMessage(books: Books, refId: string): Promise<boolean> {
  return (await countRows(books.select('outbox').where('refId', '=', refId).where('status', 'in', UNSENT))) > 0;
}

/** Drops the messages about some things that have not gone out yet, because they are no longer true. */
export async function withdrawMessages(tx: Transaction, ...refIds: string[]): Promise<void> {
  if (refIds.length === 0) return;
  await tx.delete('outbox').where('refId', 'in', refIds).where('status', 'in', UNSENT).execute();
}

export async function listOutbox(books: Books, query: OutboxQuery): Promise<Page<OutgoingMessage>> {
  let rows = books.select('outbox').selectAll();
  if (query.ready !== undefined) rows = rows.where('status', query.ready ? '=' : '!=', sql.lit('ready'));
  if (query.refId) rows = rows.where('refId', '=', query.refId);
  return mapPage(await readPage(rows, { by: { id: 'text' }, descending: true }, query), toMessage);
}

export async function markMessage(tx: Transaction, id: string, status: MessageOutcome): Promise<OutgoingMessage> {
  const row = found(await tx.select('outbox').selectAll().where('id', '=', id).executeTakeFirst(), 'message');
  if (row.status === 'mailed' || row.status === 'mailing') {
    throw new Conflict('alreadyMailed', 'The server has taken this message, so it cannot be changed.');
  }
  const change = { status, dueAt: null, sentAt: status === 'sentByHand' ? tx.now : null };
  await tx.update('outbox').set(change).where('id', '=', id).execute();
  return toMessage({ ...row, ...change });
}
