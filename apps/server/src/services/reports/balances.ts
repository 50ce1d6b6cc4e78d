import type { Balances, Debtor, Page, PageQuery, RefundDue, RefundsDueQuery } from '@direct-sales/contract';
import { sumOf, type Order } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { found } from '../../errors';
import { iso } from '../../time';
import { findHeads, readHeads } from '../orders/many-orders';
import { total } from './ledger';

const DEBTOR_ID = sql<string>`coalesce("contactId", "id")`;

/** A draft is a cart, not a debt. */
function unpaidOrders(books: Books) {
  return books
    .select('orders')
    .where('status', '=', 'awaitingPayment')
    .where('kind', '=', 'customer')
    .where('balanceCents', '>', 0);
}

/** What the company charged for, the company refunds. */
function refundsDue(books: Books, kind: Order['kind']) {
  return books
    .select('payments')
    .where('status', '=', sql.lit('due'))
    .where('orderKind', '=', kind)
    .where('method', '!=', 'company');
}

export async function balances(books: Books): Promise<Balances> {
  return {
    ...(await unpaidOrders(books).select(total('balanceCents').as('owedCents')).executeTakeFirstOrThrow()),
    ...(await refundsDue(books, 'customer')
      .select(total(sql`-"amountCents"`).as('refundsDueCents'))
      .executeTakeFirstOrThrow()),
  };
}

export async function listDebtors(books: Books, query: PageQuery): Promise<Page<Debtor>> {
  const debts = unpaidOrders(books)
    .select([DEBTOR_ID.as('debtorId'), total('balanceCents').as('owedCents')])
    .groupBy(DEBTOR_ID);
  const sort = { by: { owedCents: 'int', debtorId: 'text' }, descending: true } as const;
  const page = await readPage(books.db.selectFrom(debts.as('debts')).selectAll(), sort, query);

  const ids = page.items.map(({ debtorId }) => debtorId);
  const unpaid = ids.length > 0 ? await readHeads(unpaidOrders(books).where(DEBTOR_ID, 'in', ids)) : [];
  return mapPage(page, ({ debtorId, owedCents }) => {
    const orders = unpaid.filter((order) => (order.contactId ?? order.id) === debtorId);
    return {
      id: debtorId,
      name: orders[0]?.contactName ?? null,
      owedCents,
      pendingCents: sumOf(orders, (order) => order.pendingCents),
      orders: orders.map(({ id, number, balanceCents, createdAt }) => ({ id, number, balanceCents, createdAt })),
    };
  });
}

export async function listRefundsDue(books: Books, query: RefundsDueQuery): Promise<Page<RefundDue>> {
  const page = await readPage(refundsDue(books, query.kind).selectAll(), { by: { id: 'text' } }, query);
  const orders = await findHeads(
    books,
    page.items.map(({ orderId }) => orderId),
  );
  return mapPage(page, ({ id, orderId, method, label, amountCents, at }) => {
    const { number, contactName } = found(orders.get(orderId), 'order');
    return {
      id,
      orderId,
      orderNumber: number,
      name: contactName,
      method,
      label,
      amountCents: -amountCents,
      at: iso(at),
    };
  });
}
