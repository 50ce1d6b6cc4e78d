import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ReadyToSendScreen(): ReactElement {
  return <Screen title="Ready to send" />;
}
