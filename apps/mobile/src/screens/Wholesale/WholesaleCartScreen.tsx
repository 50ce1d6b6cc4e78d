import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function WholesaleCartScreen(): ReactElement {
  return <Screen title="Wholesale cart" />;
}
