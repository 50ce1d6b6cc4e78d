import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function InvoicesScreen(): ReactElement {
  return <Screen title="Invoices" />;
}
