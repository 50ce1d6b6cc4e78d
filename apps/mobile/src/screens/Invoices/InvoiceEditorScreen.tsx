import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function InvoiceEditorScreen(): ReactElement {
  return <Screen title="Invoice" />;
}
