import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ConversationScreen(): ReactElement {
  return <Screen title="Chat" />;
}
