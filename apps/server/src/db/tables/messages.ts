import type { OutgoingMessage } from '@direct-sales/contract';

export interface OutboxRow extends Omit<OutgoingMessage, 'createdAt' | 'sentAt'> {
  accountId: string;
  attempts: number;
  /** When the server next looks at a `queued` or `mailing` row. Null for every other. */
  dueAt: number | null;
  /** When the server last tried to mail it, which is what the daily cap counts. */
  triedAt: number | null;
  createdAt: number;
  sentAt: number | null;
}

export interface MessageTables {
  outbox: OutboxRow;
}
