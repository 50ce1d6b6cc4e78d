import type { ImportKind, ImportUpload } from '@direct-sales/contract';
import { InvalidInput } from '@direct-sales/domain';
import { openBooks, type Books, type Transaction } from '../../db/books';
import { planContacts } from './contacts/plan';
import { planCoupons } from './coupons/plan';
import type { Plan } from './plan';
import { planProducts } from './products/plan';
import type { Sheet } from './sheet';

const IMPORTERS = {
  products: { plan: planProducts, knownBy: ['sku', 'name'], needs: 'the SKU or the name' },
  contacts: {
    plan: planContacts,
    knownBy: ['name', 'firstName', 'lastName', 'email', 'phone'],
    needs: 'the name, e-mail address or phone number',
  },
  coupons: { plan: planCoupons, knownBy: ['code'], needs: 'the code' },
} satisfies Record<ImportKind, unknown>;

/** Why no row of the sheet can be read, if none can. */
export function missingColumn({ kind, mapping }: Sheet): string | undefined {
  const { knownBy, needs } = IMPORTERS[kind];
  return knownBy.some((field) => mapping[field])
    ? undefined
    : `No column is headed as ${needs}. Choose the one that holds it.`;
}

export function assertColumns(sheet: Sheet): void {
  const missing = missingColumn(sheet);
  if (missing) throw new InvalidInput('mapping', missing);
}

export function planImport(books: Books, sheet: Sheet, source: ImportUpload['source']): Promise<Plan> {
  return IMPORTERS[sheet.kind].plan(books, sheet, source);
}

/**
 * Works a plan out before the account is locked, to keep the write short. The function that it gives hands that plan
 * to the transaction, or a new one if the books have changed meanwhile.
 */
export async function planAhead<P>(
  { app, account, origin }: Books,
  plan: (books: Books) => Promise<P>,
): Promise<(tx: Transaction) => Promise<P>> {
  const books = await openBooks(app, account.id, origin);
  const early = await plan(books);
  return async (tx) => (tx.directlyFollows(books) ? early : plan(tx));
}
