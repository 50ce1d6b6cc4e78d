import type { MessageKind } from '@direct-sales/contract';
import type { Transaction } from '../../db/books';
import type { OutboxRow } from '../../db/tables/messages';
import { newId } from '../../ids';
import type { Letter } from './letter';
import { canMailFor } from './mailer';

declare module '../../app' {
  interface AppEvents {
    mailQueued: [];
  }
}

export type StoredMessage = Omit<OutboxRow, 'accountId'>;

/** The letter is how it reads today. The writer of its `kind` writes it again when it is sent. */
export interface NewMessage extends Letter {
  kind: MessageKind;
  refId: string;
  /** Keeps it for her to send even where the server could, and says why. */
  heldBecause?: string;
}

export const WAITING: StoredMessage['status'][] = ['ready', 'queued'];
export const WITHDRAWN = { status: 'withdrawn', dueAt: null } as const;

/** Restored books do not know what went out after their backup, so what was due by then is for her to decide. */
export const MAY_HAVE_GONE = 'Your books were restored from a backup, so this may have been sent already.';

/** The server mails it after the commit where it may. Otherwise it waits in her "Ready to send" list. */
export async function queueMessage(tx: Transaction, message: NewMessage): Promise<StoredMessage> {
  const { kind, to, subject, text, refId, heldBecause = null } = message;
  const mailable = to.email !== null && canMailFor(tx.app, tx.account);
  const queued = mailable && !heldBecause;
  const row: StoredMessage = {
    ...{ id: newId(), kind, refId, name: to.name, email: to.email, phone: to.phone, subject, text },
    ...{ status: queued ? 'queued' : 'ready', problem: heldBecause },
    ...{ attempts: 0, dueAt: queued ? tx.now : null, triedAt: null, createdAt: tx.now, openedAt: null, sentAt: null },
  };
  await tx.insert('outbox', [row]);
  if (queued) tx.afterCommit(() => tx.app.events.emit('mailQueued'));
  return row;
}

/** Takes back the messages about some things that have not gone out yet, because their reason has gone. */
export async function withdrawMessages(tx: Transaction, ...refIds: string[]): Promise<void> {
  if (refIds.length === 0) return;
  await tx.update('outbox').set(WITHDRAWN).where('refId', 'in', refIds).where('status', 'in', WAITING).execute();
}

export async function changeMessage(tx: Transaction, id: string, change: Partial<StoredMessage>): Promise<void> {
  await tx.update('outbox').set(change).where('id', '=', id).execute();
}
