import { BalancesScreen } from '../../screens/Reports/BalancesScreen';
import { TakingsScreen } from '../../screens/Reports/TakingsScreen';
import type { ScreenTable } from '../screen-table';

export type ReportsParams = {
  Takings: { partyId?: string } | undefined;
  Balances: undefined;
};

export const reportsScreens: ScreenTable<ReportsParams> = {
  Takings: { component: TakingsScreen, path: 'takings' },
  Balances: { component: BalancesScreen, path: 'balances' },
};
