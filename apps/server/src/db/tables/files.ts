import type { ImportKind, ImportUpload } from '@direct-sales/contract';

/** A file that waits between its preview and its applying. */
export interface StoredImport extends ImportUpload {
  accountId: string;
  id: string;
  kind: ImportKind;
  expiresAt: number;
  choices: string;
  /** Null once it is applied. */
  content: Buffer | null;
}

export interface FileTables {
  imports: StoredImport;
}
