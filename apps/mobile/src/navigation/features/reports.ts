import { BalancesScreen } from '../../screens/Reports/BalancesScreen';
import { TakingsScreen } from '../../screens/Reports/TakingsScreen';
import type { ScreenTable } from '../screen-table';

export type ReportsParams = {
  /** `month` is a day in the month to open at. */
  Takings: { partyId?: string; month?: string } | undefined;
  Balances: undefined;
};

export const reportsScreens: ScreenTable<ReportsParams> = {
  Takings: { component: TakingsScreen, path: 'takings' },
  Balances: { component: BalancesScreen, path: 'balances' },
};
