import { matchKeyOf } from '../../catalog/product-rows';
import type { Report } from '../plan';
import type { Sheet } from '../sheet';
import { quoted, RowProblem } from '../values/text';
import { fullNameOf, type Entry } from './cells';
import { isOnlyPicture } from './families';
import { ProductReader } from './row-reader';

export interface Listing {
  /** The products that the sheet describes, each once. */
  entries: Entry[];
  /** The keys of the rows that have a problem. */
  unread: Set<string>;
}

const valuesOf = ({ cells }: Entry): string => JSON.stringify(cells);

export async function readEntries(sheet: Sheet, report: Report): Promise<Listing> {
  const reader = new ProductReader(sheet);
  const seen = new Map<string, { entry: Entry; handle: string; places: Set<string> }>();
  const unread = new Set<string>();
  if ((sheet.mapping.qty?.length ?? 0) > 1) report.notes.push('The quantities of several columns are added up.');

  await report.readRows(
    sheet,
    (row) => fullNameOf(reader.naming(row)),
    (row, name) => {
      if (isOnlyPicture(sheet, row)) return;
      const reason = reader.skipReason(row);
      if (reason) return report.add(row.number, 'skip', name, reason, reader.unsharedStock(row));

      const key = matchKeyOf({ sku: reader.skuOf(row), name });
      unread.add(key);
      let entry = reader.read(row);
      unread.delete(key);
      const [handle, place] = [sheet.line(row, 'handle'), sheet.line(row, 'location')];
      // A shop can give two products one title.
      if (!entry.cells.sku && (seen.get(entry.key)?.handle ?? handle) !== handle) {
        entry = reader.read(row, { name: `${entry.cells.name} (${handle})`, variant: entry.cells.variant });
      }
      // A spreadsheet can make one SKU of two, such as 007 and 7, but their ids stay apart.
      const identity = entry.id + entry.key;
      const earlier = seen.get(identity);
      if (!earlier) return void seen.set(identity, { entry, handle, places: new Set([place]) });

      const { entry: first, places } = earlier;
      if (place && !places.has(place)) {
        places.add(place);
        if (entry.cells.qty !== undefined) first.cells.qty = (first.cells.qty ?? 0) + entry.cells.qty;
        return report.add(
          row.number,
          'skip',
          name,
          `Its quantity is added to that of row ${first.row}.`,
          entry.warnings,
        );
      }
      if (valuesOf(first) === valuesOf(entry))
        return report.add(row.number, 'skip', name, `It repeats row ${first.row}.`);
      const shared = entry.cells.sku ? `the SKU ${quoted(entry.cells.sku)}` : 'this name and no SKU';
      throw new RowProblem(`Row ${first.row} also has ${shared}, with other values. Only that row is imported.`);
    },
  );
  return { entries: [...seen.values()].map(({ entry }) => entry), unread };
}
