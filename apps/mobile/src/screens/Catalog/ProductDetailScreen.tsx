import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ProductDetailScreen(): ReactElement {
  return <Screen title="Product" />;
}
