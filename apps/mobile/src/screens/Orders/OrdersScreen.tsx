import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function OrdersScreen(): ReactElement {
  return <Screen title="Orders" />;
}
