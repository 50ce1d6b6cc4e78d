import type { CategoryTotal, Expense, ExpenseQuery, Page } from '@direct-sales/contract';
import { fold, groupBy, sumOf } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import type { ExpenseRow } from '../../db/tables/expenses';
import { found } from '../../errors';
import { total } from '../reports/ledger';

type Filter = Omit<ExpenseQuery, 'limit' | 'cursor'>;

export function toExpense(row: Omit<ExpenseRow, 'accountId'>): Expense {
  const { id, kind, category, amountCents, partyId, note, receiptUrl, tenthsOfMiles, mileRate } = row;
  return {
    ...{ id, kind, on: row.day, category, amountCents, partyId, note, receiptUrl },
    miles: tenthsOfMiles && tenthsOfMiles / 10,
    centsPerMile: mileRate && mileRate / 10,
  };
}

function selectExpenses(books: Books, { kind, from, to, partyId }: Filter) {
  let rows = books.select('expenses');
  if (kind) rows = rows.where('kind', '=', kind);
  if (from) rows = rows.where('day', '>=', from);
  if (to) rows = rows.where('day', '<=', to);
  return partyId ? rows.where('partyId', '=', partyId) : rows;
}

export async function loadExpense(books: Books, id: string): Promise<Expense> {
  return toExpense(found((await books.find('expenses', 'id', [id]))[0], 'expense'));
}

export async function listExpenses(books: Books, query: ExpenseQuery): Promise<Page<Expense>> {
  const rows = selectExpenses(books, query).selectAll();
  return mapPage(await readPage(rows, { by: { day: 'text', id: 'text' }, descending: true }, query), toExpense);
}

/** Categories that differ only in case or accents are one. */
export async function categoryTotals(books: Books, filter: Filter): Promise<CategoryTotal[]> {
  const rows = await selectExpenses(books, filter)
    .select(['kind', 'category', total('amountCents').as('cents'), total('tenthsOfMiles').as('tenths')])
    .groupBy(['kind', 'category'])
    .orderBy('cents', 'desc')
    .execute();
  return [...groupBy(rows, ({ kind, category }) => `${kind} ${fold(category)}`).values()]
    .map((group) => ({
      kind: group[0].kind,
      category: group[0].category,
      cents: sumOf(group, ({ cents }) => cents),
      miles: sumOf(group, ({ tenths }) => tenths) / 10,
    }))
    .sort((a, b) => b.cents - a.cents || a.category.localeCompare(b.category));
}
