import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function CreditsScreen(): ReactElement {
  return <Screen title="Host credit" />;
}
