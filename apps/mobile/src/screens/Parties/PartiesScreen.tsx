import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PartiesScreen(): ReactElement {
  return <Screen title="Parties" />;
}
