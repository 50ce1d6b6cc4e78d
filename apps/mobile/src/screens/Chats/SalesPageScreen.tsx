import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function SalesPageScreen(): ReactElement {
  return <Screen title="Sales page" />;
}
