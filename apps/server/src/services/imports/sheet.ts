import type { ImportChoices, ImportKind } from '@direct-sales/contract';
import { correctMapping, countKnownHeadings, guessColumns, labelOf, withCodesAsSkus } from './columns';
import type { Guess, Mapping } from './columns';
import { chooseHeader } from './heading-row';
import type { Layout } from './layouts/layout';
import { LIMITS } from './limits';
import { readFile } from './reading/file';
import { isBlank, tooManyRows, unreadable } from './reading/table';
import type { RawCell, RawRow, Table } from './reading/table';
import { keyOfHeadings, recall, type Remembered } from './remembered';
import { findTotals } from './totals';
import { restoreFragile } from './values/exact-text';
import { withoutMarkup } from './values/markup';
import { decimalMarkOf, type NumberStyle } from './values/numbers';
import { cellText, oneLine, quoted, shorten } from './values/text';

/** The fields that people read. The others are codes, numbers and addresses to write to. */
const WORDS = new Set([
  'name',
  'firstName',
  'lastName',
  'company',
  'variant',
  'category',
  'description',
  'note',
  'tags',
]);

function usualWidth(rows: RawRow[]): number {
  const widths = rows.slice(0, 200).map(({ cells }) => cells.length);
  return widths.sort((a, b) => a - b)[(widths.length - 1) >> 1] ?? 0;
}

/** A file's rows, to be read by field. */
export class Sheet {
  readonly rows: RawRow[];
  readonly headings: string[];
  readonly headerRow: number;
  readonly layout: Layout;
  readonly mapping: Mapping;
  readonly notes: string[];
  /** The same for every file with these headings. */
  readonly key: string;
  /** The fields whose columns she has chosen, for this file or an earlier one. */
  readonly chosen: Mapping;
  private readonly width: number;
  private readonly totals: Set<RawRow>;

  constructor(
    readonly kind: ImportKind,
    readonly table: Table,
    header: RawRow | undefined,
    readonly choices: ImportChoices,
    readonly sheetNames: string[],
    remembered: Map<string, Remembered>,
  ) {
    this.headerRow = header?.number ?? 0;
    this.rows = table.rows.filter(({ number }) => number > this.headerRow);
    if (this.rows.length > LIMITS.rows) throw tooManyRows();
    this.width = usualWidth(this.rows);
    const cells = table.headings ?? header?.cells ?? Array<string>(this.width).fill('');
    this.headings = cells.map((cell, at) => shorten(oneLine(cellText(cell)), 100) || `Column ${at + 1}`);

    this.key = keyOfHeadings(this.headings);

    const guess = guessColumns(kind, this.headings, this.rows);
    const guessed = withCodesAsSkus(guess.mapping, this.headings, this.rows);
    const recalled = header ? recall(remembered, this.headings, guessed) : {};
    this.layout = guess.layout;
    const known = correctMapping(kind, guessed, this.headings, recalled);
    this.mapping = correctMapping(kind, known, this.headings, choices.mapping);
    const fields = Object.keys({ ...recalled, ...choices.mapping });
    this.chosen = Object.fromEntries(fields.map((field) => [field, this.mapping[field] ?? []]));
    if (this.layout.isOurs)
      for (const row of this.rows) restoreFragile(row, this.headings, this.text(row, 'checkCode'));
    this.totals = findTotals(this.rows.filter((row) => this.cells(row, 'id').length === 0));
    this.notes = [...table.notes, ...this.notesOnRivals(guess)];
    if (Object.keys(recalled).length > 0) this.notes.push('The columns that you chose last time are used again.');
    if (sheetNames.length > 1) this.notes.push(`Only the sheet ${quoted(table.name ?? '')} is read.`);
  }

  /** The last row stops short of the others, as when a download breaks off. */
  get looksCutShort(): boolean {
    return (this.rows.at(-1)?.cells.length ?? 0) < this.width;
  }

