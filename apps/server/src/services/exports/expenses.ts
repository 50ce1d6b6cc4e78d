import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { toExpense } from '../expenses/expense-rows';
import { money, write } from './csv';
import { pagesOf } from './pages';

export function expenses(books: Books): AsyncGenerator<string> {
  const party = books.select('parties').select('title').where('parties.id', '=', sql.ref<string>('expenses.partyId'));
  const rows = books.select('expenses').selectAll().select(party.as('party'));
  return write(pagesOf(rows, { by: { day: 'text', id: 'text' } }), {
    Date: (row) => row.day,
    Kind: (row) => row.kind,
    Category: (row) => row.category,
    Amount: (row) => money(row.amountCents),
    Miles: (row) => toExpense(row).miles,
    'Cents a mile': (row) => toExpense(row).centsPerMile,
    Party: (row) => row.party,
    Note: (row) => row.note,
    Receipt: ({ receiptUrl }) => receiptUrl && `${receiptUrl.slice(1)}.webp`,
  });
}
