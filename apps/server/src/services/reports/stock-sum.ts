import type { TakingsQuery, YearSummary } from '@direct-sales/contract';
import { shiftDay, stockLineOf, stockLineSchema, sumOf, worthOf } from '@direct-sales/domain';
import type { Holding, Period, StockLine } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { StockMoveRow } from '../../db/tables/stock';
import { Tally } from '../check/audit';
import { pagesOf } from '../exports/pages';
import { slicesOf } from './ledger';

type Item = Pick<Holding, 'qty' | 'valueCents'> & { needsCost: number };
type Items = Map<string, Item>;

const MOVE_COLUMNS = ['productId', 'delta', 'valueCents', 'entry', 'cause', 'refId'] as const;
type Move = Pick<StockMoveRow, (typeof MOVE_COLUMNS)[number]>;

async function itemsNow(books: Books): Promise<Items> {
  const items: Items = new Map();
  const stock = books.select('stock').select(['productId', 'qty', 'valueCents', 'needsCost']);
  for await (const rows of pagesOf(stock, { by: { productId: 'text' } })) {
    for (const row of rows) items.set(row.productId, row);
  }
  return items;
}

/** Takes a period's moves back off the items, and shows each to `see`. */
async function rewind(books: Books, items: Items, period: TakingsQuery, see?: (move: Move) => void): Promise<void> {
  for await (const slice of slicesOf(books, 'stockMoves', period)) {
    for (const move of await books.select('stockMoves').select(MOVE_COLUMNS).where(slice).execute()) {
      const item = items.get(move.productId) ?? { qty: 0, valueCents: 0, needsCost: 0 };
      item.qty -= move.delta;
      item.valueCents -= move.valueCents;
      items.set(move.productId, item);
      see?.(move);
    }
  }
}

/** What is on the shelf, and the value below zero of what she has sold and does not have yet. */
function valueOf(items: Items): { shelfCents: number; owedCents: number; uncostedItems: number } {
  const all = [...items.values()];
  return {
    shelfCents: sumOf(all, worthOf),
    owedCents: sumOf(all, (item) => worthOf(item) - item.valueCents),
    uncostedItems: all.filter(({ qty, needsCost }) => qty > 0 && needsCost).length,
  };
}

/** B2. The opening and closing stock come from the items, and every line from the stock or the sales ledger. */
export async function stockSum(books: Books, period: Period): Promise<YearSummary['stock']> {
  const items = await itemsNow(books);
  await rewind(books, items, { from: shiftDay(period.to, 1) });
  const closing = valueOf(items);

  /** By order: the cost that the sales ledger has for shelf goods, less what left the shelf. */
  const gaps = new Tally();
  const sums = new Tally();
  const add = (line: StockLine, cents: number): void => sums.add(line, cents);
  await rewind(books, items, period, ({ entry, cause, refId, valueCents }) => {
    if (entry === 'sale') gaps.add(refId ?? '', valueCents);
    else add(stockLineOf(entry, cause), valueCents);
  });
  const opening = valueOf(items);

  const sales = books.select('sales').select(['orderId', 'costCents', 'dropshipCents']);
  for await (const slice of slicesOf(books, 'sales', period)) {
    for (const { orderId, costCents, dropshipCents } of await sales.where(slice).execute()) {
      add('costOfGoods', -costCents);
      add('dropship', dropshipCents);
      gaps.add(orderId, costCents - dropshipCents);
    }
  }
  const { above, below } = gaps.bySign();
  add('deliveredUnpaid', -below);
  add('deliveredApart', above);
  add('owedUnits', closing.owedCents - opening.owedCents);

  const lines = Object.fromEntries(stockLineSchema.options.map((line) => [line, sums.of(line)]));
  return {
    openingCents: opening.shelfCents,
    lines: lines as Record<StockLine, number>,
    closingCents: closing.shelfCents,
    uncostedItems: closing.uncostedItems,
  };
}
