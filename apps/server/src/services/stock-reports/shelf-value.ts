import type { ShelfValue } from '@direct-sales/contract';
import { dayStart, InvalidInput, shiftDay, sumOf, worthOf } from '@direct-sales/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Books } from '../../db/books';
import { byProduct, selectStockWithProducts } from '../stock/stock-rows';

const LARGEST = 100;

interface Holding {
  productId: string;
  name: string;
  qty: number;
  valueCents: number;
  needsCost: number;
  priceCents: number;
}

/** In the order of the indexes that the queries go on to read. */
function selectStocked(books: Books) {
  return selectStockWithProducts(books).select(['productId', 'name']).orderBy('productId');
}

function holdingsNow(books: Books): Promise<Holding[]> {
  return selectStocked(books).select(['qty', 'valueCents', 'needsCost', 'priceCents']).where('qty', '>', 0).execute();
}

/**
 * Today's quantities and values less what has moved since `end`, so that the years before it are never read. Each is at
 * the price that the next change replaced.
 */
async function holdingsBefore(books: Books, end: number): Promise<Holding[]> {
  const moves = sql`"stockMoves" where "accountId" = ${books.account.id} and "productId" = products.id`;
  const figures = (qtyNow: RawBuilder<unknown>, valueNow: RawBuilder<unknown>) => [
    sql<number>`${qtyNow} - coalesce((select sum(delta) from ${moves} and at >= ${end}), 0)`.as('qty'),
    sql<number>`${valueNow} - coalesce((select sum("valueCents") from ${moves} and at >= ${end}), 0)`.as('valueCents'),
    sql<number>`coalesce((
      select "previousPriceCents" from "priceChanges"
      where "accountId" = products."accountId" and "productId" = products.id and at >= ${end} order by at, id limit 1
    ), "priceCents")`.as('priceCents'),
  ];
  const stocked = selectStocked(books).select(['needsCost', ...figures(sql`qty`, sql`"valueCents"`)]);
  const deleted = books
    .select('products')
    .select(['id as productId', 'name', sql<number>`0`.as('needsCost'), ...figures(sql`0`, sql`0`)])
    .where('matchKey', 'is', null);
  // A product that is deleted between the two queries is in both.
  const held = byProduct([...(await stocked.execute()), ...(await deleted.execute())]);
  return [...held.values()].filter(({ qty }) => qty > 0);
}

/** Units that are owed have no value, and take nothing off the others. */
export async function shelfValue(books: Books, date: string): Promise<ShelfValue> {
  if (date > books.today) throw new InvalidInput('date', 'Choose today or an earlier day.');
  const end = dayStart(shiftDay(date, 1), books.account.settings.timeZone);
  const held = await (date === books.today ? holdingsNow(books) : holdingsBefore(books, end));
  const items = held.map(({ productId, name, qty, valueCents, needsCost, priceCents }) => ({
    productId,
    name,
    qty,
    needsCost: Boolean(needsCost),
    costCents: worthOf({ qty, valueCents }),
    retailCents: priceCents * qty,
  }));
  return {
    date,
    itemCount: items.length,
    uncostedItems: items.filter((item) => item.needsCost).length,
    qty: sumOf(items, (item) => item.qty),
    costCents: sumOf(items, (item) => item.costCents),
    retailCents: sumOf(items, (item) => item.retailCents),
    largest: items.sort((a, b) => b.costCents - a.costCents || (a.name < b.name ? -1 : 1)).slice(0, LARGEST),
  };
}
