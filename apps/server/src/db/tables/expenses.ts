import type { Expense } from '@direct-sales/contract';

export interface ExpenseRow extends Omit<Expense, 'on' | 'miles' | 'centsPerMile'> {
  accountId: string;
  day: string;
  tenthsOfMiles: number | null;
  /** In tenths of a cent a mile. */
  mileRate: number | null;
}

export interface ExpenseTables {
  expenses: ExpenseRow;
}
