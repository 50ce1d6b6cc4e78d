import { Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { useRead } from '../../../store';

const STEPS = [
  {
    screen: 'Import',
    icon: 'tray-arrow-down',
    title: 'Bring in your spreadsheet',
    subtitle: 'A price list or your stock',
  },
  { screen: 'ProductEditor', icon: 'plus', title: 'Or type in a product' },
  { screen: 'OrderSettings', icon: 'truck-outline', title: 'Set your shipping and sales tax' },
] as const;

/** Where to begin, until she has something to sell. */
export function FirstSteps(): ReactElement | null {
  const navigation = useAppNavigation();
  const products = useRead('listProducts', { query: { limit: 1 } }).data?.items;
  if (products?.length !== 0) return null;

  return (
    <Card flush title="Start here">
      {STEPS.map(({ screen, ...step }) => (
        <ListRow key={screen} {...step} chevron iconTone="primary" onPress={() => navigation.navigate(screen)} />
      ))}
    </Card>
  );
}
