import { isUtf8 } from 'node:buffer';
import type { ImportKind } from '@direct-sales/contract';
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { TooLarge } from '../../../errors';
import { LIMITS } from '../limits';
import { readCsv, type HeadingScore } from './csv';
import { unreadable, type Table } from './table';

const OTHER_FORMATS: [start: RegExp, message: string][] = [
  [/^ÐÏ.à/, 'This is an old Excel file (.xls), or one with a password. Save it as .xlsx or CSV, with no password.'],
  [/^%PDF/, 'This is a PDF, which has no columns to read. Ask for the list as a spreadsheet.'],
  [/^\s*<(!doctype|html|table|\?xml)/i, 'This is a web page. Open it in a spreadsheet and save it as CSV.'],
  [/(\0[^\0]*){8}/, 'This file is not a spreadsheet, or its text encoding is unknown. Save it as CSV UTF-8 or .xlsx.'],
];

const WINDOWS_TEXT = 'The file was read as Western Windows text. If letters look wrong, save it as CSV UTF-8.';

/** The tables in a file, which is known by its content and not by its name. */
export async function readFile(bytes: Buffer, kind: ImportKind, score: HeadingScore): Promise<Table[]> {
  if (bytes.length > LIMITS.bytes) throw new TooLarge(`A file can be at most ${LIMITS.bytes / 2 ** 20} MB.`);
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return (await import('./workbook')).readWorkbook(bytes);

  const isWindowsText = !isUtf8(bytes) && !getBOMEncoding(bytes);
  const text = legacyHookDecode(bytes, isWindowsText ? 'windows-1252' : 'utf-8');
  const notes = isWindowsText ? [WINDOWS_TEXT] : [];
  const other = OTHER_FORMATS.find(([start]) => start.test(text.slice(0, 200)));
  if (other) throw unreadable(other[1]);

  if (!/^BEGIN:VCARD/im.test(text.slice(0, 200))) return [{ ...(await readCsv(text, score)), notes }];
  if (kind !== 'contacts') throw unreadable(`This is a vCard file, which holds contacts and no ${kind}.`);
  return [{ ...(await (await import('./vcards')).readVCards(text)), notes }];
}
