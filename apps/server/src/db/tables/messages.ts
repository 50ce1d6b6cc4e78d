import type { OutgoingMessage } from '@direct-sales/contract';

export interface OutboxRow extends Omit<OutgoingMessage, 'status' | 'createdAt' | 'openedAt' | 'sentAt'> {
  accountId: string;
  /** One whose reason has gone is `withdrawn`, and never listed. It stays, since she may have just sent it. */
  status: OutgoingMessage['status'] | 'withdrawn';
  attempts: number;
  /** When the server next looks at a `queued` or `mailing` row. Null for every other. */
  dueAt: number | null;
  /** When the server last tried to mail it, which is what the daily cap counts. */
  triedAt: number | null;
  createdAt: number;
  openedAt: number | null;
  sentAt: number | null;
}

export interface MessageTables {
  outbox: OutboxRow;
}
