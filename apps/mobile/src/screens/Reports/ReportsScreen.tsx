import { Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';

const REPORTS = {
  'For tax time': [
    {
      screen: 'YearSummary',
      title: 'Year summary',
      subtitle: 'A PDF or CSV for your tax preparer',
      icon: 'file-chart',
    },
    { screen: 'SalesTax', title: 'Sales tax', subtitle: 'By rate, to file from', icon: 'percent' },
  ],
  'For selling': [
    { screen: 'BestSellers', title: 'Best sellers', subtitle: 'The products that bring in most', icon: 'podium' },
    { screen: 'BestCustomers', title: 'Best customers', subtitle: 'Who spends most', icon: 'account-star' },
    { screen: 'SlowStock', title: 'Not selling', subtitle: 'Stock that sits on your shelf', icon: 'timer-sand' },
    { screen: 'WholesaleTarget', title: 'Wholesale target', subtitle: 'For the month or quarter', icon: 'target' },
  ],
} as const;

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  return (
    <Screen title="Reports">
      {Object.entries(REPORTS).map(([title, reports]) => (
        <Card key={title} title={title} flush>
          {reports.map(({ screen, ...row }) => (
            <ListRow key={screen} {...row} chevron onPress={() => navigation.navigate(screen)} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
