import { Refusal } from '@direct-sales/domain';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import type { CellValue, Sheet } from 'hucre';
import { rangeRef, readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { TooLarge } from '../../../errors';
import { letOthersRun } from '../batches';
import { LIMITS } from '../limits';
import { isBlank, MAX_COLUMNS, tooManyCells, unreadable, type RawCell, type Table } from './table';

const MAX_PARTS = 2000;
const MAX_SHEETS = 100;
const ROWS_PER_TURN = 500;
const CHUNK_BYTES = 16 * 1024;

/** The workbook's XML parts. What comes out is counted, since an archive can misstate its sizes. */
async function unpack(bytes: Buffer): Promise<Map<string, Buffer>> {
  const parts = new Map<string, Buffer>();
  let [size, count] = [0, 0];
  const archive = new Unzip((file) => {
    count += 1;
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const pieces: Uint8Array[] = [];
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      size += piece.length;
      pieces.push(piece);
      if (isLast) parts.set(file.name, Buffer.concat(pieces.splice(0)));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    archive.push(bytes.subarray(start, start + CHUNK_BYTES), start + CHUNK_BYTES >= bytes.length);
    if (size > LIMITS.unpackedBytes || count > MAX_PARTS) {
      throw new TooLarge(
        `A workbook can be at most ${LIMITS.unpackedBytes / 2 ** 20} MB unpacked. Save the sheet as CSV.`,
      );
    }
    await letOthersRun();
  }
  return parts;
}

/** The rectangle around a sheet's values, measured a row at a time, since the reader will fill all of it in. */
async function extentOf(workbook: Uint8Array, sheet: number): Promise<{ rows: number; columns: number }> {
  let [rows, columns] = [0, 0];
  for await (const { index, values } of streamXlsxRows(workbook, { sheet })) {
    const width = values.findLastIndex((value) => value !== null && value !== '') + 1;
    if (width > 0) [rows, columns] = [Math.max(rows, index + 1), Math.max(columns, width)];
    if (columns > MAX_COLUMNS || rows * columns > LIMITS.cells) throw tooManyCells();
    if (index % ROWS_PER_TURN === 0) await letOthersRun();
  }
  return { rows, columns };
}

/** A number stays one, unless its format changes what it says: the SKU 00123 is not 123, nor is 10% 0.1. */
function toCell(value: CellValue, format = ''): RawCell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#DATE';
  if (typeof value !== 'number') return String(value ?? '');
  if (/^0{2,64}$/.test(format)) return String(value).padStart(format.length, '0');
  if (/^0(\.0+)?\s?%$/.test(format)) return `${Number((value * 100).toPrecision(12))}%`;
  // A spreadsheet keeps 15 digits; the rest is the noise of binary fractions.
  return Number.isInteger(value) ? value : Number(value.toPrecision(15));
}

function toTable({ name, rows, cells }: Sheet): Table {
  const all = rows.map((values, row) => ({
    number: row + 1,
    cells: values.map((value, column) => toCell(value, cells?.get(`${row},${column}`)?.style?.numFmt)),
  }));
  return { name, rows: all.filter((row) => !row.cells.every(isBlank)), notes: [] };
}

async function readSheets(bytes: Buffer): Promise<Table[]> {
  const workbook = zipSync(Object.fromEntries(await unpack(bytes)), { level: 0 });
  const indexes: number[] = [];
  await readXlsx(workbook, {
    sheets({ index }) {
      indexes.push(index);
      return false;
    },
  });
  if (indexes.length > MAX_SHEETS) {
    throw new TooLarge(`A workbook can have at most ${MAX_SHEETS} sheets. Save the one that you need as CSV.`);
  }

  const tables: Table[] = [];
  let cellCount = 0;
  for (const index of indexes) {
    const { rows, columns } = await extentOf(workbook, index);
    cellCount += rows * columns;
    if (cellCount > LIMITS.cells) throw tooManyCells();
    if (rows === 0) continue;
    const range = rangeRef(0, 0, rows - 1, columns - 1);
    const { sheets } = await readXlsx(workbook, { sheets: [index], range, readStyles: true });
    await letOthersRun();
    tables.push(...sheets.map(toTable));
  }
  return tables;
}

export function readWorkbook(bytes: Buffer): Promise<Table[]> {
  return readSheets(bytes).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw unreadable('This is not an Excel workbook (.xlsx), or it is damaged. Save it as .xlsx or CSV.');
  });
}
