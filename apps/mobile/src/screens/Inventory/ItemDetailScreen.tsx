import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ItemDetailScreen(): ReactElement {
  return <Screen title="Item" />;
}
