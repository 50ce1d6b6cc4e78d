import { finished } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { letOthersRun } from '../batches';
import { LIMITS } from '../limits';
import { HEADER_SEARCH_ROWS, isBlank, LAST_SHEET_ROW, MAX_COLUMNS } from './table';
import { tooManyCells, tooManyRows, unreadable, type RawRow, type Table } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 64 * 1024;

const AS_PEOPLE_SAVE: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  ignore_last_delimiters: MAX_COLUMNS + 1,
};

/** How many known headings a row holds. */
export type HeadingScore = (cells: string[]) => number;

/** The separator that shows the most known headings or, failing that, splits every row the most. */
function separatorOf(start: Buffer, score: HeadingScore): string {
  const tries = SEPARATORS.map((delimiter) => {
    const options = { delimiter, to: HEADER_SEARCH_ROWS, skip_empty_lines: true, skip_records_with_error: true };
    const rows = parseAtOnce(start, { ...AS_PEOPLE_SAVE, ...options });
    const widths = rows.map((cells) => cells.length).sort((a, b) => a - b);
    return { delimiter, headings: Math.max(0, ...rows.map(score)), width: widths[(widths.length - 1) >> 1] ?? 0 };
  });
  return tries.sort((a, b) => b.headings - a.headings || b.width - a.width)[0]?.delimiter ?? ',';
}

export async function readCsv(text: string, score: HeadingScore): Promise<Omit<Table, 'notes'>> {
  const bytes = Buffer.from(text);
  const separator = separatorOf(bytes.subarray(0, CHUNK_BYTES), score);
  const rows: RawRow[] = [];
  let [number, cellCount] = [0, 0];

  const parser = parse({ ...AS_PEOPLE_SAVE, delimiter: separator });
  parser.on('data', (cells: string[]) => {
    number += 1;
    if (number > LAST_SHEET_ROW) parser.destroy(tooManyRows());
    if (cells.every(isBlank)) return;
    rows.push({ number, cells });
    cellCount += cells.length;
    if (rows.length > LIMITS.rows + HEADER_SEARCH_ROWS) parser.destroy(tooManyRows());
    if (cells.length > MAX_COLUMNS || cellCount > LIMITS.cells) parser.destroy(tooManyCells());
  });
  const feed = async (): Promise<void> => {
    for (let start = 0; start < bytes.length && !parser.destroyed; start += CHUNK_BYTES) {
      parser.write(bytes.subarray(start, start + CHUNK_BYTES));
      await letOthersRun();
    }
    parser.end();
  };
  await Promise.all([finished(parser), feed()]).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    const row = parser.info.records + 1;
    throw unreadable(`Row ${row} has a quotation mark (") that is never closed. Remove it and save the file again.`);
  });
  return { name: null, rows, separator };
}
