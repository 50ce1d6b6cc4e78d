import type { SalesTax, SalesTaxQuery, TaxFigures } from '@direct-sales/contract';
import { sumOf } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Books } from '../../db/books';
import { slicesOf, total } from './ledger';
import { sumPlaced } from './wholesale';

const RATE = ['taxName', 'taxThousandths', 'taxByCompany'] as const;
const FIGURES = ['taxableCents', 'untaxedCents', 'collectedCents', 'refundedCents', 'netCents'] as const;

const TAXED = sql`case when "taxThousandths" > 0 then "goodsCents" + "taxShipping" * "shippingCents" end`;

function byRate(books: Books, slice: RawBuilder<SqlBool>) {
  // A voided sale is reversed at the very time that it was booked, so it is neither collected nor refunded.
  const moments = books
    .select('sales')
    .select([...RATE, total(TAXED).as('taxed'), total(sql`"goodsCents" + "shippingCents"`).as('sold')])
    .select(total('taxCents').as('tax'))
    .where(slice)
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

type Group = Awaited<ReturnType<typeof byRate>>[number];

async function groupsOf(books: Books, query: SalesTaxQuery): Promise<Group[]> {
  const groups = new Map<string, Group>();
  for await (const slice of slicesOf(books, 'sales', query)) {
    for (const part of await byRate(books, slice)) {
      const key = JSON.stringify(RATE.map((column) => part[column]));
      for (const figure of FIGURES) part[figure] += groups.get(key)?.[figure] ?? 0;
      groups.set(key, part);
    }
  }
  return [...groups.values()];
}

export async function salesTaxReport(books: Books, query: SalesTaxQuery): Promise<SalesTax> {
  const groups = await groupsOf(books, query);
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
    paidToCompanyCents: await sumPlaced(books, query, (order) => order.taxCents),
  };
}
