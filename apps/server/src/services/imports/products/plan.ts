import type { ImportUpload } from '@direct-sales/contract';
import { EMPTY_STOCK, type Product } from '@direct-sales/domain';
import type { Books } from '../../../db/books';
import { byProduct } from '../../stock/stock-rows';
import { inBatches } from '../batches';
import { planOf, Report, type Plan } from '../plan';
import type { Sheet } from '../sheet';
import { loadItems } from './bundles';
import type { Entry } from './cells';
import { storeChanges } from './changes';
import { readEntries } from './entries';
import { loadHistories } from './history';
import { matchProducts } from './matching';
import { missingFrom } from './missing';
import { Planner } from './planner';

export interface ProductPlan extends Plan {
  /** The stored products that the file lists. */
  listedIds: Set<string>;
}

const NO_CHECK_CODE =
  'This export has no Check code column, so it cannot show which quantities you changed. Those of products that you already have are left as they are.';

/** The company's list holds no stock and no bundles, and whatever is on it is on sale. */
function asPriceList(entry: Entry): Entry {
  const { qty, minQty, items, discontinued = false, ...cells } = entry.cells;
  return { ...entry, id: '', cells: { ...cells, discontinued } };
}

const isBundle = ({ cells, defaults }: Entry): boolean => Boolean(cells.items) || defaults.source === 'bundle';

export async function planProducts(books: Books, sheet: Sheet, source: ImportUpload['source']): Promise<ProductPlan> {
  const report = new Report();
  const { entries: stated, unread } = await readEntries(sheet, report);
  // Bundles come last, since their items may be new too.
  const entries = books.isOperator ? stated.map(asPriceList) : stated.sort((a, b) => +isBundle(a) - +isBundle(b));
  const { products, lookAlikes } = await matchProducts(books, entries);
  const planner = new Planner(books, sheet, report, source, await loadItems(books, entries));
  const listedIds = new Set([...products.values()].map(({ id }) => id));

  const choiceFor = ({ row }: Entry) => sheet.choices.rows?.[row] ?? sheet.choices.lookAlikes;
  const productOf = (entry: Entry): Product | undefined =>
    products.get(entry) ?? (choiceFor(entry) === 'join' ? lookAlikes.get(entry) : undefined);

  for await (const batch of inBatches(entries)) {
    const ids = batch.flatMap((entry) => productOf(entry)?.id ?? []);
    const [levels, histories] = [
      byProduct(await books.find('stock', 'productId', ids)),
      await loadHistories(books, ids),
    ];
    await planner.identities.load(batch.map((entry) => [entry, productOf(entry)]));
    for (const entry of batch) {
      const [before, twin, choice] = [productOf(entry), lookAlikes.get(entry), choiceFor(entry)];
      const name = entry.name || (entry.cells.sku ?? '');
      if (twin && choice !== 'separate') listedIds.add(twin.id);
      report.attempt(entry.row, name, () => {
        if (choice === 'leaveOut') {
          report.add(
            entry.row,
            'skip',
            name,
            'You chose to leave it out.',
            [],
            twin && { name: twin.name, joined: false },
          );
        } else if (before) {
          planner.update(entry, before, levels.get(before.id) ?? EMPTY_STOCK, histories.get(before.id) ?? {}, !!twin);
        } else if (twin && !choice) planner.ask(entry, twin);
        else planner.create(entry, twin);
      });
    }
  }

  const { isOurs } = sheet.layout;
  if (isOurs && !sheet.mapping.checkCode && products.size > 0 && !sheet.choices.everyCell)
    report.notes.push(NO_CHECK_CODE);
  const isPriceList = source === 'corporate' && sheet.mapping.price && !isOurs && !books.isOperator;
  if (isPriceList && entries.length > 0) report.missingIds = await missingFrom(books, listedIds, unread);
  return { ...planOf(report, planner.changes, storeChanges), listedIds };
}
