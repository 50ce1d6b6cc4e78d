import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function OrderBuilderScreen(): ReactElement {
  return <Screen title="New sale" />;
}
