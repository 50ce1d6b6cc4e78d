import { productChoicesSchema, type ImportUpload } from '@direct-sales/contract';
import { EMPTY_STOCK, expectedCount, isMadeSku, type Product, type Stock } from '@direct-sales/domain';
import { changedColumns, type Books } from '../../../db/books';
import type { Report } from '../plan';
import type { Sheet } from '../sheet';
import { isMangled } from '../values/mangled';
import { hasLostDigits, lostDigits, quoted, RowProblem } from '../values/text';
import { readComponents } from './bundles';
import type { Cells, Entry } from './cells';
import type { Change } from './changes';
import { compareWithExport, compareWithLastImport, isOwnExport, type Comparison, type History } from './history';
import { Identities } from './identities';
import { describeNew, newProduct, revise } from './revising';

type Level = Pick<Stock, 'qty' | 'held' | 'minQty'>;

const OWN_VERSION = 'You get your own version, which the company’s price list no longer updates.';

function stockChange({ qty, minQty }: Cells, level: Level): Pick<Change, 'counted' | 'minQty' | 'isHeld'> {
  return {
    counted: qty === expectedCount(level) ? undefined : qty,
    minQty: minQty === level.minQty ? undefined : minQty,
    isHeld: level.held > 0,
  };
}

/** Puts back the text that a spreadsheet took for a number or a date. */
function restoreText({ cells }: Entry, stored: Product): void {
  for (const field of ['sku', 'name', 'variant', 'category', 'barcode', 'description'] as const) {
    const [cell, text] = [cells[field], stored[field]];
    if (cell && text && isMangled(cell, text)) cells[field] = text;
  }
}

function assertWholeSku({ cells: { sku } }: Entry, before?: Product): void {
  if (sku && sku !== before?.sku && hasLostDigits(sku)) throw new RowProblem(lostDigits('SKU', sku));
}

/** Works out what each row of one file does. */
export class Planner {
  readonly changes: Change[] = [];
  readonly identities: Identities;
  /** The file's products as they will be, by the keys that its rows have. */
  private readonly byRowKey = new Map<string, Product>();

  constructor(
    private readonly books: Books,
    private readonly sheet: Sheet,
    private readonly report: Report,
    private readonly source: ImportUpload['source'],
    private readonly bundleItems: Map<string, Product>,
  ) {
    this.identities = new Identities(books);
  }

  create(entry: Entry, lookAlike?: Product): void {
    const { books, sheet, report, identities } = this;
    const { row, cells, defaults, name, warnings } = entry;
    if (identities.isDeleted(entry) && !sheet.choices.everyCell) {
      report.questions.add('everyCell');
      return report.add(row, 'skip', name, 'You have deleted this product since.');
    }
    assertWholeSku(entry);
    if ((cells.priceCents ?? defaults.priceCents) === undefined && sheet.layout.isShop) {
      return report.add(row, 'skip', name, 'It has no price.');
    }
    identities.dropUnusableBarcode(entry, undefined);
    const source = books.isOperator ? this.source : cells.items ? 'bundle' : (defaults.source ?? this.source);
    const after = newProduct(identities.idFor(entry), entry, source);
    if (isMadeSku(after.sku) && identities.holderOf(entry.key)) after.sku = '';
    if (source === 'bundle')
      Object.assign(after, { components: this.componentsOf(cells), wholesaleCents: null, packSize: null });
    identities.claim(after);

    const stock = source === 'bundle' ? {} : stockChange(cells, EMPTY_STOCK);
    const { history } = this.compare(entry, {});
    this.keep(entry, {
      after,
      ...stock,
      costCents: defaults.averageCostCents,
      history: books.isOperator ? undefined : history,
    });
    report.add(
      row,
      'create',
      name,
      describeNew(after, cells),
      warnings,
      lookAlike && { name: lookAlike.name, joined: false },
    );
  }

