import { BalancesScreen } from '../../screens/Reports/BalancesScreen';
import { TakingsScreen } from '../../screens/Reports/TakingsScreen';
import type { ReportsParams } from '../params/reports';
import type { ScreenTable } from '../screen-table';

export const reportsScreens: ScreenTable<ReportsParams> = {
  Takings: { component: TakingsScreen, path: 'takings' },
  Balances: { component: BalancesScreen, path: 'balances' },
};
