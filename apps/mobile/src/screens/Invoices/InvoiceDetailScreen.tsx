import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function InvoiceDetailScreen(): ReactElement {
  return <Screen title="Invoice" />;
}
