import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function CreditLedgerScreen(): ReactElement {
  return <Screen title="Host credit" />;
}
