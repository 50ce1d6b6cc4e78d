import type { Takings, TakingsQuery } from '@direct-sales/contract';
import { fold, sumOf } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Books } from '../../db/books';
import { Tally } from '../check/audit';
import { uncostedItemsSold } from '../stock-reports/uncosted';
import { slicesOf, total } from './ledger';
import { salesIn } from './sales';

/** A refund counts from the moment of its return, as the sale that it undoes does, whether handed back yet or not. */
const COUNTS = sql<boolean>`("kind" = 'refund' or "status" = 'succeeded')`;

/** Only an "other" payment is told apart by its label: Venmo is a tender, and a check's number is not. */
const TENDER_LABEL = sql<string | null>`case when "method" = 'other' then "label" end`;

function paymentGroups(books: Books, slice: RawBuilder<SqlBool>) {
  return books
    .select('payments')
    .select(['orderKind', 'kind', 'status', 'method', TENDER_LABEL.as('tenderLabel')])
    .select([total('amountCents').as('cents'), total(sql`1`).as('count')])
    .where(slice)
    .where('status', 'not in', ['failed', 'voided'])
    .where('amountCents', '!=', 0)
    .groupBy(['orderKind', 'kind', 'status', 'method', TENDER_LABEL])
    .execute();
}

type Group = Awaited<ReturnType<typeof paymentGroups>>[number];

const centsOf = (groups: Group[]): number => sumOf(groups, (group) => group.cents);

function byTender(groups: Group[]): Takings['tenders'] {
  const tenders = new Map<string, Takings['tenders'][number]>();
  for (const { method, tenderLabel: label, kind, cents, count } of groups) {
    const key = `${method} ${fold(label ?? '')}`;
    const tender = tenders.get(key) ?? { method, label, payments: 0, paidCents: 0, refundedCents: 0 };
    if (kind === 'payment') tender.payments += count;
    tender[kind === 'payment' ? 'paidCents' : 'refundedCents'] += Math.abs(cents);
    tenders.set(key, tender);
  }
  return [...tenders.values()].sort((a, b) => b.paidCents - a.paidCents || a.method.localeCompare(b.method));
}

/** Sets each order's money against its sale. The two differ where an order was paid in parts across the period's edge. */
async function timingDifferences(
  books: Books,
  query: TakingsQuery,
): Promise<Pick<Takings, 'partPaidCents' | 'takenEarlierCents' | 'companyTaxCents'>> {
  const [gaps, chargedByCompany] = [new Tally(), new Set<string>()];
  const money = books.select('payments').select(['orderId', 'amountCents', 'method']);
  for await (const slice of slicesOf(books, 'payments', query)) {
    for (const row of await money.where(slice).where('orderKind', '=', 'customer').where(COUNTS).execute()) {
      gaps.add(row.orderId, row.amountCents);
      if (row.method === 'company') chargedByCompany.add(row.orderId);
    }
  }
  let companyTaxCents = 0;
  const sales = books.select('sales').select(['orderId', 'goodsCents', 'taxCents', 'shippingCents']);
  for await (const slice of slicesOf(books, 'sales', query)) {
    for (const { orderId, goodsCents, taxCents, shippingCents } of await sales.where(slice).execute()) {
      gaps.add(orderId, -(goodsCents + taxCents + shippingCents));
      if (chargedByCompany.has(orderId)) companyTaxCents += taxCents;
    }
  }
  const { above, below } = gaps.bySign();
  return { partPaidCents: above, takenEarlierCents: below, companyTaxCents };
}

export async function takings(books: Books, query: TakingsQuery): Promise<Takings> {
  const groups: Group[] = [];
  for await (const slice of slicesOf(books, 'payments', query)) groups.push(...(await paymentGroups(books, slice)));
  const isPending = ({ kind, status }: Group): boolean => kind === 'payment' && status === 'pending';
  const customers = groups.filter((group) => group.orderKind === 'customer');
  const hers = customers.filter((group) => group.method !== 'company' && !isPending(group));
  return {
    takenCents: centsOf(hers),
    tenders: byTender(hers),
    sales: await salesIn(books, query),
    uncostedItems: (await uncostedItemsSold(books, query)).length,
    companyChargedCents: centsOf(customers.filter((group) => group.method === 'company')),
    ...(await timingDifferences(books, query)),
    refundsOpenCents: Math.abs(centsOf(hers.filter(({ status }) => status !== 'succeeded'))),
    pendingCents: centsOf(customers.filter(isPending)),
    wholesalePaidCents: centsOf(groups.filter((group) => group.orderKind === 'wholesale' && !isPending(group))),
  };
}
