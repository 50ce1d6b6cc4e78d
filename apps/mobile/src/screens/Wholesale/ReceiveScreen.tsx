import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ReceiveScreen(): ReactElement {
  return <Screen title="Receive" />;
}
