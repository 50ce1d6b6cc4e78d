import type { Notification } from '@direct-sales/contract';
import type { MerchantStatus } from '@direct-sales/domain';

export interface AccountRow {
  id: string;
  email: string;
  emailConfirmed: number;
  /** Null where nobody can sign in: the operator's row, and sample-data accounts. */
  passwordHash: string | null;
  slug: string;
  practice: number;
  merchantStatus: MerchantStatus;
  merchantAccountId: string | null;
  revision: number;
  /** When a restore last set `revision` back. */
  restoredAt: number | null;
  /** Set while the rows of a deleted account are being erased. */
  deletedAt: number | null;
  /** `measuredBytes`, which is what it held at `measuredRevision`, and all that was written since. */
  storedBytes: number;
  measuredBytes: number | null;
  measuredRevision: number | null;
  lastOrderNumber: number;
  createdAt: number;
  expiresAt: number | null;
  settings: string;
  cart: string;
}

export interface AccountTables {
  accounts: AccountRow;
  sessions: { accountId: string; tokenHash: string; lastUsedAt: number };
  /** The sessions of accounts that are gone, so that a phone can be told why it was signed out. */
  orphanedSessions: { tokenHash: string; cause: 'accountDeleted' | 'accountMoved'; at: number };
  /** The phones and networks that have signed in. */
  knownCallers: { accountId: string; callerHash: string; at: number };
  idempotencyKeys: {
    accountId: string;
    path: string;
    key: string;
    requestHash: string;
    at: number;
    answerHash: string | null;
  };
  keptAnswers: { accountId: string; hash: string; at: number; deflated: Buffer };
  notifications: Omit<Notification, 'read' | 'at'> & { accountId: string; read: number; at: number };
  uploads: { accountId: string; id: string; mediaType: string; size: number };
  uploadChunks: { accountId: string; uploadId: string; start: number; bytes: Buffer };
  jobRuns: { job: string; period: number };
}
