import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ProductEditorScreen(): ReactElement {
  return <Screen title="Product" />;
}
