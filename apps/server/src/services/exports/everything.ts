import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Books } from '../../db/books';
import { letOthersRun } from '../imports/batches';
import { readUpload } from '../uploads/uploads';
import { pagesOf } from './pages';
import { SHEETS } from './sheets';
import { exportedTables, tableAsJson } from './tables';

const BYTES_PER_TURN = 256 * 1024;

type Entry = [file: ZipDeflate | ZipPassThrough, content: AsyncIterable<string | Buffer>];

async function* entriesOf(books: Books): AsyncGenerator<Entry> {
  for (const [name, sheet] of Object.entries(SHEETS)) yield [new ZipDeflate(`${name}.csv`), sheet(books)];
  for (const table of await exportedTables(books))
    yield [new ZipDeflate(`data/${table.name}.json`), tableAsJson(books, table)];
  for await (const uploads of pagesOf(books.select('uploads').selectAll(), { by: { id: 'text' } })) {
    for (const upload of uploads) {
      const name = `uploads/${upload.id}.${upload.mediaType.replace(/.*\//, '').replace('quicktime', 'mov')}`;
      yield [new ZipPassThrough(name), readUpload(books.db, upload, 0, upload.size - 1)];
    }
  }
}

/** A zip archive in pieces: the spreadsheets, every table's rows, and her pictures and videos. */
export async function* zipEverything(books: Books): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    ready.push(piece);
  });
  for await (const [file, content] of entriesOf(books)) {
    zip.add(file);
    for await (const piece of content) {
      const bytes = Buffer.from(piece);
      for (let start = 0; start < bytes.length; start += BYTES_PER_TURN) {
        file.push(bytes.subarray(start, start + BYTES_PER_TURN));
        yield* ready.splice(0);
        await letOthersRun();
      }
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
