import type { loanRoutes } from '@direct-sales/contract';
import { listLoans, loadLoan } from '../services/loans/loan-rows';
import { createLoan, returnLoan, settleLoan, undoLoanStep } from '../services/loans/loans';
import type { Handlers } from './handler';

export const loanHandlers: Handlers<typeof loanRoutes> = {
  listLoans: ({ books, query }) => listLoans(books, query),
  getLoan: ({ books, params }) => loadLoan(books, params.id),
  createLoan: ({ body, commit }) => commit((tx) => createLoan(tx, body)),
  returnLoan: ({ params, query, body, commit }) => commit((tx) => returnLoan(tx, { ...params, ...query }, body.lines)),
  settleLoan: ({ params, query, body, commit }) => commit((tx) => settleLoan(tx, { ...params, ...query }, body)),
  undoLoanStep: ({ params, query, commit }) => commit((tx) => undoLoanStep(tx, { ...params, ...query })),
};
