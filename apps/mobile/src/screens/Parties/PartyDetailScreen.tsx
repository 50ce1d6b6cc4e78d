import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PartyDetailScreen(): ReactElement {
  return <Screen title="Party" />;
}
