import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function LinkEditorScreen(): ReactElement {
  return <Screen title="New link" />;
}
