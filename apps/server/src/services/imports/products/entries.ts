import { productInputSchema } from '@direct-sales/contract';
import { cleanSku, MAX_QTY, sumOf, type Product } from '@direct-sales/domain';
import { matchKeyOf } from '../../catalog/product-rows';
import type { Report } from '../plan';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { readCents, readUnits, type NumberStyle } from '../values/numbers';
import { hasLostDigits, isSpreadsheetError, quoted, readYesNo } from '../values/text';
import { RowProblem, shorten } from '../values/text';
import { withoutMarkup } from '../values/markup';

type Stated = 'name' | 'priceCents' | 'wholesaleCents' | 'barcode' | 'description' | 'discontinued';

/** What one row says of a product. What it leaves empty is undefined. */
export interface Entry extends Partial<Pick<Product, Stated | 'source'>> {
  row: number;
  key: string;
  sku: string;
  qty?: number;
  minQty?: number;
  warnings: string[];
}

const { shape } = productInputSchema;
const LONGEST_DESCRIPTION = 2000;

/** Finds a variant's product: the first row with its handle, or the row that it names as its parent. */
function indexFamilies(sheet: Sheet): (row: RawRow) => RawRow | undefined {
  if (!sheet.mapping.handle && !sheet.mapping.parent) return () => undefined;
  const heads = new Map<string, RawRow>();
  for (const row of sheet.rows) {
    const keys = sheet.mapping.handle
      ? sheet.texts(row, 'handle')
      : [...sheet.texts(row, 'sku'), `id:${sheet.text(row, 'rowId')}`];
    for (const key of keys) if (!heads.has(key)) heads.set(key, row);
  }
  return (row) => heads.get(sheet.text(row, 'handle') || sheet.text(row, 'parent'));
}

function fullName(sheet: Sheet, row: RawRow, head: RawRow | undefined): string {
  const family = head ? sheet.line(head, 'name') : '';
  const name = sheet.line(row, 'name') || family;
  // Where rows name their parent, only a variant that repeats its parent's name needs telling apart.
  const options = sheet.mapping.parent && name !== family ? [] : sheet.texts(row, 'variant');
  return name && options.length > 0 ? `${name} - ${options.join(' / ').replace(/\s+/g, ' ')}` : name;
}

function checked(label: string, field: 'sku' | 'name', value: string): string | undefined {
  if (value === '') return undefined;
  if (isSpreadsheetError(value)) throw new RowProblem(`${label} ${quoted(value)} is a spreadsheet error.`);
  const issue = shape[field].safeParse(value).error?.issues[0];
  if (issue) throw new RowProblem(`${label} ${quoted(value)}: ${issue.message}`);
  return value;
}

const lostDigits = (label: string, code: string): string =>
  `${label} ${quoted(code)} was shortened by a spreadsheet. Format the column as text and enter it again.`;

function readBarcode(text: string, warnings: string[]): string | undefined {
  const barcode = cleanSku(text);
  if (hasLostDigits(barcode)) warnings.push(lostDigits('Barcode', barcode));
  else if (isSpreadsheetError(barcode) || /^(n\/?a|none|-+)$/i.test(barcode)) return undefined;
  else if (shape.barcode.safeParse(barcode).success) return barcode || undefined;
  else warnings.push(`Barcode ${quoted(barcode)} is too long, and is left out.`);
  return undefined;
}

function readStock(sheet: Sheet, row: RawRow, style: NumberStyle, warnings: string[]): Pick<Entry, 'qty' | 'minQty'> {
  const counts = sheet.cells(row, 'qty').map((cell) => readUnits(cell, 'On hand', style));
  const qty = counts.length > 0 ? sumOf(counts, (units) => units) : undefined;
  const [minQty] = sheet.cells(row, 'minQty').map((cell) => readUnits(cell, 'Minimum', style));
  if (minQty !== undefined && minQty < 0) throw new RowProblem(`Minimum ${quoted(minQty)} is negative.`);
  if (qty === undefined || (qty >= 0 && qty <= MAX_QTY)) return { qty, minQty };

  const message = `On hand ${quoted(qty)} cannot be a count of what is on the shelf`;
  if (!sheet.layout.isShop) throw new RowProblem(`${message}.`);
  warnings.push(`${message}, and is left out.`);
  return { minQty };
}

