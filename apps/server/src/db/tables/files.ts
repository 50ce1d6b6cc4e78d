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
  /** The columns that she chose for files with certain headings. */
  importColumns: { accountId: string; kind: ImportKind; headingsKey: string; at: number; columns: string };
  /** What files have said of a product, so that the next one shows what she changed. */
  importHistories: { accountId: string; productId: string; history: string };
}
