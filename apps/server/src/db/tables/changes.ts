/** The tables that a phone keeps a copy of, each with the column that names a row. */
export const COPIED_TABLES = {
  products: 'id',
  stock: 'productId',
  contacts: 'id',
  coupons: 'id',
  parties: 'id',
} as const;
export type CopiedTable = keyof typeof COPIED_TABLES;

export function isCopied(table: string): table is CopiedTable {
  return table in COPIED_TABLES;
}

/** The account's revision at which a row of a copied table was last written or deleted. */
export interface ChangeRow {
  accountId: string;
  id: string;
  kind: CopiedTable;
  revision: number;
}

export interface ChangeTables {
  changes: ChangeRow;
}
