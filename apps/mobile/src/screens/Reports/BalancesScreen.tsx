import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function BalancesScreen(): ReactElement {
  return <Screen title="Balances" />;
}
