import { ExpenseEditorScreen } from '../../screens/Expenses/ExpenseEditorScreen';
import { ExpensesScreen } from '../../screens/Expenses/ExpensesScreen';
import { BalancesScreen } from '../../screens/Reports/BalancesScreen';
import { BestCustomersScreen, BestSellersScreen } from '../../screens/Reports/RankingScreens';
import { ProfitLineScreen } from '../../screens/Reports/ProfitLineScreen';
import { ProfitScreen } from '../../screens/Reports/ProfitScreen';
import { ReportsScreen } from '../../screens/Reports/ReportsScreen';
import { SalesScreen } from '../../screens/Reports/SalesScreen';
import { SalesTaxScreen } from '../../screens/Reports/SalesTaxScreen';
import { SlowStockScreen } from '../../screens/Reports/SlowStockScreen';
import { WholesaleTargetScreen } from '../../screens/Reports/WholesaleTargetScreen';
import { YearSummaryScreen } from '../../screens/Reports/YearSummaryScreen';
import type { ReportsParams } from '../params/reports';
import type { ScreenTable } from '../screen-table';

export const reportsScreens: ScreenTable<ReportsParams> = {
  Sales: { component: SalesScreen, path: 'sales' },
  Profit: { component: ProfitScreen, path: 'profit' },
  ProfitLine: { component: ProfitLineScreen, path: 'profit/:line' },
  Expenses: { component: ExpensesScreen, path: 'expenses' },
  ExpenseEditor: { component: ExpenseEditorScreen, path: 'expense-editor' },
  Reports: { component: ReportsScreen, path: 'reports' },
  YearSummary: { component: YearSummaryScreen, path: 'year-summary' },
  SalesTax: { component: SalesTaxScreen, path: 'sales-tax' },
  BestSellers: { component: BestSellersScreen, path: 'best-sellers' },
  BestCustomers: { component: BestCustomersScreen, path: 'best-customers' },
  SlowStock: { component: SlowStockScreen, path: 'not-selling' },
  WholesaleTarget: { component: WholesaleTargetScreen, path: 'wholesale-target' },
  Balances: { component: BalancesScreen, path: 'balances' },
};
