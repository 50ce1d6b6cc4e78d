import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ExportScreen(): ReactElement {
  return <Screen title="Export" />;
}