function readEntry(sheet: Sheet, row: RawRow, head: RawRow | undefined, name: string, style: NumberStyle): Entry {
  const sku = cleanSku(sheet.line(row, 'sku'));
  if (!sku && !name) throw new RowProblem('It has neither a SKU nor a name.');
  if (hasLostDigits(sku)) throw new RowProblem(lostDigits('SKU', sku));
  const cents = (field: string, label: string): number | undefined =>
    sheet.cells(row, field).map((cell) => readCents(cell, label, style))[0];
  const written = sheet.text(row, 'description') || (head ? sheet.text(head, 'description') : '');
  const description = sheet.layout.isShop ? withoutMarkup(written) : written;
  const warnings = description.length > LONGEST_DESCRIPTION ? ['The description is shortened.'] : [];
  return {
    row: row.number,
    key: matchKeyOf({ sku, name }),
    sku: checked('SKU', 'sku', sku) ?? '',
    name: checked('Name', 'name', name),
    priceCents: cents('price', 'Price'),
    wholesaleCents: cents('cost', 'Cost'),
    barcode: readBarcode(sheet.line(row, 'barcode'), warnings),
    description: shorten(description, LONGEST_DESCRIPTION) || undefined,
    discontinued: readYesNo(sheet.text(row, 'discontinued'), 'Discontinued'),
    source: (['corporate', 'custom'] as const).find((source) => source === sheet.text(row, 'source')),
    ...readStock(sheet, row, style, warnings),
    warnings,
  };
}

function skipReason(sheet: Sheet, row: RawRow, head: RawRow | undefined): string | undefined {
  const valueOf = (field: string): string => sheet.text(row, field) || (head ? sheet.text(head, field) : '');
  return sheet.layout.skip?.find(({ field, value }) => value.test(valueOf(field)))?.reason;
}

function isOnlyPicture(sheet: Sheet, row: RawRow, head: RawRow | undefined): boolean {
  const isEmpty = (field: string): boolean => sheet.cells(row, field).length === 0;
  return head !== undefined && head !== row && ['price', 'sku', 'variant', 'qty'].every(isEmpty);
}

const sameValues = (a: Entry, b: Entry): boolean =>
  JSON.stringify({ ...a, row: 0 }) === JSON.stringify({ ...b, row: 0 });

/** The products that a sheet describes, each once. */
export async function readEntries(sheet: Sheet, report: Report): Promise<Entry[]> {
  const style = sheet.numberStyle(['price', 'cost', 'qty', 'minQty']);
  const headOf = indexFamilies(sheet);
  const entries = new Map<string, Entry>();
  const handles = new Map<string, string>();
  if ((sheet.mapping.qty?.length ?? 0) > 1) report.notes.push('The quantities of several columns are added up.');

  await report.readRows(
    sheet,
    (row) => fullName(sheet, row, headOf(row)),
    (row, name) => {
      const head = headOf(row);
      if (isOnlyPicture(sheet, row, head)) return;
      const reason = skipReason(sheet, row, head);
      if (reason) return report.add(row.number, 'skip', name, reason);

      let entry = readEntry(sheet, row, head, name, style);
      const handle = sheet.line(row, 'handle');
      // A shop can give two products one title.
      if (!entry.sku && (handles.get(entry.key) ?? handle) !== handle) {
        entry = readEntry(sheet, row, head, `${name} (${handle})`, style);
      }
      if (handle) handles.set(entry.key, handle);
      const first = entries.get(entry.key);
      if (!first) return void entries.set(entry.key, entry);
      if (sameValues(first, entry)) return report.add(row.number, 'skip', name, `It repeats row ${first.row}.`);
      const shared = entry.sku ? `the SKU ${quoted(entry.sku)}` : 'this name and no SKU';
      throw new RowProblem(`Row ${first.row} also has ${shared}, with other values. Only that row is imported.`);
    },
  );
  return [...entries.values()];
}
