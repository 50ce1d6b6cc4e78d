import type { ImportUpload } from '@direct-sales/contract';
import { BLANK_PRODUCT, EMPTY_STOCK, expectedCount, formatMoney, type Product, type Stock } from '@direct-sales/domain';
import type { Books } from '../../../db/books';
import { newId } from '../../../ids';
import { byProduct } from '../../stock/stock-rows';
import { inBatches } from '../batches';
import { planOf, Report, type Plan } from '../plan';
import type { Sheet } from '../sheet';
import { oneLine, quoted, RowProblem, tidy } from '../values/text';
import { storeChanges, type Change } from './changes';
import { readEntries, type Entry } from './entries';
import { matchProducts } from './matching';

/** `lastCounted` is set where the latest move of an item with customers waiting is a count. */
type Level = Pick<Stock, 'qty' | 'held' | 'minQty'> & { lastCounted?: number | null };

const OWN_VERSION = 'You get your own version, which the company’s price list no longer updates.';

async function loadLevels(books: Books, ids: string[]): Promise<Map<string, Level>> {
  if (ids.length === 0) return new Map();
  const stock = books.select('stock').select(['productId', 'qty', 'held', 'minQty', 'undelivered']);
  const rows = await stock.where('productId', 'in', ids).execute();
  const levels: Map<string, Level> = byProduct(rows);
  for (const row of rows.filter(({ undelivered, held }) => undelivered + held > 0)) {
    const moves = books.select('stockMoves').select('counted').where('productId', '=', row.productId);
    const last = await moves.orderBy('at', 'desc').orderBy('id', 'desc').limit(1).executeTakeFirst();
    levels.set(row.productId, { ...row, lastCounted: last?.counted });
  }
  return levels;
}

/** A count that went partly to cover what was owed is not made again, since that would undo the covering. */
function stockChange({ qty, minQty }: Entry, level: Level): Omit<Change, 'after'> {
  return {
    counted: qty === expectedCount(level) || qty === level.lastCounted ? undefined : qty,
    minQty: minQty === level.minQty ? undefined : minQty,
    isHeld: level.held > 0,
  };
}

function newProduct(entry: Entry, source: Product['source']): Product {
  const {
    sku,
    name,
    priceCents,
    wholesaleCents = null,
    barcode = null,
    description = null,
    discontinued = false,
  } = entry;
  if (name === undefined) throw new RowProblem(`No product has the SKU ${quoted(sku)}, and a new one needs a name.`);
  if (priceCents === undefined) throw new RowProblem('It has no price, and a new product needs one.');
  const stated = { sku, name, priceCents, wholesaleCents, barcode, description, discontinued };
  return { id: newId(), ...BLANK_PRODUCT, source: entry.source ?? source, ...stated };
}

function describeNew({ sku, priceCents, wholesaleCents }: Product, { qty, minQty }: Entry): string {
  const cost = wholesaleCents !== null && `cost ${formatMoney(wholesaleCents)}`;
  const stock = [qty !== undefined && `${qty} on hand`, minQty && `minimum ${minQty}`];
  return [sku, formatMoney(priceCents), cost, ...stock].filter(Boolean).join(' · ');
}

/** The product with what the row states, and the differences in words. Text that only needs tidying is no difference. */
function revise(before: Product, entry: Entry): { after: Product; differences: string[] } {
  const after = { ...before, shared: false };
  const differences: string[] = [];
  function set<Field extends keyof Product>(field: Field, value: Product[Field] | undefined, words: string): void {
    const stored = before[field];
    const same = typeof stored === 'string' ? [tidy(stored), oneLine(stored)] : [stored];
    if (value === undefined || (same as unknown[]).includes(value)) return;
    Object.assign(after, { [field]: value });
    differences.push(words);
  }
  const money = (from: number | null, to?: number | null): string =>
    `${from === null ? 'unknown' : formatMoney(from)} → ${formatMoney(to ?? 0)}`;
  set('sku', before.sku ? undefined : entry.sku, `SKU ${entry.sku}`);
  set('name', entry.name, `Was named ${quoted(before.name)}`);
  set('priceCents', entry.priceCents, `Price ${money(before.priceCents, entry.priceCents)}`);
  // Sheets write a missing cost as 0, as 0.1.0's export did, and that must not become the first cost of past sales.
  const cost = entry.wholesaleCents === 0 && before.wholesaleCents === null ? undefined : entry.wholesaleCents;
  set('wholesaleCents', cost, `Cost ${money(before.wholesaleCents, cost)}`);
  set('barcode', entry.barcode, `Barcode ${entry.barcode}`);
  set('description', entry.description, 'New description');
  set('discontinued', entry.discontinued, entry.discontinued ? 'Discontinued' : 'No longer discontinued');
  return { after: differences.length > 0 ? after : before, differences };
}

export interface ProductPlan extends Plan {
  /** The stored products that the file lists. */
  listedIds: Set<string>;
}

export async function planProducts(books: Books, sheet: Sheet, source: ImportUpload['source']): Promise<ProductPlan> {
  const report = new Report();
  const changes: Change[] = [];
  const stated = await readEntries(sheet, report);
  // The company's list holds no stock, and whatever is on it is on sale.
  const entries = books.isOperator
    ? stated.map((entry) => ({
        ...entry,
        qty: undefined,
        minQty: undefined,
        source,
        discontinued: !!entry.discontinued,
      }))
    : stated;
  const { products, fullSkus } = await matchProducts(books, entries);

  function create(entry: Entry, name: string): void {
    const fullSku = fullSkus.get(entry);
    if (fullSku)
      throw new RowProblem(
        `SKU ${quoted(entry.sku)} looks like ${quoted(fullSku)} without its leading zeros. Format the column as text.`,
      );
    if (entry.priceCents === undefined && sheet.layout.isShop)
      return report.add(entry.row, 'skip', name, 'It has no price.');
    const after = newProduct(entry, source);
    changes.push({ after, ...stockChange(entry, EMPTY_STOCK) });
    report.add(entry.row, 'create', name, describeNew(after, entry), entry.warnings);
  }

  function update(entry: Entry, before: Product, level: Level): void {
    if (before.source === 'bundle')
      return report.add(entry.row, 'skip', before.name, 'It is a bundle, which is changed in the catalog.');
    const { after, differences } = revise(before, entry);
    const stock = stockChange(entry, level);
    if (stock.counted !== undefined) differences.push(`On hand ${expectedCount(level)} → ${stock.counted}`);
    if (stock.minQty !== undefined) differences.push(`Minimum ${level.minQty} → ${stock.minQty}`);
    if (differences.length > 0) changes.push({ before, after, ...stock });
    const hidesShared = before.shared && after !== before && !books.isOperator;
    report.addMatch(entry.row, after.name, differences, [...entry.warnings, ...(hidesShared ? [OWN_VERSION] : [])]);
  }

  for await (const batch of inBatches(entries)) {
    const levels = await loadLevels(
      books,
      batch.flatMap((entry) => products.get(entry)?.id ?? []),
    );
    for (const entry of batch) {
      const [before, name] = [products.get(entry), entry.name ?? entry.sku];
      if (before) update(entry, before, levels.get(before.id) ?? EMPTY_STOCK);
      else report.attempt(entry.row, name, () => create(entry, name));
    }
  }
  return { ...planOf(report, changes, storeChanges), listedIds: new Set([...products.values()].map(({ id }) => id)) };
}
