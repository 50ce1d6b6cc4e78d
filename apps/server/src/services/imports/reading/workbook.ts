import { Refusal } from '@direct-sales/domain';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbookFile from 'read-excel-file/node';
import { TooLarge } from '../../../errors';
import { letOthersRun } from '../batches';
import { isBlank, MAX_CELLS, tooManyCells, unreadable, type RawCell, type Table } from './table';
import { areaOf, readDisplays, withShownText } from './workbook-cells';

const MAX_UNPACKED_MB = 50;
const MAX_PARTS = 2000;
const CHUNK_BYTES = 16 * 1024;

/** The workbook's XML parts. What comes out is counted, since an archive can misstate its sizes. */
async function unpack(bytes: Buffer): Promise<Map<string, Buffer>> {
  const parts = new Map<string, Buffer>();
  let [size, count] = [0, 0];
  const archive = new Unzip((file) => {
    count += 1;
    if (!/^xl\/.*\.(xml|rels)$/.test(file.name)) return;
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
    if (size > MAX_UNPACKED_MB * 2 ** 20 || count > MAX_PARTS) {
      throw new TooLarge(`A workbook can be at most ${MAX_UNPACKED_MB} MB unpacked. Save the sheet as CSV.`);
    }
    await letOthersRun();
  }
  return parts;
}

async function checkedCopy(bytes: Buffer): Promise<Buffer> {
  const parts = await unpack(bytes);
  const displays = readDisplays(parts.get('xl/styles.xml')?.toString() ?? '');
  let cells = 0;
  for (const [name, part] of parts) {
    if (!part.includes('sheetData')) continue;
    const xml = part.toString();
    cells += areaOf(xml);
    if (cells > MAX_CELLS) throw tooManyCells();
    await letOthersRun();
    const shown = withShownText(xml, displays);
    if (shown !== xml) parts.set(name, Buffer.from(shown));
    await letOthersRun();
  }
  const { buffer, byteOffset, length } = zipSync(Object.fromEntries(parts), { level: 0 });
  return Buffer.from(buffer, byteOffset, length);
}

function toCell(value: unknown): RawCell {
  // A spreadsheet keeps 15 digits; the rest is the noise of binary fractions.
  if (typeof value === 'number') return Number.isInteger(value) ? value : Number(value.toPrecision(15));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#DATE';
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  const sheets = await checkedCopy(bytes)
    .then((copy) => readWorkbookFile(copy))
    .catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      throw unreadable('This is not an Excel workbook (.xlsx), or it is damaged. Save it as .xlsx or CSV.');
    });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({ number: index + 1, cells: values.map(toCell) }))
      .filter(({ cells }) => !cells.every(isBlank)),
    notes: [],
  }));
}
