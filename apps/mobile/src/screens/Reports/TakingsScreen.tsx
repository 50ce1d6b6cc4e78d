import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function TakingsScreen(): ReactElement {
  return <Screen title="Takings" />;
}
