import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function MerchantScreen(): ReactElement {
  return <Screen title="Merchant account" />;
}
