import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function InventoryScreen(): ReactElement {
  return <Screen title="Inventory" />;
}
