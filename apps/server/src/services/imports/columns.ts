import { IMPORT_FIELDS, type ImportChoices, type ImportKind } from '@direct-sales/contract';
import { InvalidInput } from '@direct-sales/domain';
import { CONTACT_LAYOUTS } from './layouts/contacts';
import { COUPON_LAYOUTS } from './layouts/coupons';
import { fitsHeading, headingKey, type Layout } from './layouts/layout';
import { withoutPlaces } from './layouts/places';
import { NAME_OR_SKU, PRODUCT_LAYOUTS } from './layouts/products';
import { isBlank, type RawCell, type RawRow } from './reading/table';

/** The columns of each field, by index. */
export type Mapping = Record<string, number[]>;

export interface Guess {
  layout: Layout;
  mapping: Mapping;
  /** The columns that would have fitted a field too. */
  rivals: Mapping;
}

const LAYOUTS: Record<ImportKind, Layout[]> = {
  products: PRODUCT_LAYOUTS,
  contacts: CONTACT_LAYOUTS,
  coupons: COUPON_LAYOUTS,
};

export function labelOf(kind: ImportKind, field: string): string | undefined {
  return Object.entries(IMPORT_FIELDS[kind]).find(([name]) => name === field)?.[1];
}

/** `rows` keep a column of yes and no, such as "In stock?", from being taken for a number. */
export function guessColumns(kind: ImportKind, headings: RawCell[], rows: RawRow[] = []): Guess {
  const keys = headings.map((heading) => headingKey(String(heading)));
  const columnsOf = (pattern: string, among: (string | undefined)[] = keys): number[] =>
    among.flatMap((key, at) => (key && fitsHeading(pattern, key) ? [at] : []));
  const layout = LAYOUTS[kind].find(({ marks }) => marks.every((mark) => columnsOf(mark).length > 0));
  if (!layout) throw new Error('The last layout of a kind must have no marks.');
  const { columns, several = [], numbers = [] } = layout;

  const guess: Guess = { layout, mapping: {}, rivals: {} };
  const taken = new Set<number>();
  function place(field: string, among: (string | undefined)[]): void {
    const fitting = [...new Set(columns[field]?.flatMap((pattern) => columnsOf(pattern, among)))].filter(
      (column) => !taken.has(column) && !(numbers.includes(field) && holdsYesOrNo(rows, column)),
    );
    const [best] = fitting;
    if (best === undefined) return;
    // The same heading for several places gives quantities to add up.
    const isAlike = (column: number): boolean =>
      field === 'qty' && among[column] === among[best] && keys[column] !== keys[best];
    const chosen = fitting.filter((column) => column === best || several.includes(field) || isAlike(column));
    chosen.forEach((column) => taken.add(column));
    guess.mapping[field] = chosen;
    guess.rivals[field] = fitting.filter((column) => !chosen.includes(column));
  }
  for (const field of Object.keys(columns)) place(field, keys);

  const patterns = numbers.flatMap((field) => columns[field] ?? []);
  const stems = withoutPlaces(headings.map(String), (key) => patterns.some((pattern) => fitsHeading(pattern, key)));
  for (const field of numbers) if (!guess.mapping[field]) place(field, stems);
  return guess;
}

export function holdsYesOrNo(rows: RawRow[], column: number): boolean {
  const isYesOrNo = ({ cells }: RawRow): boolean => /^(y|n|yes|no|true|false)$/i.test(String(cells[column]).trim());
  return rows.some(isYesOrNo) && rows.every((row) => isBlank(row.cells[column]) || isYesOrNo(row));
}

export function countKnownHeadings(kind: ImportKind, cells: RawCell[]): number {
  return Object.keys(guessColumns(kind, cells).mapping).length;
}

/** Beside a Description, a column headed Item holds SKUs if its cells look like codes. */
export function withCodesAsSkus(mapping: Mapping, headings: string[], rows: RawRow[]): Mapping {
  const { name: [column] = [], description, ...others } = mapping;
  if (mapping.sku || !description || column === undefined) return mapping;
  if (!fitsHeading(NAME_OR_SKU, headingKey(headings[column] ?? ''))) return mapping;
  const values = rows.slice(0, 50).flatMap(({ cells }) => (isBlank(cells[column]) ? [] : String(cells[column]).trim()));
  const codes = values.filter((value) => !/\s/.test(value) && /\d|^[A-Z]+-[A-Z-]+$/.test(value));
  return codes.length * 2 > values.length ? { ...others, sku: [column], name: description } : mapping;
}

/** Her corrections over the guess. A column that she gives to one field leaves any other that it was guessed for. */
export function correctMapping(
  kind: ImportKind,
  guessed: Mapping,
  headings: string[],
  corrections: ImportChoices['mapping'] = {},
): Mapping {
  const corrected = Object.entries(corrections).map(([field, wanted]): [string, number[]] => {
    const refuse = (message: string): never => {
      throw new InvalidInput(`mapping.${field}`, message);
    };
    if (!labelOf(kind, field)) refuse(`“${field}” is not one of ${Object.keys(IMPORT_FIELDS[kind]).join(', ')}.`);
    const columns = [wanted ?? []].flat().map((name) => {
      const column = typeof name === 'number' ? name : headings.map(headingKey).indexOf(headingKey(name));
      return headings[column] === undefined ? refuse(`The file has no column “${name}”.`) : column;
    });
    return [field, [...new Set(columns)]];
  });
  const moved = new Set(corrected.flatMap(([, columns]) => columns));
  const kept = Object.entries(guessed).map(([field, columns]): [string, number[]] => [
    field,
    columns.filter((column) => !moved.has(column)),
  ]);
  return Object.fromEntries([...new Map([...kept, ...corrected])].filter(([, columns]) => columns.length > 0));
}
