import { MAX_NAME_LENGTH } from '@direct-sales/contract';
import { barcodeKey, BLANK_PRODUCT, formatMoney, isMadeSku, nameWithVariant, parentNameOf } from '@direct-sales/domain';
import { skuKey, type Product } from '@direct-sales/domain';
import { oneLine, quoted, RowProblem, tidy } from '../values/text';
import type { Cells, Entry } from './cells';

/** Sheets write a missing cost as 0, which must not become the first cost of past sales, nor outdo her discount. */
const costGiven = (cents: number | undefined, { checkCode }: Entry): number | undefined =>
  cents === 0 && !checkCode ? undefined : cents;

export function newProduct(id: string, entry: Entry, source: Product['source']): Product {
  const { cells, defaults, name } = entry;
  const { sku = '', variant = null, category = null, packSize = null, barcode = null, description = null } = cells;
  const { priceCents = defaults.priceCents, wholesaleCents = defaults.wholesaleCents, discontinued = false } = cells;
  if (!name) throw new RowProblem(`No product has the SKU ${quoted(sku)}, and a new one needs a name.`);
  if (priceCents === undefined) throw new RowProblem('It has no price, and a new product needs one.');
  const stated = { sku, name, variant, category, packSize, priceCents, barcode, description, discontinued };
  return { id, ...BLANK_PRODUCT, source, ...stated, wholesaleCents: costGiven(wholesaleCents, entry) ?? null };
}

export function describeNew(
  { sku, category, priceCents, wholesaleCents }: Product,
  { qty, minQty, items }: Cells,
): string {
  const cost = wholesaleCents !== null && `cost ${formatMoney(wholesaleCents)}`;
  const stock = [qty !== undefined && `${qty} on hand`, minQty && `minimum ${minQty}`];
  return [sku, category, formatMoney(priceCents), cost, ...stock, items].filter(Boolean).join(' · ');
}

/** A row that gives a shade no variant leaves it one, unless it gives it another name altogether. */
function renamed(before: Product, { name, variant }: Cells, entry: Entry): Pick<Product, 'name' | 'variant'> {
  const parentName = parentNameOf({ name: name ?? before.name, variant: before.variant });
  const keepsVariant = entry.cells.variant || parentName !== name || parentName === parentNameOf(before);
  const after = variant ?? (keepsVariant ? before.variant : null);
  const whole = nameWithVariant(parentName, after);
  if (whole.length > MAX_NAME_LENGTH) throw new RowProblem(`Its name is longer than ${MAX_NAME_LENGTH} characters.`);
  return { name: whole, variant: after };
}

/** The product with what some cells state, and the differences in words. Text that only needs tidying is none. */
export function revise(before: Product, cells: Cells, entry: Entry): { after: Product; differences: string[] } {
  const after = { ...before };
  const differences: string[] = [];
  function set<Field extends keyof Product>(field: Field, value: Product[Field] | undefined, words: string): void {
    const stored = before[field];
    const same = typeof stored === 'string' ? [stored, tidy(stored), oneLine(stored)] : [stored];
    if (value === undefined || (same as unknown[]).includes(value)) return;
    Object.assign(after, { [field]: value });
    differences.push(words);
  }
  const money = (from: number | null, to = 0): string =>
    `${from === null ? 'unknown' : formatMoney(from)} → ${formatMoney(to)}`;
  const { sku, category, priceCents, packSize, barcode, description, discontinued } = cells;
  const { name, variant } = renamed(before, cells, entry);
  const cost = before.wholesaleCents === null ? costGiven(cells.wholesaleCents, entry) : cells.wholesaleCents;
  const oldSku = before.sku && !isMadeSku(before.sku) ? `${before.sku} → ` : '';

  if (sku && skuKey(sku) !== skuKey(before.sku)) set('sku', sku, `SKU ${oldSku}${sku}`);
  set('name', name, `Was named ${quoted(before.name)}`);
  set('variant', variant, variant ? `Variant ${variant}` : 'No longer a variant');
  set('category', category, `Category ${category}`);
  set('priceCents', priceCents, `Price ${money(before.priceCents, priceCents)}`);
  if (before.source !== 'bundle') {
    set('wholesaleCents', cost, `Cost ${money(before.wholesaleCents, cost)}`);
    set('packSize', packSize, `Packs of ${packSize}`);
  }
  if (barcode && barcodeKey(barcode) !== barcodeKey(before.barcode ?? ''))
    set('barcode', barcode, `Barcode ${barcode}`);
  set('description', description, 'New description');
  set('discontinued', discontinued, discontinued ? 'Discontinued' : 'No longer discontinued');
  return { after: differences.length > 0 ? after : before, differences };
}
