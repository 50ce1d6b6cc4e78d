import type { ShelfValue } from '@direct-sales/contract';
import { costOfUnits, dayStart, InvalidInput, MILLS_PER_CENT, shiftDay, sumOf } from '@direct-sales/domain';
import { sql, type RawBuilder } from 'kysely';
import { OPERATOR_ID } from '../../db/account';
import type { Books } from '../../db/books';

const LARGEST = 100;

interface Holding {
  productId: string;
  name: string;
  qty: number;
  costMills: number;
  priceCents: number;
}

/** `levels` gives each item's `productId`, `qty` and `costMills`. Her own product row comes before the operator's. */
async function holdings(
  books: Books,
  levels: RawBuilder<unknown>,
  priceCents: RawBuilder<unknown>,
): Promise<Holding[]> {
  const { rows } = await sql<Holding>`
    select level."productId", level.qty, product.name, ${priceCents} as "priceCents",
      coalesce(level."costMills", product."wholesaleCents" * ${sql.lit(MILLS_PER_CENT)}) as "costMills"
    from (${levels}) level
    join products product on product.id = level."productId" and product."accountId" = coalesce(
      (select own."accountId" from products own where own."accountId" = ${books.account.id} and own.id = level."productId"),
      ${OPERATOR_ID}
    )`.execute(books.db);
  return rows;
}

function holdingsNow(books: Books): Promise<Holding[]> {
  const levels = sql`select "productId", qty, "costMills" from stock where "accountId" = ${books.account.id} and qty > 0`;
  return holdings(books, levels, sql`product."priceCents"`);
}

/** The ledger up to `end`, at the cost that its last move left and the price that the next change replaced. */
function holdingsBefore(books: Books, end: number): Promise<Holding[]> {
  const before = sql`"accountId" = ${books.account.id} and at < ${end}`;
  const levels = sql`
    select "productId", sum(delta) as qty, (
      select "costMills" from "stockMoves" latest
      where ${before} and latest."productId" = moves."productId" order by at desc, id desc limit 1
    ) as "costMills"
    from "stockMoves" moves where ${before} group by "productId" having sum(delta) > 0`;
  const priceThen = sql`coalesce((
    select "previousPriceCents" from "priceChanges" change
    where change."accountId" = product."accountId" and change."productId" = product.id and change.at >= ${end}
    order by change.at, change.id limit 1
  ), product."priceCents")`;
  return holdings(books, levels, priceThen);
}

/** Units that are owed have no value, and take nothing off the others. */
export async function shelfValue(books: Books, date: string): Promise<ShelfValue> {
  if (date > books.today) throw new InvalidInput('date', 'Choose today or an earlier day.');
  const end = dayStart(shiftDay(date, 1), books.account.settings.timeZone);
  const held = await (date === books.today ? holdingsNow(books) : holdingsBefore(books, end));
  const items = held.map(({ productId, name, qty, costMills, priceCents }) => ({
    productId,
    name,
    qty,
    costCents: costOfUnits(costMills, qty),
    retailCents: priceCents * qty,
  }));
  return {
    date,
    itemCount: items.length,
    qty: sumOf(items, (item) => item.qty),
    costCents: sumOf(items, (item) => item.costCents),
    retailCents: sumOf(items, (item) => item.retailCents),
    largest: items.sort((a, b) => b.costCents - a.costCents || (a.name < b.name ? -1 : 1)).slice(0, LARGEST),
  };
}
