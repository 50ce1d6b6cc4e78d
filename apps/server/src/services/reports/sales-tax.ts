import type { SalesTax, SalesTaxQuery, TaxFigures } from '@direct-sales/contract';
import { dayStart, shiftDay, sumOf, type Order } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { total, within } from './ledger';

const RATE = ['taxName', 'taxThousandths', 'taxByCompany'] as const;

const TAXED = sql`case when "taxThousandths" > 0 then "goodsCents" + "taxShipping" * "shippingCents" end`;

function byRate(books: Books, query: SalesTaxQuery) {
  // A voided sale is reversed at the very time that it was booked, so it is neither collected nor refunded.
  const moments = books
    .select('sales')
    .select([...RATE, total(TAXED).as('taxed'), total(sql`"goodsCents" + "shippingCents"`).as('sold')])
    .select(total('taxCents').as('tax'))
    .where(within(books, query))
    .groupBy([...RATE, 'orderId', 'at']);
  return books.db
    .selectFrom(moments.as('moments'))
    .select([...RATE, total('taxed').as('taxableCents'), total(sql`"sold" - "taxed"`).as('untaxedCents')])
    .select(total(sql`case when "tax" > 0 then "tax" end`).as('collectedCents'))
    .select(total(sql`case when "tax" < 0 then -"tax" end`).as('refundedCents'))
    .select(total('tax').as('netCents'))
    .groupBy([...RATE])
    .execute();
}

async function paidToCompany(books: Books, { from, to }: SalesTaxQuery): Promise<number> {
  const { timeZone } = books.account.settings;
  let orders = books.select('orders').select('document').where('kind', '=', 'wholesale');
  if (from) orders = orders.where('createdAt', '>=', dayStart(from, timeZone));
  if (to) orders = orders.where('createdAt', '<', dayStart(shiftDay(to, 1), timeZone));
  const rows = await orders.where('status', '!=', 'cancelled').execute();
  return sumOf(rows, ({ document }) => (JSON.parse(document) as Pick<Order, 'taxCents'>).taxCents);
}

export async function salesTaxReport(books: Books, query: SalesTaxQuery): Promise<SalesTax> {
  const groups = await byRate(books, query);
  const rates = groups
    .filter(({ taxByCompany }) => !taxByCompany)
    .map(({ taxThousandths, taxByCompany, ...rate }) => ({ ...rate, taxPercent: taxThousandths / 1000 }))
    .filter((rate) => rate.taxableCents || rate.untaxedCents || rate.collectedCents || rate.refundedCents)
    .sort((a, b) => (a.taxName ?? '').localeCompare(b.taxName ?? '') || b.taxPercent - a.taxPercent);
  const sum = (figure: keyof TaxFigures): number => sumOf(rates, (rate) => rate[figure]);
  return {
    rates,
    total: {
      taxableCents: sum('taxableCents'),
      untaxedCents: sum('untaxedCents'),
      collectedCents: sum('collectedCents'),
      refundedCents: sum('refundedCents'),
      netCents: sum('netCents'),
    },
    collectedByCompanyCents: sumOf(groups, ({ taxByCompany, netCents }) => taxByCompany * netCents),
    paidToCompanyCents: await paidToCompany(books, query),
  };
}
