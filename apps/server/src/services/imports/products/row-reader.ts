import { productInputSchema } from '@direct-sales/contract';
import { cleanSku, MAX_PRICE_CENTS, productSourceSchema } from '@direct-sales/domain';
import { matchKeyOf } from '../../catalog/product-rows';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { readCents, readSignedCents, type NumberStyle } from '../values/numbers';
import { cellText, hasLostDigits, isSpreadsheetError, oneLine, quoted, readYesNo } from '../values/text';
import { lostDigits, RowProblem, shorten } from '../values/text';
import { fullNameOf, type Cells, type Entry } from './cells';
import { findFamilies, findOptionLists, type Family } from './families';
import { readQuantity, readRefill } from './stock-cells';

const { shape } = productInputSchema;
const LONGEST_DESCRIPTION = 2000;
/** Some shops write a line break as a backslash and an n. */
const WRITTEN_BREAKS = /\s?(\\n\s?)+/g;
/** What stands for no amount, or for no shade or size. */
const NO_AMOUNT = /^([-–—]+|variable)$/i;
const NO_VARIANT = /^([-–—]+|n\/a|default title)$/i;

function check<Value extends string | number | undefined>(
  label: string,
  field: keyof typeof shape,
  value: Value,
): Value {
  if (value === undefined) return value;
  if (isSpreadsheetError(String(value))) throw new RowProblem(`${label} ${quoted(value)} is a spreadsheet error.`);
  const issue = shape[field].safeParse(value).error?.issues[0];
  if (issue) throw new RowProblem(`${label} ${quoted(value)}: ${issue.message}`);
  return value;
}

/** Reads the rows of one sheet as products. */
export class ProductReader {
  private readonly style: NumberStyle;
  private readonly families: Map<RawRow, Family>;
  private readonly optionLists: Set<RawRow>;
  private readonly heirs = new Map<Family, RawRow[]>();

  constructor(private readonly sheet: Sheet) {
    this.style = sheet.numberStyle(['price', 'cost', 'qty', 'minQty']);
    this.families = findFamilies(sheet);
    this.optionLists = findOptionLists(sheet, this.families);
  }

  naming(row: RawRow): Pick<Cells, 'name' | 'variant'> {
    const { sheet } = this;
    const family = this.families.get(row);
    const familyName = family ? sheet.line(family.head, 'name') : '';
    const name = sheet.line(row, 'name') || familyName || undefined;
    const options = sheet.texts(row, 'variant').filter((text) => sheet.layout.isOurs || !NO_VARIANT.test(text));
    const variant = oneLine(options.join(' / ')) || undefined;
    if (this.isParent(row) || this.optionLists.has(row)) return { name };
    if (!sheet.mapping.parent) return { name, variant };
    if (name?.startsWith(`${familyName} - `)) return { name: familyName, variant: name.slice(familyName.length + 3) };
    // Where a shop's rows name their parent, the options of the others only describe them.
    const onlyDescribes = sheet.layout.isShop && !sheet.text(row, 'parent');
    const isInName = name !== familyName && options.every((option) => name?.includes(option));
    return onlyDescribes || isInName ? { name } : { name, variant };
  }

  skuOf(row: RawRow): string {
    return cleanSku(this.sheet.line(row, 'sku'));
  }

  /** Why a row is not for importing, if it is not. A variant goes with its product. */
  skipReason(row: RawRow): string | undefined {
    const rule = this.sheet.layout.skip?.find(({ field, value }) => value.test(this.inherited(row, field)));
    return rule?.reason ?? (this.isParent(row) ? 'It only groups other rows, which are the products.' : undefined);
  }

  /** Stock that is kept on a parent goes to the one variant that has none of its own. Among several, she has to say. */
  unsharedStock(row: RawRow): string[] {
    const family = this.families.get(row);
    if (!family || !this.isParent(row) || this.heirsOf(family).length < 2) return [];
    const qty = readQuantity(this.sheet, row, this.style, []);
    const count = this.heirsOf(family).length;
    return qty
      ? [`Its stock of ${qty} is for ${count} shades or sizes together, so none is counted. Count each one.`]
      : [];
  }