  /** A field's cells that hold something. */
  cells(row: RawRow, field: string): RawCell[] {
    const blank = this.layout.blanks?.[field];
    const cells: RawCell[] = [];
    for (const column of this.mapping[field] ?? []) {
      const cell = row.cells[column];
      if (cell !== undefined && !isBlank(cell) && !blank?.test(String(cell).trim())) cells.push(cell);
    }
    return cells;
  }

  /** A cell as people read it: without the HTML that another program has left in it. */
  words(cell: RawCell | undefined): string {
    return this.layout.isOurs ? cellText(cell) : withoutMarkup(cellText(cell));
  }

  texts(row: RawRow, field: string): string[] {
    return this.cells(row, field)
      .map((cell) => (WORDS.has(field) ? this.words(cell) : cellText(cell)))
      .filter(Boolean);
  }

  text(row: RawRow, field: string): string {
    return this.texts(row, field)[0] ?? '';
  }

  line(row: RawRow, field: string): string {
    return this.text(row, field).replace(/\s+/g, ' ');
  }

  numberStyle(fields: string[]): NumberStyle {
    const { decimalMark } = this.choices;
    const cells = (): RawCell[] => fields.flatMap((field) => this.rows.flatMap((row) => this.cells(row, field)));
    return { mark: decimalMark ?? decimalMarkOf(cells()), chosen: decimalMark !== undefined };
  }

  /** Why a row is no record at all, if it is not. */
  asideOf(row: RawRow): string | undefined {
    const { cells } = row;
    if (this.totals.has(row)) return 'It is a row of totals.';
    if (!cells.some((cell) => /[\p{L}\p{N}]/u.test(String(cell)))) return 'It holds no words or numbers.';
    const repeats = (cell: RawCell, at: number): boolean => isBlank(cell) || cellText(cell) === this.headings[at];
    return cells.every(repeats) && !this.table.headings ? 'It repeats the headings.' : undefined;
  }

  /** Why a row's cells cannot be trusted to be in their columns, if they cannot. */
  damageOf({ cells }: RawRow): string | undefined {
    const { separator } = this.table;
    if (!separator) return undefined;
    const extra = cells.slice(this.headings.length);
    if (extra.length > 0 && (cells.length > this.width || !extra.every(isBlank))) {
      const mark = separator === '\t' ? 'a tab' : `“${separator}”`;
      return `It has ${cells.length} cells under ${this.headings.length} headings. Put quotation marks around a value that holds ${mark}.`;
    }
    const swallowsRows = (cell: RawCell): boolean =>
      typeof cell === 'string' && /^"[^"]*[\r\n]/.test(cell) && cell.split(separator).length >= this.headings.length;
    return cells.some(swallowsRows)
      ? 'A quotation mark (") is not closed, so the next rows ran into this one.'
      : undefined;
  }

  private notesOnRivals({ rivals }: Guess): string[] {
    const used = new Set(Object.values(this.mapping).flat());
    const names = (columns: number[]): string => columns.map((at) => quoted(this.headings[at] ?? '')).join(', ');
    return Object.entries(rivals).flatMap(([field, columns]) => {
      const [label, chosen] = [labelOf(this.kind, field), this.mapping[field]];
      const unused = columns.filter((column) => !used.has(column));
      const isOpen = !this.layout.name && !this.chosen[field] && unused.length > 0;
      return isOpen && label && chosen ? [`${label} is read from ${names(chosen)}, not from ${names(unused)}.`] : [];
    });
  }
}

export async function openSheet(
  kind: ImportKind,
  bytes: Buffer,
  choices: ImportChoices,
  remembered = new Map<string, Remembered>(),
): Promise<Sheet> {
  const all = await readFile(bytes, kind, (cells) => countKnownHeadings(kind, cells));
  const tables = all.filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw unreadable('The file is empty.');
  const { table, row } = chooseHeader(kind, tables, choices, remembered);
  const names = tables.flatMap(({ name }) => name ?? []);
  const sheet = new Sheet(kind, table, row, choices, names, remembered);
  if (sheet.rows.length === 0 && names.length < 2) throw unreadable('The file has no rows under its headings.');
  return sheet;
}
