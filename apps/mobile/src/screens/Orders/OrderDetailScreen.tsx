import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function OrderDetailScreen(): ReactElement {
  return <Screen title="Order" />;
}
