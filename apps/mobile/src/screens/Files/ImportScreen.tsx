import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ImportScreen(): ReactElement {
  return <Screen title="Import" />;
}
