import type { ImportPreview, ImportRow } from '@direct-sales/contract';
import type { Books } from '../../db/books';
import type { StoredImport } from '../../db/tables/files';
import { iso } from '../../time';
import { labelOf } from './columns';
import { Report } from './plan';
import { missingColumn, planImport } from './planning';
import { HEADER_SEARCH_ROWS, isBlank } from './reading/table';
import type { Sheet } from './sheet';
import { cellText, oneLine, shorten } from './values/text';

const ROWS_SHOWN = 200;

type Described = Pick<StoredImport, 'id' | 'filename' | 'source' | 'expiresAt'>;

export async function reportOn(books: Books, sheet: Sheet, { source }: Described): Promise<Report> {
  const missing = missingColumn(sheet);
  if (!missing) return (await planImport(books, sheet, source)).report;
  const report = new Report();
  report.add(sheet.headerRow || 1, 'problem', 'Headings', missing);
  return report;
}

function firstOfEach(rows: ImportRow[]): ImportRow[] {
  const seen = new Map<string, number>();
  const hasRoom = (group: string): boolean => {
    const count = seen.get(group) ?? 0;
    seen.set(group, count + 1);
    return count < ROWS_SHOWN;
  };
  return rows.filter(({ action, warning }) => [hasRoom(action), warning && hasRoom('warning')].includes(true));
}

function describeColumns({ headings, rows, mapping }: Sheet): ImportPreview['columns'] {
  const used = Object.values(mapping).flat();
  return headings.map((heading, at) => {
    const example = rows.find(({ cells }) => !isBlank(cells[at]))?.cells[at];
    const unread = example !== undefined && !used.includes(at);
    return { heading, example: shorten(oneLine(cellText(example)), 60), unread };
  });
}

function describeFirstRows({ table }: Sheet): ImportPreview['firstRows'] {
  return (table.headings ? [] : table.rows.slice(0, HEADER_SEARCH_ROWS)).map(({ number, cells }) => ({
    row: number,
    text: shorten(oneLine(cells.map(cellText).filter(Boolean).slice(0, 8).join(', ')), 80),
  }));
}

export async function previewOf(books: Books, sheet: Sheet, file: Described): Promise<ImportPreview> {
  const report = await reportOn(books, sheet, file);
  return {
    id: file.id,
    kind: sheet.kind,
    filename: file.filename,
    layout: sheet.table.headings ? 'vCard' : sheet.layout.name,
    sheets: sheet.sheetNames,
    sheet: sheet.table.name,
    headerRow: sheet.headerRow,
    firstRows: describeFirstRows(sheet),
    columns: describeColumns(sheet),
    mapping: Object.fromEntries(Object.entries(sheet.mapping).filter(([field]) => labelOf(sheet.kind, field))),
    questions: [...report.questions],
    notes: [...sheet.notes, ...report.notes],
    counts: { ...report.counts, warned: report.rows.filter(({ warning }) => warning).length },
    rows: firstOfEach(report.sortedRows),
    problems: report.problems.slice(0, ROWS_SHOWN),
    missingCount: report.missingIds.length,
    expiresAt: iso(file.expiresAt),
  };
}
