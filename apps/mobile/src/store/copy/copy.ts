import type { Changes, Contact, Party, StockLevel } from '@direct-sales/contract';
import { contactSearchText, productSearchText, type Coupon, type Product } from '@direct-sales/domain';
import { Table, type Kind } from './table';

interface Rows {
  products: Product;
  stock: StockLevel;
  contacts: Contact;
  coupons: Coupon;
  parties: Party;
}

export type TableName = keyof Rows;
export type Tables = { readonly [Name in TableName]: Table<Rows[Name]> };

const byId = ({ id }: { id: string }): string => id;

const KINDS: { [Name in TableName]: Kind<Rows[Name]> } = {
  products: { idOf: byId, textOf: productSearchText },
  stock: { idOf: ({ productId }) => productId, textOf: () => '' },
  contacts: { idOf: byId, textOf: contactSearchText },
  coupons: { idOf: byId, textOf: ({ code }) => code },
  parties: { idOf: byId, textOf: ({ startsAt }) => startsAt },
};

export const TABLE_NAMES = Object.keys(KINDS) as TableName[];

/** The phone's copy of what she sells from, as it stood at `cursor`. Rows are kept as the server sends them. */
export interface Copy {
  tables: Tables;
  cursor?: string;
  /** False until the last page of the first sync. */
  whole: boolean;
}

export function tablesOf(make: <Name extends TableName>(name: Name) => Table<Rows[Name]>): Tables {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, make(name)])) as unknown as Tables;
}

export const EMPTY_COPY: Copy = { tables: tablesOf((name) => new Table(KINDS[name])), whole: false };

export function withChanges(copy: Copy, changes: Changes): Copy {
  const { tables, whole } = changes.reset ? EMPTY_COPY : copy;
  // Descriptions would be most of the copy, and only a product's own screen shows one.
  const rows: { [Name in TableName]: Rows[Name][] } = {
    ...changes,
    products: changes.products.map((product) => ({ ...product, description: null })),
  };
  const next = tablesOf((name) => tables[name].with(rows[name], changes.removed[name]));
  return {
    tables: TABLE_NAMES.every((name) => next[name] === tables[name]) ? tables : next,
    cursor: changes.cursor,
    whole: whole || !changes.more,
  };
}
