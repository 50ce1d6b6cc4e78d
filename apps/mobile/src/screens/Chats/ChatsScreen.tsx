import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ChatsScreen(): ReactElement {
  return <Screen title="Chats" />;
}
