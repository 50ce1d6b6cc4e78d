import type { Page, ProfitEntriesQuery, ProfitEntry } from '@direct-sales/contract';
import { countOf, dayOf, describeMiles, type AdjustmentCause, type ExpenseKind } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { listExpenses } from '../expenses/expense-rows';
import { gainOfLoan } from '../loans/loan-rows';
import { findOrders, toOrder } from '../orders/order-rows';
import { latestOf, spanOf } from './ledger';
import { productNames } from './product-names';
import { selectCostMoves } from './profit';
import { selectPlaced } from './wholesale';

type Entries = Promise<Page<ProfitEntry>>;

const SALES_COLUMNS = { goods: 'goodsCents', shipping: 'shippingCents', costOfGoods: 'costCents' } as const;

const dayIn = ({ account }: Books, at: number): string => dayOf(at, account.settings.timeZone);

async function salesEntries(books: Books, query: ProfitEntriesQuery, line: keyof typeof SALES_COLUMNS): Entries {
  const column = SALES_COLUMNS[line];
  const rows = books.select('sales').selectAll().where(column, '!=', 0);
  const page = await latestOf(books, 'sales', rows, query);
  const orders = await findOrders(
    books,
    page.items.map(({ orderId }) => orderId),
  );
  return mapPage(page, (row) => {
    const order = orders.get(row.orderId);
    return {
      id: row.id,
      on: dayIn(books, row.at),
      title: `#${order?.number} ${order?.contactName ?? 'Walk-up sale'}`,
      detail: row[column] < 0 ? 'Returned, cancelled or taken back' : null,
      cents: line === 'costOfGoods' ? -row[column] : row[column],
      source: { kind: 'order', id: row.orderId },
    };
  });
}

async function expenseEntries(books: Books, query: ProfitEntriesQuery, kind: ExpenseKind): Entries {
  return mapPage(await listExpenses(books, { ...query, kind }), ({ id, on, category, amountCents, miles, note }) => ({
    ...{ id, on, title: category, source: { kind: 'expense', id } },
    detail: [miles && describeMiles(miles), note].filter(Boolean).join(' · ') || null,
    cents: kind === 'income' ? amountCents : -amountCents,
  }));
}

async function freightEntries(books: Books, query: ProfitEntriesQuery): Entries {
  // No line has a shippingCents, so this finds the order's own.
  const rows = selectPlaced(books, query).where('document', 'not like', '%"shippingCents":0,%');
  return mapPage(await readPage(rows, { by: { number: 'int' }, descending: true }, query), (row) => {
    const { id, number, createdAt, shippingCents } = toOrder(row);
    return {
      ...{ id, on: dayIn(books, Date.parse(createdAt)), title: `#${number} Wholesale order`, detail: null },
      ...{ cents: 0 - shippingCents, source: { kind: 'order', id } },
    };
  });
}

async function loanEntries(books: Books, query: ProfitEntriesQuery): Entries {
  if (query.partyId) return { items: [], nextCursor: null };
  const { start, end } = spanOf(books, query);
  const rows = books
    .select('loans')
    .select(['id', 'consultant', 'closedAt', 'isTrade', gainOfLoan(books).as('cents')])
    .where('closedAt', '>=', start)
    .where('closedAt', '<', end)
    .where(gainOfLoan(books), '!=', 0);
  const page = await readPage(rows, { by: { closedAt: 'int', id: 'text' }, descending: true }, query);
  return mapPage(page, ({ id, consultant, closedAt, isTrade, cents }) => ({
    ...{ id, on: dayIn(books, closedAt ?? start), title: consultant, detail: isTrade ? 'Trade' : 'Loan' },
    ...{ cents, source: { kind: 'loan', id } },
  }));
}

async function moveEntries(books: Books, query: ProfitEntriesQuery, line: AdjustmentCause | 'counts'): Entries {
  const moves = selectCostMoves(books, query)
    .selectAll()
    .where((row) => row.or([row('delta', '!=', 0), row('valueCents', '!=', 0)]))
    .where('entry', line === 'counts' ? '!=' : '=', 'used');
  const page = await latestOf(books, 'stockMoves', line === 'counts' ? moves : moves.where('cause', '=', line), query);
  const nameOf = await productNames(
    books,
    page.items.map(({ productId }) => productId),
  );
  return mapPage(page, ({ id, at, productId, delta, valueCents, note, refId, orderNumber }) => {
    const { name, deleted } = nameOf(productId);
    const entry = { id, on: dayIn(books, at), title: name, cents: valueCents };
    if (delta === 0 && refId)
      return { ...entry, detail: `On arrival, #${orderNumber}`, source: { kind: 'order', id: refId } };
    const units = `${countOf(Math.abs(delta), 'unit')} ${delta > 0 ? 'added' : 'taken off'}`;
    const detail = note ? `${units} · ${note}` : units;
    return { ...entry, detail, source: deleted ? null : { kind: 'item', id: productId } };
  });
}

/** What is behind one line of the net profit. The entries add up to it. */
export function listProfitEntries(books: Books, query: ProfitEntriesQuery): Entries {
  const { line } = query;
  switch (line) {
    case 'goods':
    case 'shipping':
    case 'costOfGoods':
      return salesEntries(books, query, line);
    case 'income':
    case 'expense':
    case 'mileage':
      return expenseEntries(books, query, line);
    case 'freight':
      return freightEntries(books, query);
    case 'loans':
      return loanEntries(books, query);
    default:
      return moveEntries(books, query, line);
  }
}
