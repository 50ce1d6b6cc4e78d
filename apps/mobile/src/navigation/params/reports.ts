import type { ExpenseKind, PeriodUnit, ProfitLine } from '@direct-sales/domain';

export type ScopeView = PeriodUnit | 'dates' | 'party';

type Covered = { from?: string; to?: string; partyId?: string };

/** What a report opens at: a party, or the `view` that holds the day `from`. */
export type ScopeParams = Covered & { view?: ScopeView };

export type ReportsParams = {
  Sales: ScopeParams | undefined;
  Profit: ScopeParams | undefined;
  ProfitLine: Covered & { line: ProfitLine };
  Expenses: undefined;
  ExpenseEditor: { id?: string; kind?: ExpenseKind; partyId?: string } | undefined;
  Reports: undefined;
  YearSummary: undefined;
  SalesTax: undefined;
  BestSellers: undefined;
  BestCustomers: undefined;
  SlowStock: undefined;
  WholesaleTarget: undefined;
  Balances: undefined;
};
