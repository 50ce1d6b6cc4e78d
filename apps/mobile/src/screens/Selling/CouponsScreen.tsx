import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function CouponsScreen(): ReactElement {
  return <Screen title="Coupons" />;
}
