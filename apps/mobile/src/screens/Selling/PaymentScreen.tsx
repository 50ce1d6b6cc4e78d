import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PaymentScreen(): ReactElement {
  return <Screen title="Payment" />;
}
