import type { ImportChoices, ImportCounts, ImportPreview } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { App } from '../../app';
import { OPERATOR_ID } from '../../db/account';
import { openBooks, type Transaction } from '../../db/books';
import { findProducts } from '../catalog/product-rows';
import { storeProducts } from '../catalog/products';
import { changeShelves } from '../stock/shelves';
import { inBatches } from './batches';
import { planCoupons } from './coupons/plan';
import type { Report } from './plan';
import { assertColumns, planAhead } from './planning';
import { planProducts, type ProductPlan } from './products/plan';
import { openSheet, type Sheet } from './sheet';

export interface OperatorFile {
  filename: string;
  bytes: Buffer;
  choices?: ImportChoices;
  /** Confirms a price list that leaves out most of the catalog. */
  discontinueMost?: boolean;
}

export interface OperatorResult extends ImportCounts {
  discontinued: number;
  problems: ImportPreview['problems'];
  notes: string[];
}

/** Up to this many products can leave the list unquestioned, however small the catalog. */
const FEW_PRODUCTS = 20;

function resultOf(sheet: Sheet, report: Report, discontinued: number): OperatorResult {
  const warnings = report.sortedRows.flatMap(({ row, warning }) => (warning ? [`Row ${row}: ${warning}`] : []));
  const notes = [...sheet.notes, ...report.notes, ...warnings];
  return { ...report.counts, discontinued, problems: report.problems, notes };
}

/** The products that have left the list. None has, if the file may be at fault for their absence. */
async function leavers(
  tx: Transaction,
  sheet: Sheet,
  { report, listedIds }: ProductPlan,
  file: OperatorFile,
): Promise<string[]> {
  const onSale = await tx.select('products').select('id').where('discontinued', '=', 0).execute();
  const missing = onSale.map(({ id }) => id).filter((id) => !listedIds.has(id));
  const { failed, created } = report.counts;
  const isMost = missing.length > FEW_PRODUCTS && missing.length * 2 > onSale.length && !file.discontinueMost;
  const doubt =
    (failed > 0 && 'some rows have problems') ||
    (sheet.looksCutShort && 'its last row is cut short') ||
    (created + listedIds.size === 0 && 'it lists no products') ||
    (isMost && 'that is most of the catalog, which has to be confirmed');
  if (!doubt || missing.length === 0) return missing;
  report.notes.push(
    `${file.filename} leaves out ${countOf(missing.length, 'product')}. None was discontinued, because ${doubt}.`,
  );
  return [];
}

/** Brings search and refill up to date in every account. It covers all shared items, so a run cut short is made good. */
async function refreshStockedItems(app: App): Promise<void> {
  const isShared = sql<boolean>`"productOwner" = ${sql.lit(OPERATOR_ID)}`;
  const accounts = app.database.reader.selectFrom('stock').select('accountId').distinct().where(isShared);
  for (const { accountId } of await accounts.execute()) {
    const books = await openBooks(app, accountId);
    const rows = await books.select('stock').select('productId').where(isShared).execute();
    for await (const ids of inBatches(rows.map(({ productId }) => productId))) {
      await books.transact((tx) => changeShelves(tx, ids, () => undefined));
    }
  }
}

/** Makes a price list the catalog of every account. Rows with a problem are left out and reported. */
export async function importSharedCatalog(app: App, file: OperatorFile): Promise<OperatorResult> {
  const sheet = await openSheet('products', file.bytes, { lookAlikes: 'separate', ...file.choices });
  assertColumns(sheet);
  const books = await openBooks(app, OPERATOR_ID);
  const planFor = await planAhead(books, (current) => planProducts(current, sheet, 'corporate'));
  const result = await books.transact(async (tx) => {
    const plan = await planFor(tx);
    const gone = await leavers(tx, sheet, plan, file);
    await plan.write(tx);
    for await (const ids of inBatches(gone)) {
      const products = [...(await findProducts(tx, ids)).values()];
      await storeProducts(
        tx,
        products.map((before) => ({ before, after: { ...before, discontinued: true } })),
      );
    }
    return resultOf(sheet, plan.report, gone.length);
  });
  await refreshStockedItems(app);
  return result;
}

/** Adds or updates corporate coupons for every account. */
export async function importSharedCoupons(app: App, file: OperatorFile): Promise<OperatorResult> {
  const sheet = await openSheet('coupons', file.bytes, file.choices ?? {});
  assertColumns(sheet);
  return (await openBooks(app, OPERATOR_ID)).transact(async (tx) => {
    const plan = await planCoupons(tx, sheet);
    await plan.write(tx);
    return resultOf(sheet, plan.report, 0);
  });
}
