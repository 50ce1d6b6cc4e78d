import { groupBy } from '@direct-sales/domain';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';

/** The rows of one product's shades or sizes. */
export interface Family {
  head: RawRow;
  /** The others. */
  members: RawRow[];
  /** The head only describes its members, and is no product itself. */
  isParent: boolean;
}

const SEVERAL_OPTIONS = /[;|]|, .+, /;

const lacks = (sheet: Sheet, row: RawRow, ...fields: string[]): boolean =>
  fields.every((field) => sheet.cells(row, field).length === 0);

/** The products that list their options ("S;M;L") and have no rows for them. Each stays one product. */
export function findOptionLists(sheet: Sheet, families: Map<RawRow, Family>): Set<RawRow> {
  if (sheet.layout.isOurs || !sheet.mapping.variant) return new Set();
  const alone = [...groupBy(sheet.rows, (row) => sheet.line(row, 'name')).values()].filter((rows) => rows.length === 1);
  const hasList = (row: RawRow): boolean => sheet.texts(row, 'variant').some((text) => SEVERAL_OPTIONS.test(text));
  return new Set(alone.flat().filter((row) => !families.has(row) && hasList(row)));
}

/** A shop gives each further picture of a product a row of its own. */
export function isOnlyPicture(sheet: Sheet, row: RawRow): boolean {
  return !lacks(sheet, row, 'handle') && lacks(sheet, row, 'name', 'price', 'sku', 'variant', 'qty');
}

/** A row's head is the first with its handle, the one that it names, or for a shade with no name the last that has one. */
function findHeads(sheet: Sheet): Map<RawRow, RawRow> {
  const heads = new Map<RawRow, RawRow>();
  if (sheet.mapping.handle || sheet.mapping.parent) {
    const byKey = new Map<string, RawRow>();
    for (const row of sheet.rows) {
      const keys = sheet.mapping.handle
        ? sheet.texts(row, 'handle')
        : [...sheet.texts(row, 'sku'), ...sheet.texts(row, 'rowId').map((id) => `id:${id}`)];
      for (const key of keys) if (!byKey.has(key)) byKey.set(key, row);
    }
    for (const row of sheet.rows) {
      const head = byKey.get(sheet.text(row, 'handle') || sheet.text(row, 'parent'));
      if (head && head !== row && !isOnlyPicture(sheet, row)) heads.set(row, head);
    }
  } else if (sheet.mapping.variant && !sheet.layout.isOurs) {
    let named: RawRow | undefined;
    for (const row of sheet.rows) {
      if (sheet.asideOf(row)) named = undefined;
      else if (!lacks(sheet, row, 'name')) named = row;
      else if (named && !lacks(sheet, row, 'variant')) heads.set(row, named);
    }
  }
  return heads;
}

function isParent(sheet: Sheet, head: RawRow, members: RawRow[]): boolean {
  if (sheet.mapping.parent) return true;
  if (members.every((row) => lacks(sheet, row, 'variant'))) return false;
  const listed = sheet.text(head, 'variant').split(/\s*[;,|]\s*/);
  if (listed.length > 1 && members.every((row) => listed.includes(sheet.text(row, 'variant')))) return true;
  if (members.every((row) => sheet.text(row, 'type') !== sheet.text(head, 'type'))) return true;
  return lacks(sheet, head, 'variant') && (Boolean(sheet.mapping.handle) || lacks(sheet, head, 'sku', 'qty'));
}

/** The family of each row that has one. */
export function findFamilies(sheet: Sheet): Map<RawRow, Family> {
  const families = new Map<RawRow, Family>();
  for (const pairs of groupBy(findHeads(sheet), ([, head]) => String(head.number)).values()) {
    const [[, head]] = pairs;
    const members = pairs.map(([row]) => row);
    const family = { head, members, isParent: isParent(sheet, head, members) };
    for (const row of [head, ...members]) families.set(row, family);
  }
  return families;
}
