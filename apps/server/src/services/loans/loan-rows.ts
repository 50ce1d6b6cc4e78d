import type { Loan, LoanQuery, Page } from '@direct-sales/contract';
import { stillOut, type LoanStep } from '@direct-sales/domain';
import type { RawBuilder } from 'kysely';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { mapPage, readPage, type Sort } from '../../db/paging';
import type { LoanRow } from '../../db/tables/stock';
import { found } from '../../errors';
import { iso } from '../../time';
import { total } from '../reports/ledger';

export type StoredStep = LoanStep & { moveIds: string[] };

const IS_OPEN = sql<boolean>`"closedAt" is null`;
const bytes = sql<number>`octet_length(steps)`;
const BY_CONSULTANT: Sort = { by: { search: 'text', id: 'text' }, bytes };
const NEWEST_FIRST: Sort = { by: { id: 'text' }, descending: true, bytes };

export function stepsOf(row: Pick<LoanRow, 'steps'>): StoredStep[] {
  return JSON.parse(row.steps) as StoredStep[];
}

/** A loan's money and the value of its moves. It is read from the ledger, so a first cost fills it in too. */
export function gainOfLoan(books: Books): RawBuilder<number> {
  const moves = books.select('stockMoves').where('loanId', '=', sql.ref<string>('loans.id'));
  return sql<number>`("moneyCents" + ${moves.select(total('valueCents').as('valueCents'))})`;
}

function selectLoans(books: Books) {
  return books.select('loans').selectAll().select(gainOfLoan(books).as('gainCents'));
}

function toLoan(row: LoanRow & { gainCents: number }): Loan {
  const { id, consultant, direction, note, closedAt } = row;
  const steps = stepsOf(row).map(({ moveIds, ...step }) => step);
  const last = steps.at(-1)?.kind;
  return {
    ...{ id, consultant, direction, note, steps },
    status: closedAt === null ? 'open' : last === 'settled' || last === 'returned' ? last : 'undone',
    isTrade: Boolean(row.isTrade),
    createdAt: iso(row.createdAt),
    stillOut: stillOut({ steps }),
    gainCents: closedAt === null ? null : row.gainCents,
  };
}

export async function loadLoan(books: Books, id: string): Promise<Loan> {
  return toLoan(found(await selectLoans(books).where('id', '=', id).executeTakeFirst(), 'loan'));
}

export async function listLoans(books: Books, query: LoanQuery): Promise<Page<Loan>> {
  let rows = query.open ? selectLoans(books).where(IS_OPEN) : selectLoans(books);
  if (query.productId) {
    const moves = books.select('stockMoves').select('loanId').where('loanId', 'is not', null);
    rows = rows.where('id', 'in', moves.where('productId', '=', query.productId));
  }
  return mapPage(await readPage(rows, query.open ? BY_CONSULTANT : NEWEST_FIRST, query), toLoan);
}

/** An open loan that still has units of a product out. */
export async function openLoanWith(books: Books, productId: string): Promise<Loan | undefined> {
  const open = (await selectLoans(books).where(IS_OPEN).execute()).map(toLoan);
  return open.find((loan) => loan.stillOut.some((line) => line.productId === productId));
}