  update(entry: Entry, before: Product, level: Level, stored: History, isJoined = false): void {
    const { books, sheet, report, identities } = this;
    const isBundle = before.source === 'bundle';
    if (isBundle && !sheet.mapping.items && !entry.id) {
      return report.add(entry.row, 'skip', before.name, 'It is a bundle, which is changed in the catalog.');
    }
    if (!isBundle && entry.cells.items) throw new RowProblem('A product cannot become a bundle.');
    if (entry.id || isJoined) restoreText(entry, before);
    assertWholeSku(entry, before);
    identities.dropUnusableBarcode(entry, before);

    const { stale, history } = this.compare(entry, stored);
    const everyCell = this.differences(entry, entry.cells, before, level);
    const counting = { ...entry.cells, ...Object.fromEntries(stale.map((field) => [field, undefined])) };
    const isWhole = sheet.choices.everyCell || books.isOperator;
    const { after, stock, differences } = isWhole ? everyCell : this.differences(entry, counting, before, level);
    const items = (isWhole ? entry.cells : counting).items;
    const components = items ? this.componentsOf({ items }) : before.components;
    const hasNewItems = JSON.stringify(components) !== JSON.stringify(before.components);
    if (hasNewItems) differences.push(`Holds ${items}`);
    const revised = hasNewItems ? { ...after, components } : after;
    if (revised !== before) identities.claim(revised);

    const change = { before, ...this.asHers(before, revised), ...stock };
    const isNews = !books.isOperator && JSON.stringify(history) !== JSON.stringify(stored);
    if (differences.length > 0 || isNews) this.keep(entry, { ...change, history: isNews ? history : undefined });
    else this.byRowKey.set(entry.key, before);

    const passedOver = everyCell.differences.filter((words) => !differences.includes(words));
    if (passedOver.length > 0) report.questions.add('everyCell');
    const kept =
      passedOver.length > 0 && `Not applied, as you have not changed it in the file: ${passedOver.join(', ')}`;
    const warnings = [
      ...entry.warnings,
      ...(before.shared && !change.after.shared && !books.isOperator ? [OWN_VERSION] : []),
    ];
    const detail = [...differences, kept].filter(Boolean).join(' · ') || 'Already up to date.';
    const match = isJoined ? { name: before.name, joined: true } : undefined;
    report.add(entry.row, differences.length > 0 ? 'update' : 'unchanged', revised.name, detail, warnings, match);
  }

  /** Neither doubles a product nor renames one until she has said which it is. */
  ask(entry: Entry, { name, sku }: Product): void {
    const given = entry.cells.sku;
    const doubt =
      given && isMangled(given, sku)
        ? `SKU ${quoted(given)} looks like ${quoted(sku)} as a spreadsheet leaves it, without leading zeros.`
        : `It may be your ${quoted(name)}${sku && ` (${sku})`}, which this file does not list.`;
    this.report.questions.add('lookAlikes');
    this.report.add(entry.row, 'problem', entry.name, `${doubt} Say whether it is the same product.`, [], {
      name,
      joined: false,
    });
  }

  private compare({ cells, checkCode }: Entry, history: History): Comparison {
    if (isOwnExport(this.books, checkCode)) return compareWithExport(cells, checkCode, history);
    const comparison = compareWithLastImport(cells, this.sheet.key, history);
    // Nothing tells which figures such an export was written with, so they may all be old.
    if (this.sheet.layout.isOurs && !this.sheet.mapping.checkCode) comparison.stale.push('qty');
    return comparison;
  }

  private differences(entry: Entry, cells: Cells, before: Product, level: Level) {
    const { after, differences } = revise(before, cells, entry);
    const stock = stockChange(before.source === 'bundle' ? {} : cells, level);
    if (stock.counted !== undefined) differences.push(`On hand ${expectedCount(level)} → ${stock.counted}`);
    if (stock.minQty !== undefined) differences.push(`Minimum ${level.minQty} → ${stock.minQty}`);
    return { after, stock, differences };
  }

  /** She can choose some things for a product of the operator's. Any other change makes a version of her own. */
  private asHers(before: Product, after: Product): Pick<Change, 'after' | 'choices'> {
    if (after === before || !before.shared || this.books.isOperator) return { after };
    const fields = changedColumns(after, before) as (keyof Product)[];
    if (!fields.every((field) => field in productChoicesSchema.shape)) return { after: { ...after, shared: false } };
    return { after: before, choices: Object.fromEntries(fields.map((field) => [field, after[field]])) };
  }

  private componentsOf({ items = '' }: Cells): Product['components'] {
    return readComponents(items, (key) => this.byRowKey.get(key) ?? this.bundleItems.get(key));
  }

  private keep({ key }: Entry, change: Change): void {
    this.changes.push(change);
    this.byRowKey.set(key, change.after);
  }
}