  read(row: RawRow, naming = this.naming(row)): Entry {
    const { sheet, style } = this;
    const [sku, name, id] = [this.skuOf(row), fullNameOf(naming), sheet.line(row, 'id')];
    if (!sku && !name && !id) throw new RowProblem('It has neither a SKU nor a name.');
    if (hasLostDigits(sku) && !id) throw new RowProblem(lostDigits('SKU', sku));
    check('Name', 'name', name || undefined);
    check('Name', 'name', naming.name);

    const warnings: string[] = [];
    const family = this.families.get(row);
    const parent = family?.isParent ? family.head : undefined;
    const heirs = family && parent ? this.heirsOf(family) : [];
    const { minQty, packSize } = readRefill(sheet, row, style);
    const cells: Cells = {
      sku: check('SKU', 'sku', sku || undefined),
      name: naming.name,
      variant: check('Variant', 'variant', naming.variant),
      category: this.category(row),
      priceCents: this.cents(row, 'price', 'Price') ?? (parent && this.withSurcharge(row, parent)),
      wholesaleCents: this.cost(row) ?? (parent && this.cost(parent)),
      qty: readQuantity(sheet, parent && heirs.length === 1 && heirs[0] === row ? parent : row, style, warnings),
      minQty,
      packSize: check('Pack size', 'packSize', packSize),
      barcode: this.barcode(row, warnings),
      description: this.description(row, warnings),
      discontinued: readYesNo(sheet.text(row, 'discontinued'), 'Discontinued'),
      items: sheet.text(row, 'items') || undefined,
    };
    const head = cells.priceCents === undefined ? family?.head : undefined;
    const defaults = {
      priceCents: head && this.withSurcharge(row, head),
      wholesaleCents: head && this.cost(head),
      source: productSourceSchema.safeParse(sheet.text(row, 'source').toLowerCase()).data,
      averageCostCents: this.cents(row, 'averageCost', 'Average cost'),
    };
    const [key, checkCode] = [matchKeyOf({ sku, name }), sheet.line(row, 'checkCode')];
    return { row: row.number, cells, name, key, defaults, id, checkCode, warnings };
  }

  private isParent(row: RawRow): boolean {
    const family = this.families.get(row);
    return family?.head === row && family.isParent;
  }

  private heirsOf(family: Family): RawRow[] {
    const heirs =
      this.heirs.get(family) ?? family.members.filter((row) => /^(|parent)$/i.test(this.sheet.text(row, 'qty')));
    this.heirs.set(family, heirs);
    // Elsewhere a parent's figure can be the sum of its variants'.
    return this.sheet.mapping.parent || heirs.length === family.members.length ? heirs : [];
  }

  private inherited(row: RawRow, field: string): string {
    const head = this.families.get(row)?.head;
    return this.sheet.text(row, field) || (head ? this.sheet.text(head, field) : '');
  }

  private cents(row: RawRow, field: string, label: string): number | undefined {
    const [cell] = this.sheet.cells(row, field);
    return cell === undefined || NO_AMOUNT.test(cellText(cell)) ? undefined : readCents(cell, label, this.style);
  }

  private cost(row: RawRow): number | undefined {
    return this.cents(row, 'cost', 'Cost');
  }

  private withSurcharge(row: RawRow, head: RawRow): number | undefined {
    const [base, [cell]] = [this.cents(head, 'price', 'Price'), this.sheet.cells(row, 'surcharge')];
    if (base === undefined || cell === undefined) return base;
    const cents = base + readSignedCents(cell, 'Surcharge', this.style);
    if (cents < 0 || cents > MAX_PRICE_CENTS)
      throw new RowProblem(`Surcharge ${quoted(cell)} gives no possible price.`);
    return cents;
  }

  /** Of several categories the first, and of "Clothing > Hats" the last level. */
  private category(row: RawRow): string | undefined {
    const text = oneLine(this.inherited(row, 'category'));
    if (this.sheet.layout.isOurs) return check('Category', 'category', text || undefined);
    const [first = ''] = text.split(text.includes(' > ') ? /[;,]/ : ';');
    const last = first.split(' > ').at(-1)?.trim() ?? '';
    return isSpreadsheetError(last) || /^uncategori[sz]ed$/i.test(last) ? undefined : shorten(last, 80) || undefined;
  }

  private barcode(row: RawRow, warnings: string[]): string | undefined {
    const barcode = cleanSku(this.sheet.line(row, 'barcode'));
    if (isSpreadsheetError(barcode) || /^(n\/?a|none|-*)$/i.test(barcode)) return undefined;
    if (shape.barcode.safeParse(barcode).success) return barcode;
    warnings.push(`Barcode ${quoted(barcode)} is too long, and is left out.`);
    return undefined;
  }

  private description(row: RawRow, warnings: string[]): string | undefined {
    const written = this.inherited(row, 'description');
    const text = this.sheet.layout.isShop ? written.replace(WRITTEN_BREAKS, '\n').trim() : written;
    if (text.length > LONGEST_DESCRIPTION) warnings.push('The description is shortened.');
    return shorten(text, LONGEST_DESCRIPTION) || undefined;
  }
}
